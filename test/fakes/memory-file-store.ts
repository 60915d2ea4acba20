import { createMemoryByteSource } from '../../src/domain/byte-source';
import { AppError } from '../../src/domain/errors/app-error';
import type { FileStore, StoredFile } from '../../src/platform/file-store';

export interface MemoryFileStore extends FileStore {
  /** Later writes use this space up, and deletions return it. */
  setFreeByteCount(byteCount: number): void;
  /** Throws if no file exists at `path`. */
  readFile(path: string): Uint8Array;
  /** Creates or replaces a file, whatever the free space. */
  writeFile(path: string, bytes: Uint8Array): void;
}

const DEFAULT_CAPACITY_BYTE_COUNT = 64_000_000_000;

export function createStoredFile(bytes: Uint8Array): StoredFile {
  return {
    ...createMemoryByteSource(bytes),
    readRangeBase64: async (offset, length) =>
      Buffer.from(bytes.subarray(offset, offset + length)).toString('base64'),
  };
}

function countBytes(parts: Uint8Array[]): number {
  return parts.reduce((byteCount, part) => byteCount + part.length, 0);
}

export function createMemoryFileStore(): MemoryFileStore {
  const partsByPath = new Map<string, Uint8Array[]>();
  let capacityByteCount = DEFAULT_CAPACITY_BYTE_COUNT;
  const getUsedByteCount = (): number => countBytes([...partsByPath.values()].flat());

  function getParts(path: string): Uint8Array[] {
    const parts = partsByPath.get(path);
    if (!parts) throw new Error(`No file exists at path "${path}"`);
    return parts;
  }

  const readFile = (path: string): Uint8Array => new Uint8Array(Buffer.concat(getParts(path)));

  return {
    readFile,
    writeFile: (path, bytes) => void partsByPath.set(path, [new Uint8Array(bytes)]),
    setFreeByteCount(byteCount) {
      capacityByteCount = getUsedByteCount() + byteCount;
    },
    openFile: async (path) => (partsByPath.has(path) ? createStoredFile(readFile(path)) : null),
    async createWriter(path) {
      const parts: Uint8Array[] = [];
      partsByPath.set(path, parts);
      return {
        async write(bytes) {
          if (getUsedByteCount() + bytes.length > capacityByteCount) {
            throw new AppError('not-enough-space', `Cannot write ${bytes.length} bytes to path "${path}"`);
          }
          parts.push(new Uint8Array(bytes));
        },
        close: async () => {},
      };
    },
    async moveFile(sourcePath, targetPath) {
      const parts = getParts(sourcePath);
      partsByPath.delete(sourcePath);
      partsByPath.set(targetPath, parts);
    },
    async deletePath(targetPath) {
      for (const path of partsByPath.keys()) {
        if (path === targetPath || path.startsWith(`${targetPath}/`)) partsByPath.delete(path);
      }
    },
    listFiles: async () => [...partsByPath].map(([path, parts]) => ({ path, byteCount: countBytes(parts) })),
    getFreeByteCount: async () => Math.max(0, capacityByteCount - getUsedByteCount()),
    getImageUri: async (path) => `memory:///${path}`,
  };
}
