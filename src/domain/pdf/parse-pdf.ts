import type { Checkpoint } from '../checkpoint';
import type { ParsedDocument } from '../parsed-document';
import { cleanLine } from '../text/clean-text';
import { findBlocks } from './blocks';
import { findColumns } from './columns';
import { chainBlocks } from './continuations';
import { createDetectedAnchors, type HeadingParagraph } from './detected-anchors';
import { findBodyFont, normalizeFonts } from './font-sizes';
import { isHeading } from './headings';
import type { BlockChain, PageLines, TextLine } from './layout';
import { findMarginLines, summarizeHeaders, type MarginRole, type RecurringLine } from './margin-lines';
import { findOutlineAnchors } from './outline-anchors';
import { createPageLines, isRightToLeftDocument } from './page-lines';
import { createParagraph } from './paragraph-text';
import type { PdfContent } from './pdf-content';
import { findRepeatedLines } from './repeated-lines';
import {
  createPageRangeAnchors,
  createSections,
  findSectionStarts,
  type LocatedParagraph,
  type PageRange,
} from './sections';
import { measureTypography, type Typography } from './typography';
import { buildVocabulary, type Vocabulary } from './vocabulary';

export interface PdfExtractionOptions {
  /** 1-based physical pages, inclusive; null for the first or last page. */
  pageStart: number | null;
  pageEnd: number | null;
  stripHeaders: boolean;
  stripPageNumbers: boolean;
  /** Applies only to a PDF without an outline. */
  useDetectedHeadings: boolean;
}

export interface ParsedPdf extends ParsedDocument {
  /** What `stripHeaders` removes, whether it is on or off; most frequent first. */
  recurringLines: RecurringLine[];
  /** How many lines `stripPageNumbers` removes, whether it is on or off. */
  pageNumberCount: number;
  /** Physical pages within the page range. */
  pagesWithoutText: number[];
  hasOutline: boolean;
  hasDetectedHeadings: boolean;
}

/**
 * Reconstructs sections and paragraphs from positioned lines; docs/extraction.md describes each stage.
 * The stages that measure the document read all of it, so the page range never changes a paragraph within it.
 */
export async function parsePdf(
  content: PdfContent,
  options: PdfExtractionOptions,
  checkpoint: Checkpoint,
): Promise<ParsedPdf> {
  const range = getPageRange(options, content.pages.length);
  const isInRange = (page: number): boolean => page >= range.firstPage && page <= range.lastPage;

  const isMirrored = isRightToLeftDocument(content.pages);
  const rawPages = await mapPages(content.pages, checkpoint, (page, index) =>
    createPageLines(page, index + 1, isMirrored),
  );
  const bodyFont = await findBodyFont(rawPages, checkpoint);
  const fullPages = await mapPages(rawPages, checkpoint, (page) => normalizeFonts(page, bodyFont));

  const marginRoles = await findMarginLines(fullPages, bodyFont.size, checkpoint);
  for (const line of await findRepeatedLines(fullPages, checkpoint))
    if (!marginRoles.has(line)) marginRoles.set(line, 'header');
  const pages = await mapPages(fullPages, checkpoint, (page) => separateMargins(page, marginRoles, options));

  const columns = await findColumns(pages, checkpoint);
  const typography = await measureTypography(columns, bodyFont.size, checkpoint);
  const vocabulary = await buildVocabulary(columns, checkpoint);
  const outlineAnchors = await findOutlineAnchors(content.info.outline, columns, bodyFont.size, checkpoint);

  const pagesInRange = pages.slice(range.firstPage - 1, range.lastPage);
  const headingRows = new Set(outlineAnchors.flatMap((anchor) => anchor.headingRows));
  const blocks = await findBlocks(pagesInRange, columns, headingRows, typography, checkpoint);
  const chains = await chainBlocks(blocks, findSectionStarts(blocks, outlineAnchors), typography, checkpoint);
  const { paragraphs, headings } = await createParagraphs(chains, typography, vocabulary, checkpoint);

  const hasOutline = outlineAnchors.length > 0;
  const detectedAnchors = hasOutline ? [] : createDetectedAnchors(headings, pages.length);
  const usesHeadings = options.useDetectedHeadings && detectedAnchors.length > 0;
  const anchors = hasOutline
    ? outlineAnchors
    : usesHeadings
      ? detectedAnchors
      : createPageRangeAnchors(range);
  const firstHeadingRows = new Set(anchors.map((anchor) => anchor.headingRows[0]));
  const bodyParagraphs = paragraphs.filter(({ firstBlock }) => !firstHeadingRows.has(firstBlock.rows[0]));

  const pageLabels = content.pages.map(
    (_, index) => cleanLine(content.info.pageLabels[index] ?? '') || String(index + 1),
  );
  const rolesInRange = new Map([...marginRoles].filter(([line]) => isInRange(line.page.number)));
  return {
    sections: createSections(anchors, bodyParagraphs, range, pageLabels),
    pageLabels,
    recurringLines: summarizeHeaders(rolesInRange),
    pageNumberCount: [...rolesInRange.values()].filter((role) => role === 'page-number').length,
    pagesWithoutText: fullPages
      .filter(({ page, lines }) => lines.length === 0 && isInRange(page.number))
      .map(({ page }) => page.number),
    hasOutline,
    hasDetectedHeadings: detectedAnchors.length > 0,
  };
}

function getPageRange({ pageStart, pageEnd }: PdfExtractionOptions, pageCount: number): PageRange {
  return { firstPage: Math.max(pageStart ?? 1, 1), lastPage: Math.min(pageEnd ?? pageCount, pageCount) };
}

async function mapPages<Input>(
  pages: readonly Input[],
  checkpoint: Checkpoint,
  convert: (page: Input, index: number) => PageLines,
): Promise<PageLines[]> {
  const results: PageLines[] = [];
  for (let index = 0; index < pages.length; index++) {
    await checkpoint();
    results.push(convert(pages[index], index));
  }
  return results;
}

/** Takes margin lines out of the reading order. Those that the options keep become side lines, so they split no paragraph. */
function separateMargins(
  { page, lines, sideLines }: PageLines,
  roles: ReadonlyMap<TextLine, MarginRole>,
  options: PdfExtractionOptions,
): PageLines {
  const isKept = (line: TextLine): boolean => {
    const role = roles.get(line);
    return role === undefined || !(role === 'header' ? options.stripHeaders : options.stripPageNumbers);
  };
  return {
    page,
    lines: lines.filter((line) => !roles.has(line)),
    sideLines: [...lines.filter((line) => roles.has(line)), ...sideLines].filter(isKept),
  };
}

async function createParagraphs(
  chains: readonly BlockChain[],
  typography: Typography,
  vocabulary: Vocabulary,
  checkpoint: Checkpoint,
): Promise<{ paragraphs: LocatedParagraph[]; headings: HeadingParagraph[] }> {
  const paragraphs: LocatedParagraph[] = [];
  const headings: HeadingParagraph[] = [];
  for (const [index, chain] of chains.entries()) {
    if (chain[0].column !== chains[index - 1]?.[0].column) await checkpoint();
    const paragraph = createParagraph(chain, isHeading(chain, typography), vocabulary);
    if (!paragraph) continue;
    paragraphs.push({ paragraph, firstBlock: chain[0] });
    if (paragraph.isSubheading) headings.push({ chain, text: paragraph.text });
  }
  return { paragraphs, headings };
}
