import type { UseQueryResult } from '@tanstack/react-query';
import { loadVersionDiff, type VersionDiff } from '../../use-cases/export/load-version-diff';
import { useAsyncAppQuery } from '../shared/use-app-query';

export interface DiffTarget {
  corpusId: string;
  /** Absent for the next export. */
  exportId?: string;
}

/** The screens of one drill-down share this query, so the diff is computed once. */
export function useVersionDiff({ corpusId, exportId }: DiffTarget): UseQueryResult<VersionDiff> {
  return useAsyncAppQuery(['version-diff', corpusId, exportId], (context, signal) =>
    loadVersionDiff(context, { corpusId, exportId }, { signal }),
  );
}

export function describeComparison({ previous, current }: VersionDiff): string {
  const subject = current.kind === 'draft' ? 'Your next export' : `Version ${current.version}`;
  return previous ? `${subject}, compared with version ${previous.version}.` : `${subject} is the first.`;
}
