import FileSearch from 'lucide-react-native/icons/file-search';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isInvalidBundleError } from '../../domain/bundle/verify-bundle';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage, type ErrorCode } from '../../domain/errors/error-messages';
import type { ExternalFile } from '../../platform/external-files';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { openBundle, type OpenedBundle } from '../../use-cases/verify/open-bundle';
import { JobFooter } from '../export/JobFooter';
import { useAppMutation } from '../shared/use-app-mutation';
import { useJob } from '../shared/use-job';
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
  const [fileName, setFileName] = useState('');
  const job = useJob<ExternalFile, OpenedBundle>((context, file, options) =>
    openBundle(context, file, options).finally(() => file.release()),
  );
  const picking = useAppMutation(
    ({ documentPicker }) => documentPicker.pickFiles({ filter: 'any', allowsMultiple: false }),
    {
      onSuccess: (files) => {
        if (files.length === 0) return;
        setFileName(files[0].name);
        job.run(files[0]);
      },
    },
  );

  const footer = job.isRunning ? (
    <JobFooter
      label="Checking the bundle"
      fraction={job.progress ? job.progress.completedCount / job.progress.totalCount : 0}
      onCancel={job.cancel}
    />
  ) : (
    <Button label={job.result || job.error ? 'Choose another file' : 'Choose a file'} onPress={picking.run} />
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
