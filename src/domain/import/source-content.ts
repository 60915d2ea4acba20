import type { ParsedDocument } from '../parsed-document';
import type { PdfContent } from '../pdf/pdf-content';

/** What import reads from a file: a PDF's positioned lines, or an EPUB's sections. */
export type SourceContent = { kind: 'pdf'; content: PdfContent } | { kind: 'epub'; document: ParsedDocument };
