import { type Day, firstDayOf, lastDayOf, type Month, monthOf } from './day';
import type { Item, RenewalEvent } from './item';
import { comingDates, monthsPerPeriod, periodsUntil } from './recurrence';

const FORECAST_MONTHS = 12;
const DAYS_A_MONTH = 30.44;

/** What the figures for one currency are made from. */
export interface Accounts {
  currency: string;
  thisMonth: Month;
  items: readonly Item[];
  /** At least those for dates due from this month on. */
  renewals: readonly RenewalEvent[];
}

interface Payment {
  item: Item;
  dueDate: Day;
  amount: number;
  isPaid: boolean;
}

/** Calls `count` once for each date of each item in those months, paid or not. */
function eachPayment(
  { currency, thisMonth, items, renewals }: Accounts,
  [firstMonth, lastMonth]: [Month, Month],
  count: (item: Item, dueDate: Day, amount: number, isPaid: boolean) => void,
): void {
  const [from, to] = [firstDayOf(firstMonth), lastDayOf(lastMonth)];
  const paidByItem = new Map<string, Map<Day, RenewalEvent>>();
  for (const renewal of renewals) {
    const { itemId, previousDue } = renewal;
    if (previousDue < from || previousDue > to) continue;
    paidByItem.set(
      itemId,
      (paidByItem.get(itemId) ?? new Map<Day, RenewalEvent>()).set(previousDue, renewal),
    );
  }

  for (const item of items) {
    const { cost, dueDate, status } = item;
    const paid = paidByItem.get(item.id);
    paid?.forEach((renewal, day) => {
      const stillCounts = status !== 'archived' || monthOf(day) === thisMonth;
      if (renewal.cost && renewal.currency === currency && stillCounts) count(item, day, renewal.cost, true);
    });
    if (!cost || item.currency !== currency || status === 'archived') continue;
    for (const day of comingDates(item, from, status === 'done' && dueDate < to ? dueDate : to)) {
      if (!paid?.has(day)) count(item, day, cost, status === 'done');
    }
  }
}

export function paymentsIn(accounts: Accounts, month: Month): Payment[] {
  const payments: Payment[] = [];
  eachPayment(accounts, [month, month], (item, dueDate, amount, isPaid) =>
    payments.push({ item, dueDate, amount, isPaid }),
  );
  return payments.sort((a, b) => b.amount - a.amount);
}

function monthlyShare(item: Item, cost: number): number {
  const months = monthsPerPeriod(item);
  return months === null ? (cost * DAYS_A_MONTH) / (item.recurrenceDays ?? 1) : cost / months;
}

export type Spending = ReturnType<typeof spendingOf>;

/** In minor units, each figure rounded once, after summing. */
export function spendingOf(accounts: Accounts) {
  const { currency, thisMonth, items } = accounts;
  const monthStart = firstDayOf(thisMonth);
  const forecast = Array<number>(FORECAST_MONTHS).fill(0);
  let recurring = 0;
  let oneOffs = 0;
  let overdue = 0;

  eachPayment(accounts, [thisMonth, thisMonth + FORECAST_MONTHS - 1], (item, dueDate, amount) => {
    const monthsOn = monthOf(dueDate) - thisMonth;
    forecast[monthsOn] = (forecast[monthsOn] ?? 0) + amount;
    if (monthsOn === 0 && item.recurrence === 'none') oneOffs += amount;
  });
  for (const item of items) {
    if (!item.cost || item.currency !== currency || item.status !== 'active') continue;
    const repeats = item.recurrence !== 'none';
    if (repeats) recurring += monthlyShare(item, item.cost);
    if (item.dueDate < monthStart) overdue += item.cost * (repeats ? periodsUntil(item, monthStart) : 1);
  }

  return {
    monthly: Math.round(recurring),
    yearly: Math.round(recurring * 12),
    oneOffs,
    /** Still unpaid from months before this one. */
    overdue,
    dueThisMonth: forecast[0] ?? 0,
    forecast,
  };
}

/** The currencies that anything costs or has lately cost, the preferred one first. */
export function currenciesInUse(
  items: readonly Item[],
  renewals: readonly RenewalEvent[],
  preferred: string,
): string[] {
  const used = new Set<string>();
  for (const { cost, currency, status } of items)
    if (cost !== null && status !== 'archived') used.add(currency);
  for (const { cost, currency } of renewals) if (cost !== null) used.add(currency);
  return [...used].sort().sort((a, b) => Number(b === preferred) - Number(a === preferred));
}

export function budgetState(spend: number, limit: number): 'within' | 'near' | 'over' {
  if (spend > limit) return 'over';
  return spend * 5 >= limit * 4 ? 'near' : 'within';
}
