import { execFileSync } from 'node:child_process';
import type { BundleChunk } from '../../src/domain/bundle/bundle-schema';
import { getLetters } from './letters';

export interface LocatorCheck {
  sampleCount: number;
  /** A description of each sampled chunk whose first or last words are not on the page that its locator names. */
  misses: string[];
}

const SAMPLE_COUNT = 12;
const WORD_COUNT = 3;
// Chinese and Japanese have no spaces, so their "words" are cut to this length.
const MAX_WORD_LENGTH = 8;
const MAX_OUTPUT_BYTE_COUNT = 1 << 28;

/** Checks evenly spaced chunks against the pages of Poppler's pdftotext, which must be installed. */
export function checkLocators(
  pdfPath: string,
  chunks: readonly BundleChunk[],
  pageLabels: readonly string[],
): LocatorCheck {
  // The default mode orders right-to-left text and joins hyphenated words; raw mode keeps table cells whole.
  const rawPageTexts = readPageLetters(pdfPath, ['-raw']);
  const pageTexts = readPageLetters(pdfPath, []).map((letters, index) => letters + rawPageTexts[index]);
  // Front matter and the body can use the same label.
  const isOnPage = (words: string[], label: string): boolean =>
    pageLabels.some(
      (pageLabel, index) => pageLabel === label && words.every((word) => pageTexts[index].includes(word)),
    );

  const sampleCount = Math.min(SAMPLE_COUNT, chunks.length);
  const samples = Array.from(
    { length: sampleCount },
    (_, index) => chunks[Math.floor(((index + 0.5) * chunks.length) / sampleCount)],
  );
  const misses = samples.flatMap(({ locator, text }) => {
    const [firstLabel, lastLabel = firstLabel] = locator.replace('p. ', '').split('–');
    const words = text
      .split(/\s+/)
      .map(getLetters)
      .filter((word) => word !== '');
    const firstWords = words.slice(0, WORD_COUNT).map((word) => word.slice(0, MAX_WORD_LENGTH));
    const lastWords = words.slice(-WORD_COUNT).map((word) => word.slice(-MAX_WORD_LENGTH));
    if (!isOnPage(firstWords, firstLabel)) return [`${locator} starts "${firstWords.join(' ')}"`];
    return isOnPage(lastWords, lastLabel) ? [] : [`${locator} ends "${lastWords.join(' ')}"`];
  });
  return { sampleCount, misses };
}

function readPageLetters(pdfPath: string, options: string[]): string[] {
  const text = execFileSync('pdftotext', ['-q', ...options, pdfPath, '-'], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
  return text.split('\f').map(getLetters);
}
