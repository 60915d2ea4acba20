import { createUnsignedBundle } from '../../../test/fixtures/bundle-fixture';
import type { BundleSource } from './bundle-schema';
import { createSourceSnapshot, type SourceSnapshot } from './source-manifest';
import { countChanges, diffVersions, type SourceDiff } from './version-diff';

/** `chunks` is like "a1 b2": one letter of content and the weight, for each chunk. */
function createSnapshot(chunks: string, overrides: Partial<BundleSource> = {}): SourceSnapshot {
  return createSourceSnapshot(
    { ...createUnsignedBundle().sources[0], ...overrides },
    chunks.split(' ').map((chunk) => ({ contentHash: chunk[0].repeat(64), weight: Number(chunk.slice(1)) })),
  );
}

function diffSnapshots(previous: SourceSnapshot[], current: SourceSnapshot[]): Promise<SourceDiff[]> {
  return diffVersions(previous, current, async () => {});
}

it.each([
  ['equal chunks', 'a1 b1', 'a1 b1'],
  ['reordered chunks', 'a1 b2', 'b2 a1'],
])('reports no source for %s', async (_name, previous, current) => {
  expect(await diffSnapshots([createSnapshot(previous)], [createSnapshot(current)])).toEqual([]);
});

it.each([
  ['an added chunk', 'a1', 'a1 b2', [{ kind: 'added', chunkIndex: 1, weight: 2 }]],
  ['a removed chunk', 'a1 b1', 'b1', [{ kind: 'removed', chunkIndex: 0, weight: 1 }]],
  ['a new weight', 'a1 b1', 'a1 b3', [{ kind: 'reweighted', chunkIndex: 1, weight: 3, previousWeight: 1 }]],
  ['one of two equal texts removed', 'a1 a2', 'a2', [{ kind: 'removed', chunkIndex: 0, weight: 1 }]],
  ['a repeated text added', 'a1', 'a1 a1', [{ kind: 'added', chunkIndex: 1, weight: 1 }]],
])('reports %s', async (_name, previous, current, expected) => {
  const [diff] = await diffSnapshots([createSnapshot(previous)], [createSnapshot(current)]);

  expect(diff.chunkChanges).toEqual(expected);
});

it('reports each changed citation field', async () => {
  const [diff] = await diffSnapshots(
    [createSnapshot('a1')],
    [createSnapshot('a1', { year: null, publisher: 'Ash' })],
  );

  expect(diff.citationChanges).toEqual([
    { field: 'year', previousValue: 2026, value: null },
    { field: 'publisher', previousValue: null, value: 'Ash' },
  ]);
});

it('counts the chunks of added and removed sources', async () => {
  const diffs = await diffSnapshots([createSnapshot('a1 b1')], [createSnapshot('c1', { id: 's-02' })]);

  expect(countChanges(diffs)).toEqual({
    added: 1,
    removed: 2,
    reweighted: 0,
    addedSources: 1,
    removedSources: 1,
    changedCitations: 0,
  });
});
