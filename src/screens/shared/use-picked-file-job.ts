import { useState } from 'react';
import type { ExternalFile } from '../../platform/external-files';
import type { AppContext } from '../../use-cases/app-context';
import type { JobOptions, Progress } from '../../use-cases/jobs/job';
import { useAppMutation, type AppMutationOptions } from './use-app-mutation';
import { useJob, type Job } from './use-job';

interface PickedFileJob<Result> {
  job: Job<ExternalFile, Result, Progress>;
  fileName: string;
  /** Opens the system chooser. Cancelling it keeps the previous result. */
  pickFile: () => void;
}

/** Runs a job on one file of any type that the user picks, and releases the file afterwards. */
export function usePickedFileJob<Result>(
  runJob: (context: AppContext, file: ExternalFile, options: JobOptions) => Promise<Result>,
  mutationOptions?: AppMutationOptions<ExternalFile, Result>,
): PickedFileJob<Result> {
  const [fileName, setFileName] = useState('');
  const job = useJob<ExternalFile, Result>(
    (context, file, options) => runJob(context, file, options).finally(() => file.release()),
    mutationOptions,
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
  return { job, fileName, pickFile: picking.run };
}
