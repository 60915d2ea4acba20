import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { chunks, type Chunk } from '../../src/db/schema/chunks';
import { getSourceOverview } from '../../src/use-cases/weights/get-source-overview';
import { createEpub } from '../fixtures/epub-fixture';
import { createParagraphs, createSingleChapterEpub } from '../fixtures/paragraph-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../fixtures/seed-corpus';
import { createProse } from '../fixtures/text-fixture';
import { pressControl, renderApp } from '../support/render-app';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openExtraction(document: Uint8Array): Promise<string> {
  const { sources } = await seedCorpus(context, { documents: [document], stage: 'imported' });
  await renderApp(context, `/source/${sources[0].id}/extraction`);
  return sources[0].id;
}

async function pressSave(): Promise<void> {
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Re-extract' });
}

function listChunks(): Chunk[] {
  return context.database.select().from(chunks).orderBy(chunks.ordinal).all();
}

it('check 4: unchecked chapters get no chunks', async () => {
  const chapters = Array.from({ length: 12 }, (_, index) => ({
    heading: `Chapter ${index + 1}`,
    paragraphs: [createProse(150, index + 1)],
  }));
  const sourceId = await openExtraction(createEpub({ title: 'Field Guide', chapters }));

  await pressControl('Chapter 1', 'checkbox');
  await pressControl('Chapter 2', 'checkbox');
  await pressSave();

  const { sections } = getSourceOverview(context, sourceId);
  expect(sections.map((section) => section.ownCounts.chunkCount)).toEqual([
    0, 0, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1,
  ]);
});

it('check 5: paragraphs of 100, 150, 200 and 90 words make chunks of 250 and 290 that end at paragraph ends', async () => {
  const wordCounts = [100, 150, 200, 90];
  const [first, second, third, fourth] = createParagraphs(wordCounts).map((paragraph) => paragraph.text);
  await openExtraction(createSingleChapterEpub(wordCounts));

  await pressSave();

  expect(listChunks()).toMatchObject([
    { wordCount: 250, text: `${first}\n\n${second}` },
    { wordCount: 290, text: `${third}\n\n${fourth}` },
  ]);
});

it('check 6: a 900-word paragraph is split at sentence ends into chunks of at most 400 words', async () => {
  await openExtraction(createSingleChapterEpub([900]));

  await pressSave();

  const expectedChunk = { wordCount: 300, text: expect.stringMatching(/^[A-Z].*\.$/) };
  expect(listChunks()).toMatchObject([expectedChunk, expectedChunk, expectedChunk]);
});

it('check 7: removing a boundary makes the merged chunk stale and blocks Export until it is embedded', async () => {
  const documents = [createSingleChapterEpub([300, 300])];
  const { corpus, sources } = await seedCorpus(context, { documents, stage: 'embedded' });
  await renderApp(context, `/source/${sources[0].id}`);

  await pressControl('Chapter 1');
  await pressControl('Merge chunks 1 and 2');
  await pressControl('Save');
  expect(listChunks()).toMatchObject([{ wordCount: 600, status: 'stale' }]);

  act(() => router.navigate(`/corpus/${corpus.id}/export`));
  await screen.findByText('Embed before you export');
  expect(screen.getByRole('button', { name: 'Sign and export' })).toBeDisabled();

  act(() => router.navigate(`/corpus/${corpus.id}/embed`));
  await pressControl('Embed 1 chunk');
  await screen.findByText('Everything is embedded');
  act(() => router.back());
  expect(await screen.findByRole('button', { name: 'Sign and export', disabled: false })).toBeOnTheScreen();
});
