export const MIN_SCALE = 1;
const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The unzoomed page is centered in the viewport. */
export interface PageLayout {
  viewportSize: Size;
  pageSize: Size;
}

/** The page is scaled about its center, which is then moved by `x` and `y`. */
export interface PageTransform extends Point {
  scale: number;
}

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Limits the translation so that no edge of the page is pulled into the viewport. */
export function keepInViewport(
  { viewportSize, pageSize }: PageLayout,
  { scale, x, y }: PageTransform,
): PageTransform {
  'worklet';
  const maxX = Math.max(0, (pageSize.width * scale - viewportSize.width) / 2);
  const maxY = Math.max(0, (pageSize.height * scale - viewportSize.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** The part of the page under `focalPoint`, which is in viewport coordinates, stays under it. */
export function scaleAboutFocalPoint(
  layout: PageLayout,
  current: PageTransform,
  targetScale: number,
  focalPoint: Point,
): PageTransform {
  'worklet';
  const scale = clamp(targetScale, MIN_SCALE, MAX_SCALE);
  const offsetX = focalPoint.x - layout.viewportSize.width / 2;
  const offsetY = focalPoint.y - layout.viewportSize.height / 2;
  return keepInViewport(layout, {
    scale,
    x: offsetX - ((offsetX - current.x) * scale) / current.scale,
    y: offsetY - ((offsetY - current.y) * scale) / current.scale,
  });
}

/** Centers `pagePoint`, which is in fractions of the page, as far as the page's edges allow. */
export function centerPagePoint(layout: PageLayout, targetScale: number, pagePoint: Point): PageTransform {
  const scale = clamp(targetScale, MIN_SCALE, MAX_SCALE);
  const x = (0.5 - pagePoint.x) * layout.pageSize.width * scale;
  const y = (0.5 - pagePoint.y) * layout.pageSize.height * scale;
  return keepInViewport(layout, { scale, x, y });
}
