import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { memoize } from './memoize';

/** A calendar day as `yyyy-MM-dd`, never an instant. Days compare correctly as strings. */
export type Day = string;

/** A calendar month as `year * 12 + (month - 1)`, so that months add and compare as numbers. */
export type Month = number;

export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2100;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const monthAt = (year: number, monthOfYear: number): Month => year * 12 + monthOfYear - 1;
export const yearOf = (month: Month): number => Math.floor(month / 12);
export const monthOf = memoize((day: Day): Month =>
  monthAt(Number(day.slice(0, 4)), Number(day.slice(5, 7))),
);
export const dayOfMonth = (day: Day): number => Number(day.slice(8));

// Noon, because some zones skip midnight when their clocks change.
const noonOn = (month: Month, date: number): Date => new Date(yearOf(month), month % 12, date, 12);
const epoch = (): Date => noonOn(monthAt(1970, 1), 1);

export const toDate = (day: Day): Date => noonOn(monthOf(day), dayOfMonth(day));

// Date objects are slow in Hermes, so each month and day is worked out once.
const daysOfMonth = memoize((month: Month): Day[] => {
  const prefix = `${yearOf(month)}-${twoDigits((month % 12) + 1)}-`;
  return Array.from(
    { length: getDaysInMonth(noonOn(month, 1)) },
    (_, index) => prefix + twoDigits(index + 1),
  );
});

/** That date of the month, or the month's last day if it is shorter. */
export function dayInMonth(month: Month, date: number): Day {
  const days = daysOfMonth(month);
  return days[Math.min(date, days.length) - 1] as Day;
}

export const firstDayOf = (month: Month): Day => dayInMonth(month, 1);
export const lastDayOf = (month: Month): Day => dayInMonth(month, 31);

/** The day with these parts, or null if there is none in the supported years. */
export function dayFromParts(year: number, monthOfYear: number, date: number): Day | null {
  if (!(year >= FIRST_YEAR && year <= LAST_YEAR && monthOfYear >= 1 && monthOfYear <= 12)) return null;
  return daysOfMonth(monthAt(year, monthOfYear))[date - 1] ?? null;
}

/** Wider than the years that can be typed, since renewals carry a date past them. */
export const isDay = (text: string): boolean =>
  /^[2-9]\d{3}-\d\d-\d\d$/.test(text) && dayInMonth(monthOf(text), dayOfMonth(text)) === text;

/** Days since 1 January 1970. */
export const dayNumber = memoize((day: Day): number => differenceInCalendarDays(toDate(day), epoch()));

export const dayFromNumber = memoize((number: number): Day => {
  const date = addDaysToDate(epoch(), number);
  return dayInMonth(monthAt(date.getFullYear(), date.getMonth() + 1), date.getDate());
});

export const addDays = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);
export const addMonths = (day: Day, months: number): Day =>
  dayInMonth(monthOf(day) + months, dayOfMonth(day));
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);
