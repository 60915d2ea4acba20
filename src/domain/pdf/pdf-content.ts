/** Counterclockwise quarter turns from the x-axis of PDF user space. */
export type QuarterTurns = 0 | 1 | 2 | 3;

/**
 * Bit flags of `PdfLine.style`. `bold` and `monospace` apply to nearly every glyph of the line. `boldLead`
 * means that the line is bold up to its first full stop and regular after it.
 */
export const LINE_STYLE = { bold: 1, monospace: 2, boldLead: 4 } as const;

/** Stands for a glyph that its font does not map to Unicode, most often a ligature. */
export const UNMAPPED_GLYPH = '\uFFFD';

/**
 * Glyphs on one baseline with no wide gap between them, in logical order. Lengths are in points, measured
 * from the top-left corner of the page after turning it so that the line is upright. It is a tuple because
 * a stored document has up to a million lines.
 */
export type PdfLine = readonly [
  text: string,
  left: number,
  right: number,
  baseline: number,
  fontSize: number,
  firstWordWidth: number,
  style: number,
  direction: QuarterTurns,
];

export interface PdfPageGeometry {
  /** The visible area, in PDF user space. */
  bounds: readonly [left: number, bottom: number, right: number, top: number];
  /** The page's /Rotate entry: the text direction that a viewer displays upright. */
  rotation: QuarterTurns;
}

export interface PdfPage extends PdfPageGeometry {
  /** In content stream order. */
  lines: PdfLine[];
}

export interface PdfOutlineEntry {
  title: string;
  /** 0 at the top level. An entry's parent is the nearest earlier entry of smaller depth. */
  depth: number;
  /** 1-based; null if the entry has no destination in this document. */
  page: number | null;
  /** The destination in PDF user space; null for a coordinate that it leaves unspecified. */
  x: number | null;
  y: number | null;
}

/** Entries of the document information dictionary; empty if absent. */
export interface PdfMetadata {
  title: string;
  author: string;
}

export interface PdfDocumentInfo {
  pageCount: number;
  metadata: PdfMetadata;
  /** In pre-order. */
  outline: PdfOutlineEntry[];
  /** The label of page n is at index n - 1; it is empty if the PDF defines none. */
  pageLabels: string[];
}

/** Everything that layout analysis needs from a PDF. It is JSON-serializable. */
export interface PdfContent {
  info: PdfDocumentInfo;
  /** Page n is at index n - 1. */
  pages: PdfPage[];
}
