import { findSigningKey } from '../../db/queries/signing-keys';
import type { BundleHeader, BundleSource } from '../../domain/bundle/bundle-schema';
import { verifyBundle } from '../../domain/bundle/verify-bundle';
import { assertFileSize, type ByteSource } from '../../domain/byte-source';
import { hasErrorCode } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { readKeyPair } from '../keys/signing-key-secret';

/** `earlier`: generated on this phone and since replaced. `imported`: known from a restored history. */
export type Signer = 'current' | 'earlier' | 'imported' | 'unknown';

export interface OpenedBundle extends Pick<BundleHeader, 'corpus' | 'embeddingModel'> {
  sources: (BundleSource & { chunkCount: number })[];
  chunkCount: number;
  byteCount: number;
  sha256: string;
  fingerprint: string;
  signer: Signer;
}

/** Verifies any bundle file and identifies its signer. Progress is in bytes. It stores nothing of the file. */
export async function openBundle(
  context: AppContext,
  file: ByteSource,
  { signal, onProgress }: JobOptions = {},
): Promise<OpenedBundle> {
  assertFileSize(file);
  const { header, signature, sha256, chunkCount, chunkCountsBySourceId } = await verifyBundle(
    file,
    context.crypto,
    {
      checkpoint: createCheckpoint(signal),
      onProgress: (completedCount) => onProgress?.({ completedCount, totalCount: file.byteCount }),
    },
  );
  return {
    corpus: header.corpus,
    embeddingModel: header.embeddingModel,
    sources: header.sources.map((source) => ({
      ...source,
      chunkCount: chunkCountsBySourceId.get(source.id) ?? 0,
    })),
    chunkCount,
    byteCount: file.byteCount,
    sha256,
    fingerprint: signature.fingerprint,
    signer: await identifySigner(context, signature.fingerprint),
  };
}

async function identifySigner(context: AppContext, fingerprint: string): Promise<Signer> {
  // Verification needs no private key, so it also works while the SecretStore cannot be read.
  const keyPair = await readKeyPair(context).catch((error: unknown) => {
    if (hasErrorCode(error, 'signing-key-unreadable')) return null;
    throw error;
  });
  if (keyPair?.key.fingerprint === fingerprint) return 'current';
  const knownKey = findSigningKey(context.database, fingerprint);
  if (!knownKey) return 'unknown';
  return knownKey.origin === 'device' ? 'earlier' : 'imported';
}
