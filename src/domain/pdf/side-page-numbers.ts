import { getPageNumberOffset } from './edge-rows';
import type { TextLine } from './layout';
import { parsePageNumber } from './page-numbers';

// In ems.
const MAX_BASELINE_SHIFT = 0.6;
const MIN_PEER_COUNT = 2;

/** Returns the page's leftmost and rightmost lines if they hold only a number. */
export function findOutermostNumbers(lines: readonly TextLine[]): TextLine[] {
  if (lines.length === 0) return [];
  const leftmost = lines.reduce((outermost, line) => (line.left < outermost.left ? line : outermost));
  const rightmost = lines.reduce((outermost, line) => (line.right > outermost.right ? line : outermost));
  return [leftmost, rightmost].filter((line) => parsePageNumber(line.text) !== null);
}

/** Whether `line` is in sequence with the `findOutermostNumbers` of nearby pages, and at their height. */
export function isSidePageNumber(line: TextLine, nearbyNumbers: readonly TextLine[]): boolean {
  const peers = nearbyNumbers.filter(
    (other) =>
      Math.abs(other.baseline - line.baseline) <= MAX_BASELINE_SHIFT * line.fontSize &&
      getPageNumberOffset(other) === getPageNumberOffset(line),
  );
  return peers.length >= MIN_PEER_COUNT;
}
