import type { SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database';

/**
 * Like `query.all()` without drizzle's decoding of each value, which dominates a long list when there is no JIT.
 * Every selected key must be its column's name or alias, and hold text, a number or one of `booleanKeys`.
 */
export function selectPlainRows<Row>(
  database: Database,
  query: SQLWrapper & { all(): Row[] },
  booleanKeys: readonly (keyof Row & string)[],
): Row[] {
  const rows = database.all<Record<string, unknown>>(query);
  for (const key of booleanKeys) {
    for (const row of rows) row[key] = row[key] === 1;
  }
  // The loop above has converted the only values whose stored type differs from that of Row.
  return rows as Row[];
}
