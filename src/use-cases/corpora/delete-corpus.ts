import { hideCorpus } from '../../db/queries/hidden-corpora';
import { findCorpus } from '../../db/queries/records';
import { listSources } from '../../db/queries/source-rows';
import { hasErrorCode } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';
import { deleteBackupFile } from '../backup/backup-file';
import { getContentPath } from '../files/storage-paths';
import { purgeHiddenCorpus } from './purge-hidden-corpora';

async function hideAndPurge(context: AppContext, corpusId: string): Promise<void> {
  if (findCorpus(context.database, corpusId) === undefined) return;
  hideCorpus(context.database, corpusId);
  await Promise.all([deleteBackupFile(context), purgeHiddenCorpus(context, corpusId)]);
}

async function deleteRebuildableFiles(context: AppContext, corpusId: string): Promise<void> {
  await deleteBackupFile(context);
  for (const source of listSources(context.database, corpusId)) {
    await context.fileStore.deletePath(getContentPath(corpusId, source.id));
  }
}

/** Deletes the corpus with all of its records and files. Does nothing if it is already deleted. */
export async function deleteCorpus(context: AppContext, corpusId: string): Promise<void> {
  try {
    await hideAndPurge(context, corpusId);
  } catch (error) {
    if (!hasErrorCode(error, 'not-enough-space')) throw error;
    // Deleting a corpus is how the curator frees space, so it has to work when there is none.
    await deleteRebuildableFiles(context, corpusId);
    await hideAndPurge(context, corpusId);
  }
}
