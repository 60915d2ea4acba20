import type { PageBox, PageRegion, ParsedParagraph, TextPosition } from '../parsed-document';
import type { ParagraphPart } from './split-paragraph';

/** The start of a page within a row's text. */
export interface PageBreak {
  textOffset: number;
  page: number;
  label: string;
}

/** A whole paragraph, or one sentence-aligned part of a paragraph above chunkMaxWords. */
export interface ParagraphRow {
  text: string;
  wordCount: number;
  isSubheading: boolean;
  isContinuation: boolean;
  separator: string;
  page: number | null;
  endPage: number | null;
  pageLabel: string | null;
  endPageLabel: string | null;
  pageBreaks: PageBreak[];
  regions: PageRegion[];
}

// Three decimals are under one point on an A4 page, and keep the stored JSON short.
const BOX_PRECISION = 1000;

/** Returns the positions that cover any of the text from `start` to `end`. */
function slicePositions(positions: readonly TextPosition[], start: number, end: number): TextPosition[] {
  const firstOffset = positions.findLast((position) => position.textOffset <= start)?.textOffset ?? 0;
  return positions.filter(({ textOffset }) => textOffset >= firstOffset && textOffset < end);
}

function isSameColumn(region: PageBox, line: PageBox): boolean {
  return line[0] < region[2] && line[2] > region[0] && line[3] > region[1];
}

function mergeIntoRegions(positions: readonly TextPosition[]): PageRegion[] {
  const regions: { page: number; box: [number, number, number, number] }[] = [];
  for (const { page, box } of positions) {
    if (box === null) continue;
    const region = regions.at(-1);
    if (region?.page === page && isSameColumn(region.box, box)) {
      region.box[0] = Math.min(region.box[0], box[0]);
      region.box[1] = Math.min(region.box[1], box[1]);
      region.box[2] = Math.max(region.box[2], box[2]);
      region.box[3] = Math.max(region.box[3], box[3]);
    } else {
      regions.push({ page, box: [box[0], box[1], box[2], box[3]] });
    }
  }
  for (const { box } of regions) {
    for (let edge = 0; edge < box.length; edge++)
      box[edge] = Math.round(box[edge] * BOX_PRECISION) / BOX_PRECISION;
  }
  return regions;
}

/** Falls back to the physical page number for a page without a printed label. */
function getPageLabel(page: number, pageLabels: readonly string[]): string {
  return pageLabels[page - 1] || String(page);
}

function findPageBreaks(
  positions: readonly TextPosition[],
  start: number,
  pageLabels: readonly string[],
): PageBreak[] {
  const pageBreaks: PageBreak[] = [];
  for (let index = 1; index < positions.length; index++) {
    const { page, textOffset } = positions[index];
    if (page !== positions[index - 1].page) {
      pageBreaks.push({ textOffset: textOffset - start, page, label: getPageLabel(page, pageLabels) });
    }
  }
  return pageBreaks;
}

/** Returns a row for each of `parts`, with the pages and regions of that part alone. */
export function createParagraphRows(
  paragraph: ParsedParagraph,
  parts: readonly ParagraphPart[],
  pageLabels: readonly string[],
): ParagraphRow[] {
  const isWhole = parts.length === 1;
  return parts.map(({ start, end, wordCount }, index) => {
    const positions = isWhole ? paragraph.positions : slicePositions(paragraph.positions, start, end);
    const page = positions[0]?.page ?? null;
    const endPage = positions.at(-1)?.page ?? null;
    return {
      text: paragraph.text.slice(start, end),
      wordCount,
      isSubheading: isWhole && paragraph.isSubheading,
      isContinuation: index > 0,
      separator: index > 0 ? paragraph.text.slice(parts[index - 1].end, start) : '',
      page,
      endPage,
      pageLabel: page === null ? null : getPageLabel(page, pageLabels),
      endPageLabel: endPage === null ? null : getPageLabel(endPage, pageLabels),
      pageBreaks: findPageBreaks(positions, start, pageLabels),
      regions: mergeIntoRegions(positions),
    };
  });
}
