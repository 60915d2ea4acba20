import { readFileSync } from 'node:fs';
import type { AppDriver, InputFile } from '../../browser/app-driver';
import { addSources, createCorpus, embedCorpus } from '../../browser/flows';
import { HEDGEROW_EPUB, MARSH_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';
import { openBestResult, openSearchTest, searchFor } from '../search-flows';

function readSampleGuide(): InputFile {
  return { name: 'curating-guide.epub', bytes: readFileSync('assets/sample/curating-guide.epub') };
}

/** From Search Test to the Passage of the best result, which is saved as a check. */
async function saveCheck(app: AppDriver, query: string): Promise<void> {
  await searchFor(app, query);
  await openBestResult(app);
  await app.press('Save as check');
  await app.getControl('Remove saved check').waitFor();
}

export const SEARCH_SCENARIOS: Scenario[] = [
  {
    name: 'search',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await addSources(app, [readSampleGuide()]);
      await app.press('Search Test');
      await app.waitForText('Embed chunks first');
      await capture('search-before-embedding');

      await app.goBack();
      await embedCorpus(app);
      await app.press('Search Test');
      await app.waitForText('Search like a reader');
      await capture('search-idle');

      await app.enterText('Search', '🦦 ?');
      await app.waitForText('No results');
      await capture('search-no-results');

      await searchFor(app, 'how do weights change results');
      await openBestResult(app);
      await app.press('Increase section weight');
      await app.waitForText('1.5×');
      await app.goBack();
      await app.waitForText('Weight 1.5×');
      await capture('search-results', { isMainScreen: true });

      await app.goBack();
      await addSources(app, [HEDGEROW_EPUB]);
      await app.press('Search Test');
      await app.press('Meaning + words', 'radio');
      await searchFor(app, 'signing key');
      await capture('search-hybrid-partly-embedded');
    },
  },
  {
    name: 'search-checks',
    async run(app, capture) {
      await openSearchTest(app, [readSampleGuide(), MARSH_EPUB]);
      await app.press('Saved checks');
      await app.waitForText('No saved checks yet');
      await capture('checks-empty');

      await app.goBack();
      await saveCheck(app, 'where should a chunk end');
      await app.goBack();
      await saveCheck(app, 'why do so few seedlings survive');
      await app.goBack();
      await saveCheck(app, 'who signed this version');
      await app.press('Exclude chunk');
      await app.getControl('Restore chunk').waitFor();
      await app.goBack();
      await app.waitForText('2 of 3 checks pass');
      await app.page.getByText('Check saved').waitFor({ state: 'hidden' });
      await capture('search-check-dropped');

      await app.press('Saved checks');
      await app.waitForText('Its chunk is excluded.');
      await capture('checks', { isMainScreen: true });
    },
  },
];
