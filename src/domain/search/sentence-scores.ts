import type { TokenizedText } from '../embedding/embedder';
import { countTerms } from '../embedding/term-encoder';
import { findSentenceRanges } from '../text/sentences';

/** Returns the sentences of a chunk's text, with whitespace as in the text. None spans two paragraphs. */
export function splitSentences(chunkText: string): string[] {
  return chunkText
    .split('\n\n')
    .flatMap((paragraph) =>
      findSentenceRanges(paragraph).map(({ start, end }) => paragraph.slice(start, end).trim()),
    );
}

/** Scores each sentence by the distinct `queryTerms` in it. A term counts for less the more sentences have it. */
export function scoreTermOverlap(
  sentences: readonly TokenizedText[],
  queryTerms: ReadonlySet<string>,
): number[] {
  const matchedTerms = sentences.map(({ terms }) => [
    ...new Set(terms.filter((term) => queryTerms.has(term))),
  ]);
  const sentenceCounts = countTerms(matchedTerms.flat());
  const getTermWeight = (term: string): number =>
    Math.log(1 + sentences.length / (sentenceCounts.get(term) ?? 1));
  return matchedTerms.map((terms) => terms.reduce((sum, term) => sum + getTermWeight(term), 0));
}

/** Returns the index of the first highest score, or 0 if there is no score. */
export function findBestIndex(scores: readonly number[]): number {
  return scores.reduce((bestIndex, score, index) => (score > scores[bestIndex] ? index : bestIndex), 0);
}
