import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../ui/overlay/ActionSheet';
import { List } from '../../ui/screen/List';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { BUTTON_HEIGHT } from '../../ui/theme/metrics';
import { listCorpusSummaries, type CorpusSummary } from '../../use-cases/corpora/list-corpus-summaries';
import { CorpusFormSheet } from '../corpus-form/CorpusFormSheet';
import { useDeleteCorpus } from '../corpus-form/use-delete-corpus';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { CorpusCard } from './CorpusCard';
import { CreateButton } from './CreateButton';
import { FirstRun } from './FirstRun';
import { HeaderActions } from './HeaderActions';

const TITLE = 'Corpora';

type OpenSheet = { kind: 'create' } | { kind: 'menu' | 'rename'; corpus: CorpusSummary };

function openCorpus({ id }: { id: string }): void {
  router.navigate(`/corpus/${id}`);
}

export function CorpusListScreen(): ReactElement {
  const query = useAppQuery(['corpora'], listCorpusSummaries);
  const deleteCorpus = useDeleteCorpus();
  const [sheet, setSheet] = useState<OpenSheet>();
  if (!query.isSuccess) return <QueryFallback query={query} />;

  const showCreateSheet = (): void => setSheet({ kind: 'create' });
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Screen title={TITLE} hasLargeTitle headerRight={<HeaderActions />}>
      {query.data.length === 0 ? (
        <ScrollBody>
          <PageTitle title={TITLE} />
          <FirstRun onCreate={showCreateSheet} />
        </ScrollBody>
      ) : (
        <>
          <List
            data={query.data}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<PageTitle title={TITLE} />}
            ListFooterComponent={<View style={styles.buttonClearance} />}
            renderItem={({ item: corpus }) => (
              <CorpusCard
                corpus={corpus}
                onOpen={() => openCorpus(corpus)}
                onShowMenu={() => setSheet({ kind: 'menu', corpus })}
              />
            )}
          />
          <CreateButton onPress={showCreateSheet} />
        </>
      )}
      {sheet?.kind === 'create' && <CorpusFormSheet isVisible onClose={closeSheet} onSaved={openCorpus} />}
      {sheet?.kind === 'rename' && <CorpusFormSheet isVisible corpus={sheet.corpus} onClose={closeSheet} />}
      {sheet?.kind === 'menu' && (
        <ActionSheet
          isVisible
          title={sheet.corpus.title}
          onClose={closeSheet}
          actions={[
            {
              label: 'Rename',
              icon: Pencil,
              onPress: () => setSheet({ kind: 'rename', corpus: sheet.corpus }),
            },
            { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deleteCorpus(sheet.corpus) },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttonClearance: { height: BUTTON_HEIGHT } });
