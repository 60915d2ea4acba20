import { createPrivateKey } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeFileStore } from '../../scripts/node-adapters/node-file-store';
import { createNodeSqliteClient } from '../../scripts/node-adapters/node-sqlite-client';
import { createBackup } from '../../src/use-cases/backup/create-backup';
import { deleteCorpus } from '../../src/use-cases/corpora/delete-corpus';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { seedChapters } from '../fixtures/chapter-corpus';
import { createTestContext } from '../fixtures/seed-corpus';

// It is its own stem, so the keyword index stores it unchanged.
const RARE_WORD = 'zyxwq';

let dataDirectory: string;

/** A corpus that has been embedded, exported and backed up, in real files. */
async function createPublishedCorpus() {
  const context = await createTestContext({
    sqliteClient: createNodeSqliteClient(path.join(dataDirectory, 'library.db')),
    fileStore: createNodeFileStore(path.join(dataDirectory, 'files')),
  });
  const generateKeyPair = jest.spyOn(context.crypto, 'generateKeyPair');
  const { corpusId } = await seedChapters(context, { Birds: `The ${RARE_WORD} nests by the creek.` });
  await exportCorpus(context, { corpusId });
  await createBackup(context, corpusId);
  const privateKeyPem: string = generateKeyPair.mock.results[0].value.privateKey;
  return { context, corpusId, privateKeyPem };
}

function findFilesContaining(content: string | Buffer): string[] {
  return readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter(
      (entry) => entry.isFile() && readFileSync(path.join(entry.parentPath, entry.name)).includes(content),
    )
    .map((entry) => entry.name);
}

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'stored-data-'));
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

describe('the database, the stored files, a bundle and a backup', () => {
  it('hold the private key in no encoding', async () => {
    const { privateKeyPem } = await createPublishedCorpus();
    const seed = Buffer.from(createPrivateKey(privateKeyPem).export({ format: 'jwk' }).d ?? '', 'base64url');

    const encodings = [privateKeyPem.split('\n')[1], seed, seed.toString('hex'), seed.toString('base64')];

    expect(encodings.flatMap(findFilesContaining)).toEqual([]);
  });

  it('hold the text of a corpus while it exists', async () => {
    await createPublishedCorpus();

    expect(findFilesContaining(RARE_WORD)).toContain('library.db-wal');
  });

  it('hold none of the text of a deleted corpus', async () => {
    const { context, corpusId } = await createPublishedCorpus();

    await deleteCorpus(context, corpusId);

    expect(findFilesContaining(RARE_WORD)).toEqual([]);
  });
});
