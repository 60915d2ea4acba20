/** `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

// Lowercase and without the period. Ordinary words ("no", "art", "sat") are omitted, since they end sentences.
const ABBREVIATIONS = new Set(
  [
    'mr mrs ms messrs dr drs prof rev hon st mt ft jr sr gen col capt lt sgt gov sen rep pres supt fr',
    'maj adm cmdr cdr brig cpl pvt insp esq wm thos chas geo jas benj robt',
    'etc vs viz cf al ca approx ibid op cit loc ed eds trans vol vols pp ch chap sec sect fig figs eq eqs',
    'ref refs tab suppl dept univ inc ltd co corp bros ave blvd rd sp spp subsp var',
    'jan feb apr jun jul aug sep sept oct nov dec',
    'mme mmes mlle mm mgr ste sra srta av dra ud uds pág cap sig',
    'bzw vgl ggf evtl sog usw inkl nr abb bd hrsg hr',
    'см им ул гг др рис стр проф напр тыс млн руб',
  ].flatMap((line) => line.split(' ')),
);

// French typography puts a space inside its quotation marks.
const CLOSING_MARKS = String.raw`(?:["'”’“«»›)\]」』）】》]|\s»(?=\s))*`;
const NOTE_MARKER = String.raw`(?:\s?\[[\d,–\- ]{1,20}\]|\s?[⁰¹²³⁴-⁹][⁰¹²³⁴-⁹˒⁻,–]*|[*†‡]+|(?<!\d\.?)\d{1,3}(?:[,–-]\d{1,3}){0,8})`;
const SENTENCE_END = new RegExp(`([.?!…。！？؟۔।॥]+)${CLOSING_MARKS}${NOTE_MARKER}{0,4}(\\s*)`, 'g');
const FULL_WIDTH_SENTENCE_END = /^[。！？]+[」』）】》”’]*(?:\[\d+\]|[⁰¹²³⁴-⁹]+)*/;

// \p{Lo} is a letter of a script without capitals.
const SENTENCE_START = /^(?:["'“‘„«»‹([¿¡「『（—–]\s?)*[\p{Lu}\p{Lt}\p{Lo}]/u;
const CASELESS_TERMINATOR = /[؟۔।॥]/;
// A Japanese quotation that continues into "…と言った" is part of the enclosing sentence.
const QUOTATIVE_PARTICLE = /^(?:と|って)/;
const LAST_WORD = /[\p{L}\p{M}\d'’]*$/u;
const INITIAL = /^\p{L}\p{M}*$/u;
// The number that opens a list item or a caption: "12.", "iv.", "Figure 1.2."
const LEADING_NUMBER = /^(?:\p{Lu}\p{L}+\.?\s)?(?:[\d.]+|[IVXivx]+)$/u;
// German writes an ordinal with a period: "am 3. Mai".
const GERMAN_ORDINAL_NOUN =
  /^(?:Januar|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember|Jahrhunderts?|Auflage)\b/;
// Longer than every abbreviation, list number and run of opening marks.
const CONTEXT_LENGTH = 16;

function isNonTerminalPeriod(
  text: string,
  periodIndex: number,
  sentenceStart: number,
  nextText: string,
): boolean {
  const previousText = text.slice(Math.max(sentenceStart, periodIndex - CONTEXT_LENGTH), periodIndex);
  const lastWord = LAST_WORD.exec(previousText)?.[0] ?? '';
  return (
    INITIAL.test(lastWord) ||
    ABBREVIATIONS.has(lastWord.toLowerCase()) ||
    LEADING_NUMBER.test(previousText) ||
    (/^\d{1,2}$/.test(lastWord) && GERMAN_ORDINAL_NOUN.test(nextText))
  );
}

/** Returns the offset at which `match` ends the sentence that began at `sentenceStart`, or null. */
function getSentenceEnd(text: string, match: RegExpExecArray, sentenceStart: number): number | null {
  const [matchedText, terminator, whitespace] = match;

  const fullWidthEnd = FULL_WIDTH_SENTENCE_END.exec(matchedText)?.[0];
  if (fullWidthEnd !== undefined) {
    const end = match.index + fullWidthEnd.length;
    const isQuotation = fullWidthEnd !== terminator;
    return isQuotation && QUOTATIVE_PARTICLE.test(text.slice(end, end + CONTEXT_LENGTH)) ? null : end;
  }

  if (whitespace === '') return null;
  const nextStart = match.index + matchedText.length;
  const nextText = text.slice(nextStart, nextStart + CONTEXT_LENGTH);
  if (!CASELESS_TERMINATOR.test(terminator) && !SENTENCE_START.test(nextText)) return null;
  if (terminator === '.' && isNonTerminalPeriod(text, match.index, sentenceStart, nextText)) return null;
  return nextStart - whitespace.length;
}

function skipWhitespace(text: string, offset: number): number {
  let index = offset;
  while (index < text.length && /\s/.test(text[index])) index++;
  return index;
}

/** Returns the sentences of `text` in order. Only whitespace lies outside the ranges. */
export function findSentenceRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = skipWhitespace(text, 0);
  for (const match of text.matchAll(SENTENCE_END)) {
    const end = getSentenceEnd(text, match, start);
    if (end === null) continue;
    ranges.push({ start, end });
    start = skipWhitespace(text, end);
  }
  if (start < text.length) ranges.push({ start, end: text.trimEnd().length });
  return ranges;
}
