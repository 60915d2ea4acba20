import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createSingleChapterEpub } from '../../../test/fixtures/paragraph-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { getCorpus, getSource } from '../../db/queries/records';
import { chunks, type Chunk } from '../../db/schema/chunks';
import type { CuratedSpan } from '../../domain/chunking/chunk-content';
import { embedCorpus } from '../embedding/embed-corpus';
import { getSourceOverview } from '../weights/get-source-overview';
import { applyChunkRange } from './apply-chunk-range';
import { getSectionChunks } from './get-section-chunks';
import { saveChunkEdits } from './save-chunk-edits';
import { setChunkExcluded } from './set-chunk-excluded';
import { setChunkRange } from './set-chunk-range';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function seedSection(document: Uint8Array, stage: 'chunked' | 'embedded' = 'embedded') {
  const { corpus, sources } = await seedCorpus(context, { documents: [document], stage });
  const section = getSectionChunks(context, getSourceOverview(context, sources[0].id).sections[0].id);
  return { corpusId: corpus.id, ...section };
}

function listChunks(): Chunk[] {
  return context.database.select().from(chunks).orderBy(chunks.ordinal).all();
}

function createSpan(
  firstParagraphOrdinal: number,
  lastParagraphOrdinal: number,
  excluded: boolean = false,
): CuratedSpan {
  return { firstParagraphOrdinal, lastParagraphOrdinal, excluded };
}

describe('saveChunkEdits', () => {
  const threeChunkEpub = createSingleChapterEpub([300, 300, 300]);
  const mergedSpans = [createSpan(0, 1), createSpan(2, 2)];

  it('marks a merged chunk stale, without an embedding', async () => {
    const section = await seedSection(threeChunkEpub);

    saveChunkEdits(context, { ...section, spans: mergedSpans });

    expect(listChunks()[0]).toMatchObject({ wordCount: 600, status: 'stale', embedding: null });
  });

  it('keeps the id, status and embedding of an unchanged chunk that moves up', async () => {
    const section = await seedSection(threeChunkEpub);
    const lastChunk = listChunks()[2];

    saveChunkEdits(context, { ...section, spans: mergedSpans });

    expect(listChunks()[1]).toEqual({ ...lastChunk, ordinal: 1 });
  });

  it('keeps the id of the unchanged one of two chunks with equal text', async () => {
    const refrain = createProse(300);
    const paragraphs = [refrain, createProse(300, 2), refrain];
    const section = await seedSection(
      createEpub({ title: 'Songs', chapters: [{ heading: 'Song', paragraphs }] }),
    );

    saveChunkEdits(context, { ...section, spans: mergedSpans });

    expect(listChunks()[1].id).toBe(section.chunks[2].id);
  });

  it('returns the source to chunked', async () => {
    const section = await seedSection(threeChunkEpub);

    saveChunkEdits(context, { ...section, spans: mergedSpans });

    expect(getSource(context.database, section.sourceId).status).toBe('chunked');
  });

  it('does not make an excluded chunk stale', async () => {
    const section = await seedSection(threeChunkEpub);

    saveChunkEdits(context, {
      ...section,
      spans: [createSpan(0, 0, true), createSpan(1, 1), createSpan(2, 2)],
    });

    expect(listChunks()[0]).toMatchObject({ id: section.chunks[0].id, excluded: true, status: 'embedded' });
  });

  it('refuses edits of chunks that changed since they were read', async () => {
    const section = await seedSection(threeChunkEpub);
    setChunkExcluded(context, section.chunks[2].id, true);

    expect(() => saveChunkEdits(context, { ...section, spans: mergedSpans })).toThrow(
      expect.objectContaining({ code: 'chunks-changed' }),
    );
  });

  it('accepts edits of chunks that were embedded since they were read', async () => {
    const section = await seedSection(threeChunkEpub, 'chunked');
    await embedCorpus(context, section.corpusId);

    saveChunkEdits(context, { ...section, spans: mergedSpans });

    expect(listChunks().map((chunk) => chunk.status)).toEqual(['stale', 'embedded']);
  });

  it.each([
    ['a gap', [createSpan(0, 0), createSpan(2, 2)]],
    ['an overlap', [createSpan(0, 1), createSpan(1, 2)]],
    ['a missing end', [createSpan(0, 1)]],
  ])('rejects spans with %s', async (_description, spans) => {
    const section = await seedSection(threeChunkEpub);

    expect(() => saveChunkEdits(context, { ...section, spans })).toThrow(
      expect.objectContaining({ code: 'invalid-input' }),
    );
  });
});

describe('setChunkRange', () => {
  it.each([
    [400, 400],
    [10, 400],
    [120, 2001],
    [120.5, 400],
  ])('rejects %d to %d words', async (chunkMinWords, chunkMaxWords) => {
    const { corpusId } = await seedSection(createSingleChapterEpub([150]));

    expect(() => setChunkRange(context, corpusId, { chunkMinWords, chunkMaxWords })).toThrow(
      expect.objectContaining({ code: 'invalid-input' }),
    );
  });
});

describe('applyChunkRange', () => {
  const narrowRange = { chunkMinWords: 50, chunkMaxWords: 200 };

  it('stores the range', async () => {
    const { corpusId } = await seedSection(createSingleChapterEpub([150]));

    await applyChunkRange(context, { corpusId, range: narrowRange });

    expect(getCorpus(context.database, corpusId)).toMatchObject(narrowRange);
  });

  it('marks new chunks stale and keeps an unchanged one embedded', async () => {
    const { corpusId } = await seedSection(createSingleChapterEpub([380, 150]));

    await applyChunkRange(context, { corpusId, range: narrowRange });

    expect(listChunks()).toMatchObject([
      { wordCount: 190, status: 'stale' },
      { wordCount: 190, status: 'stale' },
      { wordCount: 150, status: 'embedded', firstParagraphOrdinal: 2 },
    ]);
  });

  it('leaves the new chunks of a section that was never embedded pending', async () => {
    const { corpusId } = await seedSection(createSingleChapterEpub([380]), 'chunked');

    await applyChunkRange(context, { corpusId, range: narrowRange });

    expect(listChunks().map((chunk) => chunk.status)).toEqual(['pending', 'pending']);
  });

  it('keeps excluded text excluded and apart from included text', async () => {
    const section = await seedSection(createSingleChapterEpub([300, 300, 300, 300]));
    setChunkExcluded(context, section.chunks[2].id, true);

    await applyChunkRange(context, {
      corpusId: section.corpusId,
      range: { chunkMinWords: 500, chunkMaxWords: 2000 },
    });

    expect(listChunks()).toMatchObject([
      { wordCount: 600, excluded: false },
      { wordCount: 300, excluded: true },
      { wordCount: 300, excluded: false },
    ]);
  });

  it('does not overwrite an exclusion made during the job', async () => {
    const section = await seedSection(createSingleChapterEpub([380]));

    const job = applyChunkRange(context, { corpusId: section.corpusId, range: narrowRange });
    setChunkExcluded(context, section.chunks[0].id, true);

    await expect(job).rejects.toMatchObject({ code: 'corpus-changed' });
  });
});
