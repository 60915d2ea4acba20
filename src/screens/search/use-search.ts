import type { UseQueryResult } from '@tanstack/react-query';
import { searchCorpus, type SearchInput, type SearchResponse } from '../../use-cases/search/search-corpus';
import { useAsyncAppQuery } from '../shared/use-app-query';

/** The response includes its `query`, because the previous response stays on screen during the next search. */
export type Search = UseQueryResult<SearchResponse & { query: string }>;

export function useSearch(input: SearchInput): Search {
  return useAsyncAppQuery(
    ['search', input],
    async (context, signal) => {
      // The empty query loads the model and the matrix while the curator types, so typing must not cancel it.
      const options = input.query === '' ? {} : { signal };
      return { query: input.query, ...(await searchCorpus(context, input, options)) };
    },
    { keepsPreviousData: true },
  );
}
