import fs from 'node:fs';
import path from 'node:path';

export const WORD_VECTOR_DIMENSION = 300;

const MURMUR_MULTIPLIER = 0xc6a4a7935bd1e995n;
const MAP32_HEADER_BYTE_COUNT = 5;
const NPY_PREAMBLE_BYTE_COUNT = 10;

export interface WordVector {
  word: string;
  vector: Float32Array;
}

function mixUint64(value: bigint): bigint {
  return BigInt.asUintN(64, value * MURMUR_MULTIPLIER);
}

/** MurmurHash64A with seed 1, the key function of spaCy's StringStore. */
function hashString(text: string): bigint {
  const bytes = Buffer.from(text);
  let hash = 1n ^ mixUint64(BigInt(bytes.length));
  let offset = 0;
  for (; offset + 8 <= bytes.length; offset += 8) {
    const block = mixUint64(bytes.readBigUInt64LE(offset));
    hash = mixUint64(hash ^ mixUint64(block ^ (block >> 47n)));
  }
  if (offset < bytes.length) {
    hash = mixUint64(hash ^ Buffer.concat([bytes.subarray(offset)], 8).readBigUInt64LE());
  }
  hash = mixUint64(hash ^ (hash >> 47n));
  return hash ^ (hash >> 47n);
}

/** Parses a MessagePack map32 of unsigned integers, in file order. */
function parseKeyRows(buffer: Buffer): { key: bigint; row: number }[] {
  let offset = MAP32_HEADER_BYTE_COUNT;
  function readInteger(): bigint {
    const tag = buffer.readUInt8(offset++);
    if (tag < 0x80) return BigInt(tag);
    const byteCount = 1 << (tag - 0xcc);
    const start = offset;
    offset += byteCount;
    return byteCount === 8 ? buffer.readBigUInt64BE(start) : BigInt(buffer.readUIntBE(start, byteCount));
  }
  return Array.from({ length: buffer.readUInt32BE(1) }, () => ({
    key: readInteger(),
    row: Number(readInteger()),
  }));
}

function parseNpyFloats(buffer: Buffer): Float32Array {
  const headerByteCount = NPY_PREAMBLE_BYTE_COUNT + buffer.readUInt16LE(8);
  return new Float32Array(buffer.buffer, buffer.byteOffset + headerByteCount);
}

/** Reads the `vocab` directory of a spaCy model. The result is in descending order of word frequency. */
export function readWordVectors(vocabDirectory: string): WordVector[] {
  const readFile = (name: string): Buffer => fs.readFileSync(path.join(vocabDirectory, name));
  const values = parseNpyFloats(readFile('vectors'));
  const words: string[] = JSON.parse(readFile('strings.json').toString());
  const wordByKey = new Map(words.map((word) => [hashString(word), word]));
  return parseKeyRows(readFile('key2row')).flatMap(({ key, row }) => {
    const word = wordByKey.get(key);
    const start = row * WORD_VECTOR_DIMENSION;
    return word === undefined
      ? []
      : [{ word, vector: values.subarray(start, start + WORD_VECTOR_DIMENSION) }];
  });
}
