import type { Block, Column, Row } from './layout';
import { LINE_STYLE } from './pdf-content';
import { endsSentence, endsWithHyphenatedWord, startsMidSentence } from './text-patterns';
import { hasRoomFor, MIN_INDENT, missesMargin, type Typography } from './typography';

// Lengths are in ems. Narrower text is a table cell or a label in a figure.
const MIN_PROSE_WIDTH = 8;
const ALIGNED_EDGE_TOLERANCE = 0.1;
// An inset quotation or abstract is at least this fraction of its column wide.
const MIN_INSET_FILL = 0.5;
const INSET_SAMPLE_ROW_COUNT = 6;

export function getLastRow({ rows }: Block): Row {
  return rows[rows.length - 1];
}

export function isMonospace(row: Row): boolean {
  return (row.style & LINE_STYLE.monospace) !== 0;
}

export function isBold(row: Row): boolean {
  return (row.style & LINE_STYLE.bold) !== 0;
}

export function hasBoldLead(row: Row): boolean {
  return (row.style & LINE_STYLE.boldLead) !== 0;
}

export function isWide(row: Row): boolean {
  return row.right - row.left >= MIN_PROSE_WIDTH * row.fontSize;
}

/** Returns how far across its column a row ends, as a fraction of the column's width. */
export function getFilledFraction(row: Row, column: Column): number {
  return (row.right - column.left) / (column.right - column.left);
}

/** Whether the last row of `block` ends before a wrap would have moved the first word of `row` down. */
export function endsEarly(block: Block, row: Row, typography: Typography): boolean {
  const previous = getLastRow(block);
  const isShort = (margin: number): boolean =>
    hasRoomFor(row, previous, margin) ||
    (typography.isJustified && missesMargin(previous, margin) && endsSentence(previous.text));
  if (!isShort(block.column.right)) return false;
  if (endsWithHyphenatedWord(previous.text) && startsMidSentence(row.text)) return false;
  return isShort(findInsetMargin(block, row) ?? block.column.right);
}

/** Returns the right margin of a block that is narrower than its column, such as a quotation. */
function findInsetMargin({ rows, column }: Block, row: Row): number | undefined {
  const previous = rows[rows.length - 1];
  const minRight = previous.left + MIN_INSET_FILL * (column.right - column.left);
  const isAligned = (other: Row | undefined): boolean =>
    other !== undefined &&
    Math.abs(other.right - previous.right) <= ALIGNED_EDGE_TOLERANCE * previous.fontSize;
  if (previous.right >= minRight && (isAligned(rows[rows.length - 2]) || isAligned(row)))
    return previous.right;
  if (rows.length === 1 || previous.left - column.left < MIN_INDENT * previous.fontSize) return undefined;
  const blockRight = rows
    .slice(-INSET_SAMPLE_ROW_COUNT)
    .reduce((right, other) => Math.max(right, other.right), row.right);
  return blockRight >= minRight ? Math.min(column.right, blockRight) : undefined;
}
