import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeSqliteClient } from '../../scripts/node-adapters/node-sqlite-client';
import { openDatabase } from './database';

const SYNCHRONOUS_FULL = 2;

let dataDirectory: string;

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'database-'));
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

describe('openDatabase', () => {
  it.each([
    ['journal_mode', 'wal'],
    ['synchronous', SYNCHRONOUS_FULL],
    ['secure_delete', 1],
  ])('sets %s to %s', async (pragma, expected) => {
    const database = await openDatabase(createNodeSqliteClient(path.join(dataDirectory, 'library.db')));

    expect(database.get(`PRAGMA ${pragma}`)).toEqual({ [pragma]: expected });
  });
});
