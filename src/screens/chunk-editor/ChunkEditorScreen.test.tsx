import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createEpub } from '../../../test/fixtures/epub-fixture';
import {
  createNestedEpub,
  createParagraphs,
  createSingleChapterEpub,
} from '../../../test/fixtures/paragraph-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { flushUpdates, pressControl, renderApp } from '../../../test/support/render-app';
import { listSourceChunks } from '../../db/queries/section-chunks';
import { setChunkExcluded } from '../../use-cases/chunk-edits/set-chunk-excluded';

// Makes chunks of 250 and 290 words.
const WORD_COUNTS = [100, 150, 200, 90];

let context: TestContext;
let sourceId: string;

async function openEditor(
  document: Uint8Array = createSingleChapterEpub(WORD_COUNTS),
  heading: string = 'Chapter 1',
): Promise<void> {
  context = await createTestContext();
  [{ id: sourceId }] = (await seedCorpus(context, { documents: [document], stage: 'embedded' })).sources;
  await renderApp(context, `/source/${sourceId}`);
  await pressControl(heading);
}

function listWordCountBadges(): string[] {
  return screen.getAllByText(/^\d+ words/).map((badge) => badge.props.children);
}

async function swipeRow(ordinal: number, translationX: number): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-row-${ordinal}`), [{ translationX: 0 }, { translationX }]),
  );
  await flushUpdates();
}

describe('boundaries', () => {
  it('opens with nothing to save', async () => {
    await openEditor();

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
    expect(listWordCountBadges()).toEqual(['250 words', '290 words']);
  });

  it('splits a chunk and marks the short part', async () => {
    await openEditor();

    await pressControl('Split before paragraph 2');

    expect(listWordCountBadges()).toEqual(['100 words · short', '150 words', '290 words']);
  });

  it('merges two chunks and marks the result long', async () => {
    await openEditor();

    await pressControl('Merge chunks 1 and 2');

    expect(listWordCountBadges()).toEqual(['540 words · long']);
  });

  it('plays a haptic for an edit', async () => {
    await openEditor();

    await pressControl('Merge chunks 1 and 2');

    expect(context.haptics.playedIntents).toEqual(['boundary-edit']);
  });

  it('undoes an edit', async () => {
    await openEditor();
    await pressControl('Merge chunks 1 and 2');

    await pressControl('Undo');

    expect(listWordCountBadges()).toEqual(['250 words', '290 words']);
  });

  it('redoes an undone edit', async () => {
    await openEditor();
    await pressControl('Merge chunks 1 and 2');
    await pressControl('Undo');

    await pressControl('Redo');

    expect(listWordCountBadges()).toEqual(['540 words · long']);
  });

  it('offers a jump to the chunks outside the target, not counting excluded ones', async () => {
    await openEditor();
    await pressControl('Split before paragraph 2');
    await pressControl('Split before paragraph 4');

    await pressControl('Exclude chunk 1');

    expect(screen.getByRole('button', { name: 'Next of 1 chunk outside the target' })).toBeOnTheScreen();
  });

  it('renders only a window of 2,000 paragraphs', async () => {
    await openEditor(createSingleChapterEpub(new Array(2000).fill(5)));

    await screen.findByText('25 chunks');

    expect(screen.getAllByText('Split here').length).toBeLessThan(100);
  });
});

describe('exclusion', () => {
  it('excludes a chunk by a swipe on any of its paragraphs', async () => {
    await openEditor();
    await screen.findByText('2 chunks');

    await swipeRow(3, -120);

    expect(screen.getByRole('button', { name: 'Restore chunk 2' })).toBeOnTheScreen();
  });

  it('ignores a short swipe', async () => {
    await openEditor();
    await screen.findByText('2 chunks');

    await swipeRow(3, -30);

    expect(screen.queryByText('Excluded')).not.toBeOnTheScreen();
  });

  it('excludes a chunk by an accessibility action', async () => {
    await openEditor();
    const paragraph = await screen.findByText(createParagraphs(WORD_COUNTS)[1].text);

    fireEvent(paragraph, 'accessibilityAction', { nativeEvent: { actionName: 'toggle-exclusion' } });

    expect(screen.getByRole('button', { name: 'Restore chunk 1' })).toBeOnTheScreen();
  });

  it('says why an excluded chunk does not merge with an included one', async () => {
    await openEditor();
    await pressControl('Exclude chunk 1');

    await pressControl('Merge chunks 1 and 2');

    expect(screen.getByRole('alert', { name: 'Restore the excluded chunk to merge it.' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('shows the changed chunks as stale', async () => {
    await openEditor();
    await pressControl('Split before paragraph 2');

    await pressControl('Save');

    expect(await screen.findAllByText('Stale')).toHaveLength(2);
  });

  it('saves a second edit after the first', async () => {
    await openEditor();
    await pressControl('Split before paragraph 2');
    await pressControl('Save');

    await pressControl('Exclude chunk 3');
    await pressControl('Save');

    expect(listSourceChunks(context.database, sourceId).map((chunk) => chunk.excluded)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('offers to reload when the chunks changed elsewhere', async () => {
    await openEditor();
    await pressControl('Merge chunks 1 and 2');
    setChunkExcluded(context, listSourceChunks(context.database, sourceId)[1].id, true);

    await pressControl('Save');
    await pressControl('Discard my edits and reload');

    expect(screen.getByRole('button', { name: 'Restore chunk 2' })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('asks before leaving with unsaved edits', async () => {
    await openEditor();
    await pressControl('Merge chunks 1 and 2');

    act(() => router.back());

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks before opening the next section with unsaved edits', async () => {
    await openEditor(createNestedEpub(), 'Rivers');
    await pressControl('Exclude chunk 1');

    await pressControl('Next section');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Previous section', 0],
    ['Next section', 2],
  ])('opens the %s', async (name, expectedIndex) => {
    await openEditor(createNestedEpub(), 'Rivers');

    await pressControl(name);

    expect(await screen.findByText(createParagraphs([150, 150, 150])[expectedIndex].text)).toBeOnTheScreen();
  });

  it('leads from a section without text to the next one', async () => {
    const children = [{ heading: 'Rivers', paragraphs: ['They run downhill.'] }];
    await openEditor(
      createEpub({ title: 'Guide', chapters: [{ heading: 'Part One', paragraphs: [], children }] }),
      'Part One',
    );
    await screen.findByText('No text of its own');

    await pressControl('Rivers');

    expect(await screen.findByRole('button', { name: 'Exclude chunk 1' })).toBeOnTheScreen();
  });
});
