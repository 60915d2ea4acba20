import type { TextLine } from './layout';
import { addToGroup, getQuantile } from './statistics';

/** Consecutive lines that either all avoid a gutter, with a column on each side, or are read as they come. */
interface Band {
  lines: TextLine[];
  hasColumns: boolean;
}

// Lengths are in ems.
const MIN_COLUMN_WIDTH = 5;
const MIN_PROSE_COLUMN_WIDTH = 10;
// Protruding punctuation and italics start this far left of a column's edge.
const EDGE_TOLERANCE = 0.6;
// Between baselines, across all columns.
const MIN_BAND_GAP = 1.8;
const MAX_GUTTER_CANDIDATE_COUNT = 6;
// Allows several columns within bands, and bounds the work on a page full of table cells.
const MAX_SPLIT_DEPTH = 6;
// A stream that writes whole columns changes sides for few of its lines; a table changes in every row.
const MAX_SIDE_CHANGE_SHARE = 0.15;
const MIN_PROSE_LINE_COUNT = 4;
const MIN_FILLED_LINE_SHARE = 0.6;
const FILLED_WIDTH_RATIO = 0.75;

/**
 * Splits a page's lines, sorted from top to bottom, into one group for each column, in reading order. It cuts
 * at the gutter that separates the most lines, then cuts each side and each spanning part again.
 */
export function splitIntoColumns(lines: TextLine[], depth = 0): TextLine[][] {
  if (lines.length === 0) return [];
  let best: { gutter: number; bands: Band[]; lineCount: number } | undefined;
  for (const gutter of depth < MAX_SPLIT_DEPTH ? findGutterCandidates(lines) : []) {
    const bands = splitIntoBands(lines, gutter);
    const lineCount = bands.reduce((count, band) => count + (band.hasColumns ? band.lines.length : 0), 0);
    if (lineCount > (best?.lineCount ?? 0)) best = { gutter, bands, lineCount };
  }
  if (!best) return [lines];
  const { gutter, bands } = best;
  return bands
    .flatMap((band) => (band.hasColumns ? splitAtGutter(band.lines, gutter) : [band.lines]))
    .flatMap((group) => splitIntoColumns(group, depth + 1));
}

function splitAtGutter(lines: TextLine[], gutter: number): [left: TextLine[], right: TextLine[]] {
  return [lines.filter((line) => line.left < gutter), lines.filter((line) => line.left >= gutter)];
}

/** Returns an x just left of each common left edge that leaves room for a column before it. */
function findGutterCandidates(lines: TextLine[]): number[] {
  const minLeft = lines.reduce((min, line) => Math.min(min, line.left), Infinity);
  const linesByEdge = new Map<number, TextLine[]>();
  for (const line of lines) {
    if (line.left - minLeft >= MIN_COLUMN_WIDTH * line.fontSize)
      addToGroup(linesByEdge, Math.round(line.left / 4), line);
  }
  const getInkWidth = (group: TextLine[]): number =>
    group.reduce((sum, line) => sum + line.right - line.left, 0);
  return [...linesByEdge.values()]
    .map((group) => ({
      gutter: group[0].left - EDGE_TOLERANCE * group[0].fontSize,
      inkWidth: getInkWidth(group),
    }))
    .sort((a, b) => b.inkWidth - a.inkWidth)
    .slice(0, MAX_GUTTER_CANDIDATE_COUNT)
    .map(({ gutter }) => gutter);
}

function splitIntoBands(lines: TextLine[], gutter: number): Band[] {
  const bands: Band[] = [];
  const addLines = (bandLines: TextLine[], hasColumns: boolean): void => {
    const lastBand = bands.at(-1);
    if (hasColumns || !lastBand || lastBand.hasColumns) bands.push({ lines: bandLines, hasColumns });
    else for (const line of bandLines) lastBand.lines.push(line);
  };
  let startIndex = 0;
  for (let index = 0; index <= lines.length; index++) {
    const line = lines[index];
    if (line && (line.left >= gutter || line.right <= gutter)) continue;
    for (const part of splitStackedBands(lines.slice(startIndex, index), gutter)) {
      if (hasColumns(part, gutter)) addLines(part, true);
      else
        for (const group of splitAtWhiteSpace(part))
          addLines(group, splitAtGutter(group, gutter).every(isProse));
    }
    if (line) addLines([line], false);
    if (line && isLastLineOfSpan(line, lines[index + 1], lines[index + 2])) addLines([lines[++index]], false);
    startIndex = index + 1;
  }
  return bands;
}

/** Splits where white space crosses the page, as between a table whose cells avoid the gutter and the columns below. */
function splitAtWhiteSpace(lines: TextLine[]): TextLine[][] {
  const groups: TextLine[][] = [];
  lines.forEach((line, index) => {
    if (index === 0 || isAfterGap(lines, index)) groups.push([line]);
    else groups[groups.length - 1].push(line);
  });
  return groups;
}

function isAfterGap(lines: TextLine[], index: number): boolean {
  return (
    index > 0 && lines[index].baseline - lines[index - 1].baseline >= MIN_BAND_GAP * lines[index].fontSize
  );
}

/** The short last line of a spanning paragraph avoids the gutter, but it is nearer to that paragraph than to the columns. */
function isLastLineOfSpan(
  spanningLine: TextLine,
  line: TextLine | undefined,
  nextLine: TextLine | undefined,
): boolean {
  if (!line || !nextLine || line.streamIndex !== spanningLine.streamIndex + 1) return false;
  const pitch = line.baseline - spanningLine.baseline;
  return (
    pitch > line.fontSize / 2 &&
    pitch < MIN_BAND_GAP * line.fontSize &&
    nextLine.baseline - line.baseline > 1.2 * pitch
  );
}

/**
 * Splits where white space crosses the page and the content stream, having finished both columns above it,
 * returns to the left. A spanning picture or a short heading leaves no other trace.
 */
function splitStackedBands(lines: TextLine[], gutter: number): TextLine[][] {
  if (lines.length < 4) return lines.length === 0 ? [] : [lines];
  const firstLinesBelow = [...lines];
  for (let index = lines.length - 2; index >= 0; index--) {
    if (firstLinesBelow[index + 1].streamIndex < lines[index].streamIndex)
      firstLinesBelow[index] = firstLinesBelow[index + 1];
  }
  const parts: TextLine[][] = [];
  let startIndex = 0;
  let lastLeftIndex = -1;
  let firstRightIndex = Infinity;
  let lastRightIndex = -1;
  lines.forEach((line, index) => {
    const isFinished =
      lastLeftIndex < firstRightIndex &&
      lastRightIndex >= 0 &&
      lastRightIndex < firstLinesBelow[index].streamIndex;
    if (
      isAfterGap(lines, index) &&
      isFinished &&
      firstLinesBelow[index].left < gutter &&
      lastLeftIndex >= 0
    ) {
      parts.push(lines.slice(startIndex, index));
      [startIndex, lastLeftIndex, firstRightIndex, lastRightIndex] = [index, -1, Infinity, -1];
    }
    if (line.left < gutter) lastLeftIndex = Math.max(lastLeftIndex, line.streamIndex);
    else
      [firstRightIndex, lastRightIndex] = [
        Math.min(firstRightIndex, line.streamIndex),
        Math.max(lastRightIndex, line.streamIndex),
      ];
  });
  return [...parts, lines.slice(startIndex)];
}

/** Distinguishes columns from the cells of a table, and from a line beside a right-aligned one. */
function hasColumns(lines: TextLine[], gutter: number): boolean {
  const [leftLines, rightLines] = splitAtGutter(lines, gutter);
  if (leftLines.length === 0 || rightLines.length === 0) return false;
  const streamLines = [...lines].sort((a, b) => a.streamIndex - b.streamIndex);
  const sideChangeCount = streamLines.filter(
    (line, index) => index > 0 && line.left < gutter !== streamLines[index - 1].left < gutter,
  ).length;
  if (sideChangeCount > Math.max(1, MAX_SIDE_CHANGE_SHARE * lines.length))
    return isProse(leftLines) && isProse(rightLines);

  // The stream goes back up the page to start the second column.
  const [firstSide, secondSide] =
    streamLines[0].left < gutter ? [leftLines, rightLines] : [rightLines, leftLines];
  const climb = firstSide[firstSide.length - 1].baseline - secondSide[0].baseline;
  return (
    climb > secondSide[0].fontSize &&
    firstSide.filter((line) => getWidth(line) >= MIN_COLUMN_WIDTH * line.fontSize).length >= 2
  );
}

function getWidth(line: TextLine): number {
  return line.right - line.left;
}

/** Whether most lines are long and about equally so, which wrapped text is and table cells are not. */
function isProse(lines: TextLine[]): boolean {
  const fullWidth = getQuantile(lines.map(getWidth), 0.85) ?? 0;
  const filledLines = lines.filter(
    (line) =>
      getWidth(line) >= Math.max(FILLED_WIDTH_RATIO * fullWidth, MIN_PROSE_COLUMN_WIDTH * line.fontSize),
  );
  return filledLines.length >= Math.max(MIN_PROSE_LINE_COUNT, MIN_FILLED_LINE_SHARE * lines.length);
}
