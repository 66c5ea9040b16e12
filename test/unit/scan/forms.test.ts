import { daysIn } from './today';

const WHOLE_DATES = {
  numbers: [
    '15/08/2027',
    '15-08-27',
    '2027-08-15',
    '15.8.27',
    '2027/8/15',
    '15 08 2027',
    '2027 08 15',
    '08/15/2027',
    '2027年8月15日',
  ],
  'month names': [
    '15 Aug 2027',
    '15-AUG-27',
    "15 Aug '27",
    'August 15th, 2027',
    'Aug. 15, 27',
    'AUG 15 27',
    '2027 Aug 15',
    '15 AUG/AOÛT 27',
    '15 AUG/AUG 2027',
    '15 AUG 27 2015',
    'the 15th day of August, 2027',
  ],
  'glued text': [
    '15AUG27',
    '15AUG274410',
    'USE BY 15/08/27-2',
    '0042-15/08/27 12:01',
    'AUG152027',
    'EXP15AUG2027K4',
    'USEBYAUG1527',
    '15/08/27L204',
    '15/08/2710:42',
    '15/08/202710:42',
    '2027.08.1577',
    '715.08.2027',
    '09:30/15/08/27',
  ],
  'split lines': [
    '15 August\n2027',
    'till 15\nAugust 2027',
    '15-Aug-\n27',
    'August 15,\n2027',
    '15/08/\n2027',
  ],
  'run-together digits': [
    'EXP 150827',
    'EXP270815',
    'Use by: 15082027',
    'Date 20270815',
    'BB 15 08 27',
    'K7 A150827',
  ],
  'Hindi and Bengali': ['१५/०८/२०२७', '१५ अगस्त २०२७', '১৫-০৮-২৭', '১৫ই আগস্ট, ২০২৭', '১৫ অগাস্ট ২০২৭'],
  'letters for digits': ['l5/O8/2O27', 'I5-08-27', '1S.0B.2027', '2O27-O8-l5', 'l5 AU6 2O27'],
  'stray spaces': [
    '15 / 08 / 2027',
    '2027.0 8.15',
    '2027.08.1 5',
    '1 5/08/2027',
    '15/0 8/2027',
    '15/08/20 27',
    '15 Aug 202 7',
  ],
  'damaged separators': [
    '15,08.2027',
    '15\\08\\2027',
    '15/0812027',
    '15/082027',
    'EXP 1508/2027',
    '2027.0815',
    '2027108/15',
    'EXP 15/08.27',
    '２０２７、０８、１５',
  ],
  'damaged years': ['2U27.08.15', '027.08.15'],
  barcodes: ['(01)08901234567890(17)270815(10)A1'],
};

describe.each(Object.entries(WHOLE_DATES))('%s', (_, texts) => {
  test.each(texts)('%j is 15 August 2027', (text) => expect(daysIn(text)).toEqual(['2027-08-15']));
});

test.each([
  '10/2028',
  'EXP 10-2028',
  'EXP.10.2028',
  'EXP 10/28',
  'EXP 10 2028',
  'EXP102028',
  'EXP 1028',
  'EXP 2028-10',
  'EXP 1012028',
  'Expiry (MM/YY): 10/28',
  'October 2028',
  "Oct '28",
  '2028 OCT',
  'EXPOCT28',
  'EXP.OCT.2810TABS',
  'EXP.OCT.028',
  'EXP.OCTI2028',
  'PER 10 OCT.2028',
  'EXP.DTOCT.\n2028',
  'EXP. 0CT. 28',
  'EXP.OGT.2028',
  'EKPOCT28',
  'TABSOCT.2028',
  'EXP.OCT.28 10 TABS',
  'EXP OCT 28 15 TABLETS',
  'EXP.OCT.202810TABS',
  'B.No. 12 OCT 2028',
  'Rs 45.10 OCT 2028',
  'Rs 45.10, 10/2028',
  'Expiry is Oct 2028',
  'अक्तूबर २०२८',
  'অক্টোবর ২০২৮',
])('%j is the last day of October 2028', (text) => expect(daysIn(text)).toEqual(['2028-10-31']));

test('February ends on the 29th in a leap year', () => {
  expect(daysIn('02/2027 and 02/2028')).toEqual(['2027-02-28', '2028-02-29']);
});

test('years run from 2000 to 2100', () => {
  expect(daysIn('31/12/1999, 01/01/2000, 31/12/2100, 01/01/2101')).toEqual(['2000-01-01', '2100-12-31']);
});

test.each([
  ['day first by default', '03/04/2027', ['2027-04-03']],
  ['month first where another date proves it', '03/04/2027 and 03/19/2027', ['2027-03-04', '2027-03-19']],
  [
    'day first where the proofs conflict',
    '03/04/2027, 03/19/2027, 20/03/2027',
    ['2027-04-03', '2027-03-19', '2027-03-20'],
  ],
  ['day first beside an ISO date', '2027-01-05 and 27-03-30', ['2027-01-05', '2030-03-27']],
  ['a month that lost a letter', 'EXP.EB.2028', ['2028-02-29']],
  ['a month split by a space', 'EXP.AU G.2028', ['2028-08-31']],
  ['a line number after a run-together date', 'EXP 2027061412', ['2027-06-14']],
  ['no month in a word’s tail or in “No.”', 'EXACT 2028 MFG NO 2028', []],
  ['year first on an East Asian pack', '유통기한 27.03.14', ['2027-03-14']],
  ['a repeated date once', '15/08/2027 or 15 Aug 2027', ['2027-08-15']],
  ['two months side by side', 'MFG EXP\nJAN 26 DEC 27', ['2026-01-31', '2027-12-31']],
])('reads %s', (_, text, days) => expect(daysIn(text)).toEqual(days));

const NOT_DATES = {
  'impossible dates': [
    '13/2028',
    '31/02/2028',
    'EXP 45/02/2028',
    '31 Feb 2028',
    'Feb 30, 2028',
    'EXP 2027-02-29',
    '00/00/2027',
    '12 Mar 1985',
  ],
  'phone numbers': [
    'Tel 011-2027 4455',
    'Call 1800-12-2027',
    '+91 98 12 2027 11',
    'Ph: 22-11-28',
    'फोन २२०३२०२८',
  ],
  'licence and tax numbers': [
    'Lic. No. 12/2026',
    'KA/DL/03/2027',
    'GSTIN 07ABCDE1508F1Z7',
    'INV/2027/03/0114',
    'FY 2026-27',
    'Mfg.Lic.No.MB/05/28',
    'Form AB-12-03-27',
  ],
  'batch numbers': [
    'Batch 150827',
    'B.No. MAR27',
    'Lot 03/28',
    'B.No.K20270815',
    'EXP see flap\nBatch 04/28',
  ],
  'prices and quantities': [
    'MRP 12.28',
    'Rs 2027.08',
    'Amount due 1228',
    'Rate 1.2027',
    '10-12-30 mg',
    'MAX 2027 W',
    'OTP 150827',
    '8 904321 150827',
  ],
  times: ['10:12:27', '09.30-10.30', '9.10.30 AM'],
  'addresses and names': [
    'House 3-4-27',
    '#06/28 Lake Road',
    'Mfd at 12/28, Mill Lane',
    '8-2-29/12 Lake Road',
    'ANIL KUMAR 2027',
    'May 12 people attend?',
    'v2.10.27',
  ],
  'dates without a year': ['Due Jan 25', 'Pay by 15/08', 'BEST BY MAR 04'],
};

describe.each(Object.entries(NOT_DATES))('%s', (_, texts) => {
  test.each(texts)('%j gives nothing', (text) => expect(daysIn(text)).toEqual([]));
});
