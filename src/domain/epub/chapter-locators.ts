import type { ParsedSection } from '../parsed-document';
import { isChapterLabel, parseChapterNumber, type ChapterNumber } from './chapter-numbers';

const MAX_TITLE_LOCATOR_LENGTH = 80;
const DOTTED_NUMBER = /^\d+\.\d/;

type OutlineSection = Omit<ParsedSection, 'locator'>;

interface Chapter {
  /** The number of the part that contains it, if any. */
  partLabel: string | undefined;
  number: number | undefined;
  title: string;
}

function findOwnNumber({ heading, paragraphs }: OutlineSection): ChapterNumber | null {
  const firstText = paragraphs.at(0)?.text ?? '';
  return parseChapterNumber(heading) ?? (isChapterLabel(firstText) ? parseChapterNumber(firstText) : null);
}

/**
 * A bare number is a chapter's if a child extends it ("3.1" under "3"), and is kept if a sibling continues it.
 * That rules out titles such as "10 Ways to Listen".
 */
function listTrustedNumbers(sections: readonly OutlineSection[]): (ChapterNumber | null)[] {
  const numbers = sections.map(findOwnNumber);
  const childKeys = new Set(
    numbers.map((number, index) => `${sections[index].parentIndex}/${number?.value}`),
  );
  const parentsOfDottedNumbers = new Set(
    sections.filter(({ heading }) => DOTTED_NUMBER.test(heading)).map((section) => section.parentIndex),
  );
  return numbers.map((number, index) => {
    if (number?.kind !== 'bare') return number;
    const { parentIndex, heading } = sections[index];
    const isExtended = parentsOfDottedNumbers.has(index) && childKeys.has(`${index}/${number.value}`);
    if (isExtended && !DOTTED_NUMBER.test(heading)) return { ...number, kind: 'chapter' };
    const isInSequence = [-1, 1].some((step) => childKeys.has(`${parentIndex}/${number.value + step}`));
    return isInSequence || /^\d+\./.test(heading) ? number : null;
  });
}

/** Returns the indexes of the sections that group chapters: parts, and the entry for the book as a whole. */
function findContainers(sections: readonly OutlineSection[], numbers: (ChapterNumber | null)[]): Set<number> {
  const containers = new Set<number>();
  // Front matter or a contents page can precede the entry for the book.
  const lastRootIndex = sections.map((section) => section.parentIndex).lastIndexOf(null);
  if (lastRootIndex <= 1 && lastRootIndex < sections.length - 1 && numbers[lastRootIndex] === null)
    containers.add(lastRootIndex);
  numbers.forEach((number, index) => {
    if (number?.kind === 'part') containers.add(index);
    if (number?.kind !== 'chapter') return;
    let ancestorIndex = sections[index].parentIndex;
    while (ancestorIndex !== null && numbers[ancestorIndex]?.kind !== 'chapter') {
      containers.add(ancestorIndex);
      ancestorIndex = sections[ancestorIndex].parentIndex;
    }
  });
  return containers;
}

function shortenTitle(title: string): string {
  if (title.length <= MAX_TITLE_LOCATOR_LENGTH) return title;
  return `${Array.from(title)
    .slice(0, MAX_TITLE_LOCATOR_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

/**
 * Returns a locator for each section: "ch. 3" from the number that its chapter's heading states, or else that
 * chapter's title. Where numbers restart in each part, the part is named too: "Book II, ch. 3".
 */
export function listChapterLocators(sections: readonly OutlineSection[]): string[] {
  const numbers = listTrustedNumbers(sections);
  const containers = findContainers(sections, numbers);
  const chapters: Chapter[] = [];
  const partLabelsByNumber = new Map<number | undefined, Set<string | undefined>>();
  // A flat table of contents lists a part as a sibling before its chapters.
  let partLabel: string | undefined;
  sections.forEach(({ heading, parentIndex }, index) => {
    if (parentIndex !== null && !containers.has(parentIndex)) {
      chapters.push(chapters[parentIndex]);
      return;
    }
    const isContainer = containers.has(index);
    if (isContainer)
      partLabel = numbers[index]?.kind === 'part' ? numbers[index].label : shortenTitle(heading);
    const number = isContainer ? undefined : numbers[index]?.value;
    chapters.push({ partLabel, number, title: heading });
    partLabelsByNumber.set(number, (partLabelsByNumber.get(number) ?? new Set()).add(partLabel));
  });

  const doNumbersRestart = [...partLabelsByNumber].some(
    ([number, labels]) => number !== undefined && labels.size > 1,
  );
  return chapters.map((chapter) => {
    if (chapter.number === undefined) return shortenTitle(chapter.title);
    return doNumbersRestart && chapter.partLabel
      ? `${chapter.partLabel}, ch. ${chapter.number}`
      : `ch. ${chapter.number}`;
  });
}
