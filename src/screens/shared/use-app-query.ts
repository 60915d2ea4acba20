import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { AppContext } from '../../use-cases/app-context';
import { useAppContext } from './AppContextProvider';

interface AppQueryOptions {
  /** Shows the previous key's data until the new key has loaded. */
  keepsPreviousData?: boolean;
}

/**
 * A screen that is covered by another reads again only when it regains focus. `useIsFocused` would render the
 * covered screen again while the next one opens.
 */
function useQueryWhileFocused<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refetchIfStale = useEffectEvent(() => {
    void queryClient.refetchQueries(
      { queryKey: options.queryKey, exact: true, predicate: (query) => query.isStaleByTime(Infinity) },
      { cancelRefetch: false },
    );
  });
  useEffect(() => navigation.addListener('focus', () => refetchIfStale()), [navigation]);
  return useQuery({ ...options, enabled: () => navigation.isFocused() });
}

/** Reads through a synchronous use case. The first render has the data, so no loading state is mounted. */
export function useAppQuery<Data>(
  queryKey: QueryKey,
  readData: (context: AppContext) => Data,
): UseQueryResult<Data> {
  const context = useAppContext();
  return useQueryWhileFocused<Data>({
    queryKey,
    queryFn: () => readData(context),
    initialData: () => {
      try {
        return readData(context);
      } catch {
        // Without initial data, queryFn runs and reports the error.
        return undefined;
      }
    },
  });
}

/** Reads through an asynchronous use case, after the first render. */
export function useAsyncAppQuery<Data>(
  queryKey: QueryKey,
  loadData: (context: AppContext, signal: AbortSignal) => Promise<Data>,
  { keepsPreviousData = false }: AppQueryOptions = {},
): UseQueryResult<Data> {
  const context = useAppContext();
  return useQueryWhileFocused({
    queryKey,
    queryFn: ({ signal }) => loadData(context, signal),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
