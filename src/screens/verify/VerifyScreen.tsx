import FileSearch from 'lucide-react-native/icons/file-search';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isInvalidBundleError } from '../../domain/bundle/verify-bundle';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage, type ErrorCode } from '../../domain/errors/error-messages';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { getProgressFraction } from '../../use-cases/jobs/job';
import { openBundle } from '../../use-cases/verify/open-bundle';
import { JobFooter } from '../export/JobFooter';
import { usePickedFileJob } from '../shared/use-picked-file-job';
import { BundleDetails } from './BundleDetails';

// The messages of these errors locate the field, which the bundle's author needs in order to fix it.
const FIELD_ERROR_CODES: ErrorCode[] = [
  'bundle-unknown-format',
  'bundle-duplicate-field',
  'bundle-extra-field',
  'bundle-missing-field',
  'bundle-invalid-field',
  'bundle-invalid-embedding',
];

export function VerifyScreen(): ReactElement {
  const { job, fileName, pickFile } = usePickedFileJob(openBundle);
  const footer = job.isRunning ? (
    <JobFooter
      label="Checking the bundle"
      fraction={getProgressFraction(job.progress)}
      onCancel={job.cancel}
    />
  ) : (
    <Button label={job.result || job.error ? 'Choose another file' : 'Choose a file'} onPress={pickFile} />
  );
  return (
    <Screen title="Open a bundle" footer={footer}>
      {job.result ? (
        <BundleDetails bundle={job.result} />
      ) : (
        <ScrollBody>
          {job.error ? (
            <Failure error={job.error} fileName={fileName} />
          ) : (
            <EmptyState
              icon={FileSearch}
              title={job.isRunning ? 'Checking…' : 'Check any bundle'}
              message={
                job.isRunning
                  ? fileName
                  : 'See whether a .corpus file is intact, who signed it and which sources it holds. Nothing is added to your library.'
              }
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

function Failure({ error, fileName }: { error: Error; fileName: string }): ReactElement {
  return (
    <EmptyState
      icon={ShieldX}
      tone="danger"
      title={isInvalidBundleError(error) ? 'Not valid' : 'Could not be checked'}
      message={getErrorMessage(error)}
    >
      <Card style={styles.details}>
        <Text preset="caption" isStrong isCentered numberOfLines={3}>
          {fileName}
        </Text>
        {FIELD_ERROR_CODES.some((code) => hasErrorCode(error, code)) && (
          <Text selectable preset="caption" color="textSecondary" isCentered>
            {error.message}
          </Text>
        )}
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.xs, padding: SPACING.md } });
