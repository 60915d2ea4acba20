import { fireEvent, screen } from '@testing-library/react-native';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createTestContext, seedCorpus } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { enterText, pressControl, renderApp } from '../../../test/support/render-app';
import { exportCorpus } from '../../use-cases/export/export-corpus';

const BOOK = createEpub({ title: 'Tides', chapters: [{ heading: 'One', paragraphs: [createProse(150)] }] });

async function seedFieldNotes(stage) {
  const context = await createTestContext();
  const { corpus } = await seedCorpus(context, { title: 'Field Notes', documents: [BOOK], stage });
  return { context, corpus };
}

async function renderFieldNotes() {
  const { context } = await seedFieldNotes('chunked');
  await renderApp(context);
}

describe('a corpus card', () => {
  it.each(['1 source · 1 chunk', 'Not exported', '1 to embed', 'Edited today'])(
    'shows "%s"',
    async (text) => {
      await renderFieldNotes();

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('shows the last exported version', async () => {
    const { context, corpus } = await seedFieldNotes('embedded');
    await exportCorpus(context, { corpusId: corpus.id });

    await renderApp(context);

    expect(await screen.findByText('v1')).toBeOnTheScreen();
  });

  it('is renamed through a long press', async () => {
    await renderFieldNotes();

    fireEvent(await screen.findByRole('button', { name: 'Field Notes' }), 'longPress');
    await pressControl('Rename');
    await enterText('Title', 'Shore Notes');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Shore Notes' })).toBeOnTheScreen();
  });

  it('remains when its deletion is cancelled', async () => {
    await renderFieldNotes();

    await pressControl('More actions for Field Notes');
    await pressControl('Delete');
    await pressControl('Cancel');

    expect(await screen.findByRole('button', { name: 'Field Notes' })).toBeOnTheScreen();
  });
});

it('imports the sample into a new corpus', async () => {
  await renderApp(await createTestContext());

  await pressControl('Try a sample');

  expect(await screen.findByRole('checkbox', { name: /References/ })).toBeOnTheScreen();
});

it.each([
  ['Open a bundle', 'Choose a file'],
  ['Restore a backup', /^Choose a backup/],
])('reaches "%s" from the header', async (label, expectedButton) => {
  await renderApp(await createTestContext());

  await pressControl('Open a file');
  await pressControl(label);

  expect(await screen.findByRole('button', { name: expectedButton })).toBeOnTheScreen();
});

it('returns from a link to a deleted record', async () => {
  await renderApp(await createTestContext(), '/corpus/deleted');

  await pressControl('Go to Corpora');

  expect(await screen.findByRole('heading', { name: 'No corpora yet' })).toBeOnTheScreen();
});
