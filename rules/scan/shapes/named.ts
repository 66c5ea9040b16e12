import { MONTH_MARK } from '../months';
import { anyOf, raw } from '../patterns';
import { dayMonthYear, monthDayYear, monthYear, yearMonth, yearMonthDay } from '../readings';
import {
  DAMAGED,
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
/** Passports repeat the month in a second language: `JUL/JUIL`. The month is the second group. */
const TRANSLATION = raw`(?: ?/ ?(?:\2|[A-ZÉÛ]{3,4}))?`;
const ORDINAL = `(?: ?${anyOf('ST', 'ND', 'RD', 'TH', 'লা', 'রা', 'ঠা', 'ই', 'শে')})?`;
/** Not 20, which with more digits after it opens a full year. */
const RECENT_YEAR = raw`(2[1-9]|3\d)`;
const GAP = raw`[\s/.,:'-]{0,3}`;
const GAP_IN_LINE = "[ /.,:'-]{0,3}";

/** In `JAN 26 DEC 27`, the 26 belongs to January. */
const NOT_A_YEAR = `(?<!${MONTH_MARK}[ /.'-]{0,2})`;
/** A number that ends a price, a time or a batch number is no day, even right before a month. */
const STARTS_DAY = raw`${NO_DIGIT_BEFORE}(?<!\d[.,:]|\b(?:N[O0]|RS|MRP|PER)[ .:]{1,3})`;
const LEADING_DAY = `${NOT_A_YEAR}${STARTS_DAY}${DAY}${ORDINAL}(?: DAY)?(?: OF)?`;
const LEADING_YEAR = `${NOT_A_YEAR}${STARTS_NUMBER}${FULL_YEAR}`;
/** In `14 JUN 27 2015`, the last number is a time or a till's. */
const NOT_DAY_FIRST = raw`(?!(?<=${STARTS_DAY}[0-3]\d )${MONTH_MARK} [1-3]\d \d)`;
const ENDS_SHORT_YEAR = anyOf(ENDS_NUMBER, raw`(?=\d\d:\d\d|-\d\d?.?${MONTH_MARK})`);

/** Dates with the month in words. */
export const NAMED = family(
  raw`(?:${NO_DIGIT_BEFORE}\d{1,4}\D{0,13}?)?${MONTH_MARK}`,
  [
    // August 15th, 2027
    shape(
      'clear',
      raw`${NOT_DAY_FIRST}${MONTH}${GAP}${DAY}${ORDINAL}(?:[ /.,-]{0,3}|,\n)${FULL_YEAR}${NO_DIGIT_AFTER}`,
      monthDayYear,
    ),
    // 15 Aug 2027
    shape(
      'clear',
      `${LEADING_DAY}${GAP}${MONTH}${TRANSLATION}${GAP}${FULL_YEAR}${NOT_AN_HOUR}`,
      dayMonthYear,
    ),
    // 15-Aug-27
    shape(
      'clear',
      raw`${LEADING_DAY}${GAP_IN_LINE}${MONTH}${TRANSLATION}(?:${GAP_IN_LINE}|-\n)${SHORT_YEAR}${ENDS_SHORT_YEAR}`,
      dayMonthYear,
    ),
    // 15AUG271234
    shape('likely', `${LEADING_DAY}${MONTH}${RECENT_YEAR}`, dayMonthYear, DAMAGED),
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
      raw`${MONTH}[ /-]${DAY}${ORDINAL}[ /,'-]{1,3}([2-4]\d)${ENDS_NUMBER}(?! ?X)`,
      monthDayYear,
    ),
    shape('likely', raw`${MONTH}\. ?${DAY}[.,] ?${SHORT_YEAR}${ENDS_NUMBER}`, monthDayYear),
    // AUG.202710TABS
    shape('faint', `${MONTH}${GAP}[IL1]?${SUPPORTED_YEAR}`, monthYear, { ...MONTH_ONLY, ...DAMAGED }),
    // AUG1527
    shape('faint', `${MONTH} ?${PADDED_DAY}${SHORT_YEAR}${ENDS_NUMBER}`, monthDayYear),
    // Aug '27
    shape('likely', `${MONTH}[ .]?'${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_ONLY),
    // AUG.27
    shape('likely', `${MONTH}(?: ?[/.-] ?)?${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_AND_TWO_DIGITS),
    // AUG 27
    shape('faint', `${MONTH}${GAP}${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_AND_TWO_DIGITS),
    // AUG.2710TABS and AUG.027
    shape('faint', raw`${MONTH}\.?0?${RECENT_YEAR}`, monthYear, { ...MONTH_AND_TWO_DIGITS, ...DAMAGED }),
    // 2027 Aug
    shape('likely', `${LEADING_YEAR}${GAP_IN_LINE}${MONTH}(?! [A-Z]{2})`, yearMonth, MONTH_ONLY),
  ],
  new RegExp(MONTH_MARK),
);
