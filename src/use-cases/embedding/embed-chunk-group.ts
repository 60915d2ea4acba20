import { runTransaction } from '../../db/database';
import { markCorpusEdited, refreshSourceStatuses } from '../../db/queries/change-tracking';
import { deleteUnchangedChunk, storeEmbeddings, type UnembeddedChunk } from '../../db/queries/embeddings';
import { insertChunkKeywords, type ChunkKeywords } from '../../db/queries/keyword-index';
import type { Checkpoint } from '../../domain/checkpoint';
import type { Embedder, TokenizedText } from '../../domain/embedding/embedder';
import { tokenizeText } from '../../domain/embedding/tokenizer';
import { selectKeywords } from '../../domain/search/keywords';
import type { AppContext } from '../app-context';

const BATCH_SIZE = 16;

/** Four batches share a transaction, which halves the database's time for each chunk. */
export const CHUNK_GROUP_SIZE = 4 * BATCH_SIZE;

interface EmbeddedChunk extends ChunkKeywords {
  chunk: UnembeddedChunk;
  embedding: Float32Array;
}

async function embedBatch(
  embedder: Embedder,
  batch: readonly UnembeddedChunk[],
  checkpoint: Checkpoint,
): Promise<EmbeddedChunk[]> {
  const tokenizedTexts: TokenizedText[] = [];
  for (const chunk of batch) {
    await checkpoint();
    tokenizedTexts.push(tokenizeText(chunk.text));
  }
  const embeddings = await embedder.embedChunks(tokenizedTexts);
  return batch.map((chunk, index) => ({
    chunk,
    rowId: chunk.rowId,
    embedding: embeddings[index],
    keywords: selectKeywords(tokenizedTexts[index]),
  }));
}

function isBlank({ chunk }: EmbeddedChunk): boolean {
  return chunk.text.trim() === '';
}

/** Deletes blank chunks, and skips a chunk that was edited, deleted or embedded since it was read. */
function commitEmbeddings(
  { database, embedder, searchCache }: AppContext,
  corpusId: string,
  entries: readonly EmbeddedChunk[],
): void {
  searchCache.clear();
  runTransaction(database, () => {
    for (const { chunk } of entries.filter(isBlank)) deleteUnchangedChunk(database, chunk);
    insertChunkKeywords(database, storeEmbeddings(database, embedder.modelName, entries));
    refreshSourceStatuses(database, corpusId, [...new Set(entries.map(({ chunk }) => chunk.sourceId))]);
    markCorpusEdited(database, corpusId);
  });
}

/**
 * Embeds `group` batch by batch, and returns the chunks that it processed. It stops early in the background,
 * and stores the finished batches even if it is cancelled or the model fails.
 */
export async function embedChunkGroup(
  context: AppContext,
  corpusId: string,
  group: readonly UnembeddedChunk[],
  checkpoint: Checkpoint,
): Promise<UnembeddedChunk[]> {
  const entries: EmbeddedChunk[] = [];
  try {
    do {
      const batch = group.slice(entries.length, entries.length + BATCH_SIZE);
      entries.push(...(await embedBatch(context.embedder, batch, checkpoint)));
      await checkpoint();
    } while (entries.length < group.length && context.appState.isForeground());
  } finally {
    if (entries.length > 0) commitEmbeddings(context, corpusId, entries);
  }
  return group.slice(0, entries.length);
}
