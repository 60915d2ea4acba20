import { tokenizeText } from '../../domain/embedding/tokenizer';
import { scoreTermOverlap } from '../../domain/search/sentence-scores';
import type { AppContext } from '../app-context';
import type { EmbeddedQuery } from './embed-query';

/** Scores `sentences` by the query terms in them, or by cosine if the chunk matched by meaning alone. */
export async function scoreSentences(
  { embedder }: AppContext,
  sentences: readonly string[],
  query: EmbeddedQuery,
): Promise<number[]> {
  const tokenizedSentences = sentences.map(tokenizeText);
  const overlapScores = scoreTermOverlap(tokenizedSentences, query.highlightTerms);
  if (overlapScores.some((score) => score > 0)) return overlapScores;

  const embeddings = await embedder.embedChunks(tokenizedSentences);
  return embeddings.map((embedding) =>
    embedding.reduce((sum, value, index) => sum + value * query.embedding[index], 0),
  );
}
