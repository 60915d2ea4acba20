import type { Random } from './random';

const EDGE_FIELDS = [
  [0],
  [0xff],
  [0x80],
  [0, 0, 0, 0],
  [0xff, 0xff],
  [0xff, 0xff, 0xff, 0xff],
  [0xff, 0xff, 0xff, 0x7f],
];
// The directory of a ZIP file and the cross-reference table of a PDF are at the end.
const TAIL_BYTE_COUNT = 800;

function mutateOnce(bytes: Uint8Array, random: Random): Uint8Array {
  const offset = random.pickItem([
    random.pickInteger(bytes.length),
    bytes.length - random.pickInteger(Math.min(bytes.length, TAIL_BYTE_COUNT)),
  ]);
  const replaceRange = (byteCount: number, replacement: ArrayLike<number>): Uint8Array =>
    Buffer.concat([
      bytes.subarray(0, offset),
      Uint8Array.from(replacement),
      bytes.subarray(offset + byteCount),
    ]);
  const field = random.pickItem(EDGE_FIELDS);
  const copyOffset = random.pickInteger(bytes.length);
  const copy = bytes.subarray(copyOffset, copyOffset + random.pickInteger(64));

  return random.pickItem([
    () => replaceRange(1, [bytes[offset] ^ (1 << random.pickInteger(8))]),
    () => replaceRange(1, [random.pickInteger(256)]),
    () => replaceRange(field.length, field),
    () => replaceRange(copy.length, copy),
    () => replaceRange(0, copy),
    () => replaceRange(random.pickInteger(64), []),
    () => replaceRange(bytes.length, []),
  ])();
}

/** Flips, overwrites, inserts and deletes bytes, or truncates. */
export function mutateBytes(bytes: Uint8Array, random: Random): Uint8Array {
  return random.repeatMutation(bytes, (current) => mutateOnce(current, random));
}
