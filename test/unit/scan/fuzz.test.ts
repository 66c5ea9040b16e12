import { format } from 'date-fns/format';
import fc from 'fast-check';
import { addDays, dayFromParts, toDate } from '../../../rules/day';
import { findDates, readTypedDate } from '../../../rules/scan';
import { chosenIn } from './today';

const day = fc.nat(36_889).map((days) => addDays('2000-01-01', days));
const fragment = fc.oneof(
  fc.nat(40).map(String),
  fc.integer({ min: 1990, max: 2110 }).map(String),
  fc.constantFrom(...'/.-, \n:Ol<'),
  fc.constantFrom(
    'EXP',
    'MFG ',
    'Due ',
    ' to ',
    'FEB',
    '0CT',
    'मार्च',
    'মে',
    '৩১',
    ' warranty 99 years',
    '02/',
    '31/12/2100',
  ),
);
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fragment, maxLength: 40, size: 'max' }),
);
const isReal = (date) => dayFromParts(...date.split('-').map(Number)) === date;

test('any text gives only real dates, each once, and chooses among them', () => {
  fc.assert(
    fc.property(text, day, (printed, today) => {
      const { dates, chosen } = findDates(printed, today);
      const days = dates.map(({ date }) => date);
      expect(days).toEqual([...new Set(days)].filter(isReal));
      expect([...days, null]).toContain(chosen);
    }),
    { numRuns: 1000 },
  );
});

test('any typed text gives a real date or none', () => {
  fc.assert(
    fc.property(text, (typed) => {
      const date = readTypedDate(typed);
      expect(date === null || isReal(date)).toBe(true);
    }),
  );
});

test.each([
  'dd/MM/yyyy',
  'd.M.yyyy',
  'yyyy-MM-dd',
  'dd MM yyyy',
  'ddMMyyyy',
  'd MMM yyyy',
  'ddMMMyyyy',
  'MMMM do, yyyy',
])('any day printed as %s reads back, scanned or typed', (pattern) => {
  fc.assert(
    fc.property(day, (date) => {
      const printed = format(toDate(date), pattern);
      expect([chosenIn(`Lot 41\nEXP ${printed}\nRs 45.00`), readTypedDate(printed)]).toEqual([date, date]);
    }),
  );
});
