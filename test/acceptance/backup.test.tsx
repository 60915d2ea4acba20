import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { strFromU8, strToU8 } from 'fflate';
import { getSource } from '../../src/db/queries/records';
import { listCorpusSummaries } from '../../src/use-cases/corpora/list-corpus-summaries';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { shareExport } from '../../src/use-cases/export/share-export';
import { createExternalFile } from '../fakes/fake-external-files';
import { createHashedEmbedder } from '../fakes/hashed-embedder';
import { createBackupBytes, editBackupEntries, editBackupManifest } from '../fixtures/backup-fixture';
import { seedChapters } from '../fixtures/chapter-corpus';
import { createTestContext, type TestContext } from '../fixtures/seed-corpus';
import { flushUpdates, pressControl, renderApp } from '../support/render-app';

let oldPhone: TestContext;
let newPhone: TestContext;
let corpusId: string;
let sourceId: string;

beforeEach(async () => {
  oldPhone = await createTestContext();
  newPhone = await createTestContext();
  const corpus = await seedChapters(oldPhone);
  corpus.setWeight('Otters', 2);
  ({ corpusId, sourceId } = corpus);
});

async function exportBundle(phone: TestContext): Promise<Uint8Array> {
  await shareExport(phone, (await exportCorpus(phone, { corpusId })).id);
  return phone.shareSheet.sharedFiles[phone.shareSheet.sharedFiles.length - 1].bytes;
}

async function openBackupScreen(): Promise<void> {
  await renderApp(oldPhone, `/corpus/${corpusId}`);
  await pressControl(/^Not backed up yet/);
}

async function restoreThroughScreen(phone: TestContext, bytes: Uint8Array): Promise<void> {
  phone.documentPicker.queueFiles(createExternalFile('backup.zip', bytes));
  await renderApp(phone, '/');
  await pressControl('Open a file');
  await pressControl(/^Restore a backup/);
  await pressControl('Choose a backup');
}

async function exportThroughScreen(phone: TestContext): Promise<{ corpus: object; chunks: object[] }> {
  await pressControl('Open corpus');
  await pressControl('Export');
  await pressControl('Sign and export');
  await waitFor(() => expect(phone.shareSheet.sharedFiles).toHaveLength(1));
  return JSON.parse(strFromU8(phone.shareSheet.sharedFiles[0].bytes));
}

/** Suspends a job at its free space check until the returned function is called. */
function suspendFreeSpaceCheck(phone: TestContext): () => Promise<void> {
  let resolveCall = (_byteCount: number): void => {};
  jest
    .spyOn(phone.fileStore, 'getFreeByteCount')
    .mockReturnValue(new Promise((resolve) => (resolveCall = resolve)));
  return () => act(async () => resolveCall(Number.MAX_SAFE_INTEGER));
}

async function listBackupFiles(): Promise<object[]> {
  return (await oldPhone.fileStore.listFiles()).filter(({ path }) => path.endsWith('.zip'));
}

describe('Back up', () => {
  it('says that the file contains the original documents before it is shared', async () => {
    await openBackupScreen();

    await pressControl('Make backup');

    expect(await screen.findByText('This file contains your original documents')).toBeOnTheScreen();
    expect(oldPhone.shareSheet.sharedFiles).toEqual([]);
  });

  it('shares a ZIP file named after the corpus', async () => {
    await openBackupScreen();
    await pressControl('Make backup');

    await pressControl('Share');

    expect(oldPhone.shareSheet.sharedFiles).toMatchObject([
      { mimeType: 'application/zip', path: expect.stringMatching(/\/Field Notes backup [\d -]+\.zip$/) },
    ]);
  });

  it('shows the last backup on Corpus Detail after a save', async () => {
    await openBackupScreen();
    await pressControl('Make backup');

    await pressControl('Save to a folder');
    await pressControl('Done');

    expect(await screen.findByRole('button', { name: /^Last backup today/ })).toBeOnTheScreen();
  });

  it('deletes its own copy of the file when the screen closes', async () => {
    await openBackupScreen();
    await pressControl('Make backup');
    await pressControl('Save to a folder');

    await pressControl('Done');

    await waitFor(async () => expect(await listBackupFiles()).toEqual([]));
  });

  it('keeps a shared file for the receiving app when the screen closes', async () => {
    await openBackupScreen();
    await pressControl('Make backup');
    await pressControl('Share');

    act(() => router.back());
    await flushUpdates();

    expect(await listBackupFiles()).toHaveLength(1);
  });

  it('can be cancelled', async () => {
    await openBackupScreen();
    const resumeJob = suspendFreeSpaceCheck(oldPhone);
    await pressControl('Make backup');

    await pressControl('Cancel');
    await resumeJob();

    expect(await screen.findByRole('button', { name: 'Make backup' })).toBeOnTheScreen();
    expect(await listBackupFiles()).toEqual([]);
  });

  it('says when there is not enough space', async () => {
    await openBackupScreen();
    oldPhone.fileStore.setFreeByteCount(10);

    await pressControl('Make backup');

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  });

  it('says when an original could not be included', async () => {
    await oldPhone.fileStore.deletePath(getSource(oldPhone.database, sourceId).filePath);
    await openBackupScreen();

    await pressControl('Make backup');

    expect(await screen.findByText('1 file could not be included')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('continues the chain with identical chunks on another phone', async () => {
    const firstBundle = await exportBundle(oldPhone);
    await openBackupScreen();
    await pressControl('Make backup');
    await pressControl('Save to a folder');
    screen.unmount();

    await restoreThroughScreen(newPhone, oldPhone.shareSheet.savedFiles[0].bytes);
    const nextBundle = await exportThroughScreen(newPhone);

    expect(nextBundle.chunks).toEqual(JSON.parse(strFromU8(firstBundle)).chunks);
    expect(nextBundle.corpus).toMatchObject({
      version: 2,
      previousSha256: oldPhone.crypto.computeSha256(firstBundle),
    });
  });

  it('continues after a bundle that was exported later than the backup', async () => {
    await exportBundle(oldPhone);
    const backup = await createBackupBytes(oldPhone, corpusId);
    const laterBundle = await exportBundle(oldPhone);
    await restoreThroughScreen(newPhone, backup);
    newPhone.documentPicker.queueFiles(createExternalFile('v2.corpus', laterBundle));

    await pressControl('Add later versions');
    await screen.findByText('The next export is version 3');
    const nextBundle = await exportThroughScreen(newPhone);

    expect(nextBundle.corpus).toMatchObject({
      version: 3,
      previousSha256: oldPhone.crypto.computeSha256(laterBundle),
    });
  });

  it.each<[string, RegExp, (backup: Uint8Array) => Uint8Array]>([
    ['a truncated backup', /damaged or incomplete/, (backup) => backup.slice(0, backup.length >> 1)],
    [
      'a newer format version',
      /newer version of this app/,
      (backup) =>
        editBackupManifest(backup, (manifest) => Object.assign(manifest, { format: 'corpus-backup/2' })),
    ],
    [
      'an entry named "../x"',
      /unsafe name/,
      (backup) => editBackupEntries(backup, (entries) => (entries['../x'] = strToU8('x'))),
    ],
    ['another kind of file', /not a backup/, () => strToU8('%PDF-1.7')],
  ])('refuses %s with nothing changed', async (_name, message, alterBackup) => {
    await restoreThroughScreen(newPhone, alterBackup(await createBackupBytes(oldPhone, corpusId)));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(listCorpusSummaries(newPhone)).toEqual([]);
    expect(await newPhone.fileStore.listFiles()).toEqual([]);
  });

  it('refuses a corpus that is already on the phone, and links to it', async () => {
    await restoreThroughScreen(oldPhone, await createBackupBytes(oldPhone, corpusId));
    await screen.findByText('Already here');

    await pressControl(/^Field Notes/);

    expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const resumeJob = suspendFreeSpaceCheck(newPhone);
    await restoreThroughScreen(newPhone, await createBackupBytes(oldPhone, corpusId));

    await pressControl('Cancel');
    await resumeJob();

    expect(await screen.findByText('Restore cancelled')).toBeOnTheScreen();
    expect(listCorpusSummaries(newPhone)).toEqual([]);
  });

  it('says when there is not enough space', async () => {
    newPhone.fileStore.setFreeByteCount(10);

    await restoreThroughScreen(newPhone, await createBackupBytes(oldPhone, corpusId));

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  });

  it('says how many chunks another model revision must embed again', async () => {
    const phone = await createTestContext({ embedder: createHashedEmbedder('next-revision') });

    await restoreThroughScreen(phone, await createBackupBytes(oldPhone, corpusId));

    expect(await screen.findByText('3 chunks to embed again')).toBeOnTheScreen();
  });
});
