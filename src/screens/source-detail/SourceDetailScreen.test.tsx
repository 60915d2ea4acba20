import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createNestedEpub, createSingleChapterEpub } from '../../../test/fixtures/paragraph-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { enterText, pressControl, renderApp } from '../../../test/support/render-app';
import { findSource, getCorpus, getSource } from '../../db/queries/records';
import { listSourceChunks } from '../../db/queries/section-chunks';
import { updateSourceRow } from '../../db/queries/source-rows';
import { setChunkExcluded } from '../../use-cases/chunk-edits/set-chunk-excluded';
import { getSourceOverview } from '../../use-cases/weights/get-source-overview';

let context: TestContext;
let corpusId: string;
let sourceId: string;

/** The second source's label is "Field Guide". */
async function seedSources(stage: 'imported' | 'embedded'): Promise<void> {
  context = await createTestContext();
  const documents = [createNestedEpub(), createSingleChapterEpub([150])];
  [{ id: sourceId, corpusId }] = (await seedCorpus(context, { documents, stage })).sources;
}

async function openSourceDetail(): Promise<void> {
  await renderApp(context, `/corpus/${corpusId}`);
  act(() => router.navigate(`/source/${sourceId}`));
  await screen.findByLabelText('Publisher');
}

function listWeights(): number[] {
  return getSourceOverview(context, sourceId).sections.map((section) => section.weight);
}

describe('an embedded source', () => {
  beforeEach(async () => {
    await seedSources('embedded');
    setChunkExcluded(context, listSourceChunks(context.database, sourceId)[3].id, true);
    await openSourceDetail();
  });

  describe('citation', () => {
    it('updates the label as its fields are typed', async () => {
      await enterText('Year', '1999');

      expect(screen.getByLabelText('Label')).toHaveDisplayValue('Ada Marsh (1999), Field Guide');
    });

    it('keeps an edited label when its fields change', async () => {
      await enterText('Label', 'The Guide');

      await enterText('Year', '1999');

      expect(screen.getByLabelText('Label')).toHaveDisplayValue('The Guide');
    });

    it('resets an edited label', async () => {
      await enterText('Label', 'The Guide');

      await pressControl('Reset the edited label');

      expect(screen.getByLabelText('Label')).toHaveDisplayValue('Ada Marsh (2020), Field Guide');
    });

    it('saves the form', async () => {
      await enterText('Publisher', ' Reed Press ');

      await pressControl('Save citation');

      expect(getSource(context.database, sourceId).publisher).toBe('Reed Press');
      expect(screen.queryByRole('button', { name: 'Save citation' })).not.toBeOnTheScreen();
    });

    it.each([
      ['Title', ' ', 'Enter a title.'],
      ['Year', '20x', 'Enter a year such as 1859.'],
      ['Label', 'FIELD guide', 'Another source in this corpus already uses this label.'],
    ])('blocks saving when %s is %p', async (label, text, expectedMessage) => {
      await enterText(label, text);

      expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Save citation' })).toBeDisabled();
    });

    it('keeps typed text when a weight changes', async () => {
      await enterText('Publisher', 'Reed Press');

      await pressControl('Increase weight of Lakes');

      expect(screen.getByLabelText('Publisher')).toHaveDisplayValue('Reed Press');
    });

    it('asks before leaving with typed text', async () => {
      await enterText('Publisher', 'Reed Press');

      act(() => router.back());

      expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    });
  });

  describe('weights', () => {
    it('saves a step with a haptic', async () => {
      await pressControl('Increase weight of Lakes');

      expect(listWeights()).toEqual([1, 1, 1.5, 1]);
      expect(context.haptics.playedIntents).toEqual(['step']);
    });

    it("shows a child's effective weight", async () => {
      await pressControl('Increase weight of Part One');

      expect(await screen.findAllByText('1.5× with parent')).toHaveLength(2);
    });

    it('says that a section of weight 0 is left out', async () => {
      await pressControl('Decrease weight of Lakes');
      await screen.findByText('0.5×');
      await pressControl('Decrease weight of Lakes');

      expect(await screen.findByText('Left out of search and export')).toBeOnTheScreen();
    });

    it("counts a collapsed parent's descendants", async () => {
      await pressControl('Collapse Part One');

      expect(screen.getByText('3 chunks · Embedded')).toBeOnTheScreen();
    });

    it('sets one weight on the selected sections', async () => {
      await pressControl('Select');
      await pressControl('Rivers', 'checkbox');
      await pressControl('Part Two', 'checkbox');

      await pressControl('Set weight');
      await pressControl('Decrease weight');
      await pressControl('Set weight to 0.5×');

      expect(listWeights()).toEqual([1, 0.5, 1, 0.5]);
    });

    it('sets one weight on the whole source', async () => {
      await pressControl('Source menu');
      await pressControl('Set weight for the whole source');
      await pressControl('Increase weight');
      await pressControl('Set weight to 1.5×');

      expect(listWeights()).toEqual([1.5, 1, 1, 1.5]);
    });
  });

  it('says how many excluded chunks a re-extraction includes again', async () => {
    await pressControl('Re-extract');

    expect(
      screen.getByText(/chunk edits .* will be lost.* 1 excluded chunk will be included again/),
    ).toBeOnTheScreen();
  });

  it('deletes the source after confirmation and returns to the corpus', async () => {
    await pressControl('Source menu');
    await pressControl('Delete source');
    await pressControl('Delete source');

    expect(await screen.findByRole('heading', { name: 'Field Notes' })).toBeOnTheScreen();
    expect(findSource(context.database, sourceId)).toBeUndefined();
  });
});

describe('a source without sections', () => {
  beforeEach(() => seedSources('imported'));

  it('says that it is not extracted yet', async () => {
    await openSourceDetail();

    expect(screen.getByText('Not extracted yet')).toBeOnTheScreen();
  });

  it('reads a failed file again on Retry', async () => {
    updateSourceRow(context.database, sourceId, {
      status: 'error',
      errorMessage: 'Reading was interrupted.',
    });
    await openSourceDetail();

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Choose sections' })).toBeOnTheScreen();
  });
});

describe("the corpus's chunk range", () => {
  beforeEach(async () => {
    context = await createTestContext();
    const documents = [createSingleChapterEpub([200, 200])];
    [{ id: sourceId, corpusId }] = (await seedCorpus(context, { documents, stage: 'embedded' })).sources;
    await renderApp(context, `/corpus/${corpusId}`);
    await pressControl('Corpus menu');
    await pressControl('Chunk range');
    await pressControl('Decrease longest chunk');
  });

  it('can change for new sources only', async () => {
    await pressControl('Use for new sources only');

    expect(getCorpus(context.database, corpusId).chunkMaxWords).toBe(380);
    expect(listSourceChunks(context.database, sourceId)).toHaveLength(1);
  });

  it('applies to existing sources after confirmation', async () => {
    await pressControl('Apply to all sources');
    await pressControl('Chunk again');
    await screen.findByText('Range applied to all sources');

    expect(listSourceChunks(context.database, sourceId)).toHaveLength(2);
  });
});
