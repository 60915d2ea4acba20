import type { FileWriter } from '../../platform/file-store';
import type { AppContext } from '../app-context';
import { TEMPORARY_DIRECTORY } from './storage-paths';

/** Streams a new file into the temporary directory and returns its path. A failure leaves no file. */
export async function writeTemporaryFile(
  { crypto, fileStore }: AppContext,
  writeContent: (write: FileWriter['write']) => Promise<void>,
): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${crypto.createUuid()}`;
  try {
    const writer = await fileStore.createWriter(path);
    try {
      await writeContent((bytes) => writer.write(bytes));
    } finally {
      await writer.close();
    }
    return path;
  } catch (error) {
    await fileStore.deletePath(path);
    throw error;
  }
}
