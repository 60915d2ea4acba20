import { eq, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database';
import { insertRows } from './insert-rows';

// Virtual tables from 0001_keyword_index.sql. They are outside db/schema, where drizzle-kit would create them.
export const keywordIndex = sqliteTable('keyword_index', {
  rowid: integer().notNull(),
  keywordCount: integer().notNull(),
  keywords: text().notNull(),
});

const keywordOccurrences = sqliteTable('keyword_occurrences', {
  term: text().notNull(),
  doc: integer().notNull(),
});

export interface ChunkKeywords {
  rowId: number;
  keywords: readonly string[];
}

export function insertChunkKeywords(database: Database, entries: readonly ChunkKeywords[]): void {
  const rows = entries.map(({ rowId, keywords }) => ({
    rowid: rowId,
    keywordCount: keywords.length,
    keywords: keywords.join(' '),
  }));
  insertRows(database, keywordIndex, rows);
}

/** Returns the chunk's rowId for every occurrence of `keyword` in any corpus, in ascending order. */
export function listKeywordOccurrences(database: Database, keyword: string): number[] {
  // One JSON value crosses from SQLite to JavaScript much faster than a row for each occurrence.
  const [{ rowIdsJson }] = database
    .select({ rowIdsJson: sql<string>`json_group_array(${keywordOccurrences.doc})` })
    .from(keywordOccurrences)
    .where(eq(keywordOccurrences.term, keyword))
    .all();
  return JSON.parse(rowIdsJson);
}

/**
 * Call last in every transaction that deletes a source's text. FTS5 deletes a row by adding tombstones, which
 * repeat its keywords. Merging the index into one segment drops both, and `secure_delete` zeroes the old pages.
 */
export function purgeDeletedKeywords(database: Database): void {
  database.run(sql`INSERT INTO ${keywordIndex} (${keywordIndex}) VALUES ('optimize')`);
}
