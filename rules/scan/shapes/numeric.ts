import { anyOf, raw } from '../patterns';
import { eitherOrder, monthYear, yearMonth, yearMonthDay } from '../readings';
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
  PADDED_MONTH,
  shape,
  SHORT_YEAR,
  STARTS_NUMBER,
} from './parts';

// Any two digits, so that the whole of an impossible date is claimed and `45/02/2028` is not February.
const PART = raw`(\d\d?)`;
const MARK = raw` ?[/.,-]\s?`;
const DOT = ' ?[.,] ?';
const THIS_CENTURY = raw`(20\d\d|2100)`;
/** A separator that was dropped, or a slash read as a digit or a letter. */
const LOST_MARK = '[17IL|: ]?';

const alone = (source: string): string => `${STARTS_NUMBER}${source}${ENDS_NUMBER}`;

/** With a two-digit year, both separators must agree, and only a time or a second date may touch it. */
function shortDate(mark: string): Shape {
  const outline = raw`\d\d?${mark}\d\d?${mark}\d\d`;
  const starts = anyOf(STARTS_NUMBER, raw`(?<=${outline}-|\d:\d\d[/-])`);
  const ends = anyOf(ENDS_NUMBER, raw`(?=\d\d:\d\d|-${outline}(?!\d))`);
  return shape(
    'likely',
    raw`(?=\d\d?${mark})${starts}${PART}${mark}${PART}${mark}${SHORT_YEAR}${ends}`,
    eitherOrder,
  );
}

/** Three numbers with punctuation between them. */
export const PUNCTUATED_SHAPES: Shape[] = [
  shape(
    'clear',
    raw`${NO_DIGIT_BEFORE}(?<!\d[/.]|\b\d\d?-\d\d?-(?!\d{4}-\d\d?-\d\d?(?!-?\d)))${FULL_YEAR}${MARK}${PART}${MARK}${PART}${NO_DIGIT_AFTER}`,
    yearMonthDay,
  ),
  shape(
    'clear',
    raw`${NO_DIGIT_BEFORE}${PART}${MARK}${PART}${MARK}${FULL_YEAR}(?!:\d\d(?!:))${NO_DIGIT_AFTER}`,
    eitherOrder,
  ),
  ...[' ?/ ?', ' ?- ?', DOT].map(shortDate),
  // Packs print a line or lot code hard against the date.
  shape('likely', `${THIS_CENTURY}${DOT}${PADDED_MONTH}${DOT}${PADDED_DAY}`, yearMonthDay),
  shape('likely', `${PADDED_DAY}[/.]${PADDED_DAY}[/.]${THIS_CENTURY}`, eitherOrder),
];

/** Digits that are a date less often, the fuller forms first. */
export const LOOSE_SHAPES: Shape[] = [
  shape('likely', alone(`${DAY}${anyOf(MARK, ' ')}${DAY} ${FULL_YEAR}`), eitherOrder),
  shape('likely', alone(`${PADDED_DAY}[/.-]${PADDED_MONTH}${LOST_MARK}${THIS_CENTURY}`), eitherOrder),
  shape('faint', alone(`${PADDED_DAY}[17IL|]?${PADDED_MONTH}[/.]${THIS_CENTURY}`), eitherOrder),
  shape(
    'likely',
    raw`${NO_DIGIT_BEFORE}(?<![A-Z\d]/|\d[.,]|(?<!20\d)\d-)(0?[1-9](?= ?[/-])|0[1-9]|1[0-2])${MARK}${THIS_CENTURY}${anyOf(ENDS_NUMBER, raw`(?=-\d\d?[/.]20)`)}`,
    monthYear,
    MONTH_ONLY,
  ),
  shape('likely', alone(`${THIS_CENTURY}[ /.-]{1,2}${DAY}[ /.-]{1,2}${DAY}`), yearMonthDay),
  shape('likely', alone(raw`${THIS_CENTURY}(?=\.|\d\d\.)\.?${PADDED_MONTH}\.?${PADDED_DAY}`), yearMonthDay),
  shape('faint', `${STARTS_NUMBER}${DAY} ${DAY} ${SHORT_YEAR}${ENDS_NUMBER}`, eitherOrder),
  shape('faint', alone(`${DAY}[/.-]${DAY}[/.-]${SHORT_YEAR}`), eitherOrder),
  shape('likely', raw`${STARTS_NUMBER}${THIS_CENTURY}${PADDED_MONTH}${PADDED_DAY}(?!\d)`, yearMonthDay),
  shape('likely', raw`${STARTS_NUMBER}${PADDED_DAY}${PADDED_DAY}${THIS_CENTURY}(?!\d)`, eitherOrder),
  shape(
    'faint',
    `${NO_DIGIT_BEFORE}${PADDED_MONTH}${anyOf('/', LOST_MARK)}${THIS_CENTURY}(?!\\d)`,
    monthYear,
    MONTH_ONLY,
  ),
  shape('faint', `${STARTS_NUMBER}${PADDED_MONTH}/${THIS_CENTURY}`, monthYear, MONTH_ONLY),
  shape('faint', alone(raw`(\d\d)${PADDED_DAY}${SHORT_YEAR}`), eitherOrder, { runTogether: true }),
  shape('faint', alone(`${THIS_CENTURY}${MARK}${PADDED_MONTH}`), yearMonth, MONTH_ONLY),
  shape(
    'faint',
    raw`${NO_DIGIT_BEFORE}(?<!\d[/.,:])(0?[1-9]|1[0-2]) ?/ ?${SHORT_YEAR}${anyOf(ENDS_NUMBER, raw`(?=-\d\d/\d\d)`)}`,
    monthYear,
    MONTH_AND_TWO_DIGITS,
  ),
  shape('faint', alone(`${PADDED_MONTH}[ .-]?${SHORT_YEAR}`), monthYear, {
    ...MONTH_AND_TWO_DIGITS,
    runTogether: true,
  }),
];
