// Leaves room for a suffix within the 255 bytes that phone file systems allow.
const MAX_NAME_BYTE_COUNT = 200;
const FALLBACK_NAME = 'corpus';

// Reserved on some file system, special in a file URI, or able to reorder the displayed name.
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|#%[\]{}^`\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;

/** Returns `title` as one path segment of at most 200 UTF-8 bytes that is neither empty nor hidden. */
export function sanitizeFileName(title: string): string {
  const name = title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return truncateToByteCount(name, MAX_NAME_BYTE_COUNT).replace(/[. ]+$/, '') || FALLBACK_NAME;
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  // encodeInto never writes part of a code point.
  const bytes = new Uint8Array(maxByteCount);
  const { written } = new TextEncoder().encodeInto(text, bytes);
  return new TextDecoder().decode(bytes.subarray(0, written));
}
