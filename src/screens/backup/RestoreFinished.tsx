import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatCount, formatDate } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { JobFooter } from '../../ui/JobFooter';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SPACING } from '../../ui/theme/metrics';
import { getBackupSummary } from '../../use-cases/backup/get-backup-summary';
import type { RestoredCorpus } from '../../use-cases/backup/restore-backup';
import { getProgressFraction } from '../../use-cases/jobs/job';
import { useBundleAdoption } from '../history/use-bundle-adoption';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { ContentsCard } from './ContentsCard';

export function RestoreFinished({ restored }: { restored: RestoredCorpus }): ReactElement {
  const { corpusId, backupTime, staleChunkCount } = restored;
  // Adding bundles changes the counts and the next version.
  const query = useAppQuery(['backup-summary', corpusId], (context) => getBackupSummary(context, corpusId));
  const adoption = useBundleAdoption(corpusId);
  if (!query.isSuccess) return <QueryFallback query={query} title="Restore a backup" />;

  const { corpus } = query.data;
  const footer =
    adoption.isRunning && adoption.progress ? (
      <JobFooter
        label="Checking the bundles"
        fraction={getProgressFraction(adoption.progress)}
        onCancel={adoption.cancel}
      />
    ) : (
      <Button label="Open corpus" onPress={() => router.replace(`/corpus/${corpusId}`)} />
    );
  return (
    <Screen title="Restore a backup" footer={footer}>
      <ScrollBody gap={SPACING.md}>
        <Hero icon={CircleCheck} title="Restored" subtitle={corpus.title} />
        <ContentsCard {...query.data} caption={`From the backup of ${formatDate(backupTime)}`} />
        {staleChunkCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(staleChunkCount, 'chunk')} to embed again`}
            message="Embed them from the corpus before you search or export."
          />
        )}
        <RowGroup>
          <Row
            title={`The next export is version ${corpus.nextVersion}`}
            subtitle="If you exported after making this backup, add those files first, so that no version number repeats."
          />
          <Row variant="action" title="Add later versions" onPress={adoption.run} />
        </RowGroup>
        <Notice
          icon={KeyRound}
          title="New versions use this phone’s key"
          message="Earlier versions stay valid. If this is a new phone, give your readers its fingerprint from Settings."
        />
      </ScrollBody>
    </Screen>
  );
}
