import { getDatabaseByteCount } from '../../db/queries/database-size';
import type { AppContext } from '../app-context';

/** Returns the total size of the database and the stored files, in bytes. */
export async function measureStorage({ database, fileStore }: AppContext): Promise<number> {
  const files = await fileStore.listFiles();
  return files.reduce((sum, file) => sum + file.byteCount, getDatabaseByteCount(database));
}
