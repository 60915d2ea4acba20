import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChangesScreen } from '../../../../screens/changes/ChangesScreen';

export default function ChangesRoute(): ReactElement {
  const { corpusId, exportId } = useLocalSearchParams<{ corpusId: string; exportId?: string }>();
  return <ChangesScreen corpusId={corpusId} exportId={exportId} />;
}
