import { ZipPassThrough } from 'fflate';

export interface Crc32Hasher {
  update(bytes: Uint8Array): void;
  /** Returns the unsigned checksum. */
  digest(): number;
}

/** fflate exposes its CRC-32 only through its ZIP entry streams. */
export function createCrc32Hasher(): Crc32Hasher {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  return {
    update: (bytes) => stream.push(bytes),
    digest: () => {
      stream.push(new Uint8Array(0), true);
      return stream.crc >>> 0;
    },
  };
}
