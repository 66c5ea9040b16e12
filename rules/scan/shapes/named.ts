import { MONTH_MARK } from '../months';
import { anyOf, raw } from '../patterns';
import { dayMonthYear, monthDayYear, monthYear, yearMonth, yearMonthDay } from '../readings';
import type { Shape } from '../types';
import {
  DAY,
  ENDS_NUMBER,
  FULL_YEAR,
  MONTH_AND_TWO_DIGITS,
  MONTH_ONLY,
  NO_DIGIT_AFTER,
  NO_DIGIT_BEFORE,
  PADDED_DAY,
  shape,
  SHORT_YEAR,
  STARTS_NUMBER,
} from './parts';

const MONTH = `(${MONTH_MARK})`;
const ORDINAL = `(?: ?${anyOf('ST', 'ND', 'RD', 'TH', 'লা', 'রা', 'ঠা', 'ই', 'শে')})?`;
const GAP = raw`[\s/.,:'-]{0,3}`;
const GAP_IN_LINE = "[ /.,:'-]{0,3}";

// A number that ends a price, a code or a batch number is no day, even right before a month.
const STARTS_DAY = raw`${NO_DIGIT_BEFORE}(?<!\d[.,:]|\b(?:N[O0]|RS|MRP)[ .:]{1,3})`;
const LEADING_DAY = `${STARTS_DAY}${DAY}${ORDINAL}(?: DAY)?(?: OF)?`;
const ENDS_SHORT_YEAR = anyOf(ENDS_NUMBER, raw`(?=\d\d:\d\d|-\d\d?.?${MONTH_MARK})`);
/** In `JAN 26 DEC 27`, the 26 belongs to January. */
const NOT_A_YEAR = raw`(?=\d)(?<!${MONTH_MARK}[ /.'-]{0,2})`;
const LEADING_YEAR = `${NOT_A_YEAR}${STARTS_NUMBER}${FULL_YEAR}`;

export const NAMED_SHAPES: Shape[] = [
  shape(
    'clear',
    raw`${MONTH}${GAP}${DAY}${ORDINAL}(?:[ /.,-]{0,3}|,\n)${FULL_YEAR}${NO_DIGIT_AFTER}`,
    monthDayYear,
  ),
  shape('clear', `${NOT_A_YEAR}${LEADING_DAY}${GAP}${MONTH}${GAP}${FULL_YEAR}(?!:\\d\\d(?!:))`, dayMonthYear),
  shape(
    'clear',
    `${NOT_A_YEAR}${LEADING_DAY}${GAP_IN_LINE}${MONTH}(?:${GAP_IN_LINE}|-\n)${SHORT_YEAR}${ENDS_SHORT_YEAR}`,
    dayMonthYear,
  ),
  shape('likely', `${LEADING_YEAR}${GAP_IN_LINE}${MONTH}${GAP_IN_LINE}${DAY}${ENDS_NUMBER}`, yearMonthDay),
  shape('clear', `${MONTH}${GAP}${FULL_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_ONLY),
  shape('likely', raw`${MONTH}[ /.-]{0,2}${DAY}${ORDINAL}[ /.,'-]{1,3}([1-4]\d)${ENDS_NUMBER}`, monthDayYear),
  shape('faint', `${MONTH}${GAP}(20\\d\\d)`, monthYear, MONTH_ONLY),
  shape('likely', `${MONTH} ?${PADDED_DAY}${SHORT_YEAR}${ENDS_NUMBER}`, monthDayYear),
  shape('likely', `${MONTH}[ .]?'${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_ONLY),
  shape('likely', `${MONTH}(?: ?[/.-] ?)?${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_AND_TWO_DIGITS),
  shape('faint', `${MONTH}${GAP}${SHORT_YEAR}${ENDS_NUMBER}`, monthYear, MONTH_AND_TWO_DIGITS),
  shape('likely', `${LEADING_YEAR}${GAP_IN_LINE}${MONTH}`, yearMonth, MONTH_ONLY),
];
