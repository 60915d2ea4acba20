import type { SqliteClient, SqliteValue } from '../../src/db/sqlite-client';
import { getErrorCode, type ContractCase } from './contract';

const HOSTILE_TEXT = `'; DROP TABLE t; -- "知識" 📚`;

function execute(client: SqliteClient, sql: string, ...parameters: SqliteValue[]) {
  return client.prepareSync(sql).executeSync(parameters);
}

function createTable(client: SqliteClient): void {
  execute(client, 'CREATE TABLE t (id INTEGER PRIMARY KEY, value UNIQUE)');
}

export const SQLITE_CLIENT_CONTRACT: ContractCase<SqliteClient>[] = [
  {
    name: 'returns rows as objects',
    run: (client) => execute(client, 'SELECT ? AS a, ? AS b, ? AS c', 1.5, HOSTILE_TEXT, null).getAllSync(),
    expected: [{ a: 1.5, b: HOSTILE_TEXT, c: null }],
  },
  {
    name: 'returns raw rows as arrays, even with duplicate column names',
    run: (client) => client.prepareSync('SELECT 1 AS a, 2 AS a').executeForRawResultSync([]).getAllSync(),
    expected: [[1, 2]],
  },
  {
    name: 'returns null as the first row of an empty result',
    run: (client) => execute(client, 'SELECT 1 WHERE 0').getFirstSync(),
    expected: null,
  },
  {
    name: 'keeps an integer above 32 bits a number',
    run: (client) => execute(client, 'SELECT CAST(? AS INTEGER) AS time', 1_800_000_000_000).getFirstSync(),
    expected: { time: 1_800_000_000_000 },
  },
  {
    name: 'binds only the viewed bytes of a blob',
    run(client) {
      const view = Uint8Array.of(1, 0, 255, 4).subarray(1, 3);
      const { bytes } = execute(client, 'SELECT ? AS bytes', view).getFirstSync() as { bytes: Uint8Array };
      return [bytes instanceof Uint8Array, [...bytes]];
    },
    expected: [true, [0, 255]],
  },
  {
    name: 'reports changes and lastInsertRowId',
    run(client) {
      createTable(client);
      const { changes, lastInsertRowId } = execute(client, "INSERT INTO t VALUES (6, 'a'), (7, 'b')");
      return { changes, lastInsertRowId };
    },
    expected: { changes: 2, lastInsertRowId: 7 },
  },
  {
    name: 'returns the rows of RETURNING',
    run(client) {
      createTable(client);
      return execute(client, "INSERT INTO t VALUES (1, 'a'), (2, 'b') RETURNING id").getAllSync();
    },
    expected: [{ id: 1 }, { id: 2 }],
  },
  {
    name: 'starts with foreign keys off',
    run: (client) => execute(client, 'PRAGMA foreign_keys').getFirstSync(),
    expected: { foreign_keys: 0 },
  },
  {
    name: 'applies a repeated PRAGMA again',
    run(client) {
      for (const value of ['ON', 'OFF', 'ON']) execute(client, `PRAGMA foreign_keys = ${value}`);
      return execute(client, 'PRAGMA foreign_keys').getFirstSync();
    },
    expected: { foreign_keys: 1 },
  },
  {
    name: 'keeps a result readable after its statement runs again',
    run: (client) =>
      [execute(client, 'SELECT ? AS a', 1), execute(client, 'SELECT ? AS a', 2)].map((result) =>
        result.getAllSync(),
      ),
    expected: [[{ a: 1 }], [{ a: 2 }]],
  },
  {
    name: 'runs a statement again after it failed',
    async run(client) {
      createTable(client);
      const insertValue = (value: string) => execute(client, 'INSERT INTO t (value) VALUES (?)', value);
      insertValue('a');
      await getErrorCode(() => insertValue('a'));
      insertValue('b');
      return execute(client, 'SELECT value FROM t ORDER BY id').getAllSync();
    },
    expected: [{ value: 'a' }, { value: 'b' }],
  },
  {
    name: 'runs a statement that was evicted from the cache',
    run(client) {
      const statement = client.prepareSync('SELECT 1 AS a');
      statement.executeSync([]);
      for (let index = 0; index < 500; index++) execute(client, `SELECT ${index}`);
      return statement.executeSync([]).getFirstSync();
    },
    expected: { a: 1 },
  },
  {
    name: 'supports FTS5',
    run(client) {
      execute(client, 'CREATE VIRTUAL TABLE f USING fts5(text)');
      execute(client, "INSERT INTO f VALUES ('honey bee'), ('wasp')");
      return execute(client, 'SELECT rowid AS id FROM f WHERE f MATCH ?', 'bee').getAllSync();
    },
    expected: [{ id: 1 }],
  },
  {
    name: 'throws not-enough-space when the database is full',
    run(client) {
      createTable(client);
      execute(client, 'PRAGMA max_page_count = 8');
      return getErrorCode(() => execute(client, 'INSERT INTO t (value) VALUES (zeroblob(1000000))'));
    },
    expected: 'not-enough-space',
  },
];
