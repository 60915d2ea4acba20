export type SqliteValue = string | number | Uint8Array | null;

export interface SqliteResult {
  changes: number;
  lastInsertRowId: number;
  getAllSync(): unknown[];
  getFirstSync(): unknown;
}

/** The subset of expo-sqlite's SQLiteDatabase that drizzle's expo-sqlite driver calls. */
export interface SqliteClient {
  prepareSync(sql: string): {
    /** Rows are objects keyed by column name. Throws `not-enough-space` when the database is full. */
    executeSync(parameters: SqliteValue[]): SqliteResult;
    /** Rows are arrays in column order. */
    executeForRawResultSync(parameters: SqliteValue[]): Pick<SqliteResult, 'getAllSync'>;
  };
}
