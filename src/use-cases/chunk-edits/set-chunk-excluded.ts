import { runTransaction } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { requireRow } from '../../db/queries/records';
import { updateChunkExclusion } from '../../db/queries/section-chunks';
import type { AppContext } from '../app-context';

/** The chunk keeps its status and embedding. */
export function setChunkExcluded({ database }: AppContext, chunkId: string, excluded: boolean): void {
  runTransaction(database, () => {
    markCorpusEdited(
      database,
      requireRow(updateChunkExclusion(database, chunkId, excluded), 'chunk', chunkId),
    );
  });
}
