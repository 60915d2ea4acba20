import type { Checkpoint } from '../checkpoint';
import { CHECKPOINT_INTERVAL } from './checkpoints';
import { isLargerSize, isSameSize } from './font-sizes';
import type { Block, BlockChain } from './layout';
import { endsEarly, getFilledFraction, getLastRow, isBold, isWide } from './row-measures';
import { getMedian } from './statistics';
import {
  endsSentence,
  endsWithHyphenatedWord,
  endsWithLeader,
  startsMidSentence,
  startsWithBullet,
  startsWithCapital,
  startsWithEnumerator,
  startsWithNoteMarker,
} from './text-patterns';
import { getLinePitch, MIN_INDENT, type Typography } from './typography';

/** What a later block is to a paragraph that may be unfinished. */
type Relation = 'continuation' | 'interruption' | 'end';

/** The search for the continuation of one block. */
interface Search {
  block: Block;
  isMidSentence: boolean;
  typography: Typography;
  /** The last block that the search passed over. */
  skippedBlock: Block | undefined;
  hasSkippedCaption: boolean;
}

// Tables and plates can fill several pages in the middle of a sentence. A footnote continues on the next page.
const MAX_SKIPPED_PAGE_COUNT = 8;
const MAX_SKIPPED_BLOCK_COUNT = 1000;
const MAX_NOTE_SKIPPED_BLOCK_COUNT = 60;
// In line pitches. A picture without a caption leaves at least this gap.
const MIN_FIGURE_GAP = 3.5;
// A sentence that runs on from a shorter row than this leads into a display, not into another column.
const MIN_RUN_ON_FILL = 0.55;
// Columns that are stretched to one length differ in pitch by less than this.
const MAX_TIGHT_PITCH_RATIO = 0.94;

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
    if (index % CHECKPOINT_INTERVAL === 0) await checkpoint();
    const chain = chainsByContinuation.get(block) ?? [];
    if (chain.length === 0) chains.push(chain);
    chain.push(block);
    const continuation = findContinuation(blocks, index, sectionStarts, typography);
    if (continuation && !chainsByContinuation.has(continuation))
      chainsByContinuation.set(continuation, chain);
  }
  return chains;
}

function findContinuation(
  blocks: readonly Block[],
  index: number,
  sectionStarts: ReadonlySet<Block>,
  typography: Typography,
): Block | undefined {
  const block = blocks[index];
  const lastRow = getLastRow(block);
  if (block.kind !== 'text' || !isWide(lastRow) || getFilledFraction(lastRow, block.column) < MIN_RUN_ON_FILL)
    return undefined;
  const isBody = isSameSize(getFontSize(block), typography.bodyFontSize);
  const lastPage = lastRow.page.number + (isBody ? MAX_SKIPPED_PAGE_COUNT : 1);
  const endIndex = Math.min(
    blocks.length,
    index + (isBody ? MAX_SKIPPED_BLOCK_COUNT : MAX_NOTE_SKIPPED_BLOCK_COUNT),
  );
  const search: Search = {
    block,
    isMidSentence: !endsSentence(lastRow.text),
    typography,
    skippedBlock: undefined,
    hasSkippedCaption: false,
  };

  for (let nextIndex = index + 1; nextIndex < endIndex; nextIndex++) {
    const candidate = blocks[nextIndex];
    if (candidate.column.page.number > lastPage || sectionStarts.has(candidate)) return undefined;
    if (candidate.kind === 'side') continue;
    const relation = classifyCandidate(search, candidate);
    if (relation !== 'interruption') return relation === 'continuation' ? candidate : undefined;
    search.skippedBlock = candidate;
    search.hasSkippedCaption ||= candidate.kind === 'caption';
  }
  return undefined;
}

/** Whether `candidate` is a footnote or a caption although it has the type size of `block`. */
function isSetApart(block: Block, candidate: Block): boolean {
  return isFootnoteBelow(block, candidate) || hasTighterLeading(block, candidate);
}

function hasTighterLeading(block: Block, candidate: Block): boolean {
  return (
    candidate.column !== block.column &&
    block.rows.length > 2 &&
    candidate.rows.length > 1 &&
    startsWithCapital(candidate.rows[0].text) &&
    getMedianPitch(candidate) < MAX_TIGHT_PITCH_RATIO * getMedianPitch(block)
  );
}

function getMedianPitch({ rows }: Block): number {
  return getMedian(rows.slice(1).map((row, index) => row.baseline - rows[index].baseline)) ?? 0;
}

/** Word processors can set footnotes in body type, where only the marker tells them from the text above. */
function isFootnoteBelow(block: Block, candidate: Block): boolean {
  return (
    candidate.column.page === block.column.page &&
    candidate.rows[0].baseline > getLastRow(block).baseline &&
    startsWithNoteMarker(candidate.rows[0].text)
  );
}

/** A row that is mostly inline code can be smaller than its paragraph. */
function getFontSize(block: Block): number {
  return Math.max(block.rows[0].fontSize, getLastRow(block).fontSize);
}

function classifyCandidate(search: Search, candidate: Block): Relation {
  const { block, isMidSentence, skippedBlock, typography } = search;
  const fontSize = getFontSize(block);
  const isInSameColumn = candidate.column === block.column;
  if (
    candidate.kind === 'code' &&
    ((isInSameColumn && !skippedBlock) || (candidate.rowIndex === 0 && !isMidSentence))
  )
    return 'end';
  // Larger type is a heading, unless the sentence is unfinished: then it is a pull quote or part of a figure.
  if (isLargerSize(getFontSize(candidate), fontSize)) return isMidSentence ? 'interruption' : 'end';
  if (
    !isSameSize(getFontSize(candidate), fontSize) ||
    candidate.kind === 'caption' ||
    candidate.kind === 'table' ||
    isSetApart(block, candidate)
  )
    return 'interruption';
  if (isInSameColumn && !skippedBlock && !hasFigureGap(block, candidate, typography)) return 'end';
  if (isMidSentence && !isProse(candidate, search)) return 'interruption';
  if (mayFollowInterruption(search, candidate) && isContinuation(block, candidate, typography))
    return 'continuation';
  // The note under a table or a caption is prose too.
  const mayBeNote =
    skippedBlock?.kind === 'table' ||
    (skippedBlock?.kind === 'caption' && isSameSize(fontSize, typography.bodyFontSize));
  return isMidSentence && search.hasSkippedCaption && mayBeNote ? 'interruption' : 'end';
}

function hasFigureGap(block: Block, candidate: Block, typography: Typography): boolean {
  const lastRow = getLastRow(block);
  return (
    candidate.rows[0].baseline - lastRow.baseline >=
    MIN_FIGURE_GAP * getLinePitch(typography, lastRow.fontSize)
  );
}

/** Tells running text from the labels of a figure and the cells of a table. */
function isProse(candidate: Block, { skippedBlock }: Search): boolean {
  const { rows, column, kind } = candidate;
  const lastText = getLastRow(candidate).text;
  if (kind === 'code' || (isWide(rows[0]) && (rows.length > 1 || endsSentence(lastText)))) return true;
  const isParagraphEnd =
    startsMidSentence(rows[0].text) &&
    !startsWithEnumerator(rows[0].text) &&
    rows[0].left - column.left < 3 * rows[0].fontSize &&
    column.rows.some(isWide);
  return endsSentence(lastText) ? isParagraphEnd || !lastText.endsWith(':') : isParagraphEnd && !skippedBlock;
}

/** A block that can start a sentence continues a paragraph only if no heading or display lies between them. */
function mayFollowInterruption(
  { block, isMidSentence, skippedBlock, hasSkippedCaption }: Search,
  candidate: Block,
): boolean {
  if (isMidSentence && startsMidSentence(candidate.rows[0].text)) return true;
  if (candidate.column === block.column && !(hasSkippedCaption && isMidSentence)) return false;
  return (
    skippedBlock?.kind !== 'text' ||
    isSetApart(block, skippedBlock) ||
    (isLargerSize(getFontSize(block), getFontSize(skippedBlock)) && !isBold(skippedBlock.rows[0])) ||
    (hasSkippedCaption && isMidSentence && skippedBlock.column !== candidate.column)
  );
}

function isContinuation(block: Block, candidate: Block, typography: Typography): boolean {
  const lastRow = getLastRow(block);
  const firstRow = candidate.rows[0];
  const isMidSentence = !endsSentence(lastRow.text);
  const runsOn = startsMidSentence(firstRow.text);
  if (startsWithBullet(firstRow.text) || endsWithLeader(lastRow.text)) return false;
  if (runsOn && endsWithHyphenatedWord(lastRow.text)) return true;
  if (endsEarly(block, { ...firstRow, right: -Infinity }, typography))
    return isMidSentence && runsOn && candidate.kind === 'text';
  if (startsWithEnumerator(firstRow.text) && (!isMidSentence || startsWithEnumerator(block.rows[0].text)))
    return false;
  if (candidate.kind === 'code')
    return isMidSentence && candidate.rows.length === 1 && !isIndentedDifferently(block, candidate);
  if (runsOn && isMidSentence) return true;
  if (isBold(firstRow) !== isBold(lastRow) && (!isMidSentence || candidate.rows.length === 1)) return false;
  if (isIndentedDifferently(block, candidate)) return false;
  if (isMidSentence || runsOn) return true;
  if (startsWithNoteMarker(block.rows[0].text)) return false;
  // A full line and a full stop: only the document's conventions can tell.
  return (
    !lastRow.text.endsWith(':') && (typography.firstLineIndent > 0 || typography.continuesAfterFullSentence)
  );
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
