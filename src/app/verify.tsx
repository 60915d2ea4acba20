import type { ReactElement } from 'react';
import { VerifyScreen } from '../screens/verify/VerifyScreen';

export default function VerifyRoute(): ReactElement {
  return <VerifyScreen />;
}
