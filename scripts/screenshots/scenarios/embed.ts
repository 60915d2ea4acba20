import type { AppDriver } from '../../browser/app-driver';
import { addSources, createCorpus } from '../../browser/flows';
import { slowDownJobs } from '../../browser/job-slowdown';
import { createDemoEpub, HEDGEROW_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';

const CHAPTER_COUNT = 150;

async function setPageHidden({ page }: AppDriver, isHidden: boolean): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

export const EMBED_SCENARIOS: Scenario[] = [
  {
    name: 'embed',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      const headings = Array.from({ length: CHAPTER_COUNT }, (_, index) => `Walk ${index + 1}`);
      await addSources(app, [createDemoEpub('Three Years of Weekly Walks', 'Valley Naturalists', headings)]);
      await app.press('Embed');
      await app.waitForText(/chunks to embed$/);
      await capture('embed-idle');

      const restoreSpeed = await slowDownJobs(app);
      await app.press(/^Embed [\d,]+ chunks$/);
      await app.page
        .getByRole('progressbar', { name: 'Embedding', exact: true })
        .getByText(/^[2-9]\d%$/)
        .waitFor();
      await capture('embed-running', { isMainScreen: true });

      await setPageHidden(app, true);
      await restoreSpeed();
      await app.waitForText('Embedding paused');
      await capture('embed-paused');

      await app.press('Cancel');
      await setPageHidden(app, false);
      await app.waitForText('Embedding cancelled');
      await capture('embed-cancelled');

      await app.press(/^Embed [\d,]+ chunks$/);
      await app.waitForText('Everything is embedded');
      await capture('embed-finished', { isMainScreen: true });
    },
  },
  {
    name: 'embed-unavailable',
    expectedProblem: /ERR_FAILED/,
    async prepare({ page }) {
      await page.route(/encoder\.onnx/, (route) => route.abort());
    },
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await app.press('Embed');
      await app.waitForText('Nothing to embed yet');
      await capture('embed-no-chunks');

      await app.press('Go to sources');
      await addSources(app, [HEDGEROW_EPUB]);
      await app.press(/^Embed \d+ chunks$/);
      await app.waitForText('Embedding engine unavailable');
      await capture('embed-unavailable');
    },
  },
];
