import { router } from 'expo-router';
import FileSearch from 'lucide-react-native/icons/file-search';
import FolderInput from 'lucide-react-native/icons/folder-input';
import GitCommitVertical from 'lucide-react-native/icons/git-commit-vertical';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { JobFooter } from '../../ui/JobFooter';
import { Row } from '../../ui/Row';
import { List } from '../../ui/screen/List';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SPACING } from '../../ui/theme/metrics';
import { getHistory } from '../../use-cases/export/get-history';
import { shareExport } from '../../use-cases/export/share-export';
import { getProgressFraction } from '../../use-cases/jobs/job';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppMutation } from '../shared/use-app-mutation';
import { useAppQuery } from '../shared/use-app-query';
import { TimelineItem } from './TimelineItem';
import { useBundleAdoption } from './use-bundle-adoption';
import { useExportChecks } from './use-export-checks';
import { VersionCard } from './VersionCard';

export function HistoryScreen({ corpusId }: { corpusId: string }): ReactElement {
  const query = useAppQuery(['history', corpusId], (context) => getHistory(context, corpusId));
  const getCheckStatus = useExportChecks(query.data?.map((entry) => entry.id) ?? []);
  const sharing = useAppMutation(shareExport);
  const adoption = useBundleAdoption(corpusId);
  if (!query.isSuccess) return <QueryFallback query={query} />;

  const items = query.data.map((entry) => ({ entry, status: getCheckStatus(entry.id) }));
  const actions = <BundleActions onAddVersions={() => adoption.run()} />;
  const progress = adoption.isRunning ? adoption.progress : undefined;
  return (
    <Screen
      title="History"
      hasLargeTitle
      footer={
        progress && (
          <JobFooter
            label="Checking bundles"
            fraction={getProgressFraction(progress)}
            onCancel={adoption.cancel}
          />
        )
      }
    >
      {items.length === 0 ? (
        <ScrollBody>
          <PageTitle title="History" />
          <EmptyState
            icon={GitCommitVertical}
            title="No exports yet"
            message="Each version you export is kept here, signed and linked to the one before it."
          >
            <Button label="Export version 1" onPress={() => router.navigate(`/corpus/${corpusId}/export`)} />
          </EmptyState>
          {actions}
        </ScrollBody>
      ) : (
        <List
          data={items}
          keyExtractor={({ entry }) => entry.id}
          renderItem={({ item: { entry, status }, index }) => (
            <TimelineItem entry={entry} isLatest={index === 0}>
              <VersionCard entry={entry} status={status} onShare={() => sharing.run(entry.id)} />
            </TimelineItem>
          )}
          ListHeaderComponent={
            <PageTitle title="History" subtitle="Each version is linked to the one before it." />
          }
          ListFooterComponent={actions}
        />
      )}
    </Screen>
  );
}

function BundleActions({ onAddVersions }: { onAddVersions: () => void }): ReactElement {
  return (
    <RowGroup style={styles.actions}>
      <Row
        variant="strong"
        title="Open a bundle"
        subtitle="Check any .corpus file"
        leading={<IconTile icon={FileSearch} tone="neutral" />}
        hasChevron
        onPress={() => router.navigate('/verify')}
      />
      <Row
        variant="strong"
        title="Add later versions"
        subtitle="Exported on another phone"
        leading={<IconTile icon={FolderInput} tone="neutral" />}
        hasChevron
        onPress={onAddVersions}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.md } });
