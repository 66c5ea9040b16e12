import fc from 'fast-check';
import { dateOrderOf } from '../../rules/csv/dateOrder';
import { planImport } from '../../rules/csv/planImport';
import { readSheet } from '../../rules/csv/sheet';
import { writeCsv } from '../../rules/csv/writeCsv';
import { checkFields } from '../../rules/item';
import { initialSettings } from '../../rules/settings';
import { anyItem } from '../support/arbitraries';
import { everyDays, itemOf } from '../support/items';

function imported(file, existing = []) {
  const sheet = readSheet(new Uint8Array(Buffer.from(file)));
  return sheet.refusal
    ? sheet
    : planImport(sheet, dateOrderOf(sheet).order, existing, initialSettings('INR'));
}

const datesIn = (...cells) =>
  imported(`name,expiry\n${cells.map((cell) => `x,${cell}`).join('\n')}`).toAdd.map(({ dueDate }) => dueDate);

test('the export has a BOM, the header, CRLF, plain values and guarded formulas', () => {
  const items = [
    { title: 'Rent, "flat"', cost: 12_500_050, recurrence: 'monthly', interval: 6, notes: '-1\n+2' },
    { title: '=SUM(A1)', ...everyDays(28), status: 'archived', notes: 'a;=b' },
  ];
  expect(writeCsv(items.map(itemOf)).split('\r\n')).toEqual([
    '\ufefftitle,category,dueDate,recurrence,cost,currency,status,notes',
    `"Rent, ""flat""",warranty,2027-07-01,monthly:6,125000.50,INR,active,"'-1\n+2"`,
    `'=SUM(A1),warranty,2027-07-01,customDays:28,,INR,archived,"a;=b"`,
    '',
  ]);
});

test('importing an export gives every column back, twins included, and nothing the second time', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'\'"=+-@,;\t\n aক🙂'), maxLength: 8 });
  fc.assert(
    fc.property(
      anyItem(),
      anyText,
      anyText,
      fc.constantFrom('active', 'done', 'archived'),
      (item, title, typedNotes, status) => {
        const { notes } = checkFields({ ...item, notes: typedNotes }).fields;
        const twins = [0, 1].map(() => ({ ...item, title: `${title}.`.trim(), notes, status }));
        const file = writeCsv(twins);
        const { toAdd } = imported(file);
        expect(toAdd[0]).toMatchObject({ title: twins[0].title, notes });
        expect(writeCsv(toAdd)).toBe(file);
        expect(imported(file, twins).toAdd).toEqual([]);
      },
    ),
  );
});

test.each([
  ['commas', 'title,dueDate,cost\nCar,2027-08-15,1299.50\nGas,2027-09-01,\n'],
  [
    'semicolons and decimal commas',
    'sep=;\r\nName;Expiry;Amount\r\nCar;15.08.2027;1.299,50\r\nGas;01.09.2027;-',
  ],
  ['tabs and old Mac line ends', '\ufeffItem\tValid till\tPrice\rCar\t15-Aug-27\t₹ 1,299.50\rGas\t1/9/27\t'],
  [
    'a title, blank rows and loose headings',
    'Our list; 2027,,\n,,\n, AMOUNT (Rs.) , Due_Date ,Item Name\r\n,"1,299.50", 15/08/2027 , Car \n\n,,,\n,,1 Sep 2027,Gas,,',
  ],
  [
    'a purchase date before the expiry',
    'Date,Name,Expiry Date,Cost\n1/1/2026,Car,15/8/2027,1299.5\n2/1/2026,Gas,1/9/2027,',
  ],
  [
    'a start date and a policy number',
    'Policy,Name,Date,Premium due date,Premium\n883,Car,1/1/26,15/8/27,1299.5\n12,Gas,2/1/26,1/9/27,₹ -',
  ],
  [
    'a length under a date’s name',
    'Appliance,Validity,Date,Cost\nCar,1 year,15/8/27,1299.5\nGas,28 days,1/9/27,',
  ],
  ['Bengali headings and digits', 'নাম,মেয়াদ,খরচ\nCar,১৫/০৮/২০২৭,১২৯৯.৫০\nGas,১ সেপ্টেম্বর ২০২৭,'],
])('a sheet with %s', (_, file) => {
  expect(imported(file)).toMatchObject({
    toAdd: [
      { title: 'Car', dueDate: '2027-08-15', cost: 129950, currency: 'INR' },
      { title: 'Gas', dueDate: '2027-09-01', cost: null },
    ],
    skipped: [],
  });
});

test('day and month order is settled for the whole column', () => {
  expect(datesIn('01/02/2028', '03/04/2028')).toEqual(['2028-02-01', '2028-04-03']);
  expect(datesIn('01/02/2028', '03/25/2028', '2028-05-06')).toEqual([
    '2028-01-02',
    '2028-03-25',
    '2028-05-06',
  ]);
});

test('a currency comes from its column, the amount or the heading', () => {
  const { toAdd } = imported('name,date,Cost (EUR),currency\na,1/1/28,5,gbp\nb,1/1/28,$5,\nc,1/1/28,5,');
  expect(toAdd.map(({ currency }) => currency)).toEqual(['GBP', 'USD', 'EUR']);
});

test.each([
  ['Half-yearly', { recurrence: 'monthly', interval: 6 }],
  ['Every 3 years', { recurrence: 'yearly', interval: 3 }],
  ['Annual', { recurrence: 'yearly' }],
  ['84 days', everyDays(84)],
  ['हर महीने', { recurrence: 'monthly' }],
  ['Does not repeat', { recurrence: 'none' }],
  ['28 দিন অন্তর', everyDays(28)],
  ['One-time', { recurrence: 'none' }],
])('the period %s', (cell, period) => {
  expect(imported(`name,date,frequency\na,1/1/28,${cell}`).toAdd).toMatchObject([period]);
});

test('each row left out is named, with its reason', () => {
  const rows = [
    ',1/1/28',
    'a,',
    'a,31/02/2028',
    'a,1/1/28,"1,2,3"',
    'a,1/1/28,5,sometimes',
    'a,1/1/28,1,299,yearly',
    '',
    'LAPTOP warranty,1 Jul 2027',
    'fine,1/1/28',
    'a,46614',
  ];
  const { toAdd, skipped } = imported(['name,date,cost,repeats', ...rows].join('\n'), [itemOf()]);
  expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '2 title',
    '3 noDate',
    '4 dueDate',
    '5 cost',
    '6 recurrence',
    '7 extraCells',
    '9 present',
    '11 dateNumber',
  ]);
  expect(toAdd).toMatchObject([{ title: 'fine' }]);
});

test.each([
  ['notUtf8', Buffer.from('name,date\nCafé,1/1/28', 'latin1')],
  ['notUtf8', Buffer.from('\ufeffname,date\na,1/1/28', 'utf16le')],
  ['noHeader', 'Car,1/1/28'],
  ['noHeader', ''],
  ['noRows', 'name,date\n'],
  ['openQuote', 'name,date\n"Car,1/1/28\nGas,1/1/28'],
  ['tooManyRows', `name,date${'\na,1/1/28'.repeat(10_001)}`],
])('a file is refused as %s', (refusal, file) => {
  expect(imported(file)).toMatchObject({ refusal });
});

test('a month that a spreadsheet saved as Mar-28 is read', () => {
  expect(datesIn('Mar-28')).toEqual(['2028-03-31']);
});

test('the price of a purchase is not a cost', () => {
  expect(imported('Item,Price,Warranty till\nFridge,45000,1/1/29').toAdd).toMatchObject([{ cost: null }]);
});

test('an amount split by its own comma is reported', () => {
  expect(imported('Name,Expiry,Amount,Notes\nFilms,15/08/2027,1,299,').skipped).toEqual([
    { row: 2, reason: 'extraCells', value: '299' },
  ]);
});

test('an item renewed since it was imported is not added again', () => {
  const rent = itemOf({ recurrence: 'monthly' });
  expect(imported(writeCsv([rent]), [{ ...rent, dueDate: '2027-08-01' }]).toAdd).toEqual([]);
});
