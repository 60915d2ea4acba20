import { createPublicKey, verify } from 'node:crypto';
import { Socket } from 'node:net';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { listExports } from '../../src/db/queries/export-rows';
import { listSigningKeys } from '../../src/db/queries/signing-keys';
import { createCorpus } from '../../src/use-cases/corpora/create-corpus';
import { createExternalFile } from '../fakes/fake-external-files';
import { decodeBundle, encodeBundle, replaceText } from '../fixtures/bundle-fixture';
import { createExportableCorpus, RIVERS_BOOK } from '../fixtures/exportable-corpus';
import { createPdf } from '../fixtures/pdf-fixture';
import { createTestContext } from '../fixtures/seed-corpus';
import { createProse } from '../fixtures/text-fixture';
import { pressControl, renderApp } from '../support/render-app';

/** Starts and ends on Corpus Detail. */
async function exportVersion(version: number): Promise<void> {
  await pressControl('Export');
  await pressControl('Sign and export');
  await screen.findByRole('heading', { name: `Version ${version} exported` });
  act(() => router.back());
}

/** Verifies with node:crypto alone, not with the app's verifier. */
function isSignedBy(bytes: Uint8Array, publicKey: string): boolean {
  const { signature, ...unsigned } = decodeBundle(bytes);
  const x = Buffer.from(publicKey, 'base64').toString('base64url');
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  return verify(null, encodeBundle(unsigned), key, Buffer.from(signature.sig, 'base64'));
}

afterEach(() => jest.restoreAllMocks());

it('check 9: two exports are versions 1 and 2, linked by hash', async () => {
  const { context, corpusId, readBundle } = await createExportableCorpus();
  await renderApp(context, `/corpus/${corpusId}`);

  await exportVersion(1);
  await exportVersion(2);
  await pressControl('History');

  expect(await screen.findByLabelText('Version 2: Verified')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Version 1: Verified')).toBeOnTheScreen();
  const [second, first] = listExports(context.database, corpusId);
  expect([second.previousSha256, readBundle(second).corpus.previousSha256]).toEqual([
    first.sha256,
    first.sha256,
  ]);
});

it('check 10: one changed character fails verification with the stored public key', async () => {
  const { context, corpusId } = await createExportableCorpus();
  await renderApp(context, `/corpus/${corpusId}`);
  await exportVersion(1);
  const [{ bytes }] = context.shareSheet.sharedFiles;
  const [{ publicKey }] = listSigningKeys(context.database);

  const tamperedBytes = replaceText(bytes, 'outer bank', 'outer tank');

  expect(isSignedBy(bytes, publicKey)).toBe(true);
  expect(isSignedBy(tamperedBytes, publicKey)).toBe(false);
});

it.each([
  ['an EPUB', async () => RIVERS_BOOK],
  ['a PDF', () => createPdf({ pages: [[createProse(150)]] })],
])('check 11: %s is imported, embedded and exported in airplane mode', async (_name, createDocument) => {
  const context = await createTestContext();
  const corpusId = createCorpus(context, { title: 'Field Notes' }).id;
  context.documentPicker.queueFiles(createExternalFile('document', await createDocument()));
  const failConnection = jest.fn((): never => {
    throw new Error('The network is off');
  });
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(failConnection);
  jest.spyOn(globalThis, 'fetch').mockImplementation(failConnection);
  await renderApp(context, `/corpus/${corpusId}`);

  await pressControl('Import');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Re-extract' });
  act(() => router.back());
  await pressControl(/^Embed \d+ chunks?$/);
  await screen.findByText('Everything is embedded');
  act(() => router.back());
  await exportVersion(1);

  expect(context.shareSheet.sharedFiles).toHaveLength(1);
  expect(failConnection).not.toHaveBeenCalled();
});
