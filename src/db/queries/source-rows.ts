import { and, eq, max, ne } from 'drizzle-orm';
import type { Database } from '../database';
import { sources, type Source } from '../schema/sources';

export function findSourceByHash(database: Database, corpusId: string, sha256: string): Source | undefined {
  return database
    .select()
    .from(sources)
    .where(and(eq(sources.corpusId, corpusId), eq(sources.sha256, sha256)))
    .orderBy(sources.ordinal)
    .get();
}

/** Returns the corpus's sources in import order. */
export function listSources(database: Database, corpusId: string): Source[] {
  return database.select().from(sources).where(eq(sources.corpusId, corpusId)).orderBy(sources.ordinal).all();
}

/** Returns the citation labels of the corpus's sources, except that of `sourceId`. */
export function listOtherLabels(database: Database, corpusId: string, sourceId: string): string[] {
  return database
    .select({ citationLabel: sources.citationLabel })
    .from(sources)
    .where(and(eq(sources.corpusId, corpusId), ne(sources.id, sourceId)))
    .all()
    .map((row) => row.citationLabel);
}

/** Inserts `values` as the last source of its corpus. */
export function appendSourceRow(
  database: Database,
  values: Omit<typeof sources.$inferInsert, 'ordinal'>,
): void {
  const lastSource = database
    .select({ ordinal: max(sources.ordinal) })
    .from(sources)
    .where(eq(sources.corpusId, values.corpusId))
    .get();
  database
    .insert(sources)
    .values({ ...values, ordinal: (lastSource?.ordinal ?? -1) + 1 })
    .run();
}

export function updateSourceRow(database: Database, sourceId: string, changes: Partial<Source>): void {
  database.update(sources).set(changes).where(eq(sources.id, sourceId)).run();
}

export function deleteSourceRow(database: Database, sourceId: string): void {
  database.delete(sources).where(eq(sources.id, sourceId)).run();
}

/** Sets every source that was copied but never read to `error`. */
export function markUnreadSourcesFailed(database: Database, errorMessage: string): void {
  database.update(sources).set({ status: 'error', errorMessage }).where(eq(sources.status, 'imported')).run();
}
