import { assertFileSize, type ByteSource } from '../byte-source';
import { AppError } from '../errors/app-error';
import type { SourceKind } from '../parsed-document';

const ZIP_SIGNATURE = 'PK\x03\x04';
const PDF_SIGNATURE = '%PDF-';
// PDF readers accept a header that starts anywhere in the first 1,024 bytes.
const HEADER_BYTE_COUNT = 1024 + PDF_SIGNATURE.length;

/**
 * Returns the kind of `file` from its first bytes, or throws if it is empty, too large or of another type.
 * Every ZIP archive counts as an EPUB here; `parseEpub` rejects those that are not.
 */
export async function detectSourceKind(file: ByteSource): Promise<SourceKind> {
  assertFileSize(file);
  const header = String.fromCharCode(...(await file.readRange(0, HEADER_BYTE_COUNT)));
  // ZIP comes first, because an archive can begin with an uncompressed PDF entry.
  if (header.startsWith(ZIP_SIGNATURE)) return 'epub';
  if (header.includes(PDF_SIGNATURE)) return 'pdf';
  throw new AppError('unsupported-file-type', 'The file starts with neither a PDF nor a ZIP signature');
}
