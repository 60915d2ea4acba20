import { countCorpusChunks, type ChunkCounts } from '../../db/queries/chunk-counts';
import { listUnembeddedChunks, type UnembeddedChunk } from '../../db/queries/embeddings';
import { getCorpus } from '../../db/queries/records';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions, type Progress } from '../jobs/job';
import { CHUNK_GROUP_SIZE, embedChunkGroup } from './embed-chunk-group';
import { waitForForeground } from './wait-for-foreground';

export interface EmbeddingProgress extends Progress {
  counts: Omit<ChunkCounts, 'total'>;
  /** Null until the first chunks are stored. */
  latestSectionId: string | null;
  /** The time spent on the completed chunks, without pauses and without loading the model. */
  elapsedMs: number;
  isPaused: boolean;
}

/** Derives the counts from `processedChunks`, because counting in the database would make the job quadratic. */
function advanceProgress(
  { completedCount, totalCount, counts, elapsedMs }: EmbeddingProgress,
  processedChunks: readonly UnembeddedChunk[],
  durationMs: number,
): EmbeddingProgress {
  const staleCount = processedChunks.filter((chunk) => chunk.status === 'stale').length;
  return {
    completedCount: Math.min(totalCount, completedCount + processedChunks.length),
    totalCount,
    counts: {
      pending: Math.max(0, counts.pending - (processedChunks.length - staleCount)),
      stale: Math.max(0, counts.stale - staleCount),
      embedded: counts.embedded + processedChunks.length,
    },
    latestSectionId: processedChunks[processedChunks.length - 1].sectionId,
    elapsedMs: elapsedMs + durationMs,
    isPaused: false,
  };
}

/**
 * Embeds every pending or stale chunk of the corpus, whatever its weight. A cancelled or failed job keeps
 * its finished chunks. The job pauses while the app is in the background.
 */
export async function embedCorpus(
  context: AppContext,
  corpusId: string,
  { signal, onProgress }: JobOptions<EmbeddingProgress> = {},
): Promise<void> {
  const { appState, database, embedder } = context;
  const checkpoint = createCheckpoint(signal);
  const counts = countCorpusChunks(database, corpusId);
  let progress: EmbeddingProgress = {
    completedCount: 0,
    totalCount: counts.pending + counts.stale,
    counts,
    latestSectionId: null,
    elapsedMs: 0,
    isPaused: false,
  };
  onProgress?.(progress);
  await embedder.load();

  for (;;) {
    if (!appState.isForeground()) {
      onProgress?.({ ...progress, isPaused: true });
      await waitForForeground(appState, signal);
      onProgress?.(progress);
    }
    await checkpoint();
    const group = listUnembeddedChunks(database, corpusId, CHUNK_GROUP_SIZE);
    if (group.length === 0) break;
    const startTime = Date.now();
    const processedChunks = await embedChunkGroup(context, corpusId, group, checkpoint);
    progress = advanceProgress(progress, processedChunks, Date.now() - startTime);
    onProgress?.(progress);
  }
  // Throws `not-found` if the job ran out of chunks because the corpus was deleted.
  getCorpus(database, corpusId);
}
