import { addToGroup, getMedian } from '../../src/domain/pdf/statistics';
import type { Glyph, PageFont } from './glyph';

// In points. A Type 3 font may define its glyphs in printer pixels, and its nominal size is then one pixel.
const MIN_PLAUSIBLE_SIZE = 2;
// In ems, for Computer Modern and most other text fonts.
const WIDTH_OF_E = 0.444;
const MEDIAN_GLYPH_WIDTH = 0.52;
const MIN_REPORTED_SPACE_WIDTH = 0.1;
const MIN_UNREPORTED_SPACE_WIDTH = 0.2;

/**
 * Derives the size of bitmap fonts, as old TeX output has them, from the widths of their glyphs. PDFium infers
 * spaces from the nominal size too, so words are split again. It updates `glyphs` in place.
 */
export function measureBitmapFonts(glyphs: Glyph[]): void {
  const glyphsByFont = new Map<PageFont, Glyph[]>();
  for (const glyph of glyphs) {
    if (glyph.run.font.isType3 && glyph.run.fontSize < MIN_PLAUSIBLE_SIZE)
      addToGroup(glyphsByFont, glyph.run.font, glyph);
  }
  if (glyphsByFont.size === 0) return;

  for (const fontGlyphs of glyphsByFont.values()) {
    const fontSize = estimateFontSize(fontGlyphs);
    for (const { run } of fontGlyphs) run.fontSize = fontSize;
  }
  const reportedIndexes = glyphs.map((glyph) => glyph.wordIndex);
  for (let index = 1; index < glyphs.length; index++) {
    const previous = glyphs[index - 1];
    const glyph = glyphs[index];
    const minWidth =
      reportedIndexes[index] === reportedIndexes[index - 1]
        ? MIN_UNREPORTED_SPACE_WIDTH
        : MIN_REPORTED_SPACE_WIDTH;
    glyph.wordIndex =
      previous.wordIndex + (glyph.left - previous.right >= minWidth * glyph.run.fontSize ? 1 : 0);
  }
}

function estimateFontSize(glyphs: Glyph[]): number {
  const getMedianWidth = (sample: Glyph[]): number =>
    getMedian(sample.map((glyph) => glyph.right - glyph.left)) ?? 0;
  // One letter gives the same size on every page, which the median of all letters does not.
  return (
    getMedianWidth(glyphs.filter((glyph) => glyph.text === 'e')) / WIDTH_OF_E ||
    getMedianWidth(glyphs) / MEDIAN_GLYPH_WIDTH
  );
}
