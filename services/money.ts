import { firstDayOf, type Month } from '../rules/day';
import type { Store } from './storage/store';
import { renewalsTable } from './storage/tables';

export function createMoney({ commit, database, household }: Store) {
  return {
    /** The items and their renewals due from `month` on, both as they stand at one moment. */
    recordsFrom: (month: Month) =>
      database(async (sql) => ({
        renewals: await renewalsTable.read(sql, 'WHERE previousDue >= ? AND cost IS NOT NULL', [
          firstDayOf(month),
        ]),
        items: household.get().items,
      })),

    /** A null limit removes the budget. */
    setBudget: (currency: string, monthlyLimit: number | null) =>
      commit(({ budgets }) => {
        const others = budgets.filter((budget) => budget.currency !== currency);
        return { budgets: monthlyLimit === null ? others : [...others, { currency, monthlyLimit }] };
      }),
  };
}
