import type { Checkpoint } from '../../domain/checkpoint';
import { AppError } from '../../domain/errors/app-error';

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** Returns a value from 0 to 1, which is 0 before the first report and for a job without work. */
export function getProgressFraction(progress: Progress | undefined): number {
  return progress?.totalCount ? progress.completedCount / progress.totalCount : 0;
}

/** The last parameter of every long-running use case. */
export interface JobOptions<JobProgress = Progress> {
  signal?: AbortSignal;
  onProgress?: (progress: JobProgress) => void;
}

// Half of the 50 ms budget between yields, which leaves the other half for the step that overruns it.
const TIME_SLICE_MS = 25;

export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      // setImmediate is a microtask in React Native, so only setTimeout lets the UI run.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    if (signal?.aborted) throw new AppError('cancelled', 'The job was aborted through its signal');
  };
}
