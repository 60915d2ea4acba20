import { deu, eng, fra, ita, nld, por, rus, spa } from 'stopword';
import { foldText } from './words';

const MIN_MATCH_COUNT = 2;

const [ENGLISH_STOP_WORDS, ...OTHER_STOP_LISTS] = [eng, deu, spa, fra, ita, por, nld, rus].map(
  (words) => new Set(words.map(foldText)),
);

/** Returns the stop list with the most distinct matches, or null for English and for too few matches. */
export function selectStopList(foldedWords: readonly string[]): ReadonlySet<string> | null {
  const distinctWords = [...new Set(foldedWords)];
  const countMatches = (list?: Set<string>): number => distinctWords.filter((word) => list?.has(word)).length;
  const matchCounts = OTHER_STOP_LISTS.map(countMatches);
  const bestCount = Math.max(...matchCounts);
  if (bestCount < MIN_MATCH_COUNT || bestCount <= countMatches(ENGLISH_STOP_WORDS)) return null;
  return OTHER_STOP_LISTS[matchCounts.indexOf(bestCount)] ?? null;
}
