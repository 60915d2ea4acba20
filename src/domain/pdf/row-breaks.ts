import { isLargerSize, isSameSize } from './font-sizes';
import { isLongHeading } from './headings';
import type { Block, Row } from './layout';
import { endsEarly, getFilledFraction, getLastRow, isBold, isMonospace } from './row-measures';
import {
  endsSentence,
  endsWithHyphenatedWord,
  endsWithLeader,
  startsMidSentence,
  startsWithBullet,
  startsWithCaptionLabel,
  startsWithEnumerator,
  startsWithNoteMarker,
  startsWithoutCase,
} from './text-patterns';
import { getLinePitch, hasRoomFor, MIN_INDENT, type Typography } from './typography';

/** What separates a row from the one above it. */
type RowBreak = 'wrap' | 'line' | 'paragraph';

/** The evidence about one row, given the block above it. */
interface RowContext {
  block: Block;
  previous: Row;
  row: Row;
  next: Row | undefined;
  typography: Typography;
  /** In ems, from the previous row's left edge to this row's. */
  indent: number;
  /** The previous row ends early, so no wrap explains the break. */
  isPreviousShort: boolean;
  /** The previous row ends a sentence, and this row may start one. */
  isSentenceBoundary: boolean;
  /** The previous row ends no sentence, and this row cannot start one or, in a script without case, follows a long row. */
  runsOn: boolean;
}

// Lengths are in ems.
const ALIGNMENT_TOLERANCE = 0.3;
const PITCH_TOLERANCE = 0.1;
const MAX_DOUBLE_SPACED_PITCH = 2.8;
// Text beside a figure has a margin of its own, which its ragged rows miss by less than this.
const MAX_RAGGED_SHORTFALL = 4;
// Tall inline formulas and images stretch the pitch of a paragraph up to this ratio.
const MAX_STRETCHED_PITCH_RATIO = 1.5;
// A line breaker that balances a whole paragraph wraps rows early, but not before this fraction of the column.
const MIN_RAGGED_FILL = 0.7;
// A row in a smaller code font still belongs to its paragraph.
const MIN_INLINE_SIZE_RATIO = 0.78;
const MIN_DISPLAY_SIZE_RATIO = 1.08;
const MAX_TITLE_ROW_COUNT = 4;

/** Decides whether `row` continues `block`, the rows directly above it. `next` is the row below it. */
export function classifyBreak(
  block: Block,
  row: Row,
  next: Row | undefined,
  typography: Typography,
): RowBreak {
  const previous = getLastRow(block);
  const isSentenceEnd = endsSentence(previous.text);
  const isMidSentence = startsMidSentence(row.text);
  const context: RowContext = {
    block,
    previous,
    row,
    next,
    typography,
    indent: (row.left - previous.left) / row.fontSize,
    isPreviousShort: endsEarly(block, row, typography),
    isSentenceBoundary: isSentenceEnd && !isMidSentence,
    runsOn:
      !isSentenceEnd &&
      (isMidSentence ||
        (startsWithoutCase(row.text) && getFilledFraction(previous, block.column) >= MIN_RAGGED_FILL)),
  };
  if (block.kind === 'code' && isMonospace(row)) return isSpaced(context) ? 'paragraph' : 'line';
  if (changesFont(context) || isSpaced(context) || startsItem(context)) return 'paragraph';
  if (continuesTitle(context)) return 'wrap';
  if (isIndentedFirstRow(context)) return 'paragraph';
  if (context.isPreviousShort && !isWrappedEarly(context)) return classifyDeliberateBreak(context);
  return changesIndent(context) ? 'paragraph' : 'wrap';
}

function isDisplayType(row: Row, typography: Typography): boolean {
  return isLargerSize(row.fontSize, MIN_DISPLAY_SIZE_RATIO * typography.bodyFontSize);
}

function isFirstLineIndent(indent: number, { firstLineIndent }: Typography): boolean {
  return (
    firstLineIndent > 0 &&
    Math.abs(indent - firstLineIndent) <= Math.max(ALIGNMENT_TOLERANCE, firstLineIndent / 4)
  );
}

function startsWithListMarker(row: Row): boolean {
  return startsWithBullet(row.text) || startsWithEnumerator(row.text);
}

function changesFont(context: RowContext): boolean {
  const { block, previous, row, indent, isPreviousShort, isSentenceBoundary } = context;
  if (
    !isSameSize(previous.fontSize, row.fontSize) &&
    !isSameSize(block.rows[0].fontSize, row.fontSize) &&
    !isInlineSizeChange(context)
  )
    return true;
  if (isBold(row) && !isBold(previous)) return isPreviousShort || isSentenceBoundary;
  if (isLongHeading(block, row, context.typography)) return true;
  // The bold authors of a reference run on into its hanging indent.
  if (isBold(previous) && !isBold(row))
    return (
      isPreviousShort &&
      (block.rows.length === 1
        ? !isWrappedEarly(context) || Math.abs(indent) < MIN_INDENT
        : previous.left <= block.rows[0].left + 1)
    );
  return (
    isMonospace(previous) !== isMonospace(row) &&
    isPreviousShort &&
    (block.kind === 'code' || isSentenceBoundary || indent > ALIGNMENT_TOLERANCE)
  );
}

function isInlineSizeChange({
  block,
  previous,
  row,
  typography,
  indent,
  isPreviousShort,
  isSentenceBoundary,
}: RowContext): boolean {
  const [smallerRow, largerRow] = previous.fontSize < row.fontSize ? [previous, row] : [row, previous];
  return (
    !isPreviousShort &&
    !isSentenceBoundary &&
    (indent < MIN_INDENT || block.rows.length === 1) &&
    smallerRow.fontSize >= MIN_INLINE_SIZE_RATIO * largerRow.fontSize &&
    !isDisplayType(largerRow, typography) &&
    isBold(previous) === isBold(row)
  );
}

/** Returns the line pitch that the block's own rows show, or else the document's for their size. */
function getBlockPitch({ block: { rows }, previous, row, typography }: RowContext): number {
  const documentPitch = getLinePitch(typography, Math.max(previous.fontSize, row.fontSize));
  if (rows.length === 1) return documentPitch;
  const firstPitch = rows[1].baseline - rows[0].baseline;
  const lastPitch = previous.baseline - rows[rows.length - 2].baseline;
  return rows.length === 2 ? Math.max(documentPitch, firstPitch) : Math.min(firstPitch, lastPitch);
}

function isSpaced(context: RowContext): boolean {
  const { block, previous, row, next, typography, isPreviousShort, isSentenceBoundary, runsOn } = context;
  const pitch = row.baseline - previous.baseline;
  const blockPitch = getBlockPitch(context);
  if (pitch <= typography.maxPitchRatio * Math.max(blockPitch, row.fontSize)) return false;
  if (isPreviousShort || isSentenceBoundary || block.kind === 'code' || isMonospace(row)) return true;
  // The text runs on, so the distance is a stretched line or this paragraph's own wider leading.
  if (runsOn && pitch <= MAX_STRETCHED_PITCH_RATIO * blockPitch) return false;
  const isPitchRepeated =
    next !== undefined && Math.abs(next.baseline - row.baseline - pitch) <= PITCH_TOLERANCE * row.fontSize;
  return !(
    block.rows.length === 1 &&
    pitch <= MAX_DOUBLE_SPACED_PITCH * row.fontSize &&
    (runsOn || isPitchRepeated)
  );
}

/** Whether the row starts a list item, a note, a table row, a contents entry or a caption. */
function startsItem(context: RowContext): boolean {
  const { block, previous, row, isPreviousShort, isSentenceBoundary } = context;
  if (startsWithBullet(row.text) || endsWithLeader(previous.text)) return true;
  if (startsWithNoteMarker(row.text) && startsWithNoteMarker(block.rows[0].text)) return true;
  if (previous.cellCount > 1 && startsTableRow(context)) return true;
  if (startsWithEnumerator(row.text)) return isPreviousShort || startsEnumeratedItem(context);
  return (
    isPreviousShort && (isSentenceBoundary || previous.cellCount > 1) && startsWithCaptionLabel(row.text)
  );
}

function startsTableRow({ previous, row, isPreviousShort }: RowContext): boolean {
  if (startsMidSentence(row.text)) return row.cellCount > 1 && isPreviousShort;
  return row.cellCount > 1 || /\d$/.test(previous.text);
}

function startsEnumeratedItem({ block, previous, row, indent, isSentenceBoundary }: RowContext): boolean {
  const [firstRow] = block.rows;
  if (/[:;]$/.test(previous.text) && row.left - block.column.left > ALIGNMENT_TOLERANCE * row.fontSize)
    return true;
  const isSibling =
    startsWithEnumerator(firstRow.text) && Math.abs(firstRow.left - row.left) < MIN_INDENT * row.fontSize;
  return isSibling && (isSentenceBoundary || indent < -ALIGNMENT_TOLERANCE || previous === firstRow);
}

/** A title is often broken by hand, or centered, so its short rows and indents mean nothing. */
function continuesTitle({ block, previous, row, typography }: RowContext): boolean {
  return (
    isDisplayType(row, typography) &&
    block.rows.length < MAX_TITLE_ROW_COUNT &&
    previous.style === row.style &&
    !endsSentence(previous.text) &&
    !/^\d/.test(row.text)
  );
}

/** Whether the row is full and has the document's first-line indent, and the row below it has none. */
function isIndentedFirstRow({ block, row, next, typography, indent, isPreviousShort }: RowContext): boolean {
  if (!next || !isFirstLineIndent((row.left - next.left) / row.fontSize, typography)) return false;
  if (hasRoomFor(next, row, block.column.right) || startsWithListMarker(next)) return false;
  // After a full row further left, it may be the end of a hanging indent instead.
  return (
    isPreviousShort ||
    (block.rows.length === 1 && indent < ALIGNMENT_TOLERANCE && !startsMidSentence(row.text))
  );
}

/** Whether a short row is wrapped all the same: in ragged text, before an unbreakable word or beside a figure. */
function isWrappedEarly({
  block,
  previous,
  row,
  typography,
  isSentenceBoundary,
  runsOn,
}: RowContext): boolean {
  if (previous.cellCount > 1 || row.cellCount > 1) return runsOn && row.cellCount === 1;
  if (runsOn && Math.abs(previous.right - row.right) < MAX_RAGGED_SHORTFALL * row.fontSize) return true;
  if (getFilledFraction(previous, block.column) < MIN_RAGGED_FILL) return false;
  const isRagged = !typography.isJustified || !isSameSize(row.fontSize, typography.bodyFontSize);
  return runsOn || (isRagged && !isSentenceBoundary);
}

/** Tells the lines of verse or of an address from separate paragraphs. */
function classifyDeliberateBreak({
  block,
  previous,
  row,
  next,
  typography,
  indent,
  isSentenceBoundary,
  runsOn,
}: RowContext): RowBreak {
  const { column } = block;
  const isAligned =
    Math.abs(indent) < MIN_INDENT || (block.rows.length === 1 && isFirstLineIndent(-indent, typography));
  if (!isAligned || previous.cellCount > 1 || row.cellCount > 1) return 'paragraph';
  const isNearlyFull = getFilledFraction(previous, column) >= MIN_RAGGED_FILL;
  // Where spacing or an indent marks every paragraph, a row without that mark is in the same paragraph.
  const lacksIndent =
    typography.firstLineIndent > 0 && !isFirstLineIndent((row.left - column.left) / row.fontSize, typography);
  const isUnmarked =
    (typography.hasParagraphSpacing || lacksIndent) && isSameSize(row.fontSize, typography.bodyFontSize);
  if (isUnmarked && isNearlyFull && !typography.isJustified) return 'wrap';
  if (!isSentenceBoundary) return isUnmarked || runsOn || isNearlyFull ? 'line' : 'paragraph';
  const isProseRow = next !== undefined && !hasRoomFor(next, row, column.right);
  return isUnmarked && typography.hasParagraphSpacing && !isProseRow ? 'line' : 'paragraph';
}

/** Decides by the left edges alone, for a previous row that is full. */
function changesIndent({
  block,
  previous,
  row,
  next,
  typography,
  indent,
  isSentenceBoundary,
  runsOn,
}: RowContext): boolean {
  const isSecondRow = block.rows.length === 1;
  if (Math.abs(indent) >= MIN_INDENT) {
    if (runsOn || endsWithHyphenatedWord(previous.text)) return false;
    if (!isSecondRow) return true;
    // A second row further right is a hanging indent, unless the first row ends a paragraph from another column.
    return isSentenceBoundary && !startsWithListMarker(previous) && isFirstLineIndent(indent, typography);
  }
  // Two indented first lines in a row: a one-line paragraph that happens to fill its line.
  if (
    !isSecondRow ||
    !isSentenceBoundary ||
    !isFirstLineIndent((row.left - block.column.left) / row.fontSize, typography)
  )
    return false;
  return next === undefined || hasRoomFor(next, row, block.column.right) || endsSentence(row.text);
}
