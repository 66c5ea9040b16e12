import { addDays as addDaysToDate, addMonths as addMonthsToDate, format } from 'date-fns';
import fc from 'fast-check';
import { addDays, addMonths, dayFromParts, daysBetween, toDate } from '../../rules/day';
import { comingDates } from '../../rules/recurrence';
import { editedItem, PLAIN_RENEWAL, renew } from '../../rules/renewal';
import { anyDay, anyItem, anyPeriod } from '../support/arbitraries';
import { everyDays, itemOf } from '../support/items';

const renewed = (item) => renew(item, PLAIN_RENEWAL, '2027-01-01').item;
const renewals = (item, count) => Array.from({ length: count }, () => (item = renewed(item)).dueDate);

test('monthly from 31 January returns to the 31st', () => {
  expect(renewals(itemOf({ dueDate: '2027-01-31', recurrence: 'monthly' }), 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('yearly from 29 February is 29 February again in the next leap year', () => {
  expect(renewals(itemOf({ dueDate: '2028-02-29', recurrence: 'yearly' }), 4)).toEqual([
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('only a change of date resets the anchor day', () => {
  const february = renewed(itemOf({ dueDate: '2027-01-31', recurrence: 'monthly' }));
  expect(renewed(editedItem(february, { title: 'Rent', dueDate: '2027-02-28' })).dueDate).toBe('2027-03-31');
  expect(renewed(editedItem(february, { dueDate: '2027-02-27' })).dueDate).toBe('2027-03-27');
});

test('a pack that becomes monthly repeats from its present date', () => {
  const pack = renewed(itemOf(everyDays(28)));
  expect(renewed(editedItem(pack, { recurrence: 'monthly' })).dueDate).toBe('2027-08-29');
});

test('coming dates look forward only', () => {
  expect(comingDates(itemOf(everyDays(28)), '2027-06-01', '2027-08-31')).toEqual([
    '2027-07-01',
    '2027-07-29',
    '2027-08-26',
  ]);
});

test('coming dates in any window are those that renewing reaches', () => {
  fc.assert(
    fc.property(anyItem(anyPeriod), anyDay, (item, from) => {
      const to = addDays(from, 400);
      const reached = [];
      for (let next = item; next.dueDate <= to; next = renewed(next)) reached.push(next.dueDate);
      expect(comingDates(item, from, to)).toEqual(reached.filter((day) => day >= from));
    }),
  );
});

test('day arithmetic agrees with arithmetic on dates', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -300, max: 900 }), (day, count) => {
      expect(addDays(day, count)).toBe(format(addDaysToDate(toDate(day), count), 'yyyy-MM-dd'));
      expect(addMonths(day, count)).toBe(format(addMonthsToDate(toDate(day), count), 'yyyy-MM-dd'));
      expect(daysBetween(day, addDays(day, count))).toBe(count);
    }),
  );
});

test.each([
  [2027, 2, 29],
  [2100, 2, 29],
  [2027, 13, 1],
  [2027, 1, 0],
  [1999, 1, 1],
  [2101, 1, 1],
])('%i-%i-%i is no day', (...parts) => {
  expect(dayFromParts(...parts)).toBeNull();
});
