import type { Row, TextLine } from './layout';
import { LINE_STYLE } from './pdf-content';
import { RIGHT_TO_LEFT_LETTER } from './scripts';
import { mergeWrappedCells } from './table-rows';
import { startsWithBullet, startsWithEnumerator } from './text-patterns';

// Lengths are in ems.
const MAX_BASELINE_SHIFT = 0.55;
const MIN_CELL_GAP = 1.8;
const MIN_NUMBER_CELL_GAP = 0.9;
const NUMBER_CELL = /^[-−+(]?\d[\d.,]*[%)]?$/;
const RUBY_TEXT = /^[\u3041-\u30ff ]+$/;
const MAX_RUBY_SIZE_RATIO = 0.65;
const MAX_RUBY_RISE = 1.3;
const MIN_SPACE_WIDTH = 0.12;
// A drop cap is at least two lines high.
const MIN_DROP_CAP_RATIO = 1.9;
const MAX_DROP_CAP_GAP = 1.5;
const DROP_CAP_HEIGHT = 0.8;

/** Groups lines, sorted from top to bottom, by baseline. Each group is sorted from left to right. */
export function groupByBaseline(lines: readonly TextLine[]): TextLine[][] {
  const groups: TextLine[][] = [];
  let group: TextLine[] = [];
  let longestLine = lines[0];
  for (const line of lines) {
    const em = Math.min(
      Math.max(line.fontSize, longestLine.fontSize),
      1.5 * Math.min(line.fontSize, longestLine.fontSize),
    );
    if (group.length > 0 && line.baseline - longestLine.baseline <= MAX_BASELINE_SHIFT * em) {
      group.push(line);
      if (line.text.length > longestLine.text.length) longestLine = line;
    } else {
      group = [line];
      groups.push(group);
      longestLine = line;
    }
  }
  for (const baselineGroup of groups)
    if (baselineGroup.length > 1) baselineGroup.sort((a, b) => a.left - b.left);
  return groups;
}

/** Joins the lines of one column, sorted from top to bottom, into rows, and drops ruby readings. */
export function createRows(lines: readonly TextLine[]): Row[] {
  const lineGroups = groupByBaseline(attachDropCaps(lines));
  const rows = mergeWrappedCells(lineGroups.map(createRow), lineGroups);
  return rows.filter((row, index) => !isRuby(row, rows[index + 1]));
}

/** Whether a row is the reading, in small kana, of characters in the row below it. */
function isRuby(row: Row, baseRow: Row | undefined): boolean {
  return (
    baseRow !== undefined &&
    row.fontSize <= MAX_RUBY_SIZE_RATIO * baseRow.fontSize &&
    baseRow.baseline - row.baseline <= MAX_RUBY_RISE * baseRow.fontSize &&
    RUBY_TEXT.test(row.text)
  );
}

function createRow(lines: readonly TextLine[]): Row {
  const firstLine = lines[0];
  let mainLine = firstLine;
  let { right, style } = firstLine;
  const cellCount = lines.length === 1 ? 1 : countCells(lines);
  const parts = [firstLine.text];
  for (let index = 1; index < lines.length; index++) {
    const line = lines[index];
    const gap = (line.left - right) / line.fontSize;

    parts.push(Math.abs(gap) >= MIN_SPACE_WIDTH ? ' ' : '', line.text);
    right = Math.max(right, line.right);
    style &= line.style;
    if (line.text.length > mainLine.text.length) mainLine = line;
  }
  if (firstLine.page.isMirrored && !parts.some((part) => RIGHT_TO_LEFT_LETTER.test(part))) parts.reverse();
  return {
    text: parts.length === 1 ? parts[0] : parts.join(''),
    left: firstLine.left,
    right,
    baseline: mainLine.baseline,
    fontSize: mainLine.fontSize,
    firstWordWidth: firstLine.firstWordWidth,
    style: startsWithBoldLead(lines) ? style | LINE_STYLE.boldLead : style,
    direction: firstLine.direction,
    streamIndex: firstLine.streamIndex,
    page: firstLine.page,
    cellCount: style & LINE_STYLE.monospace ? 1 : cellCount,
  };
}

/** The space after a run-in heading can be wide enough to split its line. */
function startsWithBoldLead(lines: readonly TextLine[]): boolean {
  const { style, text } = lines[0];
  return (
    (style & LINE_STYLE.boldLead) !== 0 ||
    (lines.length > 1 && (style & ~lines[1].style & LINE_STYLE.bold) !== 0 && /^[^.]+\.$/.test(text))
  );
}

function countCells(lines: readonly TextLine[]): number {
  const cells = isListMarker(lines[0].text) ? lines.slice(1) : lines;
  const gaps = cells.slice(1).map((line, index) => (line.left - cells[index].right) / line.fontSize);
  const isNumber = (line: TextLine): boolean => NUMBER_CELL.test(line.text);
  // Justification stretches every space of a line equally.
  const isStretched =
    gaps.length > 1 &&
    !cells.some((line) => line.text.includes(' ') || isNumber(line)) &&
    gaps.every((gap) => Math.abs(gap - gaps[0]) < 0.15);
  if (isStretched) return 1;
  const minGap = cells.filter(isNumber).length >= 2 ? MIN_NUMBER_CELL_GAP : MIN_CELL_GAP;
  return 1 + gaps.filter((gap) => gap >= minGap).length;
}

function isListMarker(text: string): boolean {
  return !text.includes(' ') && (startsWithBullet(`${text} `) || startsWithEnumerator(`${text} `));
}

/** Prepends each drop cap to the first line beside it, and extends the lines beside it to its left edge. */
function attachDropCaps(lines: readonly TextLine[]): readonly TextLine[] {
  const candidates = lines.filter((line) => line.text.length <= 2 && /^["'‘“«]?\p{Lu}$/u.test(line.text));
  const largestCandidates = candidates.sort((a, b) => b.fontSize - a.fontSize).slice(0, 8);
  return largestCandidates.reduce(attachDropCap, lines);
}

function attachDropCap(lines: readonly TextLine[], dropCap: TextLine): readonly TextLine[] {
  const isBeside = (line: TextLine): boolean =>
    dropCap.fontSize >= MIN_DROP_CAP_RATIO * line.fontSize &&
    Math.abs(line.left - dropCap.right) <= MAX_DROP_CAP_GAP * line.fontSize &&
    line.baseline > dropCap.baseline - DROP_CAP_HEIGHT * dropCap.fontSize &&
    line.baseline < dropCap.baseline + 1.5 * line.fontSize;
  const firstLine = lines.find(isBeside);
  if (!firstLine) return lines;
  return lines
    .filter((line) => line !== dropCap)
    .map((line) => {
      if (line === firstLine) return { ...line, left: dropCap.left, text: dropCap.text + line.text };
      return isBeside(line) ? { ...line, left: dropCap.left } : line;
    });
}
