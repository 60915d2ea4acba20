import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { useToast } from '../../ui/overlay/ToastProvider';
import type { AppContext } from '../../use-cases/app-context';
import { useAppContext } from './AppContextProvider';

export interface AppMutationOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default, which shows the error in a toast. */
  onError?: (error: Error, input: Input) => void;
}

export interface AppMutation<Input, Result> {
  /** Has a stable identity, and does nothing while the previous call is running. */
  run: (input: Input) => void;
  reset: () => void;
  isRunning: boolean;
  result: Result | undefined;
  error: Error | null;
}

/** Writes through a use case, then invalidates every query. */
export function useAppMutation<Input = void, Result = void>(
  mutateData: (context: AppContext, input: Input) => Result | Promise<Result>,
  { onSuccess, onError }: AppMutationOptions<Input, Result> = {},
): AppMutation<Input, Result> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const showToast = useToast();
  // State would update too late for the second tap of a double tap.
  const isRunningRef = useRef(false);

  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: async (input: Input) => {
      try {
        return await mutateData(context, input);
      } finally {
        isRunningRef.current = false;
        void queryClient.invalidateQueries();
      }
    },
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: onError ?? ((cause) => showToast({ message: getErrorMessage(cause), isError: true })),
  });

  const run = useCallback(
    (input: Input) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(input);
    },
    [mutate],
  );
  return { run, reset, isRunning: isPending, result: data, error };
}
