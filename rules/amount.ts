import { currencyNamed, decimalsOf } from './currency';
import { westernDigits } from './digits';

/** In minor units. Small enough for totals to stay exact. */
export const MAX_AMOUNT = 999_999_999_999;

/** Each form captures the whole part and the fraction. Groups are of three digits, or of two for lakhs. */
const FORMS = [
  /^(\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  /^(\d+),(\d{1,3})$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{1,3}))?$/,
];

const LONGEST_AMOUNT = 40;

/** The number in `Rs. 1,499/-` or `20 USD`, and the words or signs around it. */
function partsOf(text: string): { number: string; marks: string[] } {
  const tidy = westernDigits(text)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?\/[-=]$/, '');
  const [, before = '', number = '', after = ''] =
    (tidy.length <= LONGEST_AMOUNT && /^(rs\.|tk\.|रु\.|[^\d.]*)([\d.,'’ ]*)(.*)$/i.exec(tidy)) || [];
  return { number: number.trim(), marks: [before.trim(), after].filter(Boolean) };
}

/** The currency that a typed amount names, if it names one. */
export const currencyOfAmount = (text: string, likely: string): string | undefined =>
  currencyNamed(partsOf(text).marks[0] ?? '', likely);

/** A typed amount in minor units, or null if it cannot be read for certain. */
export function readAmount(text: string, currency: string): number | null {
  const { number, marks } = partsOf(text);
  if (marks.some((mark) => currencyNamed(mark, currency) !== currency)) return null;
  const parts = FORMS.find((form) => form.test(number))?.exec(number);
  if (!parts || !/\d/.test(number)) return null;
  const [, whole = '', fraction = ''] = parts;
  const decimals = decimalsOf(currency);
  // "1.000" could be one or a thousand, while "649.00" yen is plainly 649.
  if (fraction.length > decimals && (fraction.length === 3 || /[1-9]/.test(fraction.slice(decimals))))
    return null;
  // So could "1,000", where a currency has three decimals.
  if (decimals === 3 && /^[1-9]\d*,\d{3}$/.test(number)) return null;
  const amount = Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return amount <= MAX_AMOUNT ? amount : null;
}

/** An amount that may be left blank: null if it is, NaN if it cannot be read. */
export const readOptionalAmount = (text: string, currency: string): number | null =>
  text.trim() === '' ? null : (readAmount(text, currency) ?? NaN);

/** Minor units as an ungrouped decimal: `649`, `5.10`, or nothing. */
export function amountText(amount: number | null, currency: string): string {
  if (amount === null) return '';
  const decimals = decimalsOf(currency);
  const major = amount / 10 ** decimals;
  return major.toFixed(Number.isInteger(major) ? 0 : decimals);
}
