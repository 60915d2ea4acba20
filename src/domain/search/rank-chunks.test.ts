import fc from 'fast-check';
import { rankChunks } from './rank-chunks';

/** Each chunk's rowId is its index. By default all are in one section, in document order. */
function rankTestChunks(chunks) {
  const matrix = {
    rowIds: chunks.map((_, index) => index),
    sectionIds: chunks.map(({ sectionId = 'first' }) => sectionId),
    ordinals: chunks.map(({ ordinal }, index) => ordinal ?? index),
  };
  const weighting = {
    weights: chunks.map(({ weight = 1 }) => weight),
    sectionPositionsById: new Map([
      ['first', 0],
      ['second', 1],
    ]),
  };
  return rankChunks(
    Float32Array.from(chunks, ({ similarity }) => similarity),
    { matrix, weighting },
  );
}

describe('rankChunks', () => {
  it.each([
    [0.25, 0.40625],
    [1, 0.5],
    [3, 0.75],
    [9, 1.5],
    [27, 1.5],
  ])('scores similarity 0.5 at weight %d as %d', (weight, score) => {
    expect(rankTestChunks([{ similarity: 0.5, weight }])).toEqual([
      { rowId: 0, similarity: 0.5, weight, score },
    ]);
  });

  it('omits a chunk of weight 0', () => {
    expect(rankTestChunks([{ similarity: 1, weight: 0 }, { similarity: -0.5 }])).toMatchObject([
      { rowId: 1 },
    ]);
  });

  it('orders capped scores by their uncapped values', () => {
    const results = rankTestChunks([
      { similarity: 0.6, weight: 9 },
      { similarity: 0.9, weight: 9 },
    ]);

    expect(results).toMatchObject([
      { rowId: 1, score: 1.5 },
      { rowId: 0, score: 1.5 },
    ]);
  });

  it('orders equal scores by section, then by ordinal', () => {
    const results = rankTestChunks([
      { similarity: 0.5, sectionId: 'second', ordinal: 0 },
      { similarity: 0.5, sectionId: 'first', ordinal: 1 },
      { similarity: 0.5, sectionId: 'first', ordinal: 0 },
    ]);

    expect(results.map(({ rowId }) => rowId)).toEqual([2, 1, 0]);
  });

  it('selects the same ten chunks as a full sort', () => {
    const similarityArbitrary = fc.integer({ min: -8, max: 8 }).map((eighths) => eighths / 8);
    const chunkArbitrary = fc.record({
      similarity: similarityArbitrary,
      weight: fc.constantFrom(0, 0.5, 1, 3, 9),
    });
    fc.assert(
      fc.property(fc.array(chunkArbitrary, { maxLength: 60, size: 'max' }), (chunks) => {
        const expectedRowIds = chunks
          .map(({ similarity, weight }, rowId) => ({
            rowId,
            weight,
            score: similarity * (0.75 + weight / 4),
          }))
          .filter(({ weight }) => weight > 0)
          .sort((left, right) => right.score - left.score)
          .slice(0, 10)
          .map(({ rowId }) => rowId);

        expect(rankTestChunks(chunks).map(({ rowId }) => rowId)).toEqual(expectedRowIds);
      }),
      { seed: 1 },
    );
  });
});
