import { and, desc, eq, getTableColumns, inArray, lte, max, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks } from '../schema/chunks';
import { corpora, type Corpus } from '../schema/corpora';
import { corpusExports } from '../schema/exports';
import { sources, type Source } from '../schema/sources';
import { isCorpusVisible } from './hidden-corpora';

export interface CorpusTotals extends Corpus {
  sourceCount: number;
  chunkCount: number;
  /** Pending and stale chunks. */
  unembeddedChunkCount: number;
  lastExportedVersion: number | null;
}

export type SourceCoverFields = Pick<Source, 'id' | 'corpusId' | 'title' | 'sha256' | 'coverPath'>;

/** Returns every visible corpus with its counts, most recently edited first. */
export function listCorpusTotals(database: Database): CorpusTotals[] {
  const isCorpusChunk = eq(chunks.corpusId, corpora.id);
  const lastVersion = database
    .select({ version: max(corpusExports.version) })
    .from(corpusExports)
    .where(eq(corpusExports.corpusId, corpora.id));
  return database
    .select({
      ...getTableColumns(corpora),
      sourceCount: database.$count(sources, eq(sources.corpusId, corpora.id)),
      chunkCount: database.$count(chunks, isCorpusChunk),
      unembeddedChunkCount: database.$count(
        chunks,
        and(isCorpusChunk, inArray(chunks.status, ['pending', 'stale'])),
      ),
      lastExportedVersion: sql<number | null>`${lastVersion}`,
    })
    .from(corpora)
    .where(isCorpusVisible(database))
    .orderBy(desc(corpora.updatedAt))
    .all();
}

/** Returns the first `sourceCount` sources of every corpus, in import order. */
export function listFirstSources(database: Database, sourceCount: number): SourceCoverFields[] {
  const position = sql<number>`row_number() OVER (PARTITION BY ${sources.corpusId} ORDER BY ${sources.ordinal})`;
  const numberedSources = database
    .select({ id: sources.id, position: position.as('position') })
    .from(sources)
    .as('numbered_sources');
  return database
    .select({
      id: sources.id,
      corpusId: sources.corpusId,
      title: sources.title,
      sha256: sources.sha256,
      coverPath: sources.coverPath,
    })
    .from(sources)
    .innerJoin(numberedSources, eq(numberedSources.id, sources.id))
    .where(lte(numberedSources.position, sourceCount))
    .orderBy(sources.ordinal)
    .all();
}
