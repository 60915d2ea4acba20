import type { Database } from '../../db/database';
import { countCorpusChunks } from '../../db/queries/chunk-counts';
import {
  listExcludedRowIds,
  listMatrixRows,
  listSectionWeights,
  type MatrixRow,
} from '../../db/queries/search-matrix';
import { listSources } from '../../db/queries/source-rows';
import type { Corpus } from '../../db/schema/corpora';
import type { Checkpoint } from '../../domain/checkpoint';
import { EMBEDDING_DIMENSION } from '../../domain/embedding/embedder';
import type { ChunkMatrix, ChunkWeighting } from '../../domain/search/chunk-matrix';
import { getEffectiveWeights } from '../../domain/weights/weights';
import type { AppContext } from '../app-context';
import type { SearchCacheEntry } from './search-cache';

// About 0.75 MB of embeddings, which loads well within one time slice.
const PAGE_ROW_COUNT = 500;

function appendRows(matrix: ChunkMatrix, rows: readonly MatrixRow[]): void {
  const vectorBytes = new Uint8Array(matrix.vectors.buffer);
  for (const [rowId, sectionId, ordinal, keywordCount, embedding] of rows) {
    const chunkIndex = matrix.rowIds.length;
    vectorBytes.set(embedding, chunkIndex * embedding.length);
    matrix.chunkIndexesByRowId.set(rowId, chunkIndex);
    matrix.rowIds.push(rowId);
    matrix.sectionIds.push(sectionId);
    matrix.ordinals.push(ordinal);
    matrix.keywordCounts.push(keywordCount);
    matrix.totalKeywordCount += keywordCount;
  }
}

async function readMatrix(
  database: Database,
  corpusId: string,
  chunkCount: number,
  checkpoint: Checkpoint,
): Promise<ChunkMatrix> {
  const matrix: ChunkMatrix = {
    rowIds: [],
    chunkIndexesByRowId: new Map(),
    sectionIds: [],
    ordinals: [],
    keywordCounts: [],
    totalKeywordCount: 0,
    vectors: new Float32Array(chunkCount * EMBEDDING_DIMENSION),
  };
  for (const { id: sourceId } of listSources(database, corpusId)) {
    let rows: MatrixRow[] = [];
    do {
      const afterRowId = rows.at(-1)?.[0] ?? 0;
      rows = listMatrixRows(database, { corpusId, sourceId, afterRowId, limit: PAGE_ROW_COUNT });
      appendRows(matrix, rows);
      await checkpoint();
    } while (rows.length === PAGE_ROW_COUNT);
  }
  return matrix;
}

function readWeighting(database: Database, corpusId: string, matrix: ChunkMatrix): ChunkWeighting {
  const sections = listSectionWeights(database, corpusId);
  const weightsBySectionId = getEffectiveWeights(sections);
  const weights = matrix.sectionIds.map((sectionId) => weightsBySectionId.get(sectionId) ?? 0);
  for (const rowId of listExcludedRowIds(database, corpusId)) {
    const chunkIndex = matrix.chunkIndexesByRowId.get(rowId);
    if (chunkIndex !== undefined) weights[chunkIndex] = 0;
  }
  return {
    weights,
    zeroWeightCount: weights.filter((weight) => weight === 0).length,
    sectionPositionsById: new Map(sections.map((section, position) => [section.id, position])),
  };
}

/**
 * Returns the corpus's matrix and weights, reading only what the cache lacks.
 * `checkpoint` must reject once the corpus is no longer at `revision`.
 */
export function loadWeightedMatrix(
  { database, searchCache }: AppContext,
  { id: corpusId, revision }: Corpus,
  checkpoint: Checkpoint,
): Promise<SearchCacheEntry> {
  return searchCache.loadMutex.runExclusive(async () => {
    await checkpoint();
    if (searchCache.entry?.corpusId === corpusId && searchCache.entry.revision === revision) {
      return searchCache.entry;
    }
    const chunkCount = countCorpusChunks(database, corpusId).embedded;
    // Storing an embedding clears the cache, so an equal count means that no embedding has changed.
    if (searchCache.entry?.corpusId !== corpusId || searchCache.entry.matrix.rowIds.length !== chunkCount) {
      searchCache.clear();
    }
    const matrix =
      searchCache.entry?.matrix ?? (await readMatrix(database, corpusId, chunkCount, checkpoint));
    const weighting = readWeighting(database, corpusId, matrix);
    searchCache.entry = { corpusId, revision, matrix, weighting };
    return searchCache.entry;
  });
}
