import type { Checkpoint } from '../checkpoint';
import type { ParsedDocument } from '../parsed-document';
import { findBlocks } from './blocks';
import { findColumns } from './columns';
import { chainBlocks } from './continuations';
import { createDetectedAnchors, type HeadingParagraph } from './detected-anchors';
import { findBodyFont, normalizeFonts } from './font-sizes';
import { isHeading } from './headings';
import type { BlockChain } from './layout';
import { CHECKPOINT_INTERVAL, mapPages } from './checkpoints';
import {
  restoreMargins,
  separateMargins,
  summarizeHeaders,
  type MarginOptions,
  type RecurringLine,
} from './margin-lines';
import { findOutlineAnchors } from './outline-anchors';
import { resolvePageLabels } from './page-labels';
import { createPageLines, isRightToLeftDocument } from './page-lines';
import { createParagraph } from './paragraph-text';
import type { PdfContent } from './pdf-content';
import { splitRunInSubheading } from './run-in-headings';
import {
  createPageRangeAnchors,
  createSections,
  findSectionStarts,
  type LocatedParagraph,
  type PageRange,
} from './sections';
import { measureTypography, type Typography } from './typography';
import { buildVocabulary, type Vocabulary } from './vocabulary';

export interface PdfExtractionOptions extends MarginOptions {
  /** 1-based physical pages, inclusive; null for the first or last page. */
  pageStart: number | null;
  pageEnd: number | null;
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
  const selectRange = <Page>(allPages: Page[]): Page[] => allPages.slice(range.firstPage - 1, range.lastPage);

  const isMirrored = isRightToLeftDocument(content.pages);
  const rawPages = await mapPages(content.pages, checkpoint, (page, index) =>
    createPageLines(page, index + 1, isMirrored),
  );
  const bodyFont = await findBodyFont(rawPages, checkpoint);
  const fullPages = await mapPages(rawPages, checkpoint, (page) => normalizeFonts(page, bodyFont));

  const separatedPages = await separateMargins(fullPages, bodyFont, checkpoint);
  const pages = await mapPages(separatedPages, checkpoint, (page) => restoreMargins(page, options));

  const columns = await findColumns(pages, checkpoint);
  const typography = await measureTypography(columns, bodyFont.size, checkpoint);
  const vocabulary = await buildVocabulary(columns, checkpoint);
  const outlineAnchors = await findOutlineAnchors(content.info.outline, columns, bodyFont.size, checkpoint);

  const headingRows = new Set(outlineAnchors.flatMap((anchor) => anchor.headingRows));
  const blocks = await findBlocks(selectRange(pages), columns, headingRows, typography, checkpoint);
  const chains = await chainBlocks(blocks, findSectionStarts(blocks, outlineAnchors), typography, checkpoint);
  const { paragraphs, headings } = await createParagraphs(chains, typography, vocabulary, checkpoint);

  const hasOutline = outlineAnchors.length > 0;
  const detectedAnchors = hasOutline ? [] : await createDetectedAnchors(headings, pages.length, checkpoint);
  const usesHeadings = options.useDetectedHeadings && detectedAnchors.length > 0;
  const anchors = hasOutline
    ? outlineAnchors
    : usesHeadings
      ? detectedAnchors
      : createPageRangeAnchors(range);

  const pageLabels = resolvePageLabels(
    content.info.pageLabels,
    separatedPages.map((page) => page.pageNumberLines),
  );
  return {
    sections: await createSections(anchors, paragraphs, range, pageLabels, checkpoint),
    pageLabels,
    recurringLines: await summarizeHeaders(selectRange(separatedPages), checkpoint),
    pageNumberCount: selectRange(separatedPages).reduce(
      (count, page) => count + page.pageNumberLines.length,
      0,
    ),
    pagesWithoutText: selectRange(fullPages)
      .filter(({ lines }) => lines.length === 0)
      .map(({ page }) => page.number),
    hasOutline,
    hasDetectedHeadings: detectedAnchors.length > 0,
  };
}

function getPageRange({ pageStart, pageEnd }: PdfExtractionOptions, pageCount: number): PageRange {
  return { firstPage: Math.max(pageStart ?? 1, 1), lastPage: Math.min(pageEnd ?? pageCount, pageCount) };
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
    if (index % CHECKPOINT_INTERVAL === 0) await checkpoint();
    const paragraph = createParagraph(chain, isHeading(chain, typography), vocabulary);
    if (!paragraph) continue;
    const firstBlock = chain[0];
    if (paragraph.isSubheading) headings.push({ chain, text: paragraph.text });
    for (const part of splitRunInSubheading(paragraph, firstBlock, typography.bodyFontSize))
      paragraphs.push({ paragraph: part, firstBlock });
  }
  return { paragraphs, headings };
}
