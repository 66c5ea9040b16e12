import fc from 'fast-check';
import { dayInMonth, monthAt } from '../../rules/day';
import { CATEGORIES } from '../../rules/item';
import { everyDays, itemOf } from './items';

export const ZONES = ['Asia/Kolkata', 'Asia/Dhaka', 'Europe/London', 'Pacific/Honolulu'];

/** Leans towards the ends of months, where the mistakes are. */
export const anyDay = fc
  .tuple(
    fc.integer({ min: monthAt(2026, 1), max: monthAt(2029, 12) }),
    fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
  )
  .map(([month, date]) => dayInMonth(month, date));

export const anyPeriod = fc.oneof(
  fc.integer({ min: 1, max: 18 }).map((interval) => ({ recurrence: 'monthly', interval })),
  fc.constantFrom({ recurrence: 'monthly' }, { recurrence: 'quarterly' }),
  fc.integer({ min: 1, max: 4 }).map((interval) => ({ recurrence: 'yearly', interval })),
  fc.integer({ min: 1, max: 400 }).map(everyDays),
);

export const anyItem = (periods = fc.oneof(anyPeriod, fc.constant({}))) =>
  fc
    .tuple(
      periods,
      fc.record({
        dueDate: anyDay,
        category: fc.constantFrom(...CATEGORIES),
        cost: fc.option(fc.integer({ min: 0, max: 5_000_000 })),
        offsets: fc.uniqueArray(fc.integer({ min: 0, max: 365 }), { maxLength: 6 }),
        reminderTime: fc.constantFrom('00:00', '09:00', '18:45', '23:59'),
      }),
    )
    .map(([period, fields]) => itemOf({ ...period, ...fields }));

export const anyItems = (item = anyItem()) =>
  fc
    .array(item, { maxLength: 40, size: 'max' })
    .map((items) => items.map((each, index) => ({ ...each, id: `item-${index}` })));
