import type { PageBox, ParsedParagraph, TextPosition } from '../parsed-document';
import { isCompoundHyphen } from './hyphenation';
import type { BlockChain, TextLine } from './layout';
import { getUprightSize, toDisplayedBox } from './page-geometry';
import { isUnspacedScript } from './scripts';
import { endsWithHyphenatedWord } from './text-patterns';
import { repairUnknownGlyphs } from './unknown-glyphs';
import type { Vocabulary } from './vocabulary';

// In ems from the baseline.
const ASCENT = 0.85;
const DESCENT = 0.25;
// Symbol fonts map their bullets into the private use area, where no other font has a glyph.
const PRIVATE_USE_BULLET = /^[\uf000-\uf0ff] ?/;
// "pre- and post-war": the hyphen stands for the second half of the next compound.
const CONJUNCTION = /^(?:and|or|und|oder|bzw\.|och|og|eller) /;
const UNSPACED_DASH_END = /\S[—–]$|\d-$/;
const BROKEN_URL_END = /(?:https?:|ftp:|www\.)(?:\S*[/._=?&#~-])?$/;
const URL_REMAINDER = /^[^\s(]*[/._=-][^\s.]|^[a-z]{2,4}[).,]/;

/** Joins the rows of a paragraph and records where each one is. Returns null if no text is left. */
export function createParagraph(
  chain: BlockChain,
  isSubheading: boolean,
  vocabulary: Vocabulary,
): ParsedParagraph | null {
  const parts: string[] = [];
  const positions: TextPosition[] = [];
  let textOffset = 0;
  for (const { rows, rowsAfterLineBreak } of chain) {
    let lineBreakIndex = 0;
    for (const row of rows) {
      const followsLineBreak = row === rowsAfterLineBreak[lineBreakIndex];
      if (followsLineBreak) lineBreakIndex++;
      const text = repairUnknownGlyphs(row.text, vocabulary).replace(PRIVATE_USE_BULLET, '• ').trim();
      if (text === '') continue;
      if (parts.length > 0) {
        const previousText = parts[parts.length - 1];
        const endedText = followsLineBreak
          ? `${previousText}\n`
          : endWrappedLine(previousText, text, vocabulary);
        parts[parts.length - 1] = endedText;
        textOffset += endedText.length;
      }
      parts.push(text);
      positions.push({ textOffset, page: row.page.number, box: getDisplayedBox(row) });
    }
  }
  return parts.length === 0 ? null : { text: parts.join(''), isSubheading, positions };
}

/** Returns `line` with the ending that joins it to `nextLine`: a space, nothing, or no hyphen. */
function endWrappedLine(line: string, nextLine: string, vocabulary: Vocabulary): string {
  const lastWord = line.slice(line.lastIndexOf(' ') + 1);
  if (BROKEN_URL_END.test(lastWord) && (lastWord.endsWith('-') || URL_REMAINDER.test(nextLine))) return line;
  if (/www\.|\/./.test(lastWord) && /^[/-]\w/.test(nextLine)) return line;
  if (endsWithHyphenatedWord(line)) {
    if (CONJUNCTION.test(nextLine) && lastWord.length > 3) return `${line} `;
    return isCompoundHyphen(line, nextLine, vocabulary) ? line : line.slice(0, -1);
  }
  const isUnspaced = isUnspacedScript(line[line.length - 1]) || isUnspacedScript(nextLine);
  return isUnspaced || UNSPACED_DASH_END.test(lastWord) || /^—\S/.test(nextLine) ? line : `${line} `;
}

function getDisplayedBox({ left, right, baseline, fontSize, direction, page }: TextLine): PageBox {
  const isMain = direction === page.direction;
  const { width, height } = isMain ? page : getUprightSize(page.bounds, direction);
  const isMirrored = isMain && page.isMirrored;
  const box: PageBox = [
    toFraction(isMirrored ? width - right : left, width),
    toFraction(baseline - ASCENT * fontSize, height),
    toFraction(isMirrored ? width - left : right, width),
    toFraction(baseline + DESCENT * fontSize, height),
  ];
  return toDisplayedBox(box, direction, page.rotation);
}

function toFraction(length: number, pageLength: number): number {
  return length <= 0 ? 0 : length >= pageLength ? 1 : length / pageLength;
}
