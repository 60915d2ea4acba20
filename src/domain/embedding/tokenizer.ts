import type { TokenizedText } from './embedder';
import { memoizeBounded } from './memoize-bounded';
import { selectStopList } from './stop-words';
import { foldText, splitWords, stemWord } from './words';

// Splits at ASCII separators only, which is fast without a JIT. The Unicode rules run once for each distinct run.
const RUN_PATTERN = /[0-9A-Za-z\u0080-\uffff]+/g;
const MAX_CACHED_RUN_COUNT = 50_000;

interface Token {
  word: string;
  term: string;
}

export interface TermMatch {
  term: string;
  start: number;
  /** Exclusive. */
  end: number;
}

const getTokens = memoizeBounded(
  (run): Token[] => splitWords(foldText(run)).map(({ word }) => ({ word, term: stemWord(word) })),
  MAX_CACHED_RUN_COUNT,
);

/** Returns the terms of `text`, without the stop words of a detected language other than English. */
export function tokenizeText(text: string): TokenizedText {
  const tokens = (text.match(RUN_PATTERN) ?? []).flatMap(getTokens);
  const stopList = selectStopList(tokens.map(({ word }) => word));
  return { terms: tokens.filter(({ word }) => !stopList?.has(word)).map(({ term }) => term) };
}

/** Returns every term of `text`, stop words included, with its offsets. Bigrams overlap their neighbors. */
export function findTerms(text: string): TermMatch[] {
  return [...text.matchAll(/[\p{L}\p{N}\p{M}]+/gu)].flatMap(({ 0: run, index }) => {
    const foldedRun = foldText(run);
    // Where folding changes the length, as for a ligature, each term takes the range of the whole run.
    const hasSameOffsets = foldedRun.length === run.length;
    return splitWords(foldedRun).map(({ word, start }) => ({
      term: stemWord(word),
      start: hasSameOffsets ? index + start : index,
      end: hasSameOffsets ? index + start + word.length : index + run.length,
    }));
  });
}
