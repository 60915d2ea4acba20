import { isLargerSize, isSameSize } from './font-sizes';
import type { Block, Row } from './layout';
import { LINE_STYLE } from './pdf-content';
import {
  endsSentence,
  endsWithHyphenatedWord,
  endsWithLeader,
  startsMidSentence,
  startsWithBullet,
  startsWithCaptionLabel,
  startsWithEnumerator,
} from './text-patterns';
import { getLinePitch, hasRoomFor, MIN_INDENT, missesMargin, type Typography } from './typography';

/** What separates a row from the one above it. */
export type RowBreak = 'wrap' | 'line' | 'paragraph';

/** The evidence about one row, given the block above it. */
interface RowContext {
  block: Block;
  previous: Row;
  row: Row;
  next: Row | undefined;
  typography: Typography;
  /** The previous row ends early, so no wrap explains the break. */
  isPreviousShort: boolean;
  /** The previous row ends a sentence, and the row may start one. */
  isSentenceBoundary: boolean;
}

// Lengths are in ems.
const ALIGNMENT_TOLERANCE = 0.3;
// Tall inline formulas and images stretch the pitch of a paragraph up to this ratio.
const MAX_STRETCHED_PITCH_RATIO = 1.5;
const MAX_DOUBLE_SPACED_PITCH = 2.8;
// A line that fills this fraction of the column can be wrapped early by a ragged or balanced line breaker.
const MIN_RAGGED_WIDTH_RATIO = 0.7;
// A row in a smaller code font still belongs to its paragraph.
const MIN_INLINE_SIZE_RATIO = 0.78;

/** Decides whether `row` continues `block`, the rows directly above it. `next` is the row below it. */
export function classifyBreak(
  block: Block,
  row: Row,
  next: Row | undefined,
  typography: Typography,
): RowBreak {
  const previous = block.rows[block.rows.length - 1];
  const context: RowContext = {
    block,
    previous,
    row,
    next,
    typography,
    isPreviousShort: endsEarly(block, row, typography),
    isSentenceBoundary: endsSentence(previous.text) && !startsMidSentence(row.text),
  };
  if (block.kind === 'code' && isMonospace(row)) return isSpaced(context) ? 'paragraph' : 'line';
  if (changesFont(context) || isSpaced(context) || startsItem(context)) return 'paragraph';
  if (isHeadingContinuation(context)) return 'wrap';
  if (isIndentedFirstRow(context)) return 'paragraph';
  if (context.isPreviousShort) return classifyShortRow(context);
  return changesIndent(context) ? 'paragraph' : 'wrap';
}

export function isMonospace(row: Row): boolean {
  return (row.style & LINE_STYLE.monospace) !== 0;
}

export function isBold(row: Row): boolean {
  return (row.style & LINE_STYLE.bold) !== 0;
}

/** Whether the last row of `block` ends before a wrap would have moved the first word of `row` down. */
export function endsEarly({ rows, column }: Block, row: Row, typography: Typography): boolean {
  const previous = rows[rows.length - 1];
  if (endsWithHyphenatedWord(previous.text) && startsMidSentence(row.text)) return false;
  const em = previous.fontSize;
  // A quotation or an abstract has a margin of its own, which two of its rows reveal.
  const isWide = previous.right - previous.left >= 0.5 * (column.right - column.left);
  const isAligned = (other: Row | undefined): boolean =>
    other !== undefined && Math.abs(other.right - previous.right) <= 0.1 * em;
  if (isWide && (isAligned(rows[rows.length - 2]) || isAligned(row))) return false;
  const blockRight = rows.slice(-6).reduce((right, other) => Math.max(right, other.right), row.right);
  const isInset =
    previous.left - column.left >= MIN_INDENT * em &&
    rows.length > 1 &&
    blockRight - previous.left >= 0.5 * (column.right - column.left);
  const right = isInset ? Math.min(column.right, blockRight) : column.right;
  return (
    hasRoomFor(row, previous, right) ||
    (typography.isJustified && missesMargin(previous, right) && endsSentence(previous.text))
  );
}

function changesFont({
  block,
  previous,
  row,
  typography,
  isPreviousShort,
  isSentenceBoundary,
}: RowContext): boolean {
  const isWrapped = !isPreviousShort && !isSentenceBoundary;
  if (!isSameSize(previous.fontSize, row.fontSize) && !isSameSize(block.rows[0].fontSize, row.fontSize)) {
    const sizeRatio = Math.min(previous.fontSize, row.fontSize) / Math.max(previous.fontSize, row.fontSize);
    const isAligned = row.left - previous.left < MIN_INDENT * row.fontSize || block.rows.length === 1;
    const isDisplayType = isLargerSize(
      Math.max(previous.fontSize, row.fontSize),
      1.05 * typography.bodyFontSize,
    );
    if (
      !isWrapped ||
      !isAligned ||
      isDisplayType ||
      sizeRatio < MIN_INLINE_SIZE_RATIO ||
      isBold(previous) !== isBold(row)
    )
      return true;
  }
  if (isBold(row) && !isBold(previous)) return !isWrapped;
  if (isBold(previous) && !isBold(row)) return isPreviousShort;
  return (
    isMonospace(previous) !== isMonospace(row) &&
    isPreviousShort &&
    (block.kind === 'code' || isSentenceBoundary || row.left > previous.left + 1)
  );
}

function isSpaced({
  block,
  previous,
  row,
  next,
  typography,
  isPreviousShort,
  isSentenceBoundary,
}: RowContext): boolean {
  const pitch = row.baseline - previous.baseline;
  const documentPitch = getLinePitch(typography, Math.max(previous.fontSize, row.fontSize));
  const { rows } = block;
  const blockPitch =
    rows.length > 2
      ? Math.min(rows[1].baseline - rows[0].baseline, previous.baseline - rows[rows.length - 2].baseline)
      : rows.length === 2
        ? Math.max(documentPitch, previous.baseline - rows[0].baseline)
        : documentPitch;
  if (pitch <= typography.maxPitchRatio * Math.max(blockPitch, row.fontSize)) return false;
  if (isPreviousShort || isSentenceBoundary || block.kind === 'code' || isMonospace(row)) return true;
  // The text runs on, so the distance is a stretched line or this paragraph's own wider leading.
  const isStretched = pitch <= MAX_STRETCHED_PITCH_RATIO * blockPitch && startsMidSentence(row.text);
  const hasOwnLeading =
    rows.length === 1 &&
    pitch <= MAX_DOUBLE_SPACED_PITCH * row.fontSize &&
    (startsMidSentence(row.text) ||
      (next !== undefined && Math.abs(next.baseline - row.baseline - pitch) <= 0.1 * row.fontSize));
  return !isStretched && !hasOwnLeading;
}

function startsItem({ block, previous, row, isPreviousShort, isSentenceBoundary }: RowContext): boolean {
  if (startsWithBullet(row.text) || endsWithLeader(previous.text)) return true;
  if (row.cellCount > 1 && previous.cellCount > 1 && (isPreviousShort || !startsMidSentence(row.text)))
    return true;
  if (previous.cellCount > 1 && /\d$/.test(previous.text) && !startsMidSentence(row.text)) return true;
  if (startsWithEnumerator(row.text)) {
    if (/[:;]$/.test(previous.text) && row.left > block.column.left + 1) return true;
    const firstRow = block.rows[0];
    const isSibling =
      startsWithEnumerator(firstRow.text) && Math.abs(firstRow.left - row.left) < MIN_INDENT * row.fontSize;
    return (
      isPreviousShort ||
      (isSibling && (isSentenceBoundary || previous.left > row.left + 1 || previous === firstRow))
    );
  }
  return (
    isPreviousShort && (isSentenceBoundary || previous.cellCount > 1) && startsWithCaptionLabel(row.text)
  );
}

/** A title is often broken by hand, or centered, so its short lines and indents mean nothing. */
function isHeadingContinuation({ block, previous, row, typography }: RowContext): boolean {
  const isDisplayType = isLargerSize(row.fontSize, typography.bodyFontSize * 1.1);
  return (
    isDisplayType &&
    block.rows.length < 4 &&
    previous.style === row.style &&
    !endsSentence(previous.text) &&
    !/^\d/.test(row.text)
  );
}

/** Whether the row is full and has the document's first-line indent, and the row below it has none. */
function isIndentedFirstRow({
  block,
  previous,
  row,
  next,
  typography,
  isPreviousShort,
}: RowContext): boolean {
  if (
    !next ||
    !isFirstLineIndent((row.left - next.left) / row.fontSize, typography) ||
    hasRoomFor(next, row, block.column.right)
  )
    return false;
  const mayBeHanging = previous.left < row.left - 1 && !isPreviousShort;
  return (
    !mayBeHanging &&
    (isPreviousShort || !startsMidSentence(row.text)) &&
    !startsWithEnumerator(next.text) &&
    !startsWithBullet(next.text) &&
    (block.rows.length === 1 || isPreviousShort)
  );
}

function classifyShortRow(context: RowContext): RowBreak {
  const { block, previous, row, typography, isSentenceBoundary } = context;
  const { column } = block;
  const indent = (row.left - previous.left) / row.fontSize;
  const isAligned =
    Math.abs(indent) < MIN_INDENT ||
    (block.rows.length === 1 && indent < 0 && isFirstLineIndent(-indent, typography));
  const isNearlyFull = previous.right - column.left >= MIN_RAGGED_WIDTH_RATIO * (column.right - column.left);
  const runsOn = !endsSentence(previous.text) && startsMidSentence(row.text);
  if (previous.cellCount > 1 || row.cellCount > 1)
    return runsOn && row.cellCount === 1 ? 'wrap' : 'paragraph';
  if (runsOn && (isNearlyFull || Math.abs(previous.right - row.right) < 4 * row.fontSize)) {
    return changesIndent(context) ? 'paragraph' : 'wrap';
  }
  // Where spacing or an indent marks every paragraph, a row without that mark is in the same paragraph.
  const isUnmarked =
    typography.hasParagraphSpacing ||
    (typography.firstLineIndent > 0 &&
      !isFirstLineIndent((row.left - column.left) / row.fontSize, typography));
  if (isAligned && isUnmarked && isSameSize(row.fontSize, typography.bodyFontSize)) {
    if (isNearlyFull && !typography.isJustified) return 'wrap';
    if (!isSentenceBoundary || typography.hasParagraphSpacing) return 'line';
  }
  return isAligned && !isSentenceBoundary && (runsOn || isNearlyFull) ? 'line' : 'paragraph';
}

function isFirstLineIndent(indent: number, { firstLineIndent }: Typography): boolean {
  return (
    firstLineIndent > 0 &&
    Math.abs(indent - firstLineIndent) <= Math.max(ALIGNMENT_TOLERANCE, firstLineIndent / 4)
  );
}

/** Decides by the left edges alone, for a previous row that is full. */
function changesIndent({ block, previous, row, next, typography, isSentenceBoundary }: RowContext): boolean {
  const em = row.fontSize;
  const indent = (row.left - previous.left) / em;
  const isSecondRow = block.rows.length === 1;
  const runsOn =
    !endsSentence(previous.text) && (startsMidSentence(row.text) || endsWithHyphenatedWord(previous.text));
  const returnsLeft = next !== undefined && (row.left - next.left) / em >= MIN_INDENT;

  if (indent <= -MIN_INDENT) return !isSecondRow && !runsOn;
  if (indent >= MIN_INDENT) {
    if (runsOn) return false;
    if (!isSecondRow) return true;
    // The second row of a hanging indent, unless the block is the last row of a paragraph from another column.
    const isHanging =
      startsWithBullet(previous.text) || startsWithEnumerator(previous.text) || !isSentenceBoundary;
    return !isHanging && isFirstLineIndent(indent, typography);
  }
  // Two indented first lines in a row: a one-line paragraph that happens to fill its line.
  const isIndented = isFirstLineIndent((row.left - block.column.left) / em, typography);
  const isOnlyRow = next === undefined || hasRoomFor(next, row, block.column.right) || endsSentence(row.text);
  return isSecondRow && isSentenceBoundary && isIndented && (returnsLeft || isOnlyRow);
}
