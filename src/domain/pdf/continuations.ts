import type { Checkpoint } from '../checkpoint';
import { isLargerSize, isSameSize } from './font-sizes';
import type { Block, BlockChain, Row } from './layout';
import { endsEarly, isBold } from './row-breaks';
import {
  endsSentence,
  endsWithHyphenatedWord,
  endsWithLeader,
  startsMidSentence,
  startsWithBullet,
  startsWithEnumerator,
} from './text-patterns';
import { getLinePitch, MIN_INDENT, type Typography } from './typography';

// Tables and plates can fill several pages in the middle of a sentence.
const MAX_SKIPPED_PAGE_COUNT = 8;
const MAX_SKIPPED_BLOCK_COUNT = 1000;
// In line pitches. A picture without a caption leaves at least this gap.
const MIN_FIGURE_GAP = 3.5;
// In ems. Narrower text is a table cell or a label in a figure.
const MIN_PROSE_WIDTH = 10;

/**
 * Links each block to the block that continues its paragraph in another column, on another page or below a
 * figure. A chain stands where its first block does, so whatever interrupted it follows it.
 * No paragraph continues into a block of `sectionStarts`, or past one.
 */
export async function chainBlocks(
  blocks: readonly Block[],
  sectionStarts: ReadonlySet<Block>,
  typography: Typography,
  checkpoint: Checkpoint,
): Promise<BlockChain[]> {
  const chains: BlockChain[] = [];
  const chainsByContinuation = new Map<Block, BlockChain>();
  for (let index = 0; index < blocks.length; index++) {
    const block = blocks[index];
    if (block.column !== blocks[index - 1]?.column) await checkpoint();
    const chain = chainsByContinuation.get(block) ?? [];
    if (chain.length === 0) chains.push(chain);
    chain.push(block);
    const continuation = findContinuation(blocks, index, sectionStarts, typography);
    if (continuation && !chainsByContinuation.has(continuation))
      chainsByContinuation.set(continuation, chain);
  }
  return chains;
}

function getLastRow({ rows }: Block): Row {
  return rows[rows.length - 1];
}

function isWide(row: Row): boolean {
  return row.right - row.left >= MIN_PROSE_WIDTH * row.fontSize;
}

function findContinuation(
  blocks: readonly Block[],
  index: number,
  sectionStarts: ReadonlySet<Block>,
  typography: Typography,
): Block | undefined {
  const block = blocks[index];
  const lastRow = getLastRow(block);
  if (block.kind !== 'text' || !isWide(lastRow) || endsWithLeader(lastRow.text)) return undefined;
  const fontSize = Math.max(lastRow.fontSize, block.rows[0].fontSize);
  const isMidSentence = !endsSentence(lastRow.text);
  const isBody = isSameSize(fontSize, typography.bodyFontSize);
  // Small print that is followed by other text is a footnote, which continues only on the next page.
  const lastPage = lastRow.page.number + (isBody ? MAX_SKIPPED_PAGE_COUNT : 1);
  let hasSkippedText = false;

  for (
    let nextIndex = index + 1;
    nextIndex < Math.min(blocks.length, index + MAX_SKIPPED_BLOCK_COUNT);
    nextIndex++
  ) {
    const candidate = blocks[nextIndex];
    const firstRow = candidate.rows[0];
    if (firstRow.page.number > lastPage || sectionStarts.has(candidate)) return undefined;
    if (candidate.kind === 'side') continue;
    const isInSameFont =
      isSameSize(firstRow.fontSize, fontSize) || isSameSize(getLastRow(candidate).fontSize, fontSize);
    const runsOn = isMidSentence && startsMidSentence(firstRow.text);

    const isAdjacent = nextIndex === index + 1;
    if (candidate.kind === 'code' && isAdjacent && candidate.column === block.column) return undefined;
    if (isInSameFont && (candidate.kind === 'text' || candidate.kind === 'code')) {
      const isInSameColumn = candidate.column === block.column;
      if (isInSameColumn && !isInterrupted(block, candidate, isAdjacent, typography)) return undefined;
      if (
        !isMidSentence ||
        isProse(candidate) ||
        (runsOn && !hasSkippedText && candidate.rows.length === 1 && candidate.column.rows.some(isWide))
      ) {
        const isPlausible = runsOn || !(hasSkippedText || isInSameColumn);
        return isPlausible && isContinuation(block, candidate, typography) ? candidate : undefined;
      }
      hasSkippedText = true;
    } else if (candidate.kind === 'code' && candidate.rowIndex === 0 && !isMidSentence) {
      return undefined;
    } else if (isLargerSize(firstRow.fontSize, fontSize)) {
      if (!isMidSentence) return undefined;
      hasSkippedText = true;
    }
  }
  return undefined;
}

/** Tells running text from the labels of a figure and the cells of a table. */
function isProse(block: Block): boolean {
  return (
    endsSentence(getLastRow(block).text) ||
    (block.rows.length > 1 && isWide(block.rows[0])) ||
    block.kind === 'code'
  );
}

function isInterrupted(block: Block, candidate: Block, isAdjacent: boolean, typography: Typography): boolean {
  const lastRow = getLastRow(block);
  const gap = candidate.rows[0].baseline - lastRow.baseline;
  return !isAdjacent || gap >= MIN_FIGURE_GAP * getLinePitch(typography, lastRow.fontSize);
}

function isContinuation(block: Block, candidate: Block, typography: Typography): boolean {
  const lastRow = getLastRow(block);
  const firstRow = candidate.rows[0];
  const isMidSentence = !endsSentence(lastRow.text);
  const isLowercase = startsMidSentence(firstRow.text);
  if (startsWithBullet(firstRow.text)) return false;
  if (endsWithHyphenatedWord(lastRow.text) && isLowercase) return true;

  const isNearlyFull = lastRow.right - block.column.left >= 0.55 * (block.column.right - block.column.left);
  const isShort = endsEarly(block, { ...firstRow, right: -Infinity }, typography);
  if (isShort) return isMidSentence && isLowercase && isNearlyFull && candidate.kind === 'text';
  if (startsWithEnumerator(firstRow.text) && (!isMidSentence || startsWithEnumerator(block.rows[0].text)))
    return false;
  if (isLowercase && candidate.kind === 'text') return true;
  if (candidate.kind === 'code' && !(isMidSentence && candidate.rows.length === 1)) return false;
  if (isBold(firstRow) !== isBold(lastRow) && (!isMidSentence || candidate.rows.length === 1)) return false;
  if (isIndentedDifferently(block, candidate)) return false;
  return isMidSentence || continuesAfterSentence(block, typography);
}

/** Whether the candidate's first row starts at another offset than a further row of `block` would. */
function isIndentedDifferently(block: Block, candidate: Block): boolean {
  const [firstRow, secondRow] = candidate.rows;
  const tolerance = MIN_INDENT * firstRow.fontSize;
  if (secondRow) return Math.abs(firstRow.left - secondRow.left) >= tolerance;
  const lastRow = getLastRow(block);
  const offset = firstRow.left - candidate.column.left;
  if (block.rows.length === 1) return offset >= tolerance && endsSentence(lastRow.text);
  return (
    Math.abs(offset - (lastRow.left - block.column.left)) >= tolerance &&
    Math.abs(firstRow.left - lastRow.left) >= tolerance
  );
}

/** A column ends with a full line and a full stop. Only an indent convention or justification can tell. */
function continuesAfterSentence(block: Block, typography: Typography): boolean {
  const lastRow = getLastRow(block);
  if (lastRow.text.endsWith(':')) return false;
  if (typography.firstLineIndent > 0) return true;
  return typography.continuesAfterFullSentence;
}
