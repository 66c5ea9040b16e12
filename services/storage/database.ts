import { createQueue } from '../queue';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no values. */
  exec: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows. */
  query: <Row>(sql: string, values?: SqlValue[]) => Promise<Row[]>;
}

type Work<Result> = (sql: SqlConnection) => Promise<Result>;

/** Takes turns on the one connection, since overlapping transactions would roll each other back. */
export type Database = <Result>(work: Work<Result>) => Promise<Result>;

export function shareConnection(connection: SqlConnection): Database {
  const queue = createQueue();
  return (work) => queue(() => work(connection));
}

export async function inTransaction(sql: SqlConnection, work: () => Promise<void>): Promise<void> {
  try {
    await sql.exec('BEGIN');
    await work();
    await sql.exec('COMMIT');
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk, and then refuses to do so again.
    await sql.exec('ROLLBACK').catch((refusal: unknown) => {
      throw new Error(`${String(error)} (then, on rolling back: ${String(refusal)})`, { cause: error });
    });
    throw error;
  }
}
