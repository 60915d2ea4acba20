import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChunkEditorScreen } from '../../screens/chunk-editor/ChunkEditorScreen';

export default function ChunkEditorRoute(): ReactElement {
  const { sectionId, chunkId } = useLocalSearchParams<{ sectionId: string; chunkId?: string }>();
  return <ChunkEditorScreen sectionId={sectionId} chunkId={chunkId} />;
}
