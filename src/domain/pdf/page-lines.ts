import { cleanLine } from '../text/clean-text';
import type { LayoutPage, PageLines, TextLine } from './layout';
import { getUprightSize, toQuarterTurns } from './page-geometry';
import { UNMAPPED_GLYPH, type PdfLine, type PdfPage } from './pdf-content';
import { RIGHT_TO_LEFT_LETTER } from './scripts';

/** Replaces `UNMAPPED_GLYPH` from here on, because `cleanLine` would remove that. It is a private-use character. */
export const UNKNOWN_GLYPH = '\uE7FF';

// Word marks notes with the Symbol font's asterisk, which it maps into the private use area.
const SYMBOL_FONT_ASTERISK = '\uf02a';
const DIRECTION_SAMPLE_PAGE_COUNT = 50;
// Right-to-left documents quote code and Latin text at length, so a minority of such lines suffices.
const MIN_RIGHT_TO_LEFT_SHARE = 0.3;
// Text that draws at no size is still text, and later stages divide by the size.
const MIN_FONT_SIZE = 0.1;

export function isRightToLeftDocument(pages: readonly PdfPage[]): boolean {
  const step = Math.ceil(pages.length / DIRECTION_SAMPLE_PAGE_COUNT);
  const lines = pages.filter((_, index) => index % step === 0).flatMap((page) => page.lines);
  return (
    lines.filter((line) => RIGHT_TO_LEFT_LETTER.test(line[0])).length > MIN_RIGHT_TO_LEFT_SHARE * lines.length
  );
}

/** Cleans a page's text, turns the page upright and sets its rotated lines aside. */
export function createPageLines(pdfPage: PdfPage, number: number, isMirrored: boolean): PageLines {
  const { bounds, rotation } = pdfPage;
  const characterCounts = [0, 0, 0, 0];
  for (const line of pdfPage.lines) characterCounts[line[7]] += line[0].length;
  const direction = toQuarterTurns(characterCounts.indexOf(Math.max(...characterCounts)));
  const page: LayoutPage = {
    number,
    bounds,
    rotation,
    direction,
    isMirrored,
    ...getUprightSize(bounds, direction),
  };

  const allLines = pdfPage.lines
    .map((line, index) => createTextLine(line, index, page))
    .filter((line) => line.text !== '' && line.text !== UNKNOWN_GLYPH && !isUnprintedHyphen(line));
  return {
    page,
    lines: allLines.filter((line) => line.direction === direction).sort((a, b) => a.baseline - b.baseline),
    sideLines: allLines.filter((line) => line.direction !== direction),
  };
}

/** InDesign can draw an unused discretionary hyphen, without width, after the rest of its line. */
function isUnprintedHyphen({ text, left, right }: TextLine): boolean {
  return text === '-' && left === right;
}

function createTextLine(line: PdfLine, streamIndex: number, page: LayoutPage): TextLine {
  // Indexing is several times faster than destructuring without a JIT.
  const direction = line[7];
  const isMirrored = page.isMirrored && direction === page.direction;
  return {
    text: cleanLineText(line[0]),
    left: isMirrored ? page.width - line[2] : line[1],
    right: isMirrored ? page.width - line[1] : line[2],
    baseline: line[3],
    fontSize: Math.max(line[4], MIN_FONT_SIZE),
    firstWordWidth: line[5],
    style: line[6],
    direction,
    streamIndex,
    page,
  };
}

function cleanLineText(text: string): string {
  const hyphenatedText = text.endsWith('\u00ad') ? `${text.slice(0, -1)}-` : text;
  return cleanLine(
    hyphenatedText.replaceAll(UNMAPPED_GLYPH, UNKNOWN_GLYPH).replaceAll(SYMBOL_FONT_ASTERISK, '*'),
  );
}
