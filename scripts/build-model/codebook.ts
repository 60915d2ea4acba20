import { createHash } from 'node:crypto';
import { EMBEDDING_DIMENSION } from '../../src/domain/embedding/embedder';
import { CODE_BLOCK_COUNT, CODEBOOK_ROW_COUNT, getCodeRows } from '../../src/domain/embedding/term-hash';

const BLOCK_DIMENSION = EMBEDDING_DIMENSION / CODE_BLOCK_COUNT;
// Leaves int8 room for components of 6 standard deviations in the term vectors, which share this scale.
const CODE_MAGNITUDE = 20;
/** The norm of every code and term vector, as stored in the model. */
export const TERM_VECTOR_NORM = CODE_MAGNITUDE * Math.sqrt(EMBEDDING_DIMENSION);

function createCodebookRow(row: number): Int8Array {
  const randomBytes = createHash('shake256', { outputLength: BLOCK_DIMENSION }).update(String(row)).digest();
  return Int8Array.from(randomBytes, (byte) => (byte < 128 ? CODE_MAGNITUDE : -CODE_MAGNITUDE));
}

/** Blocks of pseudorandom signs. */
export const CODEBOOK: readonly Int8Array[] = Array.from({ length: CODEBOOK_ROW_COUNT }, (_, row) =>
  createCodebookRow(row),
);

/** Returns the blocks of the term's code. The graph looks up the same blocks for an unknown term. */
export function getCodeBlocks(term: string): Int8Array[] {
  return getCodeRows(term).map((row) => CODEBOOK[row]);
}
