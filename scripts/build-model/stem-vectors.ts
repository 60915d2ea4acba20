import { foldText, stemWord } from '../../src/domain/embedding/words';
import { WORD_VECTOR_DIMENSION, type WordVector } from './spacy-vocabulary';
import { addScaled, computeNorm, normalizeVector } from './vector-math';
import { fitWhitening } from './whitening';

const STEM_COUNT = 50_000;
// Rarer stems have noisy vectors, so they do not contribute to the mean and covariance.
const WHITENING_SAMPLE_COUNT = 10_000;
// The source has ranks but no counts. The Zipf-Mandelbrot law gives frequency = 1 / (rank + offset).
const ZIPF_RANK_OFFSET = 10;

export interface StemVector {
  stem: string;
  /** 0 for the most frequent stem. */
  rank: number;
  /** The estimated fraction of English words that have this stem. */
  frequency: number;
  /** The norm of the mean GloVe vector of the stem's words. */
  sourceNorm: number;
  /** Whitened. */
  vector: Float64Array;
}

interface StemGroup {
  stem: string;
  frequencySum: number;
  /** Weighted by word frequency. */
  vectorSum: Float64Array;
}

function groupByStem(wordVectors: readonly WordVector[]): StemGroup[] {
  const groups = new Map<string, StemGroup>();
  wordVectors.forEach(({ word, vector }, rank) => {
    const foldedWord = foldText(word);
    if (!/^[a-z0-9]+$/.test(foldedWord)) return;
    const stem = stemWord(foldedWord);
    const frequency = 1 / (rank + ZIPF_RANK_OFFSET);
    const group = groups.get(stem) ?? {
      stem,
      frequencySum: 0,
      vectorSum: new Float64Array(WORD_VECTOR_DIMENSION),
    };
    group.frequencySum += frequency;
    addScaled(group.vectorSum, vector, frequency);
    groups.set(stem, group);
  });
  return [...groups.values()];
}

/** Returns the most frequent English stems. */
export function buildStemVectors(wordVectors: readonly WordVector[]): StemVector[] {
  const groups = groupByStem(wordVectors).sort((left, right) => right.frequencySum - left.frequencySum);
  const totalFrequency = groups.reduce((sum, group) => sum + group.frequencySum, 0);
  const whitenVector = fitWhitening(
    groups.slice(0, WHITENING_SAMPLE_COUNT).map(({ vectorSum }) => normalizeVector(vectorSum)),
  );
  return groups.slice(0, STEM_COUNT).map(({ stem, frequencySum, vectorSum }, rank) => ({
    stem,
    rank,
    frequency: frequencySum / totalFrequency,
    sourceNorm: computeNorm(vectorSum) / frequencySum,
    vector: whitenVector(normalizeVector(vectorSum)),
  }));
}
