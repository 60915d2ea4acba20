import type { AppDriver } from '../../browser/app-driver';
import { addSources, createCorpus, embedCorpus, exportCorpus, importDocument } from '../../browser/flows';
import { fillStorage, stallFileReads } from '../../browser/storage-faults';
import { HEDGEROW_EPUB, MARSH_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';

const LONG_TITLE =
  'Observations on the Tidal Creeks, Salt Marshes and Wading Birds of the Eastern Estuaries, with Notes on Their Management';

/** Starts and ends on Corpus Detail, with the marsh book extracted. Removes, reweights and adds chunks. */
export async function reviseCorpus(app: AppDriver): Promise<void> {
  await app.press('A Year on the Salt Marsh');
  await app.enterText('Year', '2022');
  await app.press('Save citation');
  await app.press('Increase weight of The Struggle for Ground');
  for (const weight of ['0.5×', '0×']) {
    await app.press('Decrease weight of The Shape of the Shore');
    await app.page.getByText(weight, { exact: true }).waitFor();
  }
  await app.goBack();
  await addSources(app, [HEDGEROW_EPUB]);
  await embedCorpus(app);
}

export const EXPORT_SCENARIOS: Scenario[] = [
  {
    name: 'export-blocked',
    async run(app, capture) {
      await createCorpus(app, LONG_TITLE);
      await app.press('Export');
      await app.waitForText('Nothing to export yet');
      await capture('export-blocked-no-sources');
      await app.press('Import a PDF or EPUB');

      await importDocument(app, HEDGEROW_EPUB);
      await app.getControl('Save').waitFor();
      await app.goBack();
      await app.press('Export');
      await app.waitForText('No chunks yet');
      await capture('export-blocked-no-chunks');
      await app.press('Go to sources');

      await addSources(app, [MARSH_EPUB]);
      await app.press('Export');
      await app.waitForText('Embed before you export');
      await capture('export-blocked-unembedded', { isMainScreen: true });
      await app.goBack();

      await app.press('More actions for Hedgerows');
      await app.press('Delete');
      await app.press('Delete source');
      await embedCorpus(app);
      await app.press('A Year on the Salt Marsh');
      await app.press('The Shape of the Shore');
      await app.press('Split before paragraph 3');
      await app.press('Save');
      await app.waitForText('Chunks saved');
      await app.page.getByRole('alert').waitFor({ state: 'hidden' });
      await app.goBack();
      await app.goBack();
      await app.press('Export');
      await app.waitForText('2 stale chunks must be embedded first.');
      await capture('export-blocked-stale');
      await app.goBack();

      await embedCorpus(app);
      await app.press('A Year on the Salt Marsh');
      await app.press('Source menu');
      await app.press('Set weight for the whole source');
      await app.press('Decrease weight');
      await app.press('Decrease weight');
      await app.press('Set weight to 0×');
      await app.goBack();
      await app.press('Export');
      await app.waitForText('No chunks are included');
      await capture('export-blocked-all-left-out');
    },
  },
  {
    name: 'export-version',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await addSources(app, [MARSH_EPUB]);
      await embedCorpus(app);
      await exportCorpus(app, 'First edition.');
      await reviseCorpus(app);
      await app.press('Export');
      await app.enterText(
        'Changelog',
        'Added Hedgerows. Raised the chapter on competition, cut the opening.',
      );
      await app.waitForText(/added$/);
      await capture('export-ready', { isMainScreen: true });

      await app.press('What changed since version 1');
      await app.waitForText('Source added');
      await capture('changes-next-export', { isMainScreen: true });
      await app.press(/A Year on the Salt Marsh$/);
      await app.waitForText('Show all');
      await capture('changes-source', { isMainScreen: true });
      await app.press('Reweighted', 'radio');
      await app.scrollBy(420);
      await capture('changes-source-reweighted');
      await app.goBack();
      await app.goBack();

      const freeStorage = await fillStorage(app);
      await app.press('Sign and export');
      await app.waitForText('Not enough space');
      await capture('export-out-of-space', { isMainScreen: true });
      await freeStorage();

      const resumeReads = await stallFileReads(app);
      await app.press('Sign and export');
      await app.waitForText('Saving the bundle');
      await capture('export-in-progress');
      await resumeReads();
      await app.waitForText('Version 2 exported');
      await capture('export-finished', { isMainScreen: true });
      await app.goBack();

      await app.page.evaluate(() => localStorage.removeItem('signing-key'));
      await app.press('Export');
      await app.waitForText('Your private key is missing');
      await capture('export-key-missing');
      await app.press('What changed since version 2');
      await app.waitForText('The text, weights and citations are the same in both.');
      await capture('changes-none');
    },
  },
];
