import type { Day } from '../day';
import { chooseDate, distinctDates } from './choose';
import { findSightings } from './find';
import { labelDates } from './label';
import { workedOutExpiries } from './lengths';
import { normalise } from './normalise';
import { settleOrder } from './order';
import { relateDates } from './relate';
import { siftDates } from './sift';
import type { FoundDate } from './types';

export { readTypedDate } from './typed';
export type { DateOrder, FoundDate } from './types';

/** Every date in a recognised text, each once with what the paper calls it, and the one to preselect. */
export function findDates(recognised: string, today: Day): { dates: FoundDate[]; chosen: Day | null } {
  const text = normalise(recognised);
  const sightings = siftDates(text, findSightings(text), today);
  const labelled = labelDates(text, settleOrder(text, sightings, today), today);
  const printed = relateDates(text, labelled, today);
  const dates = distinctDates([...printed, ...workedOutExpiries(text, printed, today)]);
  return { dates, chosen: chooseDate(dates, today) };
}
