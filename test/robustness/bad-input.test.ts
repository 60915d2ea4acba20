import { PDFDict, PDFDocument, PDFName } from 'pdf-lib';
import { listSources } from '../../src/db/queries/source-rows';
import { createMemoryByteSource } from '../../src/domain/byte-source';
import { AppError } from '../../src/domain/errors/app-error';
import type { PdfEngine } from '../../src/platform/pdf-engine';
import { restoreBackup } from '../../src/use-cases/backup/restore-backup';
import { createCorpus } from '../../src/use-cases/corpora/create-corpus';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { importSource } from '../../src/use-cases/import/import-source';
import { createExternalFile } from '../fakes/fake-external-files';
import { createBackupBytes } from '../fixtures/backup-fixture';
import { createEpub, createEpubFromMarkup, createXhtml } from '../fixtures/epub-fixture';
import { createExportableCorpus } from '../fixtures/exportable-corpus';
import { createPdf } from '../fixtures/pdf-fixture';
import { createTestContext, type TestContext } from '../fixtures/seed-corpus';
import { createSmallPdf } from './documents';
import { findViolations } from './invariants';

const CENTRAL_HEADER_BYTE_COUNT = 46;
const UNCOMPRESSED_SIZE_OFFSET = 24;
const CHAPTER_NAME = 'OEBPS/a.xhtml';

function createOneFileEpub(markup: string | null): Uint8Array {
  return createEpubFromMarkup({ bodies: { 'a.xhtml': '' }, entries: { [CHAPTER_NAME]: markup } });
}

/** The chapter inflates to 5 MB, whatever its directory entry declares. */
function createZipBomb(declaredByteCount: number): Uint8Array {
  const epub = Buffer.from(createOneFileEpub(createXhtml(' '.repeat(5_000_000))));
  const headerOffset = epub.lastIndexOf(CHAPTER_NAME) - CENTRAL_HEADER_BYTE_COUNT;
  epub.writeUInt32LE(declaredByteCount, headerOffset + UNCOMPRESSED_SIZE_OFFSET);
  return epub;
}

async function createCyclicOutlinePdf(): Promise<Uint8Array> {
  const pdf = await createPdf({ pages: [['Tides rise.']], outline: [{ title: 'Tides', page: 1 }] });
  const document = await PDFDocument.load(pdf);
  const entry = document.catalog.lookup(PDFName.of('Outlines'), PDFDict).lookup(PDFName.of('First'), PDFDict);
  for (const key of ['Next', 'First'])
    entry.set(PDFName.of(key), document.context.getObjectRef(entry) ?? entry);
  return document.save();
}

function createEntityBomb(): Uint8Array {
  const entities = Array.from(
    { length: 9 },
    (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
  );
  return createOneFileEpub(
    `<!DOCTYPE html [<!ENTITY e0 "ha">${entities.join('')}]><html><body><p>&e9;</p></body></html>`,
  );
}

function importBytes(context: TestContext, bytes: Uint8Array): Promise<unknown> {
  const corpusId = createCorpus(context, { title: 'Notes' }).id;
  return importSource(context, { corpusId, file: createExternalFile('file', bytes) });
}

describe('importing', () => {
  it.each([
    ['a ZIP bomb that declares 1 kB', () => createZipBomb(1000), 'zip-damaged'],
    ['a ZIP bomb that declares 4 GB', () => createZipBomb(4e9), 'epub-too-large'],
    ['a missing spine file', () => createOneFileEpub(null), 'epub-missing-content'],
    ['257 nested elements', () => createOneFileEpub('<div>'.repeat(257)), 'nesting-too-deep'],
  ])('refuses %s and stores no file', async (_description, createBytes, code) => {
    const context = await createTestContext();

    await expect(importBytes(context, createBytes())).rejects.toMatchObject({ code });

    expect(await context.fileStore.listFiles()).toEqual([]);
  });

  it('offers Retry with a message after a PDF has hung the engine', async () => {
    const pdfEngine: PdfEngine = {
      withDocument: () => Promise.reject(new AppError('pdf-engine-timeout', 'No response')),
    };
    const context = await createTestContext({ pdfEngine });
    const corpusId = createCorpus(context, { title: 'Notes' }).id;
    const file = createExternalFile('log.pdf', await createSmallPdf('marker'));

    await expect(importSource(context, { corpusId, file })).rejects.toMatchObject({
      code: 'pdf-engine-timeout',
    });

    expect(listSources(context.database, corpusId)).toMatchObject([
      { status: 'error', errorMessage: 'This PDF took too long to read. It may be damaged.' },
    ]);
  });
});

describe('restoring', () => {
  it('reports a damaged entry size as damage, not as a lack of space', async () => {
    const { context, corpusId } = await createExportableCorpus();
    const backup = Buffer.from(await createBackupBytes(context, corpusId));
    const name = 'original.epub';
    // The ZIP64 field follows the name in the directory: an id, a length, then the uncompressed size.
    backup.writeBigUInt64LE(2n ** 40n, backup.lastIndexOf(name) + name.length + 4);

    const restore = restoreBackup(await createTestContext(), createMemoryByteSource(backup));

    await expect(restore).rejects.toMatchObject({ code: 'backup-damaged' });
  });
});

describe('a bundle', () => {
  it.each([
    ['entity expansion', createEntityBomb, '&e9;'],
    [
      'NUL and unpaired surrogates',
      () => createOneFileEpub('<p>Ti\0de&#0;s&#xD800; rise&#xDC00;.</p>'),
      'Tides rise.',
    ],
    ['a cyclic outline', createCyclicOutlinePdf, 'Tides rise.'],
  ])('has the plain text of a document with %s', async (_description, createBytes, text) => {
    const { exportVersion, readBundle } = await createExportableCorpus({ documents: [await createBytes()] });

    const { chunks } = readBundle(await exportVersion());

    expect(chunks.map((chunk) => chunk.text)).toEqual([text]);
  });

  it.each([
    ['../../a/b', '../../a/b'],
    [`"It's"; --`, `"It's"; --`],
    ['</script>', '</script>'],
    ['a\0b\ud800', 'ab'],
  ])('verifies with %j as every title and the changelog', async (title, expected) => {
    const book = createEpub({ title, chapters: [{ heading: title, paragraphs: ['Tides rise.'] }] });
    const { context, corpusId, readBundle } = await createExportableCorpus({ title, documents: [book] });

    const corpusExport = await exportCorpus(context, { corpusId, changelog: title });

    expect(readBundle(corpusExport)).toMatchObject({
      corpus: { title: expected, changelog: expected },
      sources: [{ title: expected }],
      chunks: [{ heading: expected }],
    });
    expect(corpusExport.filePath).toMatch(/^corpora\/[\w-]+\/exports\/[^/]+$/);
    expect(await findViolations(context)).toEqual([]);
  });
});
