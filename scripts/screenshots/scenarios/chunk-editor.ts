import { addSources, createCorpus, embedCorpus, importDocument, saveExtraction } from '../../browser/flows';
import { slowDownJobs } from '../../browser/job-slowdown';
import { ARABIC_EPUB, HANDBOOK_EPUB } from '../curation-documents';
import type { Scenario } from '../scenario';

export const CHUNK_EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'chunk-editor',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await addSources(app, [HANDBOOK_EPUB]);
      await embedCorpus(app);
      await app.press(/^The Estuary Handbook/);
      await app.press('The Struggle for Ground');
      await app.getControl('Split before paragraph 2').waitFor();
      await capture('chunk-editor-unedited');
      await app.press('Split before paragraph 3');
      await capture('chunk-editor', { isMainScreen: true });

      const { mouse } = app.page;
      await mouse.move(320, 160);
      await mouse.down();
      await mouse.move(200, 160, { steps: 8 });
      await capture('chunk-editor-swipe');
      await mouse.up();
      await app.getControl('Restore chunk 1').waitFor();
      await capture('chunk-editor-excluded');
      await app.goBack();
      await capture('chunk-editor-unsaved');
      await app.press('Keep editing');

      await app.press('Restore chunk 1');
      await app.scrollBy(900);
      await app.press('Merge chunks 2 and 3');
      await app.press('Save');
      await app.waitForText('Chunks saved');
      await app.page.getByRole('alert').waitFor({ state: 'hidden' });
      await app.scrollBy(-3000);
      await capture('chunk-editor-stale-short-and-long');
      await app.press(/outside the target$/);
      await app.press(/outside the target$/);
      await capture('chunk-editor-jump');
      await app.scrollBy(9000);
      await capture('chunk-editor-section-end');
      await app.goBack();
      await app.scrollBy(900);
      await app.press('The Seasons');
      await capture('chunk-editor-empty-section');
    },
  },
  {
    name: 'chunk-editor-right-to-left',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await importDocument(app, ARABIC_EPUB);
      await saveExtraction(app);
      await app.press('هجرة الشتاء');
      await capture('chunk-editor-right-to-left');
    },
  },
  {
    name: 'chunk-range',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await addSources(app, [ARABIC_EPUB, HANDBOOK_EPUB]);
      await app.press('Corpus menu');
      await app.press(/^Chunk .*range/);
      await app.press('Decrease longest chunk');
      await capture('chunk-range');
      await app.press('Apply to all sources');
      await capture('chunk-range-confirmation');
      const restoreSpeed = await slowDownJobs(app);
      await app.press('Chunk again');
      await app.waitForText('50%');
      await capture('chunk-range-running');
      await app.press('Cancel');
      await restoreSpeed();
      await app.waitForText('Stopped before the end');
      await capture('chunk-range-cancelled');
    },
  },
];
