import { formatCount } from '../../ui/format';
import type { SourceShare } from '../../use-cases/corpora/list-source-shares';

/** Fractions of the corpus, from 0 to 1. */
export interface ShareEntry {
  key: string;
  title: string;
  wordFraction: number;
  weightFraction: number;
}

function sumValues<Key extends string>(items: readonly Record<Key, number>[], key: Key): number {
  return items.reduce((total, item) => total + item[key], 0);
}

export function toShareEntries(shares: readonly SourceShare[]): ShareEntry[] {
  const totalWordCount = sumValues(shares, 'wordCount');
  const totalWeightedWordCount = sumValues(shares, 'weightedWordCount');
  return shares.map(({ source, wordCount, weightedWordCount }) => ({
    key: source.id,
    title: source.title,
    wordFraction: wordCount / totalWordCount,
    weightFraction: weightedWordCount / totalWeightedWordCount,
  }));
}

/** Returns at most `maxCount` entries. If there are more, the last one combines the remainder. */
export function combineSmallEntries(entries: readonly ShareEntry[], maxCount: number): readonly ShareEntry[] {
  if (entries.length <= maxCount) return entries;
  const remainder = entries.slice(maxCount - 1);
  return [
    ...entries.slice(0, maxCount - 1),
    {
      key: 'remainder',
      title: formatCount(remainder.length, 'other source'),
      wordFraction: sumValues(remainder, 'wordFraction'),
      weightFraction: sumValues(remainder, 'weightFraction'),
    },
  ];
}

export function formatShare(fraction: number): string {
  return fraction < 0.005 ? '<1%' : `${Math.round(fraction * 100)}%`;
}
