import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { WeightedSection } from '../../domain/weights/weights';
import type { Database } from '../database';
import { chunks, type Chunk } from '../schema/chunks';
import { sections, type Section } from '../schema/sections';
import { sources } from '../schema/sources';

export const CHUNK_PAGE_SIZE = 50;

export interface SectionWithTotals extends WeightedSection, Pick<Section, 'sourceId' | 'heading'> {
  chunkCount: number;
  wordCount: number;
}

export type ChunkIdentity = Pick<Chunk, 'rowId' | 'ordinal' | 'contentHash'>;
export type ChunkContent = Pick<
  Chunk,
  'id' | 'ordinal' | 'locator' | 'contentHash' | 'embeddingModel' | 'embedding' | 'text'
>;

/** Reads, in order, the next `CHUNK_PAGE_SIZE` chunks of a section that are not excluded. */
export type ChunkPageQuery<Row> = (sectionId: string, afterOrdinal: number) => Row[];

/** Returns the corpus's sections in document order, with totals of their chunks that are not excluded. */
export function listSectionsWithTotals(database: Database, corpusId: string): SectionWithTotals[] {
  const isCounted = and(eq(chunks.sectionId, sections.id), eq(chunks.excluded, false));
  // drizzle's row mapping would take longer than the query, on the path that opens Export.
  const rows = database.values<[string, string, string | null, number, number, string, number, number]>(sql`
    SELECT ${sections.id}, ${sections.sourceId}, ${sections.parentId}, ${sections.included},
      ${sections.weight}, ${sections.heading},
      (SELECT count(*) FROM ${chunks} WHERE ${isCounted}),
      (SELECT total(${chunks.wordCount}) FROM ${chunks} WHERE ${isCounted})
    FROM ${sources} JOIN ${sections} ON ${sections.sourceId} = ${sources.id}
    WHERE ${sources.corpusId} = ${corpusId}
    ORDER BY ${sources.ordinal}, ${sections.ordinal}`);
  return rows.map(([id, sourceId, parentId, included, weight, heading, chunkCount, wordCount]) => ({
    id,
    sourceId,
    parentId,
    included: included === 1,
    weight,
    heading,
    chunkCount,
    wordCount,
  }));
}

function createPageCondition(): SQL | undefined {
  return and(
    eq(chunks.sectionId, sql.placeholder('sectionId')),
    gt(chunks.ordinal, sql.placeholder('afterOrdinal')),
    eq(chunks.excluded, false),
  );
}

export function prepareChunkIdentityQuery(database: Database): ChunkPageQuery<ChunkIdentity> {
  const { rowId, ordinal, contentHash } = chunks;
  const query = database
    .select({ rowId, ordinal, contentHash })
    .from(chunks)
    .where(createPageCondition())
    .orderBy(ordinal)
    .limit(CHUNK_PAGE_SIZE)
    .prepare();
  return (sectionId, afterOrdinal) => query.all({ sectionId, afterOrdinal });
}

export function prepareChunkContentQuery(database: Database): ChunkPageQuery<ChunkContent> {
  const { id, ordinal, locator, contentHash, embeddingModel, embedding, text } = chunks;
  const query = database
    .select({ id, ordinal, locator, contentHash, embeddingModel, embedding, text })
    .from(chunks)
    .where(createPageCondition())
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
