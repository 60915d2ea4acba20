import { useCallback, useSyncExternalStore } from 'react';
import type { ImportQueueSnapshot } from '../../use-cases/import/import-item';
import type { ImportQueue } from '../../use-cases/import/import-queue';

// Rendering more often would take time from the import without looking smoother.
const RENDER_INTERVAL_MS = 100;

/** Returns the queue's state. While a job is running, changes are rendered at a limited rate. */
export function useImportSnapshot(queue: ImportQueue): ImportQueueSnapshot {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function flushChange(): void {
        clearTimeout(timer);
        timer = undefined;
        onChange();
      }
      const unsubscribe = queue.subscribe(() => {
        if (queue.getSnapshot().activity === null) flushChange();
        else timer ??= setTimeout(flushChange, RENDER_INTERVAL_MS);
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [queue],
  );
  return useSyncExternalStore(subscribe, queue.getSnapshot);
}
