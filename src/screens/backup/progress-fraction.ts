import type { Progress } from '../../use-cases/jobs/job';

export function getProgressFraction(progress: Progress | undefined): number {
  return progress && progress.totalCount > 0 ? progress.completedCount / progress.totalCount : 0;
}
