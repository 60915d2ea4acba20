import {
  createEpubFromMarkup,
  createXhtml,
  createZip,
  type EpubMarkupFixture,
} from '../../../test/fixtures/epub-fixture';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import type { InputFile } from '../../browser/app-driver';
import { dropFile } from '../../browser/drop-file';
import { addSources, createCorpus } from '../../browser/flows';
import { stallPdfEngine } from '../../browser/pdf-engine-stall';
import { fillStorage } from '../../browser/storage-faults';
import { createDemoEpub, createSurveyPdf, HEDGEROW_EPUB, MARSH_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';

async function createScannedPdf(): Promise<InputFile> {
  return { name: 'notebook-scan.pdf', bytes: await createPdf({ pages: [[]] }) };
}

async function createEncryptedPdf(
  name: string,
  encryption: 'user-password' | 'owner-password',
): Promise<InputFile> {
  return { name, bytes: await createPdf({ pages: [['Protected text']], encryption }) };
}

function createRejectedEpub(name: string, entries: EpubMarkupFixture['entries']): InputFile {
  return { name, bytes: createEpubFromMarkup({ bodies: { 'chapter.xhtml': '<p>Text</p>' }, entries }) };
}

export const IMPORT_SCENARIOS: Scenario[] = [
  {
    name: 'import-rejections',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes', 'Natural history for the book');
      await app.chooseFiles('Import', [await createScannedPdf()]);
      await app.waitForText('Nothing was imported');
      await capture('import-no-text');

      await app.chooseFiles('Choose another file', [
        { name: 'chapter-draft.docx', bytes: createZip({ 'word/document.xml': '<w:document/>' }) },
        await createEncryptedPdf('grant-report.pdf', 'user-password'),
        await createEncryptedPdf('journal-offprint.pdf', 'owner-password'),
        { name: 'half-downloaded.epub', bytes: MARSH_EPUB.bytes.subarray(0, 2000) },
        { name: 'empty.pdf', bytes: new Uint8Array() },
      ]);
      await app.waitForText('5 failed');
      await capture('import-rejections');

      await app.chooseFiles('Choose another file', [
        createRejectedEpub('shop-edition.epub', {
          'META-INF/encryption.xml': '<encryption><CipherReference URI="OEBPS/chapter.xhtml"/></encryption>',
        }),
        createRejectedEpub('picture-book.epub', {
          'OEBPS/chapter.xhtml': createXhtml('<img src="page.png"/>'),
        }),
        createRejectedEpub('preview.epub', { 'OEBPS/chapter.xhtml': null }),
        { name: 'half-downloaded.pdf', bytes: (await createSurveyPdf()).bytes.subarray(0, 500) },
      ]);
      await app.waitForText('4 failed');
      await capture('import-rejected-content');

      await fillStorage(app);
      await app.chooseFiles('Choose another file', [MARSH_EPUB]);
      await app.waitForText('Not enough space');
      await capture('import-out-of-space');
    },
  },
  {
    name: 'import-progress',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes', 'Natural history for the book');
      await addSources(app, [HEDGEROW_EPUB]);
      const duplicate = { ...HEDGEROW_EPUB, name: 'hedgerows-copy.epub' };
      await app.chooseFiles('Import', [duplicate]);
      await app.getControl('Add anyway').waitFor();
      await capture('import-duplicate');
      await app.press('Close');

      await stallPdfEngine(app, 2);
      await app.chooseFiles('Import', [
        MARSH_EPUB,
        duplicate,
        await createScannedPdf(),
        await createSurveyPdf(),
      ]);
      await app.waitForText('Reading page 8 of 13');
      await capture('import-progress', { isMainScreen: true });
      await app.getControl('Dismiss').click({ position: { x: 20, y: 20 } });
      await capture('import-stop-confirmation');
      await app.press('Keep going');
      await app.press('Cancel');
      await app.waitForText('1 cancelled');
      await capture('import-cancelled');
    },
  },
  {
    name: 'import-batch',
    async run(app, capture) {
      const reports = Array.from({ length: 24 }, (_, index) =>
        createDemoEpub(`Survey Report ${index + 1}`, 'Estuary Field Club', ['Findings']),
      );
      await createCorpus(app, 'Survey Archive');
      await app.chooseFiles('Import', reports);
      await app.waitForText('24 files imported');
      await capture('import-batch-imported', { isMainScreen: true });
      await app.press('Extract all with defaults');
      await app.waitForText('24 sources extracted');
      await capture('import-batch-extracted');
    },
  },
  {
    name: 'open-in',
    async run(app, capture) {
      await app.waitForText('No corpora yet');
      await dropFile(app, MARSH_EPUB);
      await app.waitForText('Choose a corpus');
      await capture('open-in-no-corpora');
      await app.goBack();
      for (const title of ['Habit and Will', 'Field Notes']) {
        await createCorpus(app, title);
        await app.goBack();
      }
      await dropFile(app, MARSH_EPUB);
      await app.waitForText('Choose a corpus');
      await capture('open-in');
      await app.press('Field Notes');
      await app.page.waitForURL(/\/extraction/);
    },
  },
];
