import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database';

interface SelectQuery<Row> extends SQLWrapper {
  _: { selectedFields: object };
  all(): Row[];
}

/**
 * Like `query.all()`, for a long list. SQLite returns all rows as one JSON text, because fetching and decoding
 * each value separately dominates when there is no JIT. Every selected key must be its column's name or alias,
 * and hold text, a number of at most 15 digits, or one of `booleanKeys`.
 */
export function selectPlainRows<Row>(
  database: Database,
  query: SelectQuery<Row>,
  booleanKeys: readonly (keyof Row & string)[],
): Row[] {
  const fields = Object.keys(query._.selectedFields).map((key) => sql`${key}, ${sql.identifier(key)}`);
  const { json } = database.get<{ json: string }>(
    sql`SELECT json_group_array(json_object(${sql.join(fields, sql`, `)})) AS json FROM ${query}`,
  );
  const rows: Record<string, unknown>[] = JSON.parse(json);
  for (const key of booleanKeys) {
    for (const row of rows) row[key] = row[key] === 1;
  }
  // The loop above has converted the only values whose stored type differs from that of Row.
  return rows as Row[];
}
