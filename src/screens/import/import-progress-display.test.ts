import { describeProgress } from './import-progress-display';

describe('describeProgress', () => {
  it.each([
    ['reading-pdf', 8, 12, 'Reading page 8 of 12'],
    ['reading-epub', 131_072, 524_288, 'Reading 25%'],
    ['copying', 500, 500, 'Opening'],
  ] as const)('describes %s at %d of %d as "%s"', (stage, completedCount, totalCount, expectedText) => {
    expect(describeProgress({ stage, completedCount, totalCount })).toBe(expectedText);
  });
});
