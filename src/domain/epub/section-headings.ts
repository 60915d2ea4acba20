import { cleanLine } from '../text/clean-text';
import type { TextBlock } from './block-builder';
import { isChapterLabel } from './chapter-numbers';

// A label, a number, a title and a subtitle.
export const MAX_HEADING_BLOCK_COUNT = 4;
export const MAX_HEADING_LENGTH = 300;
const LEADING_NUMBER = /^(?:\p{L}+\s+)?(?:\d[\d.]*|[IVXLC]+\b|[A-Z]\.[\d.]*)[.:)\s–—-]*/u;

export interface SectionHeading {
  heading: string;
  /** The number of leading blocks whose text is in `heading`, and which are therefore not paragraphs. */
  blockCount: number;
}

/** Returns the words in lowercase, with one space around each. */
function foldWords(text: string): string {
  return ` ${text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim()} `;
}

/** Titles that differ only in case, spacing and punctuation have the same key. */
export function getTitleKey(title: string): string {
  return title.length > MAX_HEADING_LENGTH ? title : foldWords(title).replaceAll(' ', '') || title;
}

export function isSameTitle(first: string, second: string): boolean {
  return getTitleKey(first) === getTitleKey(second);
}

function containsWords(text: string, words: string): boolean {
  return foldWords(text).includes(foldWords(words));
}

/**
 * Matches the table of contents' `title` against the blocks that open the section. Where the text's own heading
 * says more ("Chapter 2" above "The Pool of Tears"), that becomes the heading, so that no word is lost.
 */
export function findSectionHeading(title: string, leadingBlocks: readonly TextBlock[]): SectionHeading {
  let result: SectionHeading = { heading: title, blockCount: 0 };
  let text = '';
  let isProminent = true;
  for (const [index, block] of leadingBlocks.entries()) {
    if (block.text.length > MAX_HEADING_LENGTH) break;
    text = cleanLine(`${text} ${block.text}`);
    isProminent &&=
      block.prominence !== 'plain' || isChapterLabel(block.text) || isSameTitle(block.text, title);
    const blockCount = index + 1;
    if (isSameTitle(text, title)) return { heading: title, blockCount };
    if (!isProminent) continue;
    if (title === '' && !isChapterLabel(text)) return { heading: text, blockCount };
    if (title === '') result = { heading: text, blockCount };
    else if (containsWords(title, text)) result = { heading: title, blockCount };
    else if (containsWords(text, title.replace(LEADING_NUMBER, '') || title))
      return { heading: text, blockCount };
  }
  return result;
}
