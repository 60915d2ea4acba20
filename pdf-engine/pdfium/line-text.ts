import { isUnspacedScript } from '../../src/domain/pdf/scripts';
import type { Glyph, TextRun } from './glyph';

export interface LineText {
  text: string;
  /** The width up to the first opportunity to break the line. */
  firstWordWidth: number;
}

// Lengths are in ems. PDFium misses some spaces between text objects; a gap this wide is always one.
const MIN_UNREPORTED_SPACE_WIDTH = 0.16;
const MIN_REPORTED_SPACE_WIDTH = 0.11;
// Justification spreads CJK characters, and PDFium reports narrower gaps between them as spaces.
const MIN_CJK_SPACE_WIDTH = 0.5;
const MIN_SUPERSCRIPT_RISE = 0.2;
const MAX_SUPERSCRIPT_SIZE = 0.9;
const LIGATURE_END = /(?:f[il]|[\ufb00-\ufb04])$/;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
// prettier-ignore
const COMBINING_ACCENTS = new Map([
  ['`', '\u0300'], ['´', '\u0301'], ['ˆ', '\u0302'], ['˜', '\u0303'], ['¯', '\u0304'], ['˘', '\u0306'], ['˙', '\u0307'],
  ['¨', '\u0308'], ['˚', '\u030a'], ['˝', '\u030b'], ['ˇ', '\u030c'], ['¸', '\u0327'], ['˛', '\u0328'],
]);
const ACCENT = new RegExp(`[${[...COMBINING_ACCENTS.keys()].join('')}]`);

/** Returns the text of left-to-right glyphs. Raised digits become superscripts, so that a note marker is no part of its word. */
export function getLineText(glyphs: Glyph[], mainRun: TextRun): LineText {
  const lineText = joinGlyphs(glyphs, mainRun);
  return ACCENT.test(lineText.text) ? joinGlyphs(composeAccents(glyphs), mainRun) : lineText;
}

function joinGlyphs(glyphs: Glyph[], mainRun: TextRun): LineText {
  let text = '';
  let firstWordRight: number | undefined;
  for (let index = 0; index < glyphs.length; index++) {
    const glyph = glyphs[index];
    if (index > 0) {
      const previous = glyphs[index - 1];
      const hasSpace = isSeparatedBySpace(previous, glyph, mainRun);
      if (hasSpace) text += ' ';
      if (
        firstWordRight === undefined &&
        (hasSpace || previous.text === '-' || isUnspacedScript(glyph.text))
      ) {
        firstWordRight = previous.right;
      }
    }
    text += isSuperscript(glyph.run, mainRun) ? toSuperscript(glyph.text) : glyph.text;
  }
  return { text, firstWordWidth: (firstWordRight ?? glyphs[glyphs.length - 1].right) - glyphs[0].left };
}

function isSeparatedBySpace(previous: Glyph, glyph: Glyph, mainRun: TextRun): boolean {
  const isReported = previous.wordIndex !== glyph.wordIndex;
  if (!isReported && previous.run === glyph.run) return false;
  const gap = (glyph.left - previous.right) / mainRun.fontSize;
  if (isUnspacedScript(previous.text) && isUnspacedScript(glyph.text)) return gap >= MIN_CJK_SPACE_WIDTH;
  // PDFium also reports a line break wherever the baseline shifts, as after a subscript.
  const isShifted =
    previous.run.fontSize !== glyph.run.fontSize && previous.run.baseline !== glyph.run.baseline;
  // InDesign pads a ligature with a space that takes no room.
  if (isReported) return !(isShifted || LIGATURE_END.test(previous.text)) || gap >= MIN_REPORTED_SPACE_WIDTH;
  // A change of font leaves a small gap before punctuation too.
  return gap >= MIN_UNREPORTED_SPACE_WIDTH * (/^[.,;:)\]]/.test(glyph.text) ? 2 : 1);
}

function isSuperscript(run: TextRun, mainRun: TextRun): boolean {
  return (
    run.fontSize <= MAX_SUPERSCRIPT_SIZE * mainRun.fontSize &&
    mainRun.baseline - run.baseline >= MIN_SUPERSCRIPT_RISE * mainRun.fontSize
  );
}

function toSuperscript(text: string): string {
  return text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

/** Merges each spacing accent into the letter that it is drawn over, as TeX's 7-bit fonts require. */
function composeAccents(glyphs: Glyph[]): Glyph[] {
  const composedGlyphs = glyphs.map((glyph) => ({ ...glyph }));
  composedGlyphs.forEach((accent, index) => {
    const combiningAccent = COMBINING_ACCENTS.get(accent.text);
    if (!combiningAccent) return;
    const center = (accent.left + accent.right) / 2;
    const isUnderAccent = (glyph: Glyph | undefined): boolean =>
      glyph !== undefined && glyph.left < center && center < glyph.right;
    const addAccent = (letter: string): string =>
      (letter.replace('ı', 'i') + combiningAccent).normalize('NFC');
    const previous = composedGlyphs[index - 1];
    const next = composedGlyphs[index + 1];
    if (isUnderAccent(next) && /^\p{L}/u.test(next.text)) {
      next.text = next.text.replace(/^\p{L}/u, addAccent);
      next.wordIndex = accent.wordIndex;
    } else if (isUnderAccent(previous) && /\p{L}$/u.test(previous.text)) {
      previous.text = previous.text.replace(/\p{L}$/u, addAccent);
    } else {
      return;
    }
    accent.text = '';
  });
  return composedGlyphs.filter((glyph) => glyph.text !== '');
}
