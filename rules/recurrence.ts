import { addDays, type Day, dayInMonth, daysBetween, monthOf } from './day';
import type { Item } from './item';

export type Period = Pick<Item, 'recurrence' | 'recurrenceDays' | 'interval'>;
type Schedule = Period & Pick<Item, 'dueDate' | 'anchorDay'>;

export const takesInterval = (recurrence: Period['recurrence']): boolean =>
  recurrence === 'monthly' || recurrence === 'yearly';

/** The period in months, or null for one-offs and periods counted in days. */
export function monthsPerPeriod({ recurrence, interval }: Period): number | null {
  if (recurrence === 'monthly') return interval;
  if (recurrence === 'yearly') return interval * 12;
  return recurrence === 'quarterly' ? 3 : null;
}

/** The due date after that many renewals. Every other date of a repeating item comes from here. */
export function dateAfterPeriods(schedule: Schedule, periods: number): Day {
  if (periods === 0) return schedule.dueDate;
  const months = monthsPerPeriod(schedule);
  return months === null
    ? addDays(schedule.dueDate, periods * (schedule.recurrenceDays ?? 1))
    : dayInMonth(monthOf(schedule.dueDate) + periods * months, schedule.anchorDay);
}

/** How many renewals bring a repeating item to `day` or past it. */
export function periodsUntil(schedule: Schedule, day: Day): number {
  if (schedule.dueDate >= day) return 0;
  const months = monthsPerPeriod(schedule);
  const periods = Math.floor(
    months === null
      ? daysBetween(schedule.dueDate, day) / (schedule.recurrenceDays ?? 1)
      : (monthOf(day) - monthOf(schedule.dueDate)) / months,
  );
  return dateAfterPeriods(schedule, periods) < day ? periods + 1 : periods;
}

/** The item's due dates from `from` to `to`, both included. It never looks behind the current due date. */
export function comingDates(schedule: Schedule, from: Day, to: Day): Day[] {
  if (schedule.dueDate > to) return [];
  if (schedule.recurrence === 'none') return schedule.dueDate >= from ? [schedule.dueDate] : [];
  const dates: Day[] = [];
  for (let periods = periodsUntil(schedule, from); ; periods++) {
    const date = dateAfterPeriods(schedule, periods);
    if (date > to) return dates;
    dates.push(date);
  }
}
