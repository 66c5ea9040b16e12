import { type Budget, bySoonest, type Item, type RenewalEvent } from '../../rules/item';
import type { Settings } from '../../rules/settings';
import type { SqlConnection } from './database';
import { budgetsTable, itemsTable, renewalsTable, settingsTable } from './tables';

/** The user's data as the screens read it. Renewals stay in the database until they are asked for. */
export interface Household {
  /** Soonest first, of every status. */
  items: readonly Item[];
  budgets: readonly Budget[];
  settings: Settings;
}

/** One step from one stored state to the next. */
export interface Change {
  /** Removes every item and renewal first. */
  clearItems?: boolean;
  putItems?: readonly Item[];
  removeItems?: readonly string[];
  putRenewals?: readonly RenewalEvent[];
  removeRenewals?: readonly string[];
  /** Replaces all budgets. */
  budgets?: readonly Budget[];
  settings?: Partial<Settings>;
}

export const touchesItems = (change: Change): boolean =>
  Boolean(change.clearItems || change.putItems || change.removeItems);

export async function writeChange(sql: SqlConnection, change: Change): Promise<void> {
  if (change.clearItems) {
    await renewalsTable.clear(sql);
    await itemsTable.clear(sql);
  }
  await itemsTable.remove(sql, change.removeItems);
  await itemsTable.put(sql, change.putItems);
  await renewalsTable.remove(sql, change.removeRenewals);
  await renewalsTable.put(sql, change.putRenewals);
  if (change.budgets) await budgetsTable.clear(sql);
  await budgetsTable.put(sql, change.budgets);
  await settingsTable.put(
    sql,
    Object.entries(change.settings ?? {}).map(([name, json]) => ({ name, json })),
  );
}

/** Merges rather than sorts, so that saving one item stays cheap in a long list. */
function itemsAfter(items: readonly Item[], { clearItems, putItems = [], removeItems = [] }: Change): Item[] {
  const replaced = new Set([...removeItems, ...putItems.map(({ id }) => id)]);
  const arriving = [...putItems].sort(bySoonest);
  const merged: Item[] = [];
  let taken = 0;
  for (const item of clearItems ? [] : items) {
    if (replaced.has(item.id)) continue;
    for (let next = arriving[taken]; next && bySoonest(next, item) < 0; next = arriving[++taken])
      merged.push(next);
    merged.push(item);
  }
  return merged.concat(arriving.slice(taken));
}

export function householdAfter({ items, budgets, settings }: Household, change: Change): Household {
  return {
    items: touchesItems(change) ? itemsAfter(items, change) : items,
    budgets: change.budgets ?? budgets,
    settings: change.settings ? { ...settings, ...change.settings } : settings,
  };
}
