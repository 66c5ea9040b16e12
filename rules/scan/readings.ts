import { type Day, dayFromParts, FIRST_YEAR, lastDayOf, monthOf } from '../day';
import { monthNumber } from './months';
import type { Readings } from './types';

const fullYear = (year: string): number => Number(year) + (year.length === 2 ? FIRST_YEAR : 0);
const dayFrom = (year: string, month: string, date: string): Day | null =>
  dayFromParts(fullYear(year), monthNumber(month), Number(date));
const inAnyOrder = (day: Day | null): Readings => ({ dayFirst: day, monthFirst: day });

export const yearMonthDay = (year: string, month: string, date: string): Readings =>
  inAnyOrder(dayFrom(year, month, date));
export const dayMonthYear = (date: string, month: string, year: string): Readings =>
  yearMonthDay(year, month, date);
export const monthDayYear = (month: string, date: string, year: string): Readings =>
  yearMonthDay(year, month, date);

/** A month without a day is its last day. */
export function monthYear(month: string, year: string): Readings {
  const first = dayFrom(year, month, '1');
  return inAnyOrder(first && lastDayOf(monthOf(first)));
}
export const yearMonth = (year: string, month: string): Readings => monthYear(month, year);

export const eitherOrder = (first: string, second: string, last: string): Readings => ({
  dayFirst: dayFrom(last, second, first),
  monthFirst: dayFrom(last, first, second),
  yearFirst: first.length === 2 && last.length === 2 ? dayFrom(first, second, last) : null,
});
