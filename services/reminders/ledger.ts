import { type Database, inTransaction } from '../storage/database';
import { remindersTable, type ScheduledReminder } from '../storage/tables';
import type { Notice } from './scheduler';

/** Longer than the 26 hours between the furthest time zones. */
const REMEMBERED_MS = 2 * 24 * 3_600_000;

const byId = (records: readonly ScheduledReminder[]) => new Map(records.map((record) => [record.id, record]));

/**
 * The record of what was handed to the phone. It only guards against showing a reminder twice, so a
 * database fault here is logged and must not stop reminders from being scheduled.
 */
export function createLedger(database: Database, logError: (error: unknown) => void) {
  let known: Map<string, ScheduledReminder> | undefined;

  const recordedTime = ({ id, wall }: ScheduledReminder) =>
    known?.get(id)?.wall === wall ? known.get(id)?.fireAt : undefined;

  async function replace(records: readonly ScheduledReminder[]): Promise<void> {
    const next = byId(records);
    const changed = [...next.values()].filter((record) => recordedTime(record) !== record.fireAt);
    const gone = [...(known?.keys() ?? [])].filter((id) => !next.has(id));
    known = next;
    if (changed.length + gone.length === 0) return;
    await database((sql) =>
      inTransaction(sql, async () => {
        await remindersTable.remove(sql, gone);
        await remindersTable.put(sql, changed);
      }),
    ).catch(logError);
  }

  return {
    replace,

    /** Notes reminders before they are handed over, in case the process dies straight after. */
    anticipate: (records: readonly ScheduledReminder[]) =>
      replace([
        ...(known?.values() ?? []),
        ...records.filter((record) => record.fireAt <= (recordedTime(record) ?? record.fireAt)),
      ]),

    /** The reminders whose time has lately passed and that the phone no longer lists. */
    async delivered(pending: readonly Notice[], now: number): Promise<ScheduledReminder[]> {
      known ??= byId((await database(remindersTable.read).catch(logError)) ?? []);
      return [...known.values()].filter(({ id, fireAt }) => {
        const age = now - Date.parse(fireAt);
        return age >= 0 && age < REMEMBERED_MS && !pending.some((notice) => notice.id === id);
      });
    },
  };
}
