import { formatCount, formatNumber } from '../../ui/format';
import { isDropped, type CheckResult } from '../../use-cases/saved-checks/run-saved-checks';

/** For example "4 of 5 checks pass". */
export function formatPassCount(results: readonly CheckResult[]): string {
  const passCount = results.filter((result) => !isDropped(result)).length;
  return `${formatNumber(passCount)} of ${formatCount(results.length, 'check passes', 'checks pass')}`;
}
