import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { JobProgress } from '../chunk-range/JobProgress';

interface JobFooterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

/** Replaces a screen's main button while its job runs. */
export function JobFooter({ label, fraction, onCancel }: JobFooterProps): ReactElement {
  return (
    <>
      <JobProgress label={label} progress={{ completedCount: fraction, totalCount: 1 }} />
      <Button label="Cancel" variant="muted" onPress={onCancel} />
    </>
  );
}
