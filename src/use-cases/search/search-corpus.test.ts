import fc from 'fast-check';
import { createEqualChapters, FIELD_CHAPTERS, seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { setChunkExcluded } from '../chunk-edits/set-chunk-excluded';
import { embedCorpus } from '../embedding/embed-corpus';
import { saveExtraction } from '../extraction/save-extraction';
import { deleteSource } from '../sources/delete-source';
import { searchCorpus } from './search-corpus';

async function seedSearchableCorpus(mode, chapters = FIELD_CHAPTERS) {
  const context = await createTestContext();
  const corpus = await seedChapters(context, chapters);
  const runSearch = (query, options) =>
    searchCorpus(context, { corpusId: corpus.corpusId, query, mode }, options);
  const searchHeadings = async (query) => (await runSearch(query)).results.map(({ chunk }) => chunk.heading);
  return { ...corpus, context, runSearch, searchHeadings };
}

describe.each(['semantic', 'hybrid'])('searchCorpus in %s mode', (mode) => {
  it('returns the best match first, with its citation', async () => {
    const { runSearch } = await seedSearchableCorpus(mode);

    const { results } = await runSearch('otters hunting eels');

    expect(results[0].chunk).toMatchObject({
      heading: 'Otters',
      source: { citationLabel: 'Field Club (2020), Marsh Notes' },
    });
  });

  it('returns the first ten of equal chunks in document order', async () => {
    const { searchHeadings } = await seedSearchableCorpus(mode, createEqualChapters(12));

    expect(await searchHeadings('reeds')).toEqual(
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((number) => `Part ${number}`),
    );
  });

  it('multiplies the similarity by 1.5 at weight 3', async () => {
    const { runSearch, setWeight } = await seedSearchableCorpus(mode);
    setWeight('Otters', 3);

    const [{ score, similarity }] = (await runSearch('otters')).results;

    expect(score / similarity).toBeCloseTo(1.5);
  });

  it('omits a section whose weight became 0 after an earlier search', async () => {
    const { searchHeadings, setWeight } = await seedSearchableCorpus(mode);
    await searchHeadings('otters');

    setWeight('Otters', 0);

    expect(await searchHeadings('otters')).toEqual(['Herons', 'Oaks']);
  });

  it('omits and counts an excluded chunk', async () => {
    const { context, runSearch, getChunkId } = await seedSearchableCorpus(mode);
    setChunkExcluded(context, getChunkId('Otters'), true);

    expect(await runSearch('otters')).toMatchObject({
      searchedCount: 2,
      zeroWeightCount: 1,
      results: [{ chunk: { heading: 'Herons' } }, { chunk: { heading: 'Oaks' } }],
    });
  });

  it('omits chunks that a boundary edit made stale', async () => {
    const { searchHeadings, splitChunk } = await seedSearchableCorpus(mode);
    await searchHeadings('herons');

    splitChunk('Herons');

    expect(await searchHeadings('herons')).toEqual(['Otters', 'Oaks']);
  });

  it('finds the new chunk after a boundary edit and embedding', async () => {
    const { context, corpusId, runSearch, splitChunk } = await seedSearchableCorpus(mode);
    await runSearch('herons');
    splitChunk('Herons');
    await embedCorpus(context, corpusId);

    const { results } = await runSearch('herons');

    expect(results[0].chunk.text).toBe('Grey herons nest in the tall alders beside the creek.');
  });

  it('gives the same scores after re-extraction and embedding', async () => {
    const { context, corpusId, sourceId, runSearch } = await seedSearchableCorpus(mode);
    const getScores = async () => (await runSearch('creek otters')).results.map(({ score }) => score);
    const expectedScores = await getScores();

    await saveExtraction(context, { sourceId });
    await embedCorpus(context, corpusId);

    expect(await getScores()).toEqual(expectedScores);
  });

  it('gives the same results whatever another corpus contains', async () => {
    const { context, runSearch } = await seedSearchableCorpus(mode);
    const expectedResponse = await runSearch('creek otters badgers');

    await seedChapters(context, createEqualChapters(5, 'Badgers dig beside the creek.'));

    expect(await runSearch('creek otters badgers')).toEqual(expectedResponse);
  });

  it('finds nothing after the source is deleted', async () => {
    const { context, sourceId, searchHeadings } = await seedSearchableCorpus(mode);
    await searchHeadings('otters');

    await deleteSource(context, sourceId);

    expect(await searchHeadings('otters')).toEqual([]);
  });

  it.each([
    ['a quotation mark', '"', 0],
    ['an asterisk', '*', 0],
    ['emoji', '🦦🌳', 0],
    ['whitespace', ' \n', 0],
    ['NUL and a lone surrogate', '\0\ud83d', 0],
    ['a NEAR operator', 'a NEAR b', 3],
    ['a column filter', 'keywords:otter OR (eel* NOT "oak")', 3],
    ['SQL', "'; DROP TABLE chunks; --", 3],
    ['stop words', 'the and of', 3],
    ['a word of 10,000 characters', 'x'.repeat(10_000), 3],
    [
      '10,000 characters of distinct words',
      Array.from({ length: 2_000 }, (_, index) => 1_000 + index).join(' '),
      3,
    ],
  ])('treats %s as text', async (_description, query, expectedCount) => {
    const { runSearch } = await seedSearchableCorpus(mode);

    expect((await runSearch(query)).results).toHaveLength(expectedCount);
  });

  it('gives finite scores for any query', async () => {
    const { runSearch } = await seedSearchableCorpus(mode);

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (query) => {
        const { results } = await runSearch(query);
        expect(results.filter(({ score }) => !Number.isFinite(score))).toEqual([]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('searchCorpus', () => {
  it('blends the cosine with BM25 over the keywords', async () => {
    const { runSearch } = await seedSearchableCorpus('hybrid', { Long: 'Otter otter eel.', Short: 'Oak.' });

    const [{ similarity }] = (await runSearch('otter')).results;

    // cosine = 2 / √5; BM25 / idf = 2 × 2.2 / (2 + 1.2 × (0.25 + 0.75 × 3 / 2))
    expect(similarity).toBeCloseTo(0.5 * 0.894427 + 0.5 * 1.205479, 5);
  });

  it('matches Japanese words in hybrid mode', async () => {
    const { searchHeadings } = await seedSearchableCorpus('hybrid', {
      Rain: '雨が降っている。',
      Cat: '吾輩は猫である。',
    });

    expect(await searchHeadings('吾輩')).toEqual(['Cat', 'Rain']);
  });

  it('takes the snippet from the best-matching sentence', async () => {
    const { runSearch } = await seedSearchableCorpus('semantic');

    const [{ snippet }] = (await runSearch('where does a heron nest')).results;

    expect(snippet).toEqual([
      { text: 'Grey ', isHighlighted: false },
      { text: 'herons', isHighlighted: true },
      { text: ' ', isHighlighted: false },
      { text: 'nest', isHighlighted: true },
      { text: ' in the tall alders beside the creek.', isHighlighted: false },
    ]);
  });

  it('takes the snippet from the nearest sentence when no term matches', async () => {
    const { context, runSearch } = await seedSearchableCorpus('semantic', {
      Birds: 'Rain fell. Herons nest.',
    });
    const heronEmbedding = await context.embedder.embedQuery({ terms: ['heron'] });
    jest.spyOn(context.embedder, 'embedQuery').mockResolvedValue(heronEmbedding);

    const [{ snippet }] = (await runSearch('waterfowl')).results;

    expect(snippet).toEqual([{ text: 'Herons nest.', isHighlighted: false }]);
  });

  it('loads every chunk of a source that spans several pages of rows', async () => {
    const { searchHeadings } = await seedSearchableCorpus('semantic', {
      ...createEqualChapters(520),
      Last: 'Otters.',
    });

    expect((await searchHeadings('otters'))[0]).toBe('Last');
  });

  it('keeps the loaded matrix when a weight changes', async () => {
    const { context, runSearch, setWeight } = await seedSearchableCorpus('semantic');
    await runSearch('otters');
    const { matrix } = context.searchCache.entry;

    setWeight('Otters', 2);
    await runSearch('otters');

    expect(context.searchCache.entry.matrix).toBe(matrix);
  });

  it('applies a weight that changes during the search', async () => {
    const { context, searchHeadings, setWeight } = await seedSearchableCorpus('semantic');
    const { computeDotProducts } = context.vectorScorer;
    jest.spyOn(context.vectorScorer, 'computeDotProducts').mockImplementationOnce((matrix, query) => {
      setWeight('Otters', 0);
      return computeDotProducts(matrix, query);
    });

    expect(await searchHeadings('otters')).toEqual(['Herons', 'Oaks']);
  });

  it('stops when it is cancelled', async () => {
    const { runSearch } = await seedSearchableCorpus('semantic');

    await expect(runSearch('otters', { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});
