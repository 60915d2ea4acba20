import Archive from 'lucide-react-native/icons/archive';
import BookCopy from 'lucide-react-native/icons/book-copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatByteCount, formatRecentDate } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { JobFooter } from '../../ui/JobFooter';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme/metrics';
import type { BackupFile } from '../../use-cases/backup/backup-file';
import { createBackup } from '../../use-cases/backup/create-backup';
import { getBackupSummary, type BackupSummary } from '../../use-cases/backup/get-backup-summary';
import { getProgressFraction } from '../../use-cases/jobs/job';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { useJob } from '../shared/use-job';
import { BackupReady } from './BackupReady';
import { ContentsCard } from './ContentsCard';

export function BackupScreen({ corpusId }: { corpusId: string }): ReactElement {
  const query = useAppQuery(['backup-summary', corpusId], (context) => getBackupSummary(context, corpusId));
  const job = useJob<void, BackupFile>((context, _input, options) =>
    createBackup(context, corpusId, options),
  );
  if (!query.isSuccess) return <QueryFallback query={query} title="Back up" />;

  const summary = query.data;
  if (job.result) return <BackupReady backup={job.result} summary={summary} />;
  const footer = job.isRunning ? (
    <JobFooter label="Making the backup" fraction={getProgressFraction(job.progress)} onCancel={job.cancel} />
  ) : (
    <>
      {job.error && <FailureNotice error={job.error} byteCount={summary.estimatedByteCount} />}
      <Button label={job.error ? 'Try again' : 'Make backup'} icon={Archive} onPress={job.run} />
    </>
  );
  return (
    <Screen title="Back up" footer={footer}>
      <ScrollBody>
        <Hero icon={Archive} title="Keep a copy" subtitle={describeCorpus(summary)} />
        <ContentsCard {...summary} caption={describeLastBackup(summary)} />
        <SectionHeader title="In the file" />
        <RowGroup>
          <Row
            leading={<IconTile icon={BookCopy} />}
            title="Your original documents"
            subtitle="Every PDF and EPUB in full, and every exported version."
          />
          <Row
            leading={<IconTile icon={SlidersHorizontal} />}
            title="All of your work"
            subtitle="Citations, weights, boundaries, embeddings and saved checks."
          />
        </RowGroup>
        <SectionHeader title="Not in the file" />
        <RowGroup>
          <Row
            leading={<IconTile icon={KeyRound} tone="neutral" />}
            title="Your private signing key"
            subtitle="It stays on this phone. Another phone signs with its own."
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

function describeCorpus({ corpus, estimatedByteCount }: BackupSummary): string {
  return estimatedByteCount > 0
    ? `${corpus.title} · about ${formatByteCount(estimatedByteCount)}`
    : corpus.title;
}

function describeLastBackup({ corpus: { lastBackupAt, updatedAt } }: BackupSummary): string {
  if (lastBackupAt === null) return 'Not backed up yet';
  return `Last backup ${formatRecentDate(lastBackupAt)}${updatedAt > lastBackupAt ? ' · edited since' : ''}`;
}

function FailureNotice({ error, byteCount }: { error: Error; byteCount: number }): ReactElement {
  const isOutOfSpace: boolean = hasErrorCode(error, 'not-enough-space');
  return (
    <Notice
      tone="danger"
      title={isOutOfSpace ? getErrorMessage(error) : 'No backup was made'}
      message={
        isOutOfSpace
          ? `The backup needs about ${formatByteCount(byteCount)}. Free some space on this phone and try again.`
          : getErrorMessage(error)
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.sm } });
