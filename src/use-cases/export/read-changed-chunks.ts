import { listChunkPassages } from '../../db/queries/export-content';
import { bundleChunkSchema, type BundleChunk } from '../../domain/bundle/bundle-schema';
import { getChunkHash, getChunkByteRange, getHashPrefix } from '../../domain/bundle/source-manifest';
import type { ChunkChange } from '../../domain/bundle/version-diff';
import type { AppContext } from '../app-context';
import type { DraftVersion, ExportedVersion, VersionDiff } from './load-version-diff';

type Passage = Pick<BundleChunk, 'locator' | 'heading' | 'text'>;

export interface ChangedChunk {
  change: ChunkChange;
  /** Null if the bundle file that holds the text is missing or altered. */
  passage: Passage | null;
}

/** Reads the text of some of one source's `changes`. Removed text is only ever in the earlier bundle file. */
export async function readChangedChunks(
  context: AppContext,
  { diff, sourceId, changes }: { diff: VersionDiff; sourceId: string; changes: readonly ChunkChange[] },
): Promise<ChangedChunk[]> {
  const removals = changes.filter((change) => change.kind === 'removed');
  const others = changes.filter((change) => change.kind !== 'removed');
  return [
    ...(diff.previous ? await readFromBundle(context, diff.previous, sourceId, removals) : []),
    ...(diff.current.kind === 'draft'
      ? readFromDatabase(context, diff.current, sourceId, others)
      : await readFromBundle(context, diff.current, sourceId, others)),
  ];
}

function readFromDatabase(
  { database }: AppContext,
  draft: DraftVersion,
  sourceId: string,
  changes: readonly ChunkChange[],
): ChangedChunk[] {
  const chunkRowIds = draft.sources.find((source) => source.sourceId === sourceId)?.chunkRowIds ?? [];
  const rowIds = changes.map((change) => chunkRowIds[change.chunkIndex]);
  const passages = new Map(
    listChunkPassages(database, rowIds).map(({ rowId, ...passage }) => [rowId, passage]),
  );
  return changes.map((change, index) => ({ change, passage: passages.get(rowIds[index]) ?? null }));
}

async function readFromBundle(
  { crypto, fileStore }: AppContext,
  version: ExportedVersion,
  sourceId: string,
  changes: readonly ChunkChange[],
): Promise<ChangedChunk[]> {
  const manifest = version.sources.find((source) => source.sourceId === sourceId);
  const file = await fileStore.openFile(version.filePath);
  if (!manifest || !file) return changes.map((change) => ({ change, passage: null }));

  const changedChunks: ChangedChunk[] = [];
  for (const change of changes) {
    const { byteOffset, byteCount } = getChunkByteRange(manifest, change.chunkIndex);
    const passage = parsePassage(await file.readRange(byteOffset, byteCount));
    const hash = passage && getHashPrefix(crypto.computeSha256(passage.text));
    changedChunks.push({
      change,
      passage: hash === getChunkHash(manifest, change.chunkIndex) ? passage : null,
    });
  }
  return changedChunks;
}

/** Returns null if `bytes` are not a chunk, as in an altered file. */
function parsePassage(bytes: Uint8Array): Passage | null {
  try {
    const { locator, heading, text } = bundleChunkSchema.assert(JSON.parse(new TextDecoder().decode(bytes)));
    return { locator, heading, text };
  } catch {
    return null;
  }
}
