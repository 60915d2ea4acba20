import type { Checkpoint } from '../checkpoint';
import type { Column } from './layout';
import { UNKNOWN_GLYPH } from './page-lines';
import { endsWithHyphenatedWord } from './text-patterns';

/** The document's own spelling, which is the only dictionary that fits every language. All in lowercase. */
export interface Vocabulary {
  /** The words that appear unbroken, with their counts. A compound counts as its parts. */
  wordCounts: ReadonlyMap<string, number>;
  /** Each pair of words that a hyphen joins within a line, as "left-right". */
  compoundCounts: ReadonlyMap<string, number>;
  /** How many distinct compounds each part starts, as "left-", or ends, as "-right". */
  compoundPartCounts: ReadonlyMap<string, number>;
  /** Whether the typesetter breaks words at all. If not, every line-end hyphen belongs to its word. */
  isHyphenated: boolean;
}

// Explicit ranges match several times faster than \p{L}: Latin, combining marks, Greek, Cyrillic, Armenian.
const LETTERS = 'a-zß-öø-ɏ\\u0300-\\u058f\\u1e00-\\u1fff';
// With its unknown glyph, a damaged word does not count as its two halves.
const WORD = new RegExp(`[${LETTERS}${UNKNOWN_GLYPH}]+`, 'g');
const HYPHENATED_SUFFIX = new RegExp(`[-‐][${LETTERS}]+`, 'g');
const LAST_WORD = new RegExp(`[${LETTERS}]*$`);
const FIRST_WORD = new RegExp(`^[${LETTERS}]*`);
const MAX_WORD_LENGTH = 40;

export function getLastWord(text: string): string {
  return LAST_WORD.exec(text.slice(-MAX_WORD_LENGTH).toLowerCase())?.[0] ?? '';
}

export function getFirstWord(text: string): string {
  return FIRST_WORD.exec(text.slice(0, MAX_WORD_LENGTH).toLowerCase())?.[0] ?? '';
}

export async function buildVocabulary(
  columns: readonly Column[],
  checkpoint: Checkpoint,
): Promise<Vocabulary> {
  const wordCounts = new Map<string, number>();
  const compoundCounts = new Map<string, number>();
  const compoundPartCounts = new Map<string, number>();
  const brokenWords: [left: string, right: string][] = [];
  const add = (counts: Map<string, number>, key: string, count = 1): unknown =>
    counts.set(key, (counts.get(key) ?? 0) + count);

  for (const { rows } of columns) {
    await checkpoint();
    const text = rows
      .map((row) => row.text)
      .join('\n')
      .toLowerCase();
    for (const word of text.match(WORD) ?? []) add(wordCounts, word);
    for (const { index, 0: suffix } of text.matchAll(HYPHENATED_SUFFIX)) {
      const left = getLastWord(text.slice(Math.max(0, index - MAX_WORD_LENGTH), index));
      const compound = `${left}-${suffix.slice(1)}`;
      if (left === '') continue;
      if (!compoundCounts.has(compound))
        [`${left}-`, `-${suffix.slice(1)}`].forEach((part) => add(compoundPartCounts, part));
      add(compoundCounts, compound);
    }
    rows.forEach((row, index) => {
      if (!endsWithHyphenatedWord(row.text)) return;
      brokenWords.push([getLastWord(row.text.slice(0, -1)), getFirstWord(rows[index + 1]?.text ?? '')]);
    });
  }
  // The halves of a broken word are no evidence that they are words.
  for (const half of brokenWords.flat()) add(wordCounts, half, -1);

  const joinedCount = brokenWords.filter(
    ([left, right]) => right !== '' && (wordCounts.get(left + right) ?? 0) > 0,
  ).length;
  const compoundCount = brokenWords.filter(([left, right]) => compoundCounts.has(`${left}-${right}`)).length;
  return {
    wordCounts,
    compoundCounts,
    compoundPartCounts,
    isHyphenated: compoundCount < 3 || 3 * joinedCount >= compoundCount,
  };
}
