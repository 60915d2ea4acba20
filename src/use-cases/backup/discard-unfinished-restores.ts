import { listUnfinishedRestores } from '../../db/queries/restore-rows';
import type { AppContext } from '../app-context';
import { deleteCorpus } from '../corpora/delete-corpus';

/** Deletes what failed or interrupted restores left. Must not run during a restore. */
export async function discardUnfinishedRestores(context: AppContext): Promise<void> {
  try {
    for (const corpusId of listUnfinishedRestores(context.database)) await deleteCorpus(context, corpusId);
  } catch {
    // Deleting rows needs free space too. The corpus stays unlisted, and the next startup tries again.
  }
}
