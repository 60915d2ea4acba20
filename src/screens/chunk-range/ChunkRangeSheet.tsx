import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Button } from '../../ui/Button';
import { JobProgress } from '../../ui/JobProgress';
import { Notice } from '../../ui/Notice';
import { useConfirm } from '../../ui/overlay/ConfirmProvider';
import { Sheet, SheetBody } from '../../ui/overlay/Sheet';
import { useToast } from '../../ui/overlay/ToastProvider';
import { applyChunkRange } from '../../use-cases/chunk-edits/apply-chunk-range';
import { getChunkRange, type CorpusChunkRange } from '../../use-cases/chunk-edits/get-chunk-range';
import { setChunkRange } from '../../use-cases/chunk-edits/set-chunk-range';
import { getProgressFraction } from '../../use-cases/jobs/job';
import { useAppMutation } from '../shared/use-app-mutation';
import { useAppQuery } from '../shared/use-app-query';
import { useJob } from '../shared/use-job';
import { ChunkRangeSteppers } from './ChunkRangeSteppers';

interface ChunkRangeSheetProps {
  corpusId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function ChunkRangeSheet({ corpusId, isVisible, onClose }: ChunkRangeSheetProps): ReactElement {
  const { data } = useAppQuery(['chunk-range', corpusId], (context) => getChunkRange(context, corpusId));
  return (
    <Sheet
      isVisible={isVisible}
      title="Chunk target range"
      subtitle="Whole paragraphs are joined until a chunk is within this range."
      onClose={onClose}
    >
      {data && <ChunkRangeForm corpusId={corpusId} stored={data} onClose={onClose} />}
    </Sheet>
  );
}

interface ChunkRangeFormProps {
  corpusId: string;
  stored: CorpusChunkRange;
  onClose: () => void;
}

function ChunkRangeForm({ corpusId, stored, onClose }: ChunkRangeFormProps): ReactElement {
  const confirm = useConfirm();
  const showToast = useToast();
  const [range, setRange] = useState(stored.range);

  function closeWithMessage(message: string): void {
    onClose();
    showToast({ message });
  }

  const saveRange = useAppMutation((context) => setChunkRange(context, corpusId, range), {
    onSuccess: () => closeWithMessage('Range saved'),
  });
  const applyRange = useJob(
    (context, _input, options) => applyChunkRange(context, { corpusId, range }, options),
    {
      onSuccess: () => closeWithMessage('Range applied to all sources'),
    },
  );

  async function confirmApply(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Chunk all sources again?',
      message:
        'Your splits and merges will be lost. Excluded text stays excluded, and weights are kept. Chunks that change need embedding again.',
      confirmLabel: 'Chunk again',
      isDestructive: true,
    });
    if (isConfirmed) applyRange.run();
  }

  if (applyRange.isRunning) {
    return (
      <SheetBody footer={<Button label="Cancel" variant="muted" onPress={applyRange.cancel} />}>
        <JobProgress label="Chunking sources" fraction={getProgressFraction(applyRange.progress)} />
      </SheetBody>
    );
  }

  const footer =
    stored.chunkCount === 0 ? (
      <Button label="Save" onPress={saveRange.run} />
    ) : (
      <>
        <Button label="Apply to all sources" onPress={confirmApply} />
        <Button label="Use for new sources only" variant="muted" onPress={saveRange.run} />
      </>
    );
  return (
    <SheetBody footer={footer}>
      <ChunkRangeSteppers range={range} onChange={setRange} />
      {(applyRange.isCancelled || applyRange.error) && (
        <Notice
          tone={applyRange.error ? 'danger' : 'warning'}
          title={applyRange.error ? getErrorMessage(applyRange.error) : 'Stopped before the end'}
          message="Finished sources use the new range, and the others are unchanged."
        />
      )}
    </SheetBody>
  );
}
