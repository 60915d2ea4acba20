import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Source } from '../../db/schema/sources';
import { Button } from '../../ui/Button';
import { JobFooter } from '../../ui/JobFooter';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/theme/metrics';
import { retryImport } from '../../use-cases/import/retry-import';
import { getProgressFraction } from '../../use-cases/jobs/job';
import { useJob } from '../shared/use-job';

/** Explains why a source has no sections, with Retry and Delete if reading its file failed. */
export function UnextractedNotice({
  source,
  onDelete,
}: {
  source: Source;
  onDelete: () => void;
}): ReactElement {
  const retryJob = useJob((context, _input, options) => retryImport(context, source.id, options));

  function renderContent(): ReactElement {
    if (retryJob.isRunning) {
      return (
        <JobFooter
          label="Reading the file"
          fraction={getProgressFraction(retryJob.progress)}
          onCancel={retryJob.cancel}
        />
      );
    }
    if (source.status === 'imported') return <Notice title="This file is still being read" />;
    if (source.status !== 'error') {
      return (
        <Notice title="Not extracted yet" message="Choose the sections to keep, and they become chunks." />
      );
    }
    return (
      <>
        <Notice
          tone="danger"
          title="This file could not be read"
          message={source.errorMessage ?? undefined}
        />
        <View style={styles.buttons}>
          <Button label="Delete" variant="muted" onPress={onDelete} style={styles.button} />
          <Button label="Retry" onPress={retryJob.run} style={styles.button} />
        </View>
      </>
    );
  }

  return <View style={styles.container}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, marginTop: SPACING.xl },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
