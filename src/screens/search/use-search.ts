import type { UseQueryResult } from '@tanstack/react-query';
import { searchCorpus, type SearchInput, type SearchResponse } from '../../use-cases/search/search-corpus';
import { useAppQuery } from '../shared/use-app-query';

/** The response includes its `query`, because the previous response stays on screen during the next search. */
export type Search = UseQueryResult<SearchResponse & { query: string }>;

/** The empty query runs too, which loads the model and the matrix while the curator types. */
export function useSearch(input: SearchInput): Search {
  return useAppQuery(
    ['search', input],
    async (context, signal) => ({ query: input.query, ...(await searchCorpus(context, input, { signal })) }),
    { keepsPreviousData: true },
  );
}
