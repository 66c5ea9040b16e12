import { type Database, inTransaction } from '../storage/database';
import { remindersTable, type ScheduledReminder } from '../storage/tables';
import type { Notice } from './scheduler';

/** Longer than the 26 hours between the furthest time zones. */
const REMEMBERED_MS = 2 * 24 * 3_600_000;

/**
 * The record of what was handed to the phone. It only guards against showing a reminder twice, so a
 * database fault here is logged and must not stop reminders from being scheduled.
 */
export function createLedger(database: Database, logError: (error: unknown) => void) {
  let records: readonly ScheduledReminder[] | undefined;

  return {
    /** The reminders whose time has lately passed and that the phone no longer lists. */
    async delivered(pending: readonly Notice[], now: number): Promise<ScheduledReminder[]> {
      records ??= (await database(remindersTable.read).catch(logError)) ?? [];
      return records.filter(({ id, fireAt }) => {
        const age = now - Date.parse(fireAt);
        return age >= 0 && age < REMEMBERED_MS && !pending.some((notice) => notice.id === id);
      });
    },

    async replace(next: readonly ScheduledReminder[]): Promise<void> {
      if (JSON.stringify(next) === JSON.stringify(records)) return;
      records = next;
      await database((sql) =>
        inTransaction(sql, async () => {
          await remindersTable.clear(sql);
          await remindersTable.put(sql, next);
        }),
      ).catch(logError);
    },
  };
}
