import type { Budget, Item, RenewalEvent } from '../../rules/item';
import type { WallTime } from '../../rules/wallTime';
import { defineTable } from './table';

/** A reminder that was handed to the phone. */
export interface ScheduledReminder {
  id: string;
  itemId: string;
  offsetDays: number;
  wall: WallTime;
  fireAt: string;
  osNotificationId: string;
}

export const itemsTable = defineTable<Item>('items', {
  id: 'key',
  title: 'plain',
  category: 'plain',
  dueDate: 'plain',
  anchorDay: 'plain',
  recurrence: 'plain',
  recurrenceDays: 'plain',
  interval: 'plain',
  autoRenew: 'flag',
  cost: 'plain',
  currency: 'plain',
  notes: 'plain',
  offsets: 'json',
  reminderTime: 'plain',
  snoozedUntil: 'plain',
  status: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
});

export const renewalsTable = defineTable<RenewalEvent>('renewals', {
  id: 'key',
  itemId: 'plain',
  previousDue: 'plain',
  newDue: 'plain',
  cost: 'plain',
  currency: 'plain',
  at: 'plain',
});

export const remindersTable = defineTable<ScheduledReminder>('reminders', {
  id: 'key',
  itemId: 'plain',
  offsetDays: 'plain',
  wall: 'plain',
  fireAt: 'plain',
  osNotificationId: 'plain',
});

export const budgetsTable = defineTable<Budget>('budgets', { currency: 'key', monthlyLimit: 'plain' });

export const settingsTable = defineTable<{ name: string; json: unknown }>('settings', {
  name: 'key',
  json: 'json',
});
