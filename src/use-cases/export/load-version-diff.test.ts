import { replaceText } from '../../../test/fixtures/bundle-fixture';
import { seedChapters } from '../../../test/fixtures/chapter-corpus';
import {
  createExportableCorpus,
  HILLS_BOOK,
  RIVERS_BOOK,
  type ExportableCorpus,
} from '../../../test/fixtures/exportable-corpus';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { exportedSources } from '../../db/schema/exports';
import { saveExtraction } from '../extraction/save-extraction';
import { deleteSource } from '../sources/delete-source';
import { exportCorpus } from './export-corpus';
import { loadVersionDiff } from './load-version-diff';
import { readChangedChunks } from './read-changed-chunks';

/** Returns the kind and text of every changed chunk. */
async function listChanges({ context, corpusId }: ExportableCorpus, exportId?: string): Promise<unknown[]> {
  const diff = await loadVersionDiff(context, { corpusId, exportId });
  const chunksBySource = await Promise.all(
    diff.sources.map(({ sourceId, chunkChanges }) =>
      readChangedChunks(context, { diff, sourceId, changes: chunkChanges }),
    ),
  );
  return chunksBySource.flat().map(({ change, passage }) => [change.kind, passage?.text ?? null]);
}

async function createEditedCorpus(): Promise<ExportableCorpus & { firstFilePath: string }> {
  const corpus = await createExportableCorpus();
  const { filePath } = await corpus.exportVersion();
  corpus.setWeight('Meanders', 0);
  corpus.setWeight('Deltas', 2);
  await corpus.addDocument(HILLS_BOOK);
  return { ...corpus, firstFilePath: filePath };
}

const EDITS = [
  ['removed', 'The current cuts the outer bank.'],
  ['reweighted', 'Silt settles where the river slows.'],
  ['added', 'Wind strips the soil from the crest.'],
];

it('compares the next export with the latest', async () => {
  expect(await listChanges(await createEditedCorpus())).toEqual(EDITS);
});

it('compares a past export with the one before it, whatever happened since', async () => {
  const corpus = await createEditedCorpus();
  const { id } = await corpus.exportVersion();
  await deleteSource(corpus.context, corpus.sources[0].id);
  await corpus.exportVersion();

  expect(await listChanges(corpus, id)).toEqual(EDITS);
});

it('shows the first version as all added', async () => {
  const corpus = await createExportableCorpus({ documents: [HILLS_BOOK] });
  const { id } = await corpus.exportVersion();

  expect(await listChanges(corpus, id)).toEqual([['added', 'Wind strips the soil from the crest.']]);
});

it('opens no bundle file', async () => {
  const { context, corpusId } = await createEditedCorpus();
  const openFile = jest.spyOn(context.fileStore, 'openFile');

  await loadVersionDiff(context, { corpusId });

  expect(openFile).not.toHaveBeenCalled();
});

it('finds no change after re-extracting the same text', async () => {
  const corpus = await createExportableCorpus();
  await corpus.exportVersion();

  await saveExtraction(corpus.context, { sourceId: corpus.sources[0].id });

  expect(await listChanges(corpus)).toEqual([]);
});

it("reads a deleted source's text from the bundle, because the database has none", async () => {
  const corpus = await createExportableCorpus({ documents: [RIVERS_BOOK, HILLS_BOOK] });
  await corpus.exportVersion();

  await deleteSource(corpus.context, corpus.sources[1].id);

  expect(await listChanges(corpus)).toEqual([['removed', 'Wind strips the soil from the crest.']]);
  expect(JSON.stringify(corpus.context.database.select().from(exportedSources).all())).not.toContain('soil');
});

it('gives no removed text when the earlier file is missing', async () => {
  const corpus = await createEditedCorpus();

  await corpus.context.fileStore.deletePath(corpus.firstFilePath);

  expect(await listChanges(corpus)).toEqual([['removed', null], ...EDITS.slice(1)]);
});

it.each(['inner', 'outermost'])(
  'gives no removed text when "outer" was altered to "%s"',
  async (replacement) => {
    const corpus = await createEditedCorpus();
    const { fileStore } = corpus.context;

    fileStore.writeFile(
      corpus.firstFilePath,
      replaceText(fileStore.readFile(corpus.firstFilePath), 'outer', replacement),
    );

    expect(await listChanges(corpus)).toEqual([['removed', null], ...EDITS.slice(1)]);
  },
);

it('finds no change in a corpus that is read in several batches', async () => {
  const context = await createTestContext();
  const chapters = Object.fromEntries(
    Array.from({ length: 600 }, (_, index) => [`Part ${index}`, `Reeds grow in bed ${index}.`]),
  );
  const { corpusId } = await seedChapters(context, chapters);
  await exportCorpus(context, { corpusId });

  expect((await loadVersionDiff(context, { corpusId })).sources).toEqual([]);
});
