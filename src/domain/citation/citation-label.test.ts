import { createUniqueLabel } from './citation-label';

describe('createUniqueLabel', () => {
  it.each([
    ['Marsh', 2020, 'Marsh (2020), Rivers'],
    ['Marsh; Reed', 2020, 'Marsh; Reed (2020), Rivers'],
    ['Marsh, A.; Reed, B.; Fenn, C.', 2020, 'Marsh, A. et al. (2020), Rivers'],
    ['Marsh', null, 'Marsh (n.d.), Rivers'],
    [null, 2020, 'Rivers (2020)'],
    [null, null, 'Rivers'],
  ])('formats authors %p and year %p as %p', (authors, year, expectedLabel) => {
    expect(createUniqueLabel({ title: 'Rivers', authors, year }, [])).toBe(expectedLabel);
  });

  it.each([
    ['Marsh', 2020, ['MARSH (2020), rivers'], 'Marsh (2020a), Rivers'],
    ['Marsh', 2020, ['Marsh (2020), Rivers', 'Marsh (2020a), Rivers'], 'Marsh (2020b), Rivers'],
    [null, 2020, ['Rivers (2020)'], 'Rivers (2020a)'],
    ['Marsh', null, ['Marsh (n.d.), Rivers'], 'Marsh (n.d.), Rivers a'],
  ])('suffixes authors %p and year %p after %p as %p', (authors, year, existingLabels, expectedLabel) => {
    expect(createUniqueLabel({ title: 'Rivers', authors, year }, existingLabels)).toBe(expectedLabel);
  });

  it('continues with two letters after "z"', () => {
    const existingLabels = ['', ...'abcdefghijklmnopqrstuvwxyz'].map((suffix) => `Rivers (2020${suffix})`);

    expect(createUniqueLabel({ title: 'Rivers', authors: null, year: 2020 }, existingLabels)).toBe(
      'Rivers (2020aa)',
    );
  });
});
