import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { AppError } from '../../domain/errors/app-error';
import type { FileStore, FileWriter } from '../file-store';
import { createDirectory, deleteIfPresent, openLocalFile, resolveUri } from './local-files';

// Creating a file or directory needs a few blocks, and the system keeps some in reserve.
const FULL_DISK_MARGIN_BYTE_COUNT = 16_000_000;

/** The directory that plugins/with-backup-exclusion.js excludes from backups on iOS. */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'data');
}

export function getStoredFile(path: string): File {
  return new File(resolveUri(getRootDirectory(), path));
}

/** expo-file-system has no error code for a full disk, so a failed write is judged by the space left. */
export function translateWriteError(error: unknown, byteCount: number): unknown {
  if (Paths.availableDiskSpace >= byteCount + FULL_DISK_MARGIN_BYTE_COUNT) return error;
  return new AppError('not-enough-space', `Cannot write ${byteCount} bytes`, { cause: error });
}

async function runWrite<Result>(byteCount: number, write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw translateWriteError(error, byteCount);
  }
}

/** Creates the parent directories. `File.parentDirectory` is not used, because it unescapes the URI. */
function prepareTargetFile(path: string): File {
  createDirectory(new Directory(resolveUri(getRootDirectory(), path.slice(0, path.lastIndexOf('/') + 1))));
  return getStoredFile(path);
}

function openWriter(path: string): FileWriter {
  const file = prepareTargetFile(path);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => runWrite(bytes.length, () => handle.writeBytes(bytes)),
    close: async () => handle.close(),
  };
}

function listDirectory(
  directory: Directory,
  pathPrefix: string,
): Awaited<ReturnType<FileStore['listFiles']>> {
  return directory.list().flatMap((entry) => {
    const path = pathPrefix + entry.name;
    return entry instanceof Directory ? listDirectory(entry, `${path}/`) : [{ path, byteCount: entry.size }];
  });
}

export function createDeviceFileStore(): FileStore {
  createDirectory(getRootDirectory());
  return {
    async openFile(path) {
      const file = getStoredFile(path);
      return file.exists ? openLocalFile(file) : null;
    },
    createWriter: (path) => runWrite(0, () => openWriter(path)),
    moveFile: (sourcePath, targetPath) =>
      runWrite(0, () => getStoredFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true })),
    async deletePath(path) {
      // `exists` is false for an entry of the other kind.
      deleteIfPresent(getStoredFile(path));
      deleteIfPresent(new Directory(resolveUri(getRootDirectory(), path)));
    },
    listFiles: async () => listDirectory(getRootDirectory(), ''),
    getFreeByteCount: async () => Paths.availableDiskSpace,
    getImageUri: async (path) => getStoredFile(path).uri,
  };
}
