import { insertChunkKeywords } from '../../db/queries/keyword-index';
import type { Chunk } from '../../db/schema/chunks';
import { tokenizeText } from '../../domain/embedding/tokenizer';
import { selectKeywords } from '../../domain/search/keywords';
import type { AppContext } from '../app-context';

/** Adds chunks that were inserted as `embedded` to the keyword index. Call in the same transaction. */
export function indexChunks(
  { database, searchCache }: AppContext,
  rows: readonly Pick<Chunk, 'rowId' | 'text'>[],
): void {
  const entries = rows.map(({ rowId, text }) => ({ rowId, keywords: selectKeywords(tokenizeText(text)) }));
  insertChunkKeywords(database, entries);
  searchCache.clear();
}
