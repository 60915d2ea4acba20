import { runTransaction } from '../../db/database';
import { markCorpusEdited, refreshSourceStatuses } from '../../db/queries/change-tracking';
import { discardEmbeddingsOfOtherModels } from '../../db/queries/embeddings';
import type { AppContext } from '../app-context';

/** Marks stale the chunks of an earlier model revision, so that no search or bundle mixes models. */
export function markOutdatedEmbeddingsStale({ database, embedder }: AppContext): void {
  runTransaction(database, () => {
    for (const corpusId of discardEmbeddingsOfOtherModels(database, embedder.modelName)) {
      refreshSourceStatuses(database, corpusId);
      markCorpusEdited(database, corpusId);
    }
  });
}
