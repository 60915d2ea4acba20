import { screen } from '@testing-library/react-native';
import { generateSigningKey } from '../../src/use-cases/keys/signing-keys';
import { createExternalFile, type FakeExternalFile } from '../fakes/fake-external-files';
import { createUnsignedBundle, encodeBundle, replaceText, signBundle } from '../fixtures/bundle-fixture';
import { createExportableCorpus, RIVERS_BOOK } from '../fixtures/exportable-corpus';
import { createTestContext, type TestContext } from '../fixtures/seed-corpus';
import { pressControl, renderApp } from '../support/render-app';

const FOREIGN_BYTES = encodeBundle(signBundle(createUnsignedBundle()));

async function openFile(context: TestContext, bytes: Uint8Array): Promise<FakeExternalFile> {
  const file = createExternalFile('notes.corpus', bytes);
  context.documentPicker.queueFiles(file);
  await renderApp(context, '/verify');
  await pressControl('Choose a file');
  return file;
}

async function exportOwnBundle(): Promise<{ context: TestContext; bytes: Uint8Array }> {
  const { context, exportVersion } = await createExportableCorpus();
  return { context, bytes: context.fileStore.readFile((await exportVersion()).filePath) };
}

it("shows that a bundle is valid and signed with this phone's key", async () => {
  const { context, bytes } = await exportOwnBundle();

  await openFile(context, bytes);

  expect(await screen.findByRole('heading', { name: 'Valid bundle' })).toBeOnTheScreen();
  expect(screen.getByText('This phone’s key')).toBeOnTheScreen();
});

it("lists a bundle's sources", async () => {
  const { context, bytes } = await exportOwnBundle();

  await openFile(context, bytes);

  expect(await screen.findByText('Rivers')).toBeOnTheScreen();
  expect(screen.getByText('EPUB · 3 chunks')).toBeOnTheScreen();
});

it('recognizes a replaced key of this phone', async () => {
  const { context, bytes } = await exportOwnBundle();
  await generateSigningKey(context);

  await openFile(context, bytes);

  expect(await screen.findByText('An earlier key of this phone')).toBeOnTheScreen();
});

it('warns of an unknown signer and shows its fingerprint', async () => {
  await openFile(await createTestContext(), FOREIGN_BYTES);

  expect(await screen.findByText('Unknown signer')).toBeOnTheScreen();
  expect(screen.getByText('21FE 31DF A154 A261 626B F854 046F D227')).toBeOnTheScreen();
});

it.each([
  ['changed text', replaceText(FOREIGN_BYTES, 'quiet', 'quilt'), /changed after it was signed/],
  ['a missing end', FOREIGN_BYTES.subarray(0, 2_000), /ends too early/],
  ['a newer format', replaceText(FOREIGN_BYTES, 'corpus/1', 'corpus/2'), /does not know/],
  [
    'an extra field',
    replaceText(FOREIGN_BYTES, '"text"', '"note":1,"text"'),
    'chunks[0].note must be removed',
  ],
  ['an EPUB', RIVERS_BOOK, 'This file is not a corpus bundle.'],
])('gives the reason for %s', async (_name, bytes, reason) => {
  await openFile(await createTestContext(), bytes);

  expect(await screen.findByRole('heading', { name: 'Not valid' })).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('names the size limit', async () => {
  const context = await createTestContext();
  context.documentPicker.queueFiles({
    ...createExternalFile('big.corpus', FOREIGN_BYTES),
    byteCount: 300_000_001,
  });
  await renderApp(context, '/verify');

  await pressControl('Choose a file');

  expect(await screen.findByText('This file is larger than the 300 MB limit.')).toBeOnTheScreen();
});

it("releases the system's copy of an invalid file", async () => {
  const file = await openFile(await createTestContext(), RIVERS_BOOK);

  await screen.findByRole('heading', { name: 'Not valid' });

  expect(file.isReleased()).toBe(true);
});

it('keeps the result when the next choice is cancelled', async () => {
  await openFile(await createTestContext(), FOREIGN_BYTES);

  await pressControl('Choose another file');

  expect(screen.getByRole('heading', { name: 'Valid bundle' })).toBeOnTheScreen();
});
