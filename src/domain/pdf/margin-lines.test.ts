import {
  createContent,
  FOOTER_BASELINE,
  HEADER_BASELINE,
  parseContent,
  parseTexts,
  type RowFixture,
} from '../../../test/fixtures/pdf-layout-fixture';

const BODIES = [
  'Alder grows by water.',
  'Beech likes chalk.',
  'Cedar is fragrant.',
  'Dogwood is hard.',
  'Elm is rare now.',
  'Fir stays green.',
];

function createHeader(text: string): RowFixture {
  return { text, baseline: HEADER_BASELINE };
}

function createFooter(text: string): RowFixture {
  return { text, baseline: FOOTER_BASELINE };
}

/** Builds a page for each of `BODIES`, with the rows that `createRows` adds to it. */
function createPages(createRows: (page: number) => RowFixture[]): RowFixture[][] {
  return BODIES.map((body, index) => [body, ...createRows(index + 1)]);
}

describe('removed lines', () => {
  it.each<[string, (page: number) => RowFixture[]]>([
    ['a header on every page', () => [createHeader('A Book of Trees')]],
    ['a header that ends in "et al."', (page) => [createHeader(page % 2 === 0 ? 'Lee et al.' : 'Trees')]],
    ['headers that alternate', (page) => [createHeader(page % 2 === 0 ? 'A Book of Trees' : 'Ann Lee')]],
    [
      'headers that change by chapter',
      (page) => [createHeader(['Roots', 'Bark', 'Leaves'][Math.floor((page - 1) / 2)])],
    ],
    ['the header of a one-page chapter', (page) => [createHeader(page === 3 ? 'Bark' : 'Roots')]],
    [
      'a header that holds the page number',
      (page) => [createHeader(`${'ABCDEF'[page - 1]}-list ${page + 40}`)],
    ],
    ['page numbers that differ from the physical page', (page) => [createFooter(String(page + 270))]],
    [
      'the page number at the foot of an opening page',
      (page) => [page === 1 ? { text: '11', baseline: 700 } : createHeader(String(page + 10))],
    ],
    ['page numbers in the side margin', (page) => [{ text: `${' '.repeat(30)}${page}`, baseline: 400 }]],
    ['a watermark in the middle of the page', () => [{ text: 'DRAFT', baseline: 400 }]],
    [
      'rotated text in the side margin',
      (page) => [{ text: `Downloaded ${page}`, baseline: 10, direction: 1 }],
    ],
  ])('removes %s', async (_name, createRows) => {
    expect(await parseTexts(createPages(createRows))).toEqual(BODIES);
  });
});

describe('body text near the edge', () => {
  it('keeps the first line of the body beside a page number', async () => {
    const pages = BODIES.map((body, index) => [
      `${body.padEnd(40)}${index + 1}`,
      { text: `Also ${body}`, style: 'bold' } as const,
    ]);

    expect(await parseTexts(pages)).toEqual(BODIES.flatMap((body) => [body, `Also ${body}`]));
  });

  it('keeps chapter headings that differ only in their numbers', async () => {
    const texts = await parseTexts(
      createPages((page) => [{ text: `Chapter ${page}`, fontSize: 18, baseline: 60 }]),
    );

    expect(texts).toContain('Chapter 4');
  });

  it('keeps footnotes that differ only in their numbers', async () => {
    const texts = await parseTexts(
      createPages((page) => [{ text: `${page + 20} Ibid.`, fontSize: 8, baseline: 740 }]),
    );

    expect(texts).toContain('23 Ibid.');
  });

  it('keeps a number that ends a page and is out of sequence', async () => {
    expect(await parseTexts([['The total:', { text: '42', baseline: 700 }]])).toEqual(['The total:', '42']);
  });

  it('keeps the text of identical pages', async () => {
    expect(await parseTexts([['Sign here.'], ['Sign here.']])).toEqual(['Sign here.', 'Sign here.']);
  });
});

describe('toggles', () => {
  const pages = createPages((page) => [createHeader('A Book of Trees'), createFooter(String(page))]).slice(
    0,
    2,
  );

  it('keeps headers when stripHeaders is off', async () => {
    expect(await parseTexts(pages, { stripHeaders: false })).toEqual([
      BODIES[0],
      'A Book of Trees',
      BODIES[1],
      'A Book of Trees',
    ]);
  });

  it('keeps page numbers when stripPageNumbers is off', async () => {
    expect(await parseTexts(pages, { stripPageNumbers: false })).toEqual([BODIES[0], '1', BODIES[1], '2']);
  });

  it('reports what the toggles remove while they are off', async () => {
    const document = await parseContent(createContent(pages), {
      stripHeaders: false,
      stripPageNumbers: false,
    });

    expect(document).toMatchObject({
      recurringLines: [{ text: 'A Book of Trees', pageCount: 2 }],
      pageNumberCount: 2,
    });
  });
});
