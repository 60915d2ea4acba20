import type { PdfLine } from '../../src/domain/pdf/pdf-content';
import type { Glyph } from './glyph';

export function groupLines(glyphs: Glyph[]): PdfLine[] {
  const lines: PdfLine[] = [];
  let startIndex = 0;
  for (let index = 1; index <= glyphs.length; index++) {
    if (index < glyphs.length && isOnSameLine(glyphs[index - 1], glyphs[index])) continue;
    const lineGlyphs = glyphs.slice(startIndex, index);
    const { left, run } = lineGlyphs[0];
    const text = lineGlyphs.map((glyph) => (glyph.followsSpace ? ` ${glyph.text}` : glyph.text)).join('');
    lines.push([
      text.trim(),
      left,
      glyphs[index - 1].right,
      run.baseline,
      run.fontSize,
      0,
      run.style,
      run.direction,
    ]);
    startIndex = index;
  }
  return lines;
}

function isOnSameLine(previous: Glyph, next: Glyph): boolean {
  return (
    Math.abs(previous.run.baseline - next.run.baseline) <
    0.6 * Math.max(previous.run.fontSize, next.run.fontSize)
  );
}
