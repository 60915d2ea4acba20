import type { FileWriter } from '../../platform/file-store';
import type { AppContext } from '../app-context';
import { writeTemporaryFile } from './temporary-file';

/** Streams a file into the temporary directory, then moves it to `path`, which is thus never incomplete. */
export async function writeFile(
  context: AppContext,
  path: string,
  writeContent: (write: FileWriter['write']) => Promise<void>,
): Promise<void> {
  const temporaryPath = await writeTemporaryFile(context, writeContent);
  try {
    await context.fileStore.moveFile(temporaryPath, path);
  } catch (error) {
    await context.fileStore.deletePath(temporaryPath);
    throw error;
  }
}
