import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { checkExport, type ExportCheck } from '../../use-cases/verify/check-export';
import { useAppContext } from '../shared/AppContextProvider';

export type CheckStatus = ExportCheck | 'checking' | 'unreadable';

/**
 * Checks the exports in order while the screen is focused, one at a time because a check holds a whole
 * bundle in memory. These are not queries, which every mutation, even sharing, would run again.
 */
export function useExportChecks(exportIds: readonly string[]): (exportId: string) => CheckStatus {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const [statuses, setStatuses] = useState<Partial<Record<string, CheckStatus>>>({});
  const nextExportId = exportIds.find((exportId) => statuses[exportId] === undefined);

  useEffect(() => {
    if (nextExportId === undefined || !isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;
    function saveStatus(exportId: string, status: CheckStatus): void {
      if (!signal.aborted) setStatuses((previous) => ({ ...previous, [exportId]: status }));
    }
    checkExport(context, nextExportId, { signal }).then(
      (status) => saveStatus(nextExportId, status),
      () => saveStatus(nextExportId, 'unreadable'),
    );
    return () => controller.abort();
  }, [context, nextExportId, isFocused]);

  return (exportId) => statuses[exportId] ?? 'checking';
}
