import type { Row, TextLine } from './layout';
import { LINE_STYLE } from './pdf-content';
import { RIGHT_TO_LEFT_LETTER } from './scripts';
import { startsWithBullet, startsWithEnumerator } from './text-patterns';

// Lengths are in ems.
const MAX_BASELINE_SHIFT = 0.55;
// Justification rarely stretches a space this far, and never just one space of a line.
const MIN_CELL_GAP = 1.8;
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

/** Joins the lines of one column, sorted from top to bottom, into rows. */
export function createRows(lines: readonly TextLine[]): Row[] {
  return groupByBaseline(attachDropCaps(lines)).map(createRow);
}

export function createRow(lines: readonly TextLine[]): Row {
  const firstLine = lines[0];
  let mainLine = firstLine;
  let { right, style } = firstLine;
  let cellCount = 1;
  const parts = [firstLine.text];
  for (let index = 1; index < lines.length; index++) {
    const line = lines[index];
    const gap = (line.left - right) / line.fontSize;
    if (gap >= MIN_CELL_GAP && !(index === 1 && isListMarker(firstLine.text))) cellCount++;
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
    style,
    direction: firstLine.direction,
    streamIndex: firstLine.streamIndex,
    page: firstLine.page,
    cellCount: style & LINE_STYLE.monospace ? 1 : cellCount,
  };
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
