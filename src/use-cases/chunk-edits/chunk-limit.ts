import { countCorpusChunks } from '../../db/queries/chunk-counts';
import type { Database } from '../../db/database';
import { AppError } from '../../domain/errors/app-error';
import { MAX_CORPUS_CHUNK_COUNT } from '../../domain/limits';

/** Throws `too-many-chunks` if no corpus can hold `chunkCount` chunks. */
export function assertChunkCount(chunkCount: number): void {
  if (chunkCount > MAX_CORPUS_CHUNK_COUNT) {
    throw new AppError('too-many-chunks', `chunkCount (${chunkCount}) must be <= ${MAX_CORPUS_CHUNK_COUNT}`);
  }
}

/** Throws `too-many-chunks` if the corpus has no room for `addedCount` more chunks, which may be negative. */
export function assertChunkLimit(database: Database, corpusId: string, addedCount: number): void {
  assertChunkCount(countCorpusChunks(database, corpusId).total + addedCount);
}
