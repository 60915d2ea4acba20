import type { AppDriver, InputFile } from '../../browser/app-driver';
import { createCorpus, embedCorpus } from '../../browser/flows';
import { stallPdfEngine } from '../../browser/pdf-engine-stall';
import { createDemoEpub, createSurveyPdf, HEDGEROW_EPUB, MARSH_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';

const LONG_TITLE =
  'Observations on the Natural History and Antiquities of the Lower Estuary, with Notes on Its Birds, Plants and Fisheries';

/** Starts and ends on Corpus Detail. */
async function importAndExtract(app: AppDriver, files: readonly InputFile[]): Promise<void> {
  await app.chooseFiles('Import', files);
  await app.press('Extract all with defaults');
  await app.press('Done');
}

export const CORPUS_DETAIL_SCENARIOS: Scenario[] = [
  {
    name: 'corpus-detail',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes', 'Natural history for the book');
      await capture('corpus-detail-empty', { isMainScreen: true });
      await importAndExtract(app, [MARSH_EPUB, await createSurveyPdf()]);
      await embedCorpus(app);
      await capture('corpus-detail-embedded');
      await importAndExtract(app, [
        HEDGEROW_EPUB,
        createDemoEpub('The Dune Walk', 'Coastal Survey Group', ['Sand']),
      ]);
      await capture('corpus-detail', { isMainScreen: true });
      await app.scrollBy(2000);
      await capture('corpus-detail-shares');

      await app.press('More actions for Hedgerows');
      await app.press('Delete');
      await capture('corpus-detail-delete-source');
      await app.press('Cancel');
      await app.press('Corpus menu');
      await capture('corpus-detail-menu');
      await app.press('Rename');
      await app.enterText('Title', '');
      await app.press('Save');
      await capture('corpus-detail-rename-error');
    },
  },
  {
    name: 'corpus-detail-long-content',
    async run(app, capture) {
      const titles = [
        LONG_TITLE,
        'رحلة إلى مصب النهر',
        '干潟の一年',
        'Reed Beds',
        'Oak and Thorn',
        'Tide Tables',
      ];
      await createCorpus(app, LONG_TITLE);
      await importAndExtract(
        app,
        titles.map((title) =>
          createDemoEpub(title, 'Estuary Field Club; Valley Naturalists; Coastal Survey Group', ['Notes']),
        ),
      );
      await capture('corpus-detail-long-titles', { isMainScreen: true });
      await app.press('Sort sources');
      await capture('corpus-detail-sort');
      await app.press('Import order');
      await app.press('Filter sources');
      await app.enterText('Title, author or status', 'heron');
      await app.scrollBy(150);
      await capture('corpus-detail-no-match');
      await app.press('Show all');
      await capture('corpus-detail-all-shares');
    },
  },
  {
    name: 'corpus-detail-interrupted-import',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await stallPdfEngine(app, 1);
      await app.chooseFiles('Import', [MARSH_EPUB, HEDGEROW_EPUB, await createSurveyPdf()]);
      await app.waitForText('Reading page 8 of 13');
      await capture('import-reading');
      await app.restart();
      await app.waitForText('Reading this file was interrupted.');
      await app.scrollBy(120);
      await capture('corpus-detail-source-error');
      await app.press(/^Retry/);
      await app.page.waitForURL(/\/extraction/);
    },
  },
];
