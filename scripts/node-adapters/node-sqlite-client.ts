import BetterSqlite3 from 'better-sqlite3';
import type { SqliteClient } from '../../src/db/sqlite-client';
import { createSqliteClient } from '../../src/platform/sqlite-driver';

/** `databasePath` may be ":memory:". */
export function createNodeSqliteClient(databasePath: string): SqliteClient {
  const database = new BetterSqlite3(databasePath);
  // SQLite's own default, which better-sqlite3 changes and expo-sqlite keeps.
  database.pragma('foreign_keys = OFF');
  const selectLastWrite = database.prepare<[], { changes: number; lastInsertRowId: number }>(
    'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId',
  );

  return createSqliteClient((sql) => {
    const statement = database.prepare(sql);
    return {
      execute(parameters, rowFormat) {
        if (!statement.reader) {
          const { changes, lastInsertRowid } = statement.run(parameters);
          return { changes, lastInsertRowId: Number(lastInsertRowid), rows: [] };
        }
        const rows = statement.raw(rowFormat === 'array').all(parameters);
        const lastWrite = statement.readonly ? undefined : selectLastWrite.get();
        return { changes: 0, lastInsertRowId: 0, ...lastWrite, rows };
      },
      // better-sqlite3 finalizes a statement when it is garbage collected.
      finalize() {},
    };
  });
}
