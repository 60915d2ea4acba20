import {
  createContent,
  getDestinationY,
  getParagraphs,
  parseContent,
  type RowFixture,
} from '../../../test/fixtures/pdf-layout-fixture';
import type { PdfExtractionOptions } from './parse-pdf';
import type { PdfOutlineEntry } from './pdf-content';

function createEntry(
  title: string,
  page: number | null,
  fields: Partial<PdfOutlineEntry> = {},
): PdfOutlineEntry {
  return { title, page, depth: 0, x: null, y: null, ...fields };
}

function createHeading(text: string, fontSize = 14): RowFixture {
  return { text, fontSize, style: 'bold' };
}

/** Returns each section as its heading followed by its paragraphs. */
async function parseSections(
  pages: RowFixture[][],
  outline: PdfOutlineEntry[],
  options: Partial<PdfExtractionOptions> = {},
): Promise<string[][]> {
  const { sections } = await parseContent(createContent(pages, { outline }), options);
  return sections.map(({ heading, paragraphs }) => [heading, ...paragraphs.map(({ text }) => text)]);
}

describe('outline sections', () => {
  it('cuts a page at the destination', async () => {
    const outline = [createEntry('One', 1), createEntry('Two', 1, { y: getDestinationY(2) })];

    expect(await parseSections([['Above.', '', 'Below.']], outline)).toEqual([
      ['One', 'Above.'],
      ['Two', 'Below.'],
    ]);
  });

  it('cuts a page at the printed heading, which is no paragraph', async () => {
    const page = ['Above.', '', createHeading('2.1 Methods'), '', 'Below.'];

    expect(await parseSections([page], [createEntry('Methods', 1)])).toEqual([
      ['Front matter', 'Above.'],
      ['Methods', 'Below.'],
    ]);
  });

  it('matches a heading of two rows below a chapter label', async () => {
    const page = [
      createHeading('Chapter 1'),
      '',
      createHeading('A Scandal'),
      '',
      createHeading('in Bohemia'),
      '',
      'The text of the chapter starts here.',
    ];

    expect(await parseSections([page], [createEntry('A Scandal in Bohemia', 1)])).toEqual([
      ['A Scandal in Bohemia', 'The text of the chapter starts here.'],
    ]);
  });

  it('removes a run-in heading from its paragraph', async () => {
    expect(await parseSections([['Results: Most laws were local.']], [createEntry('Results', 1)])).toEqual([
      ['Results', 'Most laws were local.'],
    ]);
  });

  it('replaces an anchor name by the printed heading', async () => {
    const outline = [createEntry('Section_1', 1, { y: getDestinationY(0) })];

    expect(await parseSections([[createHeading('Diet'), '', 'The frogs eat insects.']], outline)).toEqual([
      ['Diet', 'The frogs eat insects.'],
    ]);
  });

  it('drops an anchor name that has no printed heading', async () => {
    const outline = [createEntry('Diet', 1), createEntry('Section_2', 2)];

    expect(await parseSections([['Insects.'], ['Worms.']], outline)).toEqual([
      ['Diet', 'Insects.', 'Worms.'],
    ]);
  });

  it('gives a parent only the text before its first child', async () => {
    const outline = [createEntry('Part', 1), createEntry('Chapter', 2, { depth: 1 })];

    const { sections } = await parseContent(createContent([['Opening.'], ['Story.']], { outline }));

    expect(sections).toMatchObject([
      { parentIndex: null, locator: 'p. 1–2', paragraphs: [{ text: 'Opening.' }] },
      { parentIndex: 0, locator: 'p. 2', paragraphs: [{ text: 'Story.' }] },
    ]);
  });

  it('starts an entry without a destination at its first child', async () => {
    const outline = [createEntry('Part', null), createEntry('Chapter', 1, { depth: 1 })];

    expect(await parseSections([['Story.']], outline)).toEqual([['Part'], ['Chapter', 'Story.']]);
  });

  it('orders entries as the document does', async () => {
    expect(
      await parseSections([['First.'], ['Second.']], [createEntry('B', 2), createEntry('A', 1)]),
    ).toEqual([
      ['A', 'First.'],
      ['B', 'Second.'],
    ]);
  });

  it('omits the sections outside the page range', async () => {
    const outline = [createEntry('A', 1), createEntry('B', 2), createEntry('C', 4)];
    const pages = [['First.'], ['Second.'], ['Third.'], ['Fourth.']];

    expect(await parseSections(pages, outline, { pageStart: 3, pageEnd: 3 })).toEqual([['B', 'Third.']]);
  });
});

describe('a PDF without an outline', () => {
  const emptyPages = Array.from({ length: 9 }, () => []);
  const paper = [
    [
      createHeading('On Trees', 20),
      '',
      createHeading('1 Introduction'),
      '',
      'Trees are tall and they live long.',
    ],
    [
      createHeading('1.1 Oaks', 12),
      '',
      'Oaks live longest.',
      '',
      createHeading('1.2 Elms', 12),
      '',
      'Elms do not.',
      '',
      createHeading('References'),
      '',
      'Lee (2020).',
    ],
  ];

  it('has a section for each 10 pages', async () => {
    expect(await parseSections([...emptyPages, ['Ten.'], ['Eleven.']], [])).toEqual([
      ['Pages 1–10', 'Ten.'],
      ['Page 11', 'Eleven.'],
    ]);
  });

  it('keeps a paragraph in the range where it starts', async () => {
    const pages = [...emptyPages, ['A sentence that carries on to'], ['the next page.']];

    expect(await parseSections(pages, [])).toEqual([
      ['Pages 1–10', 'A sentence that carries on to the next page.'],
      ['Page 11'],
    ]);
  });

  it('marks headings as subheadings by default', async () => {
    const subheadings = getParagraphs(await parseContent(createContent(paper))).filter(
      (paragraph) => paragraph.isSubheading,
    );

    expect(subheadings.map(({ text }) => text)).toEqual([
      'On Trees',
      '1 Introduction',
      '1.1 Oaks',
      '1.2 Elms',
      'References',
    ]);
  });

  it('nests detected headings by their style', async () => {
    const { sections } = await parseContent(createContent(paper), { useDetectedHeadings: true });

    expect(sections.map(({ heading, parentIndex }) => [heading, parentIndex])).toEqual([
      ['Front matter', null],
      ['1 Introduction', null],
      ['1.1 Oaks', 1],
      ['1.2 Elms', 1],
      ['References', null],
    ]);
  });

  it('reports that plain text has no headings', async () => {
    expect(await parseContent(createContent([['Only text.']]))).toMatchObject({
      hasOutline: false,
      hasDetectedHeadings: false,
    });
  });
});
