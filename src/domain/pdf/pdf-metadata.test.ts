import { createContent, FOOTER_BASELINE, type RowFixture } from '../../../test/fixtures/pdf-layout-fixture';
import type { DocumentMetadata } from '../parsed-document';
import type { PdfMetadata } from './pdf-content';
import { getPdfMetadata, hasSelectableText } from './pdf-metadata';

const TITLE_PAGE = [
  { text: 'A New Species', fontSize: 14 },
  { text: 'of Frog*', fontSize: 14 },
  '',
  'We describe it.',
  'It is small.',
  'It is green.',
];

const JOURNAL_FOOTER = { text: 'Plant Methods 2007, 3:4', baseline: FOOTER_BASELINE };

function getMetadata(metadata: Partial<PdfMetadata>, page: RowFixture[] = TITLE_PAGE): DocumentMetadata {
  return getPdfMetadata(createContent([page], { metadata: { title: '', author: '', ...metadata } }));
}

describe('getPdfMetadata', () => {
  it.each(['Walden', '1984', 'Catch-22', 'Node.js in Practice'])('keeps the title %j', (title) => {
    expect(getMetadata({ title }).title).toBe(title);
  });

  it.each(['', 'pone.0115884 1..14', 'Microsoft Word - x.doc', 'Untitled', 'paper.dvi', 'ipg1300180a'])(
    'replaces the title %j by the largest text on page 1',
    (title) => {
      expect(getMetadata({ title }).title).toBe('A New Species of Frog');
    },
  );

  it('decodes character references in a title', () => {
    expect(getMetadata({ title: 'Meta&#x2d;analysis of caf&#233;s' }).title).toBe('Meta-analysis of cafés');
  });

  it("passes over the journal's name", () => {
    const page = [{ text: 'Plant Methods', fontSize: 24 }, '', '', '', ...TITLE_PAGE, JOURNAL_FOOTER];

    expect(getMetadata({}, page).title).toBe('A New Species of Frog');
  });

  it("passes over the article's type", () => {
    expect(getMetadata({}, [{ text: 'Research Article', fontSize: 14 }, ...TITLE_PAGE]).title).toBe(
      'A New Species of Frog',
    );
  });

  it('has no title if no text stands out', () => {
    expect(getMetadata({}, ['We describe it.', 'It is small.']).title).toBeNull();
  });

  it.each([
    ['Ann Lee, Bo Wu and Cy Dean', 'Ann Lee; Bo Wu; Cy Dean'],
    ['Ann Lee ; Bo Wu', 'Ann Lee; Bo Wu'],
    ['Ann Lee;', 'Ann Lee'],
    ['Lee, Ann', 'Lee, Ann'],
    ['Administrator', null],
    ['jsmith', null],
  ])('formats the author %j', (author, expected) => {
    expect(getMetadata({ author }).authors).toBe(expected);
  });

  it.each([
    [['© 2015 The Authors'], 2015],
    [['Copyright 1999–2022 The Team'], 2022],
    [['© 2013 The Authors', 'Published: January 31, 2014'], 2014],
    [[JOURNAL_FOOTER], 2007],
    [['We read studies published between 2007 and 2017.'], null],
    [['The war ended in 1945.'], null],
  ])('takes the year from %j', (page, expected) => {
    expect(getMetadata({}, page).year).toBe(expected);
  });
});

describe('hasSelectableText', () => {
  it.each([
    [[[], ['A word']], true],
    [[[], ['• \ufffd']], false],
  ])('judges %j as %s', (pages, expected) => {
    expect(hasSelectableText(createContent(pages))).toBe(expected);
  });
});
