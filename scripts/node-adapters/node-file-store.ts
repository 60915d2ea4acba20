import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { AppError } from '../../src/domain/errors/app-error';
import type { FileStore, FileWriter } from '../../src/platform/file-store';
import { openNodeFile } from './node-file';

function createNodeWriter(filePath: string): FileWriter {
  const descriptor = fs.openSync(filePath, 'w');
  return {
    async write(bytes) {
      try {
        fs.writeFileSync(descriptor, bytes);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') throw error;
        throw new AppError('not-enough-space', `ENOSPC while writing "${filePath}"`, { cause: error });
      }
    },
    close: async () => fs.closeSync(descriptor),
  };
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  fs.mkdirSync(rootDirectory, { recursive: true });
  const resolvePath = (relativePath: string): string => path.resolve(rootDirectory, relativePath);

  function prepareTargetPath(relativePath: string): string {
    const targetPath = resolvePath(relativePath);
    fs.mkdirSync(path.dirname(targetPath), { recursive: true });
    return targetPath;
  }

  return {
    openFile: async (filePath) => openNodeFile(resolvePath(filePath)),
    createWriter: async (filePath) => createNodeWriter(prepareTargetPath(filePath)),
    moveFile: async (sourcePath, targetPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareTargetPath(targetPath)),
    deletePath: async (targetPath) => fs.rmSync(resolvePath(targetPath), { recursive: true, force: true }),
    listFiles: async () =>
      fs.readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' }).flatMap((entryPath) => {
        const file = openNodeFile(resolvePath(entryPath));
        return file ? [{ path: entryPath.replaceAll(path.sep, '/'), byteCount: file.byteCount }] : [];
      }),
    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    getImageUri: async (filePath) => pathToFileURL(resolvePath(filePath)).href,
  };
}
