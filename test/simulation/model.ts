// What a household should see, worked out the slow and obvious way with none of the app's code.

const dayOf = (year, month, date) => new Date(Date.UTC(year, month - 1, date)).toISOString().slice(0, 10);
const partsOf = (day) => day.split('-').map(Number);
const clocks = new Map();

export function localTime(instant, timeZone) {
  if (!clocks.has(timeZone))
    clocks.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
    );
  return clocks.get(timeZone).format(instant);
}

export function shift(day, days) {
  const [year, month, date] = partsOf(day);
  return dayOf(year, month, date + days);
}

export const dueOn = (dueDate) => ({ dueDate, anchorDay: partsOf(dueDate)[2] });

export function renewed(item) {
  const next = { ...item, snoozedUntil: null };
  if (item.recurrence === 'none') return { ...next, status: 'done' };
  next.renewals++;
  if (item.recurrence === 'customDays')
    return { ...next, ...dueOn(shift(item.dueDate, item.recurrenceDays)) };
  const [year, month] = partsOf(item.dueDate);
  const nextMonth =
    month + { monthly: item.interval, quarterly: 3, yearly: 12 * item.interval }[item.recurrence];
  return {
    ...next,
    dueDate: [dayOf(year, nextMonth, item.anchorDay), dayOf(year, nextMonth + 1, 0)].sort()[0],
  };
}

export function rolled(item, today) {
  return item.status === 'active' && item.autoRenew && item.dueDate < today
    ? rolled({ ...renewed(item), snoozedUntil: item.snoozedUntil }, today)
    : item;
}

/** What the user enters moves on likewise, but logs nothing. */
export const entered = (item, today) => ({ ...rolled(item, today), renewals: item.renewals });

/** The item's reminders after the local time `from`, for its present due date and any automatic ones to `lastDue`. */
export function remindersOf(item, from, lastDue) {
  const reminders = [];
  for (
    let cycle = item, previousDue = '';
    item.status === 'active';
    previousDue = cycle.dueDate, cycle = renewed(cycle)
  ) {
    if (cycle !== item && (!item.autoRenew || cycle.dueDate > lastDue)) break;
    for (const day of new Set([
      ...item.offsets.map((offset) => shift(cycle.dueDate, -offset)),
      cycle.snoozedUntil ?? '',
    ])) {
      const time = `${day} ${item.reminderTime}`;
      if (day > previousDue && time > from)
        reminders.push({ time, item, dueDate: cycle.dueDate, key: `${time} ${item.id} ${cycle.dueDate}` });
    }
  }
  return reminders;
}
