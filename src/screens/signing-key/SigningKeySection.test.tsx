import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../test/fixtures/seed-corpus';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { listSigningKeys } from '../../db/queries/signing-keys';
import { generateSigningKey } from '../../use-cases/keys/signing-keys';

async function createContextWithKey(): Promise<TestContext> {
  const context = await createTestContext();
  await generateSigningKey(context);
  return context;
}

it('shows the fingerprint of a first key on a new phone', async () => {
  await renderApp(await createTestContext(), '/settings');

  expect(await screen.findByText(/^([0-9A-F]{4} ){7}[0-9A-F]{4}$/)).toBeOnTheScreen();
});

it('shares the public key', async () => {
  const context = await createContextWithKey();
  await renderApp(context, '/settings');

  await pressControl('Share public key');

  expect(context.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
});

it('keeps the key when the confirmation is cancelled', async () => {
  const context = await createContextWithKey();
  await renderApp(context, '/settings');

  await pressControl('Generate new key');
  await pressControl('Cancel');

  expect(listSigningKeys(context.database)).toHaveLength(1);
});

it('lists the old key after generating a new one', async () => {
  await renderApp(await createContextWithKey(), '/settings');

  await pressControl('Generate new key');
  await pressControl('Generate key');

  expect(await screen.findByRole('heading', { name: 'Earlier keys' })).toBeOnTheScreen();
});

it('says that the private key is missing', async () => {
  const context = await createContextWithKey();
  context.secretStore.secrets.clear();

  await renderApp(context, '/settings');

  expect(await screen.findByText('Your private key is missing')).toBeOnTheScreen();
});

it('shows the key after retrying a failed read', async () => {
  const context = await createContextWithKey();
  jest.spyOn(context.secretStore, 'getSecret').mockRejectedValueOnce(new Error('Locked'));
  await renderApp(context, '/settings');

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Copy fingerprint' })).toBeOnTheScreen();
});
