// Terms that share a prefix share part of their code, which matches inflections in any language.
const PREFIX_LENGTHS = [4, 5, 6, Infinity];

export const CODE_BLOCK_COUNT = PREFIX_LENGTHS.length;
/** A prime, so that every bit of a hash affects the row. */
export const CODEBOOK_ROW_COUNT = 4093;

/** The unsigned 32-bit FNV-1a hash of the UTF-16 code units. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns the codebook row for each block of the term's pseudorandom code. */
export function getCodeRows(term: string): number[] {
  // The block index keeps the rows of a short term independent, although its prefixes are equal.
  return PREFIX_LENGTHS.map(
    (length, blockIndex) => hashText(`${blockIndex}${term.slice(0, length)}`) % CODEBOOK_ROW_COUNT,
  );
}
