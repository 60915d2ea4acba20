import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { corpora } from './corpora';

export const sources = sqliteTable(
  'sources',
  {
    id: text().primaryKey(),
    corpusId: text()
      .notNull()
      .references(() => corpora.id, { onDelete: 'cascade' }),
    /** Import order within the corpus, which is the first key of document order. */
    ordinal: integer().notNull(),
    kind: text({ enum: ['pdf', 'epub'] }).notNull(),
    fileName: text().notNull(),
    filePath: text().notNull(),
    byteCount: integer().notNull(),
    sha256: text().notNull(),
    coverPath: text(),
    title: text().notNull(),
    authors: text(),
    year: integer(),
    publisher: text(),
    citationLabel: text().notNull(),
    isLabelEdited: integer({ mode: 'boolean' }).notNull().default(false),
    pageCount: integer(),
    status: text({ enum: ['imported', 'extracted', 'chunked', 'embedded', 'error'] }).notNull(),
    errorMessage: text(),
    importedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('sources_by_corpus').on(table.corpusId, table.ordinal)],
);

export const extractionSettings = sqliteTable('extraction_settings', {
  sourceId: text()
    .primaryKey()
    .references(() => sources.id, { onDelete: 'cascade' }),
  pageStart: integer(),
  pageEnd: integer(),
  stripHeaders: integer({ mode: 'boolean' }).notNull(),
  stripPageNumbers: integer({ mode: 'boolean' }).notNull(),
  useDetectedHeadings: integer({ mode: 'boolean' }).notNull(),
});

export type Source = typeof sources.$inferSelect;
