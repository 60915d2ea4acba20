import type { Checkpoint } from '../checkpoint';
import { isLargerSize, isSameSize } from './font-sizes';
import type { PageLines, TextLine } from './layout';
import { parsePageNumber } from './page-numbers';
import { groupByBaseline } from './rows';
import { addCount } from './statistics';
import { endsSentence } from './text-patterns';

export type MarginRole = 'header' | 'page-number';

/** One of the outermost rows of a page. */
interface EdgeRow {
  lines: TextLine[];
  keys: string[];
  /** Whether white space separates the row from the next row inward. */
  isDetached: boolean;
}

// Headers alternate between odd and even pages, and a blank or opening page interrupts them.
const NEARBY_PAGE_OFFSETS = [-1, 1, -2, 2, -3, 3, -4, 4];
const MAX_MARGIN_ROW_COUNT = 3;
// A small page printed on large paper has its footer this far from the edge.
const MAX_MARGIN_DEPTH = 0.25;
const MAX_LONE_NUMBER_DEPTH = 0.12;
// In ems. The pages of a scan shift against each other.
const MAX_BASELINE_SHIFT = 0.9;
// In ems between baselines: more than body text has.
const MIN_DETACHED_PITCH = 1.55;
// Body text also repeats by chance, but not in this share of the rows at one height.
const MIN_RECURRING_SHARE = 0.5;
const MAX_HEADER_SIZE_RATIO = 1.25;
const NUMBER = /\p{Nd}+|^[ivxlc]+\b|\b[ivxlc]+$/gu;

/** Finds running headers and footers, and page numbers, by comparing the edges of nearby pages. */
export async function findMarginLines(
  pages: readonly PageLines[],
  bodyFontSize: number,
  checkpoint: Checkpoint,
): Promise<Map<TextLine, MarginRole>> {
  const topRows: EdgeRow[][] = [];
  const bottomRows: EdgeRow[][] = [];
  const sideKeys: Set<string>[] = [];
  for (const { lines, sideLines } of pages) {
    await checkpoint();
    const rows = groupByBaseline(lines);
    topRows.push(getEdgeRows(rows, 'top'));
    bottomRows.push(getEdgeRows(rows.reverse(), 'bottom'));
    sideKeys.push(new Set(sideLines.map(getSideKey)));
  }

  const roles = new Map<TextLine, MarginRole>();
  for (const rowsByPage of [topRows, bottomRows])
    await markEdgeRows(rowsByPage, bodyFontSize, roles, checkpoint);
  for (const [pageIndex, { sideLines }] of pages.entries()) {
    await checkpoint();
    for (const line of sideLines) {
      const key = getSideKey(line);
      if (!NEARBY_PAGE_OFFSETS.some((offset) => sideKeys[pageIndex + offset]?.has(key))) continue;
      if (isInSideMargin(line, pages[pageIndex])) roles.set(line, getRole(line));
    }
  }
  return roles;
}

/** Returns the text without its numbers, which change from page to page, and its punctuation, which OCR varies. */
export function getRecurrenceKey(text: string): string {
  return text
    .toLowerCase()
    .replace(NUMBER, '')
    .replace(/\P{L}+/gu, '');
}

function getSideKey(line: TextLine): string {
  return `${Math.round(line.baseline / line.fontSize)} ${getRecurrenceKey(line.text)}`;
}

/** Rotated text between the body's margins is an axis label or a column heading. */
function isInSideMargin(line: TextLine, { page, lines }: PageLines): boolean {
  const turnCount = (line.direction - page.direction) & 3;
  const x = (turnCount === 1) !== page.isMirrored ? line.baseline : page.width - line.baseline;
  const depth = Math.min(x, page.width - x) / page.width;
  return (
    depth < MAX_LONE_NUMBER_DEPTH ||
    lines.every(({ left }) => left > x) ||
    lines.every(({ right }) => right < x)
  );
}

function getRole(line: TextLine): MarginRole {
  return parsePageNumber(line.text) === null ? 'header' : 'page-number';
}

function getDepth({ baseline, page }: TextLine): number {
  return Math.min(baseline, page.height - baseline) / page.height;
}

function getEdgeRows(rowsFromEdge: TextLine[][], edge: 'top' | 'bottom'): EdgeRow[] {
  return rowsFromEdge
    .slice(0, MAX_MARGIN_ROW_COUNT)
    .filter(
      ([line]) =>
        getDepth(line) < MAX_MARGIN_DEPTH && line.baseline < line.page.height / 2 === (edge === 'top'),
    )
    .map((lines, index) => {
      const innerLine = rowsFromEdge[index + 1]?.[0];
      const pitch = innerLine ? Math.abs(innerLine.baseline - lines[0].baseline) : Infinity;
      const isDetached = pitch >= MIN_DETACHED_PITCH * Math.min(lines[0].fontSize, innerLine?.fontSize ?? 1);
      return { lines, keys: lines.map((line) => getRecurrenceKey(line.text)), isDetached };
    });
}

async function markEdgeRows(
  rowsByPage: EdgeRow[][],
  bodyFontSize: number,
  roles: Map<TextLine, MarginRole>,
  checkpoint: Checkpoint,
): Promise<void> {
  const peersByRow = new Map<EdgeRow, EdgeRow[]>();
  const recurringRows = new Set<EdgeRow>();
  for (const [pageIndex, rows] of rowsByPage.entries()) {
    await checkpoint();
    const nearbyRows = NEARBY_PAGE_OFFSETS.flatMap((offset) => rowsByPage[pageIndex + offset] ?? []);
    for (const row of rows) {
      const peers = nearbyRows.filter((other) => isAtSameHeight(row.lines[0], other.lines[0]));
      peersByRow.set(row, peers);
      if (peers.some((peer) => isRecurrence(row, peer, bodyFontSize))) recurringRows.add(row);
    }
  }

  const isMarginRow = (row: EdgeRow): boolean => {
    const peers = peersByRow.get(row) ?? [];
    const recurringPeers = peers.filter((peer) => recurringRows.has(peer));
    if (recurringRows.has(row)) return recurringPeers.length >= MIN_RECURRING_SHARE * peers.length;
    // The header of a one-page section appears once, at the height and in the type of the others.
    const isLikePeer = (peer: EdgeRow): boolean =>
      peer.isDetached && isSameSize(peer.lines[0].fontSize, row.lines[0].fontSize);
    return (
      row.isDetached &&
      recurringPeers.filter(isLikePeer).length > Math.max(1, MIN_RECURRING_SHARE * peers.length)
    );
  };

  for (const rows of rowsByPage) {
    await checkpoint();
    const bodyIndex = rows.findIndex((row) => !isMarginRow(row));
    const marginRows = rows.slice(0, bodyIndex === -1 ? rows.length : bodyIndex);
    // A repeated table heading recurs too, but it touches the rows below it.
    while (marginRows.length > 0 && !isMarginBoundary(marginRows[marginRows.length - 1])) marginRows.pop();
    for (const line of marginRows.flatMap((row) => row.lines)) roles.set(line, getRole(line));
    if (rows.length > 0 && isLonePageNumber(rows[0])) roles.set(rows[0].lines[0], 'page-number');
  }
}

function isAtSameHeight(line: TextLine, other: TextLine): boolean {
  return (
    Math.abs(line.baseline - other.baseline) <= MAX_BASELINE_SHIFT * Math.min(line.fontSize, other.fontSize)
  );
}

function isMarginBoundary(row: EdgeRow): boolean {
  return row.isDetached || row.lines.some((line) => getRole(line) === 'page-number');
}

/** Whether two rows of nearby pages hold the same text, or page numbers in sequence. */
function isRecurrence(row: EdgeRow, peer: EdgeRow, bodyFontSize: number): boolean {
  const [firstLine] = row.lines;
  const isHeading = firstLine.fontSize > MAX_HEADER_SIZE_RATIO * bodyFontSize;
  const isSentence =
    row.lines.length === 1 && endsSentence(firstLine.text) && !isLargerSize(bodyFontSize, firstLine.fontSize);
  if ((isHeading || isSentence) && getRole(firstLine) === 'header') return false;
  const key = row.keys.join('');
  if (key !== '' && key === peer.keys.join('') && !isNumberedNote(row, peer)) return true;
  const peerOffsets = getPageNumberOffsets(peer);
  return getPageNumberOffsets(row).some((offset) => peerOffsets.includes(offset));
}

/** Footnotes such as "12 Ibid." and "13 Ibid." differ only in their numbers. */
function isNumberedNote(row: EdgeRow, peer: EdgeRow): boolean {
  return [row, peer].every(({ lines }) => /^[⁰¹²³⁴-⁹]|^\d+\.? .*\.$/.test(lines[0].text));
}

/** Returns printed minus physical page number for each number at an end of the row. Page numbers keep it constant. */
function getPageNumberOffsets({ lines, isDetached }: EdgeRow): number[] {
  const candidates = lines.map((line) => line.text);
  if (isDetached) {
    const lastText = lines[lines.length - 1].text;
    const firstWord = lines[0].text.split(' ', 1)[0];
    if (!endsSentence(lastText) && !/:\/\//.test(lastText))
      candidates.push(firstWord, lastText.slice(lastText.lastIndexOf(' ') + 1));
  }
  return candidates
    .map(parsePageNumber)
    .filter((number) => number !== null)
    .map((number) => number - lines[0].page.number);
}

/** A chapter's first page often has its number at the foot, where no nearby page has one. */
function isLonePageNumber({ lines, isDetached }: EdgeRow): boolean {
  const [line] = lines;
  const isAtFoot = line.baseline > line.page.height / 2;
  const isPlausible = isAtFoot
    ? getDepth(line) < 2 * MAX_LONE_NUMBER_DEPTH
    : getDepth(line) < MAX_LONE_NUMBER_DEPTH / 2;
  return lines.length === 1 && isDetached && isPlausible && getRole(line) === 'page-number';
}

export interface RecurringLine {
  text: string;
  pageCount: number;
}

/** Lists the distinct headers, most frequent first. */
export function summarizeHeaders(roles: ReadonlyMap<TextLine, MarginRole>): RecurringLine[] {
  const textsByKey = new Map<string, string>();
  const lastPagesByKey = new Map<string, number>();
  const pageCountsByKey = new Map<string, number>();
  roles.forEach((role, { text, page }) => {
    if (role !== 'header') return;
    const key = text.replace(/\d+/g, '');
    if (!textsByKey.has(key)) textsByKey.set(key, text);
    if (lastPagesByKey.get(key) !== page.number) addCount(pageCountsByKey, key);
    lastPagesByKey.set(key, page.number);
  });
  return [...textsByKey]
    .map(([key, text]) => ({ text, pageCount: pageCountsByKey.get(key) ?? 0 }))
    .sort((a, b) => b.pageCount - a.pageCount);
}
