import { runTransaction } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { updateCorpusRow } from '../../db/queries/corpus-rows';
import { getCorpus } from '../../db/queries/records';
import type { Corpus } from '../../db/schema/corpora';
import { parseCorpusDetails, type CorpusDetailsInput } from '../../domain/corpus/corpus-details';
import type { AppContext } from '../app-context';

/** Replaces the corpus's title and description. */
export function updateCorpusDetails(
  { database }: AppContext,
  { corpusId, ...input }: CorpusDetailsInput & { corpusId: string },
): Corpus {
  const details = parseCorpusDetails(input);
  return runTransaction(database, () => {
    updateCorpusRow(database, corpusId, details);
    markCorpusEdited(database, corpusId);
    return getCorpus(database, corpusId);
  });
}
