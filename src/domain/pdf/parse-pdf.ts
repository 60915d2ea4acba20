import type { Checkpoint } from '../checkpoint';
import type { ParsedDocument, ParsedParagraph, ParsedSection } from '../parsed-document';
import { getUprightSize } from './page-geometry';
import type { PdfContent } from './pdf-content';

export interface PdfExtractionOptions {
  /** 1-based physical pages, inclusive; null for the first or last page. */
  pageStart: number | null;
  pageEnd: number | null;
  stripHeaders: boolean;
  stripPageNumbers: boolean;
  /** Applies only to a PDF without an outline. */
  useDetectedHeadings: boolean;
}

export interface RecurringLine {
  text: string;
  pageCount: number;
}

export interface ParsedPdf extends ParsedDocument {
  /** What `stripHeaders` removes, whether it is on or off; most frequent first. */
  recurringLines: RecurringLine[];
  /** How many lines `stripPageNumbers` removes, whether it is on or off. */
  pageNumberCount: number;
  /** Physical pages within the page range. */
  pagesWithoutText: number[];
  hasOutline: boolean;
  hasDetectedHeadings: boolean;
}

export async function parsePdf(
  content: PdfContent,
  options: PdfExtractionOptions,
  checkpoint: Checkpoint,
): Promise<ParsedPdf> {
  const pageLabels = content.info.pageLabels.map((label, index) => label || String(index + 1));
  const sections: ParsedSection[] = [];
  const pagesWithoutText: number[] = [];
  const pageStart = options.pageStart ?? 1;
  const pageEnd = options.pageEnd ?? content.pages.length;
  for (let page = pageStart; page <= pageEnd; page++) {
    await checkpoint();
    const { lines, bounds } = content.pages[page - 1];
    const { width, height } = getUprightSize(bounds, 0);
    if (lines.length === 0) pagesWithoutText.push(page);
    if ((page - pageStart) % 10 === 0) {
      const range = `${page}–${Math.min(page + 9, pageEnd)}`;
      sections.push({ heading: `Pages ${range}`, parentIndex: null, locator: `p. ${range}`, paragraphs: [] });
    }
    let paragraph: ParsedParagraph | undefined;
    let previousBaseline = 0;
    for (const [text, left, right, baseline, fontSize] of lines) {
      if (!paragraph || Math.abs(baseline - previousBaseline) > 1.6 * fontSize) {
        paragraph = { text: '', isSubheading: false, positions: [] };
        sections[sections.length - 1].paragraphs.push(paragraph);
      } else paragraph.text += ' ';
      const box = [left / width, (baseline - fontSize) / height, right / width, baseline / height] as const;
      paragraph.positions.push({ textOffset: paragraph.text.length, page, box });
      paragraph.text += text;
      previousBaseline = baseline;
    }
  }
  return {
    sections,
    pageLabels,
    recurringLines: [],
    pageNumberCount: 0,
    pagesWithoutText,
    hasOutline: false,
    hasDetectedHeadings: false,
  };
}
