import { runTransaction } from '../../db/database';
import { markCorpusEdited, refreshSourceStatuses } from '../../db/queries/change-tracking';
import { deleteUnchangedChunk, storeEmbeddings, type UnembeddedChunk } from '../../db/queries/embeddings';
import { insertChunkKeywords } from '../../db/queries/keyword-index';
import type { Checkpoint } from '../../domain/checkpoint';
import type { TokenizedText } from '../../domain/embedding/embedder';
import { tokenizeText } from '../../domain/embedding/tokenizer';
import { selectKeywords } from '../../domain/search/keywords';
import type { AppContext } from '../app-context';

function isBlank(chunk: UnembeddedChunk): boolean {
  return chunk.text.trim() === '';
}

/**
 * Embeds and indexes `batch` in one transaction, and returns the number of embeddings stored. It deletes blank
 * chunks, and skips a chunk that was edited, deleted or embedded by another job in the meantime.
 */
export async function embedBatch(
  { database, embedder, searchCache }: AppContext,
  corpusId: string,
  batch: readonly UnembeddedChunk[],
  checkpoint: Checkpoint,
): Promise<number> {
  const textChunks = batch.filter((chunk) => !isBlank(chunk));
  const tokenizedTexts: TokenizedText[] = [];
  for (const chunk of textChunks) {
    tokenizedTexts.push(tokenizeText(chunk.text));
    await checkpoint();
  }
  const embeddings = await embedder.embedChunks(tokenizedTexts);
  await checkpoint();
  const entries = textChunks.map((chunk, index) => ({
    chunk,
    embedding: embeddings[index],
    rowId: chunk.rowId,
    keywords: selectKeywords(tokenizedTexts[index]),
  }));

  searchCache.clear();
  return runTransaction(database, () => {
    const storedEntries = storeEmbeddings(database, embedder.modelName, entries);
    insertChunkKeywords(database, storedEntries);
    for (const chunk of batch.filter(isBlank)) deleteUnchangedChunk(database, chunk);
    refreshSourceStatuses(database, corpusId);
    markCorpusEdited(database, corpusId);
    return storedEntries.length;
  });
}
