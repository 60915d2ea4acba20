import { assertCorpusUnchanged } from '../../db/queries/change-tracking';
import { findPreviousExport, insertExport } from '../../db/queries/export-rows';
import type { CorpusExport } from '../../db/schema/exports';
import { encodeBase64 } from '../../domain/base64';
import {
  BUNDLE_FORMAT,
  bundleHeaderSchema,
  bundleSignatureSchema,
  validateBundlePart,
  type BundleHeader,
  type BundleSignature,
} from '../../domain/bundle/bundle-schema';
import { SIGNATURE_BYTE_COUNT, type UnsignedBundle } from '../../domain/bundle/canonical-bundle';
import { parseChangelog } from '../../domain/bundle/changelog';
import { checkSignature } from '../../domain/bundle/verify-bundle';
import { EMBEDDING_DIMENSION } from '../../domain/embedding/embedder';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';
import { assertFreeSpace } from '../files/free-space';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import type { KeyPair } from '../keys/signing-key-secret';
import { readOrCreateFirstKeyPair } from '../keys/signing-keys';
import { commitBundles, stageBundle } from './bundle-file';
import { createExportPlan, findExportBlocker, type ExportPlan } from './export-plan';
import { measureCorpus, serializeCorpus, type SerializationJob } from './serialize-corpus';

export interface ExportProgress {
  stage: 'measuring' | 'serializing' | 'signing' | 'writing';
  /** Of the whole export, from 0 to 1. */
  fraction: number;
}

// The part of the progress bar that each stage fills, roughly in proportion to its duration.
const STAGE_RANGES: Record<ExportProgress['stage'], [start: number, end: number]> = {
  measuring: [0, 0.2],
  serializing: [0.2, 0.75],
  signing: [0.75, 0.85],
  writing: [0.85, 1],
};
const CHUNKS_PER_PROGRESS_REPORT = 100;

/**
 * Signs and stores the corpus's next version. Exports run one at a time, and a failed, cancelled or
 * concurrently edited one leaves no file, no row and the same `nextVersion`.
 */
export async function exportCorpus(
  context: AppContext,
  { corpusId, changelog = '' }: { corpusId: string; changelog?: string },
  { signal, onProgress }: JobOptions<ExportProgress> = {},
): Promise<CorpusExport> {
  const { database } = context;
  const checkpoint = createCheckpoint(signal);
  const parsedChangelog = parseChangelog(changelog);
  function reportProgress(stage: ExportProgress['stage'], stageFraction: number): void {
    const [start, end] = STAGE_RANGES[stage];
    onProgress?.({ stage, fraction: start + (end - start) * stageFraction });
  }

  return context.publishingMutex.runExclusive(async () => {
    const keyPair = await readOrCreateFirstKeyPair(context);
    if (!keyPair) throw new AppError('signing-key-missing', 'The SecretStore has no private key');
    const plan = createExportPlan(database, corpusId);
    assertExportable(plan);
    const header = createHeader(context, plan, parsedChangelog);
    function createJob(stage: ExportProgress['stage']): SerializationJob {
      const onChunk = (completedCount: number): void => {
        if (completedCount % CHUNKS_PER_PROGRESS_REPORT !== 0) return;
        reportProgress(stage, completedCount / plan.chunkCount);
      };
      return { plan, header, checkpoint, onChunk };
    }

    reportProgress('measuring', 0);
    const byteCount = await measureCorpus(context, createJob('measuring'));
    await assertFreeSpace(context, byteCount + SIGNATURE_BYTE_COUNT);
    const { unsigned, manifests } = await serializeCorpus(context, createJob('serializing'), byteCount);

    reportProgress('signing', 0);
    await checkpoint();
    const signature = signBundle(context, unsigned, keyPair);
    await checkpoint();
    checkSignature(context.crypto, unsigned, signature);

    const bundle = { header, signature, unsigned, chunkCount: plan.chunkCount };
    const staged = await stageBundle(context, corpusId, bundle, checkpoint, (fraction) =>
      reportProgress('writing', fraction),
    );
    await commitBundles(context, [staged], () => {
      assertCorpusUnchanged(database, plan.corpus);
      insertExport(database, staged.row, manifests);
    });
    return staged.row;
  });
}

function assertExportable(plan: ExportPlan): void {
  const blocker = findExportBlocker(plan);
  if (!blocker) return;
  const code = blocker.reason === 'unembedded-chunks' ? 'export-unembedded-chunks' : 'export-no-chunks';
  throw new AppError(code, `The export is blocked: ${JSON.stringify(blocker)}`);
}

function createHeader(
  { database, embedder }: AppContext,
  { corpus, sources }: ExportPlan,
  changelog: string | null,
): BundleHeader {
  const header: BundleHeader = {
    format: BUNDLE_FORMAT,
    corpus: {
      title: corpus.title,
      description: corpus.description,
      version: corpus.nextVersion,
      createdAt: new Date().toISOString(),
      changelog,
      previousSha256: findPreviousExport(database, corpus.id, corpus.nextVersion)?.sha256 ?? null,
    },
    sources,
    embeddingModel: { name: embedder.modelName, dim: EMBEDDING_DIMENSION },
  };
  return validateBundlePart(bundleHeaderSchema, header, '');
}

function signBundle({ crypto }: AppContext, unsigned: UnsignedBundle, keyPair: KeyPair): BundleSignature {
  const signature: BundleSignature = {
    alg: 'Ed25519',
    publicKey: keyPair.key.publicKey,
    fingerprint: keyPair.key.fingerprint,
    sig: encodeBase64(crypto.signMessage(unsigned.bytes, keyPair.privateKey)),
  };
  return validateBundlePart(bundleSignatureSchema, signature, 'signature');
}
