import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createBook } from '../../../test/fixtures/book-fixture';
import { encodeBundle } from '../../../test/fixtures/bundle-fixture';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import {
  createExportableCorpus,
  HILLS_BOOK,
  RIVERS_BOOK,
  type ExportableCorpus,
} from '../../../test/fixtures/exportable-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { listExports } from '../../db/queries/export-rows';
import { getCorpus } from '../../db/queries/records';
import { chunks } from '../../db/schema/chunks';
import { AppError } from '../../domain/errors/app-error';
import { setChunkExcluded } from '../chunk-edits/set-chunk-excluded';
import { deleteCorpus } from '../corpora/delete-corpus';
import { generateSigningKey } from '../keys/signing-keys';
import { exportCorpus, type ExportProgress } from './export-corpus';
import { getExportSummary } from './get-export-summary';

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

describe('the bundle', () => {
  it('has exactly the fields of the format', async () => {
    const corpus = await createExportableCorpus({ documents: [HILLS_BOOK] });
    const row = await corpus.exportVersion('First edition.');
    const sourceId = corpus.sources[0].id;

    expect(corpus.readBundle(row)).toStrictEqual({
      format: 'corpus/1',
      corpus: {
        title: 'Field Notes',
        description: null,
        version: 1,
        createdAt: row.createdAt.toISOString(),
        changelog: 'First edition.',
        previousSha256: null,
      },
      sources: [
        {
          id: sourceId,
          citationLabel: 'Hills',
          title: 'Hills',
          authors: null,
          year: null,
          publisher: null,
          kind: 'epub',
        },
      ],
      chunks: [
        {
          id: expect.any(String),
          sourceId,
          locator: 'Ridges',
          heading: 'Ridges',
          text: 'Wind strips the soil from the crest.',
          weight: 1,
          embedding: expect.any(String),
        },
      ],
      embeddingModel: { name: corpus.context.embedder.modelName, dim: 384 },
      signature: {
        alg: 'Ed25519',
        publicKey: expect.any(String),
        fingerprint: row.keyFingerprint,
        sig: expect.any(String),
      },
    });
  });

  it('is the RFC 8785 form of its content', async () => {
    const documents = [createBook('“Q” \\ 語', { 'A "B"': 'Ünï "cödé" \\ 🙂 語.' }), RIVERS_BOOK];
    const corpus = await createExportableCorpus({ documents });
    const row = await corpus.exportVersion('One\n\ttwo');

    expect(corpus.context.fileStore.readFile(row.filePath)).toEqual(encodeBundle(corpus.readBundle(row)));
  });

  it('is recorded with the hash and size of its file', async () => {
    const corpus = await createExportableCorpus();
    const row = await corpus.exportVersion();
    const bytes = corpus.context.fileStore.readFile(row.filePath);

    expect(row).toMatchObject({
      sha256: createHash('sha256').update(bytes).digest('hex'),
      byteCount: bytes.length,
    });
  });

  it('is signed from a buffer of exactly its size', async () => {
    const corpus = await createExportableCorpus({
      documents: [createBook('語', { 語: '"語" 🙂.' }), RIVERS_BOOK],
    });
    const signMessage = jest.spyOn(corpus.context.crypto, 'signMessage');

    await corpus.exportVersion();

    const [message] = signMessage.mock.calls[0];
    expect(message.buffer.byteLength).toBe(message.length);
  });

  it('holds the stored embedding as little-endian float32', async () => {
    const corpus = await createExportableCorpus({ documents: [HILLS_BOOK] });
    corpus.context.database
      .update(chunks)
      .set({ embedding: new Float32Array(384).fill(-0.5) })
      .run();

    const [chunk] = corpus.readBundle(await corpus.exportVersion()).chunks;

    expect(Buffer.from(chunk.embedding, 'base64').toString('hex')).toBe('000000bf'.repeat(384));
  });

  it('lists the chunks of a section longer than a page once and in order', async () => {
    const paragraphs = Array.from({ length: 120 }, (_, index) => createProse(250, index + 1));
    const corpus = await createExportableCorpus({
      documents: [createEpub({ title: 'Long', chapters: [{ heading: 'Only', paragraphs }] })],
    });

    expect(corpus.readBundle(await corpus.exportVersion()).chunks.map((chunk) => chunk.text)).toEqual(
      paragraphs,
    );
  });

  it('carries the product of nested weights', async () => {
    const children = [{ heading: 'Child', paragraphs: ['Inner text.'] }];
    const document = createEpub({
      title: 'Nested',
      chapters: [{ heading: 'Parent', paragraphs: ['Outer text.'], children }],
    });
    const corpus = await createExportableCorpus({ documents: [document] });
    corpus.setWeight('Parent', 3);
    corpus.setWeight('Child', 3);

    expect(corpus.readBundle(await corpus.exportVersion()).chunks.map((chunk) => chunk.weight)).toEqual([
      3, 9,
    ]);
  });

  it('omits chunks that are excluded or have weight 0', async () => {
    const corpus = await createExportableCorpus();
    const [firstChunk] = corpus.readBundle(await corpus.exportVersion()).chunks;
    setChunkExcluded(corpus.context, firstChunk.id, true);
    corpus.setWeight('Deltas', 0);

    expect(corpus.readBundle(await corpus.exportVersion()).chunks.map((chunk) => chunk.heading)).toEqual([
      'Meanders',
    ]);
  });

  it('omits a source without exported chunks', async () => {
    const corpus = await createExportableCorpus({ documents: [HILLS_BOOK, RIVERS_BOOK] });
    corpus.setWeight('Ridges', 0);

    expect(corpus.readBundle(await corpus.exportVersion()).sources.map((source) => source.title)).toEqual([
      'Rivers',
    ]);
  });

  it('is named by the sanitized title and the version', async () => {
    const corpus = await createExportableCorpus({ title: '../A/B "notes"' });

    expect((await corpus.exportVersion()).filePath).toBe(
      `corpora/${corpus.corpusId}/exports/A B notes-v1.corpus`,
    );
  });

  it.each([
    ['an unpaired surrogate and NUL', 'a\ud83d\0b', 'ab'],
    ['only whitespace', ' \n ', null],
    ['500 emoji', '🙂'.repeat(500), '🙂'.repeat(500)],
  ])('cleans a changelog with %s', async (_name, changelog, expected) => {
    const corpus = await createExportableCorpus();

    expect(corpus.readBundle(await corpus.exportVersion(changelog)).corpus.changelog).toBe(expected);
  });
});

describe('the version chain', () => {
  it('gives simultaneous exports consecutive, linked versions', async () => {
    const corpus = await createExportableCorpus();

    const [first, second] = await Promise.all([corpus.exportVersion(), corpus.exportVersion()]);

    expect([first.version, second.version, second.previousSha256]).toEqual([1, 2, first.sha256]);
  });

  it('continues across a key change', async () => {
    const corpus = await createExportableCorpus();
    const first = await corpus.exportVersion();
    const { fingerprint } = await generateSigningKey(corpus.context);

    expect(await corpus.exportVersion()).toMatchObject({
      previousSha256: first.sha256,
      keyFingerprint: fingerprint,
    });
  });
});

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

describe('getExportSummary', () => {
  it('counts what is exported and what is left out', async () => {
    const corpus = await createExportableCorpus({ documents: [RIVERS_BOOK, HILLS_BOOK] });
    await corpus.exportVersion();
    corpus.setWeight('Deltas', 0);

    expect(getExportSummary(corpus.context, corpus.corpusId)).toMatchObject({
      nextVersion: 2,
      previousVersion: 1,
      sourceCount: 2,
      chunkCount: 3,
      leftOutChunkCount: 1,
      blocker: null,
    });
  });
});
