import { createExternalFile, type FakeExternalFile } from '../../../test/fakes/fake-external-files';
import { createBook } from '../../../test/fixtures/book-fixture';
import { createTestContext, type TestContext } from '../../../test/fixtures/seed-corpus';
import { listSources } from '../../db/queries/source-rows';
import { chunks } from '../../db/schema/chunks';
import { createCorpus } from '../corpora/create-corpus';
import { saveExtraction } from '../extraction/save-extraction';
import { deleteSource } from '../sources/delete-source';
import { ImportQueue } from './import-queue';

let context: TestContext;
let corpusId: string;
let queue: ImportQueue;

beforeEach(async () => {
  context = await createTestContext();
  corpusId = createCorpus(context, { title: 'Field Notes' }).id;
  queue = new ImportQueue(context, corpusId, () => {});
});

function createBookFile(title: string): FakeExternalFile {
  return createExternalFile(`${title}.epub`, createBook(title));
}

function createTextFile(): FakeExternalFile {
  return createExternalFile('notes.txt', Buffer.from('Plain text'));
}

function getItemStatuses(): string[] {
  return queue.getSnapshot().items.map((item) => item.state.status);
}

function getSourceStatuses(): string[] {
  return listSources(context.database, corpusId).map((source) => source.status);
}

function cancelAtStatuses(...statuses: string[]): void {
  const unsubscribe = queue.subscribe(() => {
    if (getItemStatuses().join() !== statuses.join()) return;
    unsubscribe();
    queue.cancel();
  });
}

describe('importing', () => {
  it('continues after a rejected file', async () => {
    await queue.importFiles([createTextFile(), createBookFile('Walden')]);

    expect(getItemStatuses()).toEqual(['failed', 'imported']);
  });

  it('releases imported and rejected files', async () => {
    const files = [createTextFile(), createBookFile('Walden')];

    await queue.importFiles(files);

    expect(files.map((file) => file.isReleased())).toEqual([true, true]);
  });

  it('holds one wake lock until the last file is done', async () => {
    const importing = queue.importFiles([createBookFile('Walden'), createBookFile('Selborne')]);
    const lockCountWhileImporting = context.keepAwake.getWakeLockCount();
    await importing;

    expect([lockCountWhileImporting, context.keepAwake.getWakeLockCount()]).toEqual([1, 0]);
  });

  it('keeps finished files and cancels the rest', async () => {
    cancelAtStatuses('imported', 'importing', 'waiting');

    await queue.importFiles(['Walden', 'Selborne', 'Beagle'].map(createBookFile));

    expect(getItemStatuses()).toEqual(['imported', 'cancelled', 'cancelled']);
    expect(getSourceStatuses()).toEqual(['extracted']);
  });

  it('releases waiting files when cleared', async () => {
    const files = ['Walden', 'Selborne'].map(createBookFile);

    const importing = queue.importFiles(files);
    queue.clear();
    await importing;

    expect(files.map((file) => file.isReleased())).toEqual([true, true]);
  });

  it('keeps the file of a duplicate until it is cleared', async () => {
    const duplicateFile = createBookFile('Walden');
    await queue.importFiles([createBookFile('Walden'), duplicateFile]);
    const wasReleased = duplicateFile.isReleased();

    queue.clear();

    expect([wasReleased, duplicateFile.isReleased()]).toEqual([false, true]);
  });

  it('adds a duplicate once after two requests', async () => {
    await queue.importFiles([createBookFile('Walden'), createBookFile('Walden')]);
    const itemId = queue.getSnapshot().items[1].id;

    await Promise.all([queue.addDuplicate(itemId), queue.addDuplicate(itemId)]);

    expect(getSourceStatuses()).toEqual(['extracted', 'extracted']);
  });
});

describe('extractAll', () => {
  beforeEach(() =>
    queue.importFiles([createBookFile('Walden'), createTextFile(), createBookFile('Selborne')]),
  );

  it('chunks every imported file', async () => {
    await queue.extractAll({ excludeNoise: false });

    expect(getSourceStatuses()).toEqual(['chunked', 'chunked']);
  });

  it('leaves the chunks of a saved Extraction unchanged', async () => {
    await saveExtraction(context, { sourceId: listSources(context.database, corpusId)[0].id });
    const savedChunk = context.database.select().from(chunks).get();

    await queue.extractAll({ excludeNoise: false });

    expect(context.database.select().from(chunks).get()).toEqual(savedChunk);
  });

  it('continues after a source that was deleted', async () => {
    await deleteSource(context, listSources(context.database, corpusId)[0].id);

    await queue.extractAll({ excludeNoise: false });

    expect(getItemStatuses()).toEqual(['extraction-failed', 'failed', 'imported']);
    expect(getSourceStatuses()).toEqual(['chunked']);
  });

  it('returns a cancelled item to imported', async () => {
    cancelAtStatuses('imported', 'failed', 'extracting');

    await queue.extractAll({ excludeNoise: false });

    expect(getItemStatuses()).toEqual(['imported', 'failed', 'imported']);
    expect(getSourceStatuses()).toEqual(['chunked', 'extracted']);
  });
});
