import { formatCount } from '../../ui/format';
import type { EmbeddingProgress } from '../../use-cases/embedding/embed-corpus';

const SECONDS_PER_MINUTE = 60;
// Above this, seconds are rounded up to a multiple of it, so that the estimate does not flicker.
const SECONDS_STEP = 5;

export function formatTimeLeft({
  completedCount,
  totalCount,
  elapsedMs,
}: Pick<EmbeddingProgress, 'completedCount' | 'totalCount' | 'elapsedMs'>): string {
  if (completedCount === 0) return 'Getting ready';
  const seconds = Math.max(1, Math.ceil(((totalCount - completedCount) * elapsedMs) / completedCount / 1000));
  if (seconds > SECONDS_PER_MINUTE - SECONDS_STEP) {
    return `About ${formatCount(Math.round(seconds / SECONDS_PER_MINUTE), 'minute')} left`;
  }
  const roundedSeconds = seconds > SECONDS_STEP ? Math.ceil(seconds / SECONDS_STEP) * SECONDS_STEP : seconds;
  return `About ${formatCount(roundedSeconds, 'second')} left`;
}
