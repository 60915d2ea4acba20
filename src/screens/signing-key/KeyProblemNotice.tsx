import type { UseQueryResult } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Notice } from '../../ui/Notice';
import type { SigningKeyState } from '../../use-cases/keys/signing-keys';

interface KeyProblemNoticeProps {
  query: UseQueryResult<SigningKeyState>;
  /** Adds the remedy to the notice of a missing key. */
  onGenerateKey?: () => void;
}

/** Explains why this phone cannot sign. Renders nothing while it can. */
export function KeyProblemNotice({ query, onGenerateKey }: KeyProblemNoticeProps): ReactElement | null {
  if (query.isError) {
    return (
      <Notice
        tone="danger"
        title="Your signing key is unavailable"
        message={`${getErrorMessage(query.error)} If this continues, generate a new key in Settings.`}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  if (query.data?.currentKey !== null) return null;
  return (
    <Notice
      tone="warning"
      icon={KeyRound}
      title="Your private key is missing"
      message="This phone’s secure storage no longer holds it, which can happen after a reset or a move to a new phone. Earlier versions stay valid. To export again you need a new key."
      action={onGenerateKey && { label: 'Generate new key', onPress: onGenerateKey }}
    />
  );
}
