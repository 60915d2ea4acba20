import { insertCorpusRow } from '../../db/queries/corpus-rows';
import { getPreferences } from '../../db/queries/preferences';
import { getCorpus } from '../../db/queries/records';
import type { Corpus } from '../../db/schema/corpora';
import { parseCorpusDetails, type CorpusDetailsInput } from '../../domain/corpus/corpus-details';
import type { AppContext } from '../app-context';

/** Creates an empty corpus with the chunk range from Settings. */
export function createCorpus({ crypto, database }: AppContext, input: CorpusDetailsInput): Corpus {
  const details = parseCorpusDetails(input);
  const { chunkMinWords, chunkMaxWords } = getPreferences(database);
  const id = crypto.createUuid();
  const createdAt = new Date();
  insertCorpusRow(database, {
    id,
    ...details,
    chunkMinWords,
    chunkMaxWords,
    createdAt,
    updatedAt: createdAt,
  });
  return getCorpus(database, id);
}
