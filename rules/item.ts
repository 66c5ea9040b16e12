import * as v from 'valibot';
import { MAX_AMOUNT } from './amount';
import { isCurrency } from './currency';
import { isDay } from './day';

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

const whole = (min: number, max: number) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

function text(limit: number, trim: (value: string) => string) {
  return v.pipe(
    v.string(),
    // SQLite's drivers cut text at a NUL, and one kind of line end keeps exports reversible.
    v.transform((value) => trim(value.replaceAll('\0', '').replace(/\r\n?/g, '\n'))),
    v.check((value) => value.length <= limit || (value.length <= 2 * limit && [...value].length <= limit)),
  );
}

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const day = v.pipe(v.string(), v.check(isDay));
const instant = v.pipe(v.string(), v.isoTimestamp());
const amount = whole(0, MAX_AMOUNT);
const currency = v.pipe(v.string(), v.check(isCurrency));

/** What a user can enter, in the editor or through a file. */
export const itemFieldsSchema = v.object({
  title: v.pipe(
    text(LIMITS.title, (value) => value.trim()),
    v.nonEmpty(),
  ),
  category: v.picklist(CATEGORIES),
  dueDate: day,
  recurrence: v.picklist(RECURRENCES),
  recurrenceDays: v.nullable(whole(1, LIMITS.recurrenceDays)),
  /** Every how many months or years a monthly or yearly item falls due. */
  interval: whole(1, LIMITS.interval),
  autoRenew: v.boolean(),
  /** In minor units of the currency. */
  cost: v.nullable(amount),
  currency,
  notes: text(LIMITS.notes, (value) => value.replace(/^ +/, '').trimEnd()),
  offsets: v.pipe(
    v.array(whole(0, LIMITS.offsetDays)),
    v.maxLength(LIMITS.offsets),
    v.check((offsets) => new Set(offsets).size === offsets.length),
  ),
  reminderTime: v.pipe(v.string(), v.isoTime()),
});

export const itemSchema = v.pipe(
  v.object({
    ...itemFieldsSchema.entries,
    id,
    status: v.picklist(STATUSES),
    /** The date of the month that repeats return to after a shorter month. */
    anchorDay: whole(1, 31),
    snoozedUntil: v.nullable(day),
    createdAt: instant,
    updatedAt: instant,
  }),
  v.check(({ recurrence, recurrenceDays }) => recurrence !== 'customDays' || recurrenceDays !== null),
);

/** A renewal keeps its own cost and currency, so that a later price change leaves history alone. */
export const renewalSchema = v.object({
  id,
  itemId: id,
  previousDue: day,
  newDue: day,
  cost: v.nullable(amount),
  currency,
  at: instant,
});

export const budgetSchema = v.object({ currency, monthlyLimit: amount });

/** The fields tidied, or the names of those that are wrong. */
export function checkFields(entered: object): { fields: ItemFields | null; invalid: (keyof ItemFields)[] } {
  const result = v.safeParse(itemFieldsSchema, entered);
  if (result.success) return { fields: result.output, invalid: [] };
  return { fields: null, invalid: result.issues.map(({ path }) => path?.[0].key as keyof ItemFields) };
}

export type Category = (typeof CATEGORIES)[number];
export type Status = (typeof STATUSES)[number];
export type ItemFields = v.InferOutput<typeof itemFieldsSchema>;
export type Item = v.InferOutput<typeof itemSchema>;
export type RenewalEvent = v.InferOutput<typeof renewalSchema>;
export type Budget = v.InferOutput<typeof budgetSchema>;

const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

export const bySoonest = (a: Item, b: Item): number =>
  compare(a.dueDate, b.dueDate) || compare(a.title, b.title) || compare(a.id, b.id);
