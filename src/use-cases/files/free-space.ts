import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';

/** Fails a write of `byteCount` bytes before it starts, rather than when the disk is already full. */
export async function assertFreeSpace({ fileStore }: AppContext, byteCount: number): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < byteCount) {
    throw new AppError('not-enough-space', `byteCount (${byteCount}) exceeds ${freeByteCount} free bytes`);
  }
}
