import { count, eq } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks } from '../schema/chunks';

export interface ChunkCounts {
  pending: number;
  stale: number;
  embedded: number;
  total: number;
}

export const EMPTY_CHUNK_COUNTS: Readonly<ChunkCounts> = { pending: 0, stale: 0, embedded: 0, total: 0 };

export function countCorpusChunks(database: Database, corpusId: string): ChunkCounts {
  const rows = database
    .select({ status: chunks.status, chunkCount: count() })
    .from(chunks)
    .where(eq(chunks.corpusId, corpusId))
    .groupBy(chunks.status)
    .all();
  const counts = { ...EMPTY_CHUNK_COUNTS };
  for (const { status, chunkCount } of rows) {
    counts[status] = chunkCount;
    counts.total += chunkCount;
  }
  return counts;
}

/** Maps the id of each of the corpus's sources that has chunks to its counts. */
export function countChunksBySource(database: Database, corpusId: string): Map<string, ChunkCounts> {
  const rows = database
    .select({ sourceId: chunks.sourceId, status: chunks.status, chunkCount: count() })
    .from(chunks)
    .where(eq(chunks.corpusId, corpusId))
    .groupBy(chunks.status, chunks.sourceId)
    .all();
  const countsBySource = new Map<string, ChunkCounts>();
  for (const { sourceId, status, chunkCount } of rows) {
    const counts = countsBySource.get(sourceId) ?? { ...EMPTY_CHUNK_COUNTS };
    counts[status] = chunkCount;
    counts.total += chunkCount;
    countsBySource.set(sourceId, counts);
  }
  return countsBySource;
}

export function sumChunkCounts(countsList: Iterable<ChunkCounts>): ChunkCounts {
  const sum = { ...EMPTY_CHUNK_COUNTS };
  for (const { pending, stale, embedded, total } of countsList) {
    sum.pending += pending;
    sum.stale += stale;
    sum.embedded += embedded;
    sum.total += total;
  }
  return sum;
}
