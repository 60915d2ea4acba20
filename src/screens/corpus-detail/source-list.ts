import { foldFilterText } from '../../domain/text/filter-text';
import { formatNumber } from '../../ui/format';
import type { Tone } from '../../ui/theme/colors';
import type { SourceWithCounts } from '../../use-cases/corpora/get-corpus-overview';

type CompareSources = (first: SourceWithCounts, second: SourceWithCounts) => number;

const collator = new Intl.Collator(undefined, { numeric: true });
const STATUS_ORDER: readonly SourceWithCounts['status'][] = [
  'error',
  'imported',
  'extracted',
  'chunked',
  'embedded',
];

/** Sources without authors come last. */
function compareAuthors({ authors: first }: SourceWithCounts, { authors: second }: SourceWithCounts): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return collator.compare(first, second);
}

export interface SourceOrder {
  label: string;
  compare: CompareSources;
}

export const SOURCE_ORDERS: readonly SourceOrder[] = [
  { label: 'Import order', compare: (first, second) => first.ordinal - second.ordinal },
  { label: 'Title', compare: (first, second) => collator.compare(first.title, second.title) },
  { label: 'Author', compare: compareAuthors },
  { label: 'Newest year', compare: (first, second) => (second.year ?? 0) - (first.year ?? 0) },
  { label: 'Most chunks', compare: (first, second) => second.chunkCounts.total - first.chunkCounts.total },
  {
    label: 'Needs attention',
    compare: (first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status),
  },
];

export function getStatusBadge({ status, chunkCounts }: SourceWithCounts): { label: string; tone: Tone } {
  if (status === 'error') return { label: 'Error', tone: 'danger' };
  if (status === 'imported') return { label: 'Reading', tone: 'neutral' };
  if (status === 'extracted') return { label: 'Not extracted', tone: 'neutral' };
  if (status === 'embedded') return { label: 'Embedded', tone: 'accent' };
  if (chunkCounts.stale > 0) return { label: `${formatNumber(chunkCounts.stale)} stale`, tone: 'warning' };
  return { label: 'Pending', tone: 'neutral' };
}

/** Keeps the sources whose citation, file name or status contains every word of `filterText`. */
export function filterSources(sources: readonly SourceWithCounts[], filterText: string): SourceWithCounts[] {
  const words = foldFilterText(filterText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [...sources];
  return sources.filter((source) => {
    const { title, authors, year, citationLabel, fileName } = source;
    const text = foldFilterText(
      [title, authors, year, citationLabel, fileName, getStatusBadge(source).label].join(' '),
    );
    return words.every((word) => text.includes(word));
  });
}
