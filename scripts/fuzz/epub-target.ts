import { strFromU8, unzipSync } from 'fflate';
import { createMemoryByteSource } from '../../src/domain/byte-source';
import { parseEpub } from '../../src/domain/epub/parse-epub';
import { createCheckpoint } from '../../src/use-cases/jobs/job';
import { createEpubFromMarkup, createZip } from '../../test/fixtures/epub-fixture';
import { createProse } from '../../test/fixtures/text-fixture';
import { createSmallEpub } from '../../test/robustness/documents';
import { checkDocument } from './check-document';
import { EDGE_NUMBERS, EDGE_TEXTS } from './edge-values';
import type { FuzzTarget } from './fuzz-target';
import { mutateBytes } from './mutate-bytes';
import { mutateTokens, type TokenGrammar } from './mutate-tokens';
import type { Random } from './random';

const TAG_NAMES =
  'p div br h1 ol li table tr td pre sup rt a nav svg math script body navPoint item spine'.split(' ');

const MARKUP_GRAMMAR: TokenGrammar = {
  token: /<[^<>"]*>|"[^"<>]*"|[^<>"]+|[^]/g,
  dictionary: [
    ...TAG_NAMES.flatMap((name) => [`<${name}>`, `</${name}>`]),
    ...EDGE_TEXTS,
    ...[...EDGE_TEXTS, ...EDGE_NUMBERS, '#', '%E0%A4%A', '%00', 'nav.xhtml', 'content.opf'].map(
      (value) => `"${value}"`,
    ),
    ...[
      '<!--',
      '<![CDATA[',
      '<?xml',
      '&#0;',
      '&#xD800;',
      '&#x110000;',
      '&a;',
      '<!DOCTYPE a [<!ENTITY a "&a;&a;">]>',
    ],
  ],
};

const MARKUP_BODIES = {
  'one.xhtml': `<section id="a"><h1>Chapter I.<br/>Tides</h1><p>${createProse(40)}<a epub:type="noteref" href="#n">1</a></p>
    <span epub:type="pagebreak" id="p1" title="1"/><ol start="3" type="i"><li value="4">One<ul><li>Two</li></ul></li></ol>
    <table><tr><td colspan="2">A</td><td>B</td></tr></table><pre>if a:\n  b()</pre><h2 id="b">Notes</h2>
    <aside epub:type="footnote" id="n"><p>A note<sup>2</sup>.</p></aside></section>`,
  'two.xhtml': `<div class="poem"><p>One,<br/>Two</p></div><p id="p2"><ruby>山路<rt>やまみち</rt></ruby>を登る。</p>`,
};

const NAV = `<nav epub:type="toc"><ol><li><a href="one.xhtml#a">Tides</a><ol><li><a href="one.xhtml#b">Notes</a></li></ol></li>
  <li><a href="two.xhtml">Verse</a></li></ol></nav>
  <nav epub:type="page-list"><ol><li><a href="one.xhtml#p1">1</a></li><li><a href="two.xhtml#p2">2</a></li></ol></nav>`;

const NCX = `<navMap><navPoint><navLabel><text>Tides</text></navLabel><content src="one.xhtml"/>
  <navPoint><navLabel><text>Notes</text></navLabel><content src="one.xhtml#b"/></navPoint></navPoint></navMap>
  <pageList><pageTarget><navLabel><text>1</text></navLabel><content src="one.xhtml#p1"/></pageTarget></pageList>`;

const ENCRYPTION = `<encryption><EncryptedData><EncryptionMethod Algorithm="http://www.idpf.org/2008/embedding"/>
  <CipherData><CipherReference URI="OEBPS/font.otf"/></CipherData></EncryptedData></encryption>`;

function mutateEntry(epub: Uint8Array, random: Random): Uint8Array {
  const entries = unzipSync(epub);
  const name = random.pickItem(Object.keys(entries));
  const editTokens = (): string => mutateTokens(strFromU8(entries[name]), MARKUP_GRAMMAR, random);
  const content = random.pickItem([
    ...Array.from({ length: 7 }, () => editTokens),
    () => mutateBytes(entries[name], random),
    () => random.pickItem([null, ...Object.values(entries)]),
  ])();
  return createZip({ ...entries, [name]: content });
}

/** A quarter of the cases damage the archive. The others change an entry of a valid archive. */
export async function createEpubTarget(): Promise<FuzzTarget> {
  const epubs = [
    createSmallEpub('marker'),
    createEpubFromMarkup({ bodies: MARKUP_BODIES, nav: NAV }),
    createEpubFromMarkup({
      bodies: MARKUP_BODIES,
      ncx: NCX,
      entries: { 'META-INF/encryption.xml': ENCRYPTION },
    }),
  ];
  return async (random) => {
    const mutate = random.pickItem([mutateBytes, mutateEntry, mutateEntry, mutateEntry]);
    const source = createMemoryByteSource(mutate(random.pickItem(epubs), random));
    const { document, metadata } = await parseEpub(source, createCheckpoint());
    await checkDocument(document, metadata);
  };
}
