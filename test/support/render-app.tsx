import { getMockContext } from 'expo-router/testing-library';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { AppContextProvider } from '../../src/screens/shared/AppContextProvider';
import { PlatformProviders } from '../../src/screens/startup/PlatformProviders';

configure({ asyncUtilTimeout: 20_000 });

/**
 * Renders the app's real routes at `url`. Unlike expo-router's renderRouter it keeps real timers, which
 * PDFium's instantiation and the jobs' checkpoints need.
 */
export async function renderApp(context, url = '/') {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  // With real timers, jobs and lists update between a test's steps, outside any act() call.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(
    <PlatformProviders>
      <AppContextProvider context={context}>
        <ExpoRoot context={getMockContext('./src/app')} location={url} />
      </AppContextProvider>
    </PlatformProviders>,
  );
  await flushUpdates();
}

/** Lets pending queries, mutations and navigation settle. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
}

/** Waits for an enabled control, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

/** Waits for a text input, then replaces its text. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
