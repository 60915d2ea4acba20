import { parseTexts } from '../../../test/fixtures/pdf-layout-fixture';

describe('paragraph starts', () => {
  it('splits at an indent after a full row', async () => {
    const rows = [
      '  The first paragraph runs on to',
      'the very end of its second line.',
      '  The second one is indented and',
      'short.',
    ];

    expect(await parseTexts([rows])).toEqual([
      'The first paragraph runs on to the very end of its second line.',
      'The second one is indented and short.',
    ]);
  });

  it('splits after a bold heading that leaves no room for the next word', async () => {
    const texts = await parseTexts([
      [
        { text: 'Data Extraction and Assessment', style: 'bold' },
        'Independently, two of the authors',
        'extracted the data and then, in a',
        'second step, compared it with all',
        'studies.',
      ],
    ]);

    expect(texts[0]).toBe('Data Extraction and Assessment');
  });

  it('splits at vertical space after a full row', async () => {
    const rows = [
      'The first paragraph runs on into',
      'the very end of its second line.',
      '',
      'The second one follows a gap.',
    ];

    expect(await parseTexts([rows])).toEqual([
      'The first paragraph runs on into the very end of its second line.',
      'The second one follows a gap.',
    ]);
  });

  it('splits after a short last row', async () => {
    const rows = [
      'The first paragraph stops in its',
      'second line.',
      'The second one has no other mark',
      'at all.',
    ];

    expect(await parseTexts([rows])).toEqual([
      'The first paragraph stops in its second line.',
      'The second one has no other mark at all.',
    ]);
  });

  it('splits at a change of font size', async () => {
    expect(
      await parseTexts([
        [{ text: 'A heading as wide as the text', fontSize: 14 }, 'and the text that comes below.'],
      ]),
    ).toHaveLength(2);
  });

  it('does not split at a sentence that ends a full row', async () => {
    expect(await parseTexts([['This sentence fills up its row.', 'The next one follows it.']])).toHaveLength(
      1,
    );
  });

  it('does not split a double-spaced paragraph', async () => {
    const rows = [
      'A thesis is often set with space',
      '',
      'between all of its rows, and yet',
      '',
      'they make one paragraph.',
    ];

    expect(await parseTexts([rows])).toHaveLength(1);
  });

  it('does not split an inset quotation', async () => {
    const rows = [
      'The author puts the whole matter like this,',
      'in the second chapter of her earliest book:',
      '',
      '    We came in spring. It rained.',
      '    Then it went on raining until',
      '    autumn.',
    ];

    expect((await parseTexts([rows]))[1]).toBe(
      'We came in spring. It rained. Then it went on raining until autumn.',
    );
  });
});

describe('lists', () => {
  it('makes a paragraph of each bulleted item', async () => {
    const rows = ['• The first item wraps onto its', '  second row and fills that too', '• The second item'];

    expect(await parseTexts([rows])).toEqual([
      '• The first item wraps onto its second row and fills that too',
      '• The second item',
    ]);
  });

  it('makes a paragraph of each reference with a hanging indent', async () => {
    const rows = [
      'Lee, A. (2020) Trees of the old',
      '   North. Oslo: Northern Press.',
      'Wu, B. (2021) Rivers and meres,',
      '   Paris.',
    ];

    expect(await parseTexts([rows])).toEqual([
      'Lee, A. (2020) Trees of the old North. Oslo: Northern Press.',
      'Wu, B. (2021) Rivers and meres, Paris.',
    ]);
  });

  it('takes a number that starts a wrapped row for no item', async () => {
    expect(await parseTexts([['The count of trees had risen to', '12. Nobody knew why.']])).toHaveLength(1);
  });

  it('makes a paragraph of each table row', async () => {
    expect(await parseTexts([['Oak      12      4.5', 'Ash      70      3.1']])).toEqual([
      'Oak 12 4.5',
      'Ash 70 3.1',
    ]);
  });
});

describe('line breaks', () => {
  it('keeps the lines of code', async () => {
    const code = ['make', 'make install'].map((text) => ({ text, style: 'monospace' }) as const);

    expect(await parseTexts([['To build the program from its source, run:', '', ...code]])).toEqual([
      'To build the program from its source, run:',
      'make\nmake install',
    ]);
  });

  it('keeps the lines of verse', async () => {
    const prose = [
      'He would often walk by the pond in the',
      'evening.',
      '',
      'There he made up these lines, which he',
      'sang.',
      '',
    ];

    expect((await parseTexts([[...prose, 'The wind blows,', 'That nobody knows']]))[2]).toBe(
      'The wind blows,\nThat nobody knows',
    );
  });
});
