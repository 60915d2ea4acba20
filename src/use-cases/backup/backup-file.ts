import { runTransaction } from '../../db/database';
import { updateCorpusRow } from '../../db/queries/corpus-rows';
import type { AppContext } from '../app-context';
import { TEMPORARY_DIRECTORY } from '../files/storage-paths';

/** Holds at most one backup. Startup empties it with the rest of the temporary directory. */
export const BACKUP_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;

const BACKUP_MIME_TYPE = 'application/zip';

/** A finished backup that has not left the app yet. */
export interface BackupFile {
  corpusId: string;
  createdAt: Date;
  path: string;
  fileName: string;
  byteCount: number;
  /** Originals and exports whose stored file was missing. Their records are in the backup. */
  missingFileCount: number;
}

function recordBackup({ database }: AppContext, { corpusId, createdAt }: BackupFile): void {
  // This is not an edit, so the corpus's revision and updatedAt stay as they are.
  runTransaction(database, () => updateCorpusRow(database, corpusId, { lastBackupAt: createdAt }));
}

/** Resolves to false if the user cancels. */
export async function saveBackupFile(context: AppContext, backup: BackupFile): Promise<boolean> {
  const isSaved = await context.shareSheet.saveToDirectory(backup.path, BACKUP_MIME_TYPE);
  if (isSaved) recordBackup(context, backup);
  return isSaved;
}

/** The share sheet does not report a cancellation, so the backup counts as made. */
export async function shareBackupFile(context: AppContext, backup: BackupFile): Promise<void> {
  await context.shareSheet.shareFile(backup.path, BACKUP_MIME_TYPE);
  recordBackup(context, backup);
}

/** Deletes the app's own copy of the last backup. A failure leaves it for the next startup. */
export async function deleteBackupFile({ fileStore }: AppContext): Promise<void> {
  await fileStore.deletePath(BACKUP_DIRECTORY).catch(() => {});
}
