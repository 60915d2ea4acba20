import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { AppContext } from '../../use-cases/app-context';
import { useAppContext } from './AppContextProvider';

interface AppQueryOptions {
  isEnabled?: boolean;
  /** Shows the previous key's data until the new key has loaded. */
  keepsPreviousData?: boolean;
}

/** Reads through a use case. A screen that is covered by another reads again only when it regains focus. */
export function useAppQuery<Data>(
  queryKey: QueryKey,
  loadData: (context: AppContext, signal: AbortSignal) => Data | Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: AppQueryOptions = {},
): UseQueryResult<Data> {
  const context = useAppContext();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => loadData(context, signal),
    enabled: isEnabled && isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
