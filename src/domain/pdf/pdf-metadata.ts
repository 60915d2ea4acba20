import type { DocumentMetadata } from '../parsed-document';
import type { PdfContent } from './pdf-content';

export function getPdfMetadata({ info }: PdfContent): DocumentMetadata {
  return {
    title: info.metadata.title || null,
    authors: info.metadata.author || null,
    year: null,
    publisher: null,
  };
}

export function hasSelectableText(content: PdfContent): boolean {
  return content.pages.some((page) => page.lines.some(([text]) => /[\p{L}\p{N}]/u.test(text)));
}
