import { deleteCorpusRow } from '../../db/queries/corpus-rows';
import { listHiddenCorpusIds } from '../../db/queries/hidden-corpora';
import { purgeDeletedKeywords } from '../../db/queries/keyword-index';
import { deleteSourceRow, listSources } from '../../db/queries/source-rows';
import type { AppContext } from '../app-context';
import { deletePathWithRows } from '../files/file-transactions';
import { getCorpusDirectory } from '../files/storage-paths';
import { createCheckpoint } from '../jobs/job';

async function deleteFilesAndRows(context: AppContext, corpusId: string): Promise<void> {
  const { database, fileStore } = context;
  const checkpoint = createCheckpoint();
  const directory = getCorpusDirectory(corpusId);
  // Deleting rows needs space for the journal, which deleting the files first provides.
  await fileStore.deletePath(directory);
  for (const source of listSources(database, corpusId)) {
    deleteSourceRow(database, source.id);
    await checkpoint();
  }
  // A job that was still running can have stored another file since.
  await deletePathWithRows(context, directory, () => {
    deleteCorpusRow(database, corpusId);
    purgeDeletedKeywords(database);
  });
}

/** Deletes a hidden corpus's files and rows. After a failure it stays hidden, and the next startup tries again. */
export async function purgeHiddenCorpus(context: AppContext, corpusId: string): Promise<void> {
  await context.purgeMutex.runExclusive(() => deleteFilesAndRows(context, corpusId)).catch(() => {});
  context.searchCache.clear();
  context.sourceContentCache.clear();
}

/** Deletes what interrupted restores and deletions left. Must not run during a restore. */
export async function purgeHiddenCorpora(context: AppContext): Promise<void> {
  // Every purge joins the mutex's queue now, so none can start after a later restore of the same corpus.
  await Promise.all(
    listHiddenCorpusIds(context.database).map((corpusId) => purgeHiddenCorpus(context, corpusId)),
  );
}
