import type { SqliteClient, SqliteResult, SqliteValue } from '../db/sqlite-client';
import { AppError } from '../domain/errors/app-error';

type RowFormat = 'object' | 'array';

/** `changes` and `lastInsertRowId` are meaningful only for a write without RETURNING. */
interface StatementResult {
  changes: number;
  lastInsertRowId: number;
  rows: unknown[];
}

export interface DriverStatement {
  /** Runs the statement to completion, so that it holds no lock and can run again. */
  execute(parameters: SqliteValue[], rowFormat: RowFormat): StatementResult;
  finalize(): void;
}

const MAX_CACHED_STATEMENT_COUNT = 128;
// The text of SQLITE_FULL. expo-sqlite exposes a result code only inside its error message.
const DATABASE_FULL_MESSAGE = 'database or disk is full';

/**
 * Builds a `SqliteClient` on a library's `prepareStatement`. drizzle prepares a statement for every query and
 * never finalizes it, so the client owns the statements and keeps the most recently prepared ones.
 */
export function createSqliteClient(prepareStatement: (sql: string) => DriverStatement): SqliteClient {
  const statementsBySql = new Map<string, DriverStatement>();

  function getStatement(sql: string): DriverStatement {
    const cachedStatement = statementsBySql.get(sql);
    if (cachedStatement) return cachedStatement;
    if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) {
      const [[oldestSql, oldestStatement]] = statementsBySql;
      statementsBySql.delete(oldestSql);
      oldestStatement.finalize();
    }
    const statement = prepareStatement(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  function executeStatement(sql: string, parameters: SqliteValue[], rowFormat: RowFormat): SqliteResult {
    try {
      const { changes, lastInsertRowId, rows } = getStatement(sql).execute(parameters, rowFormat);
      return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    } catch (error) {
      if (!String(error).includes(DATABASE_FULL_MESSAGE)) throw error;
      throw new AppError('not-enough-space', 'SQLite returned SQLITE_FULL', { cause: error });
    }
  }

  return {
    prepareSync: (sql) => ({
      executeSync: (parameters) => executeStatement(sql, parameters, 'object'),
      executeForRawResultSync: (parameters) => executeStatement(sql, parameters, 'array'),
    }),
  };
}
