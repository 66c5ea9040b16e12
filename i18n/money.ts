import { CURRENCY_SYMBOLS, decimalsOf } from '../rules/currency';
import { memoize } from '../rules/memoize';

const COUNTED_IN_LAKHS = new Set(['INR', 'BDT', 'NPR', 'PKR', 'LKR', 'BTN']);

const countsInLakhs = (currency: string): boolean => COUNTED_IN_LAKHS.has(currency);

// English locales in every language, because iOS ignores a request for Western digits.
const formatterIn = (locale: string) =>
  memoize(
    (places: number) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: places, maximumFractionDigits: places }),
  );
const inLakhs = formatterIn('en-IN');
const inThousands = formatterIn('en-US');

/** Minor units as `₹1,25,000` or `KWD 1.250`. Whole amounts drop two decimals, but not three. */
export function formatMoney(amount: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const major = amount / 10 ** decimals;
  const formatter = (countsInLakhs(currency) ? inLakhs : inThousands)(
    Number.isInteger(major) && decimals < 3 ? 0 : decimals,
  );
  return (CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`) + formatter.format(major);
}

const INDIAN_UNITS = [
  ['crore', 1e7],
  ['lakh', 1e5],
  ['thousand', 1e3],
] as const;
const WESTERN_UNITS = [
  ['billion', 1e9],
  ['million', 1e6],
  ['thousand', 1e3],
] as const;

/** An amount to three figures, in the largest unit that it fills. */
export function roughAmount(amount: number, currency: string) {
  const major = Number((amount / 10 ** decimalsOf(currency)).toPrecision(3));
  const units = countsInLakhs(currency) ? INDIAN_UNITS : WESTERN_UNITS;
  const [unit, size = 1] = units.find(([, least]) => major >= least) ?? [];
  return { figure: String(major / size), unit };
}
