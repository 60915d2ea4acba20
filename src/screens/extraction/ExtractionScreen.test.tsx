import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import { createNestedEpub } from '../../../test/fixtures/paragraph-fixture';
import { createPdf } from '../../../test/fixtures/pdf-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { createProse } from '../../../test/fixtures/text-fixture';
import { enterText, flushUpdates, pressControl, renderApp } from '../../../test/support/render-app';
import { getSource } from '../../db/queries/records';
import { findExtractionSettings } from '../../db/queries/section-rows';
import { getSourceDirectory } from '../../use-cases/files/storage-paths';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openExtraction(document: Uint8Array): Promise<string> {
  const { sources } = await seedCorpus(context, { documents: [document], stage: 'imported' });
  await renderApp(context, `/source/${sources[0].id}`);
  await pressControl('Choose sections');
  await screen.findByText(/sections? · about/);
  return sources[0].id;
}

function listHeadings(state: { checked?: boolean } = {}): string[] {
  return screen.queryAllByRole('checkbox', state).map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('the section tree', () => {
  const headings = ['Rivers', 'Lakes', 'River mouths', 'Ponds', 'Marshes', 'Dunes', 'Cliffs'];
  const longEpub = createEpub({
    title: 'Field Guide',
    chapters: headings.map((heading, index) => ({ heading, paragraphs: [createProse(150, index + 1)] })),
  });

  it('starts with every section checked', async () => {
    await openExtraction(createNestedEpub());

    expect(screen.getByText('4 of 4 sections · about 600 words')).toBeOnTheScreen();
  });

  it("previews a section's first paragraph", async () => {
    const chapters = [{ heading: 'Rivers', paragraphs: ['They run downhill.', 'They reach the sea.'] }];

    await openExtraction(createEpub({ title: 'Field Guide', chapters }));

    expect(screen.getByText('They run downhill.')).toBeOnTheScreen();
  });

  it('unchecks the descendants of a parent', async () => {
    await openExtraction(createNestedEpub());

    await pressControl('Part One', 'checkbox');

    expect(listHeadings({ checked: true })).toEqual(['Part Two']);
  });

  it('shows a collapsed parent with an unchecked child as mixed', async () => {
    await openExtraction(createNestedEpub());
    await pressControl('Lakes', 'checkbox');

    await pressControl('Collapse Part One');

    expect(listHeadings()).toEqual(['Part One', 'Part Two']);
    expect(screen.getByRole('checkbox', { name: 'Part One' })).toBePartiallyChecked();
  });

  it('applies "Select none" only to the matches of a filter', async () => {
    await openExtraction(longEpub);
    await enterText('Filter sections', 'river');

    await pressControl('Select none');
    await pressControl('Clear');

    expect(listHeadings({ checked: false })).toEqual(['Rivers', 'River mouths']);
  });

  it('says when a filter matches nothing', async () => {
    await openExtraction(longEpub);

    await enterText('Filter sections', 'glacier');

    expect(screen.getByText('No matching sections')).toBeOnTheScreen();
  });

  it('blocks Save while nothing is selected', async () => {
    await openExtraction(createNestedEpub());

    await pressControl('Select none');

    expect(screen.getByText('Select at least one section with text')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('unchecks suggested noise only after one tap', async () => {
    const chapters = [
      { heading: 'Copyright', paragraphs: ['Copyright © 2020 Ada Marsh. All rights reserved.'] },
      { heading: 'Rivers', paragraphs: [createProse(150)] },
    ];
    await openExtraction(createEpub({ title: 'Field Guide', chapters }));
    expect(listHeadings({ checked: false })).toEqual([]);

    await pressControl('Uncheck 1 section');

    expect(listHeadings({ checked: false })).toEqual(['Copyright']);
  });
});

describe('a PDF without an outline', () => {
  function createReport(): Promise<Uint8Array> {
    const pages = Array.from({ length: 12 }, (_, index) => [
      createProse(120, index + 1),
      createProse(90, index + 20),
    ]);
    return createPdf({
      pages: [
        [{ heading: 'Methods' }, ...pages[0]],
        pages[1],
        [],
        [],
        [{ heading: 'Results' }, ...pages[4]],
        ...pages.slice(5),
      ],
      runningHeader: 'The Winter Count',
      hasPageNumbers: true,
    });
  }

  it('has a section for every 10 pages', async () => {
    await openExtraction(await createReport());

    expect(listHeadings()).toEqual(['Pages 1–10', 'Pages 11–12']);
  });

  it('offers the detected headings', async () => {
    await openExtraction(await createReport());

    await pressControl('Use detected headings', 'switch');

    expect(await screen.findByRole('checkbox', { name: 'Results' })).toBeOnTheScreen();
  });

  it('lists the pages without text', async () => {
    await openExtraction(await createReport());

    expect(screen.getByText('Pages 3–4 may be blank or scanned.')).toBeOnTheScreen();
  });

  it('lists the lines that the header toggle removes', async () => {
    await openExtraction(await createReport());

    await pressControl('See the repeated lines');

    expect(screen.getByText('The Winter Count')).toBeOnTheScreen();
  });

  it.each([
    ['1', '13', 'Enter pages from 1 to 12.'],
    ['1.5', '12', 'Enter pages from 1 to 12.'],
    ['9', '4', 'The first page cannot come after the last page.'],
  ])('blocks Save for pages %s to %s', async (firstPage, lastPage, expectedMessage) => {
    await openExtraction(await createReport());

    await enterText('First page', firstPage);
    await enterText('Last page', lastPage);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves the toggles and the page range', async () => {
    const sourceId = await openExtraction(await createReport());

    await pressControl('Remove page numbers', 'switch');
    await enterText('First page', '5');
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Re-extract' });

    expect(findExtractionSettings(context.database, sourceId)).toMatchObject({
      pageStart: 5,
      pageEnd: null,
      stripHeaders: true,
      stripPageNumbers: false,
    });
  });
});

describe('saving and leaving', () => {
  it('prefills the previous choices on re-extraction', async () => {
    await openExtraction(createNestedEpub());
    await pressControl('Lakes', 'checkbox');
    await pressControl('Save');

    await pressControl('Re-extract');
    await pressControl('Continue to Extraction');

    expect(await screen.findByRole('checkbox', { name: 'Lakes' })).not.toBeChecked();
  });

  it('asks before discarding changed choices', async () => {
    await openExtraction(createNestedEpub());
    await pressControl('Lakes', 'checkbox');

    act(() => router.back());

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('saves nothing when the job is cancelled', async () => {
    const sourceId = await openExtraction(createNestedEpub());
    // A clock that leaps on every read makes the job yield at each checkpoint.
    let time = Date.now();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 25));

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }, { interval: 1 }));
    clock.mockRestore();
    await screen.findByRole('button', { name: 'Save' });
    await flushUpdates();

    expect(getSource(context.database, sourceId).status).toBe('extracted');
  });

  it('offers to try again when the stored file cannot be read', async () => {
    const { corpus, sources } = await seedCorpus(context, {
      documents: [createNestedEpub()],
      stage: 'imported',
    });
    await context.fileStore.deletePath(getSourceDirectory(corpus.id, sources[0].id));
    context.sourceContentCache.clear();

    await renderApp(context, `/source/${sources[0].id}/extraction`);

    expect(
      await screen.findByRole('alert', { name: 'The stored copy of this file is missing.' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
