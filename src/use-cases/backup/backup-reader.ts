import { parseBackupJson, type BackupManifest } from '../../domain/backup/backup-schema';
import { isUnsafeEntryName, MANIFEST_NAME } from '../../domain/backup/entry-names';
import { assertBackupRule, validateManifest } from '../../domain/backup/manifest-checks';
import type { ByteSource } from '../../domain/byte-source';
import { AppError } from '../../domain/errors/app-error';
import { LineDecoder } from '../../domain/json-lines';
import { BYTES_PER_MEGABYTE, MAX_MARKUP_BYTE_COUNT } from '../../domain/limits';
import { LOCAL_HEADER, METHOD_STORED } from '../../domain/zip/zip-format';
import { openZipArchive, type ByteConsumer } from '../../domain/zip/zip-reader';
import type { CryptoProvider } from '../../platform/crypto-provider';
import { createCheckpoint, type JobOptions } from '../jobs/job';

// About a kilobyte a source. Text is in other entries.
const MAX_MANIFEST_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;

export interface BackupReader {
  manifest: BackupManifest;
  /** The total size of the files that the manifest lists. */
  byteCount: number;
  hasFile(name: string): boolean;
  /** Checks the file's SHA-256 after its last part. */
  streamFile(name: string, consumeBytes: ByteConsumer): Promise<void>;
  /** Passes each parsed line to `consumeValue`, with the line's length. */
  streamJsonLines(name: string, consumeValue: (value: unknown, lineLength: number) => void): Promise<void>;
}

async function checkZipSignature(file: ByteSource): Promise<void> {
  const start = await file.readRange(0, 4);
  if (
    start.length < 4 ||
    new DataView(start.buffer, start.byteOffset).getUint32(0, true) !== LOCAL_HEADER.signature
  ) {
    throw new AppError('backup-unrecognized', 'The file does not start with a ZIP header');
  }
}

/** Validates the archive's entry names and its manifest. Reading a file reports progress and can be cancelled. */
export async function openBackup(
  crypto: CryptoProvider,
  file: ByteSource,
  { signal, onProgress }: JobOptions,
): Promise<BackupReader> {
  const checkpoint = createCheckpoint(signal);
  await checkZipSignature(file);
  const archive = await openZipArchive(file);
  const entriesByName = new Map(archive.entries.map((entry) => [entry.name, entry]));
  const manifestEntry = entriesByName.get(MANIFEST_NAME);
  if (!manifestEntry) throw new AppError('backup-unrecognized', `The archive has no ${MANIFEST_NAME}`);
  const unsafeEntry = archive.entries.find((entry) => isUnsafeEntryName(entry.name));
  if (unsafeEntry) throw new AppError('backup-unsafe-path', `Entry name "${unsafeEntry.name}" is unsafe`);
  assertBackupRule(entriesByName.size === archive.entries.length, 'entry names are unique');
  assertBackupRule(
    manifestEntry.byteCount <= MAX_MANIFEST_BYTE_COUNT,
    `${MANIFEST_NAME} is within its size limit`,
  );

  const manifestJson = new TextDecoder().decode(await archive.readEntry(manifestEntry));
  const manifest = validateManifest(parseBackupJson(manifestJson, MANIFEST_NAME), (bytes) =>
    crypto.computeSha256(bytes),
  );
  const filesByName = new Map(
    manifest.files.map(({ name, sha256 }) => {
      const entry = entriesByName.get(name);
      assertBackupRule(entry !== undefined, `the archive has the listed file "${name}"`);
      // Otherwise a damaged size would be reported as a lack of space.
      assertBackupRule(
        entry.compressionMethod !== METHOD_STORED || entry.byteCount === entry.compressedByteCount,
        `the two sizes of the uncompressed file "${name}" are equal`,
      );
      return [name, { entry, sha256 }];
    }),
  );
  const byteCount = [...filesByName.values()].reduce((sum, { entry }) => sum + entry.byteCount, 0);
  let readByteCount = 0;

  async function streamFile(name: string, consumeBytes: ByteConsumer): Promise<void> {
    const listedFile = filesByName.get(name);
    assertBackupRule(listedFile !== undefined, `the manifest lists "${name}"`);
    const hasher = crypto.createSha256Hasher();
    await checkpoint();
    await archive.streamEntry(listedFile.entry, async (bytes) => {
      hasher.update(bytes);
      await consumeBytes(bytes);
      readByteCount += bytes.length;
      onProgress?.({ completedCount: readByteCount, totalCount: byteCount });
      await checkpoint();
    });
    assertBackupRule(hasher.digestHex() === listedFile.sha256, `"${name}" has its listed SHA-256`);
  }

  async function streamJsonLines(
    name: string,
    consumeValue: (value: unknown, lineLength: number) => void,
  ): Promise<void> {
    const decoder = new LineDecoder();
    await streamFile(name, async (bytes) => {
      const lines = decoder.decodeLines(bytes);
      assertBackupRule(
        decoder.incompleteLine.length <= MAX_MARKUP_BYTE_COUNT,
        'no line is longer than a whole document',
      );
      for (const line of lines) consumeValue(parseBackupJson(line, name), line.length);
    });
    assertBackupRule(decoder.incompleteLine === '', `"${name}" ends with a line break`);
  }

  return { manifest, byteCount, hasFile: (name) => filesByName.has(name), streamFile, streamJsonLines };
}
