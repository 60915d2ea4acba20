import { LINE_STYLE, type PdfLine } from '../../src/domain/pdf/pdf-content';
import { isUnspacedScript } from '../../src/domain/pdf/scripts';
import { countCharacters, type Glyph, type TextRun } from './glyph';
import { getLineText, type LineText } from './line-text';
import {
  getBidirectionalText,
  isRightToLeftPage,
  moveLeadingPunctuation,
  sortVisually,
} from './right-to-left';

// Lengths are in ems. Superscripts and subscripts shift by less than this; the next line by at least 1.
const MAX_BASELINE_SHIFT = 0.6;
const MAX_MARK_SHIFT = 1;
// A greater ratio is a drop cap, not a superscript.
const MAX_FONT_SIZE_RATIO = 2.1;
// A wider gap may be a gutter or a cell boundary. Layout analysis rejoins the parts if it is not.
const MAX_GAP = 1;
// Accents and stacked scripts step back by less than this.
const MAX_BACKWARD_STEP = 2;
const MIN_STYLE_SHARE = 0.9;
const MIN_MAIN_SIZE_SHARE = 0.25;

/** Groups consecutive glyphs that share a baseline into lines, split at wide gaps. */
export function groupLines(glyphs: Glyph[]): PdfLine[] {
  const lines: PdfLine[] = [];
  const isRightToLeft = isRightToLeftPage(glyphs);
  for (const row of splitAtBaselineChanges(glyphs)) {
    const orderedRow = row.some((glyph) => glyph.isRightToLeft) ? sortVisually(row) : row;
    for (const lineGlyphs of splitAtGaps(orderedRow)) lines.push(createLine(lineGlyphs, isRightToLeft));
  }
  return lines;
}

function splitAtBaselineChanges(glyphs: Glyph[]): Glyph[][] {
  const rows: Glyph[][] = [];
  let startIndex = 0;
  let referenceRun = glyphs[0]?.run;
  for (let index = 1; index < glyphs.length; index++) {
    const { run } = glyphs[index];
    if (run === glyphs[index - 1].run || isDisplacedByMark(glyphs[index], glyphs[index + 1], referenceRun))
      continue;
    if (!sharesBaseline(referenceRun, run)) {
      rows.push(glyphs.slice(startIndex, index));
      startIndex = index;
      referenceRun = run;
    } else if (run.fontSize >= 0.9 * referenceRun.fontSize) {
      // Following the latest full-size run keeps a skewed line of a scan together.
      referenceRun = run;
    }
  }
  if (glyphs.length > 0) rows.push(glyphs.slice(startIndex));
  return rows;
}

/** A letter drawn together with its vowel mark gets the mark's origin, well above or below the line. */
function isDisplacedByMark(glyph: Glyph, next: Glyph | undefined, lineRun: TextRun): boolean {
  if (
    !glyph.isRightToLeft ||
    Math.abs(glyph.run.baseline - lineRun.baseline) > MAX_MARK_SHIFT * lineRun.fontSize
  )
    return false;
  return /\p{M}/u.test(glyph.text + (next?.run === glyph.run ? next.text : ''));
}

function sharesBaseline(first: TextRun, second: TextRun): boolean {
  const largerSize = Math.max(first.fontSize, second.fontSize);
  return (
    first.direction === second.direction &&
    Math.abs(first.baseline - second.baseline) <= MAX_BASELINE_SHIFT * largerSize &&
    largerSize <= MAX_FONT_SIZE_RATIO * Math.min(first.fontSize, second.fontSize)
  );
}

function splitAtGaps(row: Glyph[]): Glyph[][] {
  const parts: Glyph[][] = [];
  let startIndex = 0;
  for (let index = 1; index < row.length; index++) {
    const previous = row[index - 1];
    const glyph = row[index];
    const em = Math.max(previous.run.fontSize, glyph.run.fontSize);
    if (glyph.left - previous.right > MAX_GAP * em || previous.left - glyph.right > MAX_BACKWARD_STEP * em) {
      parts.push(row.slice(startIndex, index));
      startIndex = index;
    }
  }
  parts.push(startIndex === 0 ? row : row.slice(startIndex));
  return parts;
}

function readText(glyphs: Glyph[], mainRun: TextRun, isOnRightToLeftPage: boolean): LineText {
  if (glyphs.some((glyph) => glyph.isRightToLeft)) return getBidirectionalText(glyphs, isOnRightToLeftPage);
  const lineText = getLineText(glyphs, mainRun);
  const isCode = (mainRun.font.style & LINE_STYLE.monospace) !== 0;
  return isOnRightToLeftPage && !isCode ? moveLeadingPunctuation(lineText) : lineText;
}

function createLine(glyphs: Glyph[], isOnRightToLeftPage: boolean): PdfLine {
  let left = Infinity;
  let right = -Infinity;

  for (const glyph of glyphs) {
    if (glyph.left < left) left = glyph.left;
    if (glyph.right > right) right = glyph.right;
  }
  const mainRun = findMainRun(glyphs);
  const { text, firstWordWidth } = readText(glyphs, mainRun, isOnRightToLeftPage);
  return [
    text,
    roundLength(left),
    roundLength(right),
    roundLength(mainRun.baseline),
    roundLength(mainRun.fontSize),
    roundLength(firstWordWidth),
    getSharedStyle(glyphs) | (hasBoldLead(glyphs) ? LINE_STYLE.boldLead : 0),
    mainRun.direction,
  ];
}

/** Returns a run of the largest size that sets a quarter of the characters, which ignores inline code and scripts. */
function findMainRun(glyphs: Glyph[]): TextRun {
  const firstRun = glyphs[0].run;
  const lastRun = glyphs[glyphs.length - 1].run;
  if (firstRun === lastRun) return firstRun;
  if (glyphs.every((glyph) => glyph.run.fontSize === firstRun.fontSize)) {
    // The median of three passes over a raised or lowered glyph.
    return [firstRun, glyphs[glyphs.length >> 1].run, lastRun].sort((a, b) => a.baseline - b.baseline)[1];
  }
  let remainingCount = MIN_MAIN_SIZE_SHARE * countCharacters(glyphs);
  // Japanese TeX sets its fonts smaller than the Latin ones, which would make the size vary between lines.
  const cjkGlyphs = glyphs.filter((glyph) => isUnspacedScript(glyph.text));
  if (cjkGlyphs.length >= remainingCount) return cjkGlyphs[cjkGlyphs.length >> 1].run;
  for (const { text, run } of [...glyphs].sort((a, b) => b.run.fontSize - a.run.fontSize)) {
    remainingCount -= text.length;
    if (remainingCount <= 0) return run;
  }
  return firstRun;
}

function getSharedStyle(glyphs: Glyph[]): number {
  let boldCount = 0;
  let monospaceCount = 0;
  for (const { text, run } of glyphs) {
    if (run.font.style & LINE_STYLE.bold) boldCount += text.length;
    if (run.font.style & LINE_STYLE.monospace) monospaceCount += text.length;
  }
  const minCount = MIN_STYLE_SHARE * countCharacters(glyphs);
  return (
    (boldCount >= minCount ? LINE_STYLE.bold : 0) | (monospaceCount >= minCount ? LINE_STYLE.monospace : 0)
  );
}

function hasBoldLead(glyphs: Glyph[]): boolean {
  const regularIndex = glyphs.findIndex(({ run }) => (run.font.style & LINE_STYLE.bold) === 0);
  if (regularIndex < 1) return false;
  const lead = glyphs.slice(0, regularIndex).map(({ text }) => text);
  // The full stop itself is often in the regular font.
  return /^[\d.]*[^.]+\.$/.test(lead.join('') + (glyphs[regularIndex].text === '.' ? '.' : ''));
}

/** A tenth of a point is finer than any layout decision and keeps stored pages small. */
function roundLength(length: number): number {
  return Number.isFinite(length) ? Math.round(length * 10) / 10 : 0;
}
