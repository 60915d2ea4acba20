import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { SheetBody } from '../../ui/overlay/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import type { CorpusOverview } from '../../use-cases/corpora/get-corpus-overview';
import { countUnembeddedChunks, EmbedButton } from '../corpus-detail/EmbedButton';
import type { ImportSummary } from './import-summary';
import type { ImportActions } from './use-import-actions';

interface ImportSheetFooterProps {
  nextStep: ImportSummary['nextStep'];
  actions: ImportActions;
  overview: CorpusOverview;
}

export function ImportSheetFooter({
  nextStep,
  actions: { queue, chooseFiles },
  overview,
}: ImportSheetFooterProps): ReactElement {
  const [excludeNoise, setExcludeNoise] = useState(false);

  function chooseOtherFiles(): void {
    queue.clear();
    chooseFiles();
  }

  if (nextStep === 'cancel') return <Button label="Cancel" variant="muted" onPress={() => queue.cancel()} />;
  const buttons = (
    <>
      {nextStep === 'extract' && (
        <Button
          label="Extract all with defaults"
          icon={Scissors}
          onPress={() => queue.extractAll({ excludeNoise })}
        />
      )}
      {nextStep === 'embed' && countUnembeddedChunks(overview) > 0 && (
        <EmbedButton overview={overview} onBeforeOpen={() => queue.clear()} />
      )}
      {nextStep === 'choose-again' && <Button label="Choose another file" onPress={chooseOtherFiles} />}
      <Button label={nextStep === 'embed' ? 'Done' : 'Close'} variant="muted" onPress={() => queue.clear()} />
    </>
  );
  return (
    <SheetBody footer={buttons}>
      {nextStep === 'extract' && (
        <RowGroup>
          <SwitchRow
            title="Leave out likely noise"
            subtitle="Contents, index, references, legal text"
            isOn={excludeNoise}
            onChange={setExcludeNoise}
          />
        </RowGroup>
      )}
    </SheetBody>
  );
}
