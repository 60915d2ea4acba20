import type { WeightedMatrix } from './chunk-matrix';

const MAX_RESULT_COUNT = 10;

const MAX_SCORE = 1.5;
const BOOST_PER_WEIGHT = 0.25;

export interface RankedChunk {
  rowId: number;
  similarity: number;
  weight: number;
  /** min(1.5, similarity × (1 + 0.25 × (weight − 1))) */
  score: number;
}

interface Candidate {
  chunkIndex: number;
  uncappedScore: number;
}

/** Returns the best chunks whose weight is above 0. Ties sort by the uncapped score, then document order. */
export function rankChunks(similarities: Float32Array, { matrix, weighting }: WeightedMatrix): RankedChunk[] {
  const { weights, sectionPositionsById } = weighting;
  const getSectionPosition = ({ chunkIndex }: Candidate): number =>
    sectionPositionsById.get(matrix.sectionIds[chunkIndex]) ?? 0;
  const compareCandidates = (left: Candidate, right: Candidate): number =>
    right.uncappedScore - left.uncappedScore ||
    getSectionPosition(left) - getSectionPosition(right) ||
    matrix.ordinals[left.chunkIndex] - matrix.ordinals[right.chunkIndex];

  const candidates: Candidate[] = [];
  let thresholdScore = -Infinity;
  // This loop runs for every chunk without a JIT, so a chunk below the threshold costs no call or allocation.
  for (let chunkIndex = 0; chunkIndex < weights.length; chunkIndex++) {
    const weight = weights[chunkIndex];
    const uncappedScore = similarities[chunkIndex] * (1 + BOOST_PER_WEIGHT * (weight - 1));
    if (uncappedScore < thresholdScore || weight === 0) continue;
    candidates.push({ chunkIndex, uncappedScore });
    candidates.sort(compareCandidates).splice(MAX_RESULT_COUNT);
    thresholdScore = candidates[MAX_RESULT_COUNT - 1]?.uncappedScore ?? -Infinity;
  }

  return candidates.map(({ chunkIndex, uncappedScore }) => ({
    rowId: matrix.rowIds[chunkIndex],
    similarity: similarities[chunkIndex],
    weight: weights[chunkIndex],
    score: Math.min(MAX_SCORE, uncappedScore),
  }));
}
