import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { listExports } from '../../src/db/queries/export-rows';
import { listSources } from '../../src/db/queries/source-rows';
import { chunks } from '../../src/db/schema/chunks';
import type { ExternalFile } from '../../src/platform/external-files';
import { createCorpus } from '../../src/use-cases/corpora/create-corpus';
import { importSource } from '../../src/use-cases/import/import-source';
import { createExternalFile, type FakeExternalFile } from '../fakes/fake-external-files';
import { createBook } from '../fixtures/book-fixture';
import { createPdf } from '../fixtures/pdf-fixture';
import { createTestContext, type TestContext } from '../fixtures/seed-corpus';
import { createProse } from '../fixtures/text-fixture';
import { enterText, flushUpdates, pressControl, renderApp } from '../support/render-app';

const COPYRIGHT_NOTICE = 'Copyright 1854 Ticknor and Fields. All rights reserved.';

let context: TestContext;
let corpusId: string;

beforeEach(async () => {
  context = await createTestContext();
  corpusId = createCorpus(context, { title: 'Field Notes' }).id;
});

function createBookFile(title: string): FakeExternalFile {
  const chapters = { Copyright: COPYRIGHT_NOTICE, Opening: createProse(150) };
  return createExternalFile(`${title}.epub`, createBook(title, chapters));
}

/** Returns a file whose reads wait for `resumeReading`. */
function createStalledFile(title: string): { file: FakeExternalFile; resumeReading: () => void } {
  const file = createBookFile(title);
  let resumeReading = (): void => {};
  const resumed = new Promise<void>((resolve) => (resumeReading = resolve));
  const readRange: ExternalFile['readRange'] = (offset, length) =>
    resumed.then(() => file.readRange(offset, length));
  return { file: { ...file, readRange }, resumeReading };
}

async function chooseFiles(...files: ExternalFile[]): Promise<void> {
  context.documentPicker.queueFiles(...files);
  await renderApp(context, `/corpus/${corpusId}`);
  await pressControl('Import');
}

function getSourceTitles(): string[] {
  return listSources(context.database, corpusId).map((source) => source.title);
}

function countCopyrightChunks(): number {
  return context.database
    .select()
    .from(chunks)
    .all()
    .filter((chunk) => chunk.text === COPYRIGHT_NOTICE).length;
}

function findExtractionSaveButton(): Promise<unknown> {
  return screen.findByRole('button', { name: 'Save' });
}

describe('several files', () => {
  it('shows a result for each, and a bad file stops nothing', async () => {
    const scan = createExternalFile('scan.pdf', await createPdf({ pages: [[]] }));
    const paper = createExternalFile('paper.pdf', await createPdf({ pages: [[createProse(60)]] }));

    await chooseFiles(scan, createBookFile('Walden'), paper);

    expect(await screen.findByRole('heading', { name: '2 files imported' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'This PDF has no selectable text' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Walden.epub' })).toHaveTextContent(/2 sections found/);
    expect(await screen.findByText('1 page read')).toBeOnTheScreen();
  });

  it('go from the chooser to a signed bundle', async () => {
    await chooseFiles(createBookFile('Walden'), createBookFile('Selborne'));

    await pressControl('Extract all with defaults');
    await pressControl('Embed 4 chunks');
    await screen.findByText('Everything is embedded');
    act(() => router.back());
    await pressControl('Export');
    await pressControl('Sign and export');

    await waitFor(() => expect(context.shareSheet.sharedFiles).toHaveLength(1));
    expect(listExports(context.database, corpusId)).toMatchObject([{ version: 1, chunkCount: 4 }]);
  });

  it('keep their noise sections by default', async () => {
    await chooseFiles(createBookFile('Walden'), createBookFile('Selborne'));

    await pressControl('Extract all with defaults');

    await screen.findByRole('heading', { name: '2 sources extracted' });
    expect(countCopyrightChunks()).toBe(2);
  });

  it('lose their noise sections after the opt-in', async () => {
    await chooseFiles(createBookFile('Walden'), createBookFile('Selborne'));

    await pressControl('Leave out likely noise', 'switch');
    await pressControl('Extract all with defaults');

    await screen.findByRole('heading', { name: '2 sources extracted' });
    expect(countCopyrightChunks()).toBe(0);
  });

  it('can be extracted later from Corpus Detail', async () => {
    await chooseFiles(createBookFile('Walden'), createBookFile('Selborne'));
    await pressControl('Close');

    await pressControl('Extract all');
    await pressControl('Extract all with defaults');

    expect(await screen.findByRole('heading', { name: '2 sources extracted' })).toBeOnTheScreen();
  });

  it('return to the queue after one is opened', async () => {
    await chooseFiles(createBookFile('Walden'), createBookFile('Selborne'));
    await pressControl('Walden.epub');
    await findExtractionSaveButton();

    act(() => router.back());

    expect(await screen.findByRole('heading', { name: '2 files imported' })).toBeOnTheScreen();
  });

  it('keep the finished ones after Cancel and release the rest', async () => {
    const { file, resumeReading } = createStalledFile('Selborne');
    await chooseFiles(createBookFile('Walden'), file);
    await screen.findByText('2 sections found');

    await pressControl('Cancel');
    resumeReading();

    expect(await screen.findByText('1 cancelled')).toBeOnTheScreen();
    expect(getSourceTitles()).toEqual(['Walden']);
    expect(file.isReleased()).toBe(true);
  });

  it('ask before a dismissal stops the import', async () => {
    await chooseFiles(createStalledFile('Walden').file, createBookFile('Selborne'));

    await pressControl('Dismiss');

    expect(await screen.findByRole('heading', { name: 'Stop importing?' })).toBeOnTheScreen();
  });
});

describe('one file', () => {
  it('continues to Extraction', async () => {
    await chooseFiles(createBookFile('Walden'));

    expect(await findExtractionSaveButton()).toBeOnTheScreen();
  });

  it('is the bundled sample for ?import=sample', async () => {
    await renderApp(context, `/corpus/${corpusId}?import=sample`);

    await findExtractionSaveButton();

    expect(listSources(context.database, corpusId)).toMatchObject([{ fileName: 'curating-guide.epub' }]);
  });
});

describe('a duplicate', () => {
  beforeEach(async () => {
    await importSource(context, { corpusId, file: createBookFile('Walden') });
    await chooseFiles(createBookFile('Walden'));
  });

  it('gets a warning that names the existing source', async () => {
    expect(await screen.findByText('Already in this corpus as “Walden”')).toBeOnTheScreen();
  });

  it('is not added by Open existing', async () => {
    await pressControl('Open existing');

    await findExtractionSaveButton();
    expect(getSourceTitles()).toEqual(['Walden']);
  });

  it('is added by Add anyway', async () => {
    await pressControl('Add anyway');

    await findExtractionSaveButton();
    expect(getSourceTitles()).toEqual(['Walden', 'Walden']);
  });
});

describe('"Open in"', () => {
  let file: FakeExternalFile;

  beforeEach(async () => {
    file = createBookFile('Walden');
    context.incomingFiles.deliverFile(file);
    await renderApp(context);
    await screen.findByRole('heading', { name: 'Choose a corpus' });
  });

  it('imports the file that launched the app into the chosen corpus', async () => {
    await pressControl('Field Notes');

    await findExtractionSaveButton();
    expect(getSourceTitles()).toEqual(['Walden']);
  });

  it('imports into a corpus that is created there', async () => {
    await pressControl('New corpus');
    await enterText('Title', 'Letters');
    await pressControl('Create');

    await findExtractionSaveButton();
    act(() => router.back());
    expect(await screen.findByRole('heading', { name: 'Letters' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Walden' })).toBeOnTheScreen();
  });

  it('adds a second file to the same choice', async () => {
    act(() => context.incomingFiles.deliverFile(createBookFile('Selborne')));

    await pressControl('Field Notes');

    expect(await screen.findByRole('heading', { name: '2 files imported' })).toBeOnTheScreen();
  });

  it('releases the file when the curator goes back', async () => {
    act(() => router.back());
    await flushUpdates();

    expect(file.isReleased()).toBe(true);
  });
});
