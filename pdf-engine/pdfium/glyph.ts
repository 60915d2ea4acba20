import type { QuarterTurns } from '../../src/domain/pdf/pdf-content';

/** A font as used on one page. */
export interface PageFont {
  /** `LINE_STYLE` flags. */
  style: number;
  /** Whether its glyphs are drawings or bitmaps. */
  isType3: boolean;
  /** Whether the font maps any of its glyphs on the page to Unicode. */
  hasUnicodeMap: boolean;
}

/** The properties shared by the glyphs of one PDF text object. */
export interface TextRun {
  direction: QuarterTurns;
  baseline: number;
  fontSize: number;
  font: PageFont;
}

/**
 * A glyph other than white space, or consecutive glyphs of one word and run. Lengths are in points, in the
 * upright frame of the run's direction.
 */
export interface Glyph {
  text: string;
  left: number;
  right: number;
  /** The y halfway between the glyph's top and bottom. */
  middle: number;
  /** The x of the center of the space drawn before this glyph. It is read only for right-to-left text. */
  spaceX: number | null;
  /** Increases at each space or line break that PDFium reports. */
  wordIndex: number;
  isRightToLeft: boolean;
  run: TextRun;
}

export function countCharacters(glyphs: readonly Glyph[]): number {
  let count = 0;
  for (const { text } of glyphs) count += text.length;
  return count;
}
