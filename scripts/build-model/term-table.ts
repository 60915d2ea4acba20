import { getCodeBlocks } from './codebook';
import type { StemVector } from './stem-vectors';
import { STOP_LISTS } from './stop-lists';
import { createStemBlocks } from './term-vector';

// Smooth inverse frequency: a stem of this frequency has half the weight of a rare one.
const HALF_WEIGHT_FREQUENCY = 5e-4;
// GloVe gives specific words longer vectors than general ones. This norm leaves the weight unchanged.
const REFERENCE_NORM = 6.5;
const NORM_EXPONENT = 0.4;

/** The weight of a term without a GloVe vector. */
export const DEFAULT_TERM_WEIGHT = 1;

export interface TermEntry {
  term: string;
  /** The term vector, in CODE_BLOCK_COUNT blocks. */
  blocks: Int8Array[];
  weight: number;
}

function getStemWeight({ frequency, sourceNorm }: StemVector): number {
  const frequencyWeight = HALF_WEIGHT_FREQUENCY / (HALF_WEIGHT_FREQUENCY + frequency);
  return frequencyWeight * (sourceNorm / REFERENCE_NORM) ** NORM_EXPONENT;
}

/** Returns the English stems and the stop terms of every language, sorted by UTF-16 code unit. */
export function buildTermTable(stemVectors: readonly StemVector[]): TermEntry[] {
  const stemVectorByTerm = new Map(stemVectors.map((stemVector) => [stemVector.stem, stemVector]));
  const stopTerms = STOP_LISTS.flatMap((stopList) => [...stopList]);
  return [...new Set([...stemVectorByTerm.keys(), ...stopTerms])].sort().map((term) => {
    const stemVector = stemVectorByTerm.get(term);
    return stemVector === undefined
      ? { term, blocks: getCodeBlocks(term), weight: DEFAULT_TERM_WEIGHT }
      : { term, blocks: createStemBlocks(stemVector), weight: getStemWeight(stemVector) };
  });
}
