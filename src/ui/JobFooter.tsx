import type { ReactElement } from 'react';
import { Button } from './Button';
import { JobProgress, type JobProgressProps } from './JobProgress';

interface JobFooterProps extends JobProgressProps {
  onCancel: () => void;
}

/** Replaces a screen's main button while its job runs. */
export function JobFooter({ label, fraction, onCancel }: JobFooterProps): ReactElement {
  return (
    <>
      <JobProgress label={label} fraction={fraction} />
      <Button label="Cancel" variant="muted" onPress={onCancel} />
    </>
  );
}
