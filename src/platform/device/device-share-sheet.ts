import { Directory, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../external-files';
import { getStoredFile, translateWriteError } from './device-file-store';
import { deleteIfPresent } from './local-files';
import { prepareCopyFile } from './temporary-copies';

// Android's code, then that of iOS.
const PICKER_CANCELLED_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && PICKER_CANCELLED_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** Returns `name`, or "name (2).ext" and so on if `directory` already has an entry of that name. */
function findUnusedName(name: string, directory: Directory): string {
  // Shared storage ignores case.
  const usedNames = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
  let candidate = name;
  for (let number = 2; usedNames.has(candidate.toLowerCase()); number++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${number})$1`);
  }
  return candidate;
}

/** Never replaces a file. A copy into a picked directory keeps its source's name, so a rename is staged. */
async function copyIntoDirectory(file: File, directory: Directory): Promise<void> {
  const name = findUnusedName(file.name, directory);
  if (name === file.name) return file.copy(directory);
  const renamedCopy = prepareCopyFile(name);
  try {
    await file.copy(renamedCopy, { overwrite: true });
    await renamedCopy.copy(directory);
  } finally {
    deleteIfPresent(renamedCopy);
  }
}

export const deviceShareSheet: ShareSheet = {
  shareFile: (path, mimeType) => shareAsync(getStoredFile(path).uri, { mimeType }),
  async saveToDirectory(path) {
    const directory = await pickDirectory();
    if (!directory) return false;
    const file = getStoredFile(path);
    await copyIntoDirectory(file, directory).catch((error: unknown) => {
      throw translateWriteError(error, file.size);
    });
    return true;
  },
};
