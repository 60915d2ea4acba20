import fc from 'fast-check';
import { createParagraphs, skipCheckpoint } from '../../../test/fixtures/paragraph-fixture';
import { createProse } from '../../../test/fixtures/text-fixture';
import type { ParsedParagraph, TextPosition } from '../parsed-document';
import { getChunkContent, getSpanRows, type ChunkContent } from './chunk-content';
import { chunkParagraphs, type ChunkedParagraphs } from './chunk-paragraphs';
import type { ChunkRange } from './chunk-range';
import { rechunkSection } from './rechunk-section';

const DEFAULT_RANGE = { chunkMinWords: 120, chunkMaxWords: 400 };
const SUBHEADING: ParsedParagraph = { text: 'On Rivers', isSubheading: true, positions: [] };

async function createChunks(
  paragraphs: ParsedParagraph[],
  range: ChunkRange = DEFAULT_RANGE,
  pageLabels: string[] = [],
): Promise<ChunkedParagraphs & { chunks: ChunkContent[] }> {
  const { rows, spans } = await chunkParagraphs(paragraphs, range, pageLabels, skipCheckpoint);
  return { rows, spans, chunks: spans.map((span) => getChunkContent(rows, span, 'ch. 3')) };
}

function createParagraph(text: string, positions: TextPosition[] = []): ParsedParagraph {
  return { text, isSubheading: false, positions };
}

/** Returns a paragraph of 900 words with 300 on each of pages 1 to 3. */
function createThreePageParagraph(): ParsedParagraph {
  const pageText = createProse(300);
  return createParagraph(
    [pageText, pageText, pageText].join(' '),
    [1, 2, 3].map((page) => ({
      textOffset: (page - 1) * (pageText.length + 1),
      page,
      box: [0.1, 0.1, 0.9, 0.9],
    })),
  );
}

describe('chunk sizes', () => {
  it.each([
    ['joins paragraphs up to chunkMaxWords', [100, 150, 200, 90], [250, 290]],
    ['fills a chunk to exactly chunkMaxWords', [200, 200, 150], [400, 150]],
    ['appends the next paragraph to a chunk below chunkMinWords', [100, 350], [450]],
    ['leaves a short last chunk short', [390, 20], [390, 20]],
    ['splits a long paragraph into parts of similar length', [900], [300, 300, 300]],
    ['leaves room in the first part for a short chunk before it', [110, 960], [350, 240, 240, 240]],
    ['creates no chunk without paragraphs', [], []],
  ])('%s', async (_description, wordCounts, expectedCounts) => {
    const { chunks } = await createChunks(createParagraphs(wordCounts));

    expect(chunks.map((chunk) => chunk.wordCount)).toEqual(expectedCounts);
  });

  it('keeps one sentence above chunkMaxWords whole', async () => {
    const { chunks } = await createChunks([createParagraph(`Short one. A${' word'.repeat(449)}. The end.`)]);

    expect(chunks.map((chunk) => chunk.wordCount)).toEqual([2, 450, 2]);
  });

  it('does not exceed chunkMaxWords to lengthen the short part of a split paragraph', async () => {
    const { chunks } = await createChunks(createParagraphs([420, 350]), {
      chunkMinWords: 300,
      chunkMaxWords: 400,
    });

    expect(chunks.map((chunk) => chunk.wordCount)).toEqual([210, 210, 350]);
  });

  it('moves a subheading to the chunk of the paragraph after it', async () => {
    const [first, second] = createParagraphs([300, 200]);

    const { chunks } = await createChunks([first, SUBHEADING, second]);

    expect(chunks.map((chunk) => chunk.wordCount)).toEqual([300, 202]);
  });

  it('keeps a subheading that ends the section', async () => {
    const { chunks } = await createChunks([...createParagraphs([300]), SUBHEADING]);

    expect(chunks.map((chunk) => chunk.wordCount)).toEqual([302]);
  });
});

describe('chunk content', () => {
  it('joins paragraphs with a blank line', async () => {
    const { chunks } = await createChunks([createParagraph('One.'), createParagraph('Two.')]);

    expect(chunks[0].text).toBe('One.\n\nTwo.');
  });

  it.each([
    ['spaces', createProse(900)],
    ['line breaks', createProse(900).replaceAll('. ', '.\n')],
    ['no whitespace', '山路を登りながら考えた。'.repeat(200)],
  ])('rejoins continuation rows that were separated by %s', async (_description, text) => {
    const { rows } = await createChunks([createParagraph(text)]);
    const span = { firstParagraphOrdinal: 0, lastParagraphOrdinal: rows.length - 1 };

    expect(rows.length).toBeGreaterThan(1);
    expect(getChunkContent(rows, span, '').text).toBe(text);
  });

  it("uses the section's locator for text without pages", async () => {
    const { chunks } = await createChunks(createParagraphs([10]));

    expect(chunks[0].locator).toBe('ch. 3');
  });

  it('gives each part of a split paragraph its own printed page, or else its physical page', async () => {
    const { chunks } = await createChunks([createThreePageParagraph()], DEFAULT_RANGE, ['xi', 'xii', '']);

    expect(chunks.map((chunk) => chunk.locator)).toEqual(['p. xi', 'p. xii', 'p. 3']);
  });

  it('extends the locator to the last page when a footnote of an earlier page follows', async () => {
    const body = createParagraph('Starts here and ends there.', [
      { textOffset: 0, page: 63, box: null },
      { textOffset: 12, page: 64, box: null },
    ]);
    const footnote = createParagraph('A note.', [{ textOffset: 0, page: 63, box: null }]);

    const { chunks } = await createChunks([body, footnote]);

    expect(chunks[0].locator).toBe('p. 63–64');
  });

  it('merges the lines of each column into one region', async () => {
    const paragraph = createParagraph('aa bb cc', [
      { textOffset: 0, page: 1, box: [0.1, 0.8, 0.4, 0.82] },
      { textOffset: 3, page: 1, box: [0.1, 0.83, 0.45, 0.85] },
      { textOffset: 6, page: 1, box: [0.55, 0.1, 0.9, 0.12] },
    ]);

    const { rows } = await createChunks([paragraph]);

    expect(rows[0].regions).toEqual([
      { page: 1, box: [0.1, 0.8, 0.45, 0.85] },
      { page: 1, box: [0.55, 0.1, 0.9, 0.12] },
    ]);
  });
});

describe('rechunkSection', () => {
  it('gives new parts of a paragraph the pages of their own text', async () => {
    const wideRange = { chunkMinWords: 120, chunkMaxWords: 1000 };
    const stored = await createChunks([createThreePageParagraph()], wideRange, ['x', 'xi', 'xii']);
    const spans = stored.spans.map((span) => ({ ...span, excluded: false }));

    const { rows } = await rechunkSection({ rows: stored.rows, spans }, DEFAULT_RANGE, skipCheckpoint);

    expect(
      rows.map((row) => [row.pageLabel, row.endPageLabel, row.regions.map((region) => region.page)]),
    ).toEqual([
      ['x', 'x', [1]],
      ['xi', 'xi', [2]],
      ['xii', 'xii', [3]],
    ]);
  });

  it('keeps an excluded part of a split paragraph excluded and attached to its paragraph', async () => {
    const stored = await createChunks(createParagraphs([900]));
    const spans = stored.spans.map((span, index) => ({ ...span, excluded: index === 2 }));

    const result = await rechunkSection(
      { rows: stored.rows, spans },
      { chunkMinWords: 120, chunkMaxWords: 1000 },
      skipCheckpoint,
    );

    expect(result.spans.map((span) => span.excluded)).toEqual([false, true]);
    expect(result.rows).toMatchObject([
      { wordCount: 600, isContinuation: false },
      { wordCount: 300, isContinuation: true, separator: ' ' },
    ]);
  });
});

describe('for any section and range', () => {
  // Subheadings are followed by a paragraph, and no sentence with its subheading exceeds the lowest maximum.
  const sectionArbitrary = fc
    .array(fc.record({ wordCount: fc.integer({ min: 1, max: 700 }), hasSubheading: fc.boolean() }), {
      maxLength: 12,
    })
    .map((items) =>
      items.flatMap(({ wordCount, hasSubheading }, index) => [
        ...(hasSubheading ? [SUBHEADING] : []),
        createParagraph(createProse(wordCount, index + 1)),
      ]),
    );
  const rangeArbitrary = fc
    .tuple(fc.integer({ min: 20, max: 300 }), fc.integer({ min: 1, max: 300 }))
    .map(([chunkMinWords, width]) => ({ chunkMinWords, chunkMaxWords: chunkMinWords + width }));

  function assertProperty(
    check: (
      result: Awaited<ReturnType<typeof createChunks>>,
      paragraphs: ParsedParagraph[],
      range: ChunkRange,
    ) => void,
  ): Promise<void> {
    const property = fc.asyncProperty(sectionArbitrary, rangeArbitrary, async (paragraphs, range) =>
      check(await createChunks(paragraphs, range), paragraphs, range),
    );
    return fc.assert(property, { seed: 1, numRuns: 100 });
  }

  it('chunks cover every paragraph once and in order', () =>
    assertProperty(({ chunks }, paragraphs) => {
      const chunkedText = chunks.map((chunk) => chunk.text.replaceAll('\n\n', ' ')).join(' ');
      expect(chunkedText).toBe(paragraphs.map((paragraph) => paragraph.text).join(' '));
    }));

  it('chunks end at a paragraph or sentence end, never on a subheading', () =>
    assertProperty(({ chunks }) => {
      expect(chunks.filter((chunk) => !chunk.text.endsWith('.'))).toEqual([]);
    }));

  it('only paragraphs above chunkMaxWords are split', () =>
    assertProperty(({ rows }, paragraphs, range) => {
      const shortTexts = paragraphs
        .map((paragraph) => paragraph.text)
        .filter((text) => text.split(' ').length <= range.chunkMaxWords);
      expect(rows.map((row) => row.text)).toEqual(expect.arrayContaining(shortTexts));
    }));

  it('no chunk with part of a split paragraph exceeds chunkMaxWords', () =>
    assertProperty(({ rows, chunks }, _paragraphs, range) => {
      const splitFlags = rows.map((row, index) => row.isContinuation || rows[index + 1]?.isContinuation);
      const splitChunks = chunks.filter((chunk) => getSpanRows(splitFlags, chunk).includes(true));
      expect(splitChunks.filter((chunk) => chunk.wordCount > range.chunkMaxWords)).toEqual([]);
    }));
});
