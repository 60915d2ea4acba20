import { eq, sql } from 'drizzle-orm';
import { runTransaction, truncateWriteAheadLog, type Database } from '../../db/database';
import { pendingDeletions } from '../../db/schema/app-state';
import type { AppContext } from '../app-context';

// The database and the file store cannot commit together. A path is therefore recorded in pending_deletions
// for as long as it exists without a row that refers to it, and startup deletes the recorded paths.

function recordPendingDeletion(database: Database, path: string): void {
  database.insert(pendingDeletions).values({ path }).onConflictDoNothing().run();
}

function clearPendingDeletion(database: Database, path: string): void {
  database.delete(pendingDeletions).where(eq(pendingDeletions.path, path)).run();
}

/** A failed deletion can leave a record of a path below `directory`, which a restore then creates again. */
function clearPendingDeletionsWithin(database: Database, directory: string): void {
  database
    .delete(pendingDeletions)
    .where(sql`instr(${pendingDeletions.path} || '/', ${`${directory}/`}) = 1`)
    .run();
}

async function deleteRecordedPath({ database, fileStore }: AppContext, path: string): Promise<void> {
  try {
    await fileStore.deletePath(path);
    clearPendingDeletion(database, path);
  } catch {
    // The record remains, so the next startup deletes the path.
  }
}

/**
 * Creates the new files or directories `paths` together with their rows, or none of them.
 * `writeRows` runs in a transaction after `writeFiles`, and receives its result.
 */
export async function createPathsWithRows<Files, Result>(
  context: AppContext,
  paths: readonly string[],
  writeFiles: () => Promise<Files>,
  writeRows: (files: Files) => Result,
): Promise<Result> {
  runTransaction(context.database, () => {
    for (const path of paths) recordPendingDeletion(context.database, path);
  });
  try {
    const files = await writeFiles();
    return runTransaction(context.database, () => {
      for (const path of paths) clearPendingDeletionsWithin(context.database, path);
      return writeRows(files);
    });
  } catch (error) {
    for (const path of paths) await deleteRecordedPath(context, path);
    throw error;
  }
}

/** Runs `deleteRows` in a transaction, then deletes the file or directory `path` that they referred to. */
export async function deletePathWithRows(
  context: AppContext,
  path: string,
  deleteRows: () => void,
): Promise<void> {
  runTransaction(context.database, () => {
    deleteRows();
    recordPendingDeletion(context.database, path);
  });
  await deleteRecordedPath(context, path);
  truncateWriteAheadLog(context.database);
}

/** Only for startup: a running job's paths are recorded too. */
export async function deletePendingPaths(context: AppContext): Promise<void> {
  for (const { path } of context.database.select().from(pendingDeletions).all()) {
    await deleteRecordedPath(context, path);
  }
}
