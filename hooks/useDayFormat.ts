import { useAdapters } from '../context/adapters';
import { useWording } from '../context/wording';
import { dayOfWall, wallTimeAt } from '../rules/wallTime';

/** Prints the local day on which an instant fell. */
export function useDayFormat(): (instant: number) => string {
  const { format } = useWording();
  const { clock } = useAdapters();
  return (instant) => format.day(dayOfWall(wallTimeAt(instant, clock.timeZone())));
}
