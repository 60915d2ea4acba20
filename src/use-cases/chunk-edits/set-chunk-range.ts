import { runTransaction } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { updateCorpusRow } from '../../db/queries/corpus-rows';
import { getCorpus } from '../../db/queries/records';
import { parseChunkRange, type ChunkRange } from '../../domain/chunking/chunk-range';
import type { AppContext } from '../app-context';

/** Sets the range of later extractions. Existing chunks do not change. */
export function setChunkRange({ database }: AppContext, corpusId: string, range: ChunkRange): void {
  const validRange = parseChunkRange(range);
  runTransaction(database, () => {
    const { id } = getCorpus(database, corpusId);
    updateCorpusRow(database, id, validRange);
    markCorpusEdited(database, id);
  });
}
