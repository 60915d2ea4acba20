import type { Database } from '../../db/database';
import { assertCorpusUnchanged } from '../../db/queries/change-tracking';
import { listKeywordOccurrences } from '../../db/queries/keyword-index';
import { listCitedChunks, type CitedChunk } from '../../db/queries/passages';
import { getCorpus } from '../../db/queries/records';
import type { Corpus } from '../../db/schema/corpora';
import type { Checkpoint } from '../../domain/checkpoint';
import type { TokenizedText } from '../../domain/embedding/embedder';
import { countTerms } from '../../domain/embedding/term-encoder';
import { hasErrorCode } from '../../domain/errors/app-error';
import { KeywordBlender } from '../../domain/search/blend';
import type { ChunkMatrix } from '../../domain/search/chunk-matrix';
import { selectKeywords } from '../../domain/search/keywords';
import { rankChunks, type RankedChunk } from '../../domain/search/rank-chunks';
import type { SearchMode } from '../../domain/search/search-mode';
import type { AppContext } from '../app-context';
import type { EmbeddedQuery } from './embed-query';
import { loadWeightedMatrix } from './load-weighted-matrix';

interface RankingRequest {
  corpusId: string;
  query: EmbeddedQuery;
  mode: SearchMode;
}

export interface ScoredChunk extends RankedChunk {
  chunk: CitedChunk;
}

export interface Ranking {
  /** Best first. Empty if the query has no terms or every embedded chunk has weight 0. */
  topChunks: ScoredChunk[];
  searchedCount: number;
  /** Embedded chunks that were omitted because they are excluded or their weight is 0. */
  zeroWeightCount: number;
}

function createRevisionCheckpoint(database: Database, corpus: Corpus, checkpoint: Checkpoint): Checkpoint {
  return async () => {
    await checkpoint();
    assertCorpusUnchanged(database, corpus);
  };
}

async function scoreKeywords(
  database: Database,
  matrix: ChunkMatrix,
  query: TokenizedText,
  checkpoint: Checkpoint,
): Promise<KeywordBlender> {
  const blender = new KeywordBlender(matrix);
  for (const [keyword, queryFrequency] of countTerms(selectKeywords(query))) {
    blender.addKeyword(listKeywordOccurrences(database, keyword), queryFrequency);
    await checkpoint();
  }
  return blender;
}

async function rankCurrentRevision(
  context: AppContext,
  { corpusId, query, mode }: RankingRequest,
  checkpoint: Checkpoint,
): Promise<Ranking> {
  const { database, vectorScorer } = context;
  const corpus = getCorpus(database, corpusId);
  const revisionCheckpoint = createRevisionCheckpoint(database, corpus, checkpoint);
  const weightedMatrix = await loadWeightedMatrix(context, corpus, revisionCheckpoint);
  const { matrix, weighting } = weightedMatrix;
  const { zeroWeightCount } = weighting;
  const counts = { searchedCount: matrix.rowIds.length - zeroWeightCount, zeroWeightCount };
  if (query.tokenizedText.terms.length === 0) return { ...counts, topChunks: [] };

  // Embeddings are unit or zero vectors, so their dot products are the cosines.
  const [cosines, blender] = await Promise.all([
    vectorScorer.computeDotProducts(matrix.vectors, query.embedding),
    mode === 'hybrid' ? scoreKeywords(database, matrix, query.tokenizedText, checkpoint) : null,
  ]);
  await revisionCheckpoint();
  const rankedChunks = rankChunks(blender?.blendWithCosines(cosines) ?? cosines, weightedMatrix);
  const citedChunks = listCitedChunks(
    database,
    rankedChunks.map(({ rowId }) => rowId),
  );
  const topChunks = rankedChunks.flatMap((ranked) =>
    citedChunks.filter(({ rowId }) => rowId === ranked.rowId).map((chunk) => ({ ...ranked, chunk })),
  );
  return { ...counts, topChunks };
}

/** Ranks the corpus's embedded chunks, and starts again if the corpus is edited meanwhile. */
export async function findTopChunks(
  context: AppContext,
  request: RankingRequest,
  checkpoint: Checkpoint,
): Promise<Ranking> {
  for (;;) {
    try {
      return await rankCurrentRevision(context, request, checkpoint);
    } catch (error) {
      if (!hasErrorCode(error, 'corpus-changed')) throw error;
    }
  }
}
