import { MONTH_MARK } from '../months';
import { anyOf, raw } from '../patterns';
import { dayMonthYear, monthDayYear, monthYear, yearMonth, yearMonthDay } from '../readings';
import {
  DAY,
  ENDS_NUMBER,
  family,
  FULL_YEAR,
  MONTH_AND_TWO_DIGITS,
  MONTH_ONLY,
  NO_DIGIT_AFTER,
  NO_DIGIT_BEFORE,
  NOT_AN_HOUR,
  PADDED_DAY,
  shape,
  SHORT_YEAR,
  STARTS_NUMBER,
  SUPPORTED_YEAR,
} from './parts';

const MONTH = `(${MONTH_MARK})`;
const ORDINAL = `(?: ?${anyOf('ST', 'ND', 'RD', 'TH', 'লা', 'রা', 'ঠা', 'ই', 'শে')})?`;
const GAP = raw`[\s/.,:'-]{0,3}`;
const GAP_IN_LINE = "[ /.,:'-]{0,3}";

/** In `JAN 26 DEC 27`, the 26 belongs to January. */
const NOT_A_YEAR = `(?<!${MONTH_MARK}[ /.'-]{0,2})`;
/** A number that ends a price, a time or a batch number is no day, even right before a month. */
const STARTS_DAY = raw`${NO_DIGIT_BEFORE}(?<!\d[.,:]|\b(?:N[O0]|RS|MRP)[ .:]{1,3})`;
const LEADING_DAY = `${NOT_A_YEAR}${STARTS_DAY}${DAY}${ORDINAL}(?: DAY)?(?: OF)?`;
const LEADING_YEAR = `${NOT_A_YEAR}${STARTS_NUMBER}${FULL_YEAR}`;
const ENDS_SHORT_YEAR = anyOf(ENDS_NUMBER, raw`(?=\d\d:\d\d|-\d\d?.?${MONTH_MARK})`);

/** Dates with the month in words. */
export const NAMED = family(
  raw`(?:${NO_DIGIT_BEFORE}\d{1,4}\D{0,13}?)?${MONTH_MARK}`,
  [
    // August 15th, 2027
    shape(
      'clear',
      raw`${MONTH}${GAP}${DAY}${ORDINAL}(?:[ /.,-]{0,3}|,\n)${FULL_YEAR}${NO_DIGIT_AFTER}`,
      monthDayYear,
    ),
    // 15 Aug 2027
    shape('clear', `${LEADING_DAY}${GAP}${MONTH}${GAP}${FULL_YEAR}${NOT_AN_HOUR}`, dayMonthYear),
    // 15-Aug-27
    shape(
      'clear',
      raw`${LEADING_DAY}${GAP_IN_LINE}${MONTH}(?:${GAP_IN_LINE}|-\n)${SHORT_YEAR}${ENDS_SHORT_YEAR}`,
      dayMonthYear,
    ),
    // 2027 Aug 15
    shape('likely', `${LEADING_YEAR}${GAP_IN_LINE}${MONTH}${GAP_IN_LINE}${DAY}${ENDS_NUMBER}`, yearMonthDay),
    // Aug 2027
    shape(
      'clear',
      raw`${MONTH}${GAP}${FULL_YEAR}${anyOf(ENDS_NUMBER, raw`(?=[/:-]\d)`)}`,
      monthYear,
      MONTH_ONLY,
    ),
    // Aug 15 27
    shape(
      'likely',
      raw`${MONTH}(?:[ /-]?${DAY}${ORDINAL}[ /,'-]{1,3})([1-4]\d)${ENDS_NUMBER}(?! ?X)`,
      monthDayYear,
    ),
    shape('likely', raw`${MONTH}\. ?${DAY}[.,] ?${SHORT_YEAR}${ENDS_NUMBER}`, monthDayYear),
    // AUG.202710TABS
    shape('faint', `${MONTH}${GAP}${SUPPORTED_YEAR}`, monthYear, MONTH_ONLY),
    // AUG1527
    shape('faint', `${MONTH} ?${PADDED_DAY}${SHORT_YEAR}${ENDS_NUMBER}`, monthDayYear),
    // Aug '27
    shape('likely', `${MONTH}[ .]?'${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_ONLY),
    // AUG.27
    shape('likely', `${MONTH}(?: ?[/.-] ?)?${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_AND_TWO_DIGITS),
    // AUG 27
    shape('faint', `${MONTH}${GAP}${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_AND_TWO_DIGITS),
    // 2027 Aug
    shape('likely', `${LEADING_YEAR}${GAP_IN_LINE}${MONTH}(?! [A-Z]{2})`, yearMonth, MONTH_ONLY),
  ],
  new RegExp(MONTH_MARK),
);
