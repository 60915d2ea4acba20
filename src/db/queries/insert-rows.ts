import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database';

/**
 * Inserts `rows`, which must all have the same keys, through one prepared statement. drizzle's multi-row
 * insert builds SQL for every value, which is several times slower and can exceed SQLite's variable limit.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): void {
  if (rows.length === 0) return;
  const columns = getTableColumns(table);
  const keys = Object.keys(rows[0]).filter((key) => key in columns);
  // A placeholder wrapped in sql`` skips the column's encoder, which drizzle would also apply to null.
  const placeholders = Object.fromEntries(keys.map((key) => [key, sql`${sql.placeholder(key)}`]));
  const statement = database
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .prepare();
  const values: Record<string, unknown> = {};
  for (const row of rows as readonly Record<string, unknown>[]) {
    for (const key of keys) values[key] = row[key] == null ? null : columns[key].mapToDriverValue(row[key]);
    statement.run(values);
  }
}
