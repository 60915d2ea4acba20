import type { ParsedParagraph } from '../parsed-document';

/** Each share is the fraction of the section's characters in paragraphs of that kind. */
export interface ContentProfile {
  paragraphCount: number;
  characterCount: number;
  /** Whole sentences, apart from citations. */
  proseShare: number;
  citationShare: number;
  /** Entries that end in page numbers. */
  pageEntryShare: number;
  /** Short entries that start with a chapter or section number. */
  numberedEntryShare: number;
  /** The fraction of consecutive page entries that are in alphabetical order, and in page order. */
  alphabeticalRatio: number;
  ascendingPageRatio: number;
}

// Enough to judge a section, and few enough to judge 2,000 sections quickly.
const MAX_SAMPLE_COUNT = 60;
const MAX_SAMPLE_LENGTH = 600;
const MAX_ENTRY_LENGTH = 140;
const MIN_PROSE_LENGTH = 80;

const DOT_LEADER = /(?:[.·…] ?){5}\s*(?:\d|[ivx]+\b)/;
const TRAILING_PAGE_NUMBERS = /[^\d\s,|–=:-][,\s|]+(\d{1,4})(?:(?:[,;] ?|[–-])\d{1,4}|n|ff?\.?){0,20}$/;
const NUMBERED_ENTRY =
  /^(?:• )?(?:(?:\d{1,2}|[A-Z])(?:\.\d{1,2})+\.? |(?:chap\p{L}+|cap\p{L}+|kapitel|part|book|глава) (?:\d+|[ivxlc]+)\b|第.{1,4}[章節节])/iu;
const SENTENCE_END = /[.!?:。！？؟।]["'’”»」)]?$/;

const YEAR = /\b(?:1[5-9]|20)\d\d[a-z]?\b/;
// "Luhn, H. P.", "Luhn HP," and "H. P. Luhn,", after an optional entry number.
const LEADING_AUTHOR =
  /^(?:• |\[\w+\] ?|\d+\.? ?)?(?:(?:\p{Lu}[\p{L}'’-]+ ){0,2}\p{Lu}[\p{L}'’-]+(?:, \p{Lu}(?:\.|\p{L}+[., ])| \p{Lu}{1,3}[,.:( ])|(?:\p{Lu}\.[ -]?){1,3}\p{Lu}\p{L}+(?:,| and))/u;
const PUBLICATION_DETAIL =
  /\bdoi\b|arxiv|\bisbn\b|\bpp?\. ?\d|\bvol\. ?\d|\d ?[:,(] ?\d+\)?[:, ]*\d*[–-]\d|\bproceedings of\b|\bpress[.,]|\bverlag\b/i;
// "Lovelace A (1843) Title".
const AUTHOR_DATE = /^[^.]{0,200}\p{L}\.? \((?:1[5-9]|20)\d\d[a-z]?\)\.? \p{Lu}/u;
// "Ada Lovelace. 1843. Title": prose has no sentence that is only a year.
const YEAR_FIELD = /\p{L}\. (?:1[5-9]|20)\d\d[a-z]?\. \p{Lu}/u;

function isCitation(text: string): boolean {
  if (!YEAR.test(text)) return false;
  if (YEAR_FIELD.test(text)) return true;
  const signalCount = [LEADING_AUTHOR, PUBLICATION_DETAIL, AUTHOR_DATE].filter((pattern) =>
    pattern.test(text),
  ).length;
  // A sentence of prose can show one of these by chance, but it has few abbreviations and few fields.
  const hasManyFields = (text.match(/[.,:;(]/g)?.length ?? 0) >= Math.max(5, text.length / 16);
  return signalCount >= 2 || (signalCount === 1 && hasManyFields);
}

function isPageEntry(text: string): boolean {
  return DOT_LEADER.test(text) || (text.length <= MAX_ENTRY_LENGTH && TRAILING_PAGE_NUMBERS.test(text));
}

function sampleTexts(paragraphs: readonly ParsedParagraph[]): string[] {
  const step = Math.ceil(paragraphs.length / MAX_SAMPLE_COUNT);
  return paragraphs
    .filter((paragraph, index) => index % step === 0 && !paragraph.isSubheading)
    .map(({ text }) => text);
}

function getOrderedRatio<Value>(values: Value[]): number {
  if (values.length < 2) return 0;
  return (
    values.filter((value, index) => index > 0 && values[index - 1] <= value).length / (values.length - 1)
  );
}

function sumLengths(texts: string[]): number {
  return texts.reduce((sum, text) => sum + text.length, 0);
}

/** Measures what a section is made of, from an evenly spaced sample of its paragraphs. */
export function profileContent(paragraphs: readonly ParsedParagraph[]): ContentProfile {
  const texts = sampleTexts(paragraphs);
  const pageEntries: string[] = [];
  const citations: string[] = [];
  const numberedEntries: string[] = [];
  const prose: string[] = [];
  for (const text of texts) {
    const start = text.slice(0, MAX_SAMPLE_LENGTH);
    if (isCitation(start)) citations.push(text);
    else if (isPageEntry(start)) pageEntries.push(text);
    else if (text.length <= MAX_ENTRY_LENGTH && NUMBERED_ENTRY.test(text)) numberedEntries.push(text);
    else if (text.length >= MIN_PROSE_LENGTH && SENTENCE_END.test(text.slice(-2))) prose.push(text);
  }
  const sampleLength = Math.max(sumLengths(texts), 1);
  return {
    paragraphCount: paragraphs.length,
    characterCount: paragraphs.reduce((sum, { text }) => sum + text.length, 0),
    proseShare: sumLengths(prose) / sampleLength,
    citationShare: sumLengths(citations) / sampleLength,
    pageEntryShare: sumLengths(pageEntries) / sampleLength,
    numberedEntryShare: sumLengths(numberedEntries) / sampleLength,
    alphabeticalRatio: getOrderedRatio(
      pageEntries.map((text) => /\p{L}/u.exec(text)?.[0].toLowerCase() ?? ''),
    ),
    ascendingPageRatio: getOrderedRatio(pageEntries.map((text) => Number(/\d*$/.exec(text.slice(-4))?.[0]))),
  };
}
