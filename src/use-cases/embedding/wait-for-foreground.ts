import type { AppStateMonitor } from '../../platform/services';

/** Resolves when the app returns to the foreground, or when `signal` aborts. */
export function waitForForeground(appState: AppStateMonitor, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe(resolveIfDone);
    signal?.addEventListener('abort', resolveIfDone);
    resolveIfDone();

    function resolveIfDone(): void {
      if (!appState.isForeground() && !signal?.aborted) return;
      unsubscribe();
      signal?.removeEventListener('abort', resolveIfDone);
      resolve();
    }
  });
}
