import type { Checkpoint } from '../checkpoint';
import { CITATION_FIELDS, getChunkHash, type CitationField, type SourceSnapshot } from './source-manifest';

const CHUNKS_PER_CHECKPOINT = 2_000;

/** `chunkIndex` is in the previous snapshot for a removed chunk, and otherwise in the current one. */
export type ChunkChange =
  | { kind: 'added' | 'removed'; chunkIndex: number; weight: number }
  | { kind: 'reweighted'; chunkIndex: number; weight: number; previousWeight: number };

export interface CitationChange {
  field: CitationField;
  previousValue: string | number | null;
  value: string | number | null;
}

export interface SourceDiff {
  sourceId: string;
  citationLabel: string;
  status: 'added' | 'removed' | 'changed';
  citationChanges: CitationChange[];
  /** Removed chunks first, then added and reweighted ones, each in document order. */
  chunkChanges: ChunkChange[];
  chunkCounts: Record<ChunkChange['kind'], number>;
}

export interface DiffCounts extends Record<ChunkChange['kind'], number> {
  addedSources: number;
  removedSources: number;
  changedCitations: number;
}

/** Returns the sources that differ: the current ones in order, then the removed ones. */
export async function diffVersions(
  previousSources: readonly SourceSnapshot[],
  currentSources: readonly SourceSnapshot[],
  checkpoint: Checkpoint,
): Promise<SourceDiff[]> {
  const previousById = new Map(previousSources.map((source) => [source.sourceId, source]));
  const diffs: SourceDiff[] = [];
  for (const current of currentSources) {
    const previous = previousById.get(current.sourceId);
    previousById.delete(current.sourceId);
    const status = previous ? 'changed' : 'added';
    diffs.push(await diffSource(status, previous ?? removeChunks(current), current, checkpoint));
  }
  for (const previous of previousById.values()) {
    diffs.push(await diffSource('removed', previous, removeChunks(previous), checkpoint));
  }
  return diffs.filter((diff) => diff.chunkChanges.length + diff.citationChanges.length > 0);
}

export function countChanges(diffs: readonly SourceDiff[]): DiffCounts {
  const sumChunks = (kind: ChunkChange['kind']): number =>
    diffs.reduce((sum, diff) => sum + diff.chunkCounts[kind], 0);
  return {
    added: sumChunks('added'),
    removed: sumChunks('removed'),
    reweighted: sumChunks('reweighted'),
    addedSources: diffs.filter((diff) => diff.status === 'added').length,
    removedSources: diffs.filter((diff) => diff.status === 'removed').length,
    changedCitations: diffs.filter((diff) => diff.citationChanges.length > 0).length,
  };
}

function removeChunks(source: SourceSnapshot): SourceSnapshot {
  return { ...source, chunkHashes: '', chunkWeights: [] };
}

async function diffSource(
  status: SourceDiff['status'],
  previous: SourceSnapshot,
  current: SourceSnapshot,
  checkpoint: Checkpoint,
): Promise<SourceDiff> {
  const chunkChanges = await diffChunks(previous, current, checkpoint);
  const chunkCounts = { added: 0, removed: 0, reweighted: 0 };
  for (const { kind } of chunkChanges) chunkCounts[kind] += 1;
  const citationChanges = CITATION_FIELDS.filter((field) => previous[field] !== current[field]).map(
    (field) => ({ field, previousValue: previous[field], value: current[field] }),
  );
  const { sourceId, citationLabel } = current;
  return { sourceId, citationLabel, status, citationChanges, chunkChanges, chunkCounts };
}

/** Matches chunks by text, not by id, so that re-extracting the same text is not a change. */
async function diffChunks(
  previous: SourceSnapshot,
  current: SourceSnapshot,
  checkpoint: Checkpoint,
): Promise<ChunkChange[]> {
  const getTextKey = getChunkHash;
  const getTextAndWeightKey = (source: SourceSnapshot, index: number): string =>
    `${getChunkHash(source, index)}${source.chunkWeights[index]}`;
  const allChunks = {
    previous: [...previous.chunkWeights.keys()],
    current: [...current.chunkWeights.keys()],
  };

  // Unchanged chunks are matched first, because a source can repeat one text under different weights.
  const changed = await matchChunks({ previous, current }, allChunks, getTextAndWeightKey, checkpoint);
  const sameText = await matchChunks({ previous, current }, changed.unmatched, getTextKey, checkpoint);

  const removedChunks = sameText.unmatched.previous.map((chunkIndex): ChunkChange => ({
    kind: 'removed',
    chunkIndex,
    weight: previous.chunkWeights[chunkIndex],
  }));
  const otherChunks = changed.unmatched.current.map((chunkIndex): ChunkChange => {
    const weight = current.chunkWeights[chunkIndex];
    const previousIndex = sameText.previousIndexByCurrentIndex.get(chunkIndex);
    return previousIndex === undefined
      ? { kind: 'added', chunkIndex, weight }
      : { kind: 'reweighted', chunkIndex, weight, previousWeight: previous.chunkWeights[previousIndex] };
  });
  return removedChunks.concat(otherChunks);
}

interface VersionPair<Value> {
  previous: Value;
  current: Value;
}

/** Pairs the chunks at `indexes` that have equal keys, in document order. */
async function matchChunks(
  sources: VersionPair<SourceSnapshot>,
  indexes: VersionPair<number[]>,
  getKey: (source: SourceSnapshot, chunkIndex: number) => string,
  checkpoint: Checkpoint,
): Promise<{ previousIndexByCurrentIndex: Map<number, number>; unmatched: VersionPair<number[]> }> {
  const previousIndexesByKey = new Map<string, number[]>();
  for (let position = indexes.previous.length - 1; position >= 0; position -= 1) {
    if (position % CHUNKS_PER_CHECKPOINT === 0) await checkpoint();
    const key = getKey(sources.previous, indexes.previous[position]);
    const stack = previousIndexesByKey.get(key) ?? [];
    stack.push(indexes.previous[position]);
    previousIndexesByKey.set(key, stack);
  }

  const previousIndexByCurrentIndex = new Map<number, number>();
  for (let position = 0; position < indexes.current.length; position += 1) {
    if (position % CHUNKS_PER_CHECKPOINT === 0) await checkpoint();
    const currentIndex = indexes.current[position];
    const previousIndex = previousIndexesByKey.get(getKey(sources.current, currentIndex))?.pop();
    if (previousIndex !== undefined) previousIndexByCurrentIndex.set(currentIndex, previousIndex);
  }

  const matchedPreviousIndexes = new Set(previousIndexByCurrentIndex.values());
  const unmatched = {
    previous: indexes.previous.filter((index) => !matchedPreviousIndexes.has(index)),
    current: indexes.current.filter((index) => !previousIndexByCurrentIndex.has(index)),
  };
  return { previousIndexByCurrentIndex, unmatched };
}
