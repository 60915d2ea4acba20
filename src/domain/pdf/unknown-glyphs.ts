import { UNKNOWN_GLYPH } from './page-lines';
import { getFirstWord, getLastWord, type Vocabulary } from './vocabulary';

// In order of frequency.
const LIGATURES = ['fi', 'ff', 'fl', 'ffi', 'ffl', 'ft', 'ti', 'tt', 'Th'];
const UNKNOWN_GLYPH_RUN = new RegExp(`${UNKNOWN_GLYPH}+`, 'g');
// The likeliest ligature in English for the letters around it, as "left|right". The first match decides.
const LIGATURE_CONTEXTS: [RegExp, string][] = [
  [/^\|(?:i|e(?:|y|n|se|ir|re\w*)$|(?:ose|us)$)/, 'Th'],
  [/^(?:e|o|su|di|insu|ine|coe|tra|a)\|(?:c|n(?:it|e))/, 'ffi'],
  [/(?:^(?:e|a|o|su|di|co|bu|ine|una|indi))\|(?:e|or|air)|[aeiou]\|$/, 'ff'],
  [/\|(?:[aouy]|e[cex])/, 'fl'],
  [/\|[a-z]/, 'fi'],
];

/** Replaces each glyph without a Unicode value by the ligature that completes its word, or else removes it. */
export function repairUnknownGlyphs(text: string, { words }: Vocabulary): string {
  if (!text.includes(UNKNOWN_GLYPH)) return text;
  const repairedText = text.replace(UNKNOWN_GLYPH_RUN, (run, offset: number) => {
    const left = getLastWord(text.slice(0, offset));
    const right = getFirstWord(text.slice(offset + run.length));
    // A symbol in a formula touches one variable at most; "The" is the only common word as short.
    if (run.length > 1 || (left.length + right.length < 2 && right !== 'e')) return '';
    const knownLigature = LIGATURES.find((ligature) => words.has(left + ligature.toLowerCase() + right));
    if (knownLigature) return knownLigature;
    // A word that is complete without the glyph stands next to a symbol.
    if (words.has(left + right)) return '';
    return LIGATURE_CONTEXTS.find(([context]) => context.test(`${left}|${right}`))?.[1] ?? '';
  });
  return repairedText.replace(/ {2,}/g, ' ').trim();
}
