import type { SourceWithCounts } from '../../use-cases/corpora/get-corpus-overview';
import { filterSources, getStatusBadge, SOURCE_ORDERS } from './source-list';

function createSource(fields: Partial<SourceWithCounts>, { total = 0, stale = 0 } = {}): SourceWithCounts {
  // The functions under test read only the fields that these cases set.
  return {
    ...fields,
    chunkCounts: { pending: 0, stale, embedded: total - stale, total },
  } as SourceWithCounts;
}

const SOURCES = [
  createSource({ ordinal: 0, title: 'Part 10', authors: null, year: 1859, status: 'embedded' }, { total: 5 }),
  createSource(
    { ordinal: 1, title: 'part 2', authors: 'White', year: null, status: 'chunked' },
    { total: 9, stale: 2 },
  ),
  createSource({ ordinal: 2, title: 'Walden', authors: 'Thoreau', year: 1910, status: 'error' }),
];

it.each([
  ['Import order', [0, 1, 2]],
  ['Title', [1, 0, 2]],
  ['Author', [2, 1, 0]],
  ['Newest year', [2, 0, 1]],
  ['Most chunks', [1, 0, 2]],
  ['Needs attention', [2, 1, 0]],
])('sorts by %s', (label, expectedOrdinals) => {
  const order = SOURCE_ORDERS.find((option) => option.label === label);

  expect([...SOURCES].sort(order?.compare).map((source) => source.ordinal)).toEqual(expectedOrdinals);
});

it.each([
  ['part white', [1]],
  ['1859', [0]],
  ['stale', [1]],
  ['(', []],
])('filters by "%s"', (filterText, expectedOrdinals) => {
  expect(filterSources(SOURCES, filterText).map((source) => source.ordinal)).toEqual(expectedOrdinals);
});

it('labels a source with stale chunks by their count', () => {
  expect(getStatusBadge(SOURCES[1])).toEqual({ label: '2 stale', tone: 'warning' });
});
