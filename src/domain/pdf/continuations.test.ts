import { parseTexts, type RowFixture } from '../../../test/fixtures/pdf-layout-fixture';

const UNFINISHED_ROWS = ['The region was a stable system of', 'farms and forests from the end of'];
const ENDING_ROWS = ['the Middle Ages until the century', 'before ours.'];
const PARAGRAPH =
  'The region was a stable system of farms and forests from the end of the Middle Ages until the century before ours.';

describe('a paragraph that crosses pages', () => {
  it('is rejoined', async () => {
    expect(await parseTexts([UNFINISHED_ROWS, ENDING_ROWS])).toEqual([PARAGRAPH]);
  });

  it.each<[string, RowFixture[], string[]]>([
    ['a caption', ['Figure 1. The study area.'], ['Figure 1. The study area.']],
    ['a table', ['Oak      12      4.5', 'Ash      70      3.1'], ['Oak 12 4.5', 'Ash 70 3.1']],
    ['small print', [{ text: 'Photo by the author.', fontSize: 7 }], ['Photo by the author.']],
    ['the label of a figure', ['        North'], ['North']],
  ])('comes before %s that interrupts it', async (_name, rows, expected) => {
    expect(await parseTexts([UNFINISHED_ROWS, [...rows, '', '', ...ENDING_ROWS]])).toEqual([
      PARAGRAPH,
      ...expected,
    ]);
  });

  it('comes before a footnote in body type', async () => {
    const texts = await parseTexts([[...UNFINISHED_ROWS, '', '¹ See the parish maps.'], ENDING_ROWS]);

    expect(texts).toEqual([PARAGRAPH, '¹ See the parish maps.']);
  });

  it('comes before an unlabelled caption with tighter leading', async () => {
    const caption = [
      { text: 'Farms and forests as shown on the', baseline: 100 },
      { text: 'parish map.', baseline: 110.5 },
    ];

    const texts = await parseTexts([
      ['As all of the old records attest,', ...UNFINISHED_ROWS],
      [...caption, '', '', ...ENDING_ROWS],
    ]);

    expect(texts.slice(1)).toEqual(['Farms and forests as shown on the parish map.']);
  });

  it('comes before the note under a caption', async () => {
    const texts = await parseTexts([
      UNFINISHED_ROWS,
      ['Table 1. Tree species.', '* Exotic species.', '', '', ...ENDING_ROWS],
    ]);

    expect(texts[0]).toBe(PARAGRAPH);
  });

  it('is rejoined across a page without text', async () => {
    expect(await parseTexts([UNFINISHED_ROWS, [], ENDING_ROWS])).toEqual([PARAGRAPH]);
  });

  it('is rejoined before a capital letter', async () => {
    expect(await parseTexts([UNFINISHED_ROWS, ['Roman rule onward.']])).toHaveLength(1);
  });

  it('is not split by a header that is kept', async () => {
    const header = { text: 'Land use', baseline: 40 };

    const texts = await parseTexts(
      [
        [...UNFINISHED_ROWS, header],
        [...ENDING_ROWS, header],
      ],
      { stripHeaders: false },
    );

    expect(texts).toEqual([PARAGRAPH, 'Land use', 'Land use']);
  });
});

it('rejoins a paragraph below a picture', async () => {
  expect(await parseTexts([[...UNFINISHED_ROWS, '', '', '', '', '', ...ENDING_ROWS]])).toEqual([PARAGRAPH]);
});

describe('a paragraph that ends with its page', () => {
  const finishedRows = ['The region was a stable system of', 'farms and forests for many years.'];

  it('ends at a short row', async () => {
    expect(
      await parseTexts([
        [finishedRows[0], 'farms.'],
        ['Then the railway came to the dale', 'at last.'],
      ]),
    ).toHaveLength(2);
  });

  it('ends before an indent', async () => {
    expect(
      await parseTexts([finishedRows, ['  Then the railway came to all of', 'the valleys.']]),
    ).toHaveLength(2);
  });

  it('ends with a footnote that fills its row', async () => {
    const texts = await parseTexts([
      [
        '  The region was a stable system.',
        'Its farms and forests lasted, and',
        'grew.',
        '  The towns came later, and grew,',
        'too.',
        '',
        '¹ See the parish maps of the era.',
      ],
      ['Then the railway came to the dale', 'at last.'],
    ]);

    expect(texts.at(-2)).toBe('¹ See the parish maps of the era.');
  });

  it('ends before a heading', async () => {
    expect(
      await parseTexts([finishedRows, [{ text: 'Railways', fontSize: 14 }, '', 'They came late.']]),
    ).toHaveLength(3);
  });
});
