import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { RootLayout } from '../screens/root-layout/RootLayout';
import { FailureScreen } from '../screens/startup/FailureScreen';

/** Puts Corpus List under any screen that a link opens, so that it has a back button. */
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen title="This screen could not be shown" error={error} onRetry={retry} />;
}

export default RootLayout;
