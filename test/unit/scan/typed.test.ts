import { format } from 'date-fns/format';
import { bn } from 'date-fns/locale/bn';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { addMonths, toDate } from '../../../rules/day';
import { readTypedDate } from '../../../rules/scan';

test.each([
  '2027-08-15',
  '2027/08/15',
  '2027-08-15T23:30:00.000Z',
  '2027-08-15T00:00:00+05:30',
  '2027-08-15 09:00',
  ' 15/8/27 ',
  '15 08 2027',
  '15 8 27',
  '15082027',
  '150827',
  '20270815',
  '15-Aug-27',
  '15aug27',
  'August 15th, 2027',
  'Sunday, 15 August 2027',
  'Sun Aug 15 2027 00:00:00 GMT+0530',
  '8/15/2027 12:00:00 AM',
  '15 Aug 2027 at 9 am',
  '१५/०८/२०२७',
  'রবিবার, ১৫ আগস্ট ২০২৭',
  'Valid till 15/08/2027',
])('%j is 15 August 2027 in either order', (text) => {
  expect([readTypedDate(text), readTypedDate(text, 'monthFirst')]).toEqual(['2027-08-15', '2027-08-15']);
});

test.each([
  '08/2027',
  '8/2027',
  '08 2027',
  '2027-08',
  'Aug 2027',
  'Aug 2027.',
  "Aug '27",
  'EXP 08/27',
  'अगस्त 2027',
])('%j is the end of August 2027', (text) => expect(readTypedDate(text)).toBe('2027-08-31'));

test.each(['03/04/2027', '3-4-27', '03 04 2027', '03042027', '030427'])('the order settles %j', (text) => {
  expect([readTypedDate(text), readTypedDate(text, 'monthFirst')]).toEqual(['2027-04-03', '2027-03-04']);
});

test.each([
  '',
  'soon',
  '31/02/2028',
  '31 Feb 2028',
  '45 Aug 2027',
  '32 08 2027',
  '13/2028',
  '15/08/1999',
  '15/08/2127',
  '2027-13-01',
  '15',
  '2027',
  '1508',
  '0827',
  '15 Aug',
  'Aug 15',
  'Aug-15',
  '15/08',
  '08/15',
  '15/08/',
  '15/08/2',
  '15/08/202',
  '15 Aug 202',
  'Aug 15, 202',
  '1508202',
  '2027081',
  '2027-08-',
  '/08/2027',
  '15/082027',
  'Jul-Aug 2027',
  'tenth Aug 2027',
  '46614',
  '46614.5',
  '15/08/2027 16/08/2027',
  '15-20 Aug 2027',
  '15/08/20277',
  '115/08/2027',
  '15/08/2027 4',
])('%j is no date', (text) => {
  expect([readTypedDate(text), readTypedDate(text, 'monthFirst')]).toEqual([null, null]);
});

describe.each([enUS, hi, bn])('in $code', (locale) => {
  const days = Array.from({ length: 12 }, (_, months) => addMonths('2027-01-09', months));

  test.each(['d MMM yyyy', 'd MMMM yyyy'])('%s reads back, however its letters are composed', (pattern) => {
    for (const form of ['NFC', 'NFD']) {
      const printed = days.map((day) => format(toDate(day), pattern, { locale }).normalize(form));
      expect(printed.map((text) => readTypedDate(text))).toEqual(days);
    }
  });
});
