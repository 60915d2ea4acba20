import { and, count, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks, type Chunk } from '../schema/chunks';
import { paragraphs, sections, type Paragraph } from '../schema/sections';
import { sources } from '../schema/sources';

/** Selects up to `rowCount` rows of a section, after the row with `afterOrdinal`. */
export interface RowPage {
  sectionId: string;
  afterOrdinal: number;
  rowCount: number;
}

export function listParagraphPage(
  database: Database,
  { sectionId, afterOrdinal, rowCount }: RowPage,
): Paragraph[] {
  return database
    .select()
    .from(paragraphs)
    .where(and(eq(paragraphs.sectionId, sectionId), gt(paragraphs.ordinal, afterOrdinal)))
    .orderBy(paragraphs.ordinal)
    .limit(rowCount)
    .all();
}

export function listChunkPage(database: Database, { sectionId, afterOrdinal, rowCount }: RowPage): Chunk[] {
  return database
    .select()
    .from(chunks)
    .where(and(eq(chunks.sectionId, sectionId), gt(chunks.ordinal, afterOrdinal)))
    .orderBy(chunks.ordinal)
    .limit(rowCount)
    .all();
}

/** Counts all of the corpus's chunks and their words, from an index alone. */
export function sumCorpusChunks(
  database: Database,
  corpusId: string,
): { chunkCount: number; wordCount: number } {
  const [totals] = database
    .select({ chunkCount: count(), wordCount: sql<number>`total(${chunks.wordCount})` })
    .from(sources)
    .innerJoin(sections, eq(sections.sourceId, sources.id))
    .innerJoin(chunks, eq(chunks.sectionId, sections.id))
    .where(eq(sources.corpusId, corpusId))
    .all();
  return totals;
}
