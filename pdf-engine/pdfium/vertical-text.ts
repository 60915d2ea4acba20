import { isUnspacedScript } from '../../src/domain/pdf/scripts';
import { countCharacters, type Glyph, type TextRun } from './glyph';

// Lengths are in ems. Punctuation sits off the center of its line.
const MAX_CENTER_SHIFT = 0.6;
const MAX_ADVANCE = 1.6;
const CENTER_TO_BASELINE = 0.35;
// Up to this many digits are set side by side within a vertical line.
const MAX_UPRIGHT_NUMBER_LENGTH = 3;
const DOWNWARD = 3;

/**
 * On a page of vertical Chinese or Japanese, gives the upright glyphs the downward direction. Lines that run
 * down and follow each other leftward are then ordinary lines of a turned page.
 */
export function orientVerticalText(glyphs: Glyph[], pageWidth: number): Glyph[] {
  let verticalExcess = 0;
  for (let index = 1; index < glyphs.length; index++) {
    if (isUnspacedScript(glyphs[index].text))
      verticalExcess += isBelow(glyphs[index], glyphs[index - 1]) ? 1 : -1;
  }
  if (verticalExcess <= 0) return glyphs;

  let lineRun: TextRun | undefined;
  return groupSideBySide(glyphs).flatMap((group) => {
    const { run, left, middle } = group[0];
    if (run.direction !== 0 || countCharacters(group) > MAX_UPRIGHT_NUMBER_LENGTH) return group;
    const baseline =
      pageWidth - (left + group[group.length - 1].right) / 2 + CENTER_TO_BASELINE * run.fontSize;
    const isSameLine =
      lineRun?.fontSize === run.fontSize &&
      Math.abs(lineRun.baseline - baseline) <= MAX_CENTER_SHIFT * run.fontSize;
    const turnedRun: TextRun = lineRun && isSameLine ? lineRun : { ...run, direction: DOWNWARD, baseline };
    lineRun = turnedRun;
    // PDFium reports a line break between the glyphs of a vertical line, which is no space.
    return group.map((glyph) => ({
      ...glyph,
      left: middle - run.fontSize / 2,
      right: middle + run.fontSize / 2,
      wordIndex: -1,
      run: turnedRun,
    }));
  });
}

function isBelow(glyph: Glyph, previous: Glyph): boolean {
  const em = glyph.run.fontSize;
  const centerShift = Math.abs(glyph.left + glyph.right - previous.left - previous.right) / 2;
  const advance = glyph.middle - previous.middle;
  return (
    glyph.run.direction === 0 &&
    centerShift <= MAX_CENTER_SHIFT * em &&
    advance > em / 2 &&
    advance < MAX_ADVANCE * em
  );
}

function groupSideBySide(glyphs: Glyph[]): Glyph[][] {
  const groups: Glyph[][] = [];
  glyphs.forEach((glyph, index) => {
    const previous = glyphs[index - 1];
    const em = glyph.run.fontSize;
    const isBeside =
      previous?.run.direction === glyph.run.direction &&
      Math.abs(glyph.middle - previous.middle) < em / 4 &&
      Math.abs(glyph.left - previous.right) < MAX_CENTER_SHIFT * em;
    if (isBeside) groups[groups.length - 1].push(glyph);
    else groups.push([glyph]);
  });
  return groups;
}
