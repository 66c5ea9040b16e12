import { CURRENCY_SYMBOLS, decimalsOf } from '../rules/currency';
import { memoize } from '../rules/memoize';

const COUNTED_IN_LAKHS = new Set(['INR', 'BDT', 'NPR', 'PKR', 'LKR', 'BTN']);

export const countsInLakhs = (currency: string): boolean => COUNTED_IN_LAKHS.has(currency);

// English locales in every language, because iOS ignores a request for Western digits.
const formatterIn = (locale: string) =>
  memoize(
    (places: number) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: places, maximumFractionDigits: places }),
  );
const inLakhs = formatterIn('en-IN');
const inThousands = formatterIn('en-US');

/** Minor units as `₹1,25,000` or `KWD 1.250`. Whole amounts have no decimals. */
export function formatMoney(amount: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const major = amount / 10 ** decimals;
  const formatter = (countsInLakhs(currency) ? inLakhs : inThousands)(Number.isInteger(major) ? 0 : decimals);
  return (CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`) + formatter.format(major);
}
