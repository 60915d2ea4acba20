import { formatPageLocator } from '../text/locator';
import { sumWordCounts } from '../text/word-count';
import type { ParagraphRow } from './paragraph-row';

/** The paragraph rows of one chunk, both ends inclusive. */
export interface ChunkSpan {
  firstParagraphOrdinal: number;
  lastParagraphOrdinal: number;
}

export interface CuratedSpan extends ChunkSpan {
  excluded: boolean;
}

export interface ChunkContent extends ChunkSpan {
  text: string;
  wordCount: number;
  locator: string;
}

/** The columns that a chunk's content is derived from. */
export type ContentRow = Omit<ParagraphRow, 'pageBreaks' | 'regions'>;

const PARAGRAPH_SEPARATOR = '\n\n';

export function getSpanRows<Row>(rows: readonly Row[], span: ChunkSpan): Row[] {
  return rows.slice(span.firstParagraphOrdinal, span.lastParagraphOrdinal + 1);
}

/** A footnote follows the paragraph that it interrupted, so the last row does not always end on the last page. */
export function getChunkLocator(rows: readonly ContentRow[], sectionLocator: string): string {
  let first: { page: number; label: string } | undefined;
  let last: typeof first;
  for (const { page, endPage, pageLabel, endPageLabel } of rows) {
    if (page === null || endPage === null || pageLabel === null || endPageLabel === null) continue;
    if (!first || page < first.page) first = { page, label: pageLabel };
    if (!last || endPage > last.page) last = { page: endPage, label: endPageLabel };
  }
  return first && last ? formatPageLocator(first.label, last.label) : sectionLocator;
}

export function getChunkContent(
  sectionRows: readonly ContentRow[],
  span: ChunkSpan,
  sectionLocator: string,
): ChunkContent {
  const rows = getSpanRows(sectionRows, span);
  const texts = rows.map((row, index) =>
    index === 0 ? row.text : (row.isContinuation ? row.separator : PARAGRAPH_SEPARATOR) + row.text,
  );
  return {
    firstParagraphOrdinal: span.firstParagraphOrdinal,
    lastParagraphOrdinal: span.lastParagraphOrdinal,
    text: texts.join(''),
    wordCount: sumWordCounts(rows),
    locator: getChunkLocator(rows, sectionLocator),
  };
}
