import type { Database } from '../../db/database';
import { assertCorpusUnchanged } from '../../db/queries/change-tracking';
import { listChunkIdentities, type ChunkIdentity } from '../../db/queries/export-content';
import { findPreviousExport, getExport, listSourceManifests } from '../../db/queries/export-rows';
import type { CorpusExport } from '../../db/schema/exports';
import {
  createSourceSnapshot,
  type SnapshotChunk,
  type SourceManifest,
  type SourceSnapshot,
} from '../../domain/bundle/source-manifest';
import {
  countChanges,
  diffVersions,
  type DiffCounts,
  type SourceDiff,
} from '../../domain/bundle/version-diff';
import type { Checkpoint } from '../../domain/checkpoint';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { createExportPlan, type ExportedSection } from './export-plan';

// A batch of this many chunks is read well within one checkpoint interval.
const MIN_BATCH_CHUNK_COUNT = 500;

/** An exported version, whose text is in its bundle file. */
export interface ExportedVersion {
  kind: 'exported';
  version: number;
  filePath: string;
  sources: SourceManifest[];
}

/** What the next export would contain, whose text is in the database. */
export interface DraftVersion {
  kind: 'draft';
  version: number;
  sources: (SourceSnapshot & { chunkRowIds: number[] })[];
}

export interface VersionDiff {
  /** Null for the first version, in which everything is added. */
  previous: ExportedVersion | null;
  current: ExportedVersion | DraftVersion;
  sources: SourceDiff[];
  counts: DiffCounts;
}

/** Compares the export `exportId`, or without it the next export, to the version before. Reads no bundle. */
export async function loadVersionDiff(
  { database }: AppContext,
  { corpusId, exportId }: { corpusId: string; exportId?: string },
  { signal }: JobOptions = {},
): Promise<VersionDiff> {
  const checkpoint = createCheckpoint(signal);
  const current = exportId
    ? loadExportedVersion(database, getExport(database, exportId))
    : await loadDraftVersion(database, corpusId, checkpoint);
  await checkpoint();
  const previousExport = findPreviousExport(database, corpusId, current.version);
  const previous = previousExport && loadExportedVersion(database, previousExport);
  const sources = await diffVersions(previous?.sources ?? [], current.sources, checkpoint);
  return { previous, current, sources, counts: countChanges(sources) };
}

function loadExportedVersion(database: Database, { id, version, filePath }: CorpusExport): ExportedVersion {
  return { kind: 'exported', version, filePath, sources: listSourceManifests(database, id) };
}

function batchSections(sections: readonly ExportedSection[]): ExportedSection[][] {
  const batches: ExportedSection[][] = [];
  let batchChunkCount = Infinity;
  for (const section of sections) {
    if (batchChunkCount >= MIN_BATCH_CHUNK_COUNT) {
      batches.push([]);
      batchChunkCount = 0;
    }
    batches[batches.length - 1].push(section);
    batchChunkCount += section.chunkCount;
  }
  return batches;
}

async function loadDraftVersion(
  database: Database,
  corpusId: string,
  checkpoint: Checkpoint,
): Promise<DraftVersion> {
  const plan = createExportPlan(database, corpusId);
  const chunksBySourceId = new Map<string, (SnapshotChunk & { rowId: number })[]>(
    plan.sources.map((source) => [source.id, []]),
  );
  for (const sections of batchSections(plan.sections)) {
    await checkpoint();
    const rowsBySectionId = new Map<string, ChunkIdentity[]>(sections.map((section) => [section.id, []]));
    for (const row of listChunkIdentities(database, [...rowsBySectionId.keys()])) {
      rowsBySectionId.get(row.sectionId)?.push(row);
    }
    for (const { id, sourceId, effectiveWeight } of sections) {
      for (const { rowId, contentHash } of rowsBySectionId.get(id) ?? []) {
        chunksBySourceId.get(sourceId)?.push({ rowId, contentHash, weight: effectiveWeight });
      }
    }
  }
  assertCorpusUnchanged(database, plan.corpus);

  const sources: DraftVersion['sources'] = [];
  for (const source of plan.sources) {
    await checkpoint();
    const chunks = chunksBySourceId.get(source.id) ?? [];
    sources.push({
      ...createSourceSnapshot(source, chunks),
      chunkRowIds: chunks.map((chunk) => chunk.rowId),
    });
  }
  return { kind: 'draft', version: plan.corpus.nextVersion, sources };
}
