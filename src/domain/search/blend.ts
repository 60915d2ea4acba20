import type { ChunkMatrix } from './chunk-matrix';

const BM25_K1 = 1.2;
const BM25_B = 0.75;
const COSINE_SHARE = 0.5;

type KeywordStatistics = Pick<ChunkMatrix, 'chunkIndexesByRowId' | 'keywordCounts' | 'totalKeywordCount'>;

/** The chunks that contain a keyword, with the number of times that each contains it. */
interface Postings {
  chunkIndexes: number[];
  frequencies: number[];
}

/** Counts the runs of equal values in `occurrenceRowIds`, and drops the chunks of other corpora. */
function createPostings(occurrenceRowIds: readonly number[], corpus: KeywordStatistics): Postings {
  const postings: Postings = { chunkIndexes: [], frequencies: [] };
  let runStart = 0;
  for (let runEnd = 1; runEnd <= occurrenceRowIds.length; runEnd++) {
    if (occurrenceRowIds[runEnd] === occurrenceRowIds[runStart]) continue;
    const chunkIndex = corpus.chunkIndexesByRowId.get(occurrenceRowIds[runStart]);
    if (chunkIndex !== undefined) {
      postings.chunkIndexes.push(chunkIndex);
      postings.frequencies.push(runEnd - runStart);
    }
    runStart = runEnd;
  }
  return postings;
}

/** Accumulates one query's BM25 scores from the statistics of one corpus, and blends them with cosines. */
export class KeywordBlender {
  private readonly corpus: KeywordStatistics;
  private readonly bm25Scores: Float32Array;
  private idfSum = 0;

  constructor(corpus: KeywordStatistics) {
    this.corpus = corpus;
    this.bm25Scores = new Float32Array(corpus.keywordCounts.length);
  }

  /**
   * Adds a keyword that occurs `queryFrequency` times in the query. `occurrenceRowIds` is sorted and has the
   * chunk's rowId once for each occurrence. A keyword that the corpus lacks is ignored.
   */
  addKeyword(occurrenceRowIds: readonly number[], queryFrequency: number): void {
    const { chunkIndexes, frequencies } = createPostings(occurrenceRowIds, this.corpus);
    const matchCount = chunkIndexes.length;
    if (matchCount === 0) return;

    const { bm25Scores } = this;
    const { keywordCounts, totalKeywordCount } = this.corpus;
    const chunkCount = keywordCounts.length;
    const averageLength = totalKeywordCount / chunkCount;
    const idf = queryFrequency * Math.log(1 + (chunkCount - matchCount + 0.5) / (matchCount + 0.5));
    this.idfSum += idf;
    for (let index = 0; index < matchCount; index++) {
      const chunkIndex = chunkIndexes[index];
      const frequency = frequencies[index];
      const lengthNorm = 1 - BM25_B + (BM25_B * keywordCounts[chunkIndex]) / averageLength;
      bm25Scores[chunkIndex] += (idf * frequency * (BM25_K1 + 1)) / (frequency + BM25_K1 * lengthNorm);
    }
  }

  /** Returns 0.5 × cosine + 0.5 × BM25 / Σ idf for each chunk index. */
  blendWithCosines(cosines: Float32Array): Float32Array {
    const { bm25Scores, idfSum } = this;
    const bm25Factor = idfSum === 0 ? 0 : (1 - COSINE_SHARE) / idfSum;
    return cosines.map((cosine, chunkIndex) => COSINE_SHARE * cosine + bm25Factor * bm25Scores[chunkIndex]);
  }
}
