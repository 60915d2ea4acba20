import { inArray } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks } from '../schema/chunks';

export function listChunkRowIds(database: Database, chunkIds: string[]): { id: string; rowId: number }[] {
  return database
    .select({ id: chunks.id, rowId: chunks.rowId })
    .from(chunks)
    .where(inArray(chunks.id, chunkIds))
    .all();
}
