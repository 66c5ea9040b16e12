import { textInRows } from '../../rules/textRows';

test('lines given column by column come out with each label beside its date', () => {
  const lines = [
    { text: 'Mfg', left: 0, top: 2 },
    { text: 'Exp', left: 0, top: 30 },
    { text: '04/2026', left: 90, top: 0 },
    { text: '03/2028', left: 90, top: 34 },
  ];
  expect(textInRows(lines.map((line) => ({ ...line, height: 20 })))).toBe('Mfg  04/2026\nExp  03/2028');
});
