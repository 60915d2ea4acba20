import { and, eq, gt, inArray, lt, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks, type Chunk } from '../schema/chunks';

export type UnembeddedChunk = Pick<
  Chunk,
  'rowId' | 'sourceId' | 'sectionId' | 'status' | 'contentHash' | 'text'
>;

export function listUnembeddedChunks(database: Database, corpusId: string, limit: number): UnembeddedChunk[] {
  const { rowId, sourceId, sectionId, status, contentHash, text } = chunks;
  return database
    .select({ rowId, sourceId, sectionId, status, contentHash, text })
    .from(chunks)
    .where(and(eq(chunks.corpusId, corpusId), inArray(status, ['pending', 'stale'])))
    .limit(limit)
    .all();
}

/** Stores each embedding whose chunk is still unembedded and has the same text, and returns those entries. */
export function storeEmbeddings<Entry extends { chunk: UnembeddedChunk; embedding: Float32Array }>(
  database: Database,
  embeddingModel: string,
  entries: readonly Entry[],
): Entry[] {
  const statement = database
    .update(chunks)
    .set({ status: 'embedded', embeddingModel, embedding: sql`${sql.placeholder('embedding')}` })
    .where(
      and(
        eq(chunks.rowId, sql.placeholder('rowId')),
        eq(chunks.contentHash, sql.placeholder('contentHash')),
        ne(chunks.status, 'embedded'),
      ),
    )
    .prepare();
  return entries.filter(({ chunk: { rowId, contentHash }, embedding }) => {
    const bytes = chunks.embedding.mapToDriverValue(embedding);
    return statement.run({ rowId, contentHash, embedding: bytes }).changes > 0;
  });
}

export function deleteUnchangedChunk(database: Database, { rowId, contentHash }: UnembeddedChunk): void {
  database
    .delete(chunks)
    .where(and(eq(chunks.rowId, rowId), eq(chunks.contentHash, contentHash)))
    .run();
}

/** Marks stale every chunk that a model other than `modelName` embedded. Returns the ids of their corpora. */
export function discardEmbeddingsOfOtherModels(database: Database, modelName: string): string[] {
  // SQLite uses an index for < and >, but not for <>.
  const hasOtherModel = or(lt(chunks.embeddingModel, modelName), gt(chunks.embeddingModel, modelName));
  const rows = database
    .update(chunks)
    .set({ status: 'stale', embedding: null, embeddingModel: null })
    .where(hasOtherModel)
    .returning({ corpusId: chunks.corpusId })
    .all();
  return [...new Set(rows.map((row) => row.corpusId))];
}
