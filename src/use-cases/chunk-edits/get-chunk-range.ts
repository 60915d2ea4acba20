import { countCorpusChunks } from '../../db/queries/chunk-counts';
import { getCorpus } from '../../db/queries/records';
import type { ChunkRange } from '../../domain/chunking/chunk-range';
import type { AppContext } from '../app-context';

export interface CorpusChunkRange {
  range: ChunkRange;
  /** How many existing chunks a new range could affect. */
  chunkCount: number;
}

export function getChunkRange({ database }: AppContext, corpusId: string): CorpusChunkRange {
  const { chunkMinWords, chunkMaxWords } = getCorpus(database, corpusId);
  return { range: { chunkMinWords, chunkMaxWords }, chunkCount: countCorpusChunks(database, corpusId).total };
}
