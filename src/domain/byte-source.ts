/** Random access to a file that may be too large to hold in memory. */
export interface ByteSource {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export function createMemoryByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
