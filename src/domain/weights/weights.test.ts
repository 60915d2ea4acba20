import { distributeWeight, getEffectiveWeights, type WeightedSection } from './weights';

function createSection(
  id: string,
  parentId: string | null,
  weight: number = 1,
  included: boolean = true,
): WeightedSection {
  return { id, parentId, weight, included };
}

describe('getEffectiveWeights', () => {
  it.each([
    [0.5, 0.5, 0.25],
    [3, 3, 9],
    [0, 2, 0],
  ])('multiplies a parent of %d and a child of %d to %d', (parentWeight, childWeight, expectedWeight) => {
    const sections = [
      createSection('child', 'parent', childWeight),
      createSection('parent', null, parentWeight),
    ];

    expect(getEffectiveWeights(sections).get('child')).toBe(expectedWeight);
  });

  it('gives 0 to a section that is not included, but not to its included child', () => {
    const sections = [createSection('parent', null, 1, false), createSection('child', 'parent', 2)];

    expect(Object.fromEntries(getEffectiveWeights(sections))).toEqual({ parent: 0, child: 2 });
  });
});

describe('distributeWeight', () => {
  it('applies the weight once to a section below another selected one', () => {
    const sections = [
      createSection('part', null),
      createSection('chapter', 'part'),
      createSection('topic', 'chapter'),
      createSection('appendix', null),
    ];

    const weights = distributeWeight(sections, new Set(['part', 'topic', 'appendix']), 2);

    expect(Object.fromEntries(weights)).toEqual({ part: 2, topic: 1, appendix: 2 });
  });
});
