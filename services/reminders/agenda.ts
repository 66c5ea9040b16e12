import { addDays, type Day, daysBetween } from '../../rules/day';
import type { Item } from '../../rules/item';
import {
  cycleReminders,
  MAX_PENDING,
  planReminders,
  type Reminder,
  reminderId,
  type ReminderPlan,
} from '../../rules/reminderPlan';
import { renewsItself } from '../../rules/renewal';
import {
  dayOfWall,
  instantOf,
  MINUTES_A_DAY,
  type TimeOfDay,
  wallTime,
  type WallTime,
  wallTimeAt,
} from '../../rules/wallTime';
import type { ScheduledReminder } from '../storage/tables';
import type { Voice } from '../voice';
import { appNotice, reminderNotice } from './notices';
import type { Notice } from './scheduler';

/** Android pauses an app, and its alarms, after about 90 days without use. */
const CHECK_IN_DAY = 75;

interface Situation {
  items: readonly Item[];
  now: number;
  zone: string;
  voice: Voice;
  pending: readonly Notice[];
  /** Recently shown reminders, whose time could come round again after a flight west. */
  delivered: readonly ScheduledReminder[];
  /** Null where the system never pauses unused apps. */
  checkInTime: TimeOfDay | null;
  testAt: number | null;
}

/** What the phone should hold. */
export interface Agenda extends ReminderPlan {
  notices: Notice[];
  /** Still listed although their time has passed: to be shown now. */
  late: Notice[];
  records: ScheduledReminder[];
}

function isStillWanted(reminder: Reminder, today: Day): boolean {
  const { item, dueDate, wall } = reminder;
  // An automatic item has moved on by itself, but the user has yet to hear of the charge.
  if (item.status === 'active' && renewsItself(item) && dueDate < today) return true;
  return cycleReminders(item, 0).some((wanted) => wanted.wall === wall && wanted.dueDate === dueDate);
}

/** The latest for each item, however many of its reminders were held up. */
function lateReminders({ items, pending }: Situation, wallNow: WallTime): Reminder[] {
  const latest = new Map<Item, Reminder>();
  const passed = pending.flatMap(({ subject }) => (subject && subject.wall <= wallNow ? subject : []));
  for (const { itemId, dueDate, wall } of passed.sort((a, b) => a.wall - b.wall)) {
    const item = items.find(({ id }) => id === itemId);
    const reminder = item && { item, dueDate, wall, offsetDays: daysBetween(dayOfWall(wall), dueDate) };
    if (reminder && isStillWanted(reminder, dayOfWall(wallNow))) latest.set(item, reminder);
  }
  return [...latest.values()];
}

function limitedTo(limit: number, { reminders, firstQueued }: ReminderPlan): ReminderPlan {
  const firstCut = reminders[limit]?.wall;
  if (firstCut === undefined) return { reminders, firstQueued };
  return { reminders: reminders.slice(0, limit), firstQueued: Math.min(firstCut, firstQueued ?? firstCut) };
}

function appNotices({ now, zone, voice, checkInTime, testAt }: Situation, plan: ReminderPlan): Notice[] {
  const notices = testAt !== null && testAt > now ? [appNotice('test', testAt, voice)] : [];
  const checkInDay = addDays(dayOfWall(wallTimeAt(now, zone)), CHECK_IN_DAY);
  if (checkInTime && plan.reminders.some(({ wall }) => dayOfWall(wall) > checkInDay)) {
    notices.push(appNotice('checkIn', instantOf(wallTime(checkInDay, checkInTime), zone), voice));
  }
  return notices;
}

const recordOf = ({ item, offsetDays, wall }: Reminder, { id, fireAt }: Notice): ScheduledReminder => ({
  id,
  itemId: item.id,
  offsetDays,
  wall,
  fireAt: new Date(fireAt).toISOString(),
  osNotificationId: id,
});

export function drawUpAgenda(situation: Situation): Agenda {
  const { items, now, zone, voice, delivered } = situation;
  const wallNow = wallTimeAt(now, zone);
  const isDelivered = (reminder: Reminder) =>
    reminder.wall < wallNow + 2 * MINUTES_A_DAY &&
    delivered.some(({ id, wall }) => wall === reminder.wall && id === reminderId(reminder));

  const fullPlan = planReminders(items, wallNow, MAX_PENDING, isDelivered);
  const extras = appNotices(situation, fullPlan);
  const { reminders, firstQueued } = limitedTo(MAX_PENDING - extras.length, fullPlan);
  const lastBeforeQueue = reminders.filter(({ wall }) => firstQueued !== null && wall <= firstQueued).pop();

  const records: ScheduledReminder[] = [];
  const worded = (reminder: Reminder, fireAt: number, daysLeft: number): Notice => {
    const notice = reminderNotice(reminder, fireAt, daysLeft, voice);
    records.push(recordOf(reminder, notice));
    return reminder === lastBeforeQueue
      ? { ...notice, body: voice.t('notice.openApp', { sentence: notice.body }) }
      : notice;
  };

  return {
    reminders,
    firstQueued,
    notices: [
      ...reminders.map((reminder) => worded(reminder, instantOf(reminder.wall, zone), reminder.offsetDays)),
      ...extras,
    ].sort((a, b) => a.fireAt - b.fireAt),
    late: lateReminders(situation, wallNow).map((reminder) =>
      worded(reminder, now, daysBetween(dayOfWall(wallNow), reminder.dueDate)),
    ),
    records,
  };
}
