import { getPreferences, updatePreferences } from '../../db/queries/preferences';
import { parseChunkRange, type ChunkRange } from '../../domain/chunking/chunk-range';
import type { AppContext } from '../app-context';

/** Returns the range that new corpora start with. */
export function getDefaultChunkRange({ database }: AppContext): ChunkRange {
  const { chunkMinWords, chunkMaxWords } = getPreferences(database);
  return { chunkMinWords, chunkMaxWords };
}

export function setDefaultChunkRange({ database }: AppContext, range: ChunkRange): void {
  updatePreferences(database, parseChunkRange(range));
}
