import { addDays, type Day, daysBetween } from './day';
import type { Item } from './item';
import { dateAfterPeriods } from './recurrence';
import { renewsItself } from './renewal';
import { dayOfWall, MINUTES_A_DAY, wallTime, type WallTime } from './wallTime';

/** iOS keeps about 64 pending notifications. */
export const MAX_PENDING = 60;
const AUTO_RENEW_DAYS_AHEAD = 365;

export interface Reminder {
  item: Item;
  /** The date it warns of: a later one than the item's, if the item renews automatically. */
  dueDate: Day;
  /** Negative for a snooze past the due date. */
  offsetDays: number;
  wall: WallTime;
}

export interface ReminderPlan {
  /** Soonest first. */
  reminders: Reminder[];
  /** The time of the first reminder left out, by which the app has to be opened. */
  firstQueued: WallTime | null;
}

export const reminderId = ({ item, dueDate, offsetDays }: Reminder): string =>
  `${item.id}:${dueDate}:${offsetDays}`;

const soonestFirst = (a: Reminder, b: Reminder): number =>
  a.wall - b.wall || a.offsetDays - b.offsetDays || (a.item.id < b.item.id ? -1 : 1);

/** The reminders for the due date that lies `cycle` renewals ahead, past ones included. */
export function cycleReminders(item: Item, cycle: number): Reminder[] {
  if (item.status !== 'active') return [];
  const dueDate = dateAfterPeriods(item, cycle);
  let { offsets } = item;
  if (cycle > 0) {
    const cycleDays = daysBetween(dateAfterPeriods(item, cycle - 1), dueDate);
    offsets = offsets.filter((offset) => offset < cycleDays);
  } else if (item.snoozedUntil) {
    offsets = [...new Set([...offsets, daysBetween(item.snoozedUntil, dueDate)])];
  }
  const onTheDay = wallTime(dueDate, item.reminderTime);
  return offsets.map((offsetDays) => ({
    item,
    dueDate,
    offsetDays,
    wall: onTheDay - offsetDays * MINUTES_A_DAY,
  }));
}

// Cycles differ in length, so an offset may fit only some: a 30-day one fits any 31-day month, and a
// 365-day one a leap year.
const CYCLES_TO_TRY = 4;

/** The soonest `limit` reminders later than `after`, across all items. */
export function planReminders(
  items: readonly Item[],
  after: WallTime,
  limit: number,
  isDelivered: (reminder: Reminder) => boolean = () => false,
): ReminderPlan {
  const horizon = addDays(dayOfWall(after), AUTO_RENEW_DAYS_AHEAD);
  const soonest: Reminder[] = [];
  let cutoff = Infinity;
  let beyondHorizon = Infinity;

  const trim = () => {
    soonest.sort(soonestFirst).splice(limit + 1);
    cutoff = soonest[limit]?.wall ?? Infinity;
  };
  const isWanted = (reminder: Reminder) =>
    reminder.wall > after && reminder.wall <= cutoff && !isDelivered(reminder);

  const addLaterCycles = (item: Item, alreadyHasOne: boolean) => {
    let hasOne = alreadyHasOne;
    for (let cycle = 1, tried = 0; tried < CYCLES_TO_TRY; cycle++) {
      if (wallTime(dateAfterPeriods(item, cycle - 1), item.reminderTime) > cutoff) return;
      const reminders = cycleReminders(item, cycle).filter(isWanted);
      if (dateAfterPeriods(item, cycle) > horizon) {
        tried++;
        if (hasOne) {
          beyondHorizon = Math.min(beyondHorizon, ...reminders.map(({ wall }) => wall));
          continue;
        }
      }
      soonest.push(...reminders);
      hasOne ||= reminders.length > 0;
    }
  };

  for (const item of items) {
    if (item.status !== 'active') continue;
    const current = cycleReminders(item, 0).filter(isWanted);
    soonest.push(...current);
    if (renewsItself(item) && item.offsets.length > 0) addLaterCycles(item, current.length > 0);
    if (soonest.length > limit * 3) trim();
  }
  trim();

  const firstQueued = Math.min(cutoff, beyondHorizon);
  return { reminders: soonest.slice(0, limit), firstQueued: firstQueued === Infinity ? null : firstQueued };
}

/** Whether one of the item's reminders fell after `from` and by `to`. */
export const hasReminderBetween = (item: Item, from: WallTime, to: WallTime): boolean =>
  cycleReminders(item, 0).some(({ wall }) => wall > from && wall <= to);
