import { deleteCorpusRow } from '../../db/queries/corpus-rows';
import { purgeDeletedKeywords } from '../../db/queries/keyword-index';
import type { AppContext } from '../app-context';
import { deleteBackupFile } from '../backup/backup-file';
import { deletePathWithRows } from '../files/file-transactions';
import { getCorpusDirectory } from '../files/storage-paths';

/** Deletes the corpus with all of its records, source files and export files. */
export async function deleteCorpus(context: AppContext, corpusId: string): Promise<void> {
  context.searchCache.clear();
  context.sourceContentCache.clear();
  await deletePathWithRows(context, getCorpusDirectory(corpusId), () => {
    deleteCorpusRow(context.database, corpusId);
    purgeDeletedKeywords(context.database);
  });
  await deleteBackupFile(context);
}
