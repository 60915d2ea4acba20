import { AppDriver } from '../../scripts/browser/app-driver';
import { launchChromium } from '../../scripts/browser/chromium';
import { startDevServer } from '../../scripts/browser/dev-server';
import { addSources, createCorpus, embedCorpus, exportCorpus } from '../../scripts/browser/flows';
import { createSurveyPdf, MARSH_EPUB } from '../../scripts/screenshots/demo-documents';
import { createMemoryByteSource } from '../../src/domain/byte-source';
import { openBundle } from '../../src/use-cases/verify/open-bundle';
import { createTestContext } from '../fixtures/seed-corpus';

// Includes Metro's first build with an empty cache.
const SETUP_TIMEOUT_MS = 900_000;

describe('the dev entry, after importing a PDF and an EPUB, embedding, exporting and reloading', () => {
  let server;
  let browser;
  let app;
  let bundleFile;
  let corpusUrl;

  beforeAll(async () => {
    server = await startDevServer();
    browser = await launchChromium();
    app = await AppDriver.create(browser, server.url);
    await app.page.goto('/');
    await createCorpus(app, 'Field Notes');
    corpusUrl = app.page.url();
    await addSources(app, [await createSurveyPdf(), MARSH_EPUB]);
    await embedCorpus(app);
    bundleFile = await exportCorpus(app, 'First edition.');
    await app.waitUntilSaved();
  }, SETUP_TIMEOUT_MS);

  beforeEach(() => app.page.goto(corpusUrl));

  afterAll(async () => {
    await browser?.close();
    server?.stop();
  });

  it('has shared a bundle that verifies', async () => {
    const bundle = await openBundle(await createTestContext(), createMemoryByteSource(bundleFile.bytes));

    expect(bundle.sources.map(({ title }) => title)).toEqual([
      'Wading Birds of the Estuary',
      'A Year on the Salt Marsh',
    ]);
  });

  it('finds a passage', async () => {
    await app.press('Search Test');
    await app.enterText('Search', 'bats hunting over water at night');

    await expect(app.waitForText('crossed all night by hunting bats')).resolves.toBeUndefined();
  });

  it('lists the export as verified', async () => {
    await app.press('History');

    await expect(app.waitForText(/^Verified$/)).resolves.toBeUndefined();
  });

  it('has logged no error and requested no other origin', () => {
    expect(app.problems).toEqual([]);
  });
});
