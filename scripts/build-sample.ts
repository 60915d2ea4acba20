// Usage: npm run build:sample
// Builds the EPUB that "Try a sample" imports. The same Markdown always gives the same bytes.
import { readFileSync, writeFileSync } from 'node:fs';
import { createEpub, type ChapterFixture } from '../test/fixtures/epub-fixture';

const SOURCE_PATH = 'assets/sample/curating-guide.md';
const OUTPUT_PATH = 'assets/sample/curating-guide.epub';

/** Parses the sections whose headings have `level` number signs. Only headings and paragraphs are supported. */
function parseSections(markdown: string, level: number): ChapterFixture[] {
  const [, ...sectionTexts] = markdown.split(new RegExp(`^#{${level}} `, 'm'));
  return sectionTexts.map((sectionText) => {
    const [ownText] = sectionText.split(/^#/m);
    const [heading, ...paragraphs] = ownText.trim().split('\n\n');
    return { heading, paragraphs, children: parseSections(sectionText, level + 1) };
  });
}

const [book] = parseSections(readFileSync(SOURCE_PATH, 'utf8'), 1);
const epub = createEpub({
  title: book.heading,
  authors: 'Knowledge Base Builder',
  year: 2027,
  chapters: book.children ?? [],
});
writeFileSync(OUTPUT_PATH, epub);
console.log(`Wrote ${OUTPUT_PATH} (${epub.length} bytes)`);
