import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChunkChange, SourceDiff } from '../../domain/bundle/version-diff';
import { formatNumber } from '../../ui/format';
import { List } from '../../ui/screen/List';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme/metrics';
import type { VersionDiff } from '../../use-cases/export/load-version-diff';
import { readChangedChunks } from '../../use-cases/export/read-changed-chunks';
import { NotFoundScreen } from '../not-found/NotFoundScreen';
import { QueryFallback } from '../shared/QueryFallback';
import { useAsyncAppQuery } from '../shared/use-app-query';
import { ChangedChunkCard } from './ChangedChunkCard';
import { CitationChanges } from './CitationChanges';
import { describeComparison, useVersionDiff, type DiffTarget } from './use-version-diff';

// The rows of a page share one read, which starts when the first of them scrolls into view.
const PAGE_SIZE = 20;

const KIND_OPTIONS: { value: ChunkChange['kind']; label: string }[] = [
  { value: 'added', label: 'Added' },
  { value: 'removed', label: 'Removed' },
  { value: 'reweighted', label: 'Reweighted' },
];

interface SourceChangesProps {
  diff: VersionDiff;
  source: SourceDiff;
}

export function SourceChangesScreen({
  sourceId,
  ...target
}: DiffTarget & { sourceId: string }): ReactElement {
  const query = useVersionDiff(target);
  if (!query.isSuccess) return <QueryFallback query={query} />;
  const source = query.data.sources.find((candidate) => candidate.sourceId === sourceId);
  return source ? <SourceChanges diff={query.data} source={source} /> : <NotFoundScreen />;
}

function SourceChanges({ diff, source }: SourceChangesProps): ReactElement {
  const options = KIND_OPTIONS.filter(({ value }) => source.chunkCounts[value] > 0);
  const [kind, setKind] = useState(options.at(0)?.value);
  const changes = useMemo(() => source.chunkChanges.filter((change) => change.kind === kind), [source, kind]);
  return (
    <Screen title="What changed" hasLargeTitle>
      <List
        data={changes}
        keyExtractor={(change) => `${change.kind}-${change.chunkIndex}`}
        renderItem={({ index }) => <ChangeRow diff={diff} source={source} changes={changes} index={index} />}
        ListHeaderComponent={
          <>
            <View style={styles.title}>
              <PageTitle title={source.citationLabel} subtitle={describeComparison(diff)} />
            </View>
            {source.citationChanges.length > 0 && <CitationChanges changes={source.citationChanges} />}
            {kind && <SectionHeader title={`Chunks ${kind}`} trailing={formatNumber(changes.length)} />}
            {options.length > 1 && (
              <View style={styles.filter}>
                <SegmentedControl label="Kind of change" options={options} value={kind} onChange={setKind} />
              </View>
            )}
          </>
        }
      />
    </Screen>
  );
}

function ChangeRow({
  diff,
  source: { sourceId },
  changes,
  index,
}: SourceChangesProps & { changes: readonly ChunkChange[]; index: number }): ReactElement {
  const pageStart = index - (index % PAGE_SIZE);
  const pageChanges = changes.slice(pageStart, pageStart + PAGE_SIZE);
  const page = useAsyncAppQuery(['changed-chunks', diff.current.version, sourceId, pageChanges], (context) =>
    readChangedChunks(context, { diff, sourceId, changes: pageChanges }),
  );
  const passage = page.isError ? null : page.data?.[index - pageStart].passage;
  return <ChangedChunkCard change={changes[index]} passage={passage} />;
}

const styles = StyleSheet.create({
  title: { marginBottom: -SPACING.md },
  filter: { marginBottom: SPACING.md },
});
