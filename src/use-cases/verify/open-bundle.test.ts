import { createUnsignedBundle, encodeBundle, signBundle } from '../../../test/fixtures/bundle-fixture';
import { createExportableCorpus } from '../../../test/fixtures/exportable-corpus';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { createMemoryByteSource } from '../../domain/byte-source';
import { openBundle } from './open-bundle';

const FOREIGN_FILE = createMemoryByteSource(encodeBundle(signBundle(createUnsignedBundle())));

it.each([
  [0, 'file-empty'],
  [300_000_001, 'file-too-large'],
])('refuses a file of %i bytes as %s without reading it', async (byteCount, code) => {
  const file = { byteCount, readRange: jest.fn() };

  await expect(openBundle(await createTestContext(), file)).rejects.toMatchObject({ code });
  expect(file.readRange).not.toHaveBeenCalled();
});

it('recognizes the key that outlived a reinstall', async () => {
  const { context, exportVersion } = await createExportableCorpus();
  const file = createMemoryByteSource(context.fileStore.readFile((await exportVersion()).filePath));
  const reinstalledContext = await createTestContext({ secretStore: context.secretStore });

  expect((await openBundle(reinstalledContext, file)).signer).toBe('current');
});

it('verifies while the SecretStore cannot be read', async () => {
  const context = await createTestContext();
  jest.spyOn(context.secretStore, 'getSecret').mockRejectedValue(new Error('Locked'));

  expect((await openBundle(context, FOREIGN_FILE)).signer).toBe('unknown');
});
