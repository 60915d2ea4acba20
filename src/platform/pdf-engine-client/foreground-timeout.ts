import type { AppStateMonitor } from '../services';

/**
 * Calls `onTimeout` after `timeoutMs` of uninterrupted foreground time, because iOS suspends a WebView in the
 * background. Returns the function that cancels the timeout.
 */
export function startForegroundTimeout(
  appState: AppStateMonitor,
  timeoutMs: number,
  onTimeout: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(isForeground: boolean): void {
    clearTimeout(timer);
    if (isForeground) timer = setTimeout(onTimeout, timeoutMs);
  }

  const unsubscribe = appState.subscribe(restartTimer);
  restartTimer(appState.isForeground());
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
