import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { enterText, pressControl, renderApp } from '../../../test/support/render-app';
import { listSavedChecks } from '../../db/queries/saved-checks';
import { AppError } from '../../domain/errors/app-error';
import { saveCheck } from '../../use-cases/saved-checks/save-check';
import { getSearchMode, setSearchMode } from '../../use-cases/search/search-settings';

/** `prepare` runs on the embedded corpus before `route` opens. */
async function renderCorpus(prepare = () => {}, route = 'search') {
  const context = await createTestContext();
  const corpus = { ...(await seedChapters(context)), context };
  await prepare(corpus);
  await renderApp(context, `/corpus/${corpus.corpusId}/${route}`);
  return corpus;
}

async function saveTwoChecks({ context, getChunkId }) {
  await saveCheck(context, { chunkId: getChunkId('Herons'), query: 'herons', mode: 'semantic' });
  await saveCheck(context, { chunkId: getChunkId('Otters'), query: 'otters', mode: 'hybrid' });
}

async function saveChecksAndDropOne(corpus) {
  await saveTwoChecks(corpus);
  corpus.setWeight('Otters', 0);
}

describe('Search Test', () => {
  it('says "Embed chunks first" and becomes searchable after embedding', async () => {
    const context = await createTestContext();
    const { corpusId } = await seedChapters(context, undefined, 'chunked');
    await renderApp(context, `/corpus/${corpusId}/search`);
    await screen.findByRole('heading', { name: 'Embed chunks first' });

    await pressControl('Embed 3 chunks');
    await pressControl('Search Test');

    expect(await screen.findByRole('searchbox', { name: 'Search' })).toBeOnTheScreen();
  });

  it('opens idle in the mode "Meaning"', async () => {
    await renderCorpus();

    expect(await screen.findByRole('radio', { name: 'Meaning' })).toBeChecked();
    expect(screen.getByRole('heading', { name: 'Search like a reader' })).toBeOnTheScreen();
  });

  it('stores the chosen mode', async () => {
    const { context } = await renderCorpus();

    await pressControl('Meaning + words', 'radio');

    expect(getSearchMode(context)).toBe('hybrid');
  });

  it('opens in the stored mode', async () => {
    await renderCorpus(({ context }) => setSearchMode(context, 'hybrid'));

    expect(await screen.findByRole('radio', { name: 'Meaning + words' })).toBeChecked();
  });

  it('shows the score, similarity, weight, snippet and citation of a result', async () => {
    await renderCorpus(({ setWeight }) => setWeight('Otters', 3));

    await enterText('Search', 'Otters hunt eels along the creek and sleep under the bank.');

    const result = within(await screen.findByRole('button', { name: /^Result 1:/ }));
    expect(result.getByText('1.50')).toBeOnTheScreen();
    expect(result.getByText('Similarity 1.00')).toBeOnTheScreen();
    expect(result.getByText('Weight 3×')).toBeOnTheScreen();
    expect(result.getByText('Otters hunt eels along the creek and sleep under the bank.')).toBeOnTheScreen();
    expect(result.getByText('Field Club (2020), Marsh Notes')).toBeOnTheScreen();
  });

  it('keeps its scroll view, which has the keyboard inset, when the results change', async () => {
    await renderCorpus();
    const modeOption = await screen.findByRole('radio', { name: 'Meaning' });

    await enterText('Search', 'creek');
    await screen.findByRole('button', { name: /^Result 1:/ });

    expect(modeOption).toBeOnTheScreen();
  });

  it('says how many chunks it omits', async () => {
    await renderCorpus(({ setWeight, splitChunk }) => {
      splitChunk('Herons');
      setWeight('Oaks', 0);
    });

    await enterText('Search', 'creek');

    expect(await screen.findByText('1 excluded or at weight 0')).toBeOnTheScreen();
    expect(screen.getByText('2 chunks not searched')).toBeOnTheScreen();
  });

  it('shows "No results" for a query without words', async () => {
    await renderCorpus();

    await enterText('Search', '"*🦦');

    expect(await screen.findByRole('heading', { name: 'No results' })).toBeOnTheScreen();
  });

  it('explains a corpus in which every weight is 0', async () => {
    await renderCorpus(({ setWeight }) =>
      ['Herons', 'Otters', 'Oaks'].forEach((heading) => setWeight(heading, 0)),
    );

    await enterText('Search', 'creek');

    expect(await screen.findByRole('heading', { name: 'Nothing to search' })).toBeOnTheScreen();
  });

  it('says when the engine is unavailable', async () => {
    await renderCorpus(({ context }) => {
      jest
        .spyOn(context.embedder, 'load')
        .mockRejectedValue(new AppError('embedding-unavailable', 'No model'));
    });

    expect(await screen.findByText('Embedding engine unavailable')).toBeOnTheScreen();
  });

  it.each(['otters', 'otters 100% "eels" & a/b?c=#d', 'otters %41 + 50%25'])(
    'saves the query %j as a check from its result',
    async (query) => {
      const { context, corpusId } = await renderCorpus();
      await enterText('Search', query);
      await pressControl(/^Result 1:/);

      await pressControl('Save as check');
      await screen.findByRole('button', { name: 'Remove saved check' });
      act(() => router.back());

      expect(await screen.findByRole('button', { name: '1 of 1 check passes' })).toBeOnTheScreen();
      expect(listSavedChecks(context.database, corpusId)).toMatchObject([{ query }]);
    },
  );

  it.each(['search', 'export'])('names a dropped check on the %s route', async (route) => {
    await renderCorpus(saveChecksAndDropOne, route);

    expect(await screen.findByRole('button', { name: '1 of 2 checks pass' })).toHaveTextContent(
      /Dropped: “otters”/,
    );
  });
});

describe('Saved checks', () => {
  it('explains how to save the first check', async () => {
    await renderCorpus(undefined, 'checks');

    expect(await screen.findByRole('heading', { name: 'No saved checks yet' })).toBeOnTheScreen();
  });

  it('lists dropped checks first, with the reason', async () => {
    await renderCorpus(saveChecksAndDropOne, 'checks');

    const checks = await screen.findAllByRole('button', { name: /^(herons|otters), / });

    expect(checks[0]).toHaveAccessibleName('otters, dropped. Its section has a weight of 0.');
    expect(checks[1]).toHaveAccessibleName('herons, found at rank 1');
  });

  it('opens the passage of a dropped check', async () => {
    await renderCorpus(saveChecksAndDropOne, 'checks');

    await pressControl(/^otters, dropped/);

    expect(await screen.findByText('Left out of search and export')).toBeOnTheScreen();
  });

  it('deletes a check after confirmation', async () => {
    await renderCorpus(saveTwoChecks, 'checks');

    await pressControl('Delete check: otters');
    await pressControl('Delete');

    expect(await screen.findByText(/^1 of 1 check passes/)).toBeOnTheScreen();
  });
});
