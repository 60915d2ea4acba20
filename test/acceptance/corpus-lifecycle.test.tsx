import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { listSources } from '../../src/db/queries/source-rows';
import { chunks } from '../../src/db/schema/chunks';
import { corpora } from '../../src/db/schema/corpora';
import { corpusExports } from '../../src/db/schema/exports';
import { sources } from '../../src/db/schema/sources';
import { createCorpus } from '../../src/use-cases/corpora/create-corpus';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { createExternalFile } from '../fakes/fake-external-files';
import { createBook } from '../fixtures/book-fixture';
import { createZip } from '../fixtures/epub-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../fixtures/seed-corpus';
import { enterText, pressControl, renderApp } from '../support/render-app';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

it('check 1, fresh install: shows "No corpora yet"', async () => {
  await renderApp(context);

  expect(await screen.findByRole('heading', { name: 'No corpora yet' })).toBeOnTheScreen();
});

it('check 2, create corpus: shows the import prompt, and 0 sources on its card', async () => {
  await renderApp(context);

  await pressControl('Create');
  await enterText('Title', 'Field Notes');
  await pressControl('Create');

  expect(await screen.findByText('Import a PDF or EPUB to begin')).toBeOnTheScreen();
  act(() => router.back());
  expect(await screen.findByRole('button', { name: 'Field Notes' })).toHaveTextContent(/0 sources/);
});

it('check 3, wrong file type: rejects a .docx with a message and adds no source', async () => {
  const corpus = createCorpus(context, { title: 'Field Notes' });
  const docx = createZip({ '[Content_Types].xml': '<Types/>', 'word/document.xml': '<w:document/>' });
  context.documentPicker.queueFiles(createExternalFile('notes.docx', docx));
  await renderApp(context, `/corpus/${corpus.id}`);

  await pressControl('Import');

  expect(await screen.findByRole('alert', { name: 'This file is not a PDF or an EPUB.' })).toBeOnTheScreen();
  expect(listSources(context.database, corpus.id)).toEqual([]);
});

it('check 12, delete corpus: removes its sources, chunks and export files', async () => {
  const book = createBook('Walden');
  const { corpus } = await seedCorpus(context, { documents: [book], stage: 'embedded' });
  await exportCorpus(context, { corpusId: corpus.id });
  await renderApp(context, `/corpus/${corpus.id}`);

  await pressControl('Corpus menu');
  await pressControl('Delete');
  await pressControl('Delete corpus');

  expect(await screen.findByRole('heading', { name: 'No corpora yet' })).toBeOnTheScreen();
  const tables = [corpora, sources, chunks, corpusExports];
  expect(tables.flatMap((table) => context.database.select().from(table).all())).toEqual([]);
  expect(await context.fileStore.listFiles()).toEqual([]);
});
