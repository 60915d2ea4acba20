import { getSource } from '../../src/db/queries/records';
import { createMemoryByteSource } from '../../src/domain/byte-source';
import { createBackup } from '../../src/use-cases/backup/create-backup';
import { restoreBackup } from '../../src/use-cases/backup/restore-backup';
import { updateCitation } from '../../src/use-cases/citation/update-citation';
import { deleteCorpus } from '../../src/use-cases/corpora/delete-corpus';
import { retryImport } from '../../src/use-cases/import/retry-import';
import { createBackupBytes } from '../fixtures/backup-fixture';
import { createTestContext } from '../fixtures/seed-corpus';
import { findViolations } from './invariants';
import { readLibraryRows } from './library-rows';
import { addUnreadSource, seedLibrary } from './seed-library';

async function createSeededContext() {
  const context = await createTestContext();
  return { context, ...(await seedLibrary(context)) };
}

it('keeps a citation that was typed while the file was being read', async () => {
  const { context, corpusId } = await createSeededContext();
  const sourceId = await addUnreadSource(context, corpusId);

  const reading = retryImport(context, sourceId);
  updateCitation(context, sourceId, {
    title: 'Diary',
    authors: 'Ann Lee',
    year: '',
    publisher: '',
    customLabel: '',
  });
  await reading;

  expect(getSource(context.database, sourceId).citationLabel).toBe('Ann Lee (n.d.), Diary');
});

it('keeps no backup of a corpus that is deleted while the backup is being moved', async () => {
  const { context, corpusId } = await createSeededContext();
  const { moveFile } = context.fileStore;
  jest.spyOn(context.fileStore, 'moveFile').mockImplementation(async (sourcePath, targetPath) => {
    await deleteCorpus(context, corpusId);
    await moveFile(sourcePath, targetPath);
  });

  await expect(createBackup(context, corpusId)).rejects.toMatchObject({ code: 'not-found' });

  expect(await context.fileStore.listFiles()).toEqual([]);
});

it('restores a corpus whose deletion is still running', async () => {
  const { context, corpusId } = await createSeededContext();
  const backup = createMemoryByteSource(await createBackupBytes(context, corpusId));

  await Promise.all([deleteCorpus(context, corpusId), restoreBackup(context, backup)]);

  expect(readLibraryRows(context.database).sources).toHaveLength(2);
  expect(await findViolations(context)).toEqual([]);
});
