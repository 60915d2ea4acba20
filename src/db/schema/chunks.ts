import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sections } from './sections';

// drizzle's blob() requires Buffer, which Hermes lacks.
const float32Blob = customType<{ data: Float32Array; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: (vector) => new Uint8Array(vector.buffer, vector.byteOffset, vector.byteLength),
  fromDriver: (bytes) => new Float32Array(new Uint8Array(bytes).buffer),
});

// The two large columns are last, so that SQLite reads the others without following overflow pages.
export const chunks = sqliteTable(
  'chunks',
  {
    /** The key of the keyword index, which requires an integer. Never reused. */
    rowId: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    sectionId: text()
      .notNull()
      .references(() => sections.id, { onDelete: 'cascade' }),
    /** Copied from the section and its source, so that counts need no join. */
    sourceId: text().notNull(),
    corpusId: text().notNull(),
    ordinal: integer().notNull(),
    firstParagraphOrdinal: integer().notNull(),
    lastParagraphOrdinal: integer().notNull(),
    locator: text().notNull(),
    wordCount: integer().notNull(),
    excluded: integer({ mode: 'boolean' }).notNull().default(false),
    status: text({ enum: ['pending', 'embedded', 'stale'] }).notNull(),
    /** Lowercase hex SHA-256 of `text`. */
    contentHash: text().notNull(),
    /** The `Embedder.modelName` that produced `embedding`. */
    embeddingModel: text(),
    embedding: float32Blob(),
    text: text().notNull(),
  },
  (table) => [
    // Both indexes cover the count queries of the list screens.
    index('chunks_by_section').on(
      table.sectionId,
      table.ordinal,
      table.status,
      table.excluded,
      table.wordCount,
    ),
    index('chunks_by_corpus').on(table.corpusId, table.status, table.sourceId),
    // Lets startup find the embeddings of another model without reading the table.
    index('chunks_by_embedding_model').on(table.embeddingModel),
  ],
);

export type Chunk = typeof chunks.$inferSelect;
