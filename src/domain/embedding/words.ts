import { stem } from 'porter2';

// Thai, kana, CJK ideographs and Hangul, whose words are not reliably delimited by spaces.
const UNSPACED_RANGES = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const WORD_PATTERN = new RegExp(
  `([${UNSPACED_RANGES}]+)|(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}\\p{M}])+`,
  'gu',
);

export interface WordMatch {
  word: string;
  start: number;
}

/** Removes case, compatibility forms and combining accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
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
      words.push({ word: run.charAt(offset), start: index + offset });
      if (offset + 1 < run.length) words.push({ word: run.slice(offset, offset + 2), start: index + offset });
    }
  }
  return words;
}

export function stemWord(foldedWord: string): string {
  return /^[a-z]+$/.test(foldedWord) ? stem(foldedWord) : foldedWord;
}
