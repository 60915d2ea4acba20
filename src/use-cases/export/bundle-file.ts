import type { CorpusExport } from '../../db/schema/exports';
import type { BundleHeader, BundleSignature } from '../../domain/bundle/bundle-schema';
import { getBundleFileParts, type UnsignedBundle } from '../../domain/bundle/canonical-bundle';
import type { Checkpoint } from '../../domain/checkpoint';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';
import { createPathsWithRows } from '../files/file-transactions';
import { getBundlePath } from '../files/storage-paths';
import { writeTemporaryFile } from '../files/temporary-file';

const RANGE_BYTE_COUNT = 1024 * 1024;

export interface SignedBundle {
  header: BundleHeader;
  signature: BundleSignature;
  unsigned: UnsignedBundle;
  chunkCount: number;
}

/** A checked bundle file in the temporary directory, with the row that it will have at `row.filePath`. */
export interface StagedBundle {
  temporaryPath: string;
  row: CorpusExport;
}

/** Writes the canonical file and reads it back. The caller moves or deletes it; a failure leaves no file. */
export async function stageBundle(
  context: AppContext,
  corpusId: string,
  bundle: SignedBundle,
  checkpoint: Checkpoint,
  onProgress?: (fraction: number) => void,
): Promise<StagedBundle> {
  const parts = getBundleFileParts(bundle.unsigned, bundle.signature);
  const byteCount = parts.reduce((sum, part) => sum + part.length, 0);
  const hasher = context.crypto.createSha256Hasher();
  let processedByteCount = 0;
  async function finishRange(bytes: Uint8Array): Promise<void> {
    processedByteCount += bytes.length;
    // Every byte is written once and read once.
    onProgress?.(processedByteCount / (2 * byteCount));
    await checkpoint();
  }

  const temporaryPath = await writeTemporaryFile(context, async (write) => {
    for (const part of parts) {
      for (let offset = 0; offset < part.length; offset += RANGE_BYTE_COUNT) {
        const bytes = part.subarray(offset, offset + RANGE_BYTE_COUNT);
        hasher.update(bytes);
        await write(bytes);
        await finishRange(bytes);
      }
    }
  });
  const sha256 = hasher.digestHex();
  try {
    const storedSha256 = await hashStoredFile(context, temporaryPath, finishRange);
    if (storedSha256 !== sha256) {
      throw new AppError('export-write-failed', `The stored sha256 is ${storedSha256}, expected ${sha256}`);
    }
  } catch (error) {
    await context.fileStore.deletePath(temporaryPath);
    throw error;
  }
  return { temporaryPath, row: { ...describeBundle(context, corpusId, bundle), byteCount, sha256 } };
}

function describeBundle(
  { crypto }: AppContext,
  corpusId: string,
  { header, signature, chunkCount }: SignedBundle,
): Omit<CorpusExport, 'byteCount' | 'sha256'> {
  const { title, version, createdAt, changelog, previousSha256 } = header.corpus;
  return {
    id: crypto.createUuid(),
    corpusId,
    version,
    createdAt: new Date(createdAt),
    changelog,
    filePath: getBundlePath(corpusId, title, version),
    previousSha256,
    keyFingerprint: signature.fingerprint,
    chunkCount,
  };
}

/** Returns the SHA-256 of the file at `path`, or null if there is none. */
async function hashStoredFile(
  { crypto, fileStore }: AppContext,
  path: string,
  afterRange: (bytes: Uint8Array) => Promise<void>,
): Promise<string | null> {
  const file = await fileStore.openFile(path);
  if (!file) return null;
  const hasher = crypto.createSha256Hasher();
  for (let offset = 0; offset < file.byteCount; offset += RANGE_BYTE_COUNT) {
    const bytes = await file.readRange(offset, RANGE_BYTE_COUNT);
    hasher.update(bytes);
    await afterRange(bytes);
  }
  return hasher.digestHex();
}

/** Renames the staged files and runs `writeRows` in a transaction, or does neither and deletes the files. */
export async function commitBundles(
  context: AppContext,
  bundles: readonly StagedBundle[],
  writeRows: () => void,
): Promise<void> {
  async function moveFiles(): Promise<void> {
    for (const { temporaryPath, row } of bundles)
      await context.fileStore.moveFile(temporaryPath, row.filePath);
  }
  try {
    const paths = bundles.map(({ row }) => row.filePath);
    await createPathsWithRows(context, paths, moveFiles, writeRows);
  } catch (error) {
    for (const { temporaryPath } of bundles) await context.fileStore.deletePath(temporaryPath);
    throw error;
  }
}
