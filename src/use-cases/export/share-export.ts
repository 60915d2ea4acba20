import { getExport } from '../../db/queries/export-rows';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';

// With application/json, some Android apps would rename the file to .json.
const BUNDLE_MIME_TYPE = 'application/octet-stream';

export async function shareExport(
  { database, fileStore, shareSheet }: AppContext,
  exportId: string,
): Promise<void> {
  const { filePath } = getExport(database, exportId);
  if (!(await fileStore.openFile(filePath))) {
    throw new AppError('export-file-missing', `No file exists at "${filePath}"`);
  }
  await shareSheet.shareFile(filePath, BUNDLE_MIME_TYPE);
}
