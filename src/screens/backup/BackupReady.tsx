import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatByteCount, formatCount } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SPACING } from '../../ui/theme/metrics';
import {
  deleteBackupFile,
  saveBackupFile,
  shareBackupFile,
  type BackupFile,
} from '../../use-cases/backup/backup-file';
import type { BackupSummary } from '../../use-cases/backup/get-backup-summary';
import { useAppContext } from '../shared/AppContextProvider';
import { useAppMutation } from '../shared/use-app-mutation';
import { ContentsCard } from './ContentsCard';

interface BackupReadyProps {
  backup: BackupFile;
  summary: BackupSummary;
}

/** Offers the finished file, and deletes the app's own copy when the screen closes. */
export function BackupReady({ backup, summary }: BackupReadyProps): ReactElement {
  const context = useAppContext();
  const [isSaved, setIsSaved] = useState(false);
  // Android's share sheet closes before the receiving app has read the file, and a save can outlast the screen.
  const isFileInUseRef = useRef({ bySharing: false, bySaving: false });

  const saving = useAppMutation(
    () => {
      isFileInUseRef.current.bySaving = true;
      return saveBackupFile(context, backup).finally(() => (isFileInUseRef.current.bySaving = false));
    },
    {
      onSuccess: (didSave) => {
        if (!didSave) return;
        setIsSaved(true);
        context.haptics.playHaptic('success');
      },
    },
  );
  const sharing = useAppMutation(() => {
    isFileInUseRef.current.bySharing = true;
    return shareBackupFile(context, backup);
  });
  useEffect(() => {
    const isFileInUse = isFileInUseRef.current;
    return () => {
      if (!isFileInUse.bySharing && !isFileInUse.bySaving) void deleteBackupFile(context);
    };
  }, [context]);

  const footer = (
    <>
      <Button
        label="Share"
        icon={Share}
        variant="muted"
        isDisabled={saving.isRunning}
        onPress={sharing.run}
      />
      {isSaved ? (
        <Button label="Done" onPress={() => router.dismissTo(`/corpus/${backup.corpusId}`)} />
      ) : (
        <Button
          label="Save to a folder"
          icon={FolderDown}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      )}
    </>
  );
  return (
    <Screen title="Back up" footer={footer}>
      <ScrollBody gap={SPACING.md}>
        <Hero
          icon={isSaved ? CircleCheck : FileArchive}
          title={isSaved ? 'Backup saved' : 'Ready to save'}
          subtitle={
            isSaved
              ? 'Open it on any phone with Restore a backup.'
              : 'Keep it somewhere other than this phone.'
          }
        />
        <Notice
          tone="warning"
          title="This file contains your original documents"
          message="It is not encrypted. Anyone who has it can read them in full, including the parts that you left out."
        />
        {backup.missingFileCount > 0 && (
          <Notice
            tone="danger"
            title={`${formatCount(backup.missingFileCount, 'file')} could not be included`}
            message="The stored copy of a document or an exported version is missing from this phone. Everything else is in the backup."
          />
        )}
        <ContentsCard {...summary} caption={summary.corpus.title} />
        <RowGroup>
          <Row
            variant="strong"
            leading={<IconTile icon={FileArchive} tone="neutral" />}
            title={backup.fileName}
            subtitle={`ZIP file · ${formatByteCount(backup.byteCount)}`}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
