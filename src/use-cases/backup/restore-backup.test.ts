import { sql } from 'drizzle-orm';
import { strToU8 } from 'fflate';
import { createHashedEmbedder } from '../../../test/fakes/hashed-embedder';
import {
  createBackupBytes,
  editBackupContent,
  editBackupEntries,
  editBackupManifest,
} from '../../../test/fixtures/backup-fixture';
import { FIELD_CHAPTERS, seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { countCorpusChunks } from '../../db/queries/chunk-counts';
import { getSource } from '../../db/queries/records';
import { createMemoryByteSource } from '../../domain/byte-source';
import { setChunkExcluded } from '../chunk-edits/set-chunk-excluded';
import { listCorpusSummaries } from '../corpora/list-corpus-summaries';
import { exportCorpus } from '../export/export-corpus';
import { saveExtraction } from '../extraction/save-extraction';
import type { JobOptions } from '../jobs/job';
import { saveCheck } from '../saved-checks/save-check';
import { searchCorpus } from '../search/search-corpus';
import { startApp } from '../startup/start-app';
import { omitFields } from './backup-records';
import { restoreBackup, type RestoredCorpus } from './restore-backup';

/** Every table with corpus data. A new table is compared too, unless it is listed here. */
const TABLE_NAMES = sql`SELECT name FROM sqlite_schema WHERE type = 'table'
  AND name NOT IN ('preferences', 'sqlite_sequence', '__drizzle_migrations') AND name NOT LIKE 'keyword_index_%'
  AND name <> 'keyword_occurrences'`;

/** Returns all rows and files, without the columns and caches that differ between phones. */
async function readState({ database, fileStore }: TestContext): Promise<Record<string, string[]>> {
  const tables = database.all<{ name: string }>(TABLE_NAMES).map(({ name }) => {
    const rows = database.all<object>(sql`SELECT * FROM ${sql.identifier(name)}`);
    return [name, rows.map((row) => JSON.stringify(omitFields(row, 'rowId', 'revision', 'origin'))).sort()];
  });
  const files = (await fileStore.listFiles()).filter(
    ({ path }) => !/^temporary\/backup\/|content\.jsonl$/.test(path),
  );
  return {
    ...Object.fromEntries(tables),
    files: files.map(({ path, byteCount }) => `${path} ${byteCount}`).sort(),
  };
}

function restoreBytes(
  context: TestContext,
  bytes: Uint8Array,
  options?: JobOptions,
): Promise<RestoredCorpus> {
  return restoreBackup(context, createMemoryByteSource(bytes), options);
}

describe('restoreBackup', () => {
  let oldPhone: TestContext;
  let newPhone: TestContext;
  let backup: Uint8Array;
  let corpusId: string;
  let sourceId: string;

  beforeAll(async () => {
    oldPhone = await createTestContext();
    // The long chapter takes several pages of rows and several transactions.
    const longChapter = Array.from({ length: 150 }, (_text, seed) => createProse(210, seed));
    const corpus = await seedChapters(oldPhone, { ...FIELD_CHAPTERS, Long: longChapter });
    ({ corpusId, sourceId } = corpus);
    corpus.setWeight('Otters', 2.5);
    setChunkExcluded(oldPhone, corpus.getChunkId('Oaks'), true);
    await saveCheck(oldPhone, { chunkId: corpus.getChunkId('Otters'), query: 'eels', mode: 'hybrid' });
    await exportCorpus(oldPhone, { corpusId, changelog: 'First “edition”\n</script>' });
    corpus.splitChunk('Herons');
    backup = await createBackupBytes(oldPhone, corpusId);
  });
  beforeEach(async () => {
    newPhone = await createTestContext();
  });

  it('restores every row and file', async () => {
    await restoreBytes(newPhone, backup);

    expect(await readState(newPhone)).toEqual(await readState(oldPhone));
  });

  it('restores PDF positions, nested sections and covers', async () => {
    const phone = await createTestContext();
    const chapter = {
      heading: 'A',
      paragraphs: ['One.'],
      children: [{ heading: 'B', paragraphs: [createProse(900)] }],
    };
    const epub = createEpub({ title: 'Book', coverPng: new Uint8Array([1, 2, 3]), chapters: [chapter] });
    const pdf = await createPdf({ pages: [[createProse(80)], [createProse(80, 2)]] });
    const { corpus } = await seedCorpus(phone, { documents: [pdf, epub], stage: 'chunked' });

    await restoreBytes(newPhone, await createBackupBytes(phone, corpus.id));

    expect(await readState(newPhone)).toEqual(await readState(phone));
  });

  it('gives the same keyword search results', async () => {
    const input = { corpusId, query: 'otters hunt eels', mode: 'hybrid' } as const;
    const listScores = async (phone: TestContext): Promise<number[]> =>
      (await searchCorpus(phone, input)).results.map((result) => result.score);

    await restoreBytes(newPhone, backup);

    expect(await listScores(newPhone)).toEqual(await listScores(oldPhone));
  });

  it('allows re-extraction from the restored original', async () => {
    await restoreBytes(newPhone, backup);

    expect(await saveExtraction(newPhone, { sourceId })).toMatchObject({ chunkCount: 153 });
  });

  it('marks the embeddings of another model revision stale', async () => {
    const phone = await createTestContext({ embedder: createHashedEmbedder('next-revision') });

    await restoreBytes(phone, backup);

    expect(countCorpusChunks(phone.database, corpusId)).toMatchObject({ embedded: 0, stale: 154 });
    expect(getSource(phone.database, sourceId).status).toBe('chunked');
  });

  it('keeps an export inside its directory whatever its title is', async () => {
    await restoreBytes(
      newPhone,
      editBackupManifest(backup, (manifest) => (manifest.exports[0].fileTitle = '../../x')),
    );

    expect((await newPhone.fileStore.listFiles()).map(({ path }) => path)).toContain(
      `corpora/${corpusId}/exports/x-v1.corpus`,
    );
  });

  it('refuses a corpus that is already on the phone', async () => {
    const state = await readState(oldPhone);

    await expect(restoreBytes(oldPhone, backup)).rejects.toMatchObject({ code: 'backup-corpus-exists' });
    expect(await readState(oldPhone)).toEqual(state);
  });

  it('refuses a backup whose ids belong to another corpus, and leaves that corpus as it is', async () => {
    await restoreBytes(newPhone, backup);
    const state = await readState(newPhone);
    const copy = editBackupManifest(
      backup,
      (manifest) => (manifest.corpus.id = newPhone.crypto.createUuid()),
    );

    await expect(restoreBytes(newPhone, copy)).rejects.toMatchObject({ code: 'backup-damaged' });
    expect(await readState(newPhone)).toEqual(state);
  });

  it.each<[string, string, () => Uint8Array]>([
    ['an empty file', 'backup-unrecognized', () => new Uint8Array()],
    ['an EPUB', 'backup-unrecognized', () => createEpub({ title: 'Book', chapters: [] })],
    ['a truncated file', 'backup-damaged', () => backup.slice(0, -100)],
    [
      'a changed byte',
      'backup-damaged',
      () => backup.map((byte, index) => (index === backup.length >> 1 ? byte ^ 1 : byte)),
    ],
    [
      'a newer format',
      'backup-too-new',
      () =>
        editBackupManifest(backup, (manifest) =>
          Object.assign(manifest, { format: 'corpus-backup/2', corpus: null }),
        ),
    ],
    [
      'the entry "../x"',
      'backup-unsafe-path',
      () => editBackupEntries(backup, (entries) => (entries['../x'] = strToU8('x'))),
    ],
    [
      'the entry "/x"',
      'backup-unsafe-path',
      () => editBackupEntries(backup, (entries) => (entries['/x'] = strToU8('x'))),
    ],
    [
      'a path as the corpus id',
      'backup-damaged',
      () => editBackupManifest(backup, (manifest) => (manifest.corpus.id = '../x')),
    ],
    [
      'a path as a cover extension',
      'backup-damaged',
      () => editBackupManifest(backup, (manifest) => (manifest.sources[0].coverExtension = '/../x')),
    ],
    [
      'a replaced bundle',
      'backup-damaged',
      () => editBackupEntries(backup, (entries) => (entries['exports/1/bundle.corpus'] = strToU8('{}'))),
    ],
    [
      'a removed bundle',
      'backup-damaged',
      () => editBackupEntries(backup, (entries) => delete entries['exports/1/bundle.corpus']),
    ],
    [
      'a nextVersion that repeats',
      'backup-damaged',
      () => editBackupManifest(backup, (manifest) => (manifest.corpus.nextVersion = 1)),
    ],
    [
      'a wrong fingerprint',
      'backup-damaged',
      () => editBackupManifest(backup, (manifest) => (manifest.publicKeys[0].fingerprint = '0'.repeat(64))),
    ],
    [
      'a weight out of range',
      'backup-damaged',
      () => editBackupContent(backup, (text) => text.replace('"weight":2.5', '"weight":9')),
    ],
    [
      'an unknown parent',
      'backup-damaged',
      () => editBackupContent(backup, (text) => text.replace('"parentId":null', '"parentId":"x"')),
    ],
    [
      'a chunk beyond its paragraphs',
      'backup-damaged',
      () =>
        editBackupContent(backup, (text) =>
          text.replace('"lastParagraphOrdinal":149', '"lastParagraphOrdinal":150'),
        ),
    ],
    [
      'a short embedding',
      'backup-damaged',
      () => editBackupContent(backup, (text) => text.replace(/"embedding":"..../, '"embedding":"')),
    ],
    [
      'an unfinished last line',
      'backup-damaged',
      () => editBackupContent(backup, (text) => text.slice(0, -10)),
    ],
  ])('refuses %s as %s and changes nothing', async (_name, code, createBytes) => {
    const emptyState = await readState(newPhone);

    await expect(restoreBytes(newPhone, createBytes())).rejects.toMatchObject({ code });
    expect(await readState(newPhone)).toEqual(emptyState);
  });

  it('changes nothing when it is cancelled near the end', async () => {
    const emptyState = await readState(newPhone);
    const controller = new AbortController();

    const restore = restoreBytes(newPhone, backup, {
      signal: controller.signal,
      onProgress: ({ completedCount, totalCount }) => completedCount > 0.9 * totalCount && controller.abort(),
    });

    await expect(restore).rejects.toMatchObject({ code: 'cancelled' });
    await newPhone.purgeMutex.waitForUnlock();
    expect(await readState(newPhone)).toEqual(emptyState);
  });

  it('does not list the corpus until it is complete', async () => {
    const listedCounts = new Set<number>();

    await restoreBytes(newPhone, backup, {
      onProgress: () => listedCounts.add(listCorpusSummaries(newPhone).length),
    });

    expect([...listedCounts]).toEqual([0]);
  });

  it('is undone by the next startup after an interruption', async () => {
    const emptyState = await readState(newPhone);
    const { moveFile } = newPhone.fileStore;
    await new Promise((reportInterruption) => {
      jest
        .spyOn(newPhone.fileStore, 'moveFile')
        .mockImplementationOnce(moveFile)
        .mockImplementationOnce(() => new Promise(() => reportInterruption(null)));
      void restoreBytes(newPhone, backup);
    });

    await startApp(newPhone);

    expect(await readState(newPhone)).toEqual(emptyState);
  });
});
