import type { SqliteClient } from '../../src/db/sqlite-client';
import { AppError } from '../../src/domain/errors/app-error';
import type { FileStore } from '../../src/platform/file-store';
import type { SecretStore } from '../../src/platform/services';

/**
 * - `full-disk`: the write fails, and so does every later one except the deletion of a file.
 * - `single-failure`: only that write fails, as when another app frees space right afterwards.
 * - `killed-process`: neither the write nor any later call reaches the storage.
 */
export type FaultKind = 'full-disk' | 'single-failure' | 'killed-process';

const WRITE_STATEMENT = /^\s*(?:insert|update|delete)\b/i;

/** Counts the writes of one process to the database, the file store and the secret store, and fails them. */
export class FaultInjector {
  writeCount = 0;
  /** The description of the first write that failed. */
  failedWrite: string | null = null;
  private fault: { kind: FaultKind; writeIndex: number } | null = null;
  private isKilled = false;
  private hasTransactionWritten = false;

  /** `writeIndex` counts from the next write, and `writeCount` restarts at 0. */
  scheduleFault(kind: FaultKind, writeIndex: number): this {
    this.writeCount = 0;
    this.fault = { kind, writeIndex };
    return this;
  }

  clearFault(): void {
    this.fault = null;
  }

  killProcess(): void {
    this.isKilled = true;
  }

  wrapSqliteClient(client: SqliteClient): SqliteClient {
    return {
      prepareSync: (sql) => {
        const statement = client.prepareSync(sql);
        return {
          executeSync: (parameters) => {
            this.checkStatement(sql);
            return statement.executeSync(parameters);
          },
          executeForRawResultSync: (parameters) => {
            this.checkStatement(sql);
            return statement.executeForRawResultSync(parameters);
          },
        };
      },
    };
  }

  wrapFileStore<Store extends FileStore>(store: Store): Store {
    return {
      ...store,
      createWriter: async (path) => {
        this.checkWrite(`createWriter ${path}`);
        const writer = await store.createWriter(path);
        return {
          write: async (bytes) => {
            this.checkWrite(`write ${path}`);
            await writer.write(bytes);
          },
          close: async () => {
            this.checkWrite(`close ${path}`);
            await writer.close();
          },
        };
      },
      moveFile: async (sourcePath, targetPath) => {
        this.checkWrite(`moveFile ${targetPath}`);
        await store.moveFile(sourcePath, targetPath);
      },
      deletePath: async (path) => {
        this.checkWrite(`deletePath ${path}`, { needsSpace: false });
        await store.deletePath(path);
      },
    };
  }

  wrapSecretStore<Store extends SecretStore>(store: Store): Store {
    return {
      ...store,
      setSecret: async (key, value) => {
        this.checkWrite(`setSecret ${key}`);
        await store.setSecret(key, value);
      },
    };
  }

  private checkProcess(): void {
    if (this.isKilled) throw new Error('The process was killed');
  }

  private checkStatement(sql: string): void {
    this.checkProcess();
    if (sql === 'BEGIN') this.hasTransactionWritten = false;
    if (WRITE_STATEMENT.test(sql) || (sql === 'COMMIT' && this.hasTransactionWritten)) {
      this.hasTransactionWritten = true;
      this.checkWrite(sql.slice(0, 60));
    }
  }

  private checkWrite(description: string, { needsSpace = true } = {}): void {
    this.checkProcess();
    const writeIndex = this.writeCount++;
    if (this.fault === null || writeIndex < this.fault.writeIndex) return;
    if (this.fault.kind === 'single-failure' && writeIndex > this.fault.writeIndex) return;
    if (this.fault.kind === 'full-disk' && !needsSpace) return;

    this.failedWrite ??= description;
    if (this.fault.kind === 'killed-process') this.killProcess();
    this.checkProcess();
    throw new AppError('not-enough-space', `Injected at write ${writeIndex}: ${description}`);
  }
}
