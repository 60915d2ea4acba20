import { sql } from 'drizzle-orm';
import type { Database } from '../database';

export function getDatabaseByteCount(database: Database): number {
  return database.get<{ byteCount: number }>(
    sql`SELECT page_count * page_size AS byteCount FROM pragma_page_count(), pragma_page_size()`,
  ).byteCount;
}
