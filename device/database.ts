import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../services/storage/database';

let connection: SqlConnection | undefined;

/** Opened once and never closed: on Android a second open can close the first handle. */
export async function openDatabase(): Promise<SqlConnection> {
  if (connection) return connection;
  const database = await openDatabaseAsync('dinbaki.db', { useNewConnection: true });
  connection = {
    exec: (sql) => database.execAsync(sql),
    query: (sql, values = []) => database.getAllAsync(sql, values),
  };
  return connection;
}
