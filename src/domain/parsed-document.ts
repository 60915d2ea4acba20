export type SourceKind = 'pdf' | 'epub';

/** A rectangle in fractions (0 to 1) of the displayed page, measured from its top-left corner. */
export type PageBox = readonly [left: number, top: number, right: number, bottom: number];

/** The area that a paragraph covers in one column of one page. */
export interface PageRegion {
  page: number;
  box: PageBox;
}

/** The location of a paragraph's text from `textOffset` up to the next position. */
export interface TextPosition {
  textOffset: number;
  /** 1-based: the physical page of a PDF, or the entry of an EPUB's page list. */
  page: number;
  /** The line's rectangle in a PDF; null in an EPUB. */
  box: PageBox | null;
}

export interface ParsedParagraph {
  /** Trimmed and not empty. Verse and code keep single line breaks; there is never a blank line. */
  text: string;
  isSubheading: boolean;
  /** Ascending by `textOffset`: one for each PDF line or printed EPUB page; empty without a page list. */
  positions: TextPosition[];
}

export interface ParsedSection {
  heading: string;
  /** Index of the parent in `ParsedDocument.sections`, which always precedes its children. */
  parentIndex: number | null;
  /** For example "p. 12–18" or "ch. 3". Also the locator of chunks whose paragraphs have no page. */
  locator: string;
  /** The section's own text, before its first child. */
  paragraphs: ParsedParagraph[];
}

export interface DocumentMetadata {
  title: string | null;
  /** Names separated by semicolons. */
  authors: string | null;
  year: number | null;
  publisher: string | null;
}

export interface CoverImage {
  bytes: Uint8Array;
  /** Without a dot. */
  extension: string;
}

/** The format-independent result of parsing a PDF or an EPUB. */
export interface ParsedDocument {
  /** In document order. */
  sections: ParsedSection[];
  /** The printed label of page n is at index n - 1. */
  pageLabels: string[];
}
