import type { Day } from './day';
import type { FoundDate } from './scan';

/** The usual lengths of a warranty, in months. */
export const COVER_MONTHS = [6, 12, 24, 36];

/** The day of purchase, on a paper that gives no date to look ahead to. */
export function purchaseDateAmong(dates: readonly FoundDate[], today: Day): Day | undefined {
  if (dates.some(({ date, label }) => date > today || label === 'expiry' || label === 'due'))
    return undefined;
  const labelled = (wanted: FoundDate['label']) => dates.find(({ label }) => label === wanted)?.date;
  return labelled('billed') ?? labelled('unlabelled') ?? labelled('issued');
}
