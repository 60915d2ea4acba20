import type { TokenizedText } from './embedder';
import { memoizeBounded } from './memoize-bounded';
import { foldText, splitWords, stemWord } from './words';

// A run cannot start with a mark, such as the variation selector of an emoji.
// Subscript digits belong to a word (H₂O). Superscript digits are note markers, and separate words.
const RUN_PATTERN = /[\p{L}\p{Nd}\p{Nl}][\p{L}\p{M}\p{Nd}\p{Nl}₀-₉]*/gu;
// Splits at ASCII separators only, which is fast without a JIT. A segment holds whole runs.
const SEGMENT_PATTERN = /[0-9A-Za-z\u0080-\uffff]+/g;
const ASCII_WORD_PATTERN = /^[0-9A-Za-z]+$/;
const MAX_CACHED_SEGMENT_COUNT = 50_000;
// Longer segments, such as Chinese paragraphs, rarely repeat and would make the cache large.
const MAX_CACHED_SEGMENT_LENGTH = 24;

export interface TermMatch {
  term: string;
  start: number;
  /** Exclusive. */
  end: number;
}

/** The common case needs no Unicode normalization, which is slow on Hermes. */
function getAsciiTerm(word: string): string {
  return stemWord(word.toLowerCase());
}

function findRunTerms(run: string, runStart: number): TermMatch[] {
  const runRange = { start: runStart, end: runStart + run.length };
  if (ASCII_WORD_PATTERN.test(run)) return [{ term: getAsciiTerm(run), ...runRange }];
  const foldedRun = foldText(run);
  return splitWords(foldedRun).map(({ word, start }) => {
    const wordRange = { start: runStart + start, end: runStart + start + word.length };
    // Where folding changes the length, as for a ligature, offsets within the run are unknown.
    return { term: stemWord(word), ...(foldedRun.length === run.length ? wordRange : runRange) };
  });
}

/** Returns the terms of `text` in order, with their offsets in `text`. Bigrams overlap their neighbors. */
export function findTerms(text: string): TermMatch[] {
  return [...text.matchAll(RUN_PATTERN)].flatMap((match) => findRunTerms(match[0], match.index));
}

function getTerms(segment: string): string[] {
  if (ASCII_WORD_PATTERN.test(segment)) return [getAsciiTerm(segment)];
  return findTerms(segment).map(({ term }) => term);
}

const getCachedTerms = memoizeBounded(getTerms, MAX_CACHED_SEGMENT_COUNT);

/** Returns the same terms as `findTerms`, without offsets and several times faster. */
export function tokenizeText(text: string): TokenizedText {
  const terms: string[] = [];
  for (const segment of text.match(SEGMENT_PATTERN) ?? []) {
    const isCacheable = segment.length <= MAX_CACHED_SEGMENT_LENGTH;
    for (const term of isCacheable ? getCachedTerms(segment) : getTerms(segment)) terms.push(term);
  }
  return { terms };
}
