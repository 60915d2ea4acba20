import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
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

/**
 * One source of one export: a `SourceManifest`. Its chunks are packed into three columns, about 23 bytes
 * a chunk, and their text is only in the bundle file.
 */
export const exportedSources = sqliteTable(
  'export_sources',
  {
    exportId: text()
      .notNull()
      .references(() => corpusExports.id, { onDelete: 'cascade' }),
    /** Not a foreign key, because an export outlives its sources. */
    sourceId: text().notNull(),
    citationLabel: text().notNull(),
    title: text().notNull(),
    authors: text(),
    year: integer(),
    publisher: text(),
    byteOffset: integer().notNull(),
    chunkHashes: text().notNull(),
    chunkWeights: text({ mode: 'json' }).$type<number[]>().notNull(),
    chunkByteCounts: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.exportId, table.sourceId] })],
);

/** Public keys only. The signing key is the one whose private half is in the SecretStore. */
export const signingKeys = sqliteTable('signing_keys', {
  fingerprint: text().primaryKey(),
  /** Base64 of the raw 32 bytes. */
  publicKey: text().notNull(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  /** `device`: generated on this phone. `imported`: from a backup or an adopted bundle. */
  origin: text({ enum: ['device', 'imported'] }).notNull(),
});

export type CorpusExport = typeof corpusExports.$inferSelect;
export type SigningKey = typeof signingKeys.$inferSelect;
