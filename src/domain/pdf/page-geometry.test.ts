import { getUprightX, getUprightY, toDisplayedBox } from './page-geometry';

describe('upright frames', () => {
  it.each([
    [0, 20, 170],
    [1, 30, 20],
    [2, 80, 30],
    [3, 170, 80],
  ] as const)('converts a point for direction %i', (direction, x, y) => {
    const bounds = [10, 10, 110, 210] as const;

    expect([getUprightX(bounds, direction, 30, 40), getUprightY(bounds, direction, 30, 40)]).toEqual([x, y]);
  });
});

describe('toDisplayedBox', () => {
  it('keeps a box whose text is displayed upright', () => {
    expect(toDisplayedBox([0, 0, 0.5, 0.25], 1, 1)).toEqual([0, 0, 0.5, 0.25]);
  });

  it('moves the start of upward text to the bottom left', () => {
    expect(toDisplayedBox([0, 0, 0.5, 0.25], 1, 0)).toEqual([0, 0.5, 0.25, 1]);
  });
});
