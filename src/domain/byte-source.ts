import { AppError } from './errors/app-error';
import { MAX_FILE_BYTE_COUNT } from './limits';

/** Random access to a file that may be too large to hold in memory. */
export interface ByteSource {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export function createMemoryByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Throws `file-empty` or `file-too-large` without reading `file`. */
export function assertFileSize({ byteCount }: ByteSource): void {
  if (byteCount === 0) throw new AppError('file-empty', 'byteCount is 0');
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new AppError('file-too-large', `byteCount (${byteCount}) exceeds ${MAX_FILE_BYTE_COUNT}`);
  }
}
