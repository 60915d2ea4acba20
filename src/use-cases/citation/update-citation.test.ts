import { createNestedEpub } from '../../../test/fixtures/paragraph-fixture';
import { createTestContext, seedCorpus, type TestContext } from '../../../test/fixtures/seed-corpus';
import { getSource } from '../../db/queries/records';
import type { CitationForm } from '../../domain/citation/citation-schema';
import { deleteSource } from '../sources/delete-source';
import { updateCitation } from './update-citation';

const FORM: CitationForm = {
  title: 'Field Guide',
  authors: 'Ada Marsh',
  year: '2020',
  publisher: '',
  customLabel: '',
};

let context: TestContext;
let olderId: string;
let newerId: string;

beforeEach(async () => {
  context = await createTestContext();
  const documents = [createNestedEpub(), createNestedEpub()];
  [{ id: olderId }, { id: newerId }] = (await seedCorpus(context, { documents, stage: 'imported' })).sources;
});

describe('updateCitation', () => {
  it('stores trimmed values, and null for empty ones', () => {
    updateCitation(context, olderId, { ...FORM, title: '  Rivers\n', authors: ' ', year: '' });

    expect(getSource(context.database, olderId)).toMatchObject({
      title: 'Rivers',
      authors: null,
      year: null,
    });
  });

  it('updates a generated label with its fields', () => {
    updateCitation(context, newerId, { ...FORM, year: '2021' });

    expect(getSource(context.database, newerId).citationLabel).toBe('Ada Marsh (2021), Field Guide');
  });

  it('stores a typed label as edited', () => {
    updateCitation(context, newerId, { ...FORM, customLabel: 'The Guide' });

    expect(getSource(context.database, newerId)).toMatchObject({
      citationLabel: 'The Guide',
      isLabelEdited: true,
    });
  });

  it('keeps a suffix after the source that it clashed with is deleted', async () => {
    await deleteSource(context, olderId);

    updateCitation(context, newerId, { ...FORM, publisher: 'Reed Press' });

    expect(getSource(context.database, newerId).citationLabel).toBe('Ada Marsh (2020a), Field Guide');
  });

  it.each([
    ['the label of another source', { customLabel: 'ADA MARSH (2020), FIELD GUIDE' }, 'citation-label-taken'],
    ['a blank title', { title: ' ' }, 'invalid-input'],
    ['a year with a letter', { year: '20x0' }, 'invalid-input'],
    ['a publisher of 1,001 characters', { publisher: 'x'.repeat(1001) }, 'invalid-input'],
  ])('rejects %s', (_description, changes, code) => {
    expect(() => updateCitation(context, newerId, { ...FORM, ...changes })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});
