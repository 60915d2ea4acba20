import { screen } from '@testing-library/react-native';
import { listSourceChunks } from '../../src/db/queries/section-chunks';
import { createEpub } from '../fixtures/epub-fixture';
import { createTestContext, seedCorpus } from '../fixtures/seed-corpus';
import { createProse } from '../fixtures/text-fixture';
import { flushUpdates, renderApp } from '../support/render-app';

interface RecordIds {
  corpusId: string;
  sourceId: string;
  sectionId: string;
}

interface ScreenCase {
  name: string;
  getUrl: (ids: RecordIds) => string;
  /** Shown once the screen has loaded. */
  text: string;
}

const SCREEN_CASES: ScreenCase[] = [
  { name: 'Corpus List', getUrl: () => '/', text: 'Field Notes' },
  { name: 'Corpus Detail', getUrl: ({ corpusId }) => `/corpus/${corpusId}`, text: 'Share of the corpus' },
  { name: 'Source Detail', getUrl: ({ sourceId }) => `/source/${sourceId}`, text: 'Part 1' },
  { name: 'Extraction', getUrl: ({ sourceId }) => `/source/${sourceId}/extraction`, text: 'Part 1' },
  { name: 'Chunk Editor', getUrl: ({ sectionId }) => `/section/${sectionId}`, text: 'Chunk 1' },
  { name: 'Embed', getUrl: ({ corpusId }) => `/corpus/${corpusId}/embed`, text: 'Everything is embedded' },
  { name: 'Export', getUrl: ({ corpusId }) => `/corpus/${corpusId}/export`, text: 'Sign and export' },
  { name: 'What changed', getUrl: ({ corpusId }) => `/corpus/${corpusId}/changes`, text: 'Reweighted' },
  { name: 'Back up', getUrl: ({ corpusId }) => `/corpus/${corpusId}/backup`, text: 'Keep a copy' },
];

/**
 * Opens the screen on a corpus of `rowCount` sources, each with `rowCount` sections of `rowCount` chunks, and
 * returns the SQL of the statements that it ran.
 */
async function recordStatements({ getUrl, text }: ScreenCase, rowCount: number): Promise<string[]> {
  const context = await createTestContext();
  const chapters = Array.from({ length: rowCount }, (_, index) => ({
    heading: `Part ${index + 1}`,
    paragraphs: Array<string>(rowCount).fill(createProse(250)),
  }));
  const documents = Array<Uint8Array>(rowCount).fill(createEpub({ title: 'Marsh Notes', chapters }));
  const { corpus, sources } = await seedCorpus(context, { documents, stage: 'embedded' });
  const sourceId = sources[0].id;
  const [{ sectionId }] = listSourceChunks(context.database, sourceId);

  // Counts executions, since one prepared statement can run for every row.
  const statements: string[] = [];
  const { prepareSync } = context.sqliteClient;
  jest.spyOn(context.sqliteClient, 'prepareSync').mockImplementation((sql) => {
    const statement = prepareSync(sql);
    return {
      executeSync(parameters) {
        statements.push(sql);
        return statement.executeSync(parameters);
      },
      executeForRawResultSync(parameters) {
        statements.push(sql);
        return statement.executeForRawResultSync(parameters);
      },
    };
  });

  await renderApp(context, getUrl({ corpusId: corpus.id, sourceId, sectionId }));
  await screen.findAllByText(text);
  await flushUpdates();
  screen.unmount();
  return statements;
}

describe.each(SCREEN_CASES)('the queries of $name', (screenCase) => {
  it('do not grow with the number of rows', async () => {
    const smallCorpusStatements = await recordStatements(screenCase, 2);
    const largeCorpusStatements = await recordStatements(screenCase, 4);

    expect(smallCorpusStatements).not.toHaveLength(0);
    expect(largeCorpusStatements).toHaveLength(smallCorpusStatements.length);
  });

  it('load no embeddings', async () => {
    const statements = await recordStatements(screenCase, 2);

    expect(statements.filter((sql) => sql.includes('"embedding"'))).toEqual([]);
  });
});
