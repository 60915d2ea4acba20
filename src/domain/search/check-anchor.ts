import { findBestIndex } from './sentence-scores';

// A shorter sentence, such as "See above.", is likely to occur in other chunks too.
const MIN_ANCHOR_LENGTH = 40;

interface CheckAnchor {
  sourceId: string;
  anchorText: string;
}

/**
 * Returns the sentence that identifies a passage: the best-scoring one of sufficient length, else the longest.
 * No chunk boundary falls inside a sentence, so one chunk contains it after any boundary edit or re-extraction.
 */
export function selectAnchorText(sentences: readonly string[], scores: readonly number[]): string {
  const hasLongSentence = sentences.some((sentence) => sentence.length >= MIN_ANCHOR_LENGTH);
  const anchorScores = sentences.map(({ length }, index) => {
    if (!hasLongSentence) return length;
    return length >= MIN_ANCHOR_LENGTH ? scores[index] : -Infinity;
  });
  return sentences[findBestIndex(anchorScores)];
}

export function containsAnchor(
  chunk: { source: { id: string }; text: string },
  anchor: CheckAnchor,
): boolean {
  return chunk.source.id === anchor.sourceId && chunk.text.includes(anchor.anchorText);
}
