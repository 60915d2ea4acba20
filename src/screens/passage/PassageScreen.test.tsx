import { screen } from '@testing-library/react-native';
import { seedChapters } from '../../../test/fixtures/chapter-corpus';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import { createTestContext, seedCorpus } from '../../../test/fixtures/seed-corpus';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { getCitedChunk } from '../../db/queries/passages';
import { getSection } from '../../db/queries/records';
import { listSavedChecks } from '../../db/queries/saved-checks';
import { listSourceChunks } from '../../db/queries/section-chunks';

const OTTER_TEXT = 'Otters hunt eels along the creek and sleep under the bank.';

async function renderEpubPassage(heading = 'Otters') {
  const context = await createTestContext();
  const corpus = await seedChapters(context);
  const chunkId = corpus.getChunkId(heading);
  await renderApp(context, `/passage/${chunkId}?query=eel&mode=semantic`);
  await screen.findByRole('heading', { name: heading });
  return { ...corpus, context, chunkId };
}

/** The passage covers both pages of a PDF. */
async function renderPdfPassage() {
  const context = await createTestContext();
  const documents = [await createPdf({ pages: [['Reeds grow beside the creek.'], [OTTER_TEXT]] })];
  const {
    sources: [source],
  } = await seedCorpus(context, { documents, stage: 'embedded' });
  await renderApp(context, `/passage/${listSourceChunks(context.database, source.id)[0].id}`);
  return { context, source };
}

describe('Passage', () => {
  it('shows the chunk between its neighbors', async () => {
    await renderEpubPassage();

    expect(screen.getByText(OTTER_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous chunk' })).toHaveTextContent(
      /alders beside the creek\.$/,
    );
    expect(screen.getByRole('button', { name: 'Next chunk' })).toHaveTextContent(/An old oak shelters/);
  });

  it('highlights the terms of the query', async () => {
    await renderEpubPassage();

    expect(screen.getByText('eels')).toHaveStyle({ backgroundColor: '#F9E9A8' });
  });

  it('moves to the last chunk, which has no next one', async () => {
    await renderEpubPassage();

    await pressControl('Next chunk');

    expect(await screen.findByRole('heading', { name: 'Oaks' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next chunk' })).not.toBeOnTheScreen();
  });

  it('copies the text with its citation', async () => {
    const { context } = await renderEpubPassage();

    await pressControl('Copy with citation');

    expect(context.clipboard.copiedTexts).toEqual([
      `${OTTER_TEXT}\n\n— Field Club (2020), Marsh Notes, Otters`,
    ]);
  });

  it("changes the section's weight", async () => {
    const { context, getSectionId } = await renderEpubPassage();

    await pressControl('Increase section weight');

    expect(await screen.findByText('1.5×')).toBeOnTheScreen();
    expect(getSection(context.database, getSectionId('Otters')).weight).toBe(1.5);
  });

  it('excludes the chunk', async () => {
    const { context, chunkId } = await renderEpubPassage();

    await pressControl('Exclude chunk');

    expect(await screen.findByText('Excluded')).toBeOnTheScreen();
    expect(getCitedChunk(context.database, chunkId).excluded).toBe(true);
  });

  it('restores an excluded chunk', async () => {
    const { context, chunkId } = await renderEpubPassage();
    await pressControl('Exclude chunk');

    await pressControl('Restore chunk');

    expect(getCitedChunk(context.database, chunkId).excluded).toBe(false);
  });

  it('opens Chunk Editor', async () => {
    await renderEpubPassage('Herons');

    await pressControl('Open in Chunk Editor');

    expect(await screen.findByRole('button', { name: 'Split before paragraph 2' })).toBeOnTheScreen();
  });

  it('removes the check that it saved', async () => {
    const { context, corpusId } = await renderEpubPassage();
    await pressControl('Save as check');

    await pressControl('Remove saved check');

    expect(listSavedChecks(context.database, corpusId)).toEqual([]);
  });

  it('offers no original page for an EPUB', async () => {
    await renderEpubPassage();

    expect(screen.queryByRole('radio', { name: 'Original page' })).not.toBeOnTheScreen();
  });

  it('says that a deleted chunk is gone', async () => {
    await renderApp(await createTestContext(), '/passage/deleted-chunk');

    expect(await screen.findByRole('button', { name: 'Go to Corpora' })).toBeOnTheScreen();
  });
});

describe('Passage of a PDF', () => {
  it('shows each page that the passage covers', async () => {
    await renderPdfPassage();
    await pressControl('Original page', 'radio');
    await screen.findByRole('img', { name: 'Page 1 with the passage highlighted' });

    await pressControl('Next page');

    expect(screen.getByRole('img', { name: 'Page 2 with the passage highlighted' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
  });

  it('offers buttons as the alternative to pinching', async () => {
    await renderPdfPassage();

    await pressControl('Original page', 'radio');

    expect(await screen.findAllByRole('button', { name: /^Zoom (in|out)$/ })).toHaveLength(2);
  });

  it('explains a missing file', async () => {
    const { context, source } = await renderPdfPassage();
    await context.fileStore.deletePath(source.filePath);

    await pressControl('Original page', 'radio');

    expect(await screen.findByText('The stored copy of this file is missing.')).toBeOnTheScreen();
  });
});
