// Record layouts: https://pkware.cachefly.net/webdocs/casestudies/APPNOTE.TXT, section 4.3.

export const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
export const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
export const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };

export const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field, means that the value is in a ZIP64 field. */
export const ZIP64_MARKER = 0xffffffff;

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;

export interface ZipEntry {
  /** As written in the archive. It is not a safe file system path. */
  name: string;
  /** The declared uncompressed size. Reading fails as soon as the content exceeds it. */
  byteCount: number;
  compressedByteCount: number;
  compressionMethod: number;
  crc32: number;
  isEncrypted: boolean;
  localHeaderOffset: number;
}
