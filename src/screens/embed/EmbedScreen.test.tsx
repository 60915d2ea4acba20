import { act, screen, waitFor } from '@testing-library/react-native';
import { createEqualChapters, seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { AppError } from '../../domain/errors/app-error';
import { createCorpus } from '../../use-cases/corpora/create-corpus';

/** Starts embedding 100 chunks, and holds the model in the fifth batch until `finishBatch` is called. */
async function renderRunningJob() {
  const context = await createTestContext();
  const { corpusId } = await seedChapters(context, createEqualChapters(100), 'chunked');
  const { embedChunks } = context.embedder;
  let releaseBatch;
  const batchRelease = new Promise((resolve) => (releaseBatch = resolve));
  let batchCount = 0;
  context.embedder.embedChunks = async (batch) => {
    if (++batchCount === 5) await batchRelease;
    return embedChunks(batch);
  };
  await renderApp(context, `/corpus/${corpusId}/embed?start=1`);
  await screen.findByText('64 of 100 chunks');
  await waitFor(() => expect(batchCount).toBe(5));
  return { context, finishBatch: () => act(async () => releaseBatch()) };
}

async function renderPendingCorpus(context) {
  const corpus = await seedChapters(context, undefined, 'chunked');
  corpus.splitChunk('Herons');
  await renderApp(context, `/corpus/${corpus.corpusId}/embed`);
}

describe('Embed', () => {
  it('shows the pending and stale counts before it starts', async () => {
    await renderPendingCorpus(await createTestContext());

    expect(await screen.findByRole('heading', { name: '4 chunks to embed' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Pending: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stale: 2')).toBeOnTheScreen();
  });

  it('leads to Export when it has finished', async () => {
    await renderPendingCorpus(await createTestContext());
    await pressControl('Embed 4 chunks');
    await screen.findByRole('heading', { name: 'Everything is embedded' });

    await pressControl('Export');

    expect(await screen.findByRole('button', { name: 'Sign and export' })).toBeEnabled();
  });

  it('shows the progress, the time left and the current section', async () => {
    const { finishBatch } = await renderRunningJob();

    expect(screen.getByRole('progressbar', { name: 'Embedding' })).toHaveAccessibilityValue({ now: 64 });
    expect(screen.getByText(/^About .* left$/)).toBeOnTheScreen();
    expect(await screen.findByText(/Part 64$/)).toBeOnTheScreen();
    await finishBatch();
  });

  it('keeps the screen awake only while it runs', async () => {
    const { context, finishBatch } = await renderRunningJob();
    expect(context.keepAwake.getWakeLockCount()).toBe(1);

    await finishBatch();
    await screen.findByText('Everything is embedded');

    expect(context.keepAwake.getWakeLockCount()).toBe(0);
  });

  it('keeps the finished chunks after Cancel and offers the rest', async () => {
    const { finishBatch } = await renderRunningJob();

    await pressControl('Cancel');
    await finishBatch();

    expect(await screen.findByRole('button', { name: 'Embed 20 chunks' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Embedding cancelled' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Embedded: 80')).toBeOnTheScreen();
  });

  it('pauses in the background and resumes on return', async () => {
    const { context, finishBatch } = await renderRunningJob();
    context.appState.setForeground(false);
    await finishBatch();
    await screen.findByRole('heading', { name: 'Embedding paused' });

    act(() => context.appState.setForeground(true));

    expect(await screen.findByRole('heading', { name: 'Everything is embedded' })).toBeOnTheScreen();
  });

  it('says that the engine is unavailable and leaves the chunks pending', async () => {
    const context = await createTestContext();
    jest.spyOn(context.embedder, 'load').mockRejectedValue(new AppError('embedding-unavailable', 'No model'));
    await renderPendingCorpus(context);

    await pressControl('Embed 4 chunks');

    expect(await screen.findByRole('alert', { name: 'Embedding engine unavailable' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Pending: 2')).toBeOnTheScreen();
  });

  it('embeds on Try again once the engine loads', async () => {
    const context = await createTestContext();
    jest
      .spyOn(context.embedder, 'load')
      .mockRejectedValueOnce(new AppError('embedding-unavailable', 'No model'));
    await renderPendingCorpus(context);
    await pressControl('Embed 4 chunks');

    await pressControl('Try again');

    expect(await screen.findByRole('heading', { name: 'Everything is embedded' })).toBeOnTheScreen();
  });

  it('explains a corpus without chunks', async () => {
    const context = await createTestContext();

    await renderApp(context, `/corpus/${createCorpus(context, { title: 'Empty' }).id}/embed`);

    expect(await screen.findByRole('heading', { name: 'Nothing to embed yet' })).toBeOnTheScreen();
  });
});
