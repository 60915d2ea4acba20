import { runTransaction } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { deleteSavedCheckRow } from '../../db/queries/saved-checks';
import type { SavedCheck } from '../../db/schema/saved-checks';
import type { AppContext } from '../app-context';

/** Does nothing more if the check is already deleted. */
export function deleteCheck({ database }: AppContext, check: SavedCheck): void {
  runTransaction(database, () => {
    deleteSavedCheckRow(database, check.id);
    markCorpusEdited(database, check.corpusId);
  });
}
