import { addDays } from '../../rules/day';
import { CATEGORIES } from '../../rules/item';
import { everyDays, fieldsOf } from './items';

const NAMES = [
  'Car insurance',
  'Eye drops',
  'Streaming plan',
  'Fridge warranty',
  'बिजली का बिल',
  'লাইব্রেরি কার্ড',
  'Passport',
];

/** Each with how many days ahead such an item can fall due. */
const KINDS = [
  [{}, 60],
  [{}, 1500],
  [{ recurrence: 'monthly' }, 31],
  [{ recurrence: 'monthly', interval: 6 }, 180],
  [{ recurrence: 'quarterly' }, 90],
  [{ recurrence: 'yearly' }, 365],
  [{ recurrence: 'yearly', interval: 3 }, 1000],
  [everyDays(28), 28],
  [everyDays(84), 84],
];

export function variedFields({ pick, between, chance }, today, serial) {
  const [period, daysAhead] = pick(KINDS);
  return fieldsOf({
    ...period,
    title: `${pick(NAMES)} ${serial}`,
    category: pick(CATEGORIES),
    dueDate: addDays(today, between(-5, daysAhead)),
    autoRenew: 'recurrence' in period && chance(0.3),
    cost: chance(0.7) ? between(50, 30_000) * 100 : null,
    currency: chance(0.9) ? 'INR' : 'USD',
    notes: chance(0.3) ? `Policy ${between(1e6, 1e7)}, kept in the "blue" folder` : '',
    offsets: pick([[30, 7, 1], [30, 7, 1], [3, 1, 0], [365, 270, 210, 30], [between(0, 40)], []]),
    reminderTime: pick(['09:00', '09:00', '00:00', '18:30', '23:59']),
  });
}
