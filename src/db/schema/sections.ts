import { index, integer, real, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { PageBreak } from '../../domain/chunking/paragraph-row';
import type { PageRegion } from '../../domain/parsed-document';
import { sources } from './sources';

export const sections = sqliteTable(
  'sections',
  {
    id: text().primaryKey(),
    sourceId: text()
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    parentId: text().references((): AnySQLiteColumn => sections.id, { onDelete: 'cascade' }),
    /** Document order within the source. */
    ordinal: integer().notNull(),
    heading: text().notNull(),
    locator: text().notNull(),
    included: integer({ mode: 'boolean' }).notNull(),
    weight: real().notNull().default(1),
  },
  (table) => [
    index('sections_by_source').on(table.sourceId, table.ordinal),
    index('sections_by_parent').on(table.parentId),
  ],
);

export const paragraphs = sqliteTable(
  'paragraphs',
  {
    id: text().primaryKey(),
    sectionId: text()
      .notNull()
      .references(() => sections.id, { onDelete: 'cascade' }),
    ordinal: integer().notNull(),
    wordCount: integer().notNull(),
    isSubheading: integer({ mode: 'boolean' }).notNull(),
    /** True for the second and later rows of a paragraph that exceeded chunkMaxWords. */
    isContinuation: integer({ mode: 'boolean' }).notNull(),
    /** The whitespace that preceded a continuation row in the source; otherwise empty. */
    separator: text().notNull(),
    page: integer(),
    endPage: integer(),
    pageLabel: text(),
    endPageLabel: text(),
    /** Gives each part its pages when a new chunk range splits the paragraph differently. */
    pageBreaks: text({ mode: 'json' }).$type<PageBreak[]>().notNull().default([]),
    regions: text({ mode: 'json' }).$type<PageRegion[]>().notNull(),
    text: text().notNull(),
  },
  (table) => [index('paragraphs_by_section').on(table.sectionId, table.ordinal)],
);

export type Section = typeof sections.$inferSelect;
export type Paragraph = typeof paragraphs.$inferSelect;
