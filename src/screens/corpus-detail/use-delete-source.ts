import type { Source } from '../../db/schema/sources';
import { useConfirm } from '../../ui/overlay/ConfirmProvider';
import { deleteSource } from '../../use-cases/sources/delete-source';
import { useAppMutation } from '../shared/use-app-mutation';

/** Returns a function that asks for confirmation and then deletes the source. */
export function useDeleteSource(onDeleted?: () => void): (source: Source) => Promise<void> {
  const confirm = useConfirm();
  const deletion = useAppMutation(deleteSource, { onSuccess: () => onDeleted?.() });
  return async (source) => {
    const isConfirmed = await confirm({
      title: `Delete “${source.title}”?`,
      message:
        'Its chunks, weights and edits will be removed from this corpus. Your original file and earlier exports are not affected.',
      confirmLabel: 'Delete source',
      isDestructive: true,
    });
    if (isConfirmed) deletion.run(source.id);
  };
}
