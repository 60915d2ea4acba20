import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../test/fixtures/seed-corpus';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { createCorpus } from '../../use-cases/corpora/create-corpus';

it('starts new corpora with the chosen range', async () => {
  const context = await createTestContext();
  await renderApp(context, '/settings');

  await pressControl('Increase longest chunk');
  await screen.findByText('420 words');

  expect(createCorpus(context, { title: 'Field Notes' })).toMatchObject({
    chunkMinWords: 120,
    chunkMaxWords: 420,
  });
});

it('shows the storage used', async () => {
  const context = await createTestContext();
  context.fileStore.writeFile('corpora/a/original.pdf', new Uint8Array(12_000_000));

  await renderApp(context, '/settings');

  expect(await screen.findByText('12 MB')).toBeOnTheScreen();
});

it('shows the text of a licence', async () => {
  await renderApp(await createTestContext(), '/settings');

  await pressControl('Licences');
  await pressControl('GloVe word vectors');

  expect(await screen.findByText(/Public Domain Dedication and License/)).toBeOnTheScreen();
});
