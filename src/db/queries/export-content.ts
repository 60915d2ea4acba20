import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { WeightedSection } from '../../domain/weights/weights';
import type { Database } from '../database';
import { chunks, type Chunk } from '../schema/chunks';
import { sections, type Section } from '../schema/sections';
import { sources } from '../schema/sources';
import { selectPlainRows } from './plain-rows';

export const CHUNK_PAGE_SIZE = 50;

export interface SectionWithTotals extends WeightedSection, Pick<Section, 'sourceId' | 'heading'> {
  chunkCount: number;
  wordCount: number;
}

export type ChunkIdentity = Pick<Chunk, 'rowId' | 'sectionId' | 'contentHash'>;
export type ExportedChunkRow = Pick<
  Chunk,
  'id' | 'ordinal' | 'locator' | 'contentHash' | 'embeddingModel' | 'embedding' | 'text'
>;

/** Reads, in order, the next `CHUNK_PAGE_SIZE` chunks of a section that are not excluded. */
type ChunkPageQuery = (sectionId: string, afterOrdinal: number) => ExportedChunkRow[];

/** Returns the corpus's sections in document order, with totals of their chunks that are not excluded. */
export function listSectionsWithTotals(database: Database, corpusId: string): SectionWithTotals[] {
  const isCounted = and(eq(chunks.sectionId, sections.id), eq(chunks.excluded, false));
  const query = database
    .select({
      id: sections.id,
      sourceId: sections.sourceId,
      parentId: sections.parentId,
      included: sections.included,
      weight: sections.weight,
      heading: sections.heading,
      chunkCount: sql<number>`(SELECT count(*) FROM ${chunks} WHERE ${isCounted})`.as('chunkCount'),
      wordCount: sql<number>`(SELECT total(${chunks.wordCount}) FROM ${chunks} WHERE ${isCounted})`.as(
        'wordCount',
      ),
    })
    .from(sources)
    .innerJoin(sections, eq(sections.sourceId, sources.id))
    .where(eq(sources.corpusId, corpusId))
    .orderBy(sources.ordinal, sections.ordinal);
  return selectPlainRows(database, query, ['included']);
}

/** Returns the chunks of `sectionIds` that are not excluded, in order within each section. */
export function listChunkIdentities(database: Database, sectionIds: string[]): ChunkIdentity[] {
  const { rowId, sectionId, contentHash } = chunks;
  const query = database
    .select({ rowId, sectionId, contentHash })
    .from(chunks)
    .where(and(inArray(sectionId, sectionIds), eq(chunks.excluded, false)))
    .orderBy(sectionId, chunks.ordinal);
  return selectPlainRows(database, query, []);
}

export function prepareChunkContentQuery(database: Database): ChunkPageQuery {
  const { id, ordinal, locator, contentHash, embeddingModel, embedding, text } = chunks;
  const query = database
    .select({ id, ordinal, locator, contentHash, embeddingModel, embedding, text })
    .from(chunks)
    .where(
      and(
        eq(chunks.sectionId, sql.placeholder('sectionId')),
        gt(ordinal, sql.placeholder('afterOrdinal')),
        eq(chunks.excluded, false),
      ),
    )
    .orderBy(ordinal)
    .limit(CHUNK_PAGE_SIZE)
    .prepare();
  return (sectionId, afterOrdinal) => query.all({ sectionId, afterOrdinal });
}

export function listChunkPassages(
  database: Database,
  rowIds: number[],
): (Pick<Chunk, 'rowId' | 'locator' | 'text'> & Pick<Section, 'heading'>)[] {
  return database
    .select({ rowId: chunks.rowId, locator: chunks.locator, heading: sections.heading, text: chunks.text })
    .from(chunks)
    .innerJoin(sections, eq(sections.id, chunks.sectionId))
    .where(inArray(chunks.rowId, rowIds))
    .all();
}
