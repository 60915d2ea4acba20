import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { corpora } from './corpora';
import { sources } from './sources';

/** A query with its expected passage. It refers to no chunk, because edits and re-extraction replace chunks. */
export const savedChecks = sqliteTable(
  'saved_checks',
  {
    id: text().primaryKey(),
    corpusId: text()
      .notNull()
      .references(() => corpora.id, { onDelete: 'cascade' }),
    sourceId: text()
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    query: text().notNull(),
    mode: text({ enum: ['semantic', 'hybrid'] }).notNull(),
    /** One sentence of the expected passage. Any chunk of the source that contains it is that passage. */
    anchorText: text().notNull(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [
    index('saved_checks_by_corpus').on(table.corpusId),
    index('saved_checks_by_source').on(table.sourceId),
  ],
);

export type SavedCheck = typeof savedChecks.$inferSelect;
