import { router } from 'expo-router';
import type { CheckInput } from '../../use-cases/saved-checks/save-check';

export function openPassage({ chunkId, query, mode }: CheckInput): void {
  // useLocalSearchParams decodes a parameter a second time, which would alter a query such as "50%25".
  router.navigate({
    pathname: '/passage/[chunkId]',
    params: { chunkId, query: encodeURIComponent(query), mode },
  });
}
