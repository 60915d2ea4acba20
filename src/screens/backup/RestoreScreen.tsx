import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArchiveX from 'lucide-react-native/icons/archive-x';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { formatRecentDate } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { JobFooter } from '../../ui/JobFooter';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { CorpusExistsError, restoreBackup } from '../../use-cases/backup/restore-backup';
import { getProgressFraction } from '../../use-cases/jobs/job';
import { useAppContext } from '../shared/AppContextProvider';
import { usePickedFileJob } from '../shared/use-picked-file-job';
import { RestoreExplanation } from './RestoreExplanation';
import { RestoreFinished } from './RestoreFinished';

export function RestoreScreen(): ReactElement {
  const { haptics } = useAppContext();
  const { job, fileName, pickFile } = usePickedFileJob(restoreBackup, {
    onSuccess: () => haptics.playHaptic('success'),
  });
  if (job.result) return <RestoreFinished restored={job.result} />;

  const footer = job.isRunning ? (
    <JobFooter
      label="Checking and copying"
      fraction={getProgressFraction(job.progress)}
      onCancel={job.cancel}
    />
  ) : (
    <Button label={job.error ? 'Choose another file' : 'Choose a backup'} onPress={pickFile} />
  );
  return (
    <Screen title="Restore a backup" footer={footer}>
      <ScrollBody>
        {job.error ? (
          <Failure error={job.error} fileName={fileName} />
        ) : (
          <>
            <Hero icon={ArchiveRestore} {...describeState(job, fileName)} />
            <RestoreExplanation />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

function describeState(
  { isRunning, isCancelled }: { isRunning: boolean; isCancelled: boolean },
  fileName: string,
): { title: string; subtitle: string } {
  if (isRunning) return { title: 'Restoring…', subtitle: fileName };
  if (isCancelled) return { title: 'Restore cancelled', subtitle: 'Nothing was added to this phone.' };
  return { title: 'Bring a corpus back', subtitle: 'From a backup made on this phone or another.' };
}

function Failure({ error, fileName }: { error: Error; fileName: string }): ReactElement {
  if (error instanceof CorpusExistsError) {
    const { id, title, updatedAt } = error.corpus;
    return (
      <>
        <EmptyState icon={Library} tone="warning" title="Already here" message={getErrorMessage(error)} />
        <RowGroup>
          <Row
            variant="material"
            title={title}
            subtitle={`Edited ${formatRecentDate(updatedAt)}`}
            hasChevron
            onPress={() => router.replace(`/corpus/${id}`)}
          />
        </RowGroup>
      </>
    );
  }
  const isOutOfSpace: boolean = hasErrorCode(error, 'not-enough-space');
  return (
    <>
      <EmptyState
        icon={ArchiveX}
        tone="danger"
        title={isOutOfSpace ? getErrorMessage(error) : 'Could not restore'}
        message={isOutOfSpace ? 'Free some space on this phone and try again.' : getErrorMessage(error)}
      />
      <RowGroup>
        <Row
          variant="strong"
          leading={<IconTile icon={FileArchive} tone="neutral" />}
          title={fileName}
          subtitle="Nothing on this phone was changed."
        />
      </RowGroup>
    </>
  );
}
