import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { corpora, type Corpus } from '../schema/corpora';

export function insertCorpusRow(database: Database, values: typeof corpora.$inferInsert): void {
  database.insert(corpora).values(values).run();
}

export function updateCorpusRow(database: Database, corpusId: string, changes: Partial<Corpus>): void {
  database.update(corpora).set(changes).where(eq(corpora.id, corpusId)).run();
}

export function deleteCorpusRow(database: Database, corpusId: string): void {
  database.delete(corpora).where(eq(corpora.id, corpusId)).run();
}
