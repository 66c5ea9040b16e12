import type { SqlConnection, SqlValue } from './database';

type ColumnKind = 'key' | 'plain' | 'flag' | 'json';

interface Table<Row> {
  name: string;
  readJson: (sql: SqlConnection) => Promise<string>;
  /** `clause` is SQL written in the source; whatever a user typed goes in `values`. */
  read: (sql: SqlConnection, clause?: string, values?: SqlValue[]) => Promise<Row[]>;
  put: (sql: SqlConnection, rows?: readonly Row[]) => Promise<void>;
  remove: (sql: SqlConnection, keys?: readonly string[]) => Promise<void>;
  clear: (sql: SqlConnection) => Promise<void>;
}

function asJson(column: string, kind: ColumnKind): string {
  if (kind === 'flag') return `json(iif(${column}, 'true', 'false'))`;
  return kind === 'json' ? `json(${column})` : column;
}

/** Rows cross to SQLite and back as one JSON text, which costs one native call however many there are. */
export function defineTable<Row>(name: string, kinds: Record<keyof Row, ColumnKind>): Table<Row> {
  const columns = Object.entries<ColumnKind>(kinds);
  const listOf = (describe: (column: string, kind: ColumnKind) => string | false) =>
    columns.flatMap(([column, kind]) => describe(column, kind) || []).join(', ');
  const key = listOf((column, kind) => kind === 'key' && column);
  const rowAsJson = `json_object(${listOf((column, kind) => `'${column}', ${asJson(column, kind)}`)})`;
  // Without the WHERE, SQLite would take ON CONFLICT for the start of a join.
  const upsert = `INSERT INTO ${name} (${listOf((column) => column)})
    SELECT ${listOf((column, kind) => `value ${kind === 'json' ? '->' : '->>'} '$.${column}'`)}
    FROM json_each(?) WHERE true
    ON CONFLICT (${key}) DO UPDATE SET ${listOf((column, kind) => kind !== 'key' && `${column} = excluded.${column}`)}`;

  async function readJson(sql: SqlConnection, clause = '', values: SqlValue[] = []) {
    const [result] = await sql.query<{ list: string }>(
      `SELECT json_group_array(${rowAsJson}) AS list FROM (SELECT * FROM ${name} ${clause})`,
      values,
    );
    if (!result) throw new Error(`Reading ${name} gave no result`);
    return result.list;
  }

  return {
    name,
    readJson,
    read: async (...query) => JSON.parse(await readJson(...query)) as Row[],
    async put(sql, rows = []) {
      if (rows.length > 0) await sql.query(upsert, [JSON.stringify(rows)]);
    },
    async remove(sql, keys = []) {
      if (keys.length === 0) return;
      await sql.query(`DELETE FROM ${name} WHERE ${key} IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(keys),
      ]);
    },
    clear: (sql) => sql.exec(`DELETE FROM ${name}`),
  };
}
