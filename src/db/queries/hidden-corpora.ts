import { eq, notInArray, type SQL } from 'drizzle-orm';
import type { Database } from '../database';
import { corpora } from '../schema/corpora';
import { hiddenCorpora } from '../schema/hidden-corpora';

export function isCorpusVisible(database: Database): SQL {
  return notInArray(corpora.id, database.select().from(hiddenCorpora));
}

export function listHiddenCorpusIds(database: Database): string[] {
  return database
    .select()
    .from(hiddenCorpora)
    .all()
    .map((row) => row.corpusId);
}

export function hideCorpus(database: Database, corpusId: string): void {
  database.insert(hiddenCorpora).values({ corpusId }).run();
}

export function revealCorpus(database: Database, corpusId: string): void {
  database.delete(hiddenCorpora).where(eq(hiddenCorpora.corpusId, corpusId)).run();
}
