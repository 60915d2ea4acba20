import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SourceChangesScreen } from '../../../../screens/changes/SourceChangesScreen';

export default function SourceChangesRoute(): ReactElement {
  const { corpusId, exportId, sourceId } = useLocalSearchParams<{
    corpusId: string;
    exportId?: string;
    sourceId: string;
  }>();
  return <SourceChangesScreen corpusId={corpusId} exportId={exportId} sourceId={sourceId} />;
}
