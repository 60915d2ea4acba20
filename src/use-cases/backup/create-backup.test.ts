import { unzipSync } from 'fflate';
import { createBackupBytes } from '../../../test/fixtures/backup-fixture';
import { seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createTestContext, type TestContext } from '../../../test/fixtures/seed-corpus';
import { getCorpus, getSource } from '../../db/queries/records';
import { deleteCorpus } from '../corpora/delete-corpus';
import { exportCorpus } from '../export/export-corpus';
import { saveBackupFile, shareBackupFile } from './backup-file';
import { createBackup } from './create-backup';

async function listTemporaryPaths({ fileStore }: TestContext): Promise<string[]> {
  return (await fileStore.listFiles())
    .map(({ path }) => path)
    .filter((path) => path.startsWith('temporary/'));
}

describe('createBackup', () => {
  let context: TestContext;
  beforeEach(async () => {
    context = await createTestContext();
  });

  it('writes the documented entries', async () => {
    const { corpusId, sourceId } = await seedChapters(context);
    await exportCorpus(context, { corpusId });

    expect(Object.keys(unzipSync(await createBackupBytes(context, corpusId)))).toEqual([
      `sources/${sourceId}/original.epub`,
      `sources/${sourceId}/content.jsonl`,
      'exports/1/bundle.corpus',
      'exports/1/sources.jsonl',
      'manifest.json',
    ]);
  });

  it('leaves out the private key', async () => {
    const { corpusId } = await seedChapters(context);
    await exportCorpus(context, { corpusId });
    const [secret] = context.secretStore.secrets.values();
    const encodedPrivateKey = /MC4CAQAw[\w+/]+/.exec(secret)?.[0];

    const backup = Buffer.from(await createBackupBytes(context, corpusId)).toString('latin1');

    expect(encodedPrivateKey).toHaveLength(64);
    expect(backup).not.toContain(encodedPrivateKey);
  });

  it('counts a missing original and backs up the rest', async () => {
    const { corpusId, sourceId } = await seedChapters(context);
    await context.fileStore.deletePath(getSource(context.database, sourceId).filePath);

    expect(await createBackup(context, corpusId)).toMatchObject({ missingFileCount: 1 });
  });

  it('fails and leaves no file if the corpus is edited meanwhile', async () => {
    const { corpusId, setWeight } = await seedChapters(context);

    const backup = createBackup(context, corpusId, { onProgress: () => setWeight('Oaks', 2) });

    await expect(backup).rejects.toMatchObject({ code: 'corpus-changed' });
    expect(await listTemporaryPaths(context)).toEqual([]);
  });

  it('leaves no file when it is cancelled', async () => {
    const { corpusId } = await seedChapters(context);
    const controller = new AbortController();

    const backup = createBackup(context, corpusId, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(backup).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listTemporaryPaths(context)).toEqual([]);
  });

  it('leaves no file behind when the corpus is deleted', async () => {
    const { corpusId } = await seedChapters(context);
    await shareBackupFile(context, await createBackup(context, corpusId));

    await deleteCorpus(context, corpusId);

    expect(await context.fileStore.listFiles()).toEqual([]);
  });
});

describe('saveBackupFile', () => {
  it('records the time of the backup without editing the corpus', async () => {
    const context = await createTestContext();
    const { corpusId } = await seedChapters(context);
    const corpus = getCorpus(context.database, corpusId);
    const backup = await createBackup(context, corpusId);

    await saveBackupFile(context, backup);

    expect(getCorpus(context.database, corpusId)).toEqual({ ...corpus, lastBackupAt: backup.createdAt });
  });

  it('records nothing if the user cancels', async () => {
    const context = await createTestContext();
    const { corpusId } = await seedChapters(context);
    context.shareSheet.cancelNextSave();

    await saveBackupFile(context, await createBackup(context, corpusId));

    expect(getCorpus(context.database, corpusId).lastBackupAt).toBeNull();
  });
});
