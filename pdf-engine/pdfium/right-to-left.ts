import { countCharacters, type Glyph } from './glyph';
import type { LineText } from './line-text';

/** The text of a glyph or a space, with its direction: right to left, left to right, digit or neutral. */
interface Token {
  text: string;
  type: 'R' | 'L' | 'digit' | 'neutral';
}

// In ems. Cursive letters overhang their neighbors and the spaces between them, so gaps alone are unreliable.
const MIN_UNREPORTED_SPACE_WIDTH = 0.3;
const MIN_REPORTED_SPACE_WIDTH = 0.1;
const MIN_UNDRAWN_SPACE_WIDTH = 0.45;
// Latin terms and code are common in right-to-left prose, and the converse is rare.
const MIN_RIGHT_TO_LEFT_SHARE = 0.3;
// Tanwin ends a word, and its displaced origin can hide the space after it.
const WORD_FINAL_MARK = /\u0627\u064b(?=\p{L})/gu;
const OPENING_BRACKETS = '([{«';
const CLOSING_BRACKETS = ')]}»';

/** Whether the paragraphs of the page run from right to left. */
export function isRightToLeftPage(glyphs: Glyph[]): boolean {
  return (
    countCharacters(glyphs.filter((glyph) => glyph.isRightToLeft)) >
    MIN_RIGHT_TO_LEFT_SHARE * countCharacters(glyphs)
  );
}

/** In a right-to-left paragraph, the punctuation that ends a line of Latin text is drawn at its left. */
export function moveLeadingPunctuation({ text, firstWordWidth }: LineText): LineText {
  return { text: text.replace(/^([.,:;!?])(\p{L}.*[^.,:;!?])$/u, '$2$1'), firstWordWidth };
}

/**
 * Sorts a row from left to right, since PDFium's order of mixed-direction text is neither visual nor logical.
 * Its order within a right-to-left word is logical, and positions are not (letters stack and marks overhang),
 * so each such word becomes one glyph.
 */
export function sortVisually(row: Glyph[]): Glyph[] {
  const units: Glyph[] = [];
  for (const glyph of row) {
    const word = units.at(-1);
    if (word?.isRightToLeft && glyph.isRightToLeft && isSameWord(word, glyph)) {
      word.text += glyph.text;
      word.left = Math.min(word.left, glyph.left);
      word.right = Math.max(word.right, glyph.right);
    } else {
      units.push({ ...glyph });
    }
  }
  return units.sort((a, b) => a.left + a.right - (b.left + b.right));
}

function isSameWord(word: Glyph, glyph: Glyph): boolean {
  const gap = Math.max(word.left - glyph.right, glyph.left - word.right);
  return (
    glyph.spaceX === null &&
    word.wordIndex === glyph.wordIndex &&
    gap < MIN_UNREPORTED_SPACE_WIDTH * glyph.run.fontSize
  );
}

/** Converts glyphs in visual order, of which some are right-to-left, to text in logical order. */
export function getBidirectionalText(glyphs: Glyph[], isOnRightToLeftPage: boolean): LineText {
  const tokens = createTokens(glyphs);
  const countLetters = (type: Token['type']): number =>
    tokens.reduce((count, token) => count + (token.type === type ? token.text.length : 0), 0);
  const isRightToLeft = isOnRightToLeftPage || countLetters('R') >= countLetters('L');
  const orderedTokens = isRightToLeft ? reverseRuns(tokens.reverse(), 'L') : reverseRuns(tokens, 'R');
  const text = orientBrackets(
    orderedTokens
      .map((token) => token.text)
      .join('')
      .replace(WORD_FINAL_MARK, '$& '),
  );
  const lineWidth = glyphs[glyphs.length - 1].right - glyphs[0].left;
  return { text, firstWordWidth: (lineWidth * text.split(' ', 1)[0].length) / text.length };
}

function createTokens(glyphs: Glyph[]): Token[] {
  const drawnSpaces = glyphs.map((glyph) => glyph.spaceX).filter((x) => x !== null);
  return glyphs.flatMap((glyph, index): Token[] => {
    const token = { text: glyph.text, type: getTokenType(glyph) };
    return index > 0 && hasSpaceBetween(glyphs[index - 1], glyph, drawnSpaces)
      ? [{ text: ' ', type: 'neutral' }, token]
      : [token];
  });
}

function hasSpaceBetween(left: Glyph, right: Glyph, drawnSpaces: number[]): boolean {
  const gap = (right.left - left.right) / right.run.fontSize;
  if (drawnSpaces.length <= 1)
    return (
      gap >= (left.wordIndex === right.wordIndex ? MIN_UNREPORTED_SPACE_WIDTH : MIN_REPORTED_SPACE_WIDTH)
    );
  return (
    gap >= MIN_UNDRAWN_SPACE_WIDTH ||
    drawnSpaces.some((x) => 2 * x > left.left + left.right && 2 * x < right.left + right.right)
  );
}

function getTokenType({ text, isRightToLeft }: Glyph): Token['type'] {
  if (isRightToLeft) return 'R';
  if (/\p{Nd}/u.test(text)) return 'digit';
  return /\p{L}/u.test(text) ? 'L' : 'neutral';
}

/**
 * Reverses each run of `embeddedType`, with the neutrals inside it, and leaves every number reading left to
 * right. This inverts the Unicode bidirectional algorithm for one level of embedding.
 */
function reverseRuns(tokens: Token[], embeddedType: 'L' | 'R'): Token[] {
  const types = tokens.map(({ text, type }) => {
    if (type === 'neutral') return text === ' ' ? ' ' : '.';
    return type === 'digit' ? '0' : type;
  });
  // A reversed Latin run ends with its first letter, and may start with the digits that followed it.
  const pattern = embeddedType === 'L' ? /[L0][L0. ]*L(?:[0.]*0)?|[L0](?:\.?[L0])*/g : /R(?:[R0. ]*R)?/g;
  const result = [...tokens];
  for (const { index, 0: run } of types.join('').matchAll(pattern)) {
    const reversedRun = tokens.slice(index, index + run.length).reverse();
    const orderedRun = embeddedType === 'R' ? reverseRuns(reversedRun, 'L') : reversedRun;
    orderedRun.forEach((token, offset) => (result[index + offset] = token));
  }
  return result;
}

/** Producers and PDFium each may or may not mirror a bracket, so its position in the word decides. */
function orientBrackets(text: string): string {
  return text.replace(/[()[\]{}«»]/g, (bracket, offset: number) => {
    const pairIndex = Math.max(OPENING_BRACKETS.indexOf(bracket), CLOSING_BRACKETS.indexOf(bracket));
    const startsWord = offset === 0 || text[offset - 1] === ' ';
    const endsWord = /^(?:$|[ .,:;!?،؛؟])/.test(text.slice(offset + 1, offset + 2));
    if (startsWord === endsWord) return bracket;
    return (startsWord ? OPENING_BRACKETS : CLOSING_BRACKETS)[pairIndex];
  });
}
