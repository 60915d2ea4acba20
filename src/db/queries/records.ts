import { and, eq } from 'drizzle-orm';
import { AppError } from '../../domain/errors/app-error';
import type { Database } from '../database';
import { corpora, type Corpus } from '../schema/corpora';
import { sections, type Section } from '../schema/sections';
import { sources, type Source } from '../schema/sources';
import { isCorpusVisible } from './hidden-corpora';

/** Returns `row`, or throws `not-found` if the query matched nothing. */
export function requireRow<Row>(row: Row | undefined, entityName: string, id: string): Row {
  if (row === undefined) throw new AppError('not-found', `No ${entityName} has id "${id}"`);
  return row;
}

/** A corpus that is being restored or deleted is not found. */
export function findCorpus(database: Database, corpusId: string): Corpus | undefined {
  return database
    .select()
    .from(corpora)
    .where(and(eq(corpora.id, corpusId), isCorpusVisible(database)))
    .get();
}

export function getCorpus(database: Database, corpusId: string): Corpus {
  return requireRow(findCorpus(database, corpusId), 'corpus', corpusId);
}

export function findSource(database: Database, sourceId: string): Source | undefined {
  return database.select().from(sources).where(eq(sources.id, sourceId)).get();
}

export function getSource(database: Database, sourceId: string): Source {
  return requireRow(findSource(database, sourceId), 'source', sourceId);
}

export function getSection(database: Database, sectionId: string): Section {
  const row = database.select().from(sections).where(eq(sections.id, sectionId)).get();
  return requireRow(row, 'section', sectionId);
}
