/** The embedded chunks of one corpus as parallel arrays. A chunk's position in them is its chunk index. */
export interface ChunkMatrix {
  rowIds: number[];
  chunkIndexesByRowId: Map<number, number>;
  sectionIds: string[];
  ordinals: number[];
  keywordCounts: number[];
  totalKeywordCount: number;
  /** Row-major: EMBEDDING_DIMENSION values for each chunk. */
  vectors: Float32Array;
}

/** What a curator can change without changing an embedding. */
export interface ChunkWeighting {
  /** The effective weight at each chunk index; 0 for an excluded chunk. */
  weights: number[];
  zeroWeightCount: number;
  /** The position of each section in the corpus's document order. */
  sectionPositionsById: ReadonlyMap<string, number>;
}

export interface WeightedMatrix {
  matrix: ChunkMatrix;
  weighting: ChunkWeighting;
}
