// Kana, Han and Hangul. U+D840 to U+D8BF are the high surrogates of the supplementary Han planes.
const CJK_LETTERS =
  '\\u3005\\u3040-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3\\ud840-\\ud8bf\\uf900-\\ufaff\\uff66-\\uff9f';
const CJK_PUNCTUATION = '\\u3000-\\u303f\\u30fb\\uff01-\\uff0f\\uff1a-\\uff20\\uff5b-\\uff65';
const LOW_SURROGATES = '\\udc00-\\udfff';
const WHITESPACE_EXCEPT_SPACE = '\\t-\\r\\u00a0\\u1680\\u2000-\\u200a\\u2028\\u2029\\u202f\\u205f';

const UNSPACED_CHARACTERS = CJK_LETTERS + CJK_PUNCTUATION + WHITESPACE_EXCEPT_SPACE;
// A low surrogate only continues a run, so that an emoji or a mathematical letter does not divide its word.
const UNSPACED_RUN = new RegExp(`[${UNSPACED_CHARACTERS}][${UNSPACED_CHARACTERS}${LOW_SURROGATES}]*`, 'g');
const NON_CJK_LETTERS = new RegExp(`[^${CJK_LETTERS}]+`, 'g');
const CJK_LETTERS_PER_WORD = 2;

// indexOf runs natively and allocates nothing, whereas split and match create a string for every word.
function countSpaceSeparatedWords(text: string): number {
  let wordCount = 0;
  let wordStart = 0;
  for (let index = text.indexOf(' '); index !== -1; index = text.indexOf(' ', wordStart)) {
    if (index > wordStart) wordCount++;
    wordStart = index + 1;
  }
  return wordStart < text.length ? wordCount + 1 : wordCount;
}

/** Counts whitespace-separated words. Two CJK characters count as one word. */
export function countWords(text: string): number {
  let cjkLetterCount = 0;
  const spacedText = text.replace(UNSPACED_RUN, (run) => {
    cjkLetterCount += run.replace(NON_CJK_LETTERS, '').length;
    return ' ';
  });
  return countSpaceSeparatedWords(spacedText) + Math.ceil(cjkLetterCount / CJK_LETTERS_PER_WORD);
}

export function sumWordCounts(items: readonly { wordCount: number }[]): number {
  return items.reduce((sum, item) => sum + item.wordCount, 0);
}
