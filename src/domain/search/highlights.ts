import { eng } from 'stopword';
import type { TokenizedText } from '../embedding/embedder';
import { findTerms, tokenizeText } from '../embedding/tokenizer';
import type { TextRange } from '../text/sentences';
import { selectKeywords } from './keywords';

// Common in questions, and missing from the `stopword` package's English list.
const QUESTION_WORDS = 'why when whom whose does so few any its she may shall';
const FUNCTION_TERMS = new Set(tokenizeText(`${eng.join(' ')} ${QUESTION_WORDS}`).terms);

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Returns the query's terms without function words and single characters, unless it has only those. */
export function selectHighlightTerms(query: TokenizedText): Set<string> {
  const contentTerms = selectKeywords(query).filter((term) => term.length > 1 && !FUNCTION_TERMS.has(term));
  return new Set(contentTerms.length > 0 ? contentTerms : query.terms);
}

/** Returns the ranges of `terms` in `text`, ascending. Overlapping ranges, as of CJK bigrams, are merged. */
export function findHighlightRanges(text: string, terms: ReadonlySet<string>): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { term, start, end } of findTerms(text)) {
    if (!terms.has(term)) continue;
    const previous = ranges.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
}

/** Splits `text` into segments that concatenate to it, with each occurrence of `terms` highlighted. */
export function highlightTerms(text: string, terms: ReadonlySet<string>): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findHighlightRanges(text, terms)) {
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}
