import { isChapterLabel } from './chapter-numbers';
import type { NavigationEntry } from './navigation';
import { getTitleKey, isSameTitle } from './section-headings';
import { findTargetPosition, type SpineContent, type SpineFile } from './spine-content';

const FRONT_MATTER_TITLE = 'Front matter';

export interface SectionStart {
  /** Empty if only the text itself can name the section. */
  title: string;
  parentIndex: number | null;
  blockIndex: number;
}

interface LocatedEntry {
  entry: NavigationEntry;
  blockIndex: number;
}

/** Maps the title key of each heading in `file` to the first block that has it. */
function indexHeadings({ blocks }: SpineContent, file: SpineFile): Map<string, number> {
  const blockIndexesByKey = new Map<string, number>();
  for (let index = file.endBlockIndex - 1; index >= file.startBlockIndex; index--) {
    if (blocks[index].prominence !== 'plain') blockIndexesByKey.set(getTitleKey(blocks[index].text), index);
  }
  return blockIndexesByKey;
}

/** Where a fragment is missing, a file's first entry starts with the file, and a later one at its heading. */
function locateLinks(content: SpineContent, toc: NavigationEntry[]): Map<NavigationEntry, number> {
  const blockIndexes = new Map<NavigationEntry, number>();
  const linkedFiles = new Set<SpineFile>();
  const headingsByFile = new Map<SpineFile, Map<string, number>>();
  const findHeading = (file: SpineFile, title: string): number | undefined => {
    if (!headingsByFile.has(file)) headingsByFile.set(file, indexHeadings(content, file));
    return headingsByFile.get(file)?.get(getTitleKey(title));
  };
  for (const entry of toc) {
    const file = entry.target && content.files.get(entry.target.entry);
    if (!file) continue;
    const blockIndex =
      findTargetPosition(content, entry)?.blockIndex ??
      (linkedFiles.has(file) ? findHeading(file, entry.label) : file.startBlockIndex);
    linkedFiles.add(file);
    if (blockIndex !== undefined) blockIndexes.set(entry, blockIndex);
  }
  return blockIndexes;
}

/** Moves a start that is linked just after its own heading, or after a "Chapter 3" line, back to that line. */
function includePrecedingHeadings(
  { blocks }: SpineContent,
  blockIndexes: Map<NavigationEntry, number>,
): void {
  const takenIndexes = new Set(blockIndexes.values());
  for (const [entry, blockIndex] of blockIndexes) {
    if (blockIndex === 0 || takenIndexes.has(blockIndex - 1) || entry.target?.fragment === '') continue;
    const { text, prominence } = blocks[blockIndex - 1];
    const isOwnHeading = prominence !== 'plain' && isSameTitle(text, entry.label);
    if (isOwnHeading || isChapterLabel(text)) blockIndexes.set(entry, blockIndex - 1);
  }
}

/** Returns the entries that have a start, in reading order. One without a link starts with its first child. */
function locateEntries(content: SpineContent, toc: NavigationEntry[]): LocatedEntry[] {
  const blockIndexes = locateLinks(content, toc);
  includePrecedingHeadings(content, blockIndexes);
  for (const entry of toc) {
    const blockIndex = blockIndexes.get(entry);
    if (blockIndex === undefined) continue;
    for (let parent = entry.parent; parent && !blockIndexes.has(parent); parent = parent.parent) {
      blockIndexes.set(parent, blockIndex);
    }
  }
  return toc
    .flatMap((entry) => {
      const blockIndex = blockIndexes.get(entry);
      return blockIndex === undefined ? [] : [{ entry, blockIndex }];
    })
    .sort((first, second) => first.blockIndex - second.blockIndex);
}

function listTocStarts(locatedEntries: LocatedEntry[]): SectionStart[] {
  const starts: SectionStart[] = [];
  if (locatedEntries[0].blockIndex > 0)
    starts.push({ title: FRONT_MATTER_TITLE, parentIndex: null, blockIndex: 0 });
  // The previous section and its ancestors. Only these can be a parent in a tree that is in reading order.
  const openSections: { entry: NavigationEntry; index: number }[] = [];
  for (const { entry, blockIndex } of locatedEntries) {
    const previousStart = starts.at(-1);
    if (previousStart?.blockIndex === blockIndex && previousStart.title === entry.label) {
      // A repeated entry stands for the same section, and passes its children on to it.
      openSections.push({ entry, index: starts.length - 1 });
      continue;
    }
    while (openSections.length > 0 && !isAncestor(openSections[openSections.length - 1].entry, entry))
      openSections.pop();
    starts.push({ title: entry.label, parentIndex: openSections.at(-1)?.index ?? null, blockIndex });
    openSections.push({ entry, index: starts.length - 1 });
  }
  return starts;
}

function isAncestor(candidate: NavigationEntry, { parent }: NavigationEntry): boolean {
  return parent !== null && (parent === candidate || isAncestor(candidate, parent));
}

/** Returns the sections in reading order: the first starts at block 0, and each ends where the next starts. */
export function listSectionStarts(content: SpineContent, toc: NavigationEntry[]): SectionStart[] {
  const locatedEntries = locateEntries(content, toc);
  if (locatedEntries.length > 0) return listTocStarts(locatedEntries);
  return [...content.files.values()]
    .filter((file) => file.endBlockIndex > file.startBlockIndex)
    .map((file) => ({ title: '', parentIndex: null, blockIndex: file.startBlockIndex }));
}
