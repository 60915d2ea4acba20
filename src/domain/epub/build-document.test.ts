import fc from 'fast-check';
import { createTocNav, type EpubMarkupFixture } from '../../../test/fixtures/epub-fixture';
import { parseEpubMarkup, parseEpubSections } from '../../../test/fixtures/parse-epub-fixture';

/** Returns each section as its heading followed by its paragraphs. */
async function parseOutline(fixture: EpubMarkupFixture): Promise<string[][]> {
  const sections = await parseEpubSections(fixture);
  return sections.map(({ heading, paragraphs }) => [heading, ...paragraphs.map(({ text }) => text)]);
}

function createNavPoint(label: string, href: string, children: string = ''): string {
  return `<navPoint><navLabel><text>${label}</text></navLabel><content src="${href}"/>${children}</navPoint>`;
}

const TWO_FRAGMENTS = { 'a.xhtml': '<h1 id="a">A</h1><p>One.</p><h2 id="b">B</h2><p>Two.</p>' };
const TWO_SECTIONS = [
  ['A', 'One.'],
  ['B', 'Two.'],
];

describe('sections', () => {
  it.each([
    ['fragments of one file, without repeating it', { 'a.xhtml#a': 'A', 'a.xhtml#b': 'B' }],
    ['entries that are out of reading order', { 'a.xhtml#b': 'B', 'a.xhtml#a': 'A' }],
    ['a repeated entry', { 'a.xhtml': 'A', 'a.xhtml#a': 'A', 'a.xhtml#b': 'B' }],
    ['missing fragments, by their headings', { 'a.xhtml#x': 'A', 'a.xhtml#y': 'B' }],
    ['links with a wrong directory or case', { 'text/a.xhtml#a': 'A', './A.XHTML#b': 'B' }],
    ['a link to a missing file', { 'a.xhtml#a': 'A', 'gone.xhtml': 'Gone', 'a.xhtml#b': 'B' }],
  ])('cuts the text at %s', async (_name, titlesByHref) => {
    expect(await parseOutline({ bodies: TWO_FRAGMENTS, nav: createTocNav(titlesByHref) })).toEqual(
      TWO_SECTIONS,
    );
  });

  it('continues a chapter through spine files that have no entry', async () => {
    const bodies = { 'a.xhtml': '<p>One.</p>', 'a2.xhtml': '<p>Two.</p>', 'b.xhtml': '<p>Three.</p>' };

    expect(await parseOutline({ bodies, nav: createTocNav({ 'a.xhtml': 'A', 'b.xhtml': 'B' }) })).toEqual([
      ['A', 'One.', 'Two.'],
      ['B', 'Three.'],
    ]);
  });

  it('resolves percent-encoded paths and fragments', async () => {
    const bodies = { 'text/a b.xhtml': '<p>One.</p>', 'text/一.xhtml': '<p id="é">Two.</p>' };
    const nav = createTocNav({ 'text/a%20b.xhtml': 'A', 'text/%E4%B8%80.xhtml#%C3%A9': 'B' });

    expect(await parseOutline({ bodies, nav })).toEqual(TWO_SECTIONS);
  });

  it('puts the text before the first entry in Front matter', async () => {
    const bodies = { 'a.xhtml': '<p>Dedication.</p><p id="a">One.</p>' };

    expect(await parseOutline({ bodies, nav: createTocNav({ 'a.xhtml#a': 'A' }) })).toEqual([
      ['Front matter', 'Dedication.'],
      ['A', 'One.'],
    ]);
  });

  it('makes a section of each spine file when there is no table of contents', async () => {
    const bodies = {
      'cover.xhtml': '<img src="c.png"/>',
      'a.xhtml': '<h1>A</h1><p>One.</p>',
      'b.xhtml': '<p>Two.</p>',
    };

    expect(await parseOutline({ bodies })).toEqual([
      ['A', 'One.'],
      ['Section 2', 'Two.'],
    ]);
  });

  it.each([
    ['at the end of the previous paragraph', '<p>One.<a name="b"/></p><h2>B</h2><p>Two.</p>'],
    ['after its heading', '<p>One.</p><h2>B</h2><a id="b"/><p>Two.</p>'],
    ['between two lines', '<div>One.<br/><a id="b"/>Two.</div>'],
  ])('starts a section whose anchor is %s', async (_name, body) => {
    const nav = createTocNav({ 'a.xhtml': 'A', 'a.xhtml#b': 'B' });

    expect(await parseOutline({ bodies: { 'a.xhtml': body }, nav })).toEqual(TWO_SECTIONS);
  });

  it('reads nested entries from the NCX', async () => {
    const ncx = `<navMap>${createNavPoint('A', 'a.xhtml', createNavPoint('B', 'a.xhtml#b'))}</navMap>`;

    expect(await parseEpubSections({ bodies: TWO_FRAGMENTS, ncx })).toMatchObject([
      { heading: 'A', parentIndex: null },
      { heading: 'B', parentIndex: 0 },
    ]);
  });

  it('makes an entry without a link the empty parent of its children', async () => {
    const nav =
      '<nav epub:type="toc"><ol><li><span>Group</span><ol><li><a href="a.xhtml">A</a></li></ol></li></ol></nav>';

    expect(await parseEpubSections({ bodies: { 'a.xhtml': '<h1>A</h1><p>One.</p>' }, nav })).toMatchObject([
      { heading: 'Group', parentIndex: null, paragraphs: [] },
      { heading: 'A', parentIndex: 0, paragraphs: [{ text: 'One.' }] },
    ]);
  });

  it('uses every paragraph once and in order, whatever the table of contents links to', async () => {
    const texts = Array.from({ length: 12 }, (_text, index) => `Paragraph ${index}.`);
    const elements = texts.map((text, index) => `<p id="p${index}">${text}</p>`);
    const bodies = { '0.xhtml': elements.slice(0, 5).join(''), '1.xhtml': elements.slice(5).join('') };
    const links = fc.array(fc.tuple(fc.nat(2), fc.nat(13), fc.boolean()), { maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(links, async (targets) => {
        const navPoints = targets.reduce((later, [file, fragment, isParent], index) => {
          const href = `${file}.xhtml#p${fragment}`;
          return isParent
            ? createNavPoint(`T${index}`, href, later)
            : createNavPoint(`T${index}`, href) + later;
        }, '');
        const outline = await parseOutline({ bodies, ncx: `<navMap>${navPoints}</navMap>` });
        expect(outline.flatMap((section) => section.slice(1))).toEqual(texts);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('headings', () => {
  it.each([
    ['Chapter II. The Pool', '<h2>CHAPTER II.<br/>The Pool</h2>', ['Chapter II. The Pool']],
    ['2. The Pool', '<p>2</p><p>The Pool</p>', ['2. The Pool']],
    ['The Pool', '<h2>Chapter 2</h2><h3>The Pool</h3>', ['Chapter 2 The Pool']],
    ['2. The Pool', '<h2>The Pool</h2>', ['2. The Pool']],
    ['Start', '<h2>The Pool</h2>', ['Start', 'The Pool']],
    ['I', '<h2>Introduction</h2>', ['I', 'Introduction']],
    ['The Pool', '<p>She swam in the pool.</p>', ['The Pool', 'She swam in the pool.']],
  ])('matches the entry "%s" with %s', async (title, markup, expected) => {
    const outline = await parseOutline({
      bodies: { 'a.xhtml': `${markup}<p>One.</p>` },
      nav: createTocNav({ 'a.xhtml': title }),
    });

    expect(outline).toEqual([[...expected, 'One.']]);
  });
});

describe('page lists', () => {
  const bodies = {
    'a.xhtml':
      '<p>Zero.</p><p id="b"><span id="p1" epub:type="pagebreak">xii</span>One <span class="pagenum"><a id="p2"/>[13]</span>two.</p><p>Three.</p>',
  };
  const toc = createTocNav({ 'a.xhtml': 'Preface', 'a.xhtml#b': 'B' });
  const nav = `${toc}<nav epub:type="page-list"><ol><li><a href="a.xhtml#p1">xii</a></li><li><a href="a.xhtml#p2">Page 13</a></li></ol></nav>`;

  it('records where each page starts within a paragraph', async () => {
    const sections = await parseEpubSections({ bodies, nav });

    expect(sections[1].paragraphs).toMatchObject([
      {
        text: 'One two.',
        positions: [
          { textOffset: 0, page: 1 },
          { textOffset: 4, page: 2 },
        ],
      },
      { text: 'Three.', positions: [{ textOffset: 0, page: 2 }] },
    ]);
  });

  it('locates a section by its pages, or by its title before the first page', async () => {
    const sections = await parseEpubSections({ bodies, nav });

    expect(sections.map((section) => section.locator)).toEqual(['Preface', 'p. xii–13']);
  });

  it('reads the page list of an NCX', async () => {
    const pageTarget =
      '<pageTarget><navLabel><text>[13]</text></navLabel><content src="a.xhtml#p2"/></pageTarget>';
    const ncx = `<navMap>${createNavPoint('A', 'a.xhtml')}</navMap><pageList>${pageTarget}</pageList>`;

    expect((await parseEpubMarkup({ bodies, ncx })).document.pageLabels).toEqual(['13']);
  });
});
