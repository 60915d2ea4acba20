import fc from 'fast-check';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createNestedEpub, createSingleChapterEpub } from '../../../test/fixtures/paragraph-fixture';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { countCorpusChunks } from '../../db/queries/chunk-counts';
import { listSourceChunks } from '../../db/queries/section-chunks';
import { findExtractionSettings } from '../../db/queries/section-rows';
import { chunks } from '../../db/schema/chunks';
import { DEFAULT_EXTRACTION_SETTINGS } from '../../domain/sections/extraction-settings';
import { setChunkExcluded } from '../chunk-edits/set-chunk-excluded';
import { setChunkRange } from '../chunk-edits/set-chunk-range';
import { deleteSource } from '../sources/delete-source';
import { getSourceOverview } from '../weights/get-source-overview';
import { setSectionWeights } from '../weights/set-section-weights';
import { previewExtraction } from './preview-extraction';
import { saveExtraction } from './save-extraction';
import { saveParsedSource } from './save-parsed-source';

jest.mock('../../domain/limits', () => ({
  ...jest.requireActual('../../domain/limits'),
  MAX_CORPUS_CHUNK_COUNT: 20,
}));

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function seedSource(document: Uint8Array, stage: 'imported' | 'embedded' = 'imported') {
  const { corpus, sources } = await seedCorpus(context, { documents: [document], stage });
  return { corpusId: corpus.id, sourceId: sources[0].id };
}

async function saveWithout(sourceId: string, headings: string[]): Promise<void> {
  const { parsedSource, sections } = await previewExtraction(context, {
    sourceId,
    settings: DEFAULT_EXTRACTION_SETTINGS,
  });
  const uncheckedKeys = new Set(
    sections.filter(({ heading }) => headings.includes(heading)).map(({ key }) => key),
  );
  await saveParsedSource(context, { parsedSource, uncheckedKeys });
}

function getChunkCountsByHeading(sourceId: string): Record<string, number> {
  const { sections } = getSourceOverview(context, sourceId);
  return Object.fromEntries(sections.map((section) => [section.heading, section.ownCounts.chunkCount]));
}

function createThreePagePdf(): Promise<Uint8Array> {
  return createPdf({ pages: [[createProse(60, 1)], [createProse(60, 2)], [createProse(60, 3)]] });
}

describe('a first extraction', () => {
  it('creates pending chunks and marks the source chunked', async () => {
    const { sourceId } = await seedSource(createNestedEpub());

    await saveExtraction(context, { sourceId });

    expect(getSourceOverview(context, sourceId)).toMatchObject({
      source: { status: 'chunked' },
      counts: { chunkCount: 4, pendingCount: 4 },
    });
  });

  it('chunks a checked child of an unchecked parent', async () => {
    const { sourceId } = await seedSource(createNestedEpub());

    await saveWithout(sourceId, ['Part One', 'Rivers']);

    expect(getChunkCountsByHeading(sourceId)).toEqual({ 'Part One': 0, Rivers: 0, Lakes: 1, 'Part Two': 1 });
  });

  it("stores each section's text in its own chunks, once and in order", async () => {
    const wordCountsArbitrary = fc.array(fc.integer({ min: 1, max: 450 }), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(
      fc.array(wordCountsArbitrary, { minLength: 1, maxLength: 3 }),
      async (book) => {
        context = await createTestContext();
        const chapters = book.map((wordCounts, chapterIndex) => ({
          heading: `Chapter ${chapterIndex + 1}`,
          paragraphs: wordCounts.map((wordCount, index) =>
            createProse(wordCount, chapterIndex * 10 + index + 1),
          ),
        }));
        const { sourceId } = await seedSource(createEpub({ title: 'Field Guide', chapters }));

        await saveExtraction(context, { sourceId });

        const storedChunks = context.database.select().from(chunks).orderBy(chunks.ordinal).all();
        const sectionTexts = getSourceOverview(context, sourceId).sections.map(({ id }) =>
          storedChunks
            .filter((chunk) => chunk.sectionId === id)
            .map((chunk) => chunk.text.replaceAll('\n\n', ' '))
            .join(' '),
        );
        expect(sectionTexts).toEqual(chapters.map((chapter) => chapter.paragraphs.join(' ')));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with excludeNoise %p gives a copyright page %d chunks', async (excludeNoise, expectedCount) => {
    const chapters = [
      {
        heading: 'Copyright',
        paragraphs: ['Copyright © 2020 Ada Marsh. All rights reserved. ISBN 978-0-00-000000-2'],
      },
      { heading: 'Rivers', paragraphs: [createProse(150)] },
    ];
    const { sourceId } = await seedSource(createEpub({ title: 'Field Guide', chapters }));

    await saveExtraction(context, { sourceId, excludeNoise });

    expect(getChunkCountsByHeading(sourceId)).toEqual({ Copyright: expectedCount, Rivers: 1 });
  });

  it('keeps only the pages in the range', async () => {
    const { sourceId } = await seedSource(await createThreePagePdf());

    await saveExtraction(context, { sourceId, settings: { pageStart: 2, pageEnd: 3 } });

    expect(listSourceChunks(context.database, sourceId).map((chunk) => chunk.locator)).toEqual(['p. 2–3']);
  });

  it.each([
    [3, 2],
    [0, 2],
    [1, 4],
  ])('rejects pages %d to %d of 3', async (pageStart, pageEnd) => {
    const { sourceId } = await seedSource(await createThreePagePdf());

    await expect(
      saveExtraction(context, { sourceId, settings: { pageStart, pageEnd } }),
    ).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  it('rejects a source that was deleted during the job', async () => {
    const { sourceId } = await seedSource(createSingleChapterEpub([150]));
    const onProgress = (): void => void deleteSource(context, sourceId);

    await expect(saveExtraction(context, { sourceId }, { onProgress })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('rejects chunks whose range changed during the job', async () => {
    const { corpusId, sourceId } = await seedSource(createSingleChapterEpub([150]));
    const onProgress = (): void =>
      setChunkRange(context, corpusId, { chunkMinWords: 50, chunkMaxWords: 100 });

    await expect(saveExtraction(context, { sourceId }, { onProgress })).rejects.toMatchObject({
      code: 'corpus-changed',
    });
  });

  it("counts the corpus's other sources against its chunk limit", async () => {
    const document = createSingleChapterEpub(new Array(11).fill(300));
    const { sources } = await seedCorpus(context, { documents: [document, document], stage: 'imported' });
    await saveExtraction(context, { sourceId: sources[0].id });

    await expect(saveExtraction(context, { sourceId: sources[1].id })).rejects.toMatchObject({
      code: 'too-many-chunks',
    });
  });

  it("refuses to exceed the corpus's chunk limit", async () => {
    const { sourceId } = await seedSource(createSingleChapterEpub(new Array(21).fill(300)));

    await expect(saveExtraction(context, { sourceId })).rejects.toMatchObject({ code: 'too-many-chunks' });
  });
});

describe('a re-extraction', () => {
  it('recreates every chunk as pending and included', async () => {
    const { sourceId } = await seedSource(createNestedEpub(), 'embedded');
    setChunkExcluded(context, listSourceChunks(context.database, sourceId)[0].id, true);

    await saveExtraction(context, { sourceId });

    expect(getSourceOverview(context, sourceId).counts).toEqual({
      chunkCount: 4,
      pendingCount: 4,
      staleCount: 0,
      excludedCount: 0,
    });
  });

  it('keeps the weights of sections with the same heading path', async () => {
    const { sourceId } = await seedSource(createNestedEpub(), 'embedded');
    const lakesId = getSourceOverview(context, sourceId).sections[2].id;
    setSectionWeights(context, { sourceId, sectionIds: [lakesId], weight: 2.5 });

    await saveExtraction(context, { sourceId });

    expect(getSourceOverview(context, sourceId).sections.map((section) => section.weight)).toEqual([
      1, 1, 2.5, 1,
    ]);
  });

  it('defaults to the previous include choices', async () => {
    const { sourceId } = await seedSource(createNestedEpub());
    await saveWithout(sourceId, ['Rivers']);

    await saveExtraction(context, { sourceId });

    expect(getChunkCountsByHeading(sourceId).Rivers).toBe(0);
  });

  it('defaults to the previous settings', async () => {
    const { sourceId } = await seedSource(await createThreePagePdf());
    await saveExtraction(context, { sourceId, settings: { pageStart: 2, stripHeaders: false } });

    await saveExtraction(context, { sourceId });

    expect(findExtractionSettings(context.database, sourceId)).toMatchObject({
      pageStart: 2,
      stripHeaders: false,
    });
  });

  it('does not count the replaced chunks against the limit', async () => {
    const { sourceId } = await seedSource(createSingleChapterEpub(new Array(20).fill(300)), 'embedded');

    await expect(saveExtraction(context, { sourceId })).resolves.toEqual({ chunkCount: 20 });
  });

  it('keeps the existing chunks when no section is checked', async () => {
    const { corpusId, sourceId } = await seedSource(createSingleChapterEpub([150]), 'embedded');

    await expect(saveWithout(sourceId, ['Chapter 1'])).rejects.toMatchObject({ code: 'no-text-selected' });

    expect(countCorpusChunks(context.database, corpusId).embedded).toBe(1);
  });

  it('keeps the existing chunks when cancelled', async () => {
    const { corpusId, sourceId } = await seedSource(createNestedEpub(), 'embedded');
    const controller = new AbortController();

    const job = saveExtraction(
      context,
      { sourceId },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    await expect(job).rejects.toMatchObject({ code: 'cancelled' });
    expect(countCorpusChunks(context.database, corpusId).embedded).toBe(4);
  });
});
