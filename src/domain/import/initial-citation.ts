import { createUniqueLabel } from '../citation/citation-label';
import { citationSchema, MAX_CITATION_FIELD_LENGTH } from '../citation/citation-schema';
import type { DocumentMetadata } from '../parsed-document';
import { cleanLine } from '../text/clean-text';

const DOCUMENT_EXTENSION = /\.(pdf|epub)$/i;
const FALLBACK_TITLE = 'Untitled';

export interface InitialCitation extends DocumentMetadata {
  title: string;
  citationLabel: string;
}

function truncateField(text: string | null | undefined): string | null {
  // The second cleanLine removes half of a surrogate pair that the cut can leave.
  return cleanLine(cleanLine(text ?? '').slice(0, MAX_CITATION_FIELD_LENGTH)) || null;
}

function getValidYear(year: number | null | undefined): number | null {
  const parsedYear = citationSchema.get('year')(String(year));
  return typeof parsedYear === 'number' ? parsedYear : null;
}

/** Returns values that the citation form accepts. `metadata` is null until the file has been read. */
export function createInitialCitation(
  fileName: string,
  metadata: DocumentMetadata | null,
  existingLabels: readonly string[],
): InitialCitation {
  const fields = {
    title:
      truncateField(metadata?.title) ??
      truncateField(fileName.replace(DOCUMENT_EXTENSION, '')) ??
      FALLBACK_TITLE,
    authors: truncateField(metadata?.authors),
    year: getValidYear(metadata?.year),
    publisher: truncateField(metadata?.publisher),
  };
  return { ...fields, citationLabel: createUniqueLabel(fields, existingLabels) };
}
