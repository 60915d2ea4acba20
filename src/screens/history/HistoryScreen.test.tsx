import { screen } from '@testing-library/react-native';
import { createExternalFile } from '../../../test/fakes/fake-external-files';
import {
  createUnsignedBundle,
  encodeBundle,
  replaceText,
  signBundle,
} from '../../../test/fixtures/bundle-fixture';
import { createExportableCorpus, type ExportableCorpus } from '../../../test/fixtures/exportable-corpus';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { formatDate } from '../../ui/format';
import { generateSigningKey } from '../../use-cases/keys/signing-keys';

function renderHistory({ context, corpusId }: ExportableCorpus): Promise<void> {
  return renderApp(context, `/corpus/${corpusId}/history`);
}

it('links from the empty state to Export', async () => {
  await renderHistory(await createExportableCorpus());

  await pressControl('Export version 1');

  expect(await screen.findByRole('heading', { name: 'Version 1' })).toBeOnTheScreen();
});

it("shows a version's date, hash and changelog", async () => {
  const corpus = await createExportableCorpus();
  const { createdAt, sha256 } = await corpus.exportVersion('First edition.');

  await renderHistory(corpus);

  expect(await screen.findByLabelText('Version 1: Verified')).toBeOnTheScreen();
  expect(screen.getByText(formatDate(createdAt))).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^${sha256.slice(0, 4)} .* ${sha256.slice(-4)}$`))).toBeOnTheScreen();
  expect(screen.getByText('First edition.')).toBeOnTheScreen();
});

it('shares an earlier version again', async () => {
  const corpus = await createExportableCorpus();
  const { filePath } = await corpus.exportVersion();
  await corpus.exportVersion();
  await renderHistory(corpus);

  await pressControl('Share version 1');

  expect(corpus.context.shareSheet.sharedFiles).toMatchObject([{ path: filePath }]);
});

it('marks a key change', async () => {
  const corpus = await createExportableCorpus();
  await corpus.exportVersion();
  await generateSigningKey(corpus.context);
  await corpus.exportVersion();

  await renderHistory(corpus);

  expect(await screen.findByLabelText('Version 1: Verified')).toBeOnTheScreen();
  expect(screen.getByText('Signing key changed')).toBeOnTheScreen();
});

it('does not offer a missing file for sharing', async () => {
  const corpus = await createExportableCorpus();
  await corpus.context.fileStore.deletePath((await corpus.exportVersion()).filePath);

  await renderHistory(corpus);

  expect(await screen.findByLabelText('Version 1: File missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share version 1' })).toBeDisabled();
});

it('does not offer an altered file for sharing', async () => {
  const corpus = await createExportableCorpus();
  const { fileStore } = corpus.context;
  const { filePath } = await corpus.exportVersion();
  fileStore.writeFile(filePath, replaceText(fileStore.readFile(filePath), 'chalk', 'chaff'));

  await renderHistory(corpus);

  expect(await screen.findByLabelText('Version 1: File altered')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share version 1' })).toBeDisabled();
});

it('adds a later version and names the versions before it that are absent', async () => {
  const corpus = await createExportableCorpus();
  const bundle = corpus.readBundle(await corpus.exportVersion());
  const laterCorpus = { ...bundle.corpus, version: 4, previousSha256: 'a'.repeat(64) };
  const bytes = encodeBundle(signBundle({ ...bundle, corpus: laterCorpus, signature: undefined }));
  corpus.context.documentPicker.queueFiles(createExternalFile('v4.corpus', bytes));
  await renderHistory(corpus);

  await pressControl('Add later versions');

  expect(await screen.findByLabelText('Version 4: Verified')).toBeOnTheScreen();
  expect(screen.getByText('Versions 2–3 are not on this phone')).toBeOnTheScreen();
});

it('refuses to add a bundle of another corpus', async () => {
  const corpus = await createExportableCorpus();
  const bytes = encodeBundle(signBundle(createUnsignedBundle()));
  corpus.context.documentPicker.queueFiles(createExternalFile('other.corpus', bytes));
  await renderHistory(corpus);

  await pressControl('Add later versions');

  expect(await screen.findByText('This bundle was not exported from this corpus.')).toBeOnTheScreen();
});
