import type { UseQueryResult } from '@tanstack/react-query';
import { runSavedChecks, type CheckResult } from '../../use-cases/saved-checks/run-saved-checks';
import { useAsyncAppQuery } from '../shared/use-app-query';

export function useCheckResults(corpusId: string): UseQueryResult<CheckResult[]> {
  return useAsyncAppQuery(['saved-checks', corpusId], (context, signal) =>
    runSavedChecks(context, corpusId, { signal }),
  );
}
