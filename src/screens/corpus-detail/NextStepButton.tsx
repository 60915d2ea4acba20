import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import type { CorpusOverview, SourceWithCounts } from '../../use-cases/corpora/get-corpus-overview';
import type { ImportActions } from '../import/use-import-actions';
import { countUnembeddedChunks, EmbedButton } from './EmbedButton';
import { openSource } from './open-source';

interface NextStepButtonProps {
  overview: CorpusOverview;
  unextractedSources: readonly SourceWithCounts[];
  importActions: ImportActions;
}

/** The accent button, for the first step that has work left: import, extract, embed or export. */
export function NextStepButton({
  overview,
  unextractedSources,
  importActions: { queue, chooseFiles, isChoosing },
}: NextStepButtonProps): ReactElement {
  if (unextractedSources.length === 1) {
    return (
      <Button label="Choose sections" icon={Scissors} onPress={() => openSource(unextractedSources[0])} />
    );
  }
  if (unextractedSources.length > 1) {
    return (
      <Button
        label="Extract all"
        icon={Scissors}
        onPress={() => queue.showImportedSources(unextractedSources)}
      />
    );
  }
  if (overview.chunkCounts.total === 0) {
    return <Button label="Import files" icon={FilePlus} isLoading={isChoosing} onPress={chooseFiles} />;
  }
  if (countUnembeddedChunks(overview) > 0) return <EmbedButton overview={overview} />;
  return (
    <Button
      label="Export a version"
      icon={Share}
      onPress={() => router.navigate(`/corpus/${overview.corpus.id}/export`)}
    />
  );
}
