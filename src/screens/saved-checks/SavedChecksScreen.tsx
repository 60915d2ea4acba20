import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useConfirm } from '../../ui/overlay/ConfirmProvider';
import { List } from '../../ui/screen/List';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { deleteCheck } from '../../use-cases/saved-checks/delete-check';
import { isDropped, type CheckResult } from '../../use-cases/saved-checks/run-saved-checks';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppMutation } from '../shared/use-app-mutation';
import { CheckCard } from './CheckCard';
import { formatPassCount } from './format-pass-count';
import { useCheckResults } from './use-check-results';

const TITLE = 'Saved checks';

export function SavedChecksScreen({ corpusId }: { corpusId: string }): ReactElement {
  const resultsQuery = useCheckResults(corpusId);
  const deletion = useAppMutation(deleteCheck);
  const confirm = useConfirm();
  if (!resultsQuery.isSuccess) return <QueryFallback query={resultsQuery} title={TITLE} />;
  const results = resultsQuery.data;

  async function confirmDeletion({ check }: CheckResult): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this check?',
      message: 'Its passage stays in the corpus.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.run(check);
  }

  if (results.length === 0) {
    return (
      <Screen title={TITLE} hasLargeTitle>
        <ScrollBody>
          <PageTitle title={TITLE} />
          <EmptyState
            icon={ListChecks}
            title="No saved checks yet"
            message="Open a search result and choose Save as check. If a later edit pushes that passage out of the top 10, you will see it here."
          >
            <Button
              label="Go to Search Test"
              onPress={() => router.dismissTo(`/corpus/${corpusId}/search`)}
            />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} hasLargeTitle>
      <List
        data={[...results.filter(isDropped), ...results.filter((result) => !isDropped(result))]}
        keyExtractor={({ check }) => check.id}
        ListHeaderComponent={
          <PageTitle
            title={TITLE}
            subtitle={`${formatPassCount(results)}. A check passes while its passage is in the top 10.`}
          />
        }
        renderItem={({ item }) => <CheckCard result={item} onDelete={() => confirmDeletion(item)} />}
      />
    </Screen>
  );
}
