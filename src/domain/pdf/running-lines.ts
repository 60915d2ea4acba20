import type { Checkpoint } from '../checkpoint';
import {
  findPageEdges,
  getEdgeDepth,
  getPageNumberOffset,
  getRecurrenceKey,
  isInTopHalf,
  type EdgeRow,
} from './edge-rows';
import { isLargerSize, isSameSize, type BodyFont } from './font-sizes';
import type { PageLines, TextLine } from './layout';
import { mapPages } from './checkpoints';
import { findOutermostNumbers, isSidePageNumber } from './side-page-numbers';
import { endsSentence } from './text-patterns';

/** An edge row, compared with the rows at its height on nearby pages. */
interface RowComparison {
  peers: EdgeRow[];
  /** Whether a peer has the same text, digits aside. */
  hasRecurringText: boolean;
  /** Whether a peer has the same text or continues the row's page number. */
  isRecurring: boolean;
}

// Headers alternate between odd and even pages, and a blank or opening page interrupts them.
const NEARBY_PAGE_OFFSETS = [-1, 1, -2, 2, -3, 3, -4, 4];
// In ems. The pages of a scan shift against each other by more than a line.
const MAX_BASELINE_SHIFT = 0.6;
const MAX_SCAN_SHIFT = 3;
// Body text also repeats by chance, but not in this share of the rows at one height.
const MIN_RECURRING_SHARE = 0.5;
// Larger recurring text is a heading such as "Chapter 3".
const MAX_HEADER_SIZE_RATIO = 1.25;
// A single letter labels a panel of a figure or a group of an index.
const MIN_KEY_LENGTH = 2;
const MIN_SHARED_TRIGRAM_SHARE = 0.5;
// Fractions of the page. No body text is this close to the edge.
const BLANK_MARGIN_DEPTH = 0.06;
const SIDE_MARGIN_DEPTH = 0.12;
const NUMBERED_NOTE = /^[⁰¹²³⁴-⁹]|^\d+\.? .*\.$/;

/** Finds the headers, footers, page numbers and rotated margin text that recur on nearby pages. */
export async function findRunningLines(
  pages: readonly PageLines[],
  bodyFont: BodyFont,
  checkpoint: Checkpoint,
): Promise<TextLine[][]> {
  const edges = await mapPages(pages, checkpoint, ({ lines }) => findPageEdges(lines));
  const sideKeys = await mapPages(pages, checkpoint, ({ sideLines }) => new Set(sideLines.map(getSideKey)));
  const sideNumbers = await mapPages(pages, checkpoint, ({ lines }) => findOutermostNumbers(lines));
  const comparisons = new Map<EdgeRow, RowComparison>();
  const nearbyRowsByPage = await mapPages(edges, checkpoint, (pageEdges, pageIndex) => {
    const nearbyEdges = getNearby(edges, pageIndex);
    const topRows = nearbyEdges.flatMap(({ top }) => top);
    const bottomRows = nearbyEdges.flatMap(({ bottom }) => bottom);
    for (const row of pageEdges.top) comparisons.set(row, compareRow(row, topRows, bodyFont));
    for (const row of pageEdges.bottom) comparisons.set(row, compareRow(row, bottomRows, bodyFont));
    return topRows.concat(bottomRows);
  });

  return mapPages(pages, checkpoint, (page, pageIndex) => {
    const { top, bottom } = edges[pageIndex];
    const marginRows = [...selectMarginRows(top, comparisons), ...selectMarginRows(bottom, comparisons)];
    const nearbySideKeys = getNearby(sideKeys, pageIndex);
    const isRunningSideLine = (line: TextLine): boolean =>
      nearbySideKeys.some((keys) => keys.has(getSideKey(line))) && isInSideMargin(line, page);
    return [
      ...marginRows.flatMap((row) => row.lines),
      ...[...top, ...bottom].flatMap((row) => findNumbersInSequence(row, comparisons.get(row)?.peers ?? [])),
      ...[top[0], bottom[0]]
        .filter((row) => row && isLonePageNumber(row, nearbyRowsByPage[pageIndex]))
        .map((row) => row.lines[0]),
      ...sideNumbers[pageIndex].filter((line) =>
        isSidePageNumber(line, getNearby(sideNumbers, pageIndex).flat()),
      ),
      ...page.sideLines.filter(isRunningSideLine),
    ];
  });
}

function getNearby<Item>(itemsByPage: readonly Item[], pageIndex: number): Item[] {
  return NEARBY_PAGE_OFFSETS.map((offset) => itemsByPage[pageIndex + offset]).filter(
    (item) => item !== undefined,
  );
}

function compareRow(row: EdgeRow, nearbyRows: readonly EdgeRow[], bodyFont: BodyFont): RowComparison {
  const peers = nearbyRows.filter((other) => isAtSameHeight(row, other, bodyFont));
  if (row.numberLines.length === 0 && isSetAsBody(row, bodyFont))
    return { peers, hasRecurringText: false, isRecurring: false };
  // Footnotes such as "12 Ibid." and "13 Ibid." differ only in their numbers.
  const hasKey =
    row.key.length >= MIN_KEY_LENGTH &&
    !(NUMBERED_NOTE.test(row.lines[0].text) && !isInTopHalf(row.lines[0]));
  const hasRecurringText =
    hasKey &&
    peers.some(
      (peer) =>
        peer.key === row.key || (bodyFont.isEstimated && row.isOutermost && isSimilarKey(row.key, peer.key)),
    );
  return {
    peers,
    hasRecurringText,
    isRecurring: hasRecurringText || peers.some((peer) => hasNumberInSequence(row, peer)),
  };
}

/** OCR misreads a few letters of each copy of a header. */
function isSimilarKey(key: string, otherKey: string): boolean {
  const trigrams = Array.from({ length: Math.max(0, key.length - 2) }, (_, index) =>
    key.slice(index, index + 3),
  );
  const sharedCount = trigrams.filter((trigram) => otherKey.includes(trigram)).length;
  return (
    sharedCount > 0 && sharedCount >= MIN_SHARED_TRIGRAM_SHARE * (Math.max(key.length, otherKey.length) - 2)
  );
}

function isAtSameHeight(row: EdgeRow, other: EdgeRow, bodyFont: BodyFont): boolean {
  const shift = Math.abs(row.lines[0].baseline - other.lines[0].baseline) / bodyFont.size;
  if (!bodyFont.isEstimated || !(row.isOutermost || other.isOutermost)) return shift <= MAX_BASELINE_SHIFT;
  return row.isOutermost === other.isOutermost && shift <= MAX_SCAN_SHIFT;
}

/** Whether the row is a heading, or a sentence in body type. Estimated sizes cannot show either. */
function isSetAsBody({ lines }: EdgeRow, { size, isEstimated }: BodyFont): boolean {
  const [{ fontSize, text }] = lines;
  const isSentence =
    lines.length === 1 && endsSentence(text) && !text.endsWith(' et al.') && !isLargerSize(size, fontSize);
  return !isEstimated && (isSentence || fontSize > MAX_HEADER_SIZE_RATIO * size);
}

function hasNumberInSequence(row: EdgeRow, peer: EdgeRow): boolean {
  return row.pageNumberOffsets.some((offset) => peer.pageNumberOffsets.includes(offset));
}

/** Returns the rows from the edge inward that recur, up to the white space that separates them from the body. */
function selectMarginRows(
  rows: readonly EdgeRow[],
  comparisons: ReadonlyMap<EdgeRow, RowComparison>,
): EdgeRow[] {
  const bodyIndex = rows.findIndex((row) => !isMarginRow(row, comparisons));
  const marginRows = bodyIndex === -1 ? rows : rows.slice(0, bodyIndex);
  // The heading of a table that spans pages recurs too, but it touches the rows below it.
  return marginRows.slice(0, marginRows.findLastIndex((row) => row.isDetached) + 1);
}

function isMarginRow(row: EdgeRow, comparisons: ReadonlyMap<EdgeRow, RowComparison>): boolean {
  const { peers = [], hasRecurringText, isRecurring } = comparisons.get(row) ?? {};
  const recurringPeers = peers.filter((peer) => comparisons.get(peer)?.isRecurring);
  if (hasRecurringText || (isRecurring && row.key === ''))
    return recurringPeers.length >= MIN_RECURRING_SHARE * peers.length;
  // The header of a one-page section appears once, at the height and in the type of the other headers.
  const headerPeers = recurringPeers.filter((peer) => peer.isDetached && peer.key.length >= MIN_KEY_LENGTH);
  if (isRecurring) return headerPeers.length >= MIN_RECURRING_SHARE * peers.length;
  const similarPeers = headerPeers.filter((peer) =>
    isSameSize(peer.lines[0].fontSize, row.lines[0].fontSize),
  );
  return row.isDetached && similarPeers.length > Math.max(1, MIN_RECURRING_SHARE * peers.length);
}

/** A page number can stand beside the first line of the body, or above a notice that only one page has. */
function findNumbersInSequence(row: EdgeRow, peers: readonly EdgeRow[]): TextLine[] {
  return row.numberLines.filter((line) => {
    const isInSequence = (other: TextLine): boolean =>
      getPageNumberOffset(other) === getPageNumberOffset(line);
    return peers.filter((peer) => peer.numberLines.some(isInSequence)).length >= 2;
  });
}

/** A chapter's first page often has its number at the foot, where no nearby page has one. */
function isLonePageNumber(row: EdgeRow, nearbyRows: readonly EdgeRow[]): boolean {
  const [line] = row.lines;
  if (row.lines.length > 1 || row.numberLines.length === 0 || !row.isDetached) return false;
  if (getEdgeDepth(line) < BLANK_MARGIN_DEPTH) return true;
  return (
    !isInTopHalf(line) &&
    (getPageNumberOffset(line) === 0 || nearbyRows.some((other) => hasNumberInSequence(row, other)))
  );
}

function getSideKey(line: TextLine): string {
  return `${Math.round(line.baseline / line.fontSize)} ${getRecurrenceKey(line.text)}`;
}

/** Rotated text between the body's margins is an axis label or a column heading. */
function isInSideMargin(line: TextLine, { page, lines }: PageLines): boolean {
  const runsUpward = ((line.direction - page.direction) & 3) === 1;
  const x = runsUpward !== page.isMirrored ? line.baseline : page.width - line.baseline;
  const isNearEdge = Math.min(x, page.width - x) < SIDE_MARGIN_DEPTH * page.width;
  return isNearEdge || lines.every(({ left }) => left > x) || lines.every(({ right }) => right < x);
}
