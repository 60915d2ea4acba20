// Faults that users of other extractors report, each on a real PDF from PDFium through layout analysis.
import { drawHiraganaByCid, drawPdf, type DrawnText } from '../../test/fixtures/pdf-drawing';
import { createPdf } from '../../test/fixtures/pdf-fixture';
import { getParagraphs, parseContent } from '../../test/fixtures/pdf-layout-fixture';
import { openPdf, readPdfContent } from '../../test/fixtures/pdf-reader';

async function extractTexts(bytes: Uint8Array): Promise<string[]> {
  return getParagraphs(await parseContent(await readPdfContent(bytes))).map((paragraph) => paragraph.text);
}

function drawRows(rows: string[], x = 50, firstTop = 100): DrawnText[] {
  return rows.map((text, index) => ({ text, x, top: firstTop + 12 * index }));
}

it('finishes the left column before the right one, although the stream alternates', async () => {
  const left = drawRows([
    'The village laws set out how',
    'the forest and pasture could',
    'be used by every family, and',
    'they also named the fines of',
  ]);
  const right = drawRows(
    [
      'those who cut more wood than',
      'the council had allowed them',
      'to take in the course of one',
      'winter for their own stoves.',
    ],
    240,
  );
  const texts = left.flatMap((row, index) => [row, right[index]]);

  expect(await extractTexts(await drawPdf([{ texts }]))).toEqual([
    'The village laws set out how the forest and pasture could be used by every family, and they also named the fines of those who cut more wood than the council had allowed them to take in the course of one winter for their own stoves.',
  ]);
});

it('keeps a footnote and a running header out of a sentence that crosses pages', async () => {
  const header = { text: 'Chapter 1: Packages', x: 50, top: 40 };
  const footnote = { text: 'A note in small print.', x: 50, top: 760, size: 8 };
  const pages = [
    {
      texts: [
        header,
        ...drawRows(
          ['A package is a directory of files which', 'extend the system, and every one of the'],
          50,
          700,
        ),
        footnote,
      ],
    },
    { texts: [header, ...drawRows(['files is checked on installation.'])] },
  ];

  expect(await extractTexts(await drawPdf(pages))).toEqual([
    'A package is a directory of files which extend the system, and every one of the files is checked on installation.',
    'A note in small print.',
  ]);
});

it('fuses no words and page numbers at a page break', async () => {
  const pages = [
    {
      texts: [
        ...drawRows(
          ['It may be that it was held to be good', 'for them all, and it was enough once,'],
          50,
          700,
        ),
        { text: '1', x: 300, top: 770 },
      ],
    },
    { texts: [...drawRows(['perchance, to keep the fire.']), { text: '2', x: 300, top: 770 }] },
  ];

  expect(await extractTexts(await drawPdf(pages))).toEqual([
    'It may be that it was held to be good for them all, and it was enough once, perchance, to keep the fire.',
  ]);
});

it('splits at indents and not at line wraps', async () => {
  const texts = drawRows([
    'I had seen little of Holmes lately.',
    'My marriage had drifted us apart from',
    'each other for the past three months.',
    'One night I was returning home from',
    'a journey to a patient.',
  ]).map((row, index) => ({ ...row, x: index % 3 === 0 ? 62 : 50 }));

  expect(await extractTexts(await drawPdf([{ texts }]))).toEqual([
    'I had seen little of Holmes lately. My marriage had drifted us apart from each other for the past three months.',
    'One night I was returning home from a journey to a patient.',
  ]);
});

it.each([
  ['a mapped', '\ufb01'],
  ['an unmapped', null],
])('restores %s ligature', async (_name, ligature) => {
  const texts = [{ text: [...'It veri', ligature, ...'es the data.'], x: 50, top: 100 }];

  expect(await extractTexts(await drawPdf([{ texts }]))).toEqual(['It verifies the data.']);
});

it('keeps the hyphen of a compound and removes that of a broken word', async () => {
  const texts = drawRows(['The communities were self-', 'governed and also sustain-', 'able.']);

  expect(await extractTexts(await drawPdf([{ texts }]))).toEqual([
    'The communities were self-governed and also sustainable.',
  ]);
});

it('rejects a PDF with only an owner password as restricted, not as password protected', async () => {
  const bytes = await createPdf({ pages: [['Text']], encryption: 'owner-password' });

  await expect(openPdf(bytes)).rejects.toMatchObject({ code: 'pdf-restricted' });
});

it('returns Arabic in logical order', async () => {
  const drawRightAligned = (text: string, top: number): DrawnText => ({
    text: [...text].reverse(),
    x: 300 - 5 * text.length,
    top,
  });
  const texts = [drawRightAligned('هذا الكتاب وسيلة ممتازة', 100), drawRightAligned('لاستكشاف النظام.', 112)];

  expect(await extractTexts(await drawPdf([{ texts }]))).toEqual([
    'هذا الكتاب وسيلة ممتازة لاستكشاف النظام.',
  ]);
});

it('reads Japanese in a font without a ToUnicode map', async () => {
  const bytes = await drawPdf([{ texts: [] }], (document) =>
    drawHiraganaByCid(document, 'こんにちは', 50, 100),
  );

  expect(await extractTexts(bytes)).toEqual(['こんにちは']);
});

it('cites the printed page, not the physical one', async () => {
  const outline = [
    { title: 'Preface', page: 1 },
    { title: 'Start', page: 3 },
  ];
  const bytes = await createPdf({ pages: [['One.'], ['Two.'], ['Three.']], romanPageCount: 2, outline });

  const { sections } = await parseContent(await readPdfContent(bytes));

  expect(sections.map((section) => section.locator)).toEqual(['p. i–ii', 'p. 1']);
});

it('reads a page whose content and /Rotate entry are both turned', async () => {
  const texts = ['A landscape page is drawn', 'sideways.'].map((text, index) => ({
    text,
    x: 100 + 12 * index,
    top: 700,
    angle: 90,
  }));

  expect(await extractTexts(await drawPdf([{ texts, rotation: 90 }]))).toEqual([
    'A landscape page is drawn sideways.',
  ]);
});
