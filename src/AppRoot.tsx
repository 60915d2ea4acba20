import { ExpoRoot } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import type { Services } from './platform/services';
import { PlatformProviders } from './screens/startup/PlatformProviders';
import { StartupGate } from './screens/startup/StartupGate';
import { startApp } from './use-cases/startup/start-app';

const routes = require.context('./app', true, /\.tsx?$/);

/** The whole app. Each entry point hands in the function that creates its adapters. */
export function AppRoot({ createServices }: { createServices: () => Promise<Services> }): ReactElement {
  const createContext = useCallback(async () => startApp(await createServices()), [createServices]);
  return (
    <PlatformProviders>
      <StartupGate createContext={createContext}>
        <ExpoRoot context={routes} />
      </StartupGate>
    </PlatformProviders>
  );
}
