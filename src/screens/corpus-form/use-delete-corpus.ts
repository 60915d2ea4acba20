import type { Corpus } from '../../db/schema/corpora';
import { useConfirm } from '../../ui/overlay/ConfirmProvider';
import { deleteCorpus } from '../../use-cases/corpora/delete-corpus';
import { useAppMutation } from '../shared/use-app-mutation';

/** Returns a function that asks for confirmation and then deletes the corpus. */
export function useDeleteCorpus(onDeleted?: () => void): (corpus: Corpus) => Promise<void> {
  const confirm = useConfirm();
  const deletion = useAppMutation(deleteCorpus, { onSuccess: () => onDeleted?.() });
  return async (corpus) => {
    const isConfirmed = await confirm({
      title: `Delete “${corpus.title}”?`,
      message:
        'Its sources, chunks and exports will be removed from this phone. Your original files and any bundles you have shared are not affected. This cannot be undone.',
      confirmLabel: 'Delete corpus',
      isDestructive: true,
    });
    if (isConfirmed) deletion.run(corpus.id);
  };
}
