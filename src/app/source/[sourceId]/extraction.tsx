import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExtractionScreen } from '../../../screens/extraction/ExtractionScreen';

export default function ExtractionRoute(): ReactElement {
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
  return <ExtractionScreen key={sourceId} sourceId={sourceId} />;
}
