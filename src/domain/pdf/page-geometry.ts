import type { PageBox } from '../parsed-document';
import type { PdfPageGeometry, QuarterTurns } from './pdf-content';

// An upright frame is the page turned so that text of one direction runs left to right, with the origin at
// its top-left corner and y growing downward.

type Bounds = PdfPageGeometry['bounds'];

/** Converts a point in PDF user space to its x in the upright frame of `direction`. */
export function getUprightX(bounds: Bounds, direction: QuarterTurns, x: number, y: number): number {
  switch (direction) {
    case 0:
      return x - bounds[0];
    case 1:
      return y - bounds[1];
    case 2:
      return bounds[2] - x;
    case 3:
      return bounds[3] - y;
  }
}

/** Converts a point in PDF user space to its y in the upright frame of `direction`. */
export function getUprightY(bounds: Bounds, direction: QuarterTurns, x: number, y: number): number {
  return getUprightX(bounds, toQuarterTurns(direction - 1), x, y);
}

export function getUprightSize(bounds: Bounds, direction: QuarterTurns): { width: number; height: number } {
  const width = bounds[2] - bounds[0];
  const height = bounds[3] - bounds[1];
  return direction % 2 === 0 ? { width, height } : { width: height, height: width };
}

export function toQuarterTurns(turnCount: number): QuarterTurns {
  // The mask leaves 0 to 3, also for a negative count.
  return (turnCount & 3) as QuarterTurns;
}

/** Converts a box in the upright frame of `direction` to the page as a viewer displays it. */
export function toDisplayedBox(box: PageBox, direction: QuarterTurns, rotation: QuarterTurns): PageBox {
  let turnedBox = box;
  for (let turnCount = toQuarterTurns(direction - rotation); turnCount > 0; turnCount--) {
    const [left, top, right, bottom] = turnedBox;
    turnedBox = [top, 1 - right, bottom, 1 - left];
  }
  return turnedBox;
}
