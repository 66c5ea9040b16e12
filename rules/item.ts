import { z } from 'zod';
import { MAX_AMOUNT } from './amount';
import { isCurrency } from './currency';
import { FIRST_YEAR } from './day';

export const CATEGORIES = ['warranty', 'subscription', 'insurance', 'document', 'medicine', 'other'] as const;
export const RECURRENCES = ['none', 'monthly', 'quarterly', 'yearly', 'customDays'] as const;
export const STATUSES = ['active', 'done', 'archived'] as const;

export const LIMITS = {
  items: 10_000,
  title: 80,
  notes: 1000,
  offsets: 6,
  offsetDays: 365,
  recurrenceDays: 3650,
  interval: 99,
} as const;

// SQLite's drivers cut text at a NUL, and one kind of line end keeps exports reversible.
const text = z.string().overwrite((value) => value.replaceAll('\0', '').replace(/\r\n?/g, '\n'));
const atMost = (limit: number) => (value: string) => value.length <= limit || [...value].length <= limit;
const id = z.string().regex(/^[\w-]{1,64}$/);
const day = z.iso.date().refine((value) => value >= String(FIRST_YEAR));
const instant = z.iso.datetime();
const amount = z.int().min(0).max(MAX_AMOUNT);

const fields = z.object({
  title: text.trim().min(1).refine(atMost(LIMITS.title)),
  category: z.enum(CATEGORIES),
  dueDate: day,
  recurrence: z.enum(RECURRENCES),
  recurrenceDays: z.int().min(1).max(LIMITS.recurrenceDays).nullable(),
  /** Every how many months or years a monthly or yearly item falls due. */
  interval: z.int().min(1).max(LIMITS.interval),
  autoRenew: z.boolean(),
  /** In minor units of the currency. */
  cost: amount.nullable(),
  currency: z.string().refine(isCurrency),
  notes: text.overwrite((value) => value.replace(/^ +/, '').trimEnd()).refine(atMost(LIMITS.notes)),
  offsets: z
    .array(z.int().min(0).max(LIMITS.offsetDays))
    .max(LIMITS.offsets)
    .refine((offsets) => new Set(offsets).size === offsets.length),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
});

const hasItsPeriod = z.refine<ItemFields>(
  (item) => item.recurrence !== 'customDays' || item.recurrenceDays !== null,
  { path: ['recurrenceDays'] },
);

/** What a user can enter, in the editor or through a file. */
export const itemFieldsSchema = fields.check(hasItsPeriod);

export const itemSchema = fields
  .extend({
    id,
    status: z.enum(STATUSES),
    /** The date of the month that repeats return to after a shorter month. */
    anchorDay: z.int().min(1).max(31),
    snoozedUntil: day.nullable(),
    createdAt: instant,
    updatedAt: instant,
  })
  .check(hasItsPeriod);

/** A renewal keeps its own cost and currency, so that a later price change leaves history alone. */
export const renewalSchema = z.object({
  id,
  itemId: id,
  previousDue: day,
  newDue: day,
  cost: amount.nullable(),
  currency: fields.shape.currency,
  at: instant,
});

export const budgetSchema = z.object({ currency: fields.shape.currency, monthlyLimit: amount });

export type Category = (typeof CATEGORIES)[number];
export type Recurrence = (typeof RECURRENCES)[number];
export type Status = (typeof STATUSES)[number];
export type ItemFields = z.infer<typeof fields>;
export type Item = z.infer<typeof itemSchema>;
export type RenewalEvent = z.infer<typeof renewalSchema>;
export type Budget = z.infer<typeof budgetSchema>;

const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

export const bySoonest = (a: Item, b: Item): number =>
  compare(a.dueDate, b.dueDate) || compare(a.title, b.title) || compare(a.id, b.id);
