import type { Day } from '../day';
import type { DateLabel, FoundDate } from './types';

const isDeadline = (label: DateLabel): boolean => label === 'expiry' || label === 'due';

function weightOf(label: DateLabel): number {
  if (isDeadline(label)) return 3;
  if (label === 'unlabelled') return 0;
  return label === 'other' ? 1 : 2;
}

/** Each date once, in the order first printed, under the label that says most. */
export function distinctDates(dates: { date: Day | null; label: DateLabel }[]): FoundDate[] {
  const labels = new Map<Day, DateLabel>();
  for (const { date, label } of dates) {
    if (!date) continue;
    const known = labels.get(date);
    if (!known || weightOf(label) > weightOf(known)) labels.set(date, label);
  }
  return Array.from(labels, ([date, label]) => ({ date, label }));
}

/** The nearest deadline to come, else the latest one past, else the nearest unlabelled date to come. */
export function chooseDate(dates: FoundDate[], today: Day): Day | null {
  const daysWhere = (fits: (label: DateLabel) => boolean) =>
    dates
      .filter(({ label }) => fits(label))
      .map(({ date }) => date)
      .sort();
  const isToCome = (day: Day) => day >= today;
  const deadlines = daysWhere(isDeadline);
  return (
    deadlines.find(isToCome) ??
    deadlines.pop() ??
    daysWhere((label) => label === 'unlabelled').find(isToCome) ??
    null
  );
}
