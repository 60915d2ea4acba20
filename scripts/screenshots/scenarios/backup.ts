import type { AppDriver, InputFile } from '../../browser/app-driver';
import { addSources, createCorpus, embedCorpus, exportCorpus } from '../../browser/flows';
import { slowDownJobs } from '../../browser/job-slowdown';
import { fillStorage } from '../../browser/storage-faults';
import { HEDGEROW_EPUB, MARSH_EPUB } from '../demo-documents';
import type { Capture, Scenario } from '../scenario';

/** Starts on Corpus Detail and ends on Corpus List. Returns the saved backup. */
async function captureBackup(app: AppDriver, capture: Capture): Promise<InputFile> {
  await app.press(/^Not backed up yet/);
  await app.waitForText('Keep a copy');
  await capture('backup-start', { isMainScreen: true });

  const freeStorage = await fillStorage(app);
  await app.press('Make backup');
  await app.waitForText('Not enough space');
  await capture('backup-out-of-space');
  await freeStorage();

  const restoreSpeed = await slowDownJobs(app);
  await app.press('Try again');
  await app.waitForText(/^[1-9]\d?%$/);
  await capture('backup-in-progress');
  await restoreSpeed();
  await app.waitForText('Ready to save');
  await capture('backup-ready', { isMainScreen: true });

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Save to a folder')]);
  const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
  await app.waitForText('Backup saved');
  await capture('backup-saved');
  await app.press('Done');
  await app.goBack();
  return { name: download.suggestedFilename(), bytes };
}

async function openRestoreScreen(app: AppDriver): Promise<void> {
  await app.press('Open a file');
  await app.press(/^Restore a backup/);
  await app.waitForText('Bring a corpus back');
}

/** Starts and ends on Corpus List. */
async function captureRefusals(app: AppDriver, capture: Capture, backup: InputFile): Promise<void> {
  await openRestoreScreen(app);
  await capture('restore-start');
  await app.chooseFiles('Choose a backup', [{ ...backup, bytes: backup.bytes.subarray(0, 5000) }]);
  await app.waitForText('Could not restore');
  await capture('restore-damaged');
  await app.chooseFiles('Choose another file', [backup]);
  await app.waitForText('Already here');
  await capture('restore-already-here');

  await app.press(/^Field Notes/);
  await app.press('Corpus menu');
  await app.press('Delete');
  await app.press('Delete corpus');
  await app.waitForText('No corpora yet');
}

async function captureRestore(app: AppDriver, capture: Capture, backup: InputFile): Promise<void> {
  await openRestoreScreen(app);
  const restoreSpeed = await slowDownJobs(app);
  await app.chooseFiles('Choose a backup', [backup]);
  await app.waitForText(/^[1-9]\d?%$/);
  await capture('restore-in-progress');
  await app.press('Cancel');
  await restoreSpeed();
  await app.waitForText('Restore cancelled');
  await capture('restore-cancelled');

  await app.chooseFiles('Choose a backup', [backup]);
  await app.waitForText('The next export is version 2');
  await capture('restore-finished', { isMainScreen: true });
}

export const BACKUP_SCENARIOS: Scenario[] = [
  {
    name: 'backup-and-restore',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await addSources(app, [MARSH_EPUB, HEDGEROW_EPUB]);
      await embedCorpus(app);
      await exportCorpus(app, 'First edition.');
      const backup = await captureBackup(app, capture);
      await captureRefusals(app, capture, backup);
      await captureRestore(app, capture, backup);
    },
  },
];
