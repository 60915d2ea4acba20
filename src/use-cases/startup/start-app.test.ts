import { sql } from 'drizzle-orm';
import { createExternalFile } from '../../../test/fakes/fake-external-files';
import { createHashedEmbedder } from '../../../test/fakes/hashed-embedder';
import { createTestServices } from '../../../test/fakes/test-services';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { countCorpusChunks } from '../../db/queries/chunk-counts';
import { listSources } from '../../db/queries/source-rows';
import { pendingDeletions } from '../../db/schema/app-state';
import type { Services } from '../../platform/services';
import type { AppContext } from '../app-context';
import { createCorpus } from '../corpora/create-corpus';
import { listCorpusSummaries } from '../corpora/list-corpus-summaries';
import { copySourceFile } from '../import/copy-source-file';
import { startApp } from './start-app';

const WALDEN = createEpub({
  title: 'Walden',
  chapters: [{ heading: 'Economy', paragraphs: [createProse(150)] }],
});

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function restartApp(overrides: Partial<Services> = {}): Promise<AppContext> {
  const { sqliteClient, fileStore, secretStore } = context;
  return startApp({ ...createTestServices({ sqliteClient, fileStore, secretStore }), ...overrides });
}

describe('startApp', () => {
  it('deletes only temporary files and paths recorded for deletion', async () => {
    context.fileStore.writeFile('temporary/partial', WALDEN);
    context.fileStore.writeFile('corpora/deleted/original.epub', WALDEN);
    context.fileStore.writeFile('corpora/unknown/original.epub', WALDEN);
    context.database.insert(pendingDeletions).values({ path: 'corpora/deleted' }).run();

    await restartApp();

    expect(await context.fileStore.listFiles()).toMatchObject([{ path: 'corpora/unknown/original.epub' }]);
  });

  it('sets a source that was copied but not read to error', async () => {
    const corpusId = createCorpus(context, { title: 'Notes' }).id;
    await copySourceFile(context, { corpusId, file: createExternalFile('walden.epub', WALDEN) }, {});

    const { database } = await restartApp();

    expect(listSources(database, corpusId)).toMatchObject([
      { title: 'walden', status: 'error', errorMessage: 'Reading this file was interrupted.' },
    ]);
  });

  it('marks the embeddings of another model as stale', async () => {
    const { corpus } = await seedCorpus(context, { documents: [WALDEN], stage: 'embedded' });

    const { database } = await restartApp({ embedder: createHashedEmbedder('next-model') });

    expect(countCorpusChunks(database, corpus.id)).toEqual({ pending: 0, stale: 1, embedded: 0, total: 1 });
  });

  it('refuses a database from a newer app version and changes nothing', async () => {
    createCorpus(context, { title: 'Notes' });
    context.fileStore.writeFile('temporary/partial', WALDEN);
    context.database.run(sql`INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9e12)`);

    await expect(restartApp()).rejects.toMatchObject({ code: 'database-too-new' });

    expect(listCorpusSummaries(context)).toHaveLength(1);
    expect(await context.fileStore.listFiles()).toHaveLength(1);
  });

  it('loads neither the model nor the PDF engine', async () => {
    const services = createTestServices();
    const loadModel = jest.spyOn(services.embedder, 'load');
    const openPdf = jest.spyOn(services.pdfEngine, 'withDocument');

    await startApp(services);

    expect([loadModel.mock.calls, openPdf.mock.calls]).toEqual([[], []]);
  });
});
