import type { Checkpoint } from '../checkpoint';
import type { PageLines, TextLine } from './layout';
import { addToGroup } from './statistics';

const MIN_PAGE_SHARE = 0.6;
// A line on most pages is on some of a few evenly spaced pairs of pages, so only those supply candidates.
const SAMPLE_PAIR_COUNT = 20;
// In ems. "}" or "Example" is on most pages of a manual, but not at one height.
const MAX_BASELINE_SHIFT = 1;

/** Finds the lines that are at the same height on at least 60% of the pages with text, such as a watermark. */
export async function findRepeatedLines(
  allPages: readonly PageLines[],
  checkpoint: Checkpoint,
): Promise<Set<TextLine>> {
  const pages = allPages.filter(({ lines }) => lines.length > 0);
  const minPageCount = Math.max(2, MIN_PAGE_SHARE * pages.length);
  const step = Math.ceil(pages.length / SAMPLE_PAIR_COUNT);
  const samplePages = pages.filter((_, index) => index % step <= 1);
  const candidateTexts = new Set(samplePages.flatMap(getAllLines).map((line) => line.text));

  const linesByText = new Map<string, TextLine[]>();
  for (const page of pages) {
    await checkpoint();
    for (const line of getAllLines(page))
      if (candidateTexts.has(line.text)) addToGroup(linesByText, line.text, line);
  }

  const repeatedLines = new Set<TextLine>();
  for (const lines of linesByText.values()) {
    if (lines.length < minPageCount) continue;
    await checkpoint();
    const groups = groupByHeight(lines).filter(
      (group) => new Set(group.map((line) => line.page)).size >= minPageCount,
    );
    for (const line of groups.flat()) repeatedLines.add(line);
  }
  return repeatedLines;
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
