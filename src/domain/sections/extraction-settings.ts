import type { PdfExtractionOptions } from '../pdf/parse-pdf';

/** An EPUB stores the defaults and ignores them. */
export type ExtractionSettings = PdfExtractionOptions;

export const DEFAULT_EXTRACTION_SETTINGS: ExtractionSettings = {
  pageStart: null,
  pageEnd: null,
  stripHeaders: true,
  stripPageNumbers: true,
  useDetectedHeadings: false,
};

/** Returns the message that users see for an invalid page range, or null. A null page means the document's end. */
export function getPageRangeError(
  { pageStart, pageEnd }: Pick<ExtractionSettings, 'pageStart' | 'pageEnd'>,
  pageCount: number,
): string | null {
  const pages = [pageStart ?? 1, pageEnd ?? pageCount];
  if (!pages.every((page) => Number.isInteger(page) && page >= 1 && page <= pageCount)) {
    return `Enter pages from 1 to ${pageCount}.`;
  }
  return pages[0] > pages[1] ? 'The first page cannot come after the last page.' : null;
}
