import { bySoonest, LIMITS, type RenewalEvent } from '../../rules/item';
import { initialSettings, type Settings } from '../../rules/settings';
import type { CoreAdapters } from '../coreAdapters';
import { createSignal, type Signal } from '../signal';
import { type Change, type Household, householdAfter, touchesItems, writeChange } from './change';
import { type Database, inTransaction, shareConnection, type SqlConnection } from './database';
import { migrate } from './migrations';
import { budgetsTable, itemsTable, renewalsTable, settingsTable } from './tables';

export class TooManyItemsError extends Error {}

export interface Store {
  household: Signal<Household>;
  database: Database;
  /**
   * Stores a change in one transaction, and only then shows it. `decide` sees the result of every earlier
   * commit, and returns null to change nothing.
   */
  commit: (decide: (household: Household) => Change | null) => Promise<void>;
  changeSettings: (settings: Partial<Settings>) => Promise<void>;
  /** Returns to the state of a new install, leaving nothing of the old rows in the file. */
  erase: () => Promise<void>;
  /** Latest first. */
  renewalsOf: (itemId: string) => Promise<RenewalEvent[]>;
}

async function readHousehold(sql: SqlConnection, defaults: Settings): Promise<Household> {
  const stored = await settingsTable.read(sql);
  return {
    items: (await itemsTable.read(sql, 'ORDER BY dueDate, title')).sort(bySoonest),
    budgets: await budgetsTable.read(sql),
    settings: { ...defaults, ...Object.fromEntries(stored.map(({ name, json }) => [name, json])) },
  };
}

export async function openStore(
  { openDatabase, clock, system }: CoreAdapters,
  beforeCreating: () => Promise<void>,
): Promise<Store> {
  const connection = await openDatabase();
  await migrate(connection, beforeCreating);
  const household = createSignal(await readHousehold(connection, initialSettings(system.regionCurrency())));
  const database = shareConnection(connection);

  const markedUnbacked = (change: Change): Change =>
    (touchesItems(change) || change.budgets) && household.get().settings.unbackedSince === null
      ? { ...change, settings: { unbackedSince: clock.now(), ...change.settings } }
      : change;

  const commit: Store['commit'] = (decide) =>
    database(async (sql) => {
      const decided = decide(household.get());
      if (!decided) return;
      const change = markedUnbacked(decided);
      const next = householdAfter(household.get(), change);
      if (next.items.length > LIMITS.items) throw new TooManyItemsError(`At most ${LIMITS.items} items fit`);
      await inTransaction(sql, () => writeChange(sql, change));
      household.set(next);
    });

  return {
    household,
    database,
    commit,
    changeSettings: (settings) => commit(() => ({ settings })),
    erase: () =>
      database(async (sql) => {
        await inTransaction(sql, async () => {
          for (const table of [renewalsTable, itemsTable, budgetsTable, settingsTable])
            await table.clear(sql);
        });
        household.set({ items: [], budgets: [], settings: initialSettings(system.regionCurrency()) });
        await sql.exec('VACUUM');
      }),
    renewalsOf: (id) =>
      database((sql) => renewalsTable.read(sql, 'WHERE itemId = ? ORDER BY at DESC, previousDue DESC', [id])),
  };
}
