import type { AppDriver } from '../../browser/app-driver';
import { addSources, createCorpus, embedCorpus, importDocument } from '../../browser/flows';
import { stallPdfEngine } from '../../browser/pdf-engine-stall';
import { HANDBOOK_EPUB } from '../curation-documents';
import { createSurveyPdf, HEDGEROW_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';

async function openHandbook(app: AppDriver): Promise<void> {
  await createCorpus(app, 'Field Notes');
  await addSources(app, [HEDGEROW_EPUB, HANDBOOK_EPUB]);
  await embedCorpus(app);
  await app.press(/^The Estuary Handbook/);
}

/** Corpus Detail has no link to a failed source, so its id comes from the name of its directory. */
function findOnlySourceId({ page }: AppDriver): Promise<string> {
  return page.evaluate(async () => {
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const entry of directory.values()) {
        if (directory.name === 'sources') return entry.name;
        if (entry.kind === 'directory') directories.push(entry);
      }
    }
    throw new Error('The file store has no source directory');
  });
}

export const SOURCE_DETAIL_SCENARIOS: Scenario[] = [
  {
    name: 'source-detail',
    async run(app, capture) {
      await openHandbook(app);
      await app.press('Introduction');
      await app.press('Split before paragraph 3');
      await app.press('Exclude chunk 1');
      await app.press('Save');
      await app.goBack();
      await app.press('Decrease weight of Copyright');
      await app.press('Decrease weight of Copyright');
      for (const heading of ['The Struggle for Ground', 'The Struggle for Ground', 'Rates of increase']) {
        await app.press(`Increase weight of ${heading}`);
      }
      await app.page.getByRole('alert').waitFor({ state: 'hidden' });
      await app.scrollBy(-2000);
      await capture('source-detail', { isMainScreen: true });
      await app.scrollBy(390);
      await capture('source-detail-weights', { isMainScreen: true });
      await app.press('Re-extract');
      await capture('source-detail-re-extract');
      await app.press('Cancel');
      await app.press('Select');
      await app.press('Introduction', 'checkbox');
      await app.press('Rates of increase', 'checkbox');
      await capture('source-detail-selection');
      await app.press('Set weight');
      await app.press('Increase weight');
      await capture('source-detail-set-weight');
      await app.press(/^Set weight to/);
      await app.press('Source menu');
      await capture('source-detail-menu');
      await app.press('Delete source');
      await capture('source-detail-delete');
    },
  },
  {
    name: 'source-detail-citation',
    async run(app, capture) {
      await openHandbook(app);
      await app.enterText('Label', 'Valley Naturalists (2021), Hedgerows');
      await capture('source-detail-label-clash');
      await app.press('Reset the edited label');
      await app.enterText('Title', '');
      await app.enterText('Year', '20211');
      await capture('source-detail-form-errors');
    },
  },
  {
    name: 'source-detail-not-extracted',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await importDocument(app, HANDBOOK_EPUB);
      await app.restart(app.page.url().replace('/extraction', ''));
      await app.waitForText('Not extracted yet');
      await capture('source-detail-not-extracted');
    },
  },
  {
    name: 'source-detail-error',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await stallPdfEngine(app, 1);
      await app.chooseFiles('Import', [await createSurveyPdf()]);
      await app.waitForText(/^Reading page/);
      await app.restart(`/source/${await findOnlySourceId(app)}`);
      await app.getControl('Retry').waitFor();
      await capture('source-detail-error');
    },
  },
];
