import { AppError } from '../../src/domain/errors/app-error';
import type { FileStore } from '../../src/platform/file-store';
import { openBlob } from './blob-files';

export interface OpfsFileStore extends FileStore {
  getFile(path: string): Promise<File>;
}

/** Chromium implements `move`, which TypeScript's DOM library does not declare yet. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

function ignoreMissingEntry(error: DOMException): null {
  if (error.name === 'NotFoundError' || error.name === 'TypeMismatchError') return null;
  throw error;
}

function translateQuotaError(error: DOMException): never {
  if (error.name !== 'QuotaExceededError') throw error;
  throw new AppError('not-enough-space', 'The storage quota of this origin is exceeded', { cause: error });
}

async function listDirectory(
  directory: FileSystemDirectoryHandle,
  pathPrefix: string,
): ReturnType<FileStore['listFiles']> {
  const files = [];
  for await (const entry of directory.values()) {
    const path = pathPrefix + entry.name;
    if (entry.kind === 'directory') files.push(...(await listDirectory(entry, `${path}/`)));
    else files.push({ path, byteCount: (await entry.getFile()).size });
  }
  return files;
}

export function createOpfsFileStore(rootDirectory: FileSystemDirectoryHandle): OpfsFileStore {
  async function resolveParent(path: string, create: boolean): Promise<[FileSystemDirectoryHandle, string]> {
    const names = path.split('/');
    let directory = rootDirectory;
    for (const name of names.slice(0, -1)) directory = await directory.getDirectoryHandle(name, { create });
    return [directory, names[names.length - 1]];
  }

  async function getFileHandle(path: string, create: boolean): Promise<MovableFileHandle> {
    const [directory, name] = await resolveParent(path, create);
    return (await directory.getFileHandle(name, { create })) as MovableFileHandle;
  }

  async function getFile(path: string): Promise<File> {
    return (await getFileHandle(path, false)).getFile();
  }

  return {
    getFile,
    openFile: (path) => getFile(path).then(openBlob, ignoreMissingEntry),
    async createWriter(path) {
      const stream = await (await getFileHandle(path, true)).createWritable();
      let hasFailed = false;
      return {
        // The stream rejects only a view of a SharedArrayBuffer, which the app never creates.
        write: (bytes) =>
          stream.write(bytes as Uint8Array<ArrayBuffer>).catch((error: DOMException) => {
            hasFailed = true;
            translateQuotaError(error);
          }),
        // A failed stream is already closed.
        close: async () => (hasFailed ? undefined : stream.close().catch(translateQuotaError)),
      };
    },
    async moveFile(sourcePath, targetPath) {
      const handle = await getFileHandle(sourcePath, false);
      await handle.move(...(await resolveParent(targetPath, true)));
    },
    async deletePath(path) {
      await resolveParent(path, false)
        .then(([directory, name]) => directory.removeEntry(name, { recursive: true }))
        .catch(ignoreMissingEntry);
    },
    listFiles: () => listDirectory(rootDirectory, ''),
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getImageUri: async (path) => URL.createObjectURL(await getFile(path)),
  };
}
