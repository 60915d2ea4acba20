import { createHash } from 'node:crypto';
import { createExternalFile } from '../../../test/fakes/fake-external-files';
import { createEpub, createZip } from '../../../test/fixtures/epub-fixture';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import { createTestContext, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { listSources } from '../../db/queries/source-rows';
import type { Source } from '../../db/schema/sources';
import { AppError } from '../../domain/errors/app-error';
import type { ExternalFile } from '../../platform/external-files';
import { createCorpus } from '../corpora/create-corpus';
import { deleteCorpus } from '../corpora/delete-corpus';
import type { JobOptions } from '../jobs/job';
import { deleteSource } from '../sources/delete-source';
import type { ImportProgress } from './import-progress';
import { importSource, type ImportResult } from './import-source';
import { retryImport } from './retry-import';

const CHAPTERS = [{ heading: 'Economy', paragraphs: [createProse(40)] }];
const WALDEN = createEpub({ title: 'Walden', authors: 'Thoreau', year: 1854, chapters: CHAPTERS });

let context: TestContext;
let corpusId: string;

beforeEach(async () => {
  context = await createTestContext();
  corpusId = createCorpus(context, { title: 'Field Notes' }).id;
});

function importFile(file: ExternalFile, options?: JobOptions<ImportProgress>): Promise<ImportResult> {
  return importSource(context, { corpusId, file }, options);
}

function importBytes(bytes: Uint8Array, options?: JobOptions<ImportProgress>): Promise<ImportResult> {
  return importFile(createExternalFile('notes.bin', bytes), options);
}

function createTextPdf(pageCount = 1): Promise<Uint8Array> {
  return createPdf({ pages: Array.from({ length: pageCount }, (_, index) => [createProse(60, index)]) });
}

function getSources(): Source[] {
  return listSources(context.database, corpusId);
}

async function expectNothingStored(): Promise<void> {
  expect(getSources()).toEqual([]);
  expect(await context.fileStore.listFiles()).toEqual([]);
}

function crashPdfEngineOnce(): void {
  jest
    .spyOn(context.pdfEngine, 'withDocument')
    .mockRejectedValueOnce(new AppError('pdf-engine-crashed', 'The process was killed'));
}

describe('importSource', () => {
  it('stores an identical copy and its SHA-256', async () => {
    await importBytes(WALDEN);

    const [source] = getSources();
    expect(context.fileStore.readFile(source.filePath)).toEqual(WALDEN);
    expect(source.sha256).toBe(createHash('sha256').update(WALDEN).digest('hex'));
  });

  it('prefills the citation from the metadata', async () => {
    const result = await importBytes(WALDEN);

    expect(result).toMatchObject({
      sectionCount: 1,
      source: { kind: 'epub', status: 'extracted', citationLabel: 'Thoreau (1854), Walden' },
    });
  });

  it('detects a PDF whose name ends in .epub', async () => {
    const result = await importFile(createExternalFile('paper.epub', await createTextPdf(3)));

    expect(result).toMatchObject({ source: { kind: 'pdf', pageCount: 3 } });
  });

  it('reports the pages read', async () => {
    const pageCounts: number[] = [];

    await importBytes(await createTextPdf(10), {
      onProgress: ({ stage, completedCount }) => stage === 'reading-pdf' && pageCounts.push(completedCount),
    });

    expect(pageCounts).toEqual([8, 10]);
  });

  it('reads the external file in ranges of at most 1 MiB', async () => {
    const file = createExternalFile(
      'large.pdf',
      Buffer.concat([await createTextPdf(), Buffer.alloc(3e6, ' ')]),
    );
    const readRange = jest.spyOn(file, 'readRange');

    await importFile(file);

    expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBe(1_048_576);
  });

  it('stores the first page of a PDF as its JPEG cover', async () => {
    await importBytes(await createTextPdf());

    const cover = context.fileStore.readFile(String(getSources()[0].coverPath));
    expect([...cover.subarray(0, 2)]).toEqual([0xff, 0xd8]);
  });

  it('imports without a cover when storing it fails', async () => {
    const { moveFile } = context.fileStore;
    context.fileStore.moveFile = (sourcePath, targetPath) =>
      targetPath.includes('cover')
        ? Promise.reject(new Error('I/O error'))
        : moveFile(sourcePath, targetPath);

    const result = await importBytes(await createTextPdf());

    expect(result).toMatchObject({ source: { status: 'extracted', coverPath: null } });
  });

  it.each([
    ['file-empty', async () => new Uint8Array()],
    ['unsupported-file-type', async () => Buffer.from('Plain text')],
    ['unsupported-file-type', async () => createZip({ 'word/document.xml': '<w:document/>' })],
    ['zip-damaged', async () => WALDEN.subarray(0, 200)],
    ['pdf-damaged', async () => Buffer.from('%PDF-1.7\n')],
    ['pdf-no-text', () => createPdf({ pages: [[]] })],
    ['pdf-password-protected', () => createPdf({ pages: [['Text']], encryption: 'user-password' })],
    ['pdf-restricted', () => createPdf({ pages: [['Text']], encryption: 'owner-password' })],
  ])('rejects with %s and stores nothing', async (code, createBytes) => {
    await expect(importBytes(await createBytes())).rejects.toMatchObject({ code });

    await expectNothingStored();
  });

  it('rejects a file above 300 MB without reading it', async () => {
    const file = { ...createExternalFile('large.pdf', WALDEN), byteCount: 300_000_001, readRange: jest.fn() };

    await expect(importFile(file)).rejects.toMatchObject({ code: 'file-too-large' });

    expect(file.readRange).not.toHaveBeenCalled();
  });

  it('rejects a file that is shorter than its reported size', async () => {
    const file = { ...createExternalFile('walden.epub', WALDEN), byteCount: WALDEN.length + 1 };

    await expect(importFile(file)).rejects.toMatchObject({ code: 'file-unreadable' });

    await expectNothingStored();
  });

  it.each([
    ['the copy', WALDEN.length - 1],
    ['the content file', WALDEN.length + 1],
  ])('stores nothing when %s does not fit', async (_fileDescription, freeByteCount) => {
    context.fileStore.setFreeByteCount(freeByteCount);

    await expect(importBytes(WALDEN)).rejects.toMatchObject({ code: 'not-enough-space' });

    await expectNothingStored();
  });

  it.each(['copying', 'reading-pdf'])('stores nothing when cancelled while %s', async (abortStage) => {
    const controller = new AbortController();

    const result = importBytes(await createTextPdf(), {
      signal: controller.signal,
      onProgress: ({ stage }) => stage === abortStage && controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    await expectNothingStored();
  });

  it('is cancelled while the PDF engine does not respond', async () => {
    const controller = new AbortController();
    jest.spyOn(context.pdfEngine, 'withDocument').mockImplementation(() => {
      controller.abort();
      return new Promise(() => {});
    });

    const result = importBytes(await createTextPdf(), { signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    await expectNothingStored();
  });

  it('names the existing source for a duplicate and stores no second copy', async () => {
    await importBytes(WALDEN);
    const filesBefore = await context.fileStore.listFiles();

    const result = await importBytes(WALDEN);

    expect(result).toMatchObject({ outcome: 'duplicate', existingSource: { title: 'Walden' } });
    expect(await context.fileStore.listFiles()).toEqual(filesBefore);
  });

  it('gives an allowed duplicate the next label suffix', async () => {
    await importBytes(WALDEN);

    await importSource(context, { corpusId, file: createExternalFile('a', WALDEN), allowDuplicate: true });

    expect(getSources().map((source) => source.citationLabel)).toEqual([
      'Thoreau (1854), Walden',
      'Thoreau (1854a), Walden',
    ]);
  });

  it('imports a file that only another corpus has', async () => {
    await importBytes(WALDEN);
    corpusId = createCorpus(context, { title: 'Second' }).id;

    expect((await importBytes(WALDEN)).outcome).toBe('imported');
  });

  it('adds one source when the same file is imported twice at once', async () => {
    const results = await Promise.all([importBytes(WALDEN), importBytes(WALDEN)]);

    expect(results.map((result) => result.outcome)).toEqual(['imported', 'duplicate']);
  });

  it.each(['copying', 'reading-pdf'])(
    'stores nothing if the corpus is deleted while %s',
    async (deleteStage) => {
      const result = importBytes(await createTextPdf(), {
        onProgress: ({ stage }) => stage === deleteStage && void deleteCorpus(context, corpusId),
      });

      await expect(result).rejects.toMatchObject({ code: 'not-found' });
      await expectNothingStored();
    },
  );

  it('stores nothing if the source is deleted while it is read', async () => {
    const result = importBytes(await createTextPdf(), {
      onProgress: ({ stage }) => stage === 'reading-pdf' && void deleteSource(context, getSources()[0].id),
    });

    await expect(result).rejects.toMatchObject({ code: 'not-found' });
    await expectNothingStored();
  });

  it('keeps the source with the status error when the PDF engine crashes', async () => {
    crashPdfEngineOnce();

    await expect(importBytes(await createTextPdf())).rejects.toMatchObject({ code: 'pdf-engine-crashed' });

    expect(getSources()).toMatchObject([
      { status: 'error', errorMessage: expect.stringContaining('memory') },
    ]);
  });
});

describe('retryImport', () => {
  let failedSource: Source;

  beforeEach(async () => {
    crashPdfEngineOnce();
    await importBytes(await createTextPdf()).catch(() => {});
    [failedSource] = getSources();
  });

  it('reads the stored file and clears the error', async () => {
    const { source } = await retryImport(context, failedSource.id);

    expect(source).toMatchObject({ status: 'extracted', errorMessage: null, pageCount: 1 });
  });

  it('restores the earlier error when cancelled', async () => {
    const result = retryImport(context, failedSource.id, { signal: AbortSignal.abort() });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(getSources()).toEqual([failedSource]);
  });

  it('reads once when called twice at once', async () => {
    const results = await Promise.allSettled([
      retryImport(context, failedSource.id),
      retryImport(context, failedSource.id),
    ]);

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
    expect(getSources()[0].status).toBe('extracted');
  });
});
