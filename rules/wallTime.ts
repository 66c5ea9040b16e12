import { type Day, dayFromNumber, dayNumber, twoDigits } from './day';
import { memoize } from './memoize';

/** A time of day as `HH:mm`. */
export type TimeOfDay = string;

/** What a clock on the wall shows, in minutes since 1970-01-01 00:00. It belongs to no zone. */
export type WallTime = number;

export const MINUTES_A_DAY = 1440;
export const MINUTE_MS = 60_000;

export const minutesOf = memoize((time: TimeOfDay) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
export const wallTime = (day: Day, time: TimeOfDay): WallTime =>
  dayNumber(day) * MINUTES_A_DAY + minutesOf(time);
export const dayOfWall = (wall: WallTime): Day => dayFromNumber(Math.floor(wall / MINUTES_A_DAY));
export const timeOfWall = (wall: WallTime): TimeOfDay =>
  `${twoDigits(Math.floor(wall / 60) % 24)}:${twoDigits(wall % 60)}`;

// The zone is named because Hermes keeps the one it started in, even after the phone has moved.
const clockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

export function wallTimeAt(instant: number, zone: string): WallTime {
  const shown = clockIn(zone).format(instant);
  const [month, date, year, hour, minute] = (shown.match(/\d+/g) ?? []).map(Number);
  if (!month || !year || hour === undefined) throw new Error(`Cannot read the time "${shown}" in ${zone}`);
  // Some engines print midnight as 24:00.
  return Date.UTC(year, month - 1, date, hour % 24, minute) / MINUTE_MS;
}

/** When the zone's clocks show `wall`: the first time if they show it twice, the hour after if they skip it. */
export function instantOf(wall: WallTime, zone: string): number {
  const withOffsetAt = (minute: number) =>
    (wall - (wallTimeAt(minute * MINUTE_MS, zone) - minute)) * MINUTE_MS;
  const before = withOffsetAt(wall - MINUTES_A_DAY);
  if (wallTimeAt(before, zone) === wall) return before;
  const after = withOffsetAt(wall + MINUTES_A_DAY);
  return wallTimeAt(after, zone) === wall ? after : before;
}
