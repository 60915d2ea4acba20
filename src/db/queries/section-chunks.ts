import { and, asc, count, desc, eq, exists, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks, type Chunk } from '../schema/chunks';
import { sections, type Section } from '../schema/sections';
import { insertRows } from './insert-rows';
import { selectPlainRows } from './plain-rows';

const layoutColumns = {
  id: chunks.id,
  sectionId: chunks.sectionId,
  ordinal: chunks.ordinal,
  firstParagraphOrdinal: chunks.firstParagraphOrdinal,
  lastParagraphOrdinal: chunks.lastParagraphOrdinal,
  locator: chunks.locator,
  excluded: chunks.excluded,
  status: chunks.status,
  contentHash: chunks.contentHash,
};

/** A chunk without its text and embedding. */
export type ChunkLayout = Pick<Chunk, keyof typeof layoutColumns>;
export type NewChunk = Omit<Chunk, 'rowId' | 'embedding' | 'embeddingModel'>;

/** Turns the stored chunks of a section into new ones. A retained chunk keeps its row, and so its embedding. */
export interface ChunkChanges {
  deletedIds: string[];
  updatedChunks: ChunkLayout[];
  insertedChunks: NewChunk[];
}

export interface SectionChunkCounts {
  chunkCount: number;
  pendingCount: number;
  staleCount: number;
  excludedCount: number;
}

export function listSectionChunks(database: Database, sectionId: string): ChunkLayout[] {
  const query = database
    .select(layoutColumns)
    .from(chunks)
    .where(eq(chunks.sectionId, sectionId))
    .orderBy(chunks.ordinal);
  return selectPlainRows(database, query, ['excluded']);
}

/** In document order. */
export function listSourceChunks(database: Database, sourceId: string): ChunkLayout[] {
  const query = database
    .select(layoutColumns)
    .from(sections)
    .innerJoin(chunks, eq(chunks.sectionId, sections.id))
    .where(eq(sections.sourceId, sourceId))
    .orderBy(sections.ordinal, chunks.ordinal);
  return selectPlainRows(database, query, ['excluded']);
}

/** Omits sections without chunks. Reads only indexes. */
export function countChunksBySection(database: Database, sourceId: string): Map<string, SectionChunkCounts> {
  const query = database
    .select({
      sectionId: chunks.sectionId,
      chunkCount: count().as('chunkCount'),
      pendingCount: sql<number>`sum(${chunks.status} = 'pending')`.as('pendingCount'),
      staleCount: sql<number>`sum(${chunks.status} = 'stale')`.as('staleCount'),
      excludedCount: sql<number>`sum(${chunks.excluded})`.as('excludedCount'),
    })
    .from(sections)
    .innerJoin(chunks, eq(chunks.sectionId, sections.id))
    .where(eq(sections.sourceId, sourceId))
    .groupBy(sections.ordinal);
  return new Map(selectPlainRows(database, query, []).map((row) => [row.sectionId, row]));
}

export function countSourceChunks(database: Database, corpusId: string, sourceId: string): number {
  const [{ chunkCount }] = database
    .select({ chunkCount: count() })
    .from(chunks)
    .where(and(eq(chunks.corpusId, corpusId), eq(chunks.sourceId, sourceId)))
    .all();
  return chunkCount;
}

/** Returns the nearest section of the same source that has chunks. */
export function findAdjacentSection(
  database: Database,
  { sourceId, ordinal }: Section,
  direction: 'previous' | 'next',
): Pick<Section, 'id' | 'heading'> | undefined {
  const [compare, order] = direction === 'next' ? [gt, asc] : [lt, desc];
  const sectionChunks = database
    .select({ rowId: chunks.rowId })
    .from(chunks)
    .where(eq(chunks.sectionId, sections.id));
  return database
    .select({ id: sections.id, heading: sections.heading })
    .from(sections)
    .where(and(eq(sections.sourceId, sourceId), compare(sections.ordinal, ordinal), exists(sectionChunks)))
    .orderBy(order(sections.ordinal))
    .limit(1)
    .get();
}

/** Returns the chunk's corpus id, or undefined if no chunk has `chunkId`. */
export function updateChunkExclusion(
  database: Database,
  chunkId: string,
  excluded: boolean,
): string | undefined {
  const isChunk = eq(chunks.id, chunkId);
  database.update(chunks).set({ excluded }).where(isChunk).run();
  return database.select({ corpusId: chunks.corpusId }).from(chunks).where(isChunk).get()?.corpusId;
}

export function writeChunkChanges(database: Database, changes: readonly ChunkChanges[]): void {
  const isChunk = eq(chunks.id, sql.placeholder('id'));
  const deleteStatement = database.delete(chunks).where(isChunk).prepare();
  for (const id of changes.flatMap((change) => change.deletedIds)) deleteStatement.run({ id });

  const updateStatement = database
    .update(chunks)
    .set({
      ordinal: sql`${sql.placeholder('ordinal')}`,
      firstParagraphOrdinal: sql`${sql.placeholder('firstParagraphOrdinal')}`,
      lastParagraphOrdinal: sql`${sql.placeholder('lastParagraphOrdinal')}`,
      locator: sql`${sql.placeholder('locator')}`,
      excluded: sql`${sql.placeholder('excluded')}`,
    })
    .where(isChunk)
    .prepare();
  for (const chunk of changes.flatMap((change) => change.updatedChunks)) {
    updateStatement.run({ ...chunk, excluded: Number(chunk.excluded) });
  }

  insertRows(
    database,
    chunks,
    changes.flatMap((change) => change.insertedChunks),
  );
}
