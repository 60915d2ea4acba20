import { formatNumber } from '../../ui/format';
import type { DeviceCheckResult } from '../../use-cases/device-check/run-device-checks';
import { CHECK_DESCRIPTIONS } from './check-descriptions';

export function formatDuration(durationMs: number): string {
  return durationMs < 1 ? '<1 ms' : `${formatNumber(durationMs)} ms`;
}

/** The text that "Copy results" copies. It includes each failure's technical message, for a developer. */
export function formatReport(results: readonly DeviceCheckResult[]): string {
  return results
    .map(({ name, durationMs, failure }) => {
      const line = `${CHECK_DESCRIPTIONS[name].title}: ${failure ? 'failed' : 'passed'} in ${formatDuration(durationMs)}`;
      return failure ? `${line}\n  ${String(failure.error)}` : line;
    })
    .join('\n');
}
