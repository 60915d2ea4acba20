import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { corpora } from './corpora';

/**
 * Corpora that are being restored or deleted. Both take many transactions, so such a corpus is left out of
 * every lookup and list, and startup deletes it.
 */
export const hiddenCorpora = sqliteTable('hidden_corpora', {
  corpusId: text()
    .primaryKey()
    .references(() => corpora.id, { onDelete: 'cascade' }),
});
