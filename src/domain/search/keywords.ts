import type { TokenizedText } from '../embedding/embedder';

// Lucene's English stop words. Porter2 leaves each of them unchanged, so they are also their own stems.
const STOP_WORDS = new Set(
  'a an and are as at be but by for if in into is it no not of on or such that the their then there these they this to was will with'.split(
    ' ',
  ),
);

/** Returns the terms that the keyword index stores and that BM25 counts, in text order. */
export function selectKeywords({ terms }: TokenizedText): string[] {
  return terms.filter((term) => !STOP_WORDS.has(term));
}
