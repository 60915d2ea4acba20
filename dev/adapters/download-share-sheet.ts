import type { ShareSheet } from '../../src/platform/external-files';
import type { OpfsFileStore } from './opfs-file-store';

/** Sharing and saving both download the file. */
export function createDownloadShareSheet(fileStore: OpfsFileStore): ShareSheet {
  async function downloadFile(path: string, mimeType: string): Promise<void> {
    const file = await fileStore.getFile(path);
    // A copy in memory, because the caller may delete the stored file before the download ends.
    const url = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: file.name }).click();
    URL.revokeObjectURL(url);
  }

  return {
    shareFile: downloadFile,
    async saveToDirectory(path, mimeType) {
      await downloadFile(path, mimeType);
      return true;
    },
  };
}
