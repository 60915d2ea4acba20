import { createBook } from '../../../test/fixtures/book-fixture';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { countCorpusChunks } from '../../db/queries/chunk-counts';
import type { Source } from '../../db/schema/sources';
import type { SourceContent } from '../../domain/import/source-content';
import { createCheckpoint } from '../jobs/job';
import { deleteSource } from './delete-source';
import { loadSourceContent } from './load-source-content';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function importDocument(document: Uint8Array): Promise<Source> {
  return (await seedCorpus(context, { documents: [document], stage: 'imported' })).sources[0];
}

function loadContent(source: Source): Promise<SourceContent> {
  return loadSourceContent(context, source, createCheckpoint());
}

function getContentPath(source: Source): string {
  return source.filePath.replace(/original\.\w+$/, 'content.jsonl');
}

describe('loadSourceContent', () => {
  it('opens no file after an import', async () => {
    const source = await importDocument(createBook('Walden'));
    const openFile = jest.spyOn(context.fileStore, 'openFile');

    await loadContent(source);

    expect(openFile).not.toHaveBeenCalled();
  });

  it.each([
    ['a PDF', () => createPdf({ pages: [[createProse(60)], [createProse(60, 2)]] })],
    [
      'an EPUB whose multibyte text spans slices',
      async () => createBook('草枕', { Opening: '山路を登る。'.repeat(30_000) }),
    ],
  ])('reads the content of %s back without its original', async (_description, createDocument) => {
    const source = await importDocument(await createDocument());
    const importedContent = await loadContent(source);
    context.sourceContentCache.clear();
    await context.fileStore.deletePath(source.filePath);

    expect(await loadContent(source)).toEqual(importedContent);
  });

  it.each([
    ['empty', () => ''],
    ['truncated', (text: string) => text.slice(0, -10)],
    ['not JSON', (text: string) => `?${text}`],
    ['of another version', (text: string) => text.replace(/"version":\d+/, '"version":0')],
  ])('rebuilds a content file that is %s', async (_description, damageText) => {
    const source = await importDocument(createBook('Walden'));
    const path = getContentPath(source);
    const intactBytes = context.fileStore.readFile(path);
    context.fileStore.writeFile(path, Buffer.from(damageText(Buffer.from(intactBytes).toString())));
    context.sourceContentCache.clear();

    await loadContent(source);

    expect(context.fileStore.readFile(path)).toEqual(intactBytes);
  });

  it('rejects with file-missing when both files are gone', async () => {
    const source = await importDocument(createBook('Walden'));
    context.sourceContentCache.clear();
    await context.fileStore.deletePath('corpora');

    await expect(loadContent(source)).rejects.toMatchObject({ code: 'file-missing' });
  });
});

describe('deleteSource', () => {
  it('deletes the files and chunks of that source only', async () => {
    const documents = [createBook('Walden'), createBook('Selborne')];
    const { corpus, sources } = await seedCorpus(context, { documents, stage: 'embedded' });

    await deleteSource(context, sources[0].id);

    const paths = (await context.fileStore.listFiles()).map((file) => file.path);
    expect(paths).toEqual([sources[1].filePath, getContentPath(sources[1])]);
    expect(countCorpusChunks(context.database, corpus.id).total).toBe(1);
  });

  it('removes the text from the content cache', async () => {
    const source = await importDocument(createBook('Walden'));

    await deleteSource(context, source.id);

    expect(context.sourceContentCache.get(source.id)).toBeNull();
  });

  it('accepts a second call for the same source', async () => {
    const source = await importDocument(createBook('Walden'));

    await Promise.all([deleteSource(context, source.id), deleteSource(context, source.id)]);

    expect(await context.fileStore.listFiles()).toEqual([]);
  });
});
