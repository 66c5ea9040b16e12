import { decimalsOf, isCurrency } from './currency';
import { westernDigits } from './digits';

/** In minor units. Small enough for totals to stay exact. */
export const MAX_AMOUNT = 999_999_999_999;

const CURRENCY_MARK = '(?:[₹₨৳$€£¥]|rupees?|taka|rs\\.?|tk\\.?|रुपये|रुपए|रु[.॰]?|টাকা)';
const MARK_AT_EITHER_END = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, 'gi');

/** Each form captures the whole part and the fraction. Groups are of three digits, or of two for lakhs. */
const FORMS = [
  /^(\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  /^(\d+),(\d{1,3})$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{1,3}))?$/,
];

function bareNumber(text: string): string {
  return westernDigits(text)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?\/[-=]$/, '')
    .replace(/^[a-z]{3}|[a-z]{3}$/gi, (code) => (isCurrency(code.toUpperCase()) ? '' : code))
    .replace(MARK_AT_EITHER_END, '')
    .trim();
}

/** A typed amount in minor units, or null if it cannot be read for certain. */
export function readAmount(text: string, currency: string): number | null {
  const number = bareNumber(text);
  const parts = FORMS.find((form) => form.test(number))?.exec(number);
  if (!parts || !/\d/.test(number)) return null;
  const [, whole = '', fraction = ''] = parts;
  const decimals = decimalsOf(currency);
  // "1.000" could be one or a thousand, while "649.00" yen is plainly 649.
  if (fraction.length > decimals && (fraction.length === 3 || /[1-9]/.test(fraction.slice(decimals))))
    return null;
  const amount = Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return amount <= MAX_AMOUNT ? amount : null;
}

/** Minor units as an ungrouped decimal: `649`, `5.10`. */
export function plainAmount(amount: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const major = amount / 10 ** decimals;
  return major.toFixed(Number.isInteger(major) ? 0 : decimals);
}
