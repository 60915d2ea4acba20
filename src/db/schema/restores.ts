import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { corpora } from './corpora';

/**
 * Corpora whose restore has not committed. A restore takes many transactions, so such a corpus is left out of
 * every list, and startup deletes it.
 */
export const unfinishedRestores = sqliteTable('unfinished_restores', {
  corpusId: text()
    .primaryKey()
    .references(() => corpora.id, { onDelete: 'cascade' }),
});
