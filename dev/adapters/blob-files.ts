import { AppError } from '../../src/domain/errors/app-error';
import type { ExternalFile } from '../../src/platform/external-files';
import type { StoredFile } from '../../src/platform/file-store';

function encodeBlobAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function openBlob(blob: Blob): StoredFile {
  return {
    byteCount: blob.size,
    readRange: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    readRangeBase64: (offset, length) => encodeBlobAsBase64(blob.slice(offset, offset + length)),
  };
}

export function openExternalBlob(name: string, blob: Blob): ExternalFile {
  return {
    name,
    byteCount: blob.size,
    readRange: (offset, length) =>
      openBlob(blob)
        .readRange(offset, length)
        .catch((cause: unknown) => {
          throw new AppError('file-unreadable', `Cannot read the file named "${name}"`, { cause });
        }),
    release: async () => {},
  };
}
