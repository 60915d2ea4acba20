import BetterSqlite3 from 'better-sqlite3';
import { createMemorySecretStore } from '../../scripts/node-adapters/memory-secret-store';
import { createNodePdfEngine } from '../../scripts/node-adapters/node-pdf-engine';
import { wrapBetterSqlite } from '../../scripts/node-adapters/node-sqlite-client';
import type { SqliteClient } from '../../src/db/sqlite-client';
import { createMemoryFileStore } from '../fakes/memory-file-store';
import { createTestContext, type TestContext } from '../fixtures/seed-corpus';
import { FaultInjector } from './fault-injector';

// Instantiating PDFium takes longer than most operations under test.
const pdfEngine = createNodePdfEngine();

export interface AppProcess {
  context: TestContext;
  faults: FaultInjector;
}

/** The storage that outlives the app's process: a database, stored files and secrets, all in memory. */
export class TestDevice {
  readonly sqlite: BetterSqlite3.Database;
  readonly fileStore = createMemoryFileStore();
  readonly secretStore = createMemorySecretStore();
  private readonly sqliteClient: SqliteClient;

  constructor(databaseBytes?: Buffer) {
    this.sqlite = new BetterSqlite3(databaseBytes);
    this.sqliteClient = wrapBetterSqlite(this.sqlite);
  }

  async clone(): Promise<TestDevice> {
    const copy = new TestDevice(this.sqlite.serialize());
    for (const { path } of await this.fileStore.listFiles()) {
      copy.fileStore.writeFile(path, this.fileStore.readFile(path));
    }
    for (const [key, value] of this.secretStore.secrets) copy.secretStore.secrets.set(key, value);
    return copy;
  }

  /** Runs `startApp` as a new process, with `faults` between it and the storage. */
  async launchApp(faults: FaultInjector = new FaultInjector()): Promise<AppProcess> {
    // A connection that was closed with its process has rolled back its open transaction.
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
    const context = await createTestContext({
      sqliteClient: faults.wrapSqliteClient(this.sqliteClient),
      fileStore: faults.wrapFileStore(this.fileStore),
      secretStore: faults.wrapSecretStore(this.secretStore),
      pdfEngine,
    });
    return { context, faults };
  }
}
