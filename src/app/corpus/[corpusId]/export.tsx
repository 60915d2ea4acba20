import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportScreen } from '../../../screens/export/ExportScreen';

export default function ExportRoute(): ReactElement {
  const { corpusId } = useLocalSearchParams<{ corpusId: string }>();
  return <ExportScreen corpusId={corpusId} />;
}
