import { router } from 'expo-router';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import type { DiffCounts } from '../../domain/bundle/version-diff';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { formatNumber } from '../../ui/format';
import { List } from '../../ui/screen/List';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SectionHeader } from '../../ui/SectionHeader';
import { StatRow } from '../../ui/StatRow';
import { QueryFallback } from '../shared/QueryFallback';
import { SourceDiffCard } from './SourceDiffCard';
import { describeComparison, useVersionDiff, type DiffTarget } from './use-version-diff';

const TITLE = 'What changed';

function describeSourceCounts({ addedSources, removedSources }: DiffCounts, sourceCount: number): string {
  return Object.entries({
    added: addedSources,
    removed: removedSources,
    changed: sourceCount - addedSources - removedSources,
  })
    .filter(([, count]) => count > 0)
    .map(([status, count]) => `${formatNumber(count)} ${status}`)
    .join(' · ');
}

export function ChangesScreen({ corpusId, exportId }: DiffTarget): ReactElement {
  const query = useVersionDiff({ corpusId, exportId });
  if (!query.isSuccess) return <QueryFallback query={query} />;
  const { sources, counts } = query.data;
  const pageTitle = <PageTitle title={TITLE} subtitle={describeComparison(query.data)} />;

  function openSource(sourceId: string): void {
    router.navigate({ pathname: `/corpus/${corpusId}/changes/${sourceId}`, params: { exportId } });
  }

  return (
    <Screen title={TITLE} hasLargeTitle>
      {sources.length === 0 ? (
        <ScrollBody>
          {pageTitle}
          <EmptyState
            icon={Equal}
            tone="neutral"
            title="No changes"
            message="The text, weights and citations are the same in both."
          />
        </ScrollBody>
      ) : (
        <List
          data={sources}
          keyExtractor={(source) => source.sourceId}
          renderItem={({ item }) => (
            <SourceDiffCard source={item} onPress={() => openSource(item.sourceId)} />
          )}
          ListHeaderComponent={
            <>
              {pageTitle}
              <SectionHeader title="Chunks" />
              <Card>
                <StatRow
                  stats={[
                    { label: 'Added', count: counts.added, color: counts.added > 0 ? 'accent' : 'text' },
                    {
                      label: 'Removed',
                      count: counts.removed,
                      color: counts.removed > 0 ? 'danger' : 'text',
                    },
                    { label: 'Reweighted', count: counts.reweighted },
                  ]}
                />
              </Card>
              <SectionHeader title="Sources" trailing={describeSourceCounts(counts, sources.length)} />
            </>
          }
        />
      )}
    </Screen>
  );
}
