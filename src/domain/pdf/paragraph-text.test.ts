import {
  createContent,
  getParagraphs,
  parseContent,
  parseTexts,
} from '../../../test/fixtures/pdf-layout-fixture';

/** Parses two wrapped rows, in a document whose second page holds `otherText`. */
async function joinRows(firstRow: string, secondRow: string, otherText = ''): Promise<string> {
  const filler = 'x'.repeat(40 - firstRow.length);
  const [text] = await parseTexts([
    [`${filler} ${firstRow}`, secondRow],
    [{ text: otherText, fontSize: 14 }],
  ]);
  return text.slice(filler.length + 1);
}

describe('line-end hyphens', () => {
  it.each([
    ['capabili-', 'ties', '', 'capabilities'],
    ['disci\u2011', 'plines', '', 'disciplines'],
    ['land\u2011', 'use', 'land\u2011use', 'land\u2011use'],
    ['self-', 'governed', '', 'self-governed'],
    ['self-', 'ish', '', 'selfish'],
    ['Anglo-', 'Saxon', '', 'Anglo-Saxon'],
    ['DNA-', 'based', '', 'DNA-based'],
    ['COVID-', '19', '', 'COVID-19'],
    ['land-', 'use', 'land-use', 'land-use'],
    ['well-', 'being', 'wellbeing', 'wellbeing'],
    ['beech-', 'covered', 'the beech covered', 'beech-covered'],
    ['pre-', 'and post-war', '', 'pre- and post-war'],
    ['дистри-', 'бутив', '', 'дистрибутив'],
  ])('joins %j and %j, given %j elsewhere', async (firstRow, secondRow, otherText, expected) => {
    expect(await joinRows(firstRow, secondRow, otherText)).toBe(expected);
  });
});

describe('wraps without a space', () => {
  it.each([
    ['日本', '語です'],
    ['one night—', 'it was'],
    ['https://example.org/', 'docs/index.html'],
    ['https://example.org/user-', 'guide'],
  ])('joins %j and %j', async (firstRow, secondRow) => {
    expect(await joinRows(firstRow, secondRow)).toBe(firstRow + secondRow);
  });
});

describe('unmapped glyphs', () => {
  it.each([
    ['di\ufffderent', '', 'different'],
    ['re\ufffdect', '', 'reflect'],
    ['o\ufffdce', '', 'office'],
    ['so\ufffdware', 'software', 'software'],
    ['\ufffde end', '', 'The end'],
    ['\ufffdird', '', 'Third'],
    ['x \ufffd y', '', 'x y'],
    ['\ufffdNote', 'note', 'Note'],
  ])('repairs %j, given %j elsewhere', async (text, otherText, expected) => {
    expect((await parseTexts([[text], [otherText]]))[0]).toBe(expected);
  });
});

describe('positions', () => {
  const content = createContent([['A sentence that is con-'], ['tinued here.']]);

  it('records the offset and page of each row', async () => {
    const [{ positions }] = getParagraphs(await parseContent(content));

    expect(positions).toMatchObject([
      { textOffset: 0, page: 1 },
      { textOffset: 22, page: 2 },
    ]);
  });

  it('records a row as fractions of its page', async () => {
    const [{ positions }] = getParagraphs(await parseContent(content));

    expect(positions[1].box).toEqual([0.3125, 0.114375, 0.6875, 0.128125]);
  });
});
