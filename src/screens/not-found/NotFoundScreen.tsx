import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="">
      <ScrollBody>
        <EmptyState
          icon={FileX}
          tone="neutral"
          title="This is no longer here"
          message="It was deleted, or replaced when its source was extracted again."
        >
          <Button label="Go to Corpora" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
