import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SourceDetailScreen } from '../../../screens/source-detail/SourceDetailScreen';

export default function SourceDetailRoute(): ReactElement {
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
  return <SourceDetailScreen key={sourceId} sourceId={sourceId} />;
}
