import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { Skeleton } from '../../ui/Skeleton';
import { NotFoundScreen } from '../not-found/NotFoundScreen';

/** The whole screen while `query` has no data: loading, a deleted record, or a failure. */
export function QueryFallback({
  query,
  title = '',
}: {
  query: UseQueryResult;
  title?: string;
}): ReactElement {
  if (hasErrorCode(query.error, 'not-found')) return <NotFoundScreen />;
  return (
    <Screen title={title}>
      <ScrollBody>
        {query.isError ? (
          <EmptyState
            icon={CircleAlert}
            tone="danger"
            title="This could not be opened"
            message={getErrorMessage(query.error)}
          >
            <Button label="Try again" onPress={query.refetch} />
          </EmptyState>
        ) : (
          <Skeleton />
        )}
      </ScrollBody>
    </Screen>
  );
}
