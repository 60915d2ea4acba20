import { createHash } from 'node:crypto';
import { createBook } from '../../../test/fixtures/book-fixture';
import { encodeBundle } from '../../../test/fixtures/bundle-fixture';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createExportableCorpus, HILLS_BOOK, RIVERS_BOOK } from '../../../test/fixtures/exportable-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { chunks } from '../../db/schema/chunks';
import { setChunkExcluded } from '../chunk-edits/set-chunk-excluded';
import { generateSigningKey } from '../keys/signing-keys';
import { getExportSummary } from './get-export-summary';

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
