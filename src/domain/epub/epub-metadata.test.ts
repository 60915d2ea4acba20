import { parseEpubMarkup } from '../../../test/fixtures/parse-epub-fixture';

const bodies = { 'a.xhtml': '<p>One.</p>' };

describe('getEpubMetadata', () => {
  it.each([
    [
      'nothing from placeholders',
      '<dc:title>Unknown</dc:title><dc:creator>Unknown</dc:creator><dc:date>0101-01-01T00:00:00+00:00</dc:date><dc:publisher/>',
      { title: null, authors: null, year: null, publisher: null },
    ],
    ['a title as text', '<dc:title> A/B "C"\n&lt;/script&gt; </dc:title>', { title: 'A/B "C" </script>' }],
    [
      'the main title',
      '<dc:title>Series</dc:title><dc:title id="t">Tides</dc:title><meta refines="#t" property="title-type">main</meta>',
      { title: 'Tides' },
    ],
    [
      'authors without the translator',
      '<dc:creator>Ann</dc:creator><dc:creator opf:role="aut">Bo &lt;bo@example.org&gt;</dc:creator><dc:creator id="c">Cy</dc:creator><meta refines="#c" property="role">trl</meta>',
      { authors: 'Ann; Bo' },
    ],
    [
      'the editor of a book without authors',
      '<dc:creator opf:role="edt">Ann</dc:creator>',
      { authors: 'Ann' },
    ],
    [
      'the year of publication',
      '<dc:date opf:event="modification">2020-01-02</dc:date><dc:date opf:event="publication">1854</dc:date>',
      { year: 1854 },
    ],
    ['no year from a build timestamp', '<dc:date>2023-03-06T18:06:57Z</dc:date>', { year: null }],
    ['the publisher', '<dc:publisher>Harbor &amp; Sons</dc:publisher>', { publisher: 'Harbor & Sons' }],
  ])('reads %s', async (_name, metadata, expected) => {
    expect((await parseEpubMarkup({ bodies, metadata })).metadata).toMatchObject(expected);
  });
});
