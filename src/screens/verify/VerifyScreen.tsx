import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { isInvalidBundleError } from '../../domain/bundle/verify-bundle';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage, type ErrorCode } from '../../domain/errors/error-messages';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { JobFooter } from '../../ui/JobFooter';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { getProgressFraction } from '../../use-cases/jobs/job';
import { openBundle } from '../../use-cases/verify/open-bundle';
import { usePickedFileJob } from '../shared/use-picked-file-job';
import { BundleDetails } from './BundleDetails';
import { VerifyExplanation } from './VerifyExplanation';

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
            <>
              <Hero
                icon={FileSearch}
                title={job.isRunning ? 'Checking…' : 'Check any bundle'}
                subtitle={job.isRunning ? fileName : 'Choose a .corpus file. It is read, not imported.'}
              />
              <VerifyExplanation />
            </>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

function Failure({ error, fileName }: { error: Error; fileName: string }): ReactElement {
  const isFieldError = FIELD_ERROR_CODES.some((code) => hasErrorCode(error, code));
  return (
    <>
      <EmptyState
        icon={ShieldX}
        tone="danger"
        title={isInvalidBundleError(error) ? 'Not valid' : 'Could not be checked'}
        message={getErrorMessage(error)}
      />
      <RowGroup>
        <Row
          variant="strong"
          leading={<IconTile icon={FileX} tone="neutral" />}
          title={fileName}
          subtitle={isFieldError ? error.message : undefined}
        />
      </RowGroup>
    </>
  );
}
