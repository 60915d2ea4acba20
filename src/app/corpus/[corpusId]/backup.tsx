import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupScreen } from '../../../screens/backup/BackupScreen';

export default function BackupRoute(): ReactElement {
  const { corpusId } = useLocalSearchParams<{ corpusId: string }>();
  return <BackupScreen corpusId={corpusId} />;
}
