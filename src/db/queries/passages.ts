import { and, asc, between, desc, eq, gt, gte, inArray, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { PageRegion } from '../../domain/parsed-document';
import type { Database } from '../database';
import { chunks, type Chunk } from '../schema/chunks';
import { paragraphs, sections } from '../schema/sections';
import { sources, type Source } from '../schema/sources';
import { requireRow } from './records';

/** A chunk with what is needed to cite it. */
export interface CitedChunk extends Omit<Chunk, 'embedding' | 'embeddingModel' | 'contentHash' | 'sourceId'> {
  heading: string;
  source: Source;
}

function listCitedChunksWhere(database: Database, condition: SQL): CitedChunk[] {
  return database
    .select({
      rowId: chunks.rowId,
      id: chunks.id,
      sectionId: chunks.sectionId,
      corpusId: chunks.corpusId,
      ordinal: chunks.ordinal,
      firstParagraphOrdinal: chunks.firstParagraphOrdinal,
      lastParagraphOrdinal: chunks.lastParagraphOrdinal,
      locator: chunks.locator,
      wordCount: chunks.wordCount,
      excluded: chunks.excluded,
      status: chunks.status,
      text: chunks.text,
      heading: sections.heading,
      source: sources,
    })
    .from(chunks)
    .innerJoin(sections, eq(sections.id, chunks.sectionId))
    .innerJoin(sources, eq(sources.id, chunks.sourceId))
    .where(condition)
    .all();
}

export function listCitedChunks(database: Database, rowIds: number[]): CitedChunk[] {
  return listCitedChunksWhere(database, inArray(chunks.rowId, rowIds));
}

export function getCitedChunk(database: Database, chunkId: string): CitedChunk {
  return requireRow(listCitedChunksWhere(database, eq(chunks.id, chunkId)).at(0), 'chunk', chunkId);
}

export type AdjacentChunk = Pick<Chunk, 'id' | 'locator' | 'text'>;

/** Returns the chunk before or after `chunk` in its source, across sections; null at either end. */
export function findAdjacentChunk(
  database: Database,
  chunk: CitedChunk,
  sectionOrdinal: number,
  direction: 'previous' | 'next',
): AdjacentChunk | null {
  const [isBeyond, isAtOrBeyond, orderBy] = direction === 'next' ? [gt, gte, asc] : [lt, lte, desc];
  const row = database
    .select({ id: chunks.id, locator: chunks.locator, text: chunks.text })
    .from(sections)
    .innerJoin(chunks, eq(chunks.sectionId, sections.id))
    .where(
      and(
        eq(sections.sourceId, chunk.source.id),
        isAtOrBeyond(sections.ordinal, sectionOrdinal),
        or(isBeyond(sections.ordinal, sectionOrdinal), isBeyond(chunks.ordinal, chunk.ordinal)),
      ),
    )
    .orderBy(orderBy(sections.ordinal), orderBy(chunks.ordinal))
    .limit(1)
    .get();
  return row ?? null;
}

/** Returns the areas that the chunk covers on its PDF pages; none for an EPUB. */
export function listChunkRegions(database: Database, chunk: CitedChunk): PageRegion[] {
  return database
    .select({ regions: paragraphs.regions })
    .from(paragraphs)
    .where(
      and(
        eq(paragraphs.sectionId, chunk.sectionId),
        between(paragraphs.ordinal, chunk.firstParagraphOrdinal, chunk.lastParagraphOrdinal),
      ),
    )
    .all()
    .flatMap((paragraph) => paragraph.regions);
}

/** Returns the first chunk of the source whose text contains `excerpt` exactly. */
export function findChunkContaining(
  database: Database,
  sourceId: string,
  excerpt: string,
): Pick<Chunk, 'id' | 'locator' | 'status' | 'excluded' | 'sectionId'> | undefined {
  const { id, locator, status, excluded, sectionId } = chunks;
  return database
    .select({ id, locator, status, excluded, sectionId })
    .from(sections)
    .innerJoin(chunks, eq(sectionId, sections.id))
    .where(and(eq(sections.sourceId, sourceId), sql`instr(${chunks.text}, ${excerpt}) > 0`))
    .limit(1)
    .get();
}
