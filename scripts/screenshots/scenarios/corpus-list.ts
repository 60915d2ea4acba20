import { addSources, createCorpus, embedCorpus, exportCorpus } from '../../browser/flows';
import { createDemoEpub, createSurveyPdf, HEDGEROW_EPUB, MARSH_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';

const LONGEST_TITLE =
  'Observations on the tides, birds and plants of the eastern estuaries, with notes on their decline and on their recovery.';

export const CORPUS_LIST_SCENARIOS: Scenario[] = [
  {
    name: 'corpus-list-first-run',
    async run(app, capture) {
      await app.waitForText('No corpora yet');
      await capture('corpus-list-empty', { isMainScreen: true });
      await app.press('Open a file');
      await capture('corpus-list-open-menu');
      await app.press('Cancel');
      await app.press('Create');
      await capture('corpus-create');
      await app.page.getByRole('dialog').getByRole('button', { name: 'Create' }).click();
      await capture('corpus-create-error');
    },
  },
  {
    name: 'corpus-list-filled',
    async run(app, capture) {
      await createCorpus(app, 'Stoic Practice', 'Letters and handbooks');
      await app.goBack();
      await createCorpus(app, 'Spring Course', 'Readings for the field weeks');
      await addSources(app, [
        createDemoEpub('The Dune Walk', 'Coastal Survey Group', ['Sand']),
        HEDGEROW_EPUB,
      ]);
      await app.goBack();
      await createCorpus(app, 'Field Notes', 'Natural history for the book');
      await addSources(app, [MARSH_EPUB, await createSurveyPdf(), HEDGEROW_EPUB]);
      await embedCorpus(app);
      await exportCorpus(app);
      await app.goBack();
      await capture('corpus-list', { isMainScreen: true });
      await app.press('More actions for Field Notes');
      await capture('corpus-list-menu');
      await app.press('Rename');
      await capture('corpus-rename');
      await app.press('Cancel');
      await app.press('More actions for Field Notes');
      await app.press('Delete');
      await capture('corpus-delete');
    },
  },
  {
    name: 'corpus-list-long-titles',
    async run(app, capture) {
      for (const [title, description] of [
        ['海辺の自然誌', '干潟と渡り鳥についての観察記録'],
        ['ملاحظات ميدانية', 'تاريخ طبيعي للساحل وطيوره'],
        [LONGEST_TITLE, LONGEST_TITLE],
      ]) {
        await createCorpus(app, title, description);
        await app.goBack();
      }
      await capture('corpus-list-long-titles', { isMainScreen: true });
    },
  },
];
