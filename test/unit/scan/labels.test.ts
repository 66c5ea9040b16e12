import { findDates } from '../../../rules/scan';
import { labelsIn, TODAY } from './today';

const CAPTIONS = {
  expiry: [
    'EXP.',
    'Exp1ry Date:',
    'E.D.',
    'Best before',
    'Use by',
    'Valid upto',
    'Fitness valid till',
    'Regn. Validity',
    'Cover ends on',
    'Warranty until',
    'Warranty upto',
    'DateofExpiry',
    'Date of maturity',
    'वैधता',
    'মেয়াদোত্তীর্ণের তারিখ',
  ],
  due: [
    'Due Date',
    'Bill due on',
    'Pay by',
    'Last date of payment',
    'Next premium',
    'Next billing date',
    'Renews on',
    'देय तिथि',
    'পরিশোধের শেষ তারিখ',
  ],
  made: ['MFD.', 'Mfg. Dt.', 'Packed on', 'Date of manufacture', 'निर्माण तिथि', 'উৎপাদনের তারিখ'],
  issued: ['Date of Issue', 'DOI', 'Registration date', 'जारी करने की तिथि', 'ইস্যুর তারিখ'],
  born: ['D.O.B.', 'Date of birth', 'जन्म तिथि', 'জন্ম তারিখ'],
  starts: ['Valid from', 'Warranty start date', 'w.e.f.', 'Date of commencement', 'आरंभ तिथि'],
  billed: ['Invoice Date', 'Bill Dale', 'Date of purchase', 'खरीद की तारीख', 'ক্রয়ের তারিখ'],
  discount: [
    'Discount date',
    'Rebate if paid on or before',
    'Prompt payment date',
    'Due date with rebate',
    'छूट की अंतिम तिथि',
  ],
  other: ['Next reading date', 'Disconnection date', 'Previous policy expiry date', 'Last paid on'],
  unlabelled: ['', 'Date', 'Express Couriers', 'Mfg. by Acme', 'Closed due to rain'],
};

describe.each(Object.entries(CAPTIONS))('%s', (label, captions) => {
  test.each(captions)('%j', (caption) => expect(labelsIn(`${caption} 05/01/2027`)).toBe(label));
});

test.each([
  ['on the line above', 'Due\ndate\n:\n20/01/2027', 'due'],
  ['in a header row', 'Bill Date Amount Due Date\n02/01/2027 940.00 20/01/2027', 'billed due'],
  [
    'in a header over a birth before 2000',
    'DOB Issued Expiry\n04/05/1980 01/02/2020 31/01/2040',
    'issued expiry',
  ],
  ['beside sums owed', 'Statement Date Due Date Total Due Minimum Due\n01/01/2027 21/01/2027', 'billed due'],
  ['over an empty column', 'Issue Date Validity(NT) Validity(TR)\n05-05-2016 04-05-2036', 'issued expiry'],
  ['that promise a discount', 'Pay by 12/01/2027 to get a discount. Due 21/01/2027', 'discount due'],
  ['in a column of their own', 'Batch:\nMfg:\nExp:\nK41\n06/26\n05/28', 'made expiry'],
  ['recognised out of order', 'MFG. EXP.\n05/2028 06/2026', 'expiry made'],
  ['as a pack’s symbols', '#06/26 K41 @05/28', 'made expiry'],
  ['after the date, in Hindi', '20/01/2027 तक मान्य', 'expiry'],
  ['after the date, in Bengali', '২০/০১/২০২৭ তারিখের মধ্যে', 'due'],
  ['nowhere on a receipt', 'Corner Store\n03/01/2027 18:20\nTotal 450.00', 'billed'],
  ['too far above', 'Packed on site\nKeep cool\nand dry\n20/01/2027', 'unlabelled'],
  ['twice for one date', 'If paid after 20/01/2027 Rs 90\nDue date 20/01/2027', 'due'],
  ['over a billed period', '01/12/2026 to 31/12/2026\nPay by 20/01/2027', 'other other due'],
])('labels %s', (_, text, labels) => expect(labelsIn(text)).toBe(labels));

test.each([
  '01/04/2027 - 31/03/2028',
  '01/04/27-31/03/28',
  '01-04-2027-31-03-2028',
  '01-Apr-27-31-Mar-28',
  '2027-04-01-2028-03-31',
  'Valid: 1 April 2027 to 31 March 2028',
  'From 00:00 hrs on 01/04/2027 to 23:59 hrs on 31/03/2028',
  '01/04/2027 (12:00 AM) till midnight of 31/03/2028',
  '1 अप्रैल 2027 से 31 मार्च 2028',
  '০১/০৪/২০২৭ থেকে ৩১/০৩/২০২৮ পর্যন্ত',
  'From To\n01/04/2027 31/03/2028',
  'Validity 01/04/2027 31/03/2028',
])('the end of %j counts', (text) => {
  expect(findDates(text, TODAY)).toEqual({
    dates: [
      { date: '2027-04-01', label: 'starts' },
      { date: '2028-03-31', label: 'expiry' },
    ],
    chosen: '2028-03-31',
  });
});

describe('a machine-readable line', () => {
  const expiry = { date: '2033-06-09', label: 'expiry' };
  const datesIn = (fields) => findDates(`A0000000<0IND${fields}<<<<<<<<`, TODAY).dates;

  test('gives the birth and the expiry', () => {
    expect(datesIn('0403151F3306091')).toEqual([{ date: '2004-03-15', label: 'born' }, expiry]);
  });
  test('leaves out a birth in the 1900s', () => expect(datesIn('8403157M3306091')).toEqual([expiry]));
  test('is read through letters for digits', () => expect(datesIn('84O3157M33O6O91')).toEqual([expiry]));
  test('gives no date that fails its check digit', () => expect(datesIn('8403157M3306092')).toEqual([]));
});
