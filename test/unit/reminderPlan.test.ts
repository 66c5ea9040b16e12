import fc from 'fast-check';
import { addDays } from '../../rules/day';
import { planReminders, reminderId } from '../../rules/reminderPlan';
import { dayOfWall, instantOf, wallTime, wallTimeAt } from '../../rules/wallTime';
import { anyDay, anyItem, anyItems, anyPeriod, ZONES } from '../support/arbitraries';
import { itemOf } from '../support/items';

const iso = (instant) => new Date(instant).toISOString();

describe.each(ZONES)('in %s', (zone) => {
  const localClock = new Intl.DateTimeFormat('sv-SE', {
    timeZone: zone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const anyInstant = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });

  test('today is the day on the local calendar', () => {
    fc.assert(
      fc.property(anyInstant, (now) => {
        expect(dayOfWall(wallTimeAt(now, zone))).toBe(localClock.format(now).slice(0, 10));
      }),
    );
  });

  test('the plan is the soonest 60 future reminders, each at its local time', () => {
    fc.assert(
      fc.property(anyItems(), anyInstant, (items, now) => {
        const expected = items
          .flatMap((item) =>
            item.offsets.map((offset) => `${addDays(item.dueDate, -offset)} ${item.reminderTime}`),
          )
          .filter((time) => time > localClock.format(now))
          .sort();
        const { reminders, firstQueued } = planReminders(items, wallTimeAt(now, zone), 60);
        expect(reminders.map(({ wall }) => localClock.format(instantOf(wall, zone)))).toEqual(
          expected.slice(0, 60),
        );
        expect(firstQueued !== null).toBe(expected.length > 60);
      }),
    );
  });
});

test('in London, reminders either side of the clock change both fire at 09:00', () => {
  const { reminders } = planReminders([itemOf({ dueDate: '2027-03-30', offsets: [7, 1] })], 0, 60);
  expect(reminders.map(({ wall }) => iso(instantOf(wall, 'Europe/London')))).toEqual([
    '2027-03-23T09:00:00.000Z',
    '2027-03-29T08:00:00.000Z',
  ]);
});

test('a skipped time fires an hour on, and a repeated one the first time round', () => {
  expect(iso(instantOf(wallTime('2027-03-28', '01:30'), 'Europe/London'))).toBe('2027-03-28T01:30:00.000Z');
  expect(iso(instantOf(wallTime('2027-10-31', '01:30'), 'Europe/London'))).toBe('2027-10-31T00:30:00.000Z');
});

test.each(['done', 'archived'])('a %s item has no reminders', (status) => {
  expect(planReminders([itemOf({ status })], 0, 60).reminders).toEqual([]);
});

test('an automatic item is planned for a year, without reminders that fall in the cycle before', () => {
  const plan = itemOf({ dueDate: '2027-06-05', recurrence: 'monthly', autoRenew: true });
  const { reminders, firstQueued } = planReminders([plan], wallTime('2027-06-01', '08:00'), 60);
  expect(reminders.slice(0, 5).map(({ wall }) => dayOfWall(wall))).toEqual([
    '2027-06-04',
    '2027-06-28',
    '2027-07-04',
    '2027-07-06',
    '2027-07-29',
  ]);
  expect(reminders.at(-1).dueDate).toBe('2028-05-05');
  expect(dayOfWall(firstQueued)).toBe('2028-05-06');
});

test('an automatic item with nothing left in the year still has its next reminder', () => {
  const domain = itemOf({ dueDate: '2027-06-03', recurrence: 'yearly', autoRenew: true, offsets: [7] });
  expect(planReminders([domain], wallTime('2027-06-01', '08:00'), 60).reminders).toMatchObject([
    { dueDate: '2028-06-03' },
  ]);
});

test('the limit cuts a plan of automatic items and changes nothing else', () => {
  const automatic = anyItem(anyPeriod).map((item) => ({ ...item, autoRenew: true }));
  fc.assert(
    fc.property(anyItems(automatic), anyDay, (items, today) => {
      const ids = (limit) => planReminders(items, wallTime(today, '12:00'), limit).reminders.map(reminderId);
      expect(ids(10)).toEqual(ids(100_000).slice(0, 10));
    }),
  );
});
