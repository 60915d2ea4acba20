import type { BackupManifest } from '../../domain/backup/backup-schema';
import { MANIFEST_NAME } from '../../domain/backup/entry-names';
import { encodeJsonLines } from '../../domain/json-lines';
import type { ByteConsumer } from '../../domain/zip/zip-reader';
import { ZipWriter } from '../../domain/zip/zip-writer';
import type { AppContext } from '../app-context';

// Small enough that a phone computes its CRC-32 within one time slice.
const PART_BYTE_COUNT = 256 * 1024;

/** Streams the entries of a backup, and lists each one's SHA-256 in the manifest that ends it. */
export class BackupWriter {
  private readonly zipWriter: ZipWriter;
  private readonly files: BackupManifest['files'] = [];

  constructor(
    private readonly context: AppContext,
    write: ByteConsumer,
    createdAt: Date,
  ) {
    this.zipWriter = new ZipWriter(write, createdAt);
  }

  /** Resolves to false, and adds nothing, if no file is stored at `path`. */
  async addStoredFile(name: string, path: string): Promise<boolean> {
    const file = await this.context.fileStore.openFile(path);
    if (!file) return false;
    await this.addFile(name, async (write) => {
      for (let offset = 0; offset < file.byteCount; offset += PART_BYTE_COUNT) {
        await write(await file.readRange(offset, PART_BYTE_COUNT));
      }
    });
    return true;
  }

  async addJsonLines(name: string, values: Iterable<unknown>): Promise<void> {
    await this.addFile(name, async (write) => {
      for (const bytes of encodeJsonLines(values)) await write(bytes);
    });
  }

  async finish(manifest: Omit<BackupManifest, 'files'>): Promise<void> {
    const json = JSON.stringify({ ...manifest, files: this.files }, null, 2);
    await this.zipWriter.addEntry(MANIFEST_NAME, (write) => write(new TextEncoder().encode(json)));
    await this.zipWriter.finish();
  }

  private async addFile(name: string, writeContent: (write: ByteConsumer) => Promise<void>): Promise<void> {
    const hasher = this.context.crypto.createSha256Hasher();
    await this.zipWriter.addEntry(name, (write) =>
      writeContent((bytes) => {
        hasher.update(bytes);
        return write(bytes);
      }),
    );
    this.files.push({ name, sha256: hasher.digestHex() });
  }
}
