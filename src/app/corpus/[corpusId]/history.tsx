import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '../../../screens/history/HistoryScreen';

export default function HistoryRoute(): ReactElement {
  const { corpusId } = useLocalSearchParams<{ corpusId: string }>();
  return <HistoryScreen corpusId={corpusId} />;
}
