import { EMBEDDING_DIMENSION, type Embedder, type TokenizedText } from '../../src/domain/embedding/embedder';
import { hashText } from '../../src/domain/embedding/term-hash';

function embedText({ terms }: TokenizedText): Float32Array {
  const counts = new Float32Array(EMBEDDING_DIMENSION);
  for (const term of terms) {
    const index = hashText(term) % EMBEDDING_DIMENSION;
    counts[index]++;
  }
  const norm = Math.hypot(...counts);
  return norm === 0 ? counts : counts.map((count) => count / norm);
}

/** Embeds a text as its normalized, hashed term counts: equal texts have cosine 1, and no cosine is negative. */
export function createHashedEmbedder(modelName = 'hashed-terms'): Embedder {
  return {
    modelName,
    load: async () => {},
    embedChunks: async (chunks) => chunks.map(embedText),
    embedQuery: async (query) => embedText(query),
  };
}
