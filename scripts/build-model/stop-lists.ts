import * as stopword from 'stopword';
import { tokenizeText } from '../../src/domain/embedding/tokenizer';
import { foldText, stemWord } from '../../src/domain/embedding/words';

// ISO 639-3 codes. The graph expects English at index 0.
// prettier-ignore
const LANGUAGES = [
  'eng', 'ara', 'bul', 'cat', 'ces', 'dan', 'deu', 'ell', 'fas', 'fin', 'fra', 'heb', 'hin', 'hun', 'ind', 'ita',
  'jpn', 'kor', 'nld', 'nob', 'pol', 'por', 'ron', 'rus', 'spa', 'swe', 'tha', 'tur', 'ukr', 'vie', 'zho',
] as const;

/** Returns nothing for an entry that the tokenizer splits into several terms, such as a phrase. */
function getStopTerms(entry: string): string[] {
  const term = stemWord(foldText(entry));
  return tokenizeText(entry).terms.includes(term) ? [term] : [];
}

/** The stop terms of each language. */
export const STOP_LISTS: readonly ReadonlySet<string>[] = LANGUAGES.map(
  (language) => new Set(stopword[language].flatMap(getStopTerms)),
);
