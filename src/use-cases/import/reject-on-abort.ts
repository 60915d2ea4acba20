import { AppError } from '../../domain/errors/app-error';

/** Settles as `work` does, or rejects with `cancelled` as soon as `signal` aborts. It does not stop `work`. */
export function rejectOnAbort<Result>(
  work: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void =>
      reject(new AppError('cancelled', 'The signal aborted before work settled'));
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
    work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}
