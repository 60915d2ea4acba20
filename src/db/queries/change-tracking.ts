import { and, eq, inArray, sql } from 'drizzle-orm';
import { AppError } from '../../domain/errors/app-error';
import type { Database } from '../database';
import { chunks } from '../schema/chunks';
import { corpora, type Corpus } from '../schema/corpora';
import { sources } from '../schema/sources';
import { getCorpus } from './records';

/** Call in every transaction that changes a corpus or its content. */
export function markCorpusEdited(database: Database, corpusId: string): void {
  database
    .update(corpora)
    .set({ updatedAt: new Date(), revision: sql`${corpora.revision} + 1` })
    .where(eq(corpora.id, corpusId))
    .run();
}

/** Throws `corpus-changed` if the corpus was edited, or `not-found` if it was deleted, since `corpus` was read. */
export function assertCorpusUnchanged(database: Database, corpus: Corpus): void {
  const { revision } = getCorpus(database, corpus.id);
  if (revision !== corpus.revision) {
    throw new AppError('corpus-changed', `revision is ${revision}, expected ${corpus.revision}`);
  }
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
