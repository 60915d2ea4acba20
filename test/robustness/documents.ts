import { createEpub } from '../fixtures/epub-fixture';
import { createPdf } from '../fixtures/pdf-fixture';
import { createProse } from '../fixtures/text-fixture';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** Gives the documents below several chunks a section, and splits their long paragraph. */
export const NARROW_RANGE = { chunkMinWords: 20, chunkMaxWords: 30 };

/** Starts with `marker`, a word that no other document has. */
function createParagraph(marker: string, wordCount: number, seed: number): string {
  return `The ${marker} waits. ${createProse(wordCount, seed)}`;
}

/** An EPUB with a cover and two nested sections, each of two paragraphs and one chunk. */
export function createSmallEpub(marker: string): Uint8Array {
  const [first, second, third, fourth] = [20, 40, 10, 10].map((wordCount, index) =>
    createParagraph(marker, wordCount, index + 1),
  );
  return createEpub({
    title: 'Marsh Notes',
    authors: 'Field Club',
    year: 2020,
    coverPng: ONE_PIXEL_PNG,
    chapters: [
      {
        heading: 'Herons',
        paragraphs: [first, second],
        children: [{ heading: 'Nests', paragraphs: [third, fourth] }],
      },
    ],
  });
}

/** A PDF with two pages, each a section of two paragraphs and one chunk. */
export function createSmallPdf(marker: string): Promise<Uint8Array> {
  const headings = ['Tides', 'Currents'];
  return createPdf({
    title: 'Harbor Log',
    author: 'Field Club',
    pages: headings.map((heading, index) => [
      { heading },
      createParagraph(marker, 20, 10 + index),
      createParagraph(marker, 20, 20 + index),
    ]),
    outline: headings.map((title, index) => ({ title, page: index + 1 })),
    hasPageNumbers: true,
  });
}
