import { cleanLine } from '../text/clean-text';
import { findHighlightRanges, highlightTerms, type TextSegment } from './highlights';

// About four lines of a result card.
const MAX_SNIPPET_LENGTH = 150;
// A shorter sentence is followed by the next ones, for context.
const MIN_SNIPPET_LENGTH = 90;
// The text that is kept before a highlight when the start of the sentence is cut.
const LEAD_LENGTH = 30;
// Bounds the search for highlights in text without sentence ends.
const MAX_SCANNED_LENGTH = 3_000;
// A cut moves at most this far to reach a space. Text without spaces is cut between characters.
const MAX_WORD_LENGTH = 20;
const ELLIPSIS = '…';
// Chinese and Japanese put no space between sentences.
const FULL_WIDTH_END = /[。！？」』]$/;

/** Returns the offset of the nearest word start at or before `offset`. */
function findCutOffset(text: string, offset: number): number {
  if (offset <= 0) return 0;
  if (offset >= text.length) return text.length;
  const wordStart = text.lastIndexOf(' ', offset) + 1;
  if (offset - wordStart <= MAX_WORD_LENGTH) return wordStart;
  return /[\udc00-\udfff]/.test(text[offset]) ? offset - 1 : offset;
}

function sliceWithEllipses(text: string, start: number, end: number): string {
  return (start > 0 ? ELLIPSIS : '') + text.slice(start, end).trim() + (end < text.length ? ELLIPSIS : '');
}

/** Returns the start of the window that holds the most highlights, preferring the start of `text`. */
function findWindowStart(text: string, terms: ReadonlySet<string>): number {
  if (text.length <= MAX_SNIPPET_LENGTH) return 0;
  const ranges = findHighlightRanges(text.slice(0, MAX_SCANNED_LENGTH), terms);
  const countHighlights = (windowStart: number): number =>
    ranges.filter(({ start, end }) => start >= windowStart && end < windowStart + MAX_SNIPPET_LENGTH).length;
  const lastStart = text.length - MIN_SNIPPET_LENGTH;
  return ranges
    .map(({ start }) => findCutOffset(text, Math.min(start - LEAD_LENGTH, lastStart)))
    .reduce((best, start) => (countHighlights(start) > countHighlights(best) ? start : best), 0);
}

/** Returns a few lines of text from the sentence at `bestIndex`, with `terms` highlighted. */
export function createSnippet(
  sentences: readonly string[],
  bestIndex: number,
  terms: ReadonlySet<string>,
): TextSegment[] {
  let text = '';
  for (let index = bestIndex; index < sentences.length && text.length < MIN_SNIPPET_LENGTH; index++) {
    const separator = FULL_WIDTH_END.test(text) ? '' : ' ';
    text = cleanLine(text + separator + sentences[index]);
  }
  const start = findWindowStart(text, terms);
  const end = findCutOffset(text, start + MAX_SNIPPET_LENGTH);
  return highlightTerms(sliceWithEllipses(text, start, end), terms);
}

/** Returns about the first `length` characters of `text`, on one line. */
export function getLeadingExcerpt(text: string, length: number): string {
  const line = cleanLine(text);
  return sliceWithEllipses(line, 0, findCutOffset(line, length));
}

/** Returns about the last `length` characters of `text`, on one line. */
export function getTrailingExcerpt(text: string, length: number): string {
  const line = cleanLine(text);
  return sliceWithEllipses(line, findCutOffset(line, line.length - length), line.length);
}
