import type { PdfPageGeometry, QuarterTurns } from './pdf-content';

// Lengths are in points, in the upright frame of the line's direction. The frame of a right-to-left
// document is mirrored, so every stage can assume that lines and columns start at the left.

export interface LayoutPage extends PdfPageGeometry {
  /** 1-based. */
  number: number;
  /** The direction of most of the page's text. */
  direction: QuarterTurns;
  isMirrored: boolean;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  firstWordWidth: number;
  /** `LINE_STYLE` flags. */
  style: number;
  direction: QuarterTurns;
  /** The line's index in its page's content stream. */
  streamIndex: number;
  page: LayoutPage;
}

export interface PageLines {
  page: LayoutPage;
  /** The lines in the page's direction, from top to bottom. */
  lines: TextLine[];
  /** Lines outside the reading order: rotated text, and margin lines that are not removed. */
  sideLines: TextLine[];
}

/** The lines on one baseline of one column, joined. */
export interface Row extends TextLine {
  /** More than 1 if the row has gaps wider than any space, as a table row does. */
  cellCount: number;
}

export interface Column {
  page: LayoutPage;
  /** From top to bottom; not empty. */
  rows: Row[];
  /** The margins that full rows reach. */
  left: number;
  right: number;
}

/** A side block holds one of `PageLines.sideLines`. */
export type BlockKind = 'text' | 'code' | 'table' | 'caption' | 'side';

/** The rows of one column that belong to one paragraph. */
export interface Block {
  kind: BlockKind;
  column: Column;
  /** Not empty. */
  rows: Row[];
  /** The rows that follow a deliberate line break, as in verse, rather than a wrap. */
  rowsAfterLineBreak: Row[];
  /** The index of the first row among its page's rows in reading order. */
  rowIndex: number;
}

/** Where a section starts. */
export interface SectionAnchor {
  heading: string;
  /** 0 at the top level. */
  depth: number;
  page: number;
  /** The index of the section's first row among the page's rows in reading order; their count if it is below all. */
  rowIndex: number;
  /** The rows that print the heading, which are therefore no paragraph. */
  headingRows: Row[];
}

/** The blocks of one paragraph, across columns and pages. Not empty. */
export type BlockChain = Block[];
