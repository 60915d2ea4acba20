import { type } from 'arktype';
import { getPreferences, updatePreferences } from '../../db/queries/preferences';
import { chunkRangeSchema, type ChunkRange } from '../../domain/chunking/chunk-range';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';

/** Returns the range that new corpora start with. */
export function getDefaultChunkRange({ database }: AppContext): ChunkRange {
  const { chunkMinWords, chunkMaxWords } = getPreferences(database);
  return { chunkMinWords, chunkMaxWords };
}

export function setDefaultChunkRange({ database }: AppContext, range: ChunkRange): void {
  const validRange = chunkRangeSchema(range);
  if (validRange instanceof type.errors) throw new AppError('invalid-input', validRange.summary);
  updatePreferences(database, validRange);
}
