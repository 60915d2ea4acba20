import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CorpusDetailScreen } from '../../../screens/corpus-detail/CorpusDetailScreen';

export default function CorpusDetailRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ corpusId: string; import?: string }>();
  return <CorpusDetailScreen corpusId={parameters.corpusId} importRequest={parameters.import} />;
}
