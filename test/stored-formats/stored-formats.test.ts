import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeFileStore } from '../../scripts/node-adapters/node-file-store';
import { createNodeSqliteClient } from '../../scripts/node-adapters/node-sqlite-client';
import { createMemoryByteSource, type ByteSource } from '../../src/domain/byte-source';
import type { Embedder } from '../../src/domain/embedding/embedder';
import type { AppContext } from '../../src/use-cases/app-context';
import { restoreBackup } from '../../src/use-cases/backup/restore-backup';
import { listCorpusSummaries } from '../../src/use-cases/corpora/list-corpus-summaries';
import { embedCorpus } from '../../src/use-cases/embedding/embed-corpus';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { loadVersionDiff } from '../../src/use-cases/export/load-version-diff';
import { saveExtraction } from '../../src/use-cases/extraction/save-extraction';
import { generateSigningKey } from '../../src/use-cases/keys/signing-keys';
import { runSavedChecks } from '../../src/use-cases/saved-checks/run-saved-checks';
import { openBundle } from '../../src/use-cases/verify/open-bundle';
import { createHashedEmbedder } from '../fakes/hashed-embedder';
import { createTestContext } from '../fixtures/seed-corpus';
import { findViolations } from '../robustness/invariants';
import { readLibraryRows } from '../robustness/library-rows';

// Each directory holds what one release wrote. Add a directory for a new format; never change or remove one.
const RELEASES = readdirSync(__dirname, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

let dataDirectory: string;

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'stored-formats-'));
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

function openFixture(release: string, name: string): ByteSource {
  return createMemoryByteSource(readFileSync(path.join(__dirname, release, name)));
}

function openStoredDatabase(release: string, embedder: Embedder): Promise<AppContext> {
  cpSync(path.join(__dirname, release), dataDirectory, { recursive: true });
  return createTestContext({
    sqliteClient: createNodeSqliteClient(path.join(dataDirectory, 'library.db')),
    fileStore: createNodeFileStore(path.join(dataDirectory, 'files')),
    embedder,
  });
}

async function restoreStoredBackup(release: string, embedder: Embedder): Promise<AppContext> {
  const context = await createTestContext({ embedder });
  await restoreBackup(context, openFixture(release, 'backup.zip'));
  return context;
}

describe.each(RELEASES)('the bundle of release %s', (release) => {
  it('verifies', async () => {
    const bundle = await openBundle(await createTestContext(), openFixture(release, 'bundle.corpus'));

    expect(bundle).toMatchObject({
      corpus: { title: 'Field Notes', version: 2, changelog: 'Shorter chunks.' },
      sources: [{ title: 'Marsh Notes' }, { title: 'Harbor Log' }],
      chunkCount: 7,
    });
  });
});

describe.each(
  RELEASES.flatMap((release) => [
    { release, format: 'database', openLibrary: openStoredDatabase },
    { release, format: 'backup', openLibrary: restoreStoredBackup },
  ]),
)('the $format of release $release', ({ release, openLibrary }) => {
  async function openCorpus(embedder: Embedder = createHashedEmbedder()) {
    const context = await openLibrary(release, embedder);
    return { context, corpusId: listCorpusSummaries(context)[0].id };
  }

  it('has every record', async () => {
    const { context } = await openCorpus();

    const rows = readLibraryRows(context.database);

    expect(rows).toMatchObject({
      corpora: [{ title: 'Field Notes', chunkMinWords: 20, chunkMaxWords: 30, nextVersion: 3 }],
      sources: [
        { citationLabel: 'Field Club (2020), Marsh Notes', status: 'embedded' },
        { citationLabel: 'Field Club (n.d.), Harbor Log', status: 'embedded', pageCount: 2 },
        { citationLabel: 'extra', status: 'error' },
      ],
      sections: { length: 4 },
      paragraphs: { length: 9 },
      chunks: { length: 8 },
      exports: [{ changelog: 'First edition.' }, { changelog: 'Shorter chunks.' }],
      signingKeys: { length: 2 },
    });
  });

  it('has every file, embedding and signature', async () => {
    const { context } = await openCorpus();

    expect(await findViolations(context)).toEqual([]);
  });

  it('has the weights and exclusions of its last export', async () => {
    const { context, corpusId } = await openCorpus();

    expect((await loadVersionDiff(context, { corpusId })).sources).toEqual([]);
  });

  it('runs its saved check', async () => {
    const { context, corpusId } = await openCorpus();

    expect(await runSavedChecks(context, corpusId)).toMatchObject([
      { check: { query: 'lantern', mode: 'hybrid' }, chunk: { locator: 'Herons' } },
    ]);
  });

  it('continues its version chain after a re-extraction, with a new model and key', async () => {
    const { context, corpusId } = await openCorpus(createHashedEmbedder('later-model'));
    const [epub, pdf] = readLibraryRows(context.database).sources;
    await saveExtraction(context, { sourceId: epub.id });
    await saveExtraction(context, { sourceId: pdf.id });
    await embedCorpus(context, corpusId);
    await generateSigningKey(context);

    const { version } = await exportCorpus(context, { corpusId });

    expect(version).toBe(3);
    expect(await findViolations(context)).toEqual([]);
  });
});
