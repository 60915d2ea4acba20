import type { Checkpoint } from '../checkpoint';
import { getNumberingDepth } from './headings';
import type { BlockChain, SectionAnchor } from './layout';
import { isBold } from './row-measures';
import { addToGroup } from './statistics';

export interface HeadingParagraph {
  chain: BlockChain;
  text: string;
}

// Smaller headings stay in the text as subheadings.
const MAX_LEVEL_COUNT = 3;
// A style that only the first pages use is that of the title, the authors or their addresses.
const TITLE_PAGE_COUNT = 1;
const MIN_HEADING_COUNT = 2;

/** Turns headings into section starts, with a level for each style, from the most prominent. */
export async function createDetectedAnchors(
  headings: readonly HeadingParagraph[],
  pageCount: number,
  checkpoint: Checkpoint,
): Promise<SectionAnchor[]> {
  const prominences: number[] = [];
  const pagesByProminence = new Map<number, number[]>();
  for (const heading of headings) {
    await checkpoint();
    const prominence = getProminence(heading);
    prominences.push(prominence);
    addToGroup(pagesByProminence, prominence, getPage(heading));
  }
  const isSectionStyle = (pages: number[]): boolean =>
    pages.length >= MIN_HEADING_COUNT &&
    (pageCount <= TITLE_PAGE_COUNT || pages[pages.length - 1] > TITLE_PAGE_COUNT);
  const levels = [...pagesByProminence]
    .filter(([, pages]) => isSectionStyle(pages))
    .map(([prominence]) => prominence)
    .sort((a, b) => b - a)
    .slice(0, MAX_LEVEL_COUNT);

  return headings.flatMap((heading, index) => {
    // A heading in a style of its own, such as "References", joins the next level down.
    const depth = levels.findIndex((level) => level <= prominences[index]);
    const page = getPage(heading);
    const isTitleMatter =
      page <= TITLE_PAGE_COUNT && (levels[depth] !== prominences[index] || /[,@]/.test(heading.text));
    if (depth === -1 || isTitleMatter) return [];
    const [{ rows, rowIndex }] = heading.chain;
    return [{ heading: heading.text.replaceAll('\n', ' '), depth, page, rowIndex, headingRows: rows }];
  });
}

function getPage({ chain }: HeadingParagraph): number {
  return chain[0].column.page.number;
}

/** Orders styles by size, then by numbering depth, capitals and weight. */
function getProminence({ chain, text }: HeadingParagraph): number {
  const [row] = chain[0].rows;
  const subsectionDepth = Math.max(0, getNumberingDepth(text) - 1);
  return (
    100 * Math.round(2 * row.fontSize) -
    10 * subsectionDepth +
    (/\p{Ll}/u.test(text) ? 0 : 2) +
    (isBold(row) ? 1 : 0)
  );
}
