import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm.js';

const engine = initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });

/** Real SQLite in memory. `beforeStatement` may throw, to stand for a failing disk. */
export async function createSqlite(file?) {
  const database = new (await engine).Database(file);
  const disk = {
    beforeStatement: (_sql) => {},
    bytes: () => Buffer.from(database.export()),
    close: () => database.close(),

    async exec(sql) {
      disk.beforeStatement(sql);
      database.exec(sql);
    },

    async query(sql, values = []) {
      disk.beforeStatement(sql);
      const statement = database.prepare(sql, values);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
  return disk;
}
