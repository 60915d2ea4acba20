import { type } from 'arktype';
import { AppError } from '../errors/app-error';

export const LOWEST_CHUNK_WORD_COUNT = 20;
export const HIGHEST_CHUNK_WORD_COUNT = 2000;

const wordCountSchema = type('number.integer')
  .atLeast(LOWEST_CHUNK_WORD_COUNT)
  .atMost(HIGHEST_CHUNK_WORD_COUNT);

export const chunkRangeSchema = type({
  chunkMinWords: wordCountSchema,
  chunkMaxWords: wordCountSchema,
}).narrow(
  (range, context) =>
    range.chunkMinWords < range.chunkMaxWords || context.mustBe('a range with chunkMinWords < chunkMaxWords'),
);

export type ChunkRange = typeof chunkRangeSchema.infer;

/** Returns only the two bounds of `range`, or throws `invalid-input`. */
export function parseChunkRange({ chunkMinWords, chunkMaxWords }: ChunkRange): ChunkRange {
  const range = chunkRangeSchema({ chunkMinWords, chunkMaxWords });
  if (range instanceof type.errors) throw new AppError('invalid-input', range.summary);
  return range;
}

export type ChunkSize = 'short' | 'in-range' | 'long';

export function getChunkSize(wordCount: number, range: ChunkRange): ChunkSize {
  if (wordCount < range.chunkMinWords) return 'short';
  return wordCount > range.chunkMaxWords ? 'long' : 'in-range';
}

export function isSameChunkRange(first: ChunkRange, second: ChunkRange): boolean {
  return first.chunkMinWords === second.chunkMinWords && first.chunkMaxWords === second.chunkMaxWords;
}
