import { markCorpusEdited } from '../../db/queries/change-tracking';
import { purgeDeletedKeywords } from '../../db/queries/keyword-index';
import { findSource } from '../../db/queries/records';
import { deleteSourceRow } from '../../db/queries/source-rows';
import type { AppContext } from '../app-context';
import { deleteBackupFile } from '../backup/backup-file';
import { deletePathWithRows } from '../files/file-transactions';
import { getSourceDirectory } from '../files/storage-paths';
import { hasSavedExtraction } from './source-status';

/** Deletes the source with its files, sections and chunks. Does nothing if it is already deleted. */
export async function deleteSource(context: AppContext, sourceId: string): Promise<void> {
  const source = findSource(context.database, sourceId);
  if (source === undefined) return;
  context.searchCache.clear();
  context.sourceContentCache.clear();
  await deletePathWithRows(context, getSourceDirectory(source.corpusId, source.id), () => {
    deleteSourceRow(context.database, source.id);
    markCorpusEdited(context.database, source.corpusId);
    if (hasSavedExtraction(source)) purgeDeletedKeywords(context.database);
  });
  await deleteBackupFile(context);
}
