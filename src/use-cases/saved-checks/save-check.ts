import { runTransaction } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { getCitedChunk } from '../../db/queries/passages';
import { insertSavedCheck, listSavedChecks } from '../../db/queries/saved-checks';
import type { SavedCheck } from '../../db/schema/saved-checks';
import { AppError } from '../../domain/errors/app-error';
import { containsAnchor, selectAnchorText } from '../../domain/search/check-anchor';
import type { SearchMode } from '../../domain/search/search-mode';
import { splitSentences } from '../../domain/search/sentence-scores';
import { cleanLine } from '../../domain/text/clean-text';
import type { AppContext } from '../app-context';
import { embedQuery } from '../search/embed-query';
import { scoreSentences } from '../search/score-sentences';

export interface CheckInput {
  chunkId: string;
  query: string;
  mode: SearchMode;
}

/** Returns the saved check that expects this chunk for this query and mode, or null. */
export function findSavedCheck(
  { database }: AppContext,
  { chunkId, query, mode }: CheckInput,
): SavedCheck | null {
  const chunk = getCitedChunk(database, chunkId);
  const cleanQuery = cleanLine(query);
  const savedCheck = listSavedChecks(database, chunk.corpusId).find(
    (check) => check.query === cleanQuery && check.mode === mode && containsAnchor(chunk, check),
  );
  return savedCheck ?? null;
}

/** Saves the chunk as the passage that `query` should find. Saving it again returns the existing check. */
export async function saveCheck(context: AppContext, input: CheckInput): Promise<SavedCheck> {
  const { crypto, database, embedder } = context;
  const query = cleanLine(input.query);
  if (query === '') throw new AppError('invalid-input', 'query must not be blank');
  const chunk = getCitedChunk(database, input.chunkId);
  const sentences = splitSentences(chunk.text);
  const scores = await scoreSentences(context, sentences, await embedQuery(embedder, query));

  const existingCheck = findSavedCheck(context, input);
  if (existingCheck !== null) return existingCheck;
  const check: SavedCheck = {
    id: crypto.createUuid(),
    corpusId: chunk.corpusId,
    sourceId: chunk.source.id,
    query,
    mode: input.mode,
    anchorText: selectAnchorText(sentences, scores),
    createdAt: new Date(),
  };
  runTransaction(database, () => {
    insertSavedCheck(database, check);
    markCorpusEdited(database, check.corpusId);
  });
  return check;
}
