export const EMBEDDING_DIMENSION = 384;

/** The output of `tokenizeText`, shared by the embedder and the keyword index. */
export interface TokenizedText {
  /** Folded and stemmed, in text order. */
  terms: string[];
}

export interface Embedder {
  /** Includes the model revision. Vectors of different names are not comparable. */
  readonly modelName: string;
  /** Loads the model once. Rejects with `embedding-unavailable`; a later call tries again. */
  load(): Promise<void>;
  /** Returns a unit vector for each chunk, or a zero vector for a chunk without terms. */
  embedChunks(chunks: readonly TokenizedText[]): Promise<Float32Array[]>;
  embedQuery(query: TokenizedText): Promise<Float32Array>;
}
