export interface ChapterNumber {
  /** "chapter" and "part" follow a word that says so. "bare" is a number alone, which may be neither. */
  kind: 'chapter' | 'part' | 'bare';
  value: number;
  /** The start of the heading that states the number, such as "Book II". */
  label: string;
}

const CHAPTER_WORDS =
  'chapter|chap\\.|ch\\.|chapitre|kapitel|kapittel|cap[ií]tulo|cap[ií]tol|capitolo|capitolul|hoofdstuk|rozdział|kapitola|luku|bölüm|глава|розділ|κεφάλαιο|الفصل|פרק|अध्याय';
const PART_WORDS =
  'part|book|volume|vol\\.|partie|livre|tome|teil|buch|band|parte|libro|livro|deel|boek|część|часть|книга|том';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const UNITS_WORD = `(?:${NUMBER_WORDS.slice(0, 9).join('|')})`;
// After a space, the units must end the label: "Chapter Twenty Two Roads" can be chapter 20, "Two Roads".
const UNITS_SUFFIX = `(?:[-‐–]${UNITS_WORD}| ${UNITS_WORD}(?=$|[.:,]| ?[–—-]))?`;
const SPELLED_BELOW_100 = `(?:${TENS_WORDS.join('|')})${UNITS_SUFFIX}|${NUMBER_WORDS.join('|')}`;
const SPELLED_NUMBER = `${UNITS_WORD}[ -]hundred(?:(?:[ -]and)?[ -](?:${SPELLED_BELOW_100}))?|${SPELLED_BELOW_100}`;
const ROMAN_NUMERAL = '(?=[clxvi])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };
const CJK_DIGITS = '〇一二三四五六七八九';
const CJK_NUMERAL = `[${CJK_DIGITS}十百]{1,5}`;
const NUMBER = `(\\d{1,4}|${SPELLED_NUMBER}|${ROMAN_NUMERAL})(?![\\p{L}\\d])`;

const NUMBER_PATTERNS: [ChapterNumber['kind'], RegExp][] = [
  ['chapter', new RegExp(`^(?:${CHAPTER_WORDS})\\s*${NUMBER}`, 'iu')],
  ['chapter', new RegExp(`^(\\d{1,4})\\.\\s*(?:${CHAPTER_WORDS}|fejezet)(?!\\p{L})`, 'iu')],
  ['chapter', new RegExp(`^[第제]\\s*(\\d{1,4}|${CJK_NUMERAL})\\s*[章回話话장]`)],
  ['part', new RegExp(`^(?:${PART_WORDS})\\s+${NUMBER}`, 'iu')],
  ['part', new RegExp(`^[第제]\\s*(\\d{1,4}|${CJK_NUMERAL})\\s*[部編编篇巻卷부]`)],
  ['bare', /^(\d{1,3})(?=$|[\s.:)])/],
  // Without punctuation, "I" and "One" start ordinary titles.
  ['bare', new RegExp(`^(${SPELLED_NUMBER}|${ROMAN_NUMERAL})(?=$|[.:)]|\\s[–—-])`, 'i')],
  ['bare', new RegExp(`^(${CJK_NUMERAL})(?=$|[\\s、])`)],
];

function parseRomanNumeral(numeral: string): number {
  const digits = Array.from(numeral, (letter) => ROMAN_DIGITS[letter]);
  return digits.reduce((sum, digit, index) => (digit < digits[index + 1] ? sum - digit : sum + digit), 0);
}

function parseCjkNumeral(numeral: string): number {
  let total = 0;
  let digits = 0;
  for (const character of numeral) {
    if (CJK_DIGITS.includes(character)) {
      digits = digits * 10 + CJK_DIGITS.indexOf(character);
    } else {
      total += (digits || 1) * (character === '十' ? 10 : 100);
      digits = 0;
    }
  }
  return total + digits;
}

function parseSpelledNumber(text: string): number {
  let total = 0;
  for (const word of text.split(/[^a-z]/)) {
    if (word === 'hundred') total *= 100;
    else if (TENS_WORDS.includes(word)) total += (TENS_WORDS.indexOf(word) + 2) * 10;
    else if (word !== 'and') total += NUMBER_WORDS.indexOf(word) + 1;
  }
  return total;
}

function parseNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  if (/^[clxvi]+$/.test(text)) return parseRomanNumeral(text);
  if (!/^[a-z]/.test(text)) return parseCjkNumeral(text);
  return parseSpelledNumber(text);
}

// Longer than any label. Only the start of a heading is examined.
const MAX_LABEL_LENGTH = 48;

/** Reads the number that starts `heading`, in Arabic, Roman or CJK numerals or in English words. */
export function parseChapterNumber(heading: string): ChapterNumber | null {
  // NFKC turns full-width digits and Roman numeral characters into ASCII.
  const start = heading.slice(0, MAX_LABEL_LENGTH).normalize('NFKC');
  for (const [kind, pattern] of NUMBER_PATTERNS) {
    const match = pattern.exec(start);
    if (match?.[1]) return { kind, value: parseNumber(match[1].toLowerCase()), label: match[0] };
  }
  return null;
}

/** Tests whether `text` is only a label such as "Chapter 3." */
export function isChapterLabel(text: string): boolean {
  if (text.length > MAX_LABEL_LENGTH) return false;
  const number = parseChapterNumber(text);
  return number?.kind === 'chapter' && /^[.:]?$/.test(text.slice(number.label.length));
}
