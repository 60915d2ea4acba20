import {
  countChunksBySource,
  EMPTY_CHUNK_COUNTS,
  sumChunkCounts,
  type ChunkCounts,
} from '../../db/queries/chunk-counts';
import { getCorpus } from '../../db/queries/records';
import { listSources } from '../../db/queries/source-rows';
import type { Corpus } from '../../db/schema/corpora';
import type { Source } from '../../db/schema/sources';
import type { AppContext } from '../app-context';

export interface SourceWithCounts extends Source {
  chunkCounts: ChunkCounts;
}

export interface CorpusOverview {
  corpus: Corpus;
  chunkCounts: ChunkCounts;
  /** In import order. */
  sources: SourceWithCounts[];
}

export function getCorpusOverview({ database }: AppContext, corpusId: string): CorpusOverview {
  const corpus = getCorpus(database, corpusId);
  const countsBySource = countChunksBySource(database, corpusId);
  return {
    corpus,
    chunkCounts: sumChunkCounts(countsBySource.values()),
    sources: listSources(database, corpusId).map((source) => ({
      ...source,
      chunkCounts: countsBySource.get(source.id) ?? EMPTY_CHUNK_COUNTS,
    })),
  };
}
