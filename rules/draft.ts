import * as v from 'valibot';
import { amountText, readOptionalAmount } from './amount';
import { readWholeNumber } from './digits';
import { guessCategory } from './guessCategory';
import { type Category, checkFields, type ItemFields, itemFieldsSchema } from './item';
import { takesInterval } from './recurrence';
import { readTypedDate } from './scan';
import type { Preferences } from './settings';

type TypedField = 'dueDate' | 'recurrenceDays' | 'interval' | 'cost';

/** An item as it stands in the editor: dates and numbers are still text, and the category may be unchosen. */
export type Draft = Omit<ItemFields, TypedField | 'category'> &
  Record<TypedField, string> & { category: Category | null };
export type DraftField = keyof Draft;

const USUAL_PACK_DAYS = 28;

export function blankDraft(preferences: Preferences, dueDate: string): Draft {
  return {
    title: '',
    category: null,
    dueDate,
    recurrence: 'none',
    recurrenceDays: String(USUAL_PACK_DAYS),
    interval: '1',
    autoRenew: false,
    cost: '',
    currency: preferences.defaultCurrency,
    notes: '',
    offsets: preferences.defaultOffsets,
    reminderTime: preferences.defaultTime,
  };
}

export function draftOf(item: ItemFields, dueDate: string): Draft {
  return {
    ...v.parse(itemFieldsSchema, item),
    dueDate,
    recurrenceDays: String(item.recurrenceDays ?? USUAL_PACK_DAYS),
    interval: String(item.interval),
    cost: amountText(item.cost, item.currency),
  };
}

export const categoryOf = (draft: Draft): Category => draft.category ?? guessCategory(draft.title);

export function readDraft(draft: Draft): { fields: ItemFields | null; invalid: DraftField[] } {
  const { recurrence } = draft;
  return checkFields({
    ...draft,
    category: categoryOf(draft),
    dueDate: readTypedDate(draft.dueDate),
    recurrenceDays: recurrence === 'customDays' ? readWholeNumber(draft.recurrenceDays) : null,
    interval: takesInterval(recurrence) ? readWholeNumber(draft.interval) : 1,
    autoRenew: draft.autoRenew && recurrence !== 'none',
    cost: readOptionalAmount(draft.cost, draft.currency),
  });
}

/** The entries of `after` that differ from `before`. */
export function differences<Shape extends object>(before: Shape, after: Shape): Partial<Shape> {
  const changed: Partial<Shape> = {};
  for (const key of Object.keys(after) as (keyof Shape)[]) {
    if (JSON.stringify(before[key]) !== JSON.stringify(after[key])) changed[key] = after[key];
  }
  return changed;
}
