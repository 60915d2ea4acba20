import { cleanLine } from '../text/clean-text';
import { parsePageNumber } from './page-numbers';

/** The lines that were recognized as one page's printed number. */
type PageNumberLines = readonly { text: string }[];

function countMatchingPages(labels: readonly string[], linesByPage: readonly PageNumberLines[]): number {
  return labels.filter((label, pageIndex) =>
    linesByPage[pageIndex].some(({ text }) => parsePageNumber(text) === parsePageNumber(label)),
  ).length;
}

/**
 * Returns the PDF's label for each page, or the physical page number where it has none. Labels that the print
 * contradicts are ignored: a publisher can remove a cover sheet and leave every label off by one.
 */
export function resolvePageLabels(
  statedLabels: readonly string[],
  linesByPage: readonly PageNumberLines[],
): string[] {
  const physicalLabels = linesByPage.map((_, pageIndex) => String(pageIndex + 1));
  const labels = physicalLabels.map((label, pageIndex) => cleanLine(statedLabels[pageIndex] ?? '') || label);
  const physicalMatchCount = countMatchingPages(physicalLabels, linesByPage);
  const isContradicted =
    physicalMatchCount > labels.length / 2 && countMatchingPages(labels, linesByPage) === 0;
  return isContradicted ? physicalLabels : labels;
}
