import fc from 'fast-check';
import { formatMoney } from '../../i18n/money';
import { amountText, MAX_AMOUNT, readAmount } from '../../rules/amount';

test.each([
  ['1,25,000', 125000],
  ['5,12', 5.12],
  ['২৯৯', 299],
  ['२९९.५', 299.5],
  ['₹ 649', 649],
  ['Rs. 1,499/-', 1499],
  ['649 INR', 649],
  ['1,250', 1250],
  ['1.234,56', 1234.56],
  ['1\u00a0234,5', 1234.5],
  ['.5', 0.5],
  ['0', 0],
])('%s is %d', (text, amount) => {
  expect(readAmount(text, 'INR')).toBe(Math.round(amount * 100));
});

test.each(['1,2,3', '-5', '5k', '$5', '(5)', '2 lakh', '1.250', '1e3', '₹', '.', '99999999999'])(
  '%s is not an amount in rupees',
  (text) => {
    expect(readAmount(text, 'INR')).toBeNull();
  },
);

test.each([
  [1250, 'KWD', 'KWD\u00a01.250'],
  [1000, 'JPY', '¥1,000'],
  [12_500_000, 'INR', '₹1,25,000'],
  [1_234_567_850, 'BDT', '৳1,23,45,678.50'],
  [12_500_000, 'USD', '$125,000'],
])('%i minor units of %s read %s', (amount, currency, text) => {
  expect(formatMoney(amount, currency)).toBe(text);
});

test('whatever the app prints, it reads back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT }),
      fc.constantFrom('INR', 'USD', 'JPY', 'KWD'),
      (amount, currency) => {
        expect(readAmount(amountText(amount, currency), currency)).toBe(amount);
        expect(readAmount(formatMoney(amount, currency), currency)).toBe(amount);
      },
    ),
  );
});
