import { render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { pressControl } from '../../../test/support/render-app';
import { AppError } from '../../domain/errors/app-error';
import { PlatformProviders } from './PlatformProviders';
import { StartupGate } from './StartupGate';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function renderGate(createContext) {
  render(
    <PlatformProviders>
      <StartupGate createContext={createContext}>
        <Text>Ready</Text>
      </StartupGate>
    </PlatformProviders>,
  );
}

it('shows progress while the library opens', async () => {
  renderGate(() => new Promise(() => {}));

  expect(await screen.findByLabelText('Opening your library')).toBeOnTheScreen();
});

it('names the cause of a failure', async () => {
  renderGate(() => Promise.reject(new AppError('not-enough-space', 'SQLITE_FULL')));

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

it('starts again after a failure', async () => {
  renderGate(jest.fn(createTestContext).mockRejectedValueOnce(new Error('SQLITE_BUSY')));

  await pressControl('Try again');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

it.each([
  ['has finished', createTestContext],
  ['has failed', () => Promise.reject(new Error('SQLITE_BUSY'))],
  ['is slow', () => new Promise(() => {})],
])('hides the splash screen when startup %s', async (_description, createContext) => {
  jest.mocked(SplashScreen.hide).mockClear();

  renderGate(createContext);

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});
