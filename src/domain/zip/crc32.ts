export interface Crc32Hasher {
  update(bytes: Uint8Array): void;
  /** Returns the unsigned checksum. */
  digest(): number;
}

// The bit-reversed polynomial of ZIP: https://www.rfc-editor.org/rfc/rfc1952#section-8
const POLYNOMIAL = 0xedb88320;
const WORD_BYTE_COUNT = 4;

/** Maps each byte to its remainder after `bitCount` bits of input. */
function createTable(bitCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_value, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < bitCount; bit++) {
      remainder = remainder & 1 ? (remainder >>> 1) ^ POLYNOMIAL : remainder >>> 1;
    }
    return remainder;
  });
}

const TABLES = [8, 16, 24, 32].map(createTable);

/** Takes four bytes a step ("slicing-by-4"), which without a JIT is over twice as fast as fflate's loop. */
function updateRemainder(initialRemainder: number, bytes: Uint8Array): number {
  const [table8, table16, table24, table32] = TABLES;
  const wordCount = Math.floor(bytes.length / WORD_BYTE_COUNT);
  // The copy aligns the words. They are little-endian, as on every iOS and Android device.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  let remainder = initialRemainder;
  for (let index = 0; index < wordCount; index++) {
    const word = remainder ^ words[index];
    remainder =
      table32[word & 255] ^ table24[(word >>> 8) & 255] ^ table16[(word >>> 16) & 255] ^ table8[word >>> 24];
  }
  for (const byte of bytes.subarray(wordCount * WORD_BYTE_COUNT)) {
    remainder = table8[(remainder ^ byte) & 255] ^ (remainder >>> 8);
  }
  return remainder;
}

export function createCrc32Hasher(): Crc32Hasher {
  let remainder = ~0;
  return {
    update(bytes) {
      remainder = updateRemainder(remainder, bytes);
    },
    digest: () => ~remainder >>> 0,
  };
}
