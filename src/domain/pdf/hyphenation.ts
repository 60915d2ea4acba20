import { getFirstWord, getLastWord, type Vocabulary } from './vocabulary';

// English elements that take a hyphen before nearly any word, and rarely start a word without one.
const HYPHENATED_PREFIX =
  /^(?:self|well|half|ill|non|quasi|cross|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)$/;
const DERIVATIONAL_SUFFIX = /^(?:ish|ing|ness|less|hood|.{1,2}$)/;
const CLOSED_PREFIX = /^(?:over|under|with|inter|counter|fore|super|down|back)$/;
const PARTICIPLE = /^[a-z]{3,}(?:ed|ing)$/;
// Shorter halves, such as "in" and "to", are words and syllables alike.
const MIN_COMPOUND_PART_LENGTH = 4;

/** Whether the hyphen that ends `line` belongs to a compound that continues in `nextLine`. */
export function isCompoundHyphen(line: string, nextLine: string, vocabulary: Vocabulary): boolean {
  const { words, compoundCounts, compoundParts } = vocabulary;
  const stem = line.slice(0, -1);
  const left = getLastWord(stem);
  const right = getFirstWord(nextLine);
  if (left === '' || right === '') return !/^\p{L}/u.test(nextLine);

  // The document's own spelling decides. Where it has both, the compound must recur.
  const compoundCount = compoundCounts.get(`${left}-${right}`) ?? 0;
  if (words.has(left + right)) return compoundCount > 1;
  if (compoundCount > 0 || !vocabulary.isHyphenated || left.length === 1 || changesCase(stem, nextLine))
    return true;
  if (HYPHENATED_PREFIX.test(left)) return !DERIVATIONAL_SUFFIX.test(right);
  if (!words.has(left) || !words.has(right)) return false;

  // Typesetters avoid adding a hyphen to a word that has one.
  if (stem[stem.length - left.length - 1] === '-' || nextLine[right.length] === '-') return true;
  if (Math.min(left.length, right.length) < MIN_COMPOUND_PART_LENGTH) return false;
  return (
    compoundParts.has(`${left}-`) || compoundParts.has(`-${right}`) || isEnglishParticiple(left, right, words)
  );
}

/** "Anglo-Saxon" and "DNA-based" change case at the hyphen; the syllables of a word do not. */
function changesCase(stem: string, nextLine: string): boolean {
  return /\p{Ll}-\p{Lu}|\p{Lu}{2}-\p{Ll}/u.test(`${stem.slice(-2)}-${nextLine[0]}`);
}

/** English hyphenates a noun or an adverb before a participle: "beech-covered", "fast-flowing". */
function isEnglishParticiple(left: string, right: string, words: Vocabulary['words']): boolean {
  return words.has('the') && !CLOSED_PREFIX.test(left) && PARTICIPLE.test(right);
}
