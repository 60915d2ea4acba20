import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { enterText, flushUpdates, pressControl, renderApp } from '../../../test/support/render-app';
import { updateCorpusRow } from '../../db/queries/corpus-rows';
import { getCorpus, getSource } from '../../db/queries/records';
import { updateSourceRow } from '../../db/queries/source-rows';
import { listCorpusSummaries } from '../../use-cases/corpora/list-corpus-summaries';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Each chapter becomes one chunk of 200 words. */
function createBook(title: string, authors: string, chapterCount: number): Uint8Array {
  const chapters = Array.from({ length: chapterCount }, (_, index) => ({
    heading: `Chapter ${index + 1}`,
    paragraphs: [createProse(200, index)],
  }));
  return createEpub({ title, authors, chapters });
}

const BOOKS = [createBook('Walden', 'Thoreau', 3), createBook('Shirley', 'Brontë', 1)];

async function showCorpus(stage: 'imported' | 'chunked' | 'embedded', documents = BOOKS): Promise<string> {
  const { corpus } = await seedCorpus(context, { documents, stage });
  await renderApp(context, `/corpus/${corpus.id}`);
  await screen.findByRole('heading', { name: 'Field Notes' });
  return corpus.id;
}

function getShownTitles(): string[] {
  return screen.queryAllByLabelText(/^(Walden|Shirley)$/).map((row) => row.props.accessibilityLabel);
}

describe('summary', () => {
  it.each(['Import', 'Embed', 'Search Test', 'Export', 'History'])(
    'offers %s in an empty corpus',
    async (name) => {
      await showCorpus('imported', []);

      expect(screen.getByRole('button', { name })).toBeEnabled();
    },
  );

  it('offers to embed the pending chunks', async () => {
    await showCorpus('chunked');

    expect(screen.getByText('0 of 4 chunks embedded')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Embed 4 chunks' })).toBeOnTheScreen();
  });

  it('shows full progress for an embedded corpus', async () => {
    await showCorpus('embedded');

    expect(screen.getByRole('progressbar', { name: 'Embedding progress' })).toHaveAccessibilityValue({
      now: 100,
    });
  });

  it('points to sources that are not extracted', async () => {
    await showCorpus('imported');

    expect(screen.getByText('2 sources are not extracted yet')).toBeOnTheScreen();
  });

  it.each([
    ['imported', 'Extract all'],
    ['embedded', 'Export a version'],
  ] as const)('offers the next step after the stage %s', async (stage, name) => {
    await showCorpus(stage);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it("shows each source's share", async () => {
    await showCorpus('chunked');

    expect(await screen.findByLabelText('Walden: 75% by words, 75% by weight')).toBeOnTheScreen();
  });

  it('shows the date of the last backup', async () => {
    const { corpus } = await seedCorpus(context, { documents: BOOKS, stage: 'imported' });
    updateCorpusRow(context.database, corpus.id, { lastBackupAt: new Date(2020, 0, 4) });

    await renderApp(context, `/corpus/${corpus.id}`);

    expect(await screen.findByRole('button', { name: 'Last backup 4 Jan 2020' })).toBeOnTheScreen();
  });

  it('offers the way home for a deleted corpus', async () => {
    await renderApp(context, '/corpus/deleted');

    expect(await screen.findByRole('button', { name: 'Go to Corpora' })).toBeOnTheScreen();
  });

  it('opens one chooser for a double tap on Import', async () => {
    await showCorpus('imported', []);
    const importButton = screen.getByRole('button', { name: 'Import' });

    fireEvent.press(importButton);
    fireEvent.press(importButton);
    await flushUpdates();

    expect(context.documentPicker.requests).toEqual([{ filter: 'documents', allowsMultiple: true }]);
  });
});

describe('sources', () => {
  it.each([
    ['imported', /Not extracted/],
    ['chunked', /Pending.*3 chunks/],
    ['embedded', /Embedded.*3 chunks/],
  ] as const)('show their status after the stage %s', async (stage, expectedText) => {
    await showCorpus(stage);

    expect(screen.getByRole('button', { name: 'Walden' })).toHaveTextContent(expectedText);
  });

  it('are filtered by author, ignoring case and accents', async () => {
    await showCorpus('imported');

    await pressControl('Filter sources');
    await enterText('Title, author or status', 'BRONTE');

    expect(getShownTitles()).toEqual(['Shirley']);
  });

  it('give way to a notice when the filter matches none', async () => {
    await showCorpus('imported');

    await pressControl('Filter sources');
    await enterText('Title, author or status', 'Darwin');

    expect(screen.getByText('No sources match')).toBeOnTheScreen();
  });

  it('are deleted after confirmation', async () => {
    await showCorpus('embedded');

    await pressControl('More actions for Walden');
    await pressControl('Delete');
    await pressControl('Delete source');

    await waitFor(() => expect(getShownTitles()).toEqual(['Shirley']));
  });

  it('remain when the deletion is cancelled', async () => {
    await showCorpus('embedded');

    await pressControl('More actions for Walden');
    await pressControl('Delete');
    await pressControl('Cancel');

    expect(getShownTitles()).toEqual(['Walden', 'Shirley']);
  });
});

describe('a source with an error', () => {
  let sourceId: string;

  beforeEach(async () => {
    const { corpus, sources } = await seedCorpus(context, { documents: [BOOKS[0]], stage: 'imported' });
    sourceId = sources[0].id;
    updateSourceRow(context.database, sourceId, {
      status: 'error',
      errorMessage: 'Reading was interrupted.',
    });
    await renderApp(context, `/corpus/${corpus.id}`);
  });

  it('shows its message', async () => {
    expect(await screen.findByText('Reading was interrupted.')).toBeOnTheScreen();
  });

  it('is read again by Retry', async () => {
    await pressControl('Retry Walden');

    await screen.findByRole('button', { name: 'Save' });
    expect(getSource(context.database, sourceId).status).toBe('extracted');
  });

  it('is removed by Delete', async () => {
    await pressControl('Delete Walden');
    await pressControl('Delete source');

    expect(await screen.findByText('Import a PDF or EPUB to begin')).toBeOnTheScreen();
  });
});

describe('the corpus form', () => {
  async function startRenaming(title: string): Promise<string> {
    const corpusId = await showCorpus('imported', []);
    await pressControl('Corpus menu');
    await pressControl('Rename');
    await enterText('Title', title);
    return corpusId;
  }

  it('renames the corpus', async () => {
    await startRenaming('Letters');

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Letters' })).toBeOnTheScreen();
  });

  it.each([
    ['Enter a title.', ' '],
    ['Use at most 120 characters.', 'x'.repeat(121)],
  ])('shows "%s" and saves nothing', async (message, title) => {
    const corpusId = await startRenaming(title);

    await pressControl('Save');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(getCorpus(context.database, corpusId).title).toBe('Field Notes');
  });

  it('asks before a dismissal discards typed text', async () => {
    await startRenaming('Letters');

    await pressControl('Dismiss');

    expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('creates one corpus for a double tap', async () => {
    await renderApp(context);
    await pressControl('Create');
    await enterText('Title', 'Letters');
    const createButton = screen.getByRole('button', { name: 'Create' });

    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await screen.findByText('Import a PDF or EPUB to begin');

    expect(listCorpusSummaries(context)).toHaveLength(1);
  });
});
