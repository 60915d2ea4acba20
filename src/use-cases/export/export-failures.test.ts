import { eq } from 'drizzle-orm';
import {
  createExportableCorpus,
  HILLS_BOOK,
  type ExportableCorpus,
} from '../../../test/fixtures/exportable-corpus';
import { listExports } from '../../db/queries/export-rows';
import { getCorpus } from '../../db/queries/records';
import { chunks } from '../../db/schema/chunks';
import { AppError } from '../../domain/errors/app-error';
import { deleteCorpus } from '../corpora/delete-corpus';
import { exportCorpus, type ExportProgress } from './export-corpus';

const NOTHING_EXPORTED = { nextVersion: 1, exportCount: 0, bundlePaths: [] };

async function getExportState({ context, corpusId }: ExportableCorpus): Promise<object> {
  const files = await context.fileStore.listFiles();
  return {
    nextVersion: getCorpus(context.database, corpusId).nextVersion,
    exportCount: listExports(context.database, corpusId).length,
    bundlePaths: files.map((file) => file.path).filter((path) => !path.includes('/sources/')),
  };
}

/** Exports, runs `action` when `stage` is first reported, and returns the error. */
function interruptExport(
  { context, corpusId }: ExportableCorpus,
  stage: ExportProgress['stage'],
  action: (controller: AbortController) => void,
): Promise<unknown> {
  const controller = new AbortController();
  const onProgress = (progress: ExportProgress) => void (progress.stage === stage && action(controller));
  return exportCorpus(context, { corpusId }, { signal: controller.signal, onProgress }).catch(
    (error) => error,
  );
}

describe('a refused export', () => {
  it.each([
    ['a pending chunk', { status: 'pending' }, 'export-unembedded-chunks'],
    ['a stale chunk that is excluded', { status: 'stale', excluded: true }, 'export-unembedded-chunks'],
    ['an embedding of another model', { embeddingModel: 'older-1' }, 'export-unembedded-chunks'],
    ['a NaN embedding', { embedding: new Float32Array(384).fill(NaN) }, 'bundle-invalid-embedding'],
  ] as const)('has %s', async (_name, changes, code) => {
    const corpus = await createExportableCorpus();
    corpus.context.database.update(chunks).set(changes).where(eq(chunks.locator, 'Deltas')).run();

    await expect(corpus.exportVersion()).rejects.toMatchObject({ code });
    expect(await getExportState(corpus)).toEqual(NOTHING_EXPORTED);
  });

  it('has no included chunk', async () => {
    const corpus = await createExportableCorpus({ documents: [HILLS_BOOK] });
    corpus.setWeight('Ridges', 0);

    await expect(corpus.exportVersion()).rejects.toMatchObject({ code: 'export-no-chunks' });
  });

  it('has a changelog of 501 characters', async () => {
    const corpus = await createExportableCorpus();

    await expect(corpus.exportVersion('a'.repeat(501))).rejects.toMatchObject({ code: 'invalid-input' });
  });

  it('has lost its private key', async () => {
    const corpus = await createExportableCorpus();
    await corpus.exportVersion();
    corpus.context.secretStore.secrets.clear();

    await expect(corpus.exportVersion()).rejects.toMatchObject({ code: 'signing-key-missing' });
  });
});

describe('a failed export leaves nothing behind', () => {
  it('when there is too little free space', async () => {
    const corpus = await createExportableCorpus();
    corpus.context.fileStore.setFreeByteCount(1_000);

    await expect(corpus.exportVersion()).rejects.toMatchObject({ code: 'not-enough-space' });
    expect(await getExportState(corpus)).toEqual(NOTHING_EXPORTED);
  });

  it('when the disk fills during the write', async () => {
    const corpus = await createExportableCorpus();

    const error = await interruptExport(corpus, 'signing', () =>
      corpus.context.fileStore.setFreeByteCount(1_000),
    );

    expect(error).toMatchObject({ code: 'not-enough-space' });
    expect(await getExportState(corpus)).toEqual(NOTHING_EXPORTED);
  });

  it('when the file reads back differently', async () => {
    const corpus = await createExportableCorpus();
    const { fileStore } = corpus.context;
    const { openFile } = fileStore;
    jest.spyOn(fileStore, 'openFile').mockImplementationOnce((path) => {
      fileStore.writeFile(path, fileStore.readFile(path).subarray(1));
      return openFile(path);
    });

    await expect(corpus.exportVersion()).rejects.toMatchObject({ code: 'export-write-failed' });
    expect(await getExportState(corpus)).toEqual(NOTHING_EXPORTED);
  });

  it('when the rename fails', async () => {
    const corpus = await createExportableCorpus();
    jest
      .spyOn(corpus.context.fileStore, 'moveFile')
      .mockRejectedValue(new AppError('not-enough-space', 'Full'));

    await expect(corpus.exportVersion()).rejects.toMatchObject({ code: 'not-enough-space' });
    expect(await getExportState(corpus)).toEqual(NOTHING_EXPORTED);
  });

  it.each(['measuring', 'signing', 'writing'] as const)('when it is cancelled while %s', async (stage) => {
    const corpus = await createExportableCorpus();

    expect(await interruptExport(corpus, stage, (controller) => controller.abort())).toMatchObject({
      code: 'cancelled',
    });
    expect(await getExportState(corpus)).toEqual(NOTHING_EXPORTED);
  });

  it.each(['measuring', 'signing', 'writing'] as const)(
    'when the corpus is edited while %s',
    async (stage) => {
      const corpus = await createExportableCorpus();

      const error = await interruptExport(corpus, stage, () => corpus.setWeight('Deltas', 2));

      expect(error).toMatchObject({ code: 'corpus-changed' });
      expect(await getExportState(corpus)).toEqual(NOTHING_EXPORTED);
    },
  );

  it.each(['measuring', 'signing'] as const)('when the corpus is deleted while %s', async (stage) => {
    const corpus = await createExportableCorpus();

    const error = await interruptExport(corpus, stage, () => deleteCorpus(corpus.context, corpus.corpusId));

    expect(error).toMatchObject({ code: 'not-found' });
    expect(await corpus.context.fileStore.listFiles()).toEqual([]);
  });
});
