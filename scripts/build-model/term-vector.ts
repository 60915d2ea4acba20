import { CODE_BLOCK_COUNT } from '../../src/domain/embedding/term-hash';
import { getCodeBlocks, TERM_VECTOR_NORM } from './codebook';
import { WORD_VECTOR_DIMENSION } from './spacy-vocabulary';
import type { StemVector } from './stem-vectors';
import { addScaled, computeNorm, normalizeVector, quantizeVector } from './vector-math';

// In each block, the first 75 dimensions (the head) mix GloVe with the code. The other 21 hold only the code.
const HEAD_DIMENSION = WORD_VECTOR_DIMENSION / CODE_BLOCK_COUNT;
// The fraction of a block's squared norm that is in the head.
const HEAD_SHARE = 0.85;
// The vectors of rare stems cluster (names, drugs, foreign words), so their code must separate them.
// The code's fraction of the head grows from 0 at this frequency rank to 0.25 at rank 50,000.
const FIRST_CODED_RANK = 1000;
const CODE_SHARE_PER_DECADE = 0.15;

/** Returns `values` scaled to the squared norm `share`. */
function scaleToShare(values: Int8Array, share: number): Float64Array {
  const scale = Math.sqrt(share) / computeNorm(values);
  return Float64Array.from(values, (value) => value * scale);
}

/** Returns the blocks of the term vector of a stem: its GloVe direction mixed with its hashed code. */
export function createStemBlocks({ stem, vector, rank }: StemVector): Int8Array[] {
  const codeShare = CODE_SHARE_PER_DECADE * Math.log10(Math.max(1, rank / FIRST_CODED_RANK));
  const direction = normalizeVector(vector);
  const blocks = getCodeBlocks(stem).map((code, blockIndex) => {
    const head = scaleToShare(code.subarray(0, HEAD_DIMENSION), (HEAD_SHARE * codeShare) / CODE_BLOCK_COUNT);
    addScaled(head, direction.subarray(blockIndex * HEAD_DIMENSION), Math.sqrt(HEAD_SHARE * (1 - codeShare)));
    const tail = scaleToShare(code.subarray(HEAD_DIMENSION), (1 - HEAD_SHARE) / CODE_BLOCK_COUNT);
    return Float64Array.of(...head, ...tail);
  });
  const scale = TERM_VECTOR_NORM / computeNorm(blocks.map(computeNorm));
  return blocks.map((block) => quantizeVector(block, scale));
}
