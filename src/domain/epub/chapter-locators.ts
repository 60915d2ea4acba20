import type { ParsedSection } from '../parsed-document';
import { isChapterLabel, parseChapterNumber, type ChapterNumber } from './chapter-numbers';
import { FRONT_MATTER_TITLE } from './section-starts';

const MAX_TITLE_LOCATOR_LENGTH = 80;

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

/** A bare number counts if a sibling continues it. That rules out titles such as "10 Ways to Listen". */
function listTrustedNumbers(sections: readonly OutlineSection[]): (ChapterNumber | null)[] {
  const numbers = sections.map(findOwnNumber);
  const keys = new Set(numbers.map((number, index) => `${sections[index].parentIndex}/${number?.value}`));
  return numbers.map((number, index) => {
    if (number?.kind !== 'bare') return number;
    const { parentIndex, heading } = sections[index];
    const isInSequence = [-1, 1].some((step) => keys.has(`${parentIndex}/${number.value + step}`));
    return isInSequence || /^\d+\./.test(heading) ? number : null;
  });
}

/** Returns the indexes of the sections that group chapters: parts, and the entry for the book as a whole. */
function findContainers(
  sections: readonly OutlineSection[],
  numbers: (ChapterNumber | null)[],
): Set<number | null> {
  const containers = new Set<number | null>([null]);
  // Front matter can precede the entry for the book.
  const lastRootIndex = sections.map((section) => section.parentIndex).lastIndexOf(null);
  const hasOneRoot =
    lastRootIndex === 0 || (lastRootIndex === 1 && sections[0].heading === FRONT_MATTER_TITLE);
  if (hasOneRoot && numbers[lastRootIndex] === null) containers.add(lastRootIndex);
  numbers.forEach((number, index) => {
    if (number?.kind === 'part') containers.add(index);
    if (number?.kind === 'chapter' && numbers[sections[index].parentIndex ?? index]?.kind !== 'chapter') {
      containers.add(sections[index].parentIndex);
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
