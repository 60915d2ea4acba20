import { getFirstWord, getLastWord, type Vocabulary } from './vocabulary';

// English elements that take a hyphen before nearly any word, and rarely start a word without one.
const HYPHENATED_PREFIXES = new Set([
  'self',
  'well',
  'half',
  'ill',
  'non',
  'quasi',
  'cross',
  'twenty',
  'thirty',
  'forty',
  'fifty',
  'sixty',
  'seventy',
  'eighty',
  'ninety',
]);
const DERIVATIONAL_SUFFIX = /^(?:ish|ing|ness|less|ly|ed|er|hood)/;
const CLOSED_PREFIX = /^(?:over|under|with|inter|counter|fore|super|down|back)$/;
const PARTICIPLE = /^[a-z]{3,}(?:ed|ing)$/;
// Shorter halves, such as "in" and "to", are words and syllables alike.
const MIN_COMPOUND_PART_LENGTH = 4;

/** Whether the hyphen that ends `line` belongs to a compound that continues in `nextLine`. */
export function isCompoundHyphen(line: string, nextLine: string, vocabulary: Vocabulary): boolean {
  const { wordCounts, compoundCounts, compoundPartCounts } = vocabulary;
  const stem = line.slice(0, -1);
  const left = getLastWord(stem);
  const right = getFirstWord(nextLine);
  if (left === '' || right === '') return !/^\p{L}/u.test(nextLine);

  const joinedCount = wordCounts.get(left + right) ?? 0;
  const compoundCount = compoundCounts.get(`${left}-${right}`) ?? 0;
  if (joinedCount > 0 || compoundCount > 0) return compoundCount > joinedCount;
  if (!vocabulary.isHyphenated || left.length === 1) return true;
  if (
    /\p{Ll}$/u.test(stem.slice(-1)) === /^\p{Lu}/u.test(nextLine) &&
    /^\p{Lu}\p{Ll}|\p{Lu}{2}\p{Ll}/u.test(nextLine.slice(0, 2))
  )
    return true;
  if (HYPHENATED_PREFIXES.has(left))
    return !DERIVATIONAL_SUFFIX.test(right) && right.length >= MIN_COMPOUND_PART_LENGTH - 1;

  const isWord = (part: string): boolean => (wordCounts.get(part) ?? 0) > 0;
  if (!isWord(left) || !isWord(right)) return false;
  // Typesetters avoid adding a hyphen to a word that has one.
  if (stem[stem.length - left.length - 1] === '-' || nextLine[right.length] === '-') return true;
  if (isEnglishParticiple(left, right, wordCounts)) return true;
  const formsCompounds = compoundPartCounts.has(`${left}-`) || compoundPartCounts.has(`-${right}`);
  return formsCompounds && Math.min(left.length, right.length) >= MIN_COMPOUND_PART_LENGTH;
}

/** English hyphenates a noun or an adverb before a participle: "beech-covered", "fast-flowing". */
function isEnglishParticiple(left: string, right: string, wordCounts: Vocabulary['wordCounts']): boolean {
  return (
    wordCounts.has('the') &&
    left.length >= MIN_COMPOUND_PART_LENGTH &&
    !CLOSED_PREFIX.test(left) &&
    PARTICIPLE.test(right)
  );
}
