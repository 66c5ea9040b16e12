import { z } from 'zod';
import { budgetSchema, itemSchema, LIMITS, renewalSchema } from '../../rules/item';
import { preferencesSchema, type Settings } from '../../rules/settings';
import type { SqlConnection } from '../storage/database';
import { budgetsTable, itemsTable, remindersTable, renewalsTable } from '../storage/tables';

const areUnique = (keys: string[]) => new Set(keys).size === keys.length;

/** A file's `reminders` belong to the phone that wrote it, so they are not read. */
export const contentsSchema = z
  .object({
    items: z.array(itemSchema).max(LIMITS.items),
    renewals: z.array(renewalSchema),
    budgets: z.array(budgetSchema),
    settings: preferencesSchema,
  })
  .refine(({ items, renewals, budgets }) => {
    const itemIds = new Set(items.map(({ id }) => id));
    return (
      itemIds.size === items.length &&
      renewals.every(({ itemId }) => itemIds.has(itemId)) &&
      areUnique(renewals.map(({ id }) => id)) &&
      areUnique(budgets.map(({ currency }) => currency))
    );
  });

export type BackupContents = z.infer<typeof contentsSchema>;

/** The JSON to encrypt, joined from the texts that SQLite writes so that nothing is parsed only to be printed. */
export async function writeContents(sql: SqlConnection, settings: Settings): Promise<string> {
  const members = [`"settings":${JSON.stringify(preferencesSchema.parse(settings))}`];
  for (const table of [itemsTable, remindersTable, renewalsTable, budgetsTable]) {
    members.push(`"${table.name}":${await table.readJson(sql)}`);
  }
  return `{${members.join()}}`;
}
