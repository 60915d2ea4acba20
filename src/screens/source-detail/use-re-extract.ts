import { router } from 'expo-router';
import { formatCount } from '../../ui/format';
import { useConfirm } from '../../ui/overlay/ConfirmProvider';
import type { SourceOverview } from '../../use-cases/weights/get-source-overview';

/** Returns a function that confirms the loss of chunk edits, then opens Extraction. */
export function useReExtract({ source, counts }: SourceOverview): () => Promise<void> {
  const confirm = useConfirm();
  const exclusionText =
    counts.excludedCount > 0
      ? ` ${formatCount(counts.excludedCount, 'excluded chunk')} will be included again.`
      : '';
  return async () => {
    const isConfirmed = await confirm({
      title: 'Re-extract this source?',
      message: `When you save, your chunk edits for this source will be lost and its chunks will need embedding again.${exclusionText} Weights and the citation are kept.`,
      confirmLabel: 'Continue to Extraction',
      isDestructive: true,
    });
    if (isConfirmed) router.navigate(`/source/${source.id}/extraction`);
  };
}
