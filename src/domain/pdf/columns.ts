import type { Checkpoint } from '../checkpoint';
import type { Column, LayoutPage, PageLines, Row } from './layout';
import { splitIntoColumns } from './reading-order';
import { isWide } from './row-measures';
import { createRows } from './rows';
import { addToGroup, getMedian } from './statistics';
import { endsSentence, startsMidSentence } from './text-patterns';

// Lengths are in ems. Rows within this distance of each other reach the same margin, even in ragged text.
const RIGHT_EDGE_TOLERANCE = 1.2;
const LEFT_EDGE_TOLERANCE = 0.4;
// One or two rows may overflow the margin, as a long URL does.
const MIN_EDGE_ROW_COUNT = 3;
const MAX_NARROW_COLUMN_WIDTH = 25;
const MAX_INDENT = 3;

/** Returns the columns of all pages in reading order, each with its rows and margins. */
export async function findColumns(pages: readonly PageLines[], checkpoint: Checkpoint): Promise<Column[]> {
  const columns: Column[] = [];
  const columnsWithoutMargin: Column[] = [];
  const rightMarginsByLayout = new Map<string, number[]>();
  for (const { page, lines } of pages) {
    await checkpoint();
    const groups = splitIntoColumns(lines);
    for (const group of groups) {
      const rows = createRows(group);
      const rightMargin = findRightMargin(rows);
      const column = { page, rows, left: findLeftMargin(rows), right: rightMargin ?? getMaxRight(rows) };
      for (const row of rows) if (row.cellCount > 1 && isStretchedRow(row, column)) row.cellCount = 1;
      columns.push(column);
      if (groups.length > 1) continue;
      if (rightMargin === undefined) columnsWithoutMargin.push(column);
      else addToGroup(rightMarginsByLayout, getLayoutKey(page), rightMargin);
    }
  }

  // A page of verse, code or short list items does not show where its right margin is; similar pages do.
  const usualMargins = new Map(
    [...rightMarginsByLayout].map(([key, margins]) => [key, getMedian(margins) ?? 0]),
  );
  for (const column of columnsWithoutMargin) {
    column.right = usualMargins.get(getLayoutKey(column.page)) ?? guessRightMargin(column);
  }
  return columns;
}

/** Justification pushes two long words to the margins of a narrow column, where they look like cells. */
function isStretchedRow(row: Row, { left, right }: Column): boolean {
  const tolerance = LEFT_EDGE_TOLERANCE * row.fontSize;
  const spansColumn = row.left - left < MAX_INDENT * row.fontSize && Math.abs(right - row.right) < tolerance;
  return (
    spansColumn &&
    right - left < MAX_NARROW_COLUMN_WIDTH * row.fontSize &&
    /^\D+ \D+$/.test(row.text) &&
    row.text.split(' ').length === row.cellCount
  );
}

/** Facing pages have different margins. */
function getLayoutKey(page: LayoutPage): string {
  return `${page.number % 2} ${Math.round(page.width)}`;
}

/** Takes the longest row if a sentence visibly wraps. Otherwise assumes a margin at most twice the left one. */
function guessRightMargin({ page, rows, left, right }: Column): number {
  const hasWrap = rows.some(
    (row, index) => isWide(row) && !endsSentence(row.text) && startsMidSentence(rows[index + 1]?.text ?? ''),
  );
  return hasWrap ? right : Math.max(right, page.width - 2 * left);
}

function getMaxRight(rows: Row[]): number {
  return rows.reduce((max, row) => Math.max(max, row.right), -Infinity);
}

function findRightMargin(rows: Row[]): number | undefined {
  const proseRows = rows
    .filter((row) => row.cellCount === 1 && isWide(row))
    .sort((a, b) => b.right - a.right);
  const maxOverflowCount = Math.max(MIN_EDGE_ROW_COUNT, proseRows.length / 8);
  const index = proseRows.findIndex(
    (row, rowIndex) =>
      row.right - (proseRows[rowIndex + MIN_EDGE_ROW_COUNT - 1]?.right ?? -Infinity) <=
      RIGHT_EDGE_TOLERANCE * row.fontSize,
  );
  return index === -1 || index >= maxOverflowCount ? undefined : proseRows[index].right;
}

/** Returns the leftmost edge that two rows share. */
function findLeftMargin(rows: Row[]): number {
  const lefts = Float64Array.from(rows, (row) => row.left).sort();
  return (
    lefts.find((left, index) => lefts[index + 1] - left <= LEFT_EDGE_TOLERANCE * rows[0].fontSize) ?? lefts[0]
  );
}
