import { asc, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { savedChecks, type SavedCheck } from '../schema/saved-checks';

/** Returns the corpus's checks, oldest first. */
export function listSavedChecks(database: Database, corpusId: string): SavedCheck[] {
  return database
    .select()
    .from(savedChecks)
    .where(eq(savedChecks.corpusId, corpusId))
    .orderBy(asc(savedChecks.createdAt), sql`rowid`)
    .all();
}

export function insertSavedCheck(database: Database, check: SavedCheck): void {
  database.insert(savedChecks).values(check).run();
}

export function deleteSavedCheckRow(database: Database, checkId: string): void {
  database.delete(savedChecks).where(eq(savedChecks.id, checkId)).run();
}
