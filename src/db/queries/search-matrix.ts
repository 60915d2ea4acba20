import { and, asc, eq, gt } from 'drizzle-orm';
import type { Database } from '../database';
import { chunks } from '../schema/chunks';
import { sections, type Section } from '../schema/sections';
import { sources } from '../schema/sources';
import { keywordIndex } from './keyword-index';
import { selectPlainRows } from './plain-rows';

export type MatrixRow = [
  rowId: number,
  sectionId: string,
  ordinal: number,
  keywordCount: number,
  embedding: Uint8Array,
];

interface MatrixPageRequest {
  corpusId: string;
  sourceId: string;
  afterRowId: number;
  limit: number;
}

/** Returns embedded chunks in ascending rowId order, as raw rows, which skips a copy of each embedding. */
export function listMatrixRows(database: Database, request: MatrixPageRequest): MatrixRow[] {
  const { rowId, sectionId, ordinal, embedding } = chunks;
  return database.values<MatrixRow>(
    database
      .select({ rowId, sectionId, ordinal, keywordCount: keywordIndex.keywordCount, embedding })
      .from(chunks)
      .leftJoin(keywordIndex, eq(keywordIndex.rowid, rowId))
      .where(
        and(
          eq(chunks.corpusId, request.corpusId),
          eq(chunks.status, 'embedded'),
          eq(chunks.sourceId, request.sourceId),
          gt(rowId, request.afterRowId),
        ),
      )
      .orderBy(asc(rowId))
      .limit(request.limit),
  );
}

/** Returns the corpus's sections in document order. */
export function listSectionWeights(
  database: Database,
  corpusId: string,
): Pick<Section, 'id' | 'parentId' | 'included' | 'weight'>[] {
  const { id, parentId, included, weight } = sections;
  const query = database
    .select({ id, parentId, included, weight })
    .from(sources)
    .innerJoin(sections, eq(sections.sourceId, sources.id))
    .where(eq(sources.corpusId, corpusId))
    .orderBy(asc(sources.ordinal), asc(sections.ordinal));
  return selectPlainRows(database, query, ['included']);
}

export function listExcludedRowIds(database: Database, corpusId: string): number[] {
  // Joining through sections lets chunks_by_section cover the query, so no chunk row is read.
  const rows = database
    .select({ rowId: chunks.rowId })
    .from(sources)
    .innerJoin(sections, eq(sections.sourceId, sources.id))
    .innerJoin(chunks, eq(chunks.sectionId, sections.id))
    .where(and(eq(sources.corpusId, corpusId), eq(chunks.excluded, true)))
    .all();
  return rows.map((row) => row.rowId);
}
