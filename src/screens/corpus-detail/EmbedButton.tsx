import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import type { CorpusOverview } from '../../use-cases/corpora/get-corpus-overview';

export function countUnembeddedChunks({ chunkCounts }: CorpusOverview): number {
  return chunkCounts.pending + chunkCounts.stale;
}

interface EmbedButtonProps {
  overview: CorpusOverview;
  onBeforeOpen?: () => void;
}

/** Opens Embed with the job already started. */
export function EmbedButton({ overview, onBeforeOpen }: EmbedButtonProps): ReactElement {
  return (
    <Button
      label={`Embed ${formatCount(countUnembeddedChunks(overview), 'chunk')}`}
      icon={Sparkles}
      onPress={() => {
        onBeforeOpen?.();
        router.navigate(`/corpus/${overview.corpus.id}/embed?start=1`);
      }}
    />
  );
}
