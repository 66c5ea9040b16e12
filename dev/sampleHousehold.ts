import { addDays, type Day } from '../rules/day';
import type { Category, ItemFields, Status } from '../rules/item';
import type { Services } from '../services/services';

type Sample = [
  title: string,
  category: Category,
  daysLeft: number,
  rupees?: number | null,
  more?: Partial<ItemFields> & { status?: Status },
];

const monthly = { recurrence: 'monthly', offsets: [3, 1] } satisfies Partial<ItemFields>;
const autoPaid = { ...monthly, autoRenew: true, offsets: [2] };
const yearly = { recurrence: 'yearly' } as const;
const pack = (recurrenceDays: number) => ({ ...monthly, recurrence: 'customDays' as const, recurrenceDays });

const SAMPLES: Sample[] = [
  ['Scooter pollution check', 'document', -4, 100, { recurrence: 'monthly', interval: 6 }],
  ['Electricity bill', 'other', 2, 2340, { ...monthly, notes: 'Pay before 6 pm for the rebate.' }],
  ['Mobile recharge', 'subscription', 3, 299, pack(28)],
  ['Eye drops', 'medicine', 5, null, { notes: 'Discard a month after opening.' }],
  ['Car insurance', 'insurance', 7, 14200, yearly],
  ['Video streaming', 'subscription', 9, 649, autoPaid],
  ['Broadband', 'subscription', 12, 999, monthly],
  ['Music plan', 'subscription', 16, 119, autoPaid],
  ['School fees', 'other', 19, 18500, { recurrence: 'quarterly' }],
  ['Laptop warranty', 'warranty', 24, null, { notes: 'The bill is in the blue folder.' }],
  ['Insulin pen', 'medicine', 27],
  ['Second SIM', 'subscription', 41, 799, pack(84)],
  ['Gym membership', 'subscription', 48, 4500, { recurrence: 'quarterly' }],
  ['Water purifier service', 'warranty', 63, 3200, yearly],
  ['Health cover', 'insurance', 82, 28400, yearly],
  ['Cloud storage', 'subscription', 95, 29.99, { ...yearly, currency: 'USD' }],
  ['Life premium', 'insurance', 118, 12000, { recurrence: 'monthly', interval: 6 }],
  ['Cough syrup', 'medicine', 140],
  ['Property tax', 'other', 171, 8600, yearly],
  ['गैस पाइप की जाँच', 'other', 205, 236, { ...yearly, interval: 5 }],
  ['লাইব্রেরি কার্ড', 'subscription', 233, 500, yearly],
  ['Home insurance', 'insurance', 268, 5400, yearly],
  ['Rent agreement', 'document', 301],
  ['Phone warranty', 'warranty', 322],
  ['Paracetamol', 'medicine', 450],
  ['Fridge warranty', 'warranty', 790],
  ['Passport', 'document', 1530, null, { offsets: [365, 270, 210, 30] }],
  ['Driving licence', 'document', 3300],
  ['Mixer warranty', 'warranty', -60, null, { status: 'done' }],
  ['Newspaper', 'subscription', -35, 310, { ...monthly, status: 'archived' }],
];

function sampleItems(today: Day) {
  return SAMPLES.map(([title, category, daysLeft, rupees = null, more]) => ({
    title,
    category,
    dueDate: addDays(today, daysLeft),
    recurrence: 'none' as const,
    recurrenceDays: null,
    interval: 1,
    autoRenew: false,
    cost: rupees === null ? null : Math.round(rupees * 100),
    currency: 'INR',
    notes: '',
    offsets: [30, 7, 1],
    reminderTime: '09:00',
    ...more,
  }));
}

export async function loadSampleHousehold({ store, items, money, today }: Services): Promise<void> {
  const present = new Set(store.household.get().items.map(({ title }) => title));
  await money.setBudget('INR', 5_000_000);
  await items.add(sampleItems(today.get()).filter(({ title }) => !present.has(title)));
}
