import { openDatabaseSync } from 'expo-sqlite';
import type { SqliteClient } from '../../db/sqlite-client';
import { createSqliteClient } from '../sqlite-driver';

export function createDeviceSqliteClient(): SqliteClient {
  // The default directory, Documents/SQLite, is one that plugins/with-backup-exclusion.js excludes.
  const database = openDatabaseSync('library.db');
  return createSqliteClient((sql) => {
    const statement = database.prepareSync(sql);
    return {
      execute(parameters, rowFormat) {
        const result =
          rowFormat === 'array'
            ? statement.executeForRawResultSync(parameters)
            : statement.executeSync(parameters);
        return {
          changes: result.changes,
          lastInsertRowId: result.lastInsertRowId,
          rows: result.getAllSync(),
        };
      },
      finalize() {
        try {
          statement.finalizeSync();
        } catch {
          // sqlite3_finalize frees the statement, then repeats the error of its last run, which was reported.
        }
      },
    };
  });
}
