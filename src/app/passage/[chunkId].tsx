import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PassageScreen } from '../../screens/passage/PassageScreen';

export default function PassageRoute(): ReactElement {
  const {
    chunkId,
    query = '',
    mode,
  } = useLocalSearchParams<{ chunkId: string; query?: string; mode?: string }>();
  return <PassageScreen chunkId={chunkId} query={query} mode={mode === 'hybrid' ? 'hybrid' : 'semantic'} />;
}
