import { createCorpus, importDocument } from '../../browser/flows';
import { slowDownJobs } from '../../browser/job-slowdown';
import { createReportPdf, HANDBOOK_EPUB } from '../curation-documents';
import { createSurveyPdf } from '../demo-documents';
import type { Scenario } from '../scenario';

export const EXTRACTION_SCENARIOS: Scenario[] = [
  {
    name: 'extraction-pdf',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await importDocument(app, await createSurveyPdf());
      await app.waitForText(/sections · about/);
      await capture('extraction', { isMainScreen: true });
      await app.press('See the repeated lines');
      await capture('extraction-removed-headers');
      await app.press('Done');
      await app.enterText('First page', '40');
      await capture('extraction-invalid-page-range');
      await app.goBack();
      await capture('extraction-unsaved');
    },
  },
  {
    name: 'extraction-no-outline',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await importDocument(app, await createReportPdf());
      await app.waitForText(/sections · about/);
      await capture('extraction-no-outline');
      await app.press('Use detected headings', 'switch');
      await app.getControl('Summary', 'checkbox').waitFor();
      await app.scrollBy(400);
      await capture('extraction-detected-headings');
    },
  },
  {
    name: 'extraction-tree',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await importDocument(app, HANDBOOK_EPUB);
      await app.waitForText(/like noise/);
      await capture('extraction-noise-suggestion');
      await app.press(/^Uncheck \d/);
      await capture('extraction-deep-tree', { isMainScreen: true });
      await app.press('Checks to increase', 'checkbox');
      await app.press('Collapse all');
      await capture('extraction-collapsed');
      await app.enterText('Filter sections', 'glacier');
      await capture('extraction-filter-no-matches');
      await app.press('Show all sections');
      await app.press('Select all');
      await app.press('Select none');
      await capture('extraction-nothing-selected');
      await app.press('Select all');
      await slowDownJobs(app);
      await app.press('Save');
      await app.waitForText(/^[1-9]\d?%$/);
      await capture('extraction-saving');
    },
  },
];
