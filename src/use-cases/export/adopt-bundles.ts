import { insertExport, listExports, listSourceManifests } from '../../db/queries/export-rows';
import { getCorpus } from '../../db/queries/records';
import { addImportedKeys } from '../../db/queries/signing-keys';
import { listSources } from '../../db/queries/source-rows';
import type { CorpusExport } from '../../db/schema/exports';
import { ManifestBuilder, type SourceManifest } from '../../domain/bundle/source-manifest';
import { verifyBundle } from '../../domain/bundle/verify-bundle';
import { selectNewVersions } from '../../domain/bundle/version-chain';
import { assertFileSize, type ByteSource } from '../../domain/byte-source';
import type { Checkpoint } from '../../domain/checkpoint';
import type { AppContext } from '../app-context';
import { assertFreeSpace } from '../files/free-space';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { commitBundles, stageBundle, type StagedBundle } from './bundle-file';

interface Candidate extends StagedBundle {
  manifests: SourceManifest[];
  publicKey: string;
}

/**
 * Records bundles that another phone exported from this corpus, so that the next export continues their
 * chain. One bad file rejects them all. Returns the added exports; known versions are skipped.
 */
export async function adoptBundles(
  context: AppContext,
  { corpusId, files }: { corpusId: string; files: readonly ByteSource[] },
  { signal, onProgress }: JobOptions = {},
): Promise<CorpusExport[]> {
  const checkpoint = createCheckpoint(signal);
  return context.publishingMutex.runExclusive(async () => {
    const candidates: Candidate[] = [];
    try {
      for (const file of files) {
        onProgress?.({ completedCount: candidates.length, totalCount: files.length });
        candidates.push(await stageCandidate(context, corpusId, file, checkpoint));
      }
      const newCandidates = selectNewCandidates(context, corpusId, candidates);
      await commitBundles(context, newCandidates, () => {
        for (const candidate of newCandidates) insertCandidate(context, candidate);
      });
      return newCandidates.map((candidate) => candidate.row);
    } finally {
      for (const { temporaryPath } of candidates) await context.fileStore.deletePath(temporaryPath);
    }
  });
}

/** Staging rewrites the canonical form, which restores the original bytes of a reformatted copy. */
async function stageCandidate(
  context: AppContext,
  corpusId: string,
  file: ByteSource,
  checkpoint: Checkpoint,
): Promise<Candidate> {
  const { crypto } = context;
  assertFileSize(file);
  await assertFreeSpace(context, file.byteCount);
  const manifestBuilder = new ManifestBuilder();
  const bundle = await verifyBundle(file, crypto, {
    checkpoint,
    onChunk: (chunk, range) => manifestBuilder.addChunk(chunk, crypto.computeSha256(chunk.text), range),
  });
  return {
    manifests: manifestBuilder.createManifests(bundle.header.sources),
    publicKey: bundle.signature.publicKey,
    ...(await stageBundle(context, corpusId, bundle, checkpoint)),
  };
}

function selectNewCandidates(
  { database }: AppContext,
  corpusId: string,
  candidates: Candidate[],
): Candidate[] {
  getCorpus(database, corpusId);
  const knownExports = listExports(database, corpusId);
  const knownSourceIds = [
    ...listSources(database, corpusId).map((source) => source.id),
    ...knownExports.slice(0, 1).flatMap(({ id }) => listSourceManifests(database, id).map(getSourceId)),
  ];
  const versions = candidates.map((candidate) => ({
    ...candidate.row,
    sourceIds: candidate.manifests.map(getSourceId),
    candidate,
  }));
  return selectNewVersions(knownExports, knownSourceIds, versions).map(({ candidate }) => candidate);
}

function getSourceId(manifest: SourceManifest): string {
  return manifest.sourceId;
}

function insertCandidate({ database }: AppContext, { row, manifests, publicKey }: Candidate): void {
  getCorpus(database, row.corpusId);
  addImportedKeys(database, [{ fingerprint: row.keyFingerprint, publicKey, createdAt: row.createdAt }]);
  insertExport(database, row, manifests);
}
