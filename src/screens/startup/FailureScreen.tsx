import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FullScreenMessage } from './FullScreenMessage';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen({ title, error, onRetry }: FailureScreenProps): ReactElement {
  return (
    <FullScreenMessage>
      <EmptyState icon={CircleAlert} tone="danger" title={title} message={getErrorMessage(error)}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </FullScreenMessage>
  );
}
