import type { Checkpoint } from '../checkpoint';
import type { Block, BlockKind, Column, PageLines, Row } from './layout';
import { classifyBreak } from './row-breaks';
import { isMonospace } from './row-measures';
import { createRows } from './rows';
import { addToGroup } from './statistics';
import { startsWithCaptionLabel, startsWithNoteMarker } from './text-patterns';
import type { Typography } from './typography';

/**
 * Returns the blocks of `pages` in reading order, with each page's side lines after its columns.
 * The rows in `headingRows` belong to no block.
 */
export async function findBlocks(
  pages: readonly PageLines[],
  columns: readonly Column[],
  headingRows: ReadonlySet<Row>,
  typography: Typography,
  checkpoint: Checkpoint,
): Promise<Block[]> {
  const columnsByPage = new Map<number, Column[]>();
  for (const column of columns) addToGroup(columnsByPage, column.page.number, column);
  const blocks: Block[] = [];
  for (const pageLines of pages) {
    await checkpoint();
    let rowIndex = 0;
    for (const column of columnsByPage.get(pageLines.page.number) ?? []) {
      for (const block of splitColumn(column, rowIndex, headingRows, typography)) blocks.push(block);
      rowIndex += column.rows.length;
    }
    for (const block of createSideBlocks(pageLines, rowIndex)) blocks.push(block);
  }
  return blocks;
}

function splitColumn(
  column: Column,
  firstRowIndex: number,
  headingRows: ReadonlySet<Row>,
  typography: Typography,
): Block[] {
  const blocks: Block[] = [];
  let block: Block | undefined;
  column.rows.forEach((row, index) => {
    if (headingRows.has(row)) {
      block = undefined;
      return;
    }
    const rowBreak = block ? classifyBreak(block, row, column.rows[index + 1], typography) : 'paragraph';
    if (!block || rowBreak === 'paragraph') {
      block = {
        kind: getBlockKind(row),
        column,
        rows: [row],
        rowsAfterLineBreak: [],
        rowIndex: firstRowIndex + index,
      };
      blocks.push(block);
      return;
    }
    block.rows.push(row);
    if (rowBreak === 'line') block.rowsAfterLineBreak.push(row);
    // Prose can start with a line of inline code, or with one stretched like a table row.
    else if (block.kind !== 'caption' && getBlockKind(row) === 'text') block.kind = 'text';
  });
  return blocks;
}

function getBlockKind(firstRow: Row): BlockKind {
  if (isMonospace(firstRow) && !startsWithNoteMarker(firstRow.text)) return 'code';
  if (startsWithCaptionLabel(firstRow.text)) return 'caption';
  return firstRow.cellCount > 1 ? 'table' : 'text';
}

function createSideBlocks({ page, sideLines }: PageLines, rowIndex: number): Block[] {
  return [...new Set(sideLines.map((line) => line.direction))]
    .map((direction) => sideLines.filter((line) => line.direction === direction))
    .flatMap((lines) => createRows(lines.sort((a, b) => a.baseline - b.baseline)))
    .map((row) => {
      const column = { page, rows: [row], left: row.left, right: row.right };
      return { kind: 'side', column, rows: [row], rowsAfterLineBreak: [], rowIndex };
    });
}
