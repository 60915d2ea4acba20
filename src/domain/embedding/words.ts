import { stem } from 'porter2';

// Thai, kana, CJK ideographs and Hangul, whose words are not reliably delimited by spaces.
const UNSPACED_RANGES = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const WORD_PATTERN = new RegExp(
  `([${UNSPACED_RANGES}]+)|(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}\\p{M}])+`,
  'gu',
);
// Combining accents, and the Arabic elongation and vowel marks.
const DIACRITIC_PATTERN = /[\u0300-\u036f\u0640\u064b-\u065f]/g;
const GREEK_OR_CYRILLIC_PATTERN = /^[\u0370-\u052f]/;
// Truncation removes the inflections of Greek and Cyrillic words without rules for each language.
const TRUNCATED_STEM_LENGTH = 5;
// The definite article with an optional particle, "for the" or "and", before 3 or more letters.
const ARABIC_PREFIX_PATTERN = /^(?:[\u0648\u0641\u0628\u0643]?\u0627\u0644|\u0644\u0644|\u0648)(?=.{3})/;

interface WordMatch {
  word: string;
  start: number;
}

/** Removes case, compatibility forms and diacritics. */
export function foldText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(DIACRITIC_PATTERN, '').normalize('NFC');
}

/** Returns the runs of letters and digits. An unspaced script yields character unigrams and bigrams. */
export function splitWords(foldedText: string): WordMatch[] {
  const words: WordMatch[] = [];
  for (const { 0: run, 1: unspacedRun, index } of foldedText.matchAll(WORD_PATTERN)) {
    if (unspacedRun === undefined) {
      words.push({ word: run, start: index });
      continue;
    }
    for (let offset = 0; offset < run.length; offset++) {
      words.push({ word: run[offset], start: index + offset });
      if (offset + 1 < run.length) words.push({ word: run.slice(offset, offset + 2), start: index + offset });
    }
  }
  return words;
}

export function stemWord(foldedWord: string): string {
  if (/^[a-z]+$/.test(foldedWord)) return stem(foldedWord);
  if (GREEK_OR_CYRILLIC_PATTERN.test(foldedWord)) return foldedWord.slice(0, TRUNCATED_STEM_LENGTH);
  return foldedWord.replace(ARABIC_PREFIX_PATTERN, '');
}
