import * as v from 'valibot';
import { budgetSchema, itemSchema, LIMITS, renewalSchema } from '../../rules/item';
import { preferencesSchema, type Settings } from '../../rules/settings';
import type { SqlConnection } from '../storage/database';
import { budgetsTable, itemsTable, remindersTable, renewalsTable } from '../storage/tables';

const areUnique = (keys: string[]) => new Set(keys).size === keys.length;

/** A file's `reminders` belong to the phone that wrote it, so they are not read. */
const contentsSchema = v.pipe(
  v.object({
    items: v.pipe(v.array(itemSchema), v.maxLength(LIMITS.items)),
    renewals: v.array(renewalSchema),
    budgets: v.array(budgetSchema),
    settings: preferencesSchema,
  }),
  v.check(({ items, renewals, budgets }) => {
    const itemIds = new Set(items.map(({ id }) => id));
    return (
      itemIds.size === items.length &&
      renewals.every(({ itemId }) => itemIds.has(itemId)) &&
      areUnique(renewals.map(({ id }) => id)) &&
      areUnique(budgets.map(({ currency }) => currency))
    );
  }),
);

export type BackupContents = v.InferOutput<typeof contentsSchema>;

/** Null unless every part is valid. */
export function readContents(json: unknown): BackupContents | null {
  const result = v.safeParse(contentsSchema, json, { abortEarly: true });
  return result.success ? result.output : null;
}

/** The JSON to encrypt, joined from the texts that SQLite writes so that nothing is parsed only to be printed. */
export async function writeContents(sql: SqlConnection, settings: Settings): Promise<string> {
  const members = [`"settings":${JSON.stringify(v.parse(preferencesSchema, settings))}`];
  for (const table of [itemsTable, remindersTable, renewalsTable, budgetsTable]) {
    members.push(`"${table.name}":${await table.readJson(sql)}`);
  }
  return `{${members.join()}}`;
}
