import { formatByteCount, formatNumber } from '../../ui/format';
import type { ImportProgress } from '../../use-cases/import/import-progress';
import { getProgressFraction } from '../../use-cases/jobs/job';

// The part of a file's progress bar that copying fills. Reading takes much longer.
const COPYING_FRACTION = 0.1;

export function getImportFraction(progress: ImportProgress): number {
  const stageFraction = getProgressFraction(progress);
  return progress.stage === 'copying'
    ? stageFraction * COPYING_FRACTION
    : COPYING_FRACTION + stageFraction * (1 - COPYING_FRACTION);
}

export function describeProgress(progress: ImportProgress): string {
  const { stage, completedCount, totalCount } = progress;
  if (stage === 'reading-epub') return `Reading ${Math.floor(getProgressFraction(progress) * 100)}%`;
  if (stage === 'reading-pdf')
    return `Reading page ${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
  if (completedCount === totalCount) return 'Opening';
  return `Copying ${formatByteCount(completedCount)} of ${formatByteCount(totalCount)}`;
}
