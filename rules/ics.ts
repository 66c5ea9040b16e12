import ICAL from 'ical.js';
import { addDays, addMonths, type Day, dayOfMonth, monthOf } from './day';
import type { Item } from './item';
import { memoize } from './memoize';
import { comingDates, monthsPerPeriod } from './recurrence';
import { MINUTES_A_DAY, minutesOf } from './wallTime';

const FEBRUARY = 1;
const SHORTEST_MONTH = 28;
const MONTHS_OF_LISTED_FEBRUARIES = 120;

// Continuation lines gain a space, and may not pass 75 bytes.
ICAL.foldLength = 74;

/** A property in jCal, the form of iCalendar that ical.js writes out. */
const property = (name: string, type: string, ...values: unknown[]) => [name, {}, type, ...values];

// iCalendar text allows no control character but tab and line feed.
const text = (name: string, value: string) =>
  property(name, 'text', value.replace(/[^\t\n -~\u0080-\uffff]/g, ''));

/** A plain monthly rule skips the months that lack its date, where the app takes their last day. */
function repeatsOf(item: Item): { rule: object; extraDates?: Day[] } {
  const { dueDate, anchorDay } = item;
  const months = monthsPerPeriod(item);
  const every = (freq: string, interval: number) => (interval > 1 ? { freq, interval } : { freq });

  if (months === null) return { rule: every('DAILY', item.recurrenceDays ?? 1) };
  if (months % 12 === 0) {
    const isLeapDay = monthOf(dueDate) % 12 === FEBRUARY && anchorDay > SHORTEST_MONTH;
    return { rule: { ...every('YEARLY', months / 12), ...(isLeapDay && { bymonth: 2, bymonthday: -1 }) } };
  }
  if (anchorDay <= SHORTEST_MONTH) return { rule: every('MONTHLY', months) };
  if (anchorDay === 31) return { rule: { ...every('MONTHLY', months), bymonthday: -1 } };
  // BYSETPOS could say this in one rule, but some calendars misread it.
  return {
    rule: { ...every('MONTHLY', months), bymonthday: anchorDay },
    extraDates: comingDates(item, dueDate, addMonths(dueDate, MONTHS_OF_LISTED_FEBRUARIES)).filter(
      (day) => dayOfMonth(day) < anchorDay,
    ),
  };
}

const durationOf = memoize((minutes: number): string => ICAL.Duration.fromSeconds(minutes * 60).toString());

function alarmOf({ title, reminderTime }: Item, offsetDays: number) {
  const trigger = durationOf(minutesOf(reminderTime) - offsetDays * MINUTES_A_DAY);
  return [
    'valarm',
    [text('action', 'DISPLAY'), text('description', title), property('trigger', 'duration', trigger)],
    [],
  ];
}

function eventOf(item: Item) {
  const repeats = item.recurrence === 'none' ? null : repeatsOf(item);
  const properties = [
    text('uid', `${item.id}@dinbaki`),
    property('dtstamp', 'date-time', `${item.updatedAt.slice(0, 19)}Z`),
    property('dtstart', 'date', item.dueDate),
    property('dtend', 'date', addDays(item.dueDate, 1)),
    text('summary', item.title),
    text('transp', 'TRANSPARENT'),
  ];
  if (item.notes) properties.push(text('description', item.notes));
  if (repeats) properties.push(property('rrule', 'recur', repeats.rule));
  if (repeats?.extraDates?.length) properties.push(property('rdate', 'date', ...repeats.extraDates));
  return ['vevent', properties, item.offsets.map((offset) => alarmOf(item, offset))];
}

export function writeIcs(items: readonly Item[]): string {
  // One event at a time, so that a long list is never held as a tree.
  const events = items.map((item) => ICAL.stringify(eventOf(item)).trimEnd());
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Dinbaki//Dinbaki//EN',
    ...events,
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
