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

export function countKeywords(text: TokenizedText): Map<string, number> {
  const frequencies = new Map<string, number>();
  for (const keyword of selectKeywords(text)) frequencies.set(keyword, (frequencies.get(keyword) ?? 0) + 1);
  return frequencies;
}
