import type { TextLine } from './layout';
import { parsePageNumber } from './page-numbers';
import { groupByBaseline } from './rows';
import { endsSentence } from './text-patterns';

/** One of the outermost rows of a page, where headers, footers and page numbers are. */
export interface EdgeRow {
  /** From left to right. */
  lines: TextLine[];
  /** The row's `getRecurrenceKey`. */
  key: string;
  /** The lines that hold only a number in the form of a page number. */
  numberLines: TextLine[];
  /** Printed minus physical page number, for each number that may be the page's. Page numbers keep it constant. */
  pageNumberOffsets: number[];
  /** Whether white space separates the row from the next row inward. */
  isDetached: boolean;
  isOutermost: boolean;
}

interface PageEdges {
  /** Each from the edge inward. */
  top: EdgeRow[];
  bottom: EdgeRow[];
}

const MAX_EDGE_ROW_COUNT = 4;
// As a fraction of the page height. A small page printed on large paper has its footer this far from the edge.
const MAX_EDGE_DEPTH = 0.25;
// In ems between baselines. A pitch between the two values is the body's own if the next row repeats it.
const MIN_DETACHED_PITCH = 1.55;
const WIDE_PITCH = 2.2;
const PITCH_TOLERANCE = 0.2;
const NUMBER = /\p{Nd}+|^[ivxlc]+\b|\b[ivxlc]+$/gu;
// OCR reads dust as punctuation.
const SPECK = /^[^\p{L}\p{N}]{1,2}$/u;

/** Returns the text without its numbers, which change from page to page, and its punctuation, which OCR varies. */
export function getRecurrenceKey(text: string): string {
  return text
    .toLowerCase()
    .replace(NUMBER, '')
    .replace(/\P{L}+/gu, '');
}

/** Returns the distance from the nearer of the top and bottom edges, as a fraction of the page height. */
export function getEdgeDepth({ baseline, page }: TextLine): number {
  return Math.min(baseline, page.height - baseline) / page.height;
}

export function isInTopHalf({ baseline, page }: TextLine): boolean {
  return baseline < page.height / 2;
}

/** Returns the offset of the number in `text` from the physical page of `line`; null if `text` is no page number. */
export function getPageNumberOffset(line: TextLine, text = line.text): number | null {
  const pageNumber = parsePageNumber(text);
  return pageNumber === null ? null : pageNumber - line.page.number;
}

/** `lines` are those of one page, from top to bottom. */
export function findPageEdges(lines: readonly TextLine[]): PageEdges {
  const rows = groupByBaseline(lines).filter(
    (row) => row.length > 1 || row[0].text.length > 2 || !SPECK.test(row[0].text),
  );
  const top = createEdgeRows(rows, true);
  return { top, bottom: createEdgeRows(rows.reverse(), false) };
}

function createEdgeRows(rowsFromEdge: TextLine[][], isTop: boolean): EdgeRow[] {
  return rowsFromEdge
    .slice(0, MAX_EDGE_ROW_COUNT)
    .filter(([line]) => getEdgeDepth(line) < MAX_EDGE_DEPTH && isInTopHalf(line) === isTop)
    .map((lines, index) =>
      createEdgeRow(
        lines,
        isDetachedRow(rowsFromEdge.slice(index, index + 3).map(([line]) => line)),
        index === 0,
      ),
    );
}

/** Takes the first lines of a row and of the two rows inward of it. */
function isDetachedRow([line, innerLine, nextInnerLine]: TextLine[]): boolean {
  if (!innerLine) return true;
  const pitch = Math.abs(innerLine.baseline - line.baseline);
  const innerPitch = nextInnerLine ? Math.abs(nextInnerLine.baseline - innerLine.baseline) : 0;
  const em = Math.min(line.fontSize, innerLine.fontSize);
  return (
    pitch >= WIDE_PITCH * em ||
    (pitch >= MIN_DETACHED_PITCH * em && Math.abs(pitch - innerPitch) > PITCH_TOLERANCE * em)
  );
}

function createEdgeRow(lines: TextLine[], isDetached: boolean, isOutermost: boolean): EdgeRow {
  const [firstLine] = lines;
  const numberLines = lines.filter((line) => parsePageNumber(line.text) !== null);
  const numberTexts = numberLines.map((line) => line.text);
  const lastText = lines[lines.length - 1].text;
  // A header can hold its page number at either end; a footnote, which starts with a number too, is a sentence or a link.
  if (isDetached && !endsSentence(lastText) && !lastText.includes('://')) {
    numberTexts.push(firstLine.text.split(' ', 1)[0], lastText.slice(lastText.lastIndexOf(' ') + 1));
  }
  return {
    lines,
    key: lines.map((line) => getRecurrenceKey(line.text)).join(''),
    numberLines,
    pageNumberOffsets: numberTexts
      .map((text) => getPageNumberOffset(firstLine, text))
      .filter((offset) => offset !== null),
    isDetached,
    isOutermost,
  };
}
