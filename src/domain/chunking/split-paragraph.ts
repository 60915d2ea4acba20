import { findSentenceRanges, type TextRange } from '../text/sentences';
import { countWords, sumWordCounts } from '../text/word-count';

export interface ParagraphPart extends TextRange {
  wordCount: number;
}

/** Joins consecutive sentences for as long as `canAppend` allows. */
function groupSentences(
  sentences: readonly ParagraphPart[],
  canAppend: (part: ParagraphPart, sentence: ParagraphPart) => boolean,
  onPartClosed?: (part: ParagraphPart) => void,
): ParagraphPart[] {
  const parts: ParagraphPart[] = [];
  for (const sentence of sentences) {
    const part = parts.at(-1);
    if (part && canAppend(part, sentence)) {
      part.end = sentence.end;
      part.wordCount += sentence.wordCount;
    } else {
      if (part) onPartClosed?.(part);
      parts.push({ ...sentence });
    }
  }
  return parts;
}

/**
 * Splits `text` at sentence ends into parts of similar length and at most `maxWordCount` words.
 * A sentence above `maxWordCount` is a part of its own.
 */
export function splitParagraph(text: string, maxWordCount: number): ParagraphPart[] {
  const sentences = findSentenceRanges(text).map(({ start, end }) => ({
    start,
    end,
    wordCount: countWords(text.slice(start, end)),
  }));
  const isWithinMaximum = (part: ParagraphPart, sentence: ParagraphPart): boolean =>
    part.wordCount + sentence.wordCount <= maxWordCount;

  // Filling every part gives the fewest parts but a short last one. The second pass evens them out.
  let remainingPartCount = groupSentences(sentences, isWithinMaximum).length;
  let remainingWordCount = sumWordCounts(sentences);
  return groupSentences(
    sentences,
    (part, sentence) =>
      isWithinMaximum(part, sentence) &&
      part.wordCount + sentence.wordCount / 2 <= remainingWordCount / remainingPartCount,
    (part) => {
      remainingWordCount -= part.wordCount;
      remainingPartCount = Math.max(remainingPartCount - 1, Math.ceil(remainingWordCount / maxWordCount), 1);
    },
  );
}
