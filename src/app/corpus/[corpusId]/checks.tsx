import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SavedChecksScreen } from '../../../screens/saved-checks/SavedChecksScreen';

export default function SavedChecksRoute(): ReactElement {
  const { corpusId } = useLocalSearchParams<{ corpusId: string }>();
  return <SavedChecksScreen corpusId={corpusId} />;
}
