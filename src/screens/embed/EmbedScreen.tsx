import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { StatRow } from '../../ui/StatRow';
import { SPACING } from '../../ui/theme/metrics';
import { embedCorpus } from '../../use-cases/embedding/embed-corpus';
import { getChunkCounts } from '../../use-cases/embedding/get-chunk-counts';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { useJob } from '../shared/use-job';
import { CurrentSectionCard } from './CurrentSectionCard';
import { describeEmbedding, type EmbeddingJob } from './describe-embedding';
import { EmbedActions } from './EmbedActions';
import { EmbedStatus } from './EmbedStatus';

const TITLE = 'Embed';

interface EmbedScreenProps {
  corpusId: string;
  startsImmediately: boolean;
}

export function EmbedScreen({ corpusId, startsImmediately }: EmbedScreenProps): ReactElement {
  const countsQuery = useAppQuery(['chunk-counts', corpusId], (context) => getChunkCounts(context, corpusId));
  const job: EmbeddingJob = useJob((context, _input, options) => embedCorpus(context, corpusId, options));
  const { run: runJob, progress } = job;
  useEffect(() => {
    if (startsImmediately) runJob();
  }, [startsImmediately, runJob]);

  if (!countsQuery.isSuccess) return <QueryFallback query={countsQuery} title={TITLE} />;
  if (countsQuery.data.total === 0) return <NoChunksScreen corpusId={corpusId} />;

  // The stored counts are read again only after the job has ended.
  const isQueryOutdated = job.isRunning || countsQuery.isFetching;
  const { pending, stale, embedded } = progress && isQueryOutdated ? progress.counts : countsQuery.data;
  const unembeddedCount = pending + stale;
  const runningProgress = job.isRunning ? progress : undefined;
  return (
    <Screen
      title={TITLE}
      footer={<EmbedActions corpusId={corpusId} job={job} unembeddedCount={unembeddedCount} />}
    >
      <ScrollBody gap={SPACING.md}>
        <EmbedStatus
          description={describeEmbedding(job, unembeddedCount)}
          progress={runningProgress ?? { completedCount: embedded, totalCount: embedded + unembeddedCount }}
        />
        <Card>
          <StatRow
            stats={[
              { label: 'Pending', count: pending },
              { label: 'Stale', count: stale, color: stale > 0 ? 'warning' : undefined },
              { label: 'Embedded', count: embedded, color: 'accent' },
            ]}
          />
        </Card>
        {runningProgress?.latestSectionId && (
          <CurrentSectionCard sectionId={runningProgress.latestSectionId} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function NoChunksScreen({ corpusId }: { corpusId: string }): ReactElement {
  return (
    <Screen title={TITLE}>
      <ScrollBody>
        <EmptyState
          icon={Layers}
          title="Nothing to embed yet"
          message="Import a PDF or EPUB and save its extraction. Its chunks then appear here."
        >
          <Button label="Go to sources" onPress={() => router.dismissTo(`/corpus/${corpusId}`)} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
