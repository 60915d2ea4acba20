import { UNMAPPED_GLYPH } from '../../src/domain/pdf/pdf-content';
import type { Glyph } from './glyph';

// PDFium substitutes this code for a hyphen or a soft hyphen at the end of a line.
const LINE_END_HYPHEN = 0x02;
const MAX_CODE_POINT = 0x10ffff;
// A font without a Unicode map is usually a TeX font: ASCII, apart from these OT1 and T1 codes.
// prettier-ignore
const TEX_CHARACTERS: Record<number, string> = {
  0x0b: 'ff', 0x0c: 'fi', 0x0d: 'fl', 0x0e: 'ffi', 0x0f: 'ffl', 0x10: '“', 0x11: '”', 0x15: '–', 0x16: '—',
  0x1b: 'ff', 0x1c: 'fi', 0x1d: 'fl', 0x1e: 'ffi', 0x1f: 'ffl',
};

export function isWhiteSpace(code: number): boolean {
  return code === 0x20 || code === 0x0a || code === 0x0d || code === 0x09 || code === 0xa0;
}

/** Whether a character needs no position of its own: Latin, Greek or Cyrillic text other than a hyphen or an accent. */
export function isPlainCharacter(code: number): boolean {
  if (code < 0x7f) return code > 0x20 && code !== 0x2d && code !== 0x60;
  return (
    (code >= 0xc0 && code < 0x2b0) || (code >= 0x386 && code < 0x530) || (code >= 0x2018 && code <= 0x201d)
  );
}

export function isRightToLeftLetter(code: number): boolean {
  if (code < 0x590) return false;
  // The Arabic comma and digits take their direction from their neighbors.
  const isWeak = code === 0x60c || (code >= 0x660 && code <= 0x66c) || (code >= 0x6f0 && code <= 0x6f9);
  return (
    (code <= 0x8ff && !isWeak) || (code >= 0xfb1d && code <= 0xfdff) || (code >= 0xfe70 && code <= 0xfefc)
  );
}

export function getCharacterText(code: number): string {
  if (code === LINE_END_HYPHEN) return '-';
  if (code <= 0 || code > MAX_CODE_POINT) return UNMAPPED_GLYPH;
  return code <= 0xffff ? String.fromCharCode(code) : String.fromCodePoint(code);
}

/** Returns the text of a glyph whose `text` is only its character code in the font. */
export function guessUnmappedText(glyphs: readonly Glyph[], index: number): string {
  const { text, run } = glyphs[index];
  if (run.font.hasUnicodeMap && !run.font.isType3) return UNMAPPED_GLYPH;
  if (text >= ' ') return text;
  const isInWord = [glyphs[index - 1], glyphs[index + 1]].some(
    (neighbor) => neighbor?.run.font === run.font && /[a-z]/.test(neighbor.text),
  );
  return (isInWord && TEX_CHARACTERS[text.charCodeAt(0)]) || UNMAPPED_GLYPH;
}
