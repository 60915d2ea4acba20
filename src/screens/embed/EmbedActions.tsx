import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import type { EmbeddingJob } from './describe-embedding';

interface EmbedActionsProps {
  corpusId: string;
  job: EmbeddingJob;
  unembeddedCount: number;
}

export function EmbedActions({ corpusId, job, unembeddedCount }: EmbedActionsProps): ReactElement {
  if (job.isRunning) {
    return (
      <>
        <Text preset="caption" color="textSecondary" isCentered>
          Finished chunks are kept if you cancel.
        </Text>
        <Button label="Cancel" variant="muted" onPress={job.cancel} />
      </>
    );
  }
  if (unembeddedCount > 0) {
    return (
      <Button
        label={job.error ? 'Try again' : `Embed ${formatCount(unembeddedCount, 'chunk')}`}
        icon={Sparkles}
        onPress={job.run}
      />
    );
  }
  return (
    <>
      <Button
        label="Search Test"
        variant="muted"
        icon={Search}
        onPress={() => router.dismissTo(`/corpus/${corpusId}/search`)}
      />
      <Button label="Export" icon={Share} onPress={() => router.dismissTo(`/corpus/${corpusId}/export`)} />
    </>
  );
}
