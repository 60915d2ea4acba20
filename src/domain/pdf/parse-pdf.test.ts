import fc from 'fast-check';
import { createContent, getParagraphs, parseContent } from '../../../test/fixtures/pdf-layout-fixture';
import { parsePdf } from './parse-pdf';
import type { PdfContent, PdfLine } from './pdf-content';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 150 };
const KEEP_EVERYTHING = { stripHeaders: false, stripPageNumbers: false };

const lineArbitrary = fc
  .record({
    words: fc.array(
      fc.constantFrom('Oak', 'tree', 'grows.', 'self-', '12', '•', 'A', 'Figure 1.', '森', 'שלום'),
      { minLength: 1, maxLength: 8 },
    ),
    left: fc.constantFrom(-5, 50, 65, 300),
    baseline: fc.integer({ min: 0, max: 70 }).map((row) => 12 * row),
    fontSize: fc.constantFrom(0, 8, 10, 10, 10, 24),
    style: fc.constantFrom(0, 0, 1, 2),
    direction: fc.constantFrom(0, 0, 0, 0, 1),
  })
  .map(({ words, left, baseline, fontSize, style, direction }): PdfLine => {
    const text = words.join(' ');
    return [text, left, left + 5 * text.length, baseline, fontSize, 5 * words[0].length, style, direction];
  });

const contentArbitrary = fc
  .array(fc.array(lineArbitrary, { maxLength: 60, size: 'max' }), { minLength: 1, maxLength: 4 })
  .map((pageLines): PdfContent => ({
    info: createContent(pageLines.map(() => [])).info,
    pages: pageLines.map((lines) => ({ bounds: [0, 0, 600, 800], rotation: 0, lines })),
  }));

function getSortedLetters(texts: string[]): string {
  return (texts.join('').match(/\p{L}/gu) ?? []).sort().join('');
}

describe('parsePdf', () => {
  it('keeps every letter exactly once when both toggles are off', async () => {
    await fc.assert(
      fc.asyncProperty(contentArbitrary, async (content) => {
        const paragraphs = getParagraphs(await parseContent(content, KEEP_EVERYTHING));

        expect(getSortedLetters(paragraphs.map(({ text }) => text))).toBe(
          getSortedLetters(content.pages.flatMap(({ lines }) => lines.map(([text]) => text))),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns trimmed paragraphs without blank lines', async () => {
    await fc.assert(
      fc.asyncProperty(contentArbitrary, async (content) => {
        const paragraphs = getParagraphs(await parseContent(content));

        expect(paragraphs.filter(({ text }) => /^$|^\s|\s$|\n\n/.test(text))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lists the pages without text within the page range', async () => {
    const document = await parseContent(createContent([[], ['Text.'], [], []]), { pageStart: 2, pageEnd: 3 });

    expect(document.pagesWithoutText).toEqual([3]);
  });

  it('labels an unlabelled page with its physical number', async () => {
    const document = await parseContent(createContent([[], []], { pageLabels: ['iv', ''] }));

    expect(document.pageLabels).toEqual(['iv', '2']);
  });

  it('stops when a checkpoint rejects', async () => {
    const options = { ...KEEP_EVERYTHING, pageStart: null, pageEnd: null, useDetectedHeadings: false };

    const parsing = parsePdf(createContent([['Text.']]), options, () =>
      Promise.reject(new Error('cancelled')),
    );

    await expect(parsing).rejects.toThrow('cancelled');
  });
});
