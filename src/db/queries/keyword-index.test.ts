import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeSqliteClient } from '../../../scripts/node-adapters/node-sqlite-client';
import { createEqualChapters, seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import { createTestContext, seedCorpus } from '../../../test/fixtures/seed-corpus';
import { deleteCorpus } from '../../use-cases/corpora/delete-corpus';
import { saveExtraction } from '../../use-cases/extraction/save-extraction';
import { saveCheck } from '../../use-cases/saved-checks/save-check';
import { deleteSource } from '../../use-cases/sources/delete-source';
import { listKeywordOccurrences } from './keyword-index';

// The word is its own stem. FTS5 omits the prefix that a term shares with the previous one, so no other
// word in these tests starts with "z".
const SECRET_WORD = 'zyxwombat';
const SECRET_CHAPTERS = { Secret: ['Reeds grow here.', `A ${SECRET_WORD} lives under the bank.`] };

let dataDirectory;
let context;

beforeEach(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'keyword-index-'));
  context = await createTestContext({
    sqliteClient: createNodeSqliteClient(path.join(dataDirectory, 'test.db')),
  });
  // Another corpus's index segments, which outlast the deletions.
  await seedChapters(context, createEqualChapters(70));
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

function isSecretOnDisk() {
  return readdirSync(dataDirectory).some((name) =>
    readFileSync(path.join(dataDirectory, name)).includes(SECRET_WORD),
  );
}

describe('the keyword index', () => {
  it('lists a chunk once for each occurrence of a keyword', async () => {
    await seedChapters(context, { First: 'Otter and otters.', Second: 'An otter.' });

    expect(listKeywordOccurrences(context.database, 'otter')).toEqual([71, 71, 72]);
  });

  it('omits stop words', async () => {
    await seedChapters(context, { First: 'Otter and otters.' });

    expect(listKeywordOccurrences(context.database, 'and')).toEqual([]);
  });

  it('drops a chunk that a boundary edit replaces', async () => {
    const { splitChunk } = await seedChapters(context, SECRET_CHAPTERS);

    splitChunk('Secret');

    expect(listKeywordOccurrences(context.database, SECRET_WORD)).toEqual([]);
  });
});

describe('the database file', () => {
  it('contains the text of a source', async () => {
    await seedChapters(context, SECRET_CHAPTERS);

    expect(isSecretOnDisk()).toBe(true);
  });

  it('keeps no word of a deleted source', async () => {
    const { sourceId } = await seedChapters(context, SECRET_CHAPTERS);

    await deleteSource(context, sourceId);

    expect(isSecretOnDisk()).toBe(false);
  });

  it('keeps no word of a source that was deleted while its chunks were stale', async () => {
    const { sourceId, splitChunk } = await seedChapters(context, SECRET_CHAPTERS);
    splitChunk('Secret');

    await deleteSource(context, sourceId);

    expect(isSecretOnDisk()).toBe(false);
  });

  it('keeps no word of a deleted corpus or of its saved checks', async () => {
    const { corpusId, getChunkId } = await seedChapters(context, SECRET_CHAPTERS);
    await saveCheck(context, { chunkId: getChunkId('Secret'), query: SECRET_WORD, mode: 'hybrid' });

    await deleteCorpus(context, corpusId);

    expect(isSecretOnDisk()).toBe(false);
  });

  it('keeps no word of the pages that re-extraction leaves out', async () => {
    const pages = [['Reeds grow beside the creek.'], [`A ${SECRET_WORD} lives under the bank.`]];
    const documents = [await createPdf({ title: 'Survey', pages })];
    const { sources } = await seedCorpus(context, { documents, stage: 'embedded' });

    await saveExtraction(context, { sourceId: sources[0].id, settings: { pageStart: 1, pageEnd: 1 } });

    expect(isSecretOnDisk()).toBe(false);
  });
});
