import { CLAIMED, raw } from '../patterns';
import { monthYear, yearMonth, yearMonthDay } from '../readings';
import { digitsFor, DIGIT_LIKE } from '../slips';
import type { Readings } from '../types';
import { ENDS_NUMBER, family, MONTH_ONLY, PADDED_DAY, PADDED_MONTH, shape, SHORT_YEAR } from './parts';

const CHECK_WEIGHTS = [7, 3, 1, 7, 3, 1];

/** `yyMMdd` and a check digit, as in the machine-readable lines of passports, visas and identity cards. */
function checkedField(field: string): Readings {
  const digits = digitsFor(field);
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  return sum % 10 === Number(digits[6])
    ? yearMonthDay(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 6))
    : { dayFirst: null, monthFirst: null };
}

const FIELD = `${DIGIT_LIKE}{7}`;
const SEX = '[MFX<]';

/** Under a GS1 barcode, day 00 means the month's end. */
const barcodeField = (year: string, month: string, date: string): Readings =>
  date === '00' ? yearMonth(year, month) : yearMonthDay(year, month, date);
const BARCODE_DATE = ` ?${SHORT_YEAR}${PADDED_MONTH}${PADDED_DAY}`;
const STAMPED_MONTH = raw`${PADDED_MONTH}/([2-4]\d)${ENDS_NUMBER}`;

/** Dates that a position or a symbol labels. */
export const CODED = family(
  raw`${SEX}${FIELD}|${FIELD}${SEX}|\(1|[#@]`,
  [
    shape('clear', `(?<=${FIELD})${SEX}(${FIELD})`, checkedField, { label: 'expiry' }),
    shape('clear', `(${FIELD})(?=${CLAIMED})`, checkedField, { label: 'born' }),
    shape('clear', raw`\(1[57]\)${BARCODE_DATE}`, barcodeField, { label: 'expiry' }),
    shape('clear', raw`\(1[13]\)${BARCODE_DATE}(?!\d)`, barcodeField, { label: 'made' }),
    // Toiletries stamp `#06/26 @05/28`, and explain the symbols elsewhere.
    shape('clear', `#${STAMPED_MONTH}(?=[^@]{0,24}@)`, monthYear, { ...MONTH_ONLY, label: 'made' }),
    shape('clear', `@${STAMPED_MONTH}`, monthYear, { ...MONTH_ONLY, label: 'expiry' }),
  ],
  /[MFX<(@][\dO]{2}(?<=[\dO][MFX<]..|\(1.(?=\))|@..)/,
);
