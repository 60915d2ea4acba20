import type { CorpusExport } from '../../db/schema/exports';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { formatCount } from '../../ui/format';
import { useToast } from '../../ui/overlay/ToastProvider';
import { adoptBundles } from '../../use-cases/export/adopt-bundles';
import type { Progress } from '../../use-cases/jobs/job';
import { useJob, type Job } from '../shared/use-job';

/** Lets the curator pick bundles that another phone exported, and adds them to the corpus's history. */
export function useBundleAdoption(corpusId: string): Job<void, CorpusExport[] | null, Progress> {
  const showToast = useToast();
  return useJob(
    async (context, _input, options) => {
      const files = await context.documentPicker.pickFiles({ filter: 'any', allowsMultiple: true });
      try {
        return files.length > 0 ? await adoptBundles(context, { corpusId, files }, options) : null;
      } finally {
        await Promise.all(files.map((file) => file.release()));
      }
    },
    {
      onSuccess: (added) => {
        if (added === null) return;
        const message =
          added.length > 0 ? `${formatCount(added.length, 'version')} added` : 'Already in your history';
        showToast({ message });
      },
      onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
    },
  );
}
