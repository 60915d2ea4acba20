import type { ReactElement } from 'react';
import { RestoreScreen } from '../screens/backup/RestoreScreen';

export default function RestoreRoute(): ReactElement {
  return <RestoreScreen />;
}
