import { measureBitmapFonts } from './bitmap-fonts';
import type { Glyph } from './glyph';

/** Takes each glyph's text, left edge and the word that PDFium reports it in. Glyphs are 4.44 points wide. */
function createGlyphs(entries: [text: string, left: number, wordIndex: number][]): Glyph[] {
  const run = {
    direction: 0,
    baseline: 100,
    fontSize: 0.12,
    font: { style: 0, isType3: true, hasUnicodeMap: true },
  } as const;
  return entries.map(([text, left, wordIndex]) => ({
    text,
    left,
    right: left + 4.44,
    middle: 97,
    spaceX: null,
    wordIndex,
    isRightToLeft: false,
    run,
  }));
}

describe('measureBitmapFonts', () => {
  it('derives the font size from the width of "e"', () => {
    const glyphs = createGlyphs([['e', 0, 0]]);

    measureBitmapFonts(glyphs);

    expect(glyphs[0].run.fontSize).toBeCloseTo(10);
  });

  it('takes kerning for no space', () => {
    const glyphs = createGlyphs([
      ['b', 0, 0],
      ['e', 4.7, 1],
      ['a', 12.5, 2],
    ]);

    measureBitmapFonts(glyphs);

    expect(glyphs.map((glyph) => glyph.wordIndex)).toEqual([0, 0, 1]);
  });
});
