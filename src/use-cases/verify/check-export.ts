import { getExport, listExports } from '../../db/queries/export-rows';
import { isInvalidBundleError, verifyBundle, type VerifiedBundle } from '../../domain/bundle/verify-bundle';
import { checkChainLink } from '../../domain/bundle/version-chain';
import type { ByteSource } from '../../domain/byte-source';
import type { Checkpoint } from '../../domain/checkpoint';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';

export type ExportCheck = 'verified' | 'missing' | 'altered' | 'chain-broken';

/** Checks a stored export's file: its hash, its signature and signer, and its link to the version before. */
export async function checkExport(
  context: AppContext,
  exportId: string,
  { signal }: JobOptions = {},
): Promise<ExportCheck> {
  const { database, fileStore } = context;
  const row = getExport(database, exportId);
  const file = await fileStore.openFile(row.filePath);
  if (!file) return 'missing';
  if (file.byteCount !== row.byteCount) return 'altered';

  const bundle = await readValidBundle(context, file, createCheckpoint(signal));
  if (bundle?.sha256 !== row.sha256 || bundle.signature.fingerprint !== row.keyFingerprint) return 'altered';

  // The link is taken from the signed file, not from the row.
  const { version, previousSha256 } = bundle.header.corpus;
  const link = checkChainLink({ ...row, previousSha256 }, listExports(database, row.corpusId));
  return version === row.version && link !== 'broken' ? 'verified' : 'chain-broken';
}

/** Returns null for an invalid bundle. Cancellation and read failures still reject. */
async function readValidBundle(
  { crypto }: AppContext,
  file: ByteSource,
  checkpoint: Checkpoint,
): Promise<VerifiedBundle | null> {
  try {
    return await verifyBundle(file, crypto, { checkpoint });
  } catch (error) {
    if (isInvalidBundleError(error)) return null;
    throw error;
  }
}
