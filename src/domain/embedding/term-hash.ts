export const HASH_BYTE_COUNT = 48;

/** FNV-1a over UTF-16 code units. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

/** Returns 12 little-endian MurmurHash3 finalizer outputs: 6 from `term`, then 6 from `prefix`. */
export function createHashBytes(term: string, prefix: string): Uint8Array {
  const view = new DataView(new ArrayBuffer(HASH_BYTE_COUNT));
  const termHash = hashText(term);
  const prefixHash = hashText(prefix);
  for (let index = 0; index < 12; index++) {
    let hash = ((index < 6 ? termHash : prefixHash) + Math.imul(index + 1, 0x9e3779b9)) | 0;
    hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    view.setInt32(4 * index, hash ^ (hash >>> 16), true);
  }
  return new Uint8Array(view.buffer);
}
