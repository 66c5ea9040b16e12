import { addDays, type Day, dayOfMonth } from './day';
import type { Item, ItemFields, RenewalEvent } from './item';
import { comingDates, dateAfterPeriods, periodsUntil } from './recurrence';

export type NextDue =
  { kind: 'onePeriod' } | { kind: 'fromToday' } | { kind: 'skipMissed' } | { kind: 'chosen'; date: Day };

export interface RenewalTerms {
  next: NextDue;
  /** The amount paid this time, where it differs from the item's cost. */
  paid?: number | null;
}

export interface Renewal {
  item: Item;
  events: Omit<RenewalEvent, 'id' | 'at'>[];
}

export const PLAIN_RENEWAL: RenewalTerms = { next: { kind: 'onePeriod' } };

const anchoredOn = (dueDate: Day) => ({ dueDate, anchorDay: dayOfMonth(dueDate) });

export function newItem(fields: ItemFields, id: string, now: string): Item {
  return {
    ...fields,
    ...anchoredOn(fields.dueDate),
    id,
    status: 'active',
    snoozedUntil: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function editedItem(item: Item, changes: Partial<ItemFields>): Item {
  const edited = { ...item, ...changes, snoozedUntil: null };
  return edited.dueDate === item.dueDate ? edited : { ...edited, ...anchoredOn(edited.dueDate) };
}

function advanced(item: Item, periods: number): Item {
  const dueDate = dateAfterPeriods(item, periods);
  // A period in days has no date of the month to return to, should the item later become monthly.
  return item.recurrence === 'customDays' ? { ...item, ...anchoredOn(dueDate) } : { ...item, dueDate };
}

function movedOn(item: Item, next: NextDue, today: Day): Item {
  switch (next.kind) {
    case 'onePeriod':
      return advanced(item, 1);
    case 'fromToday':
      return advanced({ ...item, ...anchoredOn(today) }, 1);
    case 'skipMissed':
      return advanced(item, Math.max(1, periodsUntil(item, today)));
    case 'chosen':
      return { ...item, ...anchoredOn(next.date) };
  }
}

const eventOf = (item: Item, previousDue: Day, newDue: Day, cost: number | null) => ({
  itemId: item.id,
  previousDue,
  newDue,
  cost,
  currency: item.currency,
});

export function renew(item: Item, { next, paid = item.cost }: RenewalTerms, today: Day): Renewal {
  const awake = { ...item, snoozedUntil: null };
  if (item.recurrence === 'none' && next.kind !== 'chosen') {
    return { item: { ...awake, status: 'done', cost: paid }, events: [] };
  }
  const renewed = movedOn(awake, next, today);
  return { item: renewed, events: [eventOf(item, item.dueDate, renewed.dueDate, paid)] };
}

export const renewsItself = (item: Pick<Item, 'autoRenew' | 'recurrence'>): boolean =>
  item.autoRenew && item.recurrence !== 'none';

/** Brings an item that renews automatically up to today, with an event for each date passed. A snooze still stands. */
export function rollForward(item: Item, today: Day): Renewal {
  if (item.dueDate >= today || item.status !== 'active' || !renewsItself(item)) return { item, events: [] };
  const passed = comingDates(item, item.dueDate, addDays(today, -1));
  return {
    item: advanced(item, passed.length),
    events: passed.map((due, index) => eventOf(item, due, dateAfterPeriods(item, index + 1), item.cost)),
  };
}

/** The renewals, besides choosing a date, that would each end on a different one. */
export function waysToRenew(item: Item, today: Day): NextDue[] {
  const ways: NextDue[] = [{ kind: 'onePeriod' }];
  if (item.recurrence === 'none') return ways;
  if (item.dueDate !== today) ways.push({ kind: 'fromToday' });
  if (periodsUntil(item, today) > 1) ways.push({ kind: 'skipMissed' });
  return ways;
}
