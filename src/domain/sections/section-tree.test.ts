import { getSectionKeys } from './section-keys';
import { getSubtreeIndexes, getTreeRows } from './section-tree';

const SECTIONS = [
  { heading: 'Part One', parentIndex: null },
  { heading: 'Rivières', parentIndex: 0 },
  { heading: 'Notes', parentIndex: 1 },
  { heading: 'Notes', parentIndex: 1 },
  { heading: 'Part Two', parentIndex: null },
  { heading: 'Notes', parentIndex: 4 },
];

describe('getTreeRows', () => {
  it('gives each row its depth', () => {
    expect(getTreeRows(SECTIONS, new Set(), '').map((row) => row.depth)).toEqual([0, 1, 2, 2, 0, 1]);
  });

  it('hides every descendant of a collapsed section', () => {
    expect(getTreeRows(SECTIONS, new Set([0]), '').map((row) => row.index)).toEqual([0, 4, 5]);
  });

  it('matches a filter inside collapsed sections, ignoring case and accents', () => {
    expect(getTreeRows(SECTIONS, new Set([0]), ' RIVIERE').map((row) => row.index)).toEqual([1]);
  });
});

describe('getSubtreeIndexes', () => {
  it.each([
    [0, [0, 1, 2, 3]],
    [2, [2]],
    [4, [4, 5]],
  ])('returns section %d with its descendants', (index, expectedIndexes) => {
    expect(getSubtreeIndexes(SECTIONS, index)).toEqual(expectedIndexes);
  });
});

describe('getSectionKeys', () => {
  it('distinguishes sections with the same heading', () => {
    expect(new Set(getSectionKeys(SECTIONS)).size).toBe(6);
  });

  it('keeps a key when earlier sections are left out', () => {
    const laterSections = [SECTIONS[4], { heading: 'Notes', parentIndex: 0 }];

    expect(getSectionKeys(laterSections)).toEqual(getSectionKeys(SECTIONS).slice(4));
  });
});
