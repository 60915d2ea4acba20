import { countCorpusChunks, type ChunkCounts } from '../../db/queries/chunk-counts';
import { getCorpus } from '../../db/queries/records';
import type { AppContext } from '../app-context';

/** Throws `not-found` for a deleted corpus. */
export function getChunkCounts({ database }: AppContext, corpusId: string): ChunkCounts {
  return countCorpusChunks(database, getCorpus(database, corpusId).id);
}
