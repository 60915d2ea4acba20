import { closeSync, openSync, readSync, statSync } from 'node:fs';
import path from 'node:path';
import { AppError } from '../../src/domain/errors/app-error';
import type { ExternalFile } from '../../src/platform/external-files';
import type { StoredFile } from '../../src/platform/file-store';

/** Returns null if `filePath` is not a file. */
export function openNodeFile(filePath: string): StoredFile | null {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) return null;
  const byteCount = stats.size;

  async function readRange(offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, byteCount - offset)));
    const descriptor = openSync(filePath, 'r');
    try {
      return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset));
    } finally {
      closeSync(descriptor);
    }
  }

  return {
    byteCount,
    readRange,
    readRangeBase64: async (offset, length) =>
      Buffer.from(await readRange(offset, length)).toString('base64'),
  };
}

export function openExternalFile(filePath: string): ExternalFile {
  const file = openNodeFile(filePath);
  if (!file) throw new AppError('file-unreadable', `filePath "${filePath}" is not a file`);
  return {
    name: path.basename(filePath),
    byteCount: file.byteCount,
    readRange: (offset, length) =>
      file.readRange(offset, length).catch((cause: unknown) => {
        throw new AppError('file-unreadable', `Cannot read filePath "${filePath}"`, { cause });
      }),
    release: async () => {},
  };
}

export async function openSampleDocument(): Promise<ExternalFile> {
  return openExternalFile('assets/sample/curating-guide.epub');
}
