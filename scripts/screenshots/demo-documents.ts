import { createEpub } from '../../test/fixtures/epub-fixture';
import { createPdf } from '../../test/fixtures/pdf-fixture';
import type { InputFile } from '../browser/app-driver';
import { createDemoParagraphs } from './demo-prose';
import { addTitlePage } from './pdf-title-page';

const CHAPTER_SENTENCE_COUNTS = [3, 2, 5, 4, 6, 3, 5, 4, 2, 6, 4, 3];
const PAGE_SENTENCE_COUNTS = [6, 5, 7, 4, 6, 5, 7, 5];

function createChapter(heading: string, seed: number): { heading: string; paragraphs: string[] } {
  return { heading, paragraphs: createDemoParagraphs(seed, CHAPTER_SENTENCE_COUNTS) };
}

/** An EPUB of `headings.length` chapters; the second has two subsections. */
export function createDemoEpub(title: string, authors: string, headings: readonly string[]): InputFile {
  const chapters = headings.map((heading, index) => ({
    ...createChapter(heading, title.length + index),
    children:
      index === 1 ? [createChapter('Rates of increase', 40), createChapter('Checks to increase', 41)] : [],
  }));
  return {
    name: `${title.slice(0, 40).toLowerCase().replaceAll(' ', '-')}.epub`,
    bytes: createEpub({ title, authors, year: 2021, chapters }),
  };
}

export const MARSH_EPUB = createDemoEpub('A Year on the Salt Marsh', 'Estuary Field Club', [
  'The Shape of the Shore',
  'The Struggle for Ground',
  'Spring Arrivals',
  'High Summer',
  'The Winter Flocks',
]);

export const HEDGEROW_EPUB = createDemoEpub('Hedgerows', 'Valley Naturalists', [
  'Old Boundaries',
  'Oak and Thorn',
  'Keeping a Notebook',
]);

/** A PDF with a title page, an outline, and 12 pages with a running header and page numbers. */
export async function createSurveyPdf(): Promise<InputFile> {
  const headings = ['Introduction', 'Methods', 'Results', 'Discussion'];
  const pagesPerSection = 3;
  const pages = headings.flatMap((heading, sectionIndex) =>
    Array.from({ length: pagesPerSection }, (_, pageIndex) => [
      ...(pageIndex === 0 ? [{ heading }] : []),
      ...createDemoParagraphs(sectionIndex * pagesPerSection + pageIndex, PAGE_SENTENCE_COUNTS),
    ]),
  );
  const bytes = await createPdf({
    title: 'Wading Birds of the Estuary',
    author: 'Coastal Survey Group',
    pages,
    outline: headings.map((title, index) => ({ title, page: index * pagesPerSection + 1 })),
    runningHeader: 'Wading Birds of the Estuary',
    hasPageNumbers: true,
  });
  return { name: 'wading-birds.pdf', bytes: await addTitlePage(bytes) };
}
