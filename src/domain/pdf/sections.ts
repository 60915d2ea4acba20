import type { Checkpoint } from '../checkpoint';
import type { ParsedParagraph, ParsedSection } from '../parsed-document';
import { formatPageLocator } from '../text/locator';
import { CHECKPOINT_INTERVAL } from './checkpoints';
import type { Block, SectionAnchor } from './layout';
import { removeRunInHeading } from './run-in-headings';

/** Physical pages, inclusive. */
export interface PageRange {
  firstPage: number;
  lastPage: number;
}

export interface LocatedParagraph {
  paragraph: ParsedParagraph;
  firstBlock: Block;
}

interface SectionDraft extends PageRange {
  anchor: SectionAnchor;
  parent: SectionDraft | undefined;
  paragraphs: ParsedParagraph[];
  isInRange: boolean;
}

const FRONT_MATTER_HEADING = 'Front matter';
const PAGES_PER_SECTION = 10;

/** Returns the section starts of a PDF without an outline. */
export function createPageRangeAnchors({ firstPage, lastPage }: PageRange): SectionAnchor[] {
  return Array.from({ length: Math.ceil((lastPage - firstPage + 1) / PAGES_PER_SECTION) }, (_, index) => {
    const page = firstPage + index * PAGES_PER_SECTION;
    const endPage = Math.min(page + PAGES_PER_SECTION - 1, lastPage);
    const heading = page === endPage ? `Page ${page}` : `Pages ${page}–${endPage}`;
    return { heading, depth: 0, page, rowIndex: 0, headingRows: [] };
  });
}

function isAtOrAfter({ column, rowIndex }: Block, anchor: SectionAnchor): boolean {
  return (
    column.page.number > anchor.page || (column.page.number === anchor.page && rowIndex >= anchor.rowIndex)
  );
}

/** Returns the first block below each printed heading. Both lists are in reading order. */
export function findSectionStarts(blocks: readonly Block[], anchors: readonly SectionAnchor[]): Set<Block> {
  const sectionStarts = new Set<Block>();
  let blockIndex = 0;
  for (const anchor of anchors) {
    while (blockIndex < blocks.length && !isAtOrAfter(blocks[blockIndex], anchor)) blockIndex++;
    if (anchor.headingRows.length > 0 && blockIndex < blocks.length) sectionStarts.add(blocks[blockIndex]);
  }
  return sectionStarts;
}

/**
 * Gives each paragraph to the last section that starts before it, and returns the sections that have text in
 * `range` or start in it, with their ancestors. Anchors and paragraphs are in reading order.
 */
export async function createSections(
  anchors: readonly SectionAnchor[],
  paragraphs: readonly LocatedParagraph[],
  range: PageRange,
  pageLabels: readonly string[],
  checkpoint: Checkpoint,
): Promise<ParsedSection[]> {
  const drafts = createDrafts(anchors, range);
  let draftIndex = 0;
  for (const [index, { paragraph, firstBlock }] of paragraphs.entries()) {
    if (index % CHECKPOINT_INTERVAL === 0) await checkpoint();
    while (draftIndex + 1 < drafts.length && isAtOrAfter(firstBlock, drafts[draftIndex + 1].anchor))
      draftIndex++;
    const draft = drafts[draftIndex];
    // A detected heading was a paragraph until it became a section's heading.
    if (firstBlock.rows[0] === draft.anchor.headingRows[0]) continue;
    draft.paragraphs.push(paragraph);
    draft.lastPage = Math.max(draft.lastPage, paragraph.positions[paragraph.positions.length - 1].page);
    draft.isInRange = true;
  }
  for (const { parent, isInRange, lastPage } of [...drafts].reverse()) {
    if (!parent || !isInRange) continue;
    parent.isInRange = true;
    parent.lastPage = Math.max(parent.lastPage, lastPage);
  }

  const keptDrafts = drafts.filter((draft) => draft.isInRange);
  const indexesByDraft = new Map<SectionDraft | undefined, number>(
    keptDrafts.map((draft, index) => [draft, index]),
  );
  return keptDrafts.map((draft) => ({
    heading: draft.anchor.heading,
    parentIndex: indexesByDraft.get(draft.parent) ?? null,
    locator: formatPageLocator(pageLabels[draft.firstPage - 1], pageLabels[draft.lastPage - 1]),
    paragraphs: removeRunInHeading(draft.paragraphs, draft.anchor),
  }));
}

function createDrafts(anchors: readonly SectionAnchor[], range: PageRange): SectionDraft[] {
  const createDraft = (anchor: SectionAnchor, parent: SectionDraft | undefined): SectionDraft => {
    const firstPage = Math.max(anchor.page, range.firstPage);
    const isInRange = anchor.page >= range.firstPage && anchor.page <= range.lastPage;
    return { anchor, parent, paragraphs: [], firstPage, lastPage: firstPage, isInRange };
  };
  // Page 0 keeps the front matter out of the range until it gets a paragraph.
  const drafts = [
    createDraft(
      { heading: FRONT_MATTER_HEADING, depth: 0, page: 0, rowIndex: 0, headingRows: [] },
      undefined,
    ),
  ];
  for (const anchor of anchors) {
    let parent = drafts.length > 1 ? drafts.at(-1) : undefined;
    while (parent && parent.anchor.depth >= anchor.depth) parent = parent.parent;
    drafts.push(createDraft(anchor, parent));
  }
  return drafts;
}
