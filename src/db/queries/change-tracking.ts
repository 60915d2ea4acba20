import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks } from '../schema/chunks';
import { corpora } from '../schema/corpora';
import { sources } from '../schema/sources';

/** Call in every transaction that changes a corpus or its content. */
export function markCorpusEdited(database: Database, corpusId: string): void {
  database
    .update(corpora)
    .set({ updatedAt: new Date(), revision: sql`${corpora.revision} + 1` })
    .where(eq(corpora.id, corpusId))
    .run();
}

/** Sets the corpus's chunked sources, or those of `sourceIds`, to `embedded` or `chunked` from their chunks. */
export function refreshSourceStatuses(database: Database, corpusId: string, sourceIds?: string[]): void {
  const unembeddedChunks = database
    .select({ rowId: chunks.rowId })
    .from(chunks)
    .where(
      and(
        eq(chunks.corpusId, corpusId),
        inArray(chunks.status, ['pending', 'stale']),
        eq(chunks.sourceId, sources.id),
      ),
    );
  database
    .update(sources)
    .set({ status: sql`CASE WHEN EXISTS ${unembeddedChunks} THEN 'chunked' ELSE 'embedded' END` })
    .where(
      and(
        eq(sources.corpusId, corpusId),
        inArray(sources.status, ['chunked', 'embedded']),
        sourceIds && inArray(sources.id, sourceIds),
      ),
    )
    .run();
}
