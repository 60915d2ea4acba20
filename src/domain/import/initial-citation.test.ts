import { createInitialCitation } from './initial-citation';

const EMPTY_METADATA = { title: null, authors: null, year: null, publisher: null };

describe('createInitialCitation', () => {
  it.each([
    ['Field notes.PDF', 'Field notes'],
    ['draft v1.2', 'draft v1.2'],
    ['.epub', 'Untitled'],
  ])('derives the title of "%s" from the file name', (fileName, title) => {
    expect(createInitialCitation(fileName, EMPTY_METADATA, []).title).toBe(title);
  });

  it.each([0, -44, 10_000, 1859.5])('drops the year %d, which the citation form rejects', (year) => {
    expect(createInitialCitation('a.pdf', { ...EMPTY_METADATA, year }, []).year).toBeNull();
  });

  it('cuts a long title before a surrogate pair that would not fit', () => {
    const title = `${'x'.repeat(999)}𠮷`;

    expect(createInitialCitation('a.pdf', { ...EMPTY_METADATA, title }, []).title).toBe('x'.repeat(999));
  });

  it('adds a suffix to a label that is taken', () => {
    expect(createInitialCitation('notes.pdf', null, ['Notes']).citationLabel).toBe('notes a');
  });
});
