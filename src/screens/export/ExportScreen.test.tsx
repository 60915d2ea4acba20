import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createExportableCorpus,
  HILLS_BOOK,
  type ExportableCorpus,
} from '../../../test/fixtures/exportable-corpus';
import { createTestContext, seedCorpus } from '../../../test/fixtures/seed-corpus';
import { enterText, pressControl, renderApp } from '../../../test/support/render-app';
import { listExports } from '../../db/queries/export-rows';
import { generateSigningKey } from '../../use-cases/keys/signing-keys';

async function renderExport(
  prepareCorpus?: (corpus: ExportableCorpus) => unknown,
): Promise<ExportableCorpus> {
  const corpus = await createExportableCorpus();
  await prepareCorpus?.(corpus);
  await renderApp(corpus.context, `/corpus/${corpus.corpusId}/export`);
  return corpus;
}

async function exportAndWait(): Promise<void> {
  await pressControl('Sign and export');
  await screen.findByRole('heading', { name: 'Version 1 exported' });
}

async function removePrivateKey({ context }: ExportableCorpus): Promise<void> {
  await generateSigningKey(context);
  context.secretStore.secrets.clear();
}

describe('before exporting', () => {
  it('shows the next version and what it includes', async () => {
    await renderExport(({ setWeight }) => setWeight('Deltas', 0));

    expect(await screen.findByRole('heading', { name: 'Version 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Chunks: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Left out: 1')).toBeOnTheScreen();
  });

  it('copies the whole fingerprint', async () => {
    const { context, corpusId } = await createExportableCorpus();
    const { fingerprint } = await generateSigningKey(context);
    await renderApp(context, `/corpus/${corpusId}/export`);

    await pressControl('Copy fingerprint');

    expect(context.clipboard.copiedTexts).toEqual([fingerprint]);
  });

  it('refuses a changelog above 500 characters without cutting it', async () => {
    await renderExport();

    await enterText('Changelog', 'a'.repeat(503));

    expect(screen.getByText('503 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Remove 3 characters.' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign and export' })).toBeDisabled();
  });

  it('asks before discarding a typed changelog', async () => {
    await renderExport();
    await enterText('Changelog', 'Draft');

    act(() => router.back());

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('blocked', () => {
  it.each([
    ['no sources', [], 'imported', 'Nothing to export yet', 'Import a PDF or EPUB'],
    ['no chunks', [HILLS_BOOK], 'imported', 'No chunks yet', 'Go to sources'],
    ['pending chunks', [HILLS_BOOK], 'chunked', '1 pending chunk must be embedded first.', 'Embed now'],
  ] as const)('explains %s and offers the remedy', async (_name, documents, stage, reason, remedy) => {
    const context = await createTestContext();
    const { corpus } = await seedCorpus(context, { documents, stage });

    await renderApp(context, `/corpus/${corpus.id}/export`);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: remedy })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign and export' })).toBeDisabled();
  });

  it('explains that every chunk is left out', async () => {
    await renderExport(({ setWeight }) =>
      ['Springs', 'Meanders', 'Deltas'].map((heading) => setWeight(heading, 0)),
    );

    expect(await screen.findByText('No chunks are included')).toBeOnTheScreen();
  });

  it('is unblocked after following the link to Embed', async () => {
    const context = await createTestContext();
    const { corpus } = await seedCorpus(context, { documents: [HILLS_BOOK], stage: 'chunked' });
    await renderApp(context, `/corpus/${corpus.id}/export`);

    await pressControl('Embed now');
    await screen.findByText('Everything is embedded');
    act(() => router.back());

    expect(await screen.findByRole('button', { name: 'Sign and export', disabled: false })).toBeOnTheScreen();
  });

  it('says that the private key is missing', async () => {
    await renderExport(removePrivateKey);

    expect(await screen.findByText('Your private key is missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign and export' })).toBeDisabled();
  });

  it('is unblocked after generating a new key', async () => {
    await renderExport(removePrivateKey);

    await pressControl('Generate new key');
    await pressControl('Generate key');

    expect(await screen.findByRole('button', { name: 'Sign and export', disabled: false })).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  it('stores the changelog', async () => {
    const { context, corpusId } = await renderExport();
    await enterText('Changelog', 'First edition.');

    await exportAndWait();

    expect(listExports(context.database, corpusId)[0].changelog).toBe('First edition.');
  });

  it('plays a haptic and opens the share sheet', async () => {
    const { context } = await renderExport();

    await exportAndWait();

    expect(context.haptics.playedIntents).toEqual(['success']);
    expect(context.shareSheet.sharedFiles).toMatchObject([
      { path: expect.stringMatching(/Field Notes-v1\.corpus$/) },
    ]);
  });

  it('leads to the new version in History', async () => {
    await renderExport();
    await exportAndWait();

    await pressControl('View History');

    expect(await screen.findByLabelText('Version 1: Verified')).toBeOnTheScreen();
  });

  it('exports once for a double tap', async () => {
    const { context, corpusId } = await renderExport();
    const button = await screen.findByRole('button', { name: 'Sign and export', disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByRole('heading', { name: 'Version 1 exported' });

    await context.publishingMutex.waitForUnlock();
    expect(listExports(context.database, corpusId)).toHaveLength(1);
  });

  it('can be cancelled while it shows progress', async () => {
    const { context, corpusId } = await renderExport();
    await screen.findByRole('button', { name: 'Copy fingerprint' });
    const releaseMutex = await context.publishingMutex.acquire();
    await pressControl('Sign and export');
    await screen.findByRole('progressbar', { name: 'Preparing' });

    await pressControl('Cancel');
    releaseMutex();

    expect(await screen.findByText('Export cancelled')).toBeOnTheScreen();
    expect(listExports(context.database, corpusId)).toEqual([]);
  });

  it('keeps the version and the changelog when there is not enough space', async () => {
    await renderExport(({ context }) => context.fileStore.setFreeByteCount(100));
    await enterText('Changelog', 'First edition.');

    await pressControl('Sign and export');

    expect(await screen.findByRole('alert', { name: 'Not enough space' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Version 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Changelog')).toHaveDisplayValue('First edition.');
  });
});
