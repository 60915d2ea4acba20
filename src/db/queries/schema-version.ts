import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import migrations from '../migrations/migrations';

/** Returns true if the database has a migration that is later than every migration of this app version. */
export function hasUnknownMigration(database: Database): boolean {
  const lastKnownTime = Math.max(...migrations.journal.entries.map((entry) => entry.when));
  return database.all(sql`SELECT 1 FROM __drizzle_migrations WHERE created_at > ${lastKnownTime}`).length > 0;
}
