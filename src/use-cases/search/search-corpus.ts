import type { TextSegment } from '../../domain/search/highlights';
import type { SearchMode } from '../../domain/search/search-mode';
import { findBestIndex, splitSentences } from '../../domain/search/sentence-scores';
import { createSnippet } from '../../domain/search/snippet';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { embedQuery } from './embed-query';
import { findTopChunks, type Ranking, type ScoredChunk } from './find-top-chunks';
import { scoreSentences } from './score-sentences';

export interface SearchInput {
  corpusId: string;
  /** Always plain text, never FTS5 syntax. */
  query: string;
  mode: SearchMode;
}

export interface SearchResult extends ScoredChunk {
  snippet: TextSegment[];
}

export interface SearchResponse extends Omit<Ranking, 'topChunks'> {
  results: SearchResult[];
}

/** Returns the ten best embedded chunks for `query`, best first, each with a snippet. */
export async function searchCorpus(
  context: AppContext,
  { corpusId, query: queryText, mode }: SearchInput,
  { signal }: JobOptions = {},
): Promise<SearchResponse> {
  const checkpoint = createCheckpoint(signal);
  const query = await embedQuery(context.embedder, queryText);
  const { topChunks, ...counts } = await findTopChunks(context, { corpusId, query, mode }, checkpoint);

  const results: SearchResult[] = [];
  for (const scoredChunk of topChunks) {
    const sentences = splitSentences(scoredChunk.chunk.text);
    const bestIndex = findBestIndex(await scoreSentences(context, sentences, query));
    results.push({ ...scoredChunk, snippet: createSnippet(sentences, bestIndex, query.highlightTerms) });
    await checkpoint();
  }
  return { ...counts, results };
}
