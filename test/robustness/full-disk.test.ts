import { createMemoryByteSource } from '../../src/domain/byte-source';
import { restoreBackup } from '../../src/use-cases/backup/restore-backup';
import { deleteCorpus } from '../../src/use-cases/corpora/delete-corpus';
import { listCorpusSummaries } from '../../src/use-cases/corpora/list-corpus-summaries';
import { embedCorpus } from '../../src/use-cases/embedding/embed-corpus';
import { saveExtraction } from '../../src/use-cases/extraction/save-extraction';
import { deleteSource } from '../../src/use-cases/sources/delete-source';
import { createBackupBytes } from '../fixtures/backup-fixture';
import { createEqualChapters } from '../fixtures/chapter-corpus';
import { createBook } from '../fixtures/book-fixture';
import { seedCorpus } from '../fixtures/seed-corpus';
import { createProse } from '../fixtures/text-fixture';
import { findViolations } from './invariants';
import { readLibraryRows } from './library-rows';
import { readLibraryState } from './library-state';
import { seedLibrary } from './seed-library';
import { TestDevice } from './test-device';

const LONG_BOOK = createBook('Rivers', createEqualChapters(20, createProse(300)));

async function launchWithLongBook(stage: 'imported' | 'chunked' | 'embedded') {
  const device = new TestDevice();
  const { context } = await device.launchApp();
  const { corpus, sources } = await seedCorpus(context, { documents: [LONG_BOOK], stage });
  return { device, context, corpusId: corpus.id, sourceId: sources[0].id };
}

/** SQLite then returns a real SQLITE_FULL for any write that needs another page. */
function limitPageCount({ sqlite }: TestDevice): void {
  sqlite.exec('VACUUM');
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`);
}

describe('a database that cannot grow', () => {
  it('refuses an extraction with not-enough-space', async () => {
    const { device, context, sourceId } = await launchWithLongBook('imported');
    const oldState = await readLibraryState(context);
    limitPageCount(device);

    await expect(saveExtraction(context, { sourceId })).rejects.toMatchObject({ code: 'not-enough-space' });

    expect(await readLibraryState(context)).toEqual(oldState);
  });

  it('stays valid after embedding has failed', async () => {
    const { device, context, corpusId } = await launchWithLongBook('chunked');
    limitPageCount(device);

    await expect(embedCorpus(context, corpusId)).rejects.toMatchObject({ code: 'not-enough-space' });

    expect(await findViolations((await device.launchApp()).context)).toEqual([]);
  });

  it('keeps nothing of a restore that does not fit', async () => {
    const { device, context, corpusId } = await launchWithLongBook('embedded');
    const backup = createMemoryByteSource(await createBackupBytes(context, corpusId));
    await deleteCorpus(context, corpusId);
    limitPageCount(device);

    await expect(restoreBackup(context, backup)).rejects.toMatchObject({ code: 'not-enough-space' });

    expect(readLibraryRows(context.database).corpora).toEqual([]);
  });

  it('lets the app start and delete a corpus', async () => {
    const { device, corpusId } = await launchWithLongBook('embedded');
    limitPageCount(device);
    const { context } = await device.launchApp();

    await deleteCorpus(context, corpusId);

    expect(readLibraryRows(context.database).corpora).toEqual([]);
  });
});

describe('a disk without a free byte', () => {
  it('lets the app delete a corpus, because deleting its files frees space', async () => {
    const device = new TestDevice();
    const { context, faults } = await device.launchApp();
    const { corpusId } = await seedLibrary(context);
    const { deletePath } = device.fileStore;
    jest.spyOn(device.fileStore, 'deletePath').mockImplementation((path) => {
      if (path.startsWith('corpora/')) faults.clearFault();
      return deletePath(path);
    });
    faults.scheduleFault('full-disk', 0);

    await deleteCorpus(context, corpusId);

    expect(listCorpusSummaries(context)).toEqual([]);
    expect(await findViolations(context)).toEqual([]);
  });

  it('leaves no deletion record that removes a source which is restored later', async () => {
    const device = new TestDevice();
    const { context, faults } = await device.launchApp();
    const { corpusId, pdfSourceId } = await seedLibrary(context);
    const backup = createMemoryByteSource(await createBackupBytes(context, corpusId));
    const deletion = deleteSource(context, pdfSourceId);
    faults.scheduleFault('full-disk', 0);
    await deletion;
    faults.clearFault();

    await deleteCorpus(context, corpusId);
    await restoreBackup(context, backup);

    expect(await findViolations((await device.launchApp()).context)).toEqual([]);
  });
});
