import { unzipSync } from 'fflate';
import { createEpubFromMarkup, createXhtml, createZip } from '../../../test/fixtures/epub-fixture';
import {
  parseEpubBytes,
  parseEpubMarkup,
  parseEpubSections,
} from '../../../test/fixtures/parse-epub-fixture';
import { createProse } from '../../../test/fixtures/text-fixture';
import { createMemoryByteSource } from '../byte-source';
import { AppError } from '../errors/app-error';
import { parseEpub } from './parse-epub';

const bodies = { 'a.xhtml': '<p>Café.</p>' };
const EXPECTED_SECTIONS = [{ paragraphs: [{ text: 'Café.' }] }];
const LARGE_EPUB = createEpubFromMarkup({ bodies: { 'a.xhtml': `<p>${createProse(100)}</p>`.repeat(1000) } });

function createEncryptionXml(uri: string): string {
  return `<encryption><enc:EncryptedData><enc:CipherData><enc:CipherReference URI="${uri}"/></enc:CipherData></enc:EncryptedData></encryption>`;
}

describe('parseEpub', () => {
  it.each([
    [
      'obfuscated fonts',
      { 'META-INF/encryption.xml': createEncryptionXml('OEBPS/font.otf'), 'OEBPS/font.otf': 'x' },
    ],
    ['no mimetype entry', { mimetype: null }],
    ['a byte order mark', { 'OEBPS/a.xhtml': `\ufeff${createXhtml(bodies['a.xhtml'])}` }],
    [
      'an entry name in another case',
      { 'OEBPS/a.xhtml': null, 'oebps/A.xhtml': createXhtml(bodies['a.xhtml']) },
    ],
  ])('accepts %s', async (_name, entries) => {
    expect(await parseEpubSections({ bodies, entries })).toMatchObject(EXPECTED_SECTIONS);
  });

  it('accepts a book that was zipped inside its directory', async () => {
    const entries = Object.entries(unzipSync(createEpubFromMarkup({ bodies })));

    const { document } = await parseEpubBytes(
      createZip(Object.fromEntries(entries.map(([name, bytes]) => [`Book/${name}`, bytes]))),
    );

    expect(document.sections).toMatchObject(EXPECTED_SECTIONS);
  });

  it.each([
    ['epub-drm', { 'META-INF/encryption.xml': createEncryptionXml('OEBPS/%61.xhtml') }],
    ['epub-missing-content', { 'OEBPS/a.xhtml': null }],
    ['epub-damaged', { 'META-INF/container.xml': null }],
    ['epub-damaged', { 'OEBPS/content.opf': null }],
    ['epub-damaged', { 'OEBPS/content.opf': '<package><manifest' }],
    ['epub-no-text', { 'OEBPS/a.xhtml': createXhtml('<img src="page.png"/>') }],
    ['epub-encoding', { 'OEBPS/a.xhtml': Buffer.from('<p>Café.</p>', 'latin1') }],
    ['epub-encoding', { 'OEBPS/a.xhtml': Buffer.from('\ufeff<p>Cafe.</p>', 'utf16le') }],
    ['nesting-too-deep', { 'OEBPS/a.xhtml': createXhtml('<div>'.repeat(300)) }],
  ])('rejects with %s (case %#)', async (code, entries) => {
    await expect(parseEpubMarkup({ bodies, entries })).rejects.toMatchObject({ code });
  });

  it('rejects a table of contents that is nested too deeply', async () => {
    await expect(parseEpubMarkup({ bodies, ncx: '<navPoint>'.repeat(300) })).rejects.toMatchObject({
      code: 'nesting-too-deep',
    });
  });

  it('rejects a Word document as another file type', async () => {
    await expect(parseEpubBytes(createZip({ 'word/document.xml': '<w:document/>' }))).rejects.toMatchObject({
      code: 'unsupported-file-type',
    });
  });

  it('rejects more than 200 MB of markup from the declared sizes', async () => {
    const bytes = Buffer.from(createEpubFromMarkup({ bodies }));
    const lastEntrySizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(200_000_001, lastEntrySizeOffset);

    await expect(parseEpubBytes(bytes)).rejects.toMatchObject({ code: 'epub-too-large' });
  });

  it('does not expand the entities that a DOCTYPE declares', async () => {
    const doctype = '<!DOCTYPE html [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;">]>';

    const sections = await parseEpubSections({
      bodies,
      entries: { 'OEBPS/a.xhtml': `${doctype}<html><body><p>&b;</p></body></html>` },
    });

    expect(sections).toMatchObject([{ paragraphs: [{ text: '&b;' }] }]);
  });

  it('stops inside a large file when the checkpoint rejects', async () => {
    const fractions: number[] = [];
    const checkpoint = async (): Promise<void> => {
      if (fractions.length > 0) throw new AppError('cancelled', 'Cancelled by the test');
    };

    const parsing = parseEpub(createMemoryByteSource(LARGE_EPUB), checkpoint, (count, total) =>
      fractions.push(count / total),
    );

    await expect(parsing).rejects.toMatchObject({ code: 'cancelled' });
    expect(Math.max(...fractions)).toBeLessThan(0.2);
  });
});

describe('covers', () => {
  const entries = { 'OEBPS/front.jpg': new Uint8Array([1, 2]) };

  it.each([
    [
      'EPUB 3',
      {
        extraManifestItems:
          '<item id="c" href="front.jpg" media-type="image/jpeg" properties="cover-image"/>',
      },
    ],
    [
      'EPUB 2',
      {
        extraManifestItems: '<item id="c" href="front.jpg" media-type="image/jpeg"/>',
        metadata: '<meta name="cover" content="c"/>',
      },
    ],
  ])('reads an %s cover', async (_name, parts) => {
    expect((await parseEpubMarkup({ bodies, entries, ...parts })).cover).toEqual({
      bytes: new Uint8Array([1, 2]),
      extension: 'jpg',
    });
  });

  it('has no cover when the image is missing', async () => {
    const extraManifestItems =
      '<item id="c" href="gone.png" media-type="image/png" properties="cover-image"/>';

    expect((await parseEpubMarkup({ bodies, extraManifestItems })).cover).toBeNull();
  });
});
