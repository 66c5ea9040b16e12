import { anyOf, CLOCK, raw } from '../patterns';
import { eitherOrder, monthYear, yearMonth, yearMonthDay } from '../readings';
import type { Shape } from '../types';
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
  PADDED_MONTH,
  shape,
  SHORT_YEAR,
  STARTS_NUMBER,
  SUPPORTED_YEAR,
} from './parts';

// Any two digits, so that the whole of an impossible date is claimed and `45/02/2028` is not February.
const PART = raw`(\d\d?)`;
const MARK = raw`(?: ?[/\\.,-][ .]?|[/-]\n)`;
const DOT = ' ?[.,] ?';
/** A separator that was dropped, or read as a digit or a letter. */
const LOST_MARK = '[127IL|: ]?';
/** Before a full stop it needs both digits, since `1.2027` is a decimal. */
const MONTH = '([1-9](?= ?[/-])|0[1-9]|1[0-2])';

// A hyphen may join two months into a range: `04/2026-03/2027`.
const STARTS_MONTH = anyOf(raw`${STARTS_NUMBER}(?<!/[A-Z]{1,6}/)`, raw`(?<=[/.](?:20)?\d\d-)`);
const ENDS_MONTH = anyOf(ENDS_NUMBER, raw`(?=-\d\d?[/.]\d\d)`);
const NOT_ANOTHERS_YEAR = raw`(?<!\d[/.]|(?<!\d|\d{4}-)\d\d?${MARK}\d\d?${MARK})`;

/** In `Rs 45.10, 03/2028` the paise are no day. */
const NOT_A_PRICE = raw`(?!(?<=\d\.)\d\d, )`;

const alone = (source: string): string => `${STARTS_NUMBER}${source}${ENDS_NUMBER}`;

/** With a two-digit year, both separators must agree, and only a time or a second date may touch it. */
function shortDate(mark: string): Shape {
  const outline = raw`\d\d?${mark}\d\d?${mark}\d\d`;
  const starts = anyOf(STARTS_NUMBER, raw`(?<=(?<![\d/])${outline}[/,-]|\d:\d\d[/-]?)`);
  const ends = anyOf(ENDS_NUMBER, raw`(?=\d\d:\d\d|[/,-]${outline}(?!\d))`);
  return shape('likely', `${starts}${PART}${mark}${PART}${mark}${SHORT_YEAR}${ends}`, eitherOrder);
}

/** Three numbers with punctuation between them. */
export const PUNCTUATED = family(raw`\d(?:[\dA-Z]?\d\d?)?[ /\\.,-][\s/\\.,-]{0,2}\d\d?${MARK}\d`, [
  // 2027-08-15
  shape(
    'clear',
    `${NO_DIGIT_BEFORE}${NOT_ANOTHERS_YEAR}${FULL_YEAR}${MARK}${PART}${MARK}${PART}${NO_DIGIT_AFTER}`,
    yearMonthDay,
  ),
  // 15/08/2027
  shape(
    'clear',
    `${NO_DIGIT_BEFORE}${NOT_A_PRICE}${PART}${MARK}${PART}${MARK}${FULL_YEAR}${NOT_AN_HOUR}${NO_DIGIT_AFTER}`,
    eitherOrder,
  ),
  // 2M27.08.15 and 027.08.15
  shape(
    'likely',
    `${STARTS_NUMBER}(?:2[A-Z]|[17]?0)([1-3][0-9])${DOT}${PADDED_MONTH}${DOT}${PADDED_DAY}`,
    yearMonthDay,
    DAMAGED,
  ),
  // 15/08/27 10:42
  shape(
    'clear',
    `${NO_DIGIT_BEFORE}${PADDED_DAY}[/-]${PADDED_DAY}[/-]${SHORT_YEAR}(?= ${CLOCK})`,
    eitherOrder,
  ),
  // 15-08-27
  ...[' ?/ ?', ' ?- ?', DOT].map(shortDate),
  // 2027.08.1542 and 915/08/2027: packs print a line or lot code hard against the date.
  shape('likely', `${SUPPORTED_YEAR}${DOT}${PADDED_MONTH}${DOT}${PADDED_DAY}`, yearMonthDay),
  shape('faint', `${SUPPORTED_YEAR}[/-]${PADDED_MONTH}[/-]${PADDED_DAY}`, yearMonthDay),
  shape('likely', `${PADDED_DAY}[/.]${PADDED_DAY}[/.]${SUPPORTED_YEAR}`, eitherOrder),
  shape('faint', `${PADDED_DAY}-${PADDED_DAY}-${SUPPORTED_YEAR}`, eitherOrder),
  // 15/08.27
  shape('faint', alone(`${DAY}${MARK}${DAY}${MARK}${SHORT_YEAR}`), eitherOrder),
  // 15.08.2742
  shape(
    'faint',
    raw`${STARTS_NUMBER}${PADDED_DAY}[/.]${PADDED_MONTH}[/.](?!19|20)${SHORT_YEAR}`,
    eitherOrder,
    DAMAGED,
  ),
]);

/** Other digits around a four-digit year, the fuller forms first. */
export const WITH_FULL_YEAR = family(
  raw`\d(?<!\d\d)(?:[\dIL|:\s/.,-]{1,7}?[12])?[019]\d\d(?<=(?:19|2[01])\d\d)`,
  [
    // 15 08 2027
    shape('likely', alone(`${PART}${anyOf(MARK, ' ')}${DAY} ${FULL_YEAR}`), eitherOrder),
    // 15/0812027 and 1508/2027
    shape(
      'likely',
      alone(`${PADDED_DAY}[/.-]${PADDED_MONTH}${LOST_MARK}${SUPPORTED_YEAR}`),
      eitherOrder,
      DAMAGED,
    ),
    shape(
      'faint',
      alone(`${PADDED_DAY}[17IL|:]?${PADDED_MONTH}[/.-]${SUPPORTED_YEAR}`),
      eitherOrder,
      DAMAGED,
    ),
    // 08/2027
    shape('likely', `${STARTS_MONTH}${MONTH}${MARK}${SUPPORTED_YEAR}${ENDS_MONTH}`, monthYear, MONTH_ONLY),
    // 2027 08 15
    shape('likely', alone(`${SUPPORTED_YEAR}[ /.:年년-]{1,2}${DAY}[ /.月월-]{1,2}${DAY}`), yearMonthDay),
    // 20270815 and 15082027
    shape(
      'likely',
      raw`${STARTS_NUMBER}${SUPPORTED_YEAR}${PADDED_MONTH}${PADDED_DAY}${NO_DIGIT_AFTER}`,
      yearMonthDay,
    ),
    shape(
      'likely',
      raw`${STARTS_NUMBER}${PADDED_DAY}${PADDED_DAY}${SUPPORTED_YEAR}${NO_DIGIT_AFTER}`,
      eitherOrder,
    ),
    // EXP 2027081512, with a line number after the date
    shape(
      'faint',
      raw`(?<=EXP[ .:]{0,2})${SUPPORTED_YEAR}${PADDED_MONTH}${PADDED_DAY}`,
      yearMonthDay,
      DAMAGED,
    ),
    // 2027.0815 and 2027108/15
    shape('likely', alone(raw`${SUPPORTED_YEAR}\.${PADDED_MONTH}${PADDED_DAY}`), yearMonthDay, DAMAGED),
    shape(
      'faint',
      alone(`${SUPPORTED_YEAR}[/.-]${PADDED_MONTH}${LOST_MARK}${PADDED_DAY}`),
      yearMonthDay,
      DAMAGED,
    ),
    shape(
      'likely',
      alone(`${SUPPORTED_YEAR}${LOST_MARK}${PADDED_MONTH}[/.-]${PADDED_DAY}`),
      yearMonthDay,
      DAMAGED,
    ),
    // 08 2027 and 082027
    shape('faint', alone(`${PADDED_MONTH} ?${SUPPORTED_YEAR}`), monthYear, MONTH_ONLY),
    // 0812027 and 08/202710TABS
    shape('faint', `${STARTS_NUMBER}${PADDED_MONTH}[17IL|:]${SUPPORTED_YEAR}${NO_DIGIT_AFTER}`, monthYear, {
      ...MONTH_ONLY,
      ...DAMAGED,
    }),
    shape('faint', `${STARTS_MONTH}${PADDED_MONTH}/${SUPPORTED_YEAR}`, monthYear, MONTH_ONLY),
    // 2027-08
    shape('faint', alone(`${SUPPORTED_YEAR}${anyOf(MARK, ' ')}${PADDED_MONTH}`), yearMonth, MONTH_ONLY),
  ],
  /20\d\d|[ /.-](?:19|21)\d\d|2100/,
);

/** Six digits or fewer, which are seldom a date. */
export const WITH_SHORT_YEAR = family(
  raw`\d(?<!\d\d)(?:\d? \d\d? \d|\d[0-3]\d\d|(?:\d? ?/ ?|(?<=[01])\d[ .-]?)[1-9])\d(?!\d)`,
  [
    // 15 08 27
    shape('faint', alone(`${DAY} ${DAY} ${SHORT_YEAR}`), eitherOrder),
    // 150827
    shape('faint', alone(raw`(\d\d)${PADDED_DAY}${SHORT_YEAR}`), eitherOrder, { runTogether: true }),
    // 08/27
    shape('faint', `${STARTS_MONTH}${MONTH} ?/ ?${SHORT_YEAR}${ENDS_MONTH}`, monthYear, MONTH_AND_TWO_DIGITS),
    // 08.27 and 0827
    shape('faint', alone(`${PADDED_MONTH}[ .-]?${SHORT_YEAR}`), monthYear, {
      ...MONTH_AND_TWO_DIGITS,
      runTogether: true,
    }),
  ],
);
