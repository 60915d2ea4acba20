import type { Checkpoint } from '../checkpoint';
import type { Column } from './layout';
import { UNKNOWN_GLYPH } from './page-lines';
import { addCount } from './statistics';
import { endsWithHyphenatedWord } from './text-patterns';

/** The document's own spelling, which is the only dictionary that fits every language. All in lowercase. */
export interface Vocabulary {
  /** The words that appear unbroken. A compound counts as its parts. */
  words: ReadonlySet<string>;
  /** Each pair of words that a hyphen joins within a line, as "left-right". */
  compoundCounts: ReadonlyMap<string, number>;
  /** The words that start a compound, as "left-", and those that end one, as "-right". */
  compoundParts: ReadonlySet<string>;
  /** Whether the typesetter breaks words at all. If not, every line-end hyphen belongs to its word. */
  isHyphenated: boolean;
}

type WordPair = [left: string, right: string];

// Explicit ranges match several times faster than \p{L}: Latin, combining marks, Greek, Cyrillic, Armenian.
const LETTERS = 'a-zß-öø-ɏ\\u0300-\\u058f\\u1e00-\\u1fff';
// With its unknown glyph, a damaged word does not count as its two halves.
const WORD = new RegExp(`[${LETTERS}${UNKNOWN_GLYPH}]+`, 'g');
const HYPHENATED_SUFFIX = new RegExp(`[-\u2010\u2011][${LETTERS}]+`, 'g');
const LETTER = new RegExp(`[${LETTERS}]`);
const FIRST_WORD = new RegExp(`^[${LETTERS}]*`);
const MAX_WORD_LENGTH = 40;
// A document is unhyphenated if this many line-end hyphens are in known compounds, and far fewer in known words.
const MIN_COMPOUND_EVIDENCE_COUNT = 3;

export function getLastWord(text: string): string {
  const tail = text.slice(-MAX_WORD_LENGTH).toLowerCase();
  let startIndex = tail.length;
  while (startIndex > 0 && LETTER.test(tail[startIndex - 1])) startIndex--;
  return tail.slice(startIndex);
}

export function getFirstWord(text: string): string {
  return FIRST_WORD.exec(text.slice(0, MAX_WORD_LENGTH).toLowerCase())?.[0] ?? '';
}

export async function buildVocabulary(
  columns: readonly Column[],
  checkpoint: Checkpoint,
): Promise<Vocabulary> {
  const words = new Set<string>();
  const compoundCounts = new Map<string, number>();
  const compoundParts = new Set<string>();
  const brokenWords: WordPair[] = [];
  for (const column of columns) {
    await checkpoint();
    const text = removeBrokenWords(column, brokenWords).toLowerCase();
    for (const word of text.match(WORD) ?? []) words.add(word);
    for (const { index, 0: suffix } of text.matchAll(HYPHENATED_SUFFIX)) {
      const left = getLastWord(text.slice(Math.max(0, index - MAX_WORD_LENGTH), index));
      const right = suffix.slice(1);
      if (left === '') continue;
      addCount(compoundCounts, `${left}-${right}`);
      compoundParts.add(`${left}-`).add(`-${right}`);
    }
  }
  const joinedCount = brokenWords.filter(([left, right]) => words.has(left + right)).length;
  const compoundCount = brokenWords.filter(([left, right]) => compoundCounts.has(`${left}-${right}`)).length;
  return {
    words,
    compoundCounts,
    compoundParts,
    isHyphenated: compoundCount < MIN_COMPOUND_EVIDENCE_COUNT * Math.max(1, joinedCount),
  };
}

/** Returns the column's text without the halves of words broken at a line end, and appends those to `brokenWords`. */
function removeBrokenWords({ rows }: Column, brokenWords: WordPair[]): string {
  const texts = rows.map((row) => row.text);
  rows.forEach((row, index) => {
    if (!endsWithHyphenatedWord(row.text)) return;
    const left = getLastWord(row.text.slice(0, -1));
    const right = getFirstWord(texts[index + 1] ?? '');
    texts[index] = texts[index].slice(0, -left.length - 1);
    if (right === '') return;
    texts[index + 1] = texts[index + 1].slice(right.length);
    brokenWords.push([left, right]);
  });
  return texts.join('\n');
}
