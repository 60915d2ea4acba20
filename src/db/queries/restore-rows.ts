import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks } from '../schema/chunks';
import { unfinishedRestores } from '../schema/restores';

export function listUnfinishedRestores(database: Database): string[] {
  return database
    .select()
    .from(unfinishedRestores)
    .all()
    .map((row) => row.corpusId);
}

export function markRestoreStarted(database: Database, corpusId: string): void {
  database.insert(unfinishedRestores).values({ corpusId }).run();
}

export function markRestoreFinished(database: Database, corpusId: string): void {
  database.delete(unfinishedRestores).where(eq(unfinishedRestores.corpusId, corpusId)).run();
}

export function listChunkRowIds(database: Database, chunkIds: string[]): { id: string; rowId: number }[] {
  return database
    .select({ id: chunks.id, rowId: chunks.rowId })
    .from(chunks)
    .where(inArray(chunks.id, chunkIds))
    .all();
}
