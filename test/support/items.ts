import { newItem } from '../../rules/renewal';

export const fieldsOf = (overrides = {}) => ({
  title: 'Laptop warranty',
  category: 'warranty',
  dueDate: '2027-07-01',
  recurrence: 'none',
  recurrenceDays: null,
  interval: 1,
  autoRenew: false,
  cost: null,
  currency: 'INR',
  notes: '',
  offsets: [30, 7, 1],
  reminderTime: '09:00',
  ...overrides,
});

export const itemOf = (overrides = {}) => ({
  ...newItem(fieldsOf(overrides), 'item', '2027-01-01T00:00:00.000Z'),
  ...overrides,
});

export const everyDays = (recurrenceDays) => ({ recurrence: 'customDays', recurrenceDays });
export const rupees = (amount) => Math.round(amount * 100);
