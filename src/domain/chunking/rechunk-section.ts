import type { Checkpoint } from '../checkpoint';
import type { ParsedParagraph, TextPosition } from '../parsed-document';
import { getSpanRows, type CuratedSpan } from './chunk-content';
import { chunkParagraphs } from './chunk-paragraphs';
import type { ChunkRange } from './chunk-range';
import type { PageBreak, ParagraphRow } from './paragraph-row';

interface CuratedSection {
  rows: ParagraphRow[];
  spans: CuratedSpan[];
}

/** Joins neighbouring spans that are both excluded or both included. */
function mergeSpansByExclusion(spans: readonly CuratedSpan[]): CuratedSpan[] {
  const runs: CuratedSpan[] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run?.excluded === span.excluded) run.lastParagraphOrdinal = span.lastParagraphOrdinal;
    else runs.push({ ...span });
  }
  return runs;
}

function getPageStarts({ page, pageLabel, pageBreaks }: ParagraphRow): PageBreak[] {
  return page === null || pageLabel === null
    ? []
    : [{ textOffset: 0, page, label: pageLabel }, ...pageBreaks];
}

function getPageLabels(rows: readonly ParagraphRow[]): string[] {
  const pageLabels: string[] = [];
  for (const { page, label } of rows.flatMap(getPageStarts)) pageLabels[page - 1] = label;
  return pageLabels;
}

/** Rows store no line positions, so the text of a page maps to all of the row's regions on that page. */
function getPositions(row: ParagraphRow, rowOffset: number): TextPosition[] {
  return getPageStarts(row).flatMap(({ textOffset, page }) => {
    const boxes = row.regions.filter((region) => region.page === page).map((region) => region.box);
    return (boxes.length > 0 ? boxes : [null]).map((box) => ({
      textOffset: rowOffset + textOffset,
      page,
      box,
    }));
  });
}

function joinContinuationRows(rows: readonly ParagraphRow[]): ParsedParagraph[] {
  const paragraphs: ParsedParagraph[] = [];
  for (const row of rows) {
    const paragraph = paragraphs.at(-1);
    if (paragraph && row.isContinuation) {
      paragraph.positions.push(...getPositions(row, paragraph.text.length + row.separator.length));
      paragraph.text += row.separator + row.text;
    } else {
      paragraphs.push({ text: row.text, isSubheading: row.isSubheading, positions: getPositions(row, 0) });
    }
  }
  return paragraphs;
}

/** Chunks a stored section again with `range`. Excluded and included text never share a chunk. */
export async function rechunkSection(
  section: CuratedSection,
  range: ChunkRange,
  checkpoint: Checkpoint,
): Promise<CuratedSection> {
  const pageLabels = getPageLabels(section.rows);
  const result: CuratedSection = { rows: [], spans: [] };
  for (const run of mergeSpansByExclusion(section.spans)) {
    const runRows = getSpanRows(section.rows, run);
    const { rows, spans } = await chunkParagraphs(
      joinContinuationRows(runRows),
      range,
      pageLabels,
      checkpoint,
    );
    // A run can begin in the middle of a split paragraph.
    rows[0].isContinuation = runRows[0].isContinuation;
    rows[0].separator = runRows[0].separator;

    const ordinalOffset = result.rows.length;
    for (const row of rows) result.rows.push(row);
    for (const span of spans) {
      result.spans.push({
        firstParagraphOrdinal: ordinalOffset + span.firstParagraphOrdinal,
        lastParagraphOrdinal: ordinalOffset + span.lastParagraphOrdinal,
        excluded: run.excluded,
      });
    }
  }
  return result;
}
