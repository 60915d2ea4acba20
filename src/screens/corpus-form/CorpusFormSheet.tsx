import { useState, type ReactElement } from 'react';
import type { Corpus } from '../../db/schema/corpora';
import { Sheet } from '../../ui/overlay/Sheet';
import { useConfirmDiscard } from '../shared/use-unsaved-changes-guard';
import { CorpusForm } from './CorpusForm';

interface CorpusFormSheetProps {
  isVisible: boolean;
  /** The corpus to rename. Without it, the sheet creates one. */
  corpus?: Corpus;
  onClose: () => void;
  /** Runs after `onClose`. */
  onSaved?: (corpus: Corpus) => void;
}

export function CorpusFormSheet({ isVisible, corpus, onClose, onSaved }: CorpusFormSheetProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const [hasChanges, setHasChanges] = useState(false);

  function closeSheet(): void {
    setHasChanges(false);
    onClose();
  }

  async function dismissSheet(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) closeSheet();
  }

  return (
    <Sheet isVisible={isVisible} title={corpus ? 'Rename corpus' : 'New corpus'} onClose={dismissSheet}>
      <CorpusForm
        corpus={corpus}
        onEdit={setHasChanges}
        onCancel={closeSheet}
        onSaved={(savedCorpus) => {
          closeSheet();
          onSaved?.(savedCorpus);
        }}
      />
    </Sheet>
  );
}
