import type { Checkpoint } from '../checkpoint';
import type { BodyFont } from './font-sizes';
import type { PageLines, TextLine } from './layout';
import { mapPages } from './checkpoints';
import { parsePageNumber } from './page-numbers';
import { findRepeatedLines } from './repeated-lines';
import { findRunningLines } from './running-lines';

/** A page whose margin lines are out of `lines` and `sideLines`. */
interface SeparatedPage extends PageLines {
  headerLines: TextLine[];
  pageNumberLines: TextLine[];
}

export interface MarginOptions {
  stripHeaders: boolean;
  stripPageNumbers: boolean;
}

export interface RecurringLine {
  text: string;
  pageCount: number;
}

/** Separates the running headers, footers and page numbers of each page from its body. */
export async function separateMargins(
  pages: readonly PageLines[],
  bodyFont: BodyFont,
  checkpoint: Checkpoint,
): Promise<SeparatedPage[]> {
  const runningLines = await findRunningLines(pages, bodyFont, checkpoint);
  const repeatedLines = await findRepeatedLines(pages, checkpoint);
  const separatedPages = await mapPages(pages, checkpoint, (page, pageIndex) => {
    const pageRunningLines = new Set(runningLines[pageIndex]);
    return separatePage(page, (line) => repeatedLines.has(line) || pageRunningLines.has(line));
  });
  // If nothing is left, the pages are copies of one text and have no headers.
  return separatedPages.some(({ lines }) => lines.length > 0)
    ? separatedPages
    : pages.map((page) => separatePage(page, () => false));
}

function separatePage(
  { page, lines, sideLines }: PageLines,
  isMarginLine: (line: TextLine) => boolean,
): SeparatedPage {
  const marginLines = lines.concat(sideLines).filter(isMarginLine);
  return {
    page,
    lines: lines.filter((line) => !isMarginLine(line)),
    sideLines: sideLines.filter((line) => !isMarginLine(line)),
    headerLines: marginLines.filter((line) => parsePageNumber(line.text) === null),
    pageNumberLines: marginLines.filter((line) => parsePageNumber(line.text) !== null),
  };
}

/** Puts back, as side lines, the margin lines that `options` keep. There they interrupt no paragraph. */
export function restoreMargins(separatedPage: SeparatedPage, options: MarginOptions): PageLines {
  const { page, lines, sideLines, headerLines, pageNumberLines } = separatedPage;
  return {
    page,
    lines,
    sideLines: sideLines.concat(
      options.stripHeaders ? [] : headerLines,
      options.stripPageNumbers ? [] : pageNumberLines,
    ),
  };
}

/** Lists the headers that differ by more than their digits, most frequent first. */
export async function summarizeHeaders(
  pages: readonly SeparatedPage[],
  checkpoint: Checkpoint,
): Promise<RecurringLine[]> {
  const summariesByKey = new Map<string, RecurringLine>();
  for (const { headerLines } of pages) {
    await checkpoint();
    const textsByKey = new Map(headerLines.map(({ text }) => [text.replace(/\d+/g, ''), text]));
    textsByKey.forEach((text, key) => {
      const summary = summariesByKey.get(key) ?? { text, pageCount: 0 };
      summariesByKey.set(key, { ...summary, pageCount: summary.pageCount + 1 });
    });
  }
  return [...summariesByKey.values()].sort((a, b) => b.pageCount - a.pageCount);
}
