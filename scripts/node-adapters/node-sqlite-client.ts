import BetterSqlite3 from 'better-sqlite3';
import type { SqliteClient } from '../../src/db/sqlite-client';
import { createSqliteClient } from '../../src/platform/sqlite-driver';

/** `databasePath` may be ":memory:". */
export function createNodeSqliteClient(databasePath: string): SqliteClient {
  return wrapBetterSqlite(new BetterSqlite3(databasePath));
}

export function wrapBetterSqlite(database: BetterSqlite3.Database): SqliteClient {
  // SQLite's own default, which better-sqlite3 changes and expo-sqlite keeps.
  database.pragma('foreign_keys = OFF');

  return createSqliteClient((sql) => {
    const statement = database.prepare(sql);
    return {
      execute(parameters, rowFormat) {
        if (!statement.reader) {
          const { changes, lastInsertRowid } = statement.run(parameters);
          return { changes, lastInsertRowId: Number(lastInsertRowid), rows: [] };
        }
        return { changes: 0, lastInsertRowId: 0, rows: statement.raw(rowFormat === 'array').all(parameters) };
      },
      // better-sqlite3 finalizes a statement when it is garbage collected.
      finalize() {},
    };
  });
}
