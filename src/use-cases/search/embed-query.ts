import type { Embedder, TokenizedText } from '../../domain/embedding/embedder';
import { tokenizeText } from '../../domain/embedding/tokenizer';
import { selectHighlightTerms } from '../../domain/search/highlights';
import { cleanLine } from '../../domain/text/clean-text';

export interface EmbeddedQuery {
  tokenizedText: TokenizedText;
  embedding: Float32Array;
  highlightTerms: ReadonlySet<string>;
}

/** Rejects with `embedding-unavailable` if the model does not load. */
export async function embedQuery(embedder: Embedder, query: string): Promise<EmbeddedQuery> {
  await embedder.load();
  const tokenizedText = tokenizeText(cleanLine(query));
  return {
    tokenizedText,
    embedding: await embedder.embedQuery(tokenizedText),
    highlightTerms: selectHighlightTerms(tokenizedText),
  };
}
