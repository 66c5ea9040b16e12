import type { Day } from './day';
import { type Draft, readDraft } from './draft';
import { LIMITS } from './item';
import { planReminders } from './reminderPlan';
import { newItem, rollForward } from './renewal';
import { dayOfWall, type WallTime } from './wallTime';

/** The days of the reminders for a draft's next due date, or null while its date or period is unreadable. */
export function draftReminderDays(draft: Draft, now: WallTime): Day[] | null {
  // The title, cost and notes have no bearing on reminders, and may be unfinished.
  const { fields } = readDraft({ ...draft, title: '-', cost: '', notes: '' });
  if (!fields) return null;
  const { item } = rollForward(newItem(fields, 'draft', ''), dayOfWall(now));
  const { reminders } = planReminders([item], now, LIMITS.offsets);
  return reminders.filter(({ dueDate }) => dueDate === item.dueDate).map(({ wall }) => dayOfWall(wall));
}
