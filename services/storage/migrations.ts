import { inTransaction, type SqlConnection } from './database';

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
const MIGRATIONS = [
  `CREATE TABLE items (
     id TEXT PRIMARY KEY NOT NULL,
     title TEXT NOT NULL,
     category TEXT NOT NULL,
     dueDate TEXT NOT NULL,
     anchorDay INTEGER NOT NULL,
     recurrence TEXT NOT NULL,
     recurrenceDays INTEGER,
     interval INTEGER NOT NULL,
     autoRenew INTEGER NOT NULL,
     cost INTEGER,
     currency TEXT NOT NULL,
     notes TEXT NOT NULL,
     offsets TEXT NOT NULL,
     reminderTime TEXT NOT NULL,
     snoozedUntil TEXT,
     status TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE TABLE renewals (
     id TEXT PRIMARY KEY NOT NULL,
     itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
     previousDue TEXT NOT NULL,
     newDue TEXT NOT NULL,
     cost INTEGER,
     currency TEXT NOT NULL,
     at TEXT NOT NULL
   );
   CREATE INDEX renewalsByItem ON renewals (itemId);
   CREATE INDEX renewalsByDue ON renewals (previousDue);
   CREATE TABLE reminders (
     id TEXT PRIMARY KEY NOT NULL,
     itemId TEXT NOT NULL,
     offsetDays INTEGER NOT NULL,
     wall INTEGER NOT NULL,
     fireAt TEXT NOT NULL,
     osNotificationId TEXT NOT NULL
   );
   CREATE TABLE budgets (currency TEXT PRIMARY KEY NOT NULL, monthlyLimit INTEGER NOT NULL);
   CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL);`,
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database is version ${version}; this app reads up to version ${MIGRATIONS.length}`);
  }
}

/** Brings the database up to date. `beforeCreating` runs only when there is no database yet. */
export async function migrate(sql: SqlConnection, beforeCreating: () => Promise<void>): Promise<void> {
  await sql.exec(`PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY NOT NULL);`);
  const [latest] = await sql.query<{ version: number | null }>(
    'SELECT max(version) AS version FROM migrations',
  );
  let version = latest?.version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  if (version === 0) await beforeCreating();
  for (const statements of MIGRATIONS.slice(version)) {
    await inTransaction(sql, async () => {
      await sql.exec(statements);
      await sql.query('INSERT INTO migrations (version) VALUES (?)', [++version]);
    });
  }
}
