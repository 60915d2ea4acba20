import { createNestedEpub } from '../../../test/fixtures/paragraph-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { getSourceOverview } from './get-source-overview';
import { setSectionWeights } from './set-section-weights';

let context: TestContext;
let sourceId: string;

beforeEach(async () => {
  context = await createTestContext();
  [{ id: sourceId }] = (
    await seedCorpus(context, { documents: [createNestedEpub()], stage: 'embedded' })
  ).sources;
});

function listEffectiveWeights(): number[] {
  return getSourceOverview(context, sourceId).sections.map((section) => section.effectiveWeight);
}

describe('setSectionWeights', () => {
  it("multiplies a section's weight into its children", () => {
    const [part, rivers] = getSourceOverview(context, sourceId).sections;

    setSectionWeights(context, { sourceId, sectionIds: [part.id], weight: 2 });
    setSectionWeights(context, { sourceId, sectionIds: [rivers.id], weight: 1.5 });

    expect(listEffectiveWeights()).toEqual([2, 3, 2, 1]);
  });

  it('gives every section of a source the same effective weight', () => {
    setSectionWeights(context, { sourceId, weight: 2 });

    expect(listEffectiveWeights()).toEqual([2, 2, 2, 2]);
  });

  it('makes no chunk stale', () => {
    setSectionWeights(context, { sourceId, weight: 0 });

    expect(getSourceOverview(context, sourceId).counts.staleCount).toBe(0);
  });

  it.each([-0.5, 0.25, 3.5, NaN])('rejects the weight %d', (weight) => {
    expect(() => setSectionWeights(context, { sourceId, weight })).toThrow(
      expect.objectContaining({ code: 'invalid-input' }),
    );
  });

  it('rejects a section that no longer exists', () => {
    expect(() => setSectionWeights(context, { sourceId, sectionIds: ['deleted'], weight: 2 })).toThrow(
      expect.objectContaining({ code: 'not-found' }),
    );
  });
});
