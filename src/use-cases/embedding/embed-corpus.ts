import { countCorpusChunks, type ChunkCounts } from '../../db/queries/chunk-counts';
import { listUnembeddedChunks, type UnembeddedChunk } from '../../db/queries/embeddings';
import { getCorpus } from '../../db/queries/records';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions, type Progress } from '../jobs/job';
import { embedBatch } from './embed-batch';
import { waitForForeground } from './wait-for-foreground';

const EMBEDDING_BATCH_SIZE = 16;

export interface EmbeddingProgress extends Progress {
  counts: Omit<ChunkCounts, 'total'>;
  /** The first chunk of the latest batch; null before the first batch. */
  currentChunk: Pick<UnembeddedChunk, 'sectionId' | 'locator'> | null;
  isPaused: boolean;
}

/** Derives the counts from the batch, because a query for each batch would make the job quadratic. */
function advanceProgress(
  { completedCount, totalCount, counts }: EmbeddingProgress,
  batch: readonly UnembeddedChunk[],
  storedCount: number,
): EmbeddingProgress {
  const staleCount = batch.filter((chunk) => chunk.status === 'stale').length;
  return {
    completedCount: Math.min(totalCount, completedCount + batch.length),
    totalCount,
    counts: {
      pending: Math.max(0, counts.pending - (batch.length - staleCount)),
      stale: Math.max(0, counts.stale - staleCount),
      embedded: counts.embedded + storedCount,
    },
    currentChunk: { sectionId: batch[0].sectionId, locator: batch[0].locator },
    isPaused: false,
  };
}

/**
 * Embeds every pending or stale chunk of the corpus, whatever its weight. Each batch commits on its own, so a
 * cancelled or failed job keeps its finished chunks. The job pauses while the app is in the background.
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
    currentChunk: null,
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
    const batch = listUnembeddedChunks(database, corpusId, EMBEDDING_BATCH_SIZE);
    if (batch.length === 0) break;
    progress = advanceProgress(progress, batch, await embedBatch(context, corpusId, batch, checkpoint));
    onProgress?.(progress);
  }
  // Throws `not-found` if the job ran out of chunks because the corpus was deleted.
  getCorpus(database, corpusId);
}
