import { StandardFonts } from 'pdf-lib';
import { LINE_STYLE, type PdfLine } from '../../src/domain/pdf/pdf-content';
import { drawPdf, type DrawnText } from '../../test/fixtures/pdf-drawing';
import { readPdfContent } from '../../test/fixtures/pdf-reader';

// The default font is 10-point Courier, whose characters are 6 points wide.
async function readLines(texts: DrawnText[]): Promise<PdfLine[]> {
  return (await readPdfContent(await drawPdf([{ texts }]))).pages[0].lines;
}

async function readTexts(texts: DrawnText[]): Promise<string[]> {
  return (await readLines(texts)).map(([text]) => text);
}

describe('lines', () => {
  it('measures a line from the top-left corner', async () => {
    const lines = await readLines([{ text: 'an oak tree', x: 50, top: 100 }]);

    expect(lines).toEqual([['an oak tree', 50, 116, 100, 10, 12, LINE_STYLE.monospace, 0]]);
  });

  it('joins a text object for each glyph', async () => {
    const texts = [...'oak'].map((text, index) => ({ text, x: 50 + 6 * index, top: 100 }));

    expect(await readTexts([...texts, { text: 'tree', x: 73, top: 100 }])).toEqual(['oak tree']);
  });

  it('splits a line at a gap wider than an em', async () => {
    expect(
      await readTexts([
        { text: 'left', x: 50, top: 100 },
        { text: 'right', x: 90, top: 100 },
      ]),
    ).toEqual(['left', 'right']);
  });

  it('keeps a line-end hyphen', async () => {
    expect(
      await readTexts([
        { text: 'sustain-', x: 50, top: 100 },
        { text: 'able', x: 50, top: 112 },
      ]),
    ).toEqual(['sustain-', 'able']);
  });

  it('recognizes a bold font', async () => {
    const [line] = await readLines([{ text: 'Methods', x: 50, top: 100, font: StandardFonts.HelveticaBold }]);

    expect(line[6]).toBe(LINE_STYLE.bold);
  });

  it('recognizes a bold phrase that starts a line', async () => {
    const [line] = await readLines([
      { text: 'Diet.', x: 50, top: 100, font: StandardFonts.CourierBold },
      { text: 'They eat insects', x: 86, top: 100 },
    ]);

    expect(line[6] & LINE_STYLE.boldLead).toBe(LINE_STYLE.boldLead);
  });

  it('measures rotated text in its own upright frame', async () => {
    const [line] = await readLines([{ text: 'up', x: 30, top: 700, angle: 90 }]);

    expect(line).toEqual(['up', 100, 112, 30, 10, 12, LINE_STYLE.monospace, 1]);
  });
});

describe('line text', () => {
  it('writes a note marker as a superscript', async () => {
    const texts = [
      { text: 'forest', x: 50, top: 100 },
      { text: '12', x: 86, top: 96, size: 6 },
      { text: 'grew', x: 99, top: 100 },
    ];

    expect(await readTexts(texts)).toEqual(['forest¹² grew']);
  });

  it('drops a space that takes no room after a ligature', async () => {
    const texts = [
      { text: 'the fi ', x: 50, top: 100 },
      { text: 'rst', x: 86, top: 100 },
    ];

    expect(await readTexts(texts)).toEqual(['the first']);
  });

  it('keeps a subscript in its word', async () => {
    const texts = [
      { text: 'pure H', x: 50, top: 100 },
      { text: '2', x: 86, top: 102, size: 6 },
      { text: 'O', x: 89.6, top: 100 },
    ];

    expect(await readTexts(texts)).toEqual(['pure H2O']);
  });

  it('composes an accent that is drawn over a letter', async () => {
    expect(
      await readTexts([
        { text: 'caf´', x: 50, top: 100 },
        { text: 'e noir', x: 68, top: 100 },
      ]),
    ).toEqual(['café noir']);
  });

  it('puts no space between spread Japanese characters', async () => {
    const texts = [...'日本語'].map((character, index) => ({
      text: [character],
      x: 50 + 13 * index,
      top: 100,
    }));

    expect(await readTexts(texts)).toEqual(['日本語']);
  });
});

describe('right-to-left text', () => {
  it.each([
    ['words', [...'םלוע םולש'], 'שלום עולם'],
    ['a number', [...'הנש 2024 םולש'], 'שלום 2024 שנה'],
    ['Latin words', [...'םלוע Debian Linux םולש'], 'שלום Debian Linux עולם'],
    ['brackets', [...'.(םלוע) םולש'], 'שלום (עולם).'],
    ['a lam-alef ligature', ['م', 'لا', 'س'], 'سلام'],
    [
      'a Hebrew phrase in English',
      [...'they said םלוע םולש and left the room'],
      'they said שלום עולם and left the room',
    ],
  ])('orders %s logically', async (_name, visualGlyphs, expected) => {
    expect(await readTexts([{ text: visualGlyphs, x: 50, top: 100 }])).toEqual([expected]);
  });
});

describe('vertical text', () => {
  it('reads each column of characters as a line', async () => {
    const drawColumn = (text: string, x: number): DrawnText[] =>
      [...text].map((character, index) => ({ text: [character], x, top: 100 + 10 * index }));

    expect(
      await readTexts([...drawColumn('山路を登りながら', 500), ...drawColumn('こう考えた', 485)]),
    ).toEqual(['山路を登りながら', 'こう考えた']);
  });
});
