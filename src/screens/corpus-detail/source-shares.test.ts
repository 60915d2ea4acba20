import { combineSmallEntries, formatShare } from './source-shares';

it('combines the entries beyond maxCount into one', () => {
  const entries = [0.5, 0.25, 0.25].map((fraction, index) => ({
    key: `source-${index}`,
    title: `Source ${index}`,
    wordFraction: fraction,
    weightFraction: fraction / 2,
  }));

  expect(combineSmallEntries(entries, 2)).toMatchObject([
    { title: 'Source 0' },
    { title: '2 other sources', wordFraction: 0.5, weightFraction: 0.25 },
  ]);
});

it('never formats a share as 0%', () => {
  expect(formatShare(0.001)).toBe('<1%');
});
