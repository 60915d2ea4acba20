import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { corpora } from './corpora';

export const corpusExports = sqliteTable(
  'exports',
  {
    id: text().primaryKey(),
    corpusId: text()
      .notNull()
      .references(() => corpora.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    changelog: text(),
    filePath: text().notNull(),
    byteCount: integer().notNull(),
    sha256: text().notNull(),
    previousSha256: text(),
    keyFingerprint: text().notNull(),
    chunkCount: integer().notNull(),
  },
  (table) => [uniqueIndex('exports_by_corpus').on(table.corpusId, table.version)],
);

export const signingKeys = sqliteTable('signing_keys', {
  fingerprint: text().primaryKey(),
  /** Base64 of the raw 32 bytes. */
  publicKey: text().notNull(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
});

export type CorpusExport = typeof corpusExports.$inferSelect;
export type SigningKey = typeof signingKeys.$inferSelect;
