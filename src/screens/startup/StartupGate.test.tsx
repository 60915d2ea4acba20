import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { press } from '../../../test/support/render-app';
import { AppError } from '../../domain/errors/app-error';
import { PlatformProviders } from './PlatformProviders';
import { StartupGate } from './StartupGate';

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

  await press('Try again');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});
