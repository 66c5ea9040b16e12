import fc from 'fast-check';
import { wordingFor } from '../../i18n/wording';
import { dueDaysIn } from '../../rules/calendar';
import { firstDayOf, lastDayOf, monthOf } from '../../rules/day';
import { PLAIN_RENEWAL, renew } from '../../rules/renewal';
import { budgetState, paymentsIn, spendingOf } from '../../rules/spending';
import { anyDay, anyItem, anyPeriod } from '../support/arbitraries';
import { everyDays, itemOf } from '../support/items';

const accountsOf = (items, more = {}) => ({
  currency: 'INR',
  thisMonth: monthOf('2027-07-01'),
  items: items.map(itemOf),
  renewals: [],
  ...more,
});
const spending = (items, more?) => spendingOf(accountsOf(items, more));

test.each([
  [{ recurrence: 'monthly', cost: 300 }, 300],
  [{ recurrence: 'quarterly', cost: 300 }, 100],
  [{ recurrence: 'yearly', cost: 1000 }, 83],
  [{ ...everyDays(28), cost: 29900 }, 32506],
  [{ recurrence: 'monthly', interval: 6, cost: 12000 }, 2000],
  [{ recurrence: 'yearly', interval: 3, cost: 3600 }, 100],
])('%j is %i a month', (item, monthly) => {
  expect(spending([item]).monthly).toBe(monthly);
});

test('totals are rounded once, and kept apart by currency', () => {
  const items = [
    ...Array(3).fill({ recurrence: 'yearly', cost: 1000, currency: 'JPY' }),
    { recurrence: 'monthly', cost: 7 },
  ];
  expect(spending(items, { currency: 'JPY' })).toMatchObject({ monthly: 250, yearly: 3000 });
  expect(spending(items).monthly).toBe(7);
});

test('a one-off counts only in its own month', () => {
  const { forecast, ...totals } = spending([
    { cost: 500 },
    { cost: 200, dueDate: '2027-07-15' },
    { cost: 9, dueDate: '2028-06-30' },
  ]);
  expect(totals).toMatchObject({ monthly: 0, oneOffs: 700, dueThisMonth: 700 });
  expect(forecast).toEqual([700, ...Array(10).fill(0), 9]);
});

test('the forecast counts every occurrence', () => {
  expect(spending([{ ...everyDays(28), cost: 299 }]).forecast.slice(0, 2)).toEqual([598, 299]);
});

test('amounts overdue from earlier months stand apart, and archived items add nothing', () => {
  const late = { recurrence: 'monthly', cost: 100, dueDate: '2027-05-10' };
  expect(spending([late, { ...late, status: 'archived' }, { cost: 5, dueDate: '2027-06-30' }])).toMatchObject(
    { overdue: 205, dueThisMonth: 100, monthly: 100 },
  );
});

test.each([
  [799, 'within'],
  [800, 'near'],
  [1000, 'near'],
  [1001, 'over'],
])('%i of 1000 is %s', (spend, state) => {
  expect(budgetState(spend, 1000)).toBe(state);
});

test.each([
  ['en', 64900, 'INR', '649'],
  ['en', 9_999_900, 'INR', '1 L'],
  ['hi', 12_345_678_900, 'INR', '12.3\nकरोड़'],
  ['en', 250_000_000, 'USD', '2.5M'],
])('in %s, a bar of %i minor %s reads %s', (language, amount, currency, text) => {
  expect(wordingFor(language).format.roughMoney(amount, currency)).toBe(text.normalize());
});

test('calendar dots, the forecast and repeated Mark renewed give the same dates', () => {
  fc.assert(
    fc.property(anyItem(anyPeriod), anyDay, (item, today) => {
      const accounts = accountsOf([{ ...item, cost: 1 }], { thisMonth: monthOf(today) });
      const { forecast } = spendingOf(accounts);
      let next = item;
      forecast.forEach((total, monthsOn) => {
        const month = accounts.thisMonth + monthsOn;
        const reached = [];
        for (; next.dueDate <= lastDayOf(month); next = renew(next, PLAIN_RENEWAL, today).item) {
          if (next.dueDate >= firstDayOf(month)) reached.push(next.dueDate);
        }
        expect([...dueDaysIn([item], month).keys()]).toEqual(reached);
        expect(paymentsIn(accounts, month).map(({ dueDate }) => dueDate)).toEqual(reached);
        expect(total).toBe(reached.length);
      });
    }),
  );
});

test('marking an item paid never changes this month’s spend', () => {
  fc.assert(
    fc.property(anyItem(), fc.integer({ min: -1, max: 2 }), (item, monthsLate) => {
      const thisMonth = monthOf(item.dueDate) + monthsLate;
      const paid = renew(item, PLAIN_RENEWAL, firstDayOf(thisMonth));
      expect(spending([paid.item], { thisMonth, renewals: paid.events }).dueThisMonth).toBe(
        spending([item], { thisMonth }).dueThisMonth,
      );
    }),
  );
});

test('a paid date counts once, even if the item is moved back to it', () => {
  const bill = itemOf({ recurrence: 'monthly', cost: 500 });
  expect(spending([bill], { renewals: renew(bill, PLAIN_RENEWAL, bill.dueDate).events }).dueThisMonth).toBe(
    500,
  );
});
