import { type } from 'arktype';
import { runTransaction } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { updateCorpusRow } from '../../db/queries/corpus-rows';
import { getCorpus } from '../../db/queries/records';
import { chunkRangeSchema, type ChunkRange } from '../../domain/chunking/chunk-range';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';

/** Sets the range of later extractions. Existing chunks do not change. */
export function setChunkRange({ database }: AppContext, corpusId: string, range: ChunkRange): void {
  const validRange = chunkRangeSchema(range);
  if (validRange instanceof type.errors) throw new AppError('invalid-input', validRange.summary);
  const { chunkMinWords, chunkMaxWords } = validRange;
  runTransaction(database, () => {
    const { id } = getCorpus(database, corpusId);
    updateCorpusRow(database, id, { chunkMinWords, chunkMaxWords });
    markCorpusEdited(database, id);
  });
}
