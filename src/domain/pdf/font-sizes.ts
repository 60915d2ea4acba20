import type { Checkpoint } from '../checkpoint';
import type { PageLines, TextLine } from './layout';
import { LINE_STYLE } from './pdf-content';
import { addCount, getMostFrequent } from './statistics';

export interface BodyFont {
  size: number;
  /** Whether the body is set in a monospace font, which then does not indicate code. */
  isMonospace: boolean;
  /** Whether sizes are estimates that differ from line to line, as in an OCR text layer. */
  isEstimated: boolean;
}

// Sizes that differ by less than this fraction are the same size.
const SIZE_TOLERANCE = 0.04;
// Typeset lines share a few exact sizes. Estimated sizes spread so widely that the commonest has less than this share.
const MAX_ESTIMATED_SIZE_SHARE = 0.2;
const MIN_ESTIMATED_SIZE_COUNT = 12;
// OCR sizes a word by its ink, so a body word without ascenders is far smaller than its neighbors.
const MAX_ESTIMATED_BODY_RATIO = 1.45;
const MIN_MONOSPACE_BODY_SHARE = 0.85;
// Code, table cells and captions can outnumber prose, but their lines are shorter.
const MIN_PROSE_LINE_LENGTH = 30;

export function isSameSize(firstSize: number, secondSize: number): boolean {
  return Math.abs(firstSize - secondSize) <= SIZE_TOLERANCE * Math.max(firstSize, secondSize);
}

export function isLargerSize(size: number, referenceSize: number): boolean {
  return size > referenceSize && !isSameSize(size, referenceSize);
}

export async function findBodyFont(pages: readonly PageLines[], checkpoint: Checkpoint): Promise<BodyFont> {
  const weightsBySize = new Map<number, number>();
  let totalWeight = 0;
  let characterCount = 0;
  let monospaceCount = 0;
  for (const { lines } of pages) {
    await checkpoint();
    for (const { text, fontSize, style } of lines) {
      const isMonospace = (style & LINE_STYLE.monospace) !== 0;
      const weight = (isMonospace ? 0.1 : 1) * (text.length >= MIN_PROSE_LINE_LENGTH ? 1 : 0.3) * text.length;
      addCount(weightsBySize, fontSize, weight);
      totalWeight += weight;
      characterCount += text.length;
      if (isMonospace) monospaceCount += text.length;
    }
  }
  const size = getMostFrequent(weightsBySize) ?? 1;
  return {
    size,
    isMonospace: monospaceCount > MIN_MONOSPACE_BODY_SHARE * characterCount,
    isEstimated:
      weightsBySize.size >= MIN_ESTIMATED_SIZE_COUNT &&
      (weightsBySize.get(size) ?? 0) < MAX_ESTIMATED_SIZE_SHARE * totalWeight,
  };
}

/** Removes the differences between lines that carry no meaning in a document with this body font. */
export function normalizeFonts(pageLines: PageLines, bodyFont: BodyFont): PageLines {
  if (!bodyFont.isEstimated && !bodyFont.isMonospace) return pageLines;
  const normalizeLine = (line: TextLine): TextLine => ({
    ...line,
    fontSize:
      bodyFont.isEstimated && isEstimatedBodySize(line, bodyFont.size) ? bodyFont.size : line.fontSize,
    style: bodyFont.isMonospace ? line.style & ~LINE_STYLE.monospace : line.style,
  });
  return { ...pageLines, lines: pageLines.lines.map(normalizeLine) };
}

/** The words beside a drop cap get its height, so running text is body text at any size. */
function isEstimatedBodySize({ text, fontSize }: TextLine, bodySize: number): boolean {
  return fontSize < MAX_ESTIMATED_BODY_RATIO * bodySize || /^\p{Ll}|\p{Ll}{4} \p{Ll}+ \p{Ll}/u.test(text);
}
