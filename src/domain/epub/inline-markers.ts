import type { ElementRole } from './element-roles';

/** An inline element whose text is rewritten or removed. */
export type MarkerKind =
  'superscript' | Extract<ElementRole, 'page-break' | 'line-number' | 'backlink' | 'note-marker'>;

// Class names are only a hint, so each marker must also have the text of one.
const PAGE_LABEL = /^[[({]?(?:(?:pg|page|p|s)\.? ?)?(?:\w?-?\d+\w?|[ivxlcdm]+)[\])}]?$/i;
const LINE_NUMBERS = /^[\d\s]+$/;
const SYMBOLS = /^[^\p{L}\p{N}]+$/u;
const NOTE_LABEL = /^(?:\p{N}{1,4}|[a-z]|[ivx]{2,5}|[*†‡§¶]{1,3})$/u;
const EXPONENT = /^[-−+]?\d+$/;

const PLAIN_CHARACTERS = '0123456789+-−';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻';

function convertToSuperscript(text: string): string {
  return Array.from(text, (character) => SUPERSCRIPT_CHARACTERS[PLAIN_CHARACTERS.indexOf(character)]).join(
    '',
  );
}

/**
 * Returns the text that replaces a marker's `rawText`. Note markers get brackets and raised digits stay raised,
 * so that neither fuses with the word or number before it.
 */
export function rewriteMarker(kind: MarkerKind, rawText: string): string {
  const text = rawText.trim();
  const replaceText = (replacement: string): string => rawText.replace(text, replacement);
  switch (kind) {
    case 'page-break':
      return PAGE_LABEL.test(text) ? replaceText('') : rawText;
    case 'line-number':
      return LINE_NUMBERS.test(text) ? '' : rawText;
    case 'backlink':
      return SYMBOLS.test(text) ? '' : rawText;
    case 'note-marker':
      return NOTE_LABEL.test(text) ? replaceText(`[${text}]`) : rawText;
    case 'superscript':
      return EXPONENT.test(text) ? replaceText(convertToSuperscript(text)) : rawText;
  }
}
