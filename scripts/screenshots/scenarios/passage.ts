import type { Route } from 'playwright-core';
import { replaceStoredFile } from '../../browser/storage-faults';
import { createSurveyPdf } from '../demo-documents';
import type { Scenario } from '../scenario';
import { openBestResult, openSearchTest, searchFor } from '../search-flows';

export const PASSAGE_SCENARIOS: Scenario[] = [
  {
    name: 'passage',
    async run(app, capture) {
      await openSearchTest(app, [await createSurveyPdf()]);
      await searchFor(app, 'which species tolerates salt');
      await openBestResult(app);
      await capture('passage', { isMainScreen: true });

      // After a reload the PDF engine starts again, and waits for its held WebAssembly file.
      const wasmRequest = new Promise<Route>((resolve) => void app.page.route(/pdfium\.wasm/, resolve));
      await app.restart();
      await app.press('Original page', 'radio');
      await app.waitForText('Opening the page');
      await capture('passage-page-loading');

      await (await wasmRequest).continue();
      await app.getControl('Zoom in').waitFor();
      await capture('passage-page', { isMainScreen: true });

      await app.press('Zoom in');
      await capture('passage-page-zoomed');

      await app.press('Text', 'radio');
      await app.press('Exclude chunk');
      await app.getControl('Restore chunk').waitFor();
      await app.scrollBy(5_000);
      await capture('passage-excluded');

      await replaceStoredFile(app, 'original.pdf', null);
      await app.press('Original page', 'radio');
      await app.waitForText('This page could not be shown');
      await capture('passage-page-missing');
    },
  },
];
