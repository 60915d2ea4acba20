import { screen } from '@testing-library/react-native';
import { updateCitation } from '../../src/use-cases/citation/update-citation';
import { deleteSource } from '../../src/use-cases/sources/delete-source';
import { createBook } from '../fixtures/book-fixture';
import {
  createExportableCorpus,
  HILLS_BOOK,
  RIVERS_BOOK,
  type ExportableCorpus,
} from '../fixtures/exportable-corpus';
import { createProse } from '../fixtures/text-fixture';
import { pressControl, renderApp } from '../support/render-app';

/** Exports version 1, then removes one chunk, reweights one and adds a source. */
async function createRevisedCorpus(): Promise<ExportableCorpus> {
  const corpus = await createExportableCorpus();
  await corpus.exportVersion();
  corpus.setWeight('Meanders', 0);
  corpus.setWeight('Deltas', 2);
  await corpus.addDocument(HILLS_BOOK);
  return corpus;
}

async function openNextChanges({ context, corpusId }: ExportableCorpus): Promise<void> {
  await renderApp(context, `/corpus/${corpusId}/export`);
  await pressControl('What changed since version 1');
}

it('counts the changes since the previous version on Export', async () => {
  const { context, corpusId } = await createRevisedCorpus();

  await renderApp(context, `/corpus/${corpusId}/export`);

  expect(await screen.findByHintText('+1 added, −1 removed, 1 reweighted')).toBeOnTheScreen();
});

it('shows the text of an added source', async () => {
  await openNextChanges(await createRevisedCorpus());

  await pressControl('Hills');

  expect(await screen.findByText('Wind strips the soil from the crest.')).toBeOnTheScreen();
});

it('shows the old and new weight of a reweighted chunk', async () => {
  await openNextChanges(await createRevisedCorpus());
  await pressControl('Rivers');

  await pressControl('Reweighted', 'radio');

  expect(await screen.findByText('Silt settles where the river slows.')).toBeOnTheScreen();
  expect(screen.getByText('Weight 1× → 2×')).toBeOnTheScreen();
});

it('shows the text of a deleted source', async () => {
  const corpus = await createExportableCorpus({ documents: [RIVERS_BOOK, HILLS_BOOK] });
  await corpus.exportVersion();
  await deleteSource(corpus.context, corpus.sources[1].id);
  await openNextChanges(corpus);

  await pressControl('Hills');

  expect(await screen.findByText('Wind strips the soil from the crest.')).toBeOnTheScreen();
});

it('shows the old and new value of an edited citation', async () => {
  const corpus = await createExportableCorpus();
  await corpus.exportVersion();
  const citation = { title: 'Rivers', authors: '', year: '1999', publisher: '', customLabel: '' };
  updateCitation(corpus.context, corpus.sources[0].id, citation);
  await openNextChanges(corpus);

  await pressControl('Rivers (1999)');

  expect(await screen.findByLabelText('Year: was empty, now 1999')).toBeOnTheScreen();
});

it('shows from History what a past version removed', async () => {
  const corpus = await createRevisedCorpus();
  await corpus.exportVersion();
  corpus.setWeight('Meanders', 1);
  await renderApp(corpus.context, `/corpus/${corpus.corpusId}/history`);

  await pressControl('What changed in version 2');
  await pressControl('Rivers');

  expect(await screen.findByText('The current cuts the outer bank.')).toBeOnTheScreen();
});

it('says when nothing changed', async () => {
  const corpus = await createExportableCorpus();
  await corpus.exportVersion();

  await openNextChanges(corpus);

  expect(await screen.findByRole('heading', { name: 'No changes' })).toBeOnTheScreen();
});

it('explains that removed text is unavailable without the earlier file', async () => {
  const corpus = await createRevisedCorpus();
  await corpus.context.fileStore.deletePath(`corpora/${corpus.corpusId}/exports`);
  await openNextChanges(corpus);

  await pressControl('Rivers');

  expect(await screen.findByText(/^This text cannot be shown/)).toBeOnTheScreen();
});

it('expands a long chunk', async () => {
  const text = createProse(200);
  const corpus = await createExportableCorpus();
  await corpus.exportVersion();
  await corpus.addDocument(createBook('Essays', { First: text }));
  await openNextChanges(corpus);
  await pressControl('Essays');

  await pressControl('Show all');

  expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
});
