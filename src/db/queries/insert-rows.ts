import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database';
import type { SqliteValue } from '../sqlite-client';

/**
 * Inserts `rows`, which must all have the same keys, through one prepared statement of the client. drizzle
 * inspects every value of an insert, which without a JIT takes longer than SQLite does to store it.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): void {
  if (rows.length === 0) return;
  const columns = getTableColumns(table);
  const keys = Object.keys(columns).filter((key) => key in rows[0]);
  const columnNames = keys.map((key) => `"${columns[key].name}"`).join(', ');
  const placeholders = keys.map(() => '?').join(', ');
  const statement = database.$client.prepareSync(
    `insert into "${getTableName(table)}" (${columnNames}) values (${placeholders})`,
  );

  for (const row of rows as readonly Record<string, unknown>[]) {
    const parameters = keys.map((key) => (row[key] == null ? null : columns[key].mapToDriverValue(row[key])));
    // drizzle types a column's driver value as unknown.
    statement.executeSync(parameters as SqliteValue[]);
  }
}
