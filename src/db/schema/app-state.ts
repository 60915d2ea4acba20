import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Has at most one row. */
export const preferences = sqliteTable('preferences', {
  id: integer().primaryKey(),
  chunkMinWords: integer().notNull(),
  chunkMaxWords: integer().notNull(),
  searchMode: text({ enum: ['semantic', 'hybrid'] }).notNull(),
});

/** File store paths that no row refers to. Startup deletes any that an interrupted operation left. */
export const pendingDeletions = sqliteTable('pending_deletions', {
  path: text().primaryKey(),
});
