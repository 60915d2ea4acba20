import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks } from '../schema/chunks';
import { sections, type Section } from '../schema/sections';
import { sources } from '../schema/sources';
import { EMPTY_CHUNK_COUNTS, type ChunkCounts } from './chunk-counts';
import { selectPlainRows } from './plain-rows';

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

interface SectionWordCount extends Pick<Section, 'id' | 'sourceId' | 'parentId' | 'included' | 'weight'> {
  /** Of the section's own chunks that are not excluded. */
  wordCount: number;
}

export function listSectionWordCounts(database: Database, corpusId: string): SectionWordCount[] {
  const wordCount = database
    .select({ wordCount: sql`total(${chunks.wordCount})` })
    .from(chunks)
    .where(and(eq(chunks.sectionId, sections.id), eq(chunks.excluded, false)));
  const query = database
    .select({
      id: sections.id,
      sourceId: sections.sourceId,
      parentId: sections.parentId,
      included: sections.included,
      weight: sections.weight,
      wordCount: sql<number>`${wordCount}`.as('wordCount'),
    })
    .from(sources)
    .innerJoin(sections, eq(sections.sourceId, sources.id))
    .where(eq(sources.corpusId, corpusId));
  return selectPlainRows(database, query, ['included']);
}
