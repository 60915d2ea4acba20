import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { SourceManifest } from '../../domain/bundle/source-manifest';
import type { Database } from '../database';
import { corpora } from '../schema/corpora';
import { corpusExports, exportedSources, type CorpusExport } from '../schema/exports';
import { insertRows } from './insert-rows';
import { requireRow } from './records';

/** Newest first. */
export function listExports(database: Database, corpusId: string): CorpusExport[] {
  return database
    .select()
    .from(corpusExports)
    .where(eq(corpusExports.corpusId, corpusId))
    .orderBy(desc(corpusExports.version))
    .all();
}

export function getExport(database: Database, exportId: string): CorpusExport {
  const row = database.select().from(corpusExports).where(eq(corpusExports.id, exportId)).get();
  return requireRow(row, 'export', exportId);
}

/** Returns the newest export below `version`, or null. */
export function findPreviousExport(
  database: Database,
  corpusId: string,
  version: number,
): CorpusExport | null {
  const row = database
    .select()
    .from(corpusExports)
    .where(and(eq(corpusExports.corpusId, corpusId), lt(corpusExports.version, version)))
    .orderBy(desc(corpusExports.version))
    .limit(1)
    .get();
  return row ?? null;
}

/** In the bundle's order. */
export function listSourceManifests(database: Database, exportId: string): SourceManifest[] {
  return database
    .select()
    .from(exportedSources)
    .where(eq(exportedSources.exportId, exportId))
    .orderBy(exportedSources.byteOffset)
    .all();
}

/** Also raises the corpus's `nextVersion` above the inserted version. Call in a transaction. */
export function insertExport(
  database: Database,
  corpusExport: CorpusExport,
  manifests: readonly SourceManifest[],
): void {
  database.insert(corpusExports).values(corpusExport).run();
  insertRows(
    database,
    exportedSources,
    manifests.map((manifest) => ({ ...manifest, exportId: corpusExport.id })),
  );
  database
    .update(corpora)
    .set({ nextVersion: sql`max(${corpora.nextVersion}, ${corpusExport.version + 1})` })
    .where(eq(corpora.id, corpusExport.corpusId))
    .run();
}
