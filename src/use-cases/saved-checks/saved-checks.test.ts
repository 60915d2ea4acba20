import { createEqualChapters, FIELD_CHAPTERS, seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import { createTestContext, seedCorpus } from '../../../test/fixtures/seed-corpus';
import { listSavedChecks } from '../../db/queries/saved-checks';
import { listSourceChunks } from '../../db/queries/section-chunks';
import { setChunkExcluded } from '../chunk-edits/set-chunk-excluded';
import { embedCorpus } from '../embedding/embed-corpus';
import { exportCorpus } from '../export/export-corpus';
import { saveExtraction } from '../extraction/save-extraction';
import { deleteSource } from '../sources/delete-source';
import { deleteCheck } from './delete-check';
import { runSavedChecks } from './run-saved-checks';
import { saveCheck } from './save-check';

async function seedHeronCheck(chapters = FIELD_CHAPTERS) {
  const context = await createTestContext();
  const corpus = await seedChapters(context, chapters);
  const input = { chunkId: corpus.getChunkId('Herons'), query: 'herons nesting', mode: 'semantic' };
  const check = await saveCheck(context, input);
  const getOutcomes = async () =>
    (await runSavedChecks(context, corpus.corpusId)).map(({ outcome }) => outcome);
  return { ...corpus, context, input, check, getOutcomes };
}

describe('saveCheck', () => {
  it('anchors the check on the sentence that best matches the query', async () => {
    const { check } = await seedHeronCheck();

    expect(check.anchorText).toBe('Grey herons nest in the tall alders beside the creek.');
  });

  it('does not anchor on a short sentence that other chunks may repeat', async () => {
    const { check } = await seedHeronCheck({
      Herons: 'Herons nest. They choose the tall alders that stand beside the creek.',
    });

    expect(check.anchorText).toBe('They choose the tall alders that stand beside the creek.');
  });

  it('saves one check for two overlapping calls', async () => {
    const { context, corpusId, input } = await seedHeronCheck();
    const otherInput = { ...input, query: 'alders' };

    await Promise.all([saveCheck(context, otherInput), saveCheck(context, otherInput)]);

    expect(listSavedChecks(context.database, corpusId).map(({ query }) => query)).toEqual([
      'herons nesting',
      'alders',
    ]);
  });

  it('rejects a blank query', async () => {
    const { context, input } = await seedHeronCheck();

    await expect(saveCheck(context, { ...input, query: ' \0 ' })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('runSavedChecks', () => {
  it('reports the rank of a passage in the top 10', async () => {
    const { getOutcomes } = await seedHeronCheck();

    expect(await getOutcomes()).toEqual([1]);
  });

  it('finds the passage after a boundary edit', async () => {
    const { context, corpusId, getOutcomes, splitChunk } = await seedHeronCheck();

    splitChunk('Herons');
    await embedCorpus(context, corpusId);

    expect(await getOutcomes()).toEqual([1]);
  });

  it('finds the passage after re-extraction', async () => {
    const { context, corpusId, sourceId, getOutcomes } = await seedHeronCheck();

    await saveExtraction(context, { sourceId });
    await embedCorpus(context, corpusId);

    expect(await getOutcomes()).toEqual([1]);
  });

  it('reports a passage that a lower weight pushed out of the top 10', async () => {
    const { getOutcomes, setWeight } = await seedHeronCheck({
      Herons: 'Herons nest in alders.',
      ...createEqualChapters(10, 'Herons nest in willows.'),
    });

    setWeight('Herons', 0.5);

    expect(await getOutcomes()).toEqual(['outranked']);
  });

  it.each([
    ['zero-weight', ({ setWeight }) => setWeight('Herons', 0)],
    ['excluded', ({ context, input }) => setChunkExcluded(context, input.chunkId, true)],
    ['unembedded', ({ splitChunk }) => splitChunk('Herons')],
  ])('reports a passage that is %s', async (expectedOutcome, editCorpus) => {
    const corpus = await seedHeronCheck();

    editCorpus(corpus);

    expect(await corpus.getOutcomes()).toEqual([expectedOutcome]);
  });

  it('reports a passage that re-extraction left out', async () => {
    const context = await createTestContext();
    const pages = [
      ['Reeds grow beside the creek.'],
      ['Grey herons nest in the tall alders beside the creek.'],
    ];
    const { corpus, sources } = await seedCorpus(context, {
      documents: [await createPdf({ pages })],
      stage: 'embedded',
    });
    const [chunk] = listSourceChunks(context.database, sources[0].id);
    await saveCheck(context, { chunkId: chunk.id, query: 'herons', mode: 'hybrid' });

    await saveExtraction(context, { sourceId: sources[0].id, settings: { pageStart: 1, pageEnd: 1 } });

    expect(await runSavedChecks(context, corpus.id)).toMatchObject([{ outcome: 'missing', chunk: null }]);
  });

  it('loads no model for a corpus without checks', async () => {
    const { context, check, getOutcomes } = await seedHeronCheck();
    deleteCheck(context, check);
    const loadSpy = jest.spyOn(context.embedder, 'load');

    expect(await getOutcomes()).toEqual([]);
    expect(loadSpy).not.toHaveBeenCalled();
  });
});

describe('a saved check', () => {
  it('is deleted with its source', async () => {
    const { context, corpusId, sourceId } = await seedHeronCheck();

    await deleteSource(context, sourceId);

    expect(listSavedChecks(context.database, corpusId)).toEqual([]);
  });

  it('does not block an export when it has dropped', async () => {
    const { context, corpusId, setWeight } = await seedHeronCheck();
    setWeight('Herons', 0);

    expect(await exportCorpus(context, { corpusId })).toMatchObject({ version: 1 });
  });
});
