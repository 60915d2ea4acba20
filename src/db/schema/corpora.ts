import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const corpora = sqliteTable('corpora', {
  id: text().primaryKey(),
  title: text().notNull(),
  description: text(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  nextVersion: integer().notNull().default(1),
  chunkMinWords: integer().notNull().default(120),
  chunkMaxWords: integer().notNull().default(400),
  /** Incremented by every edit, so that caches and long jobs can detect one. */
  revision: integer().notNull().default(0),
  lastBackupAt: integer({ mode: 'timestamp_ms' }),
});

export type Corpus = typeof corpora.$inferSelect;
