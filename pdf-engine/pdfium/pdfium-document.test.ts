import { PDFDict, PDFDocument, PDFName } from 'pdf-lib';
import { drawPdf } from '../../test/fixtures/pdf-drawing';
import { createPdf } from '../../test/fixtures/pdf-fixture';
import { addOutline, type OutlineFixture } from '../../test/fixtures/pdf-outline';
import { openPdf, readPdfContent } from '../../test/fixtures/pdf-reader';

function createNestedOutline(depth: number): OutlineFixture[] {
  return depth === 0 ? [] : [{ title: 'Level', page: 1, children: createNestedOutline(depth - 1) }];
}

function drawWithOutline(
  editFirstEntry: (entry: PDFDict, document: PDFDocument) => void,
): Promise<Uint8Array> {
  return drawPdf([{ texts: [] }], (document) => {
    addOutline(document, [{ title: 'Only', page: 1 }]);
    editFirstEntry(
      document.catalog.lookup(PDFName.of('Outlines'), PDFDict).lookup(PDFName.of('First'), PDFDict),
      document,
    );
  });
}

describe('document information', () => {
  it('reads the title and the author', async () => {
    const { info } = await readPdfContent(
      await createPdf({ pages: [['Text']], title: 'Étude 😀', author: 'Ann Lee' }),
    );

    expect(info.metadata).toEqual({ title: 'Étude 😀', author: 'Ann Lee' });
  });

  it('reads page labels', async () => {
    const { info } = await readPdfContent(await createPdf({ pages: [[], [], []], romanPageCount: 2 }));

    expect(info.pageLabels).toEqual(['i', 'ii', '1']);
  });
});

describe('outline', () => {
  it('lists entries in pre-order with their destinations', async () => {
    const outline = [{ title: 'Part', page: 1, top: 92, children: [{ title: 'Chapter', page: 2 }] }];

    const { info } = await readPdfContent(await createPdf({ pages: [[], []], outline }));

    expect(info.outline).toEqual([
      { title: 'Part', depth: 0, page: 1, x: null, y: 700 },
      { title: 'Chapter', depth: 1, page: 2, x: null, y: null },
    ]);
  });

  it('reads the top of a fit-width destination', async () => {
    const bytes = await drawWithOutline((entry, document) =>
      entry.set(PDFName.of('Dest'), document.context.obj([document.getPage(0).ref, 'FitH', 450])),
    );

    expect((await readPdfContent(bytes)).info.outline[0].y).toBe(450);
  });

  it('gives no page to an entry without a destination', async () => {
    const bytes = await drawWithOutline((entry) => entry.delete(PDFName.of('Dest')));

    expect((await readPdfContent(bytes)).info.outline[0].page).toBeNull();
  });

  it.each(['Next', 'First'])('reads an entry whose /%s is itself once', async (key) => {
    const bytes = await drawWithOutline((entry, document) =>
      entry.set(PDFName.of(key), document.context.getObjectRef(entry) ?? entry),
    );

    expect((await readPdfContent(bytes)).info.outline).toHaveLength(1);
  });

  it('accepts 256 levels', async () => {
    const { info } = await readPdfContent(
      await createPdf({ pages: [[]], outline: createNestedOutline(256) }),
    );

    expect(info.outline).toHaveLength(256);
  });
});

describe('rejections', () => {
  it.each([
    [
      'a user password',
      () => createPdf({ pages: [['Text']], encryption: 'user-password' }),
      'pdf-password-protected',
    ],
    [
      '257 outline levels',
      () => createPdf({ pages: [[]], outline: createNestedOutline(257) }),
      'nesting-too-deep',
    ],
    [
      '10,001 pages',
      () => drawPdf(Array.from({ length: 10_001 }, () => ({ texts: [] }))),
      'pdf-too-many-pages',
    ],
    ['no bytes', async () => new Uint8Array(), 'pdf-damaged'],
    ['only a header', async () => new TextEncoder().encode('%PDF-1.7\n'), 'pdf-damaged'],
    ['its end cut off', async () => (await createPdf({ pages: [['Text']] })).slice(0, 200), 'pdf-damaged'],
  ])('rejects a PDF with %s', async (_name, createBytes, code) => {
    await expect(openPdf(await createBytes())).rejects.toMatchObject({ code });
  });
});

describe('renderPage', () => {
  it('scales the page to the requested width', async () => {
    const document = await openPdf(await drawPdf([{ texts: [] }]));

    const { width, height, rgba } = document.renderPage(1, 30);

    expect([width, height, rgba.length]).toEqual([30, 40, 4800]);
  });

  it('draws dark text on white', async () => {
    const document = await openPdf(await drawPdf([{ texts: [{ text: 'M', x: 100, top: 600, size: 600 }] }]));

    const { rgba } = document.renderPage(1, 60);

    expect([rgba[0], Math.min(...rgba)]).toEqual([255, 0]);
  });

  it('limits the size of the bitmap', async () => {
    const document = await openPdf(
      await drawPdf([{ texts: [] }], (pdf) => pdf.getPage(0).setSize(10, 10_000)),
    );

    expect(document.renderPage(1, 1000)).toMatchObject({ width: 4, height: 4096 });
  });
});
