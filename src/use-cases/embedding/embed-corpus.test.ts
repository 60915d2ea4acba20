import { eq } from 'drizzle-orm';
import { createHashedEmbedder } from '../../../test/fakes/hashed-embedder';
import { createEqualChapters, FIELD_CHAPTERS, seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { countCorpusChunks } from '../../db/queries/chunk-counts';
import { keywordIndex } from '../../db/queries/keyword-index';
import { getSource } from '../../db/queries/records';
import { chunks } from '../../db/schema/chunks';
import { AppError } from '../../domain/errors/app-error';
import { deleteCorpus } from '../corpora/delete-corpus';
import { embedCorpus } from './embed-corpus';
import { markOutdatedEmbeddingsStale } from './mark-outdated-embeddings-stale';

async function seedPendingCorpus(chapters = FIELD_CHAPTERS) {
  const context = await createTestContext();
  const corpus = await seedChapters(context, chapters, 'chunked');
  const { embedChunks } = context.embedder;
  const embedChunksSpy = jest.spyOn(context.embedder, 'embedChunks');
  return {
    ...corpus,
    context,
    embedChunksSpy,
    getCounts: () => countCorpusChunks(context.database, corpus.corpusId),
    /** Runs `action` while the model is working on the next batch. */
    runDuringBatch: (action) =>
      embedChunksSpy.mockImplementationOnce(async (batch) => {
        await action();
        return embedChunks(batch);
      }),
  };
}

describe('embedCorpus', () => {
  it('embeds in batches of 16', async () => {
    const { context, corpusId, embedChunksSpy } = await seedPendingCorpus(createEqualChapters(70));

    await embedCorpus(context, corpusId);

    expect(embedChunksSpy.mock.calls.map(([batch]) => batch.length)).toEqual([16, 16, 16, 16, 6]);
  });

  it('stores 384 values and the model name for each chunk', async () => {
    const { context, corpusId } = await seedPendingCorpus(createEqualChapters(1));

    await embedCorpus(context, corpusId);

    const chunk = context.database.select().from(chunks).get();
    expect([chunk.status, chunk.embeddingModel, chunk.embedding.length]).toEqual([
      'embedded',
      'hashed-terms',
      384,
    ]);
  });

  it('marks the source embedded', async () => {
    const { context, corpusId, sourceId } = await seedPendingCorpus();

    await embedCorpus(context, corpusId);

    expect(getSource(context.database, sourceId).status).toBe('embedded');
  });

  it('embeds stale chunks and chunks of weight 0', async () => {
    const { context, corpusId, getCounts, setWeight, splitChunk } = await seedPendingCorpus();
    splitChunk('Herons');
    setWeight('Oaks', 0);

    await embedCorpus(context, corpusId);

    expect(getCounts()).toEqual({ pending: 0, stale: 0, embedded: 4, total: 4 });
  });

  it('reports the counts as it advances', async () => {
    const { context, corpusId, splitChunk } = await seedPendingCorpus();
    splitChunk('Herons');
    const reports = [];

    await embedCorpus(context, corpusId, { onProgress: (progress) => reports.push(progress) });

    expect(reports).toMatchObject([
      { completedCount: 0, totalCount: 4, counts: { pending: 2, stale: 2, embedded: 0 } },
      { completedCount: 4, totalCount: 4, counts: { pending: 0, stale: 0, embedded: 4 } },
    ]);
  });

  it('keeps the finished batch when it is cancelled', async () => {
    const { context, corpusId, getCounts, runDuringBatch } = await seedPendingCorpus(createEqualChapters(40));
    const controller = new AbortController();
    runDuringBatch(() => controller.abort());

    const job = embedCorpus(context, corpusId, { signal: controller.signal });

    await expect(job).rejects.toMatchObject({ code: 'cancelled' });
    expect(getCounts()).toMatchObject({ embedded: 16, pending: 24 });
  });

  it('keeps the finished batch when the model fails', async () => {
    const { context, corpusId, getCounts, runDuringBatch } = await seedPendingCorpus(createEqualChapters(40));
    runDuringBatch(() => {});
    runDuringBatch(() => Promise.reject(new Error('Inference failed')));

    await expect(embedCorpus(context, corpusId)).rejects.toThrow('Inference failed');

    expect(getCounts()).toMatchObject({ embedded: 16, pending: 24 });
  });

  it('leaves chunks pending when the model does not load', async () => {
    const { context, corpusId, getCounts } = await seedPendingCorpus();
    jest.spyOn(context.embedder, 'load').mockRejectedValue(new AppError('embedding-unavailable', 'No model'));

    await expect(embedCorpus(context, corpusId)).rejects.toMatchObject({ code: 'embedding-unavailable' });

    expect(getCounts()).toMatchObject({ embedded: 0, pending: 3 });
  });

  it('drops a chunk whose text is blank', async () => {
    const { context, corpusId, getChunkId, getCounts } = await seedPendingCorpus();
    context.database
      .update(chunks)
      .set({ text: ' \n ' })
      .where(eq(chunks.id, getChunkId('Oaks')))
      .run();

    await embedCorpus(context, corpusId);

    expect(getCounts()).toEqual({ pending: 0, stale: 0, embedded: 2, total: 2 });
  });
});

describe('embedCorpus in the background', () => {
  async function startPausedJob(signal) {
    const corpus = await seedPendingCorpus(createEqualChapters(40));
    const { context, corpusId, runDuringBatch } = corpus;
    runDuringBatch(() => context.appState.setForeground(false));
    let job;
    await new Promise((resolve) => {
      job = embedCorpus(context, corpusId, { signal, onProgress: ({ isPaused }) => isPaused && resolve() });
    });
    return { ...corpus, job };
  }

  it('stores the current batch and pauses', async () => {
    const { getCounts } = await startPausedJob();

    await new Promise((resolve) => setTimeout(resolve, 0));

    expect(getCounts()).toMatchObject({ embedded: 16, pending: 24 });
  });

  it('resumes in the foreground', async () => {
    const { context, getCounts, job } = await startPausedJob();

    context.appState.setForeground(true);
    await job;

    expect(getCounts()).toMatchObject({ embedded: 40, pending: 0 });
  });

  it('can be cancelled while paused', async () => {
    const controller = new AbortController();
    const { job } = await startPausedJob(controller.signal);

    controller.abort();

    await expect(job).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('embedCorpus during other work', () => {
  it('indexes each chunk once when two jobs overlap', async () => {
    const { context, corpusId } = await seedPendingCorpus(createEqualChapters(70));

    await Promise.all([embedCorpus(context, corpusId), embedCorpus(context, corpusId)]);

    expect(context.database.select().from(keywordIndex).all()).toHaveLength(70);
  });

  it('embeds the new text of a chunk that changes during its batch', async () => {
    const { context, corpusId, runDuringBatch } = await seedPendingCorpus({ Reeds: 'Reeds grow.' });
    runDuringBatch(() =>
      context.database.update(chunks).set({ text: 'Rushes spread.', contentHash: 'changed' }).run(),
    );

    await embedCorpus(context, corpusId);

    const [expectedEmbedding] = await createHashedEmbedder().embedChunks([{ terms: ['rush', 'spread'] }]);
    expect([...context.database.select().from(chunks).get().embedding]).toEqual([...expectedEmbedding]);
  });

  it('does not index a chunk that a boundary edit replaces during its batch', async () => {
    const { context, corpusId, runDuringBatch, splitChunk } = await seedPendingCorpus({
      Reeds: ['Reeds.', 'Ferns.'],
    });
    runDuringBatch(() => splitChunk('Reeds'));

    await embedCorpus(context, corpusId);

    expect(context.database.select().from(keywordIndex).all()).toMatchObject([
      { keywords: 'reed' },
      { keywords: 'fern' },
    ]);
  });

  it('indexes nothing and reports not-found when the corpus is deleted', async () => {
    const { context, corpusId, runDuringBatch } = await seedPendingCorpus();
    runDuringBatch(() => deleteCorpus(context, corpusId));

    await expect(embedCorpus(context, corpusId)).rejects.toMatchObject({ code: 'not-found' });

    expect(context.database.select().from(keywordIndex).all()).toEqual([]);
  });
});

describe('markOutdatedEmbeddingsStale', () => {
  it.each([
    ['hashed-terms', { stale: 0, embedded: 3 }, 'embedded', 3],
    ['a-later-revision', { stale: 3, embedded: 0 }, 'chunked', 0],
    ['the-next-revision', { stale: 3, embedded: 0 }, 'chunked', 0],
  ])(
    'with the model "%s" leaves %j',
    async (modelName, expectedCounts, expectedStatus, expectedIndexedCount) => {
      const { context, corpusId, sourceId, getCounts } = await seedPendingCorpus();
      await embedCorpus(context, corpusId);

      markOutdatedEmbeddingsStale({ ...context, embedder: createHashedEmbedder(modelName) });

      expect(getCounts()).toMatchObject(expectedCounts);
      expect(getSource(context.database, sourceId).status).toBe(expectedStatus);
      expect(context.database.select().from(keywordIndex).all()).toHaveLength(expectedIndexedCount);
    },
  );
});
