import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { addImportedKeys } from '../../db/queries/signing-keys';
import { sharePublicKey } from './share-public-key';
import { generateSigningKey, getSigningKeyState } from './signing-keys';

const RESTORED_KEY = { fingerprint: 'a'.repeat(64), publicKey: 'AAAA', createdAt: new Date(0) };

it('creates one first key for simultaneous callers', async () => {
  const context = await createTestContext();

  const [first, second] = await Promise.all([getSigningKeyState(context), getSigningKeyState(context)]);

  expect(first).toEqual({ currentKey: expect.objectContaining({ origin: 'device' }), earlierKeys: [] });
  expect(second).toEqual(first);
});

it('keeps the previous public key after generating a new one', async () => {
  const context = await createTestContext();
  const oldKey = await generateSigningKey(context);

  const newKey = await generateSigningKey(context);

  expect(await getSigningKeyState(context)).toEqual({ currentKey: newKey, earlierKeys: [oldKey] });
});

it('destroys the previous private key', async () => {
  const context = await createTestContext();
  await generateSigningKey(context);
  const [previousSecret] = context.secretStore.secrets.values();
  const [, encodedPrivateKey] = JSON.parse(previousSecret).privateKey.split('\n');

  await generateSigningKey(context);

  expect([...context.secretStore.secrets.values()]).toEqual([expect.not.stringContaining(encodedPrivateKey)]);
});

it('keeps the previous key when the SecretStore refuses the new one', async () => {
  const context = await createTestContext();
  const key = await generateSigningKey(context);
  jest.spyOn(context.secretStore, 'setSecret').mockRejectedValue(new Error('Keystore failure'));

  await expect(generateSigningKey(context)).rejects.toThrow();
  expect(await getSigningKeyState(context)).toEqual({ currentKey: key, earlierKeys: [] });
});

it('adopts a key that outlived a reinstall', async () => {
  const context = await createTestContext();
  const key = await generateSigningKey(context);

  const reinstalledContext = await createTestContext({ secretStore: context.secretStore });

  expect(await getSigningKeyState(reinstalledContext)).toEqual({ currentKey: key, earlierKeys: [] });
});

it('reports a missing private key without creating another', async () => {
  const context = await createTestContext();
  const key = await generateSigningKey(context);
  context.secretStore.secrets.clear();

  expect(await getSigningKeyState(context)).toEqual({ currentKey: null, earlierKeys: [key] });
  expect(context.secretStore.secrets.size).toBe(0);
});

it('reports a corrupt secret as a missing key', async () => {
  const context = await createTestContext();
  await generateSigningKey(context);
  await context.secretStore.setSecret('signing-key', '{"publicKey":');

  expect((await getSigningKeyState(context)).currentKey).toBeNull();
});

it('creates no key while the SecretStore cannot be read', async () => {
  const context = await createTestContext();
  jest.spyOn(context.secretStore, 'getSecret').mockRejectedValue(new Error('Locked'));

  await expect(getSigningKeyState(context)).rejects.toMatchObject({ code: 'signing-key-unreadable' });
  expect(context.secretStore.secrets.size).toBe(0);
});

it('creates a first key on a phone that knows only restored keys', async () => {
  const context = await createTestContext();
  addImportedKeys(context.database, [RESTORED_KEY]);

  expect(await getSigningKeyState(context)).toEqual({
    currentKey: expect.objectContaining({ origin: 'device' }),
    earlierKeys: [{ ...RESTORED_KEY, origin: 'imported' }],
  });
});

it('shares only the public key and its fingerprint', async () => {
  const context = await createTestContext();
  const key = await generateSigningKey(context);

  await sharePublicKey(context, key);

  expect(JSON.parse(new TextDecoder().decode(context.shareSheet.sharedFiles[0].bytes))).toEqual({
    alg: 'Ed25519',
    publicKey: key.publicKey,
    fingerprint: key.fingerprint,
  });
});
