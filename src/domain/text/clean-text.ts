// Latin and Armenian ligatures, and the Hebrew and Arabic presentation forms. U+FDFA and its neighbors
// are whole honorific phrases that authors type on purpose, so they stay.
const PRESENTATION_FORMS = '\\ufb00-\\ufdcf\\ufe70-\\ufefc';
const LINE_SEPARATORS = '\\v\\f\\r\\x85\\u2028\\u2029';
// Controls other than tab and line breaks, the soft hyphen, zero-width spaces, direction marks and
// replacement characters. U+200C and U+200D stay, because they affect spelling in Persian and Indic scripts.
const INVISIBLE_CHARACTERS =
  '\\0-\\x08\\x0e-\\x1f\\x7f-\\x84\\x86-\\x9f\\xad\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff\\ufffc-\\uffff';

const UNCLEAN_CHARACTER = new RegExp(
  `[${PRESENTATION_FORMS}${LINE_SEPARATORS}${INVISIBLE_CHARACTERS}\\ud800-\\udfff]`,
);
const PRESENTATION_FORM_RUN = new RegExp(`[${PRESENTATION_FORMS}]+`, 'g');
const LINE_SEPARATOR = new RegExp(`\\r\\n|[${LINE_SEPARATORS}]`, 'g');
// In Unicode mode the surrogate range matches only a surrogate that is not part of a pair.
const REMOVED_CHARACTER_RUN = new RegExp(`[${INVISIBLE_CHARACTERS}\\ud800-\\udfff]+`, 'gu');
// Skips single spaces, which are most of the whitespace and need no replacement.
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/**
 * Expands ligatures, converts every line separator to "\n", and removes control characters, soft hyphens,
 * replacement characters and unpaired surrogates. Tabs and spaces are unchanged.
 */
export function cleanText(text: string): string {
  if (!UNCLEAN_CHARACTER.test(text)) return text;
  return text
    .replace(REMOVED_CHARACTER_RUN, '')
    .replace(LINE_SEPARATOR, '\n')
    .replace(PRESENTATION_FORM_RUN, (forms) => forms.normalize('NFKC'));
}

/** Applies `cleanText`, replaces each run of whitespace by one space, and trims. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(IRREGULAR_WHITESPACE, ' ').trim();
}
