import { createMemoryByteSource } from '../../src/domain/byte-source';
import type { DocumentPicker, ExternalFile, ShareSheet } from '../../src/platform/external-files';
import type { FileStore } from '../../src/platform/file-store';

export interface FakeExternalFile extends ExternalFile {
  isReleased(): boolean;
}

export function createExternalFile(name: string, bytes: Uint8Array): FakeExternalFile {
  let isReleased = false;
  return {
    ...createMemoryByteSource(bytes),
    name,
    isReleased: () => isReleased,
    async release() {
      isReleased = true;
    },
  };
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of the next `pickFiles` call. Without it, the user cancels. */
  queueFiles(...files: ExternalFile[]): void;
  readonly requests: Parameters<DocumentPicker['pickFiles']>[0][];
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const selections: ExternalFile[][] = [];
  const requests: FakeDocumentPicker['requests'] = [];
  return {
    requests,
    queueFiles: (...files) => void selections.push(files),
    async pickFiles(options) {
      requests.push(options);
      return selections.shift() ?? [];
    },
  };
}

interface SentFile {
  path: string;
  mimeType: string;
  /** The content at the time of the call. */
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: SentFile[];
  readonly savedFiles: SentFile[];
  cancelNextSave(): void;
}

export function createFakeShareSheet(fileStore: FileStore): FakeShareSheet {
  const sharedFiles: SentFile[] = [];
  const savedFiles: SentFile[] = [];
  let cancelledSaveCount = 0;

  async function readSentFile(path: string, mimeType: string): Promise<SentFile> {
    const file = await fileStore.openFile(path);
    if (!file) throw new Error(`No file exists at path "${path}"`);
    return { path, mimeType, bytes: await file.readRange(0, file.byteCount) };
  }

  return {
    sharedFiles,
    savedFiles,
    cancelNextSave: () => void cancelledSaveCount++,
    shareFile: async (path, mimeType) => void sharedFiles.push(await readSentFile(path, mimeType)),
    async saveToDirectory(path, mimeType) {
      if (cancelledSaveCount > 0) {
        cancelledSaveCount--;
        return false;
      }
      savedFiles.push(await readSentFile(path, mimeType));
      return true;
    },
  };
}
