import { foldText, stemWord } from '../../src/domain/embedding/words';
import { WORD_VECTOR_DIMENSION, type WordVector } from './spacy-vocabulary';
import { addScaled, normalizeVector } from './vector-math';
import { fitWhitening } from './whitening';

const TERM_COUNT = 50_000;
// Rarer terms have noisy vectors, so they do not contribute to the mean and covariance.
const WHITENING_SAMPLE_COUNT = 10_000;
// The source has ranks but no counts. Zipf-Mandelbrot's law gives frequency = 1 / (rank + offset).
const ZIPF_RANK_OFFSET = 10;

export interface TermEntry {
  term: string;
  /** The estimated fraction of English words that have this stem. */
  frequency: number;
  vector: Float64Array;
}

/** Sums the frequencies and the frequency-weighted vectors of the words that share a stem. */
function groupByStem(wordVectors: readonly WordVector[]): TermEntry[] {
  const entryByTerm = new Map<string, TermEntry>();
  wordVectors.forEach(({ word, vector }, rank) => {
    const foldedWord = foldText(word);
    if (!/^[a-z0-9]+$/.test(foldedWord)) return;
    const term = stemWord(foldedWord);
    const frequency = 1 / (rank + ZIPF_RANK_OFFSET);
    const entry = entryByTerm.get(term) ?? {
      term,
      frequency: 0,
      vector: new Float64Array(WORD_VECTOR_DIMENSION),
    };
    entry.frequency += frequency;
    addScaled(entry.vector, vector, frequency);
    entryByTerm.set(term, entry);
  });
  return [...entryByTerm.values()];
}

/** Returns the most frequent stems, most frequent first, with whitened vectors. */
export function buildTermTable(wordVectors: readonly WordVector[]): TermEntry[] {
  const allEntries = groupByStem(wordVectors).sort((left, right) => right.frequency - left.frequency);
  const totalFrequency = allEntries.reduce((sum, entry) => sum + entry.frequency, 0);
  const entries = allEntries.slice(0, TERM_COUNT);
  const whitenVector = fitWhitening(
    entries.slice(0, WHITENING_SAMPLE_COUNT).map(({ vector }) => normalizeVector(vector)),
  );
  return entries.map(({ term, frequency, vector }) => ({
    term,
    frequency: frequency / totalFrequency,
    vector: whitenVector(normalizeVector(vector)),
  }));
}
