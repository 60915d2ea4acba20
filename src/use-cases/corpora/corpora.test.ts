import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { updateCorpusRow } from '../../db/queries/corpus-rows';
import { updatePreferences } from '../../db/queries/preferences';
import { chunks } from '../../db/schema/chunks';
import { sections } from '../../db/schema/sections';
import { setChunkExcluded } from '../chunk-edits/set-chunk-excluded';
import { embedCorpus } from '../embedding/embed-corpus';
import { exportCorpus } from '../export/export-corpus';
import { setSectionWeights } from '../weights/set-section-weights';
import { createCorpus } from './create-corpus';
import { deleteCorpus } from './delete-corpus';
import { getCorpusOverview } from './get-corpus-overview';
import { listCorpusSummaries } from './list-corpus-summaries';
import { listSourceShares } from './list-source-shares';
import { updateCorpusDetails } from './update-corpus-details';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Each chapter becomes one chunk of 200 words. */
function createBook(title: string, chapterCount = 1): Uint8Array {
  const chapters = Array.from({ length: chapterCount }, (_, index) => ({
    heading: `Chapter ${index + 1}`,
    paragraphs: [createProse(200, index)],
  }));
  return createEpub({ title, chapters });
}

describe('createCorpus', () => {
  it('stores a trimmed title and null for a blank description', () => {
    const corpus = createCorpus(context, { title: '  Field\0 Notes ', description: ' ' });

    expect(corpus).toMatchObject({ title: 'Field Notes', description: null, nextVersion: 1 });
  });

  it('takes the chunk range from the preferences', () => {
    updatePreferences(context.database, { chunkMinWords: 50, chunkMaxWords: 200 });

    expect(createCorpus(context, { title: 'Notes' })).toMatchObject({
      chunkMinWords: 50,
      chunkMaxWords: 200,
    });
  });

  it.each(['x'.repeat(120), `"a/b"'); </script>`])('stores the title %s unchanged', (title) => {
    expect(createCorpus(context, { title }).title).toBe(title);
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['a title of 121 characters', { title: 'x'.repeat(121) }],
    ['a description of 501 characters', { title: 'Notes', description: 'x'.repeat(501) }],
  ])('rejects %s', (_description, input) => {
    expect(() => createCorpus(context, input)).toThrow(expect.objectContaining({ code: 'invalid-input' }));
  });
});

describe('updateCorpusDetails', () => {
  it('replaces the title and description as an edit', () => {
    const corpusId = createCorpus(context, { title: 'Notes' }).id;

    const corpus = updateCorpusDetails(context, { corpusId, title: 'Letters', description: 'From 1859' });

    expect(corpus).toMatchObject({ title: 'Letters', description: 'From 1859', revision: 1 });
  });

  it('throws not-found for a deleted corpus', () => {
    expect(() => updateCorpusDetails(context, { corpusId: 'deleted', title: 'Letters' })).toThrow(
      expect.objectContaining({ code: 'not-found' }),
    );
  });
});

describe('listCorpusSummaries', () => {
  it('counts the sources, chunks and versions of each corpus, most recently edited first', async () => {
    const exported = await seedCorpus(context, { documents: [createBook('Walden', 2)], stage: 'embedded' });
    await exportCorpus(context, { corpusId: exported.corpus.id });
    updateCorpusRow(context.database, exported.corpus.id, { updatedAt: new Date(0) });
    await seedCorpus(context, { documents: [createBook('A', 2), createBook('B')], stage: 'chunked' });

    expect(listCorpusSummaries(context)).toMatchObject([
      { sourceCount: 2, chunkCount: 3, unembeddedChunkCount: 3, lastExportedVersion: null },
      { sourceCount: 1, chunkCount: 2, unembeddedChunkCount: 0, lastExportedVersion: 1 },
    ]);
  });

  it('returns the covers of the first three sources', async () => {
    const documents = ['D', 'C', 'B', 'A'].map((title) => createBook(title));
    await seedCorpus(context, { documents, stage: 'imported' });

    expect(listCorpusSummaries(context)[0].covers.map((cover) => cover.title)).toEqual(['D', 'C', 'B']);
  });

  it('runs two queries for any number of corpora', () => {
    ['A', 'B', 'C'].forEach((title) => createCorpus(context, { title }));
    const prepareSync = jest.spyOn(context.sqliteClient, 'prepareSync');

    listCorpusSummaries(context);

    expect(prepareSync).toHaveBeenCalledTimes(2);
  });
});

describe('getCorpusOverview', () => {
  it('counts the chunks of each source', async () => {
    const documents = [createBook('Walden', 2), createBook('Selborne')];
    const { corpus } = await seedCorpus(context, { documents, stage: 'chunked' });

    const { sources } = getCorpusOverview(context, corpus.id);

    expect(sources.map((source) => source.chunkCounts.pending)).toEqual([2, 1]);
  });
});

describe('listSourceShares', () => {
  async function seedWeightedCorpus(weight: number): Promise<string> {
    const documents = [createBook('Walden'), createBook('Selborne', 2)];
    const { corpus, sources } = await seedCorpus(context, { documents, stage: 'chunked' });
    const sectionIds = context.database
      .select()
      .from(sections)
      .all()
      .slice(0, 1)
      .map((section) => section.id);
    setSectionWeights(context, { sourceId: sources[0].id, sectionIds, weight });
    return corpus.id;
  }

  it('multiplies words by their effective weight, largest source first', async () => {
    expect(listSourceShares(context, await seedWeightedCorpus(3))).toMatchObject([
      { source: { title: 'Selborne' }, wordCount: 400, weightedWordCount: 400 },
      { source: { title: 'Walden' }, wordCount: 200, weightedWordCount: 600 },
    ]);
  });

  it('omits a source whose weight is 0', async () => {
    expect(listSourceShares(context, await seedWeightedCorpus(0))).toMatchObject([
      { source: { title: 'Selborne' } },
    ]);
  });

  it('does not count excluded chunks', async () => {
    const { corpus } = await seedCorpus(context, { documents: [createBook('Walden', 2)], stage: 'chunked' });
    setChunkExcluded(context, context.database.select().from(chunks).all()[0].id, true);

    expect(listSourceShares(context, corpus.id)).toMatchObject([{ wordCount: 200 }]);
  });
});

describe('deleteCorpus', () => {
  it('leaves other corpora and their files', async () => {
    await seedCorpus(context, { title: 'Kept', documents: [createBook('Walden')], stage: 'embedded' });
    const keptFiles = await context.fileStore.listFiles();
    const { corpus } = await seedCorpus(context, { documents: [createBook('Walden')], stage: 'embedded' });

    await deleteCorpus(context, corpus.id);

    expect(listCorpusSummaries(context)).toMatchObject([{ title: 'Kept', chunkCount: 1 }]);
    expect(await context.fileStore.listFiles()).toEqual(keptFiles);
  });

  it('clears the search cache', async () => {
    const clear = jest.spyOn(context.searchCache, 'clear');

    await deleteCorpus(context, createCorpus(context, { title: 'Notes' }).id);

    expect(clear).toHaveBeenCalled();
  });

  it('ends a running embedding job with not-found and leaves no chunk', async () => {
    const { corpus } = await seedCorpus(context, { documents: [createBook('Walden', 20)], stage: 'chunked' });

    const embedding = embedCorpus(context, corpus.id, {
      onProgress: ({ completedCount }) => completedCount > 0 && void deleteCorpus(context, corpus.id),
    });

    await expect(embedding).rejects.toMatchObject({ code: 'not-found' });
    expect(context.database.select().from(chunks).all()).toEqual([]);
  });
});
