import { formatTimeLeft } from './format-time-left';

describe('formatTimeLeft', () => {
  it.each([
    [0, 0, 'Getting ready'],
    [500, 100, 'About 1 second left'],
    [500, 2_000, 'About 2 seconds left'],
    [500, 12_000, 'About 15 seconds left'],
    [500, 58_000, 'About 1 minute left'],
    [100, 20_000, 'About 3 minutes left'],
  ])('after %d of 1,000 chunks in %d ms says "%s"', (completedCount, elapsedMs, expectedText) => {
    expect(formatTimeLeft({ completedCount, totalCount: 1_000, elapsedMs })).toBe(expectedText);
  });
});
