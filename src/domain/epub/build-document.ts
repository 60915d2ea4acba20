import type { Checkpoint } from '../checkpoint';
import type { ParsedDocument, ParsedParagraph, ParsedSection } from '../parsed-document';
import { formatPageLocator } from '../text/locator';
import type { TextBlock } from './block-builder';
import { listChapterLocators } from './chapter-locators';
import type { Navigation } from './navigation';
import { locatePages } from './page-list';
import { findSectionHeading, MAX_HEADING_BLOCK_COUNT, MAX_HEADING_LENGTH } from './section-headings';
import { listSectionStarts } from './section-starts';
import type { SpineContent } from './spine-content';

const MAX_EMPHASIZED_HEADING_LENGTH = 120;
// More headings in a row are a list, such as a table of contents, which must stay divisible into chunks.
const MAX_CONSECUTIVE_SUBHEADING_COUNT = 4;

function isHeadingLike({ text, prominence }: TextBlock): boolean {
  if (prominence === 'heading') return text.length <= MAX_HEADING_LENGTH;
  return (
    prominence === 'emphasized' && text.length <= MAX_EMPHASIZED_HEADING_LENGTH && !/[.!。]$|\n/.test(text)
  );
}

function unmarkHeadingLists(paragraphs: ParsedParagraph[]): void {
  let runStart = 0;
  for (let index = 0; index <= paragraphs.length; index++) {
    if (paragraphs[index]?.isSubheading) continue;
    if (index - runStart > MAX_CONSECUTIVE_SUBHEADING_COUNT) {
      for (const paragraph of paragraphs.slice(runStart, index)) paragraph.isSubheading = false;
    }
    runStart = index + 1;
  }
}

/** Divides the blocks of `content` among the sections of the table of contents. Each block is used once. */
export async function buildDocument(
  content: SpineContent,
  navigation: Navigation,
  checkpoint: Checkpoint,
): Promise<ParsedDocument> {
  const { blocks } = content;
  const { pageLabels, positionsByBlockIndex } = locatePages(content, navigation.pageList);
  await checkpoint();
  const starts = listSectionStarts(content, navigation.toc);
  const sections: ParsedSection[] = [];
  let nextBlockIndex = 0;
  // The first section that starts later. Sections that share a start take their headings from it in turn.
  let laterStartIndex = 0;

  for (const [index, { title, parentIndex, blockIndex }] of starts.entries()) {
    await checkpoint();
    while (starts[laterStartIndex]?.blockIndex <= blockIndex) laterStartIndex++;
    const textEndIndex = starts[laterStartIndex]?.blockIndex ?? blocks.length;
    const headingEndIndex = Math.min(textEndIndex, nextBlockIndex + MAX_HEADING_BLOCK_COUNT);
    const { heading, blockCount } = findSectionHeading(title, blocks.slice(nextBlockIndex, headingEndIndex));
    const firstIndex = nextBlockIndex + blockCount;
    nextBlockIndex = laterStartIndex === index + 1 ? textEndIndex : firstIndex;

    const paragraphs = blocks.slice(firstIndex, nextBlockIndex).map((block, offset) => ({
      text: block.text,
      isSubheading: isHeadingLike(block),
      positions: positionsByBlockIndex[firstIndex + offset],
    }));
    unmarkHeadingLists(paragraphs);
    const firstPage = positionsByBlockIndex[blockIndex]?.at(0)?.page;
    const lastPage = paragraphs.at(-1)?.positions.at(-1)?.page ?? firstPage;
    const locator =
      firstPage && lastPage ? formatPageLocator(pageLabels[firstPage - 1], pageLabels[lastPage - 1]) : '';
    sections.push({ heading: heading || `Section ${index + 1}`, parentIndex, locator, paragraphs });
  }

  const chapterLocators = listChapterLocators(sections);
  return {
    sections: sections.map((section, index) => ({
      ...section,
      locator: section.locator || chapterLocators[index],
    })),
    pageLabels,
  };
}
