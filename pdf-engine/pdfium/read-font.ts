import { LINE_STYLE } from '../../src/domain/pdf/pdf-content';
import type { PageFont } from './glyph';
import { SCRATCH_BYTE_COUNT, type Pdfium } from './pdfium-module';

// Font descriptor flags (ISO 32000-1, table 123). Most producers leave them unset, so names decide too.
const FLAG_FIXED_PITCH = 1 << 0;
const FLAG_FORCE_BOLD = 1 << 18;

const SUBSET_PREFIX = /^[A-Z]{6}\+/;
// The abbreviations are those of the TeX font families and of the ".B" suffix of journal fonts.
const BOLD_NAME = /bold|black|heavy|demi|-medi(?!um)|^(?:cm|sf|ec)(?:ss)?(?:bx|b\d|sx)|[.-]B[dI]?(?:\+|$)/i;
const MONOSPACE_NAME =
  /mono(?!type)|monl|courier|consol|menlo|typewriter|code(?:pro|-|$)|^(?:cm|sf|ec|tx|t1x)(?:sl|i)?tt/i;

export function readFont({ api, runtime, scratch }: Pdfium, font: number): PageFont {
  const byteCount = api.FPDFFont_GetBaseFontName(font, scratch, SCRATCH_BYTE_COUNT);
  const hasName = byteCount > 0 && byteCount <= SCRATCH_BYTE_COUNT;
  const name = hasName ? runtime.UTF8ToString(scratch).replace(SUBSET_PREFIX, '') : '';
  const flags = Math.max(0, api.FPDFFont_GetFlags(font));
  const style =
    (flags & FLAG_FORCE_BOLD || BOLD_NAME.test(name) ? LINE_STYLE.bold : 0) |
    (flags & FLAG_FIXED_PITCH || MONOSPACE_NAME.test(name) ? LINE_STYLE.monospace : 0);
  // Every other type of font has a base name.
  return { style, isType3: name === '', hasUnicodeMap: false };
}
