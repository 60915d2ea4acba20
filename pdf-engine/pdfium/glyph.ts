import type { QuarterTurns } from '../../src/domain/pdf/pdf-content';

/** The properties shared by the glyphs of one PDF text object. */
export interface TextRun {
  direction: QuarterTurns;
  baseline: number;
  fontSize: number;
  /** `LINE_STYLE` flags. */
  style: number;
}

/** A visible glyph. Lengths are in points, in the upright frame of its run's direction. */
export interface Glyph {
  text: string;
  left: number;
  right: number;
  /** Whether PDFium reports white space between the previous glyph and this one. */
  followsSpace: boolean;
  run: TextRun;
}
