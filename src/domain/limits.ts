export const BYTES_PER_MEGABYTE = 1_000_000;

/** Applies to an imported document and to an opened bundle. */
export const MAX_FILE_BYTE_COUNT = 300 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 10_000;
/** Total uncompressed size of an EPUB's markup. */
export const MAX_MARKUP_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;
/** Applies to markup elements and to outline entries. */
export const MAX_NESTING_DEPTH = 256;
export const MAX_CORPUS_CHUNK_COUNT = 50_000;
