import type { SqliteClient } from '../../src/db/sqlite-client';
import { createSqliteClient, type DriverStatement } from '../../src/platform/sqlite-driver';
import { createDatabaseSaver } from './database-saver';
import type { Sqlite3, WasmDatabase } from './sqlite-wasm-types';
import { importVendorModule } from './vendor-module';

// A commit hook that returns anything else turns the commit into a rollback.
const ALLOW_COMMIT = 0;

function openInMemory({ oo1, capi, wasm }: Sqlite3, bytes: Uint8Array): WasmDatabase {
  const database = new oo1.DB();
  if (bytes.length === 0) return database;
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const data = wasm.allocFromTypedArray(bytes);
  database.checkRc(
    capi.sqlite3_deserialize(database.pointer, 'main', data, bytes.length, bytes.length, flags),
  );
  return database;
}

function prepareStatement({ capi }: Sqlite3, database: WasmDatabase, sql: string): DriverStatement {
  const statement = database.prepare(sql);
  return {
    execute(parameters, rowFormat) {
      const rows = [];
      try {
        if (parameters.length > 0) statement.bind(parameters);
        while (statement.step()) rows.push(statement.get(rowFormat === 'array' ? [] : {}));
      } finally {
        statement.reset();
      }
      const lastInsertRowId = Number(capi.sqlite3_last_insert_rowid(database.pointer));
      return { changes: database.changes(), lastInsertRowId, rows };
    },
    finalize: () => statement.finalize(),
  };
}

/** Runs SQLite in memory, since synchronous file access needs a worker, and saves it to `fileHandle`. */
export async function createWasmSqliteClient(fileHandle: FileSystemFileHandle): Promise<SqliteClient> {
  const { default: loadSqlite } = await importVendorModule<{ default(): Promise<Sqlite3> }>('sqlite3.mjs');
  const sqlite = await loadSqlite();
  const database = openInMemory(sqlite, new Uint8Array(await (await fileHandle.getFile()).arrayBuffer()));
  const scheduleSave = createDatabaseSaver(fileHandle, () =>
    sqlite.capi.sqlite3_js_db_export(database.pointer),
  );

  function handleCommit(): number {
    scheduleSave();
    return ALLOW_COMMIT;
  }

  sqlite.capi.sqlite3_commit_hook(database.pointer, handleCommit, 0);
  return createSqliteClient((sql) => prepareStatement(sqlite, database, sql));
}
