import { Directory, File, FileMode } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import type { StoredFile } from '../file-store';

/**
 * Returns the URI of the relative `path`. expo-file-system's own join leaves "[", "]", "^" and "|" unescaped,
 * and java.net.URI rejects them on Android.
 */
export function resolveUri(directory: Directory, path: string): string {
  return [directory.uri.replace(/\/$/, ''), ...path.split('/').map(encodeURIComponent)].join('/');
}

export function createDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openLocalFile(file: File): StoredFile {
  return {
    byteCount: file.size,
    async readRange(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    // Only the legacy API encodes a range natively.
    readRangeBase64: (offset, length) =>
      readAsStringAsync(file.uri, { encoding: 'base64', position: offset, length }),
  };
}
