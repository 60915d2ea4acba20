import { centerPagePoint, keepInViewport, scaleAboutFocalPoint } from './page-transform';

const LAYOUT = { viewportSize: { width: 400, height: 600 }, pageSize: { width: 400, height: 600 } };
const UNZOOMED = { scale: 1, x: 0, y: 0 };

describe('keepInViewport', () => {
  it("stops a pan at the page's edges", () => {
    expect(keepInViewport(LAYOUT, { scale: 2, x: 900, y: -900 })).toEqual({ scale: 2, x: 200, y: -300 });
  });
});

describe('scaleAboutFocalPoint', () => {
  it('keeps the point under the fingers in place', () => {
    expect(scaleAboutFocalPoint(LAYOUT, UNZOOMED, 2, { x: 100, y: 450 })).toEqual({
      scale: 2,
      x: 100,
      y: -150,
    });
  });

  it.each([
    [0.2, 1],
    [40, 5],
  ])('limits the scale %d to %d', (targetScale, expectedScale) => {
    expect(scaleAboutFocalPoint(LAYOUT, UNZOOMED, targetScale, { x: 0, y: 0 }).scale).toBe(expectedScale);
  });
});

describe('centerPagePoint', () => {
  it('moves the point to the center of the viewport', () => {
    expect(centerPagePoint(LAYOUT, 4, { x: 0.25, y: 0.75 })).toEqual({ scale: 4, x: 400, y: -600 });
  });
});
