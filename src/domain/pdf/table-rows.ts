import type { Row, TextLine } from './layout';
import { startsMidSentence } from './text-patterns';

const MAX_CELL_LINE_COUNT = 20;

/**
 * Merges the rows of a table row whose cells wrap, so that its text goes cell by cell rather than across the
 * cells. The content stream shows such a row: it finishes each cell and then goes back up for the next.
 * `lineGroups[i]` holds the lines of `rows[i]`.
 */
export function mergeWrappedCells(rows: readonly Row[], lineGroups: readonly TextLine[][]): Row[] {
  const mergedRows: Row[] = [];
  for (let index = 0; index < rows.length;) {
    const rowCount =
      rows[index].cellCount > 1
        ? countInterleavedRows(lineGroups.slice(index, index + MAX_CELL_LINE_COUNT))
        : 1;
    const groups = rowCount > 1 ? lineGroups.slice(index, index + rowCount) : [];
    const isMerged = hasWrappedCell(groups);
    mergedRows.push(isMerged ? mergeLines(rows[index], groups.flat()) : rows[index]);
    index += isMerged ? rowCount : 1;
  }
  return mergedRows;
}

/** Returns the smallest number of leading groups whose lines are consecutive in the stream; 1 if there is none. */
function countInterleavedRows(groups: readonly TextLine[][]): number {
  const streamIndexes: number[] = [];
  const lastIndex = groups.findIndex((group) => {
    for (const line of group) streamIndexes.push(line.streamIndex);
    return Math.max(...streamIndexes) - Math.min(...streamIndexes) < streamIndexes.length;
  });
  return Math.max(1, lastIndex + 1);
}

/** A table that the stream writes column by column has full rows, and no cell that runs on. */
function hasWrappedCell(groups: readonly TextLine[][]): boolean {
  return groups
    .slice(1)
    .some((group) => group.length < groups[0].length || group.some((line) => startsMidSentence(line.text)));
}

function mergeLines(firstRow: Row, lines: TextLine[]): Row {
  const texts = lines
    .sort((a, b) => a.streamIndex - b.streamIndex)
    .map(({ text }) => (/\p{L}-$/u.test(text) ? text : `${text} `));
  return { ...firstRow, text: texts.join('').trimEnd() };
}
