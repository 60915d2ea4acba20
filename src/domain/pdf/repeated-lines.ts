import type { Checkpoint } from '../checkpoint';
import type { PageLines, TextLine } from './layout';
import { addToGroup } from './statistics';

const MIN_PAGE_SHARE = 0.6;
// A line on most pages is on many of a few evenly spaced ones, so only those supply candidates.
const SAMPLE_PAGE_COUNT = 21;
// In ems. "}" or "Example" is on most pages of a manual, but not at one height.
const MAX_BASELINE_SHIFT = 1;

/** Finds the lines that are at the same height on at least 60% of the pages with text, such as a watermark. */
export async function findRepeatedLines(
  allPages: readonly PageLines[],
  checkpoint: Checkpoint,
): Promise<Set<TextLine>> {
  const pages = allPages.filter(({ lines }) => lines.length > 0);
  const minPageCount = Math.max(2, MIN_PAGE_SHARE * pages.length);
  const step = Math.ceil(pages.length / SAMPLE_PAGE_COUNT);
  const samplePages = pages.filter((_, index) => index % step <= 1);
  const candidateTexts = new Set(samplePages.flatMap(getAllLines).map((line) => line.text));

  const linesByText = new Map<string, TextLine[]>();
  let lineCount = 0;
  for (const page of pages) {
    await checkpoint();
    lineCount += page.lines.length + page.sideLines.length;
    for (const line of getAllLines(page))
      if (candidateTexts.has(line.text)) addToGroup(linesByText, line.text, line);
  }
  const repeatedLines = [...linesByText.values()]
    .filter((lines) => lines.length >= minPageCount)
    .flatMap(groupByHeight)
    .filter((lines) => new Set(lines.map((line) => line.page)).size >= minPageCount)
    .flat();
  // Identical pages are copies of the body, not headers.
  return new Set(repeatedLines.length < lineCount ? repeatedLines : []);
}

function getAllLines({ lines, sideLines }: PageLines): TextLine[] {
  return lines.concat(sideLines);
}

function groupByHeight(lines: TextLine[]): TextLine[][] {
  const groups: TextLine[][] = [];
  for (const line of lines.sort((a, b) => a.baseline - b.baseline)) {
    const group = groups.at(-1);
    if (group && line.baseline - group[0].baseline <= MAX_BASELINE_SHIFT * line.fontSize) group.push(line);
    else groups.push([line]);
  }
  return groups;
}
