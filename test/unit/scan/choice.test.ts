import { findDates } from '../../../rules/scan';
import { chosenIn, daysIn, TODAY } from './today';

test.each([
  ['the nearest future date where none is labelled', '01/01/2027, 09/09/2027, 03/03/2027', '2027-03-03'],
  ['today', '07/01/2027 or 08/01/2027', TODAY],
  ['nothing among unlabelled past dates', '01/01/2026', null],
  ['a labelled date before a nearer one', 'Visit 10/01/2027. Valid till 15/08/2027', '2027-08-15'],
  ['the nearer of two deadlines', 'Maturity 01/06/2040 Premium due 01/06/2027', '2027-06-01'],
  ['an expiry already past', 'EXP 11/2026\nWin a prize in our draw on 01/03/2027', '2026-11-30'],
  ['the latest of past deadlines', 'Due 05/11/2026, due 05/12/2026', '2026-12-05'],
  ['the due date over the discount date', 'Discount date 12/01/2027 Due date 26/01/2027', '2027-01-26'],
  ['nothing labelled as something else', 'Starts 01/02/2027\nMFG 03/2027', null],
  ['an expiry whose label is lost', 'MFG 06/26 ?;: 05/28', '2028-05-31'],
  ['the expiry when the made label is lost', 'Expiry\n06/2026 05/2028', '2028-05-31'],
])('chooses %s', (_, text, day) => expect(chosenIn(text)).toBe(day));

describe('a start and a length', () => {
  test('give an expiry beside the start', () => {
    expect(findDates('Invoice date 03/01/2027, warranty 2 years', TODAY)).toEqual({
      dates: [
        { date: '2027-01-03', label: 'billed' },
        { date: '2029-01-03', label: 'expiry' },
      ],
      chosen: '2029-01-03',
    });
  });

  test.each([
    ['Mfg 09/2026. Best before 18 months from mfg', '2028-03-31'],
    ['BEST BEFORE SIX MONTHS FROM PACKING\nPKD 31/08/2026', '2027-02-28'],
    ['MFD 10/12/26 USEWITHIN90DAYS', '2027-03-10'],
    ['Best before twenty four months from manufacture\n05/2026', '2028-05-31'],
    ['Packed on 05/01/2027 Shelf life: 2 weeks', '2027-01-19'],
    ['Date 02/01/2027\n1-year limited warranty', '2028-01-02'],
    ['Sold 02/01/2027 Guarantee: 1.5 yrs', '2028-07-02'],
    ['Sold 02/01/2027 Warranty of 2 (two) years', '2029-01-02'],
    ['Recharged on 02/01/2027. Validity: 28 days', '2027-01-30'],
    ['Validity 28 days\n02/01/2027', '2027-01-30'],
    ['Issued 01/01/2027. Starts 01/02/2027. Valid for 1 year', '2028-02-01'],
    ['खरीद तिथि 02/01/2027 दो साल की वारंटी', '2029-01-02'],
    ['ক্রয়ের তারিখ ০২/০১/২০২৭, ৬ মাসের ওয়ারেন্টি', '2027-07-02'],
  ])('%j gives %s', (text, day) => expect(chosenIn(text)).toBe(day));

  test('give one expiry for each warranty', () => {
    expect(daysIn('Bought 02/01/2027\nWarranty 1 year\nMotor warranty 10 years')).toEqual([
      '2027-01-02',
      '2028-01-02',
      '2037-01-02',
    ]);
  });

  test.each([
    ['without a start', 'Warranty 2 years', []],
    ['from opening', 'MFG 12/2026. Use within 30 days of opening', ['2026-12-31']],
    ['for returns', 'Bill date 02/01/2027. Exchange valid for 7 days', ['2027-01-02']],
    ['for an age', 'MFG 12/2026. Not for children under 3 years', ['2026-12-31']],
    ['beside a printed expiry', 'MFG 12/2026 EXP 11/2028 Shelf life 2 years', ['2026-12-31', '2028-11-30']],
    ['beyond 2100', 'Sold 02/01/2027 Warranty 99 years', ['2027-01-02']],
  ])('give nothing %s', (_, text, days) => expect(daysIn(text)).toEqual(days));
});
