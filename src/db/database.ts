import { DrizzleError, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase } from 'expo-sqlite';
import { AppError } from '../domain/errors/app-error';
import migrations from './migrations/migrations';
import type { SqliteClient } from './sqlite-client';

export type Database = BaseSQLiteDatabase<'sync', { changes: number; lastInsertRowId: number }> & {
  $client: SqliteClient;
};

const CONNECTION_PRAGMAS = [
  // A commit syncs one file once, whereas a rollback journal takes three syncs.
  'journal_mode = WAL',
  // NORMAL could lose a committed export on power loss, and its version number would be signed again.
  'synchronous = FULL',
  // Bytes. Shrinks the log again after a large transaction.
  'journal_size_limit = 8000000',
  // Negative values are KiB. The default of 2 MB cannot hold one source's transaction.
  'cache_size = -16000',
  // Overwrites deleted rows, so that deleted text does not remain in the file.
  'secure_delete = ON',
];

export async function openDatabase(client: SqliteClient): Promise<Database> {
  // The driver's type names the whole SQLiteDatabase class, but it calls only prepareSync.
  const database = drizzle(client as SQLiteDatabase);
  for (const pragma of CONNECTION_PRAGMAS) client.prepareSync(`PRAGMA ${pragma}`).executeSync([]);
  // A migration that rebuilds a table would cascade into its children with foreign keys on.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database, migrations).catch((error: unknown) => {
    throw unwrapDriverError(error);
  });
  database.run(sql`PRAGMA foreign_keys = ON`);
  truncateWriteAheadLog(database);
  return database;
}

/** Call after a transaction that deletes a source's text, because the log keeps earlier versions of its pages. */
export function truncateWriteAheadLog(database: Database): void {
  try {
    database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  } catch {
    // A checkpoint can need free space. The transaction is committed, and the next startup truncates the log.
  }
}

/**
 * Runs the synchronous `task` atomically. It replaces drizzle's `transaction`, whose rollback fails, and hides
 * the original error, when SQLite has already rolled back because the disk is full. Calls do not nest.
 */
export function runTransaction<Result>(database: Database, task: () => Result): Result {
  database.run(sql`BEGIN`);
  try {
    const result = task();
    database.run(sql`COMMIT`);
    return result;
  } catch (error) {
    rollBackIfActive(database);
    throw unwrapDriverError(error);
  }
}

/** drizzle wraps the errors of raw statements, which would hide the client's `not-enough-space`. */
function unwrapDriverError(error: unknown): unknown {
  return error instanceof DrizzleError && error.cause instanceof AppError ? error.cause : error;
}

function rollBackIfActive(database: Database): void {
  try {
    database.run(sql`ROLLBACK`);
  } catch {
    // SQLite ends the transaction itself after SQLITE_FULL and SQLITE_IOERR.
  }
}
