import type { UseQueryResult } from '@tanstack/react-query';
import { useConfirm } from '../../ui/overlay/ConfirmProvider';
import { useToast } from '../../ui/overlay/ToastProvider';
import {
  generateSigningKey,
  getSigningKeyState,
  type SigningKeyState,
} from '../../use-cases/keys/signing-keys';
import { useAppMutation } from '../shared/use-app-mutation';
import { useAsyncAppQuery } from '../shared/use-app-query';

export function useSigningKeyState(): UseQueryResult<SigningKeyState> {
  return useAsyncAppQuery(['signing-key'], getSigningKeyState);
}

/** Returns a function that asks for confirmation and then replaces the signing key. */
export function useGenerateKey(): () => Promise<void> {
  const confirm = useConfirm();
  const showToast = useToast();
  const generation = useAppMutation(generateSigningKey, {
    onSuccess: () => showToast({ message: 'New key generated' }),
  });
  return async () => {
    const isConfirmed = await confirm({
      title: 'Generate a new key?',
      message:
        'Versions you have already exported stay valid under the old key, but it can never sign again. Readers will see a new fingerprint on your next export.',
      confirmLabel: 'Generate key',
      isDestructive: true,
    });
    if (isConfirmed) generation.run();
  };
}
