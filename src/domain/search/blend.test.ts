import { KeywordBlender } from './blend';

// Three chunks of equal length, so one occurrence of a keyword scores exactly its idf.
const CORPUS = {
  chunkIndexesByRowId: new Map([
    [11, 0],
    [12, 1],
    [13, 2],
  ]),
  keywordCounts: [4, 4, 4],
  totalKeywordCount: 12,
};

function blendScores(keywords, cosines = [0, 0, 0]) {
  const blender = new KeywordBlender(CORPUS);
  for (const { rowIds, queryFrequency = 1 } of keywords) blender.addKeyword(rowIds, queryFrequency);
  return [...blender.blendWithCosines(Float32Array.from(cosines))].map((value) => Number(value.toFixed(4)));
}

describe('KeywordBlender', () => {
  it('halves the cosines when no keyword matches', () => {
    expect(blendScores([], [0.8, 0.4, -0.2])).toEqual([0.4, 0.2, -0.1]);
  });

  it('saturates the frequency of a keyword', () => {
    expect(blendScores([{ rowIds: [11, 12, 12] }])).toEqual([0.5, 0.6875, 0]);
  });

  it('weights a rare keyword above a common one', () => {
    // idf is ln(8 / 3) for one chunk of three, and ln(1.6) for two.
    expect(blendScores([{ rowIds: [11] }, { rowIds: [12, 13] }])).toEqual([0.338, 0.162, 0.162]);
  });

  it('counts a keyword as often as the query repeats it', () => {
    expect(blendScores([{ rowIds: [11], queryFrequency: 3 }, { rowIds: [12] }])).toEqual([0.375, 0.125, 0]);
  });

  it('ignores a keyword that only another corpus has', () => {
    expect(blendScores([{ rowIds: [11] }, { rowIds: [7, 99] }])).toEqual([0.5, 0, 0]);
  });
});
