import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Button } from '../../ui/Button';
import { formatByteCount } from '../../ui/format';
import { JobFooter } from '../../ui/JobFooter';
import { Notice } from '../../ui/Notice';
import type { ExportProgress } from '../../use-cases/export/export-corpus';
import type { ExportSummary } from '../../use-cases/export/get-export-summary';
import type { Job } from '../shared/use-job';

const STAGE_LABELS: Record<ExportProgress['stage'], string> = {
  measuring: 'Preparing',
  serializing: 'Collecting chunks',
  signing: 'Signing',
  writing: 'Saving the bundle',
};

interface ExportFooterProps {
  job: Omit<Job<never, unknown, ExportProgress>, 'run'>;
  summary: ExportSummary;
  isDisabled: boolean;
  onExport: () => void;
}

export function ExportFooter({ job, summary, isDisabled, onExport }: ExportFooterProps): ReactElement {
  if (job.isRunning) {
    const { stage, fraction } = job.progress ?? { stage: 'measuring', fraction: 0 };
    return <JobFooter label={STAGE_LABELS[stage]} fraction={fraction} onCancel={job.cancel} />;
  }
  return (
    <>
      {job.error && <FailureNotice error={job.error} summary={summary} />}
      {job.isCancelled && <Notice title="Export cancelled" message="Nothing was saved." />}
      <Button label="Sign and export" icon={Share} isDisabled={isDisabled} onPress={onExport} />
    </>
  );
}

function FailureNotice({ error, summary }: { error: Error; summary: ExportSummary }): ReactElement {
  const errorMessage = getErrorMessage(error);
  if (!hasErrorCode(error, 'not-enough-space')) {
    return <Notice tone="danger" title="Not exported" message={errorMessage} />;
  }
  const size = formatByteCount(summary.estimatedByteCount);
  const message = `Version ${summary.nextVersion} needs about ${size}. Free some space and try again.`;
  return <Notice tone="danger" title={errorMessage} message={message} />;
}
