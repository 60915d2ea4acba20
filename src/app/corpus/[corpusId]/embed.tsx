import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmbedScreen } from '../../../screens/embed/EmbedScreen';

export default function EmbedRoute(): ReactElement {
  const { corpusId, start } = useLocalSearchParams<{ corpusId: string; start?: string }>();
  return <EmbedScreen corpusId={corpusId} startsImmediately={start === '1'} />;
}
