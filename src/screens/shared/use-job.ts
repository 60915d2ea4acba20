import { useEffect, useRef, useState } from 'react';
import { hasErrorCode } from '../../domain/errors/app-error';
import type { AppContext } from '../../use-cases/app-context';
import type { JobOptions, Progress } from '../../use-cases/jobs/job';
import { useAppMutation, type AppMutation, type AppMutationOptions } from './use-app-mutation';

// Rendering more often would take time from the job without looking smoother.
const PROGRESS_INTERVAL_MS = 100;

export interface Job<Input, Result, JobProgress> extends AppMutation<Input, Result> {
  cancel: () => void;
  isCancelled: boolean;
  progress: JobProgress | undefined;
}

/**
 * Runs a long use case with the screen kept awake, and cancels it on unmount.
 * The caller displays `error`; a cancellation sets `isCancelled` instead.
 */
export function useJob<Input = void, Result = void, JobProgress = Progress>(
  runJob: (context: AppContext, input: Input, options: Required<JobOptions<JobProgress>>) => Promise<Result>,
  { onSuccess, onError }: AppMutationOptions<Input, Result> = {},
): Job<Input, Result, JobProgress> {
  const controllerRef = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<JobProgress>();

  async function runWithProgress(context: AppContext, input: Input): Promise<Result> {
    controllerRef.current = new AbortController();
    let latestProgress: JobProgress | undefined;
    setProgress(undefined);
    const timer = setInterval(() => setProgress(latestProgress), PROGRESS_INTERVAL_MS);
    const releaseWakeLock = context.keepAwake.acquireWakeLock();
    try {
      return await runJob(context, input, {
        signal: controllerRef.current.signal,
        onProgress: (nextProgress) => {
          if (latestProgress === undefined) setProgress(nextProgress);
          latestProgress = nextProgress;
        },
      });
    } finally {
      clearInterval(timer);
      setProgress(latestProgress);
      releaseWakeLock();
    }
  }

  const mutation = useAppMutation(runWithProgress, {
    onSuccess,
    onError: (error, input) => {
      if (!hasErrorCode(error, 'cancelled')) onError?.(error, input);
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  const isCancelled: boolean = hasErrorCode(mutation.error, 'cancelled');
  return {
    ...mutation,
    error: isCancelled ? null : mutation.error,
    isCancelled,
    progress,
    cancel: () => controllerRef.current?.abort(),
  };
}
