import {
  createContent,
  getParagraphs,
  parseContent,
  parseTexts,
  type RowFixture,
} from '../../../test/fixtures/pdf-layout-fixture';

const BOLD_LEAD_ROWS: RowFixture[] = [
  { text: 'Usual diet. The frogs eat flies', style: 'boldLead' },
  'and worms.',
];

describe('a run-in heading', () => {
  it('becomes a subheading if it is bold', async () => {
    expect(getParagraphs(await parseContent(createContent([BOLD_LEAD_ROWS])))).toMatchObject([
      { text: 'Usual diet.', isSubheading: true },
      {
        text: 'The frogs eat flies and worms.',
        isSubheading: false,
        positions: [{ textOffset: 0 }, { textOffset: 20 }],
      },
    ]);
  });

  it('becomes a subheading if it is numbered and in title case', async () => {
    expect(await parseTexts([['2.1. Usual Diet. Frogs eat flies', 'and worms.']])).toEqual([
      '2.1. Usual Diet.',
      'Frogs eat flies and worms.',
    ]);
  });

  it('is no paragraph if the outline names it', async () => {
    const outline = [{ title: 'Usual diet', page: 1, depth: 0, x: null, y: null }];

    const { sections } = await parseContent(createContent([BOLD_LEAD_ROWS], { outline }));

    expect(sections).toMatchObject([
      { heading: 'Usual diet', paragraphs: [{ text: 'The frogs eat flies and worms.' }] },
    ]);
  });
});

it.each<[string, RowFixture]>([
  ['a numbered clause', '2.1. The tenant shall pay. Rent is due'],
  ["an author's initial", { text: 'Twisk, J. W. Frogs that eat flies', style: 'boldLead' }],
])('keeps %s in its paragraph', async (_name, firstRow) => {
  expect(await parseTexts([[firstRow, 'in May.']])).toHaveLength(1);
});
