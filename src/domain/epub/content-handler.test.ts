import { createTocNav } from '../../../test/fixtures/epub-fixture';
import { parseEpubSections } from '../../../test/fixtures/parse-epub-fixture';
import { createProse } from '../../../test/fixtures/text-fixture';
import type { ParsedParagraph } from '../parsed-document';

async function parseParagraphs(body: string): Promise<ParsedParagraph[]> {
  const sections = await parseEpubSections({
    bodies: { 'a.xhtml': body },
    nav: createTocNav({ 'a.xhtml': 'Title' }),
  });
  return sections[0].paragraphs;
}

async function parseTexts(body: string): Promise<string[]> {
  return (await parseParagraphs(body)).map((paragraph) => paragraph.text);
}

describe('paragraphs', () => {
  it.each([
    ['inline elements', '<p>An <em>un</em>broken\n  <a href="x">line</a>.</p>', ['An unbroken line.']],
    ['div-only paragraphs', '<div><div>One.<div>Two.</div>Three.</div></div>', ['One.', 'Two.', 'Three.']],
    [
      'empty and self-closing elements',
      '<p>&nbsp;</p><div/><p><a id="x"/>One.</p><script src="s"/><p>Two.</p>',
      ['One.', 'Two.'],
    ],
    ['unclosed paragraphs', '<p>One.<p>Two.', ['One.', 'Two.']],
    ['entities and CDATA', '<p>A&mdash;B &amp; &#x43; <![CDATA[<D>]]></p>', ['A—B & C <D>']],
    ['soft hyphens, ligatures, NUL and surrogates', '<p>of&shy;\ufb01ce&#0;&#xD800;\0</p>', ['office']],
    ['styles and scripts', '<style>p {}</style><p>One.</p><script>run()</script>', ['One.']],
    ['two line breaks', '<div>One.<br/> <br/>Two.</div>', ['One.', 'Two.']],
    ['Japanese that wraps in the source', '<p>山路を\n  登り Debian\n版</p>', ['山路を登り Debian 版']],
    ['ruby', '<p><ruby>山路<rp>(</rp><rt>やまみち</rt><rp>)</rp></ruby>を登る</p>', ['山路を登る']],
    [
      'MathML',
      '<p>Let <math><semantics><mi>x</mi><annotation>\\x</annotation></semantics></math> be.</p>',
      ['Let x be.'],
    ],
    ['an inline table of contents', '<nav epub:type="toc"><ol><li>One</li></ol></nav><p>Two.</p>', ['Two.']],
  ])('reads %s', async (_name, body, expected) => {
    expect(await parseTexts(body)).toEqual(expected);
  });

  it('ends a paragraph at a single line break after prose', async () => {
    expect(await parseTexts(`<div>${createProse(40)}<br/>Next.</div>`)).toEqual([createProse(40), 'Next.']);
  });

  it('keeps a paragraph whole across the parts in which its file is read', async () => {
    const text = Array.from({ length: 30_000 }, (_word, index) => `é${index}&`).join(' ');

    expect(await parseTexts(`<p>${text.replaceAll('&', '&amp;')}</p>`)).toEqual([text]);
  });
});

describe('verse', () => {
  it.each([
    ['line breaks', '<p><span>One,</span>\n<br/>\n<span>Two</span></p><p>Three</p>'],
    [
      'a div for each line',
      '<div class="stanza"><div>One,</div><div>Two</div></div><div class="stanza"><div>Three</div></div>',
    ],
    ['line classes', '<div><p class="line">One,</p><p class="line">Two</p></div><p>Three</p>'],
    ['a paragraph for each stanza', '<div class="poem"><p>One,<br/>Two</p><p>Three</p></div>'],
  ])('keeps the lines of a stanza marked by %s', async (_name, body) => {
    expect(await parseTexts(body)).toEqual(['One,\nTwo', 'Three']);
  });

  it('drops line numbers', async () => {
    expect(await parseTexts('<p>Hofgarten,<span class="lnum">10</span></p>')).toEqual(['Hofgarten,']);
  });
});

describe('notes and markers', () => {
  it.each([
    '<a epub:type="noteref" href="#n">12</a>',
    '<a href="#n"><sup>12</sup></a>',
    '<sup><a href="#n">12</a></sup>',
    '<sup>[<a href="#n">12</a>]</sup>',
    '<a role="doc-noteref" href="#n"><span>[</span>12<span>]</span></a>',
    '<a class="footnote-ref" href="#n"><sup>12</sup></a>',
  ])('keeps the marker %s apart from its word', async (marker) => {
    expect(await parseTexts(`<p>In 1854${marker} he left.</p>`)).toEqual(['In 1854[12] he left.']);
  });

  it.each([
    ['keeps an exponent raised', '<p>10<sup>-6</sup> on the 2<sup>nd</sup></p>', ['10⁻⁶ on the 2nd']],
    ['joins a label to its note', '<aside><span>[1]</span><p>A note.</p></aside>', ['[1] A note.']],
    ['drops a backlink', '<p>A note.<a class="footnote-back" href="#r">↩︎</a></p>', ['A note.']],
    [
      'moves an inline note after its paragraph',
      '<p>One<span class="footnote">A longer note.</span> two.</p><p>Next.</p>',
      ['One two.', 'A longer note.', 'Next.'],
    ],
    ['drops a page marker inside a word', '<p>har<span class="pagenum">[Pg 12]</span>bor</p>', ['harbor']],
    [
      'keeps a paragraph whole around a page marker',
      '<div>One <div epub:type="pagebreak">xii</div> two.</div>',
      ['One two.'],
    ],
    [
      'keeps text whose class only resembles a marker',
      '<p class="pagebreak">One.</p><p>Two.</p>',
      ['One.', 'Two.'],
    ],
  ])('%s', async (_name, body, expected) => {
    expect(await parseTexts(body)).toEqual(expected);
  });
});

describe('lists, tables and code', () => {
  it.each([
    [
      'nested lists',
      '<ol start="3"><li><p>One</p><p>More</p><ul><li>Two</li></ul></li><li>Three</li></ol>',
      ['3. One', 'More', '• Two', '4. Three'],
    ],
    ['a lettered list', '<ol type="a"><li>One</li><li>Two</li></ol>', ['a. One', 'b. Two']],
    ['a list with typed numbers', '<ul><li>1. One</li></ul>', ['1. One']],
    [
      'a table, row by row',
      '<table><tr><th>A</th><th>B</th><th>C</th></tr><tr><td><p>1</p></td><td/><td><p>3</p></td></tr></table>',
      ['A | B | C', '1 | | 3'],
    ],
    [
      'a row that ends in an empty cell',
      '<table><tr><td>1</td><td/></tr></table><p>Next.</p>',
      ['1', 'Next.'],
    ],
    [
      'code with its indentation',
      '<pre>\nif <b>a</b>:  \n\n    b(<span>1</span>)\n</pre>',
      ['if a:\n    b(1)'],
    ],
  ])('reads %s', async (_name, body, expected) => {
    expect(await parseTexts(body)).toEqual(expected);
  });

  it('divides long preformatted text at a blank line', async () => {
    expect(await parseTexts(`<pre>${createProse(200)}\n\nNext.</pre>`)).toEqual([createProse(200), 'Next.']);
  });
});

describe('subheadings', () => {
  it.each([
    ['<h3>Tides</h3>', true],
    ['<p><strong>Tides</strong></p>', true],
    ['<p class="admonition-title">Note</p>', true],
    ['<dl><dt>Tide</dt></dl>', true],
    ['<p><strong>Tides</strong> rise</p>', false],
    ['<p><strong>Never swim here.</strong></p>', false],
    ['<h3>A</h3><h3>B</h3><h3>C</h3><h3>D</h3><h3>E</h3>', false],
  ])('gives %s isSubheading %s', async (markup, expected) => {
    const paragraphs = await parseParagraphs(`<p>Before.</p>${markup}<p>After.</p>`);

    expect(paragraphs[1].isSubheading).toBe(expected);
  });
});
