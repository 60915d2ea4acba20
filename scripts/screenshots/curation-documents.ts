import { createEpub, type ChapterFixture } from '../../test/fixtures/epub-fixture';
import { createPdf } from '../../test/fixtures/pdf-fixture';
import type { InputFile } from '../browser/app-driver';
import { createDemoParagraphs } from './demo-prose';
import { addTitlePage } from './pdf-title-page';

function createChapter(heading: string, children: ChapterFixture[] = []): ChapterFixture {
  return {
    heading,
    paragraphs: createDemoParagraphs(heading.length, [2, 1, 3, 6, 5, 4, 6, 5, 3, 6, 5, 4]),
    children,
  };
}

/** An EPUB with four levels of sections, a copyright page and an index. */
export const HANDBOOK_EPUB: InputFile = {
  name: 'estuary-handbook.epub',
  bytes: createEpub({
    title: 'The Estuary Handbook',
    authors: 'Estuary Field Club',
    year: 2021,
    publisher: 'Saltings Press',
    chapters: [
      { heading: 'Copyright', paragraphs: ['Copyright © 2021 Estuary Field Club. All rights reserved.'] },
      createChapter('Introduction'),
      createChapter('The Struggle for Ground', [
        createChapter('Rates of increase', [
          createChapter('Seedlings', [
            createChapter('The first summer on the upper marsh, and what ends it'),
          ]),
        ]),
        createChapter('Checks to increase'),
      ]),
      {
        heading: 'The Seasons',
        paragraphs: [],
        children: [createChapter('Spring'), createChapter('Winter flocks')],
      },
      createChapter('Keeping a Notebook'),
      {
        heading: 'Index',
        paragraphs: ['Avocet, 12, 40', 'Curlew, 7, 33', 'Glasswort, 4', 'Redshank, 18, 21'],
      },
    ],
  }),
};

/** A 25-page PDF with headings but no outline, and three pages without text. */
export async function createReportPdf(): Promise<InputFile> {
  const headings = ['Summary', 'The Sites', 'Counts', 'Conclusions'];
  const blankPages = [8, 9, 20];
  const pages = Array.from({ length: 24 }, (_, index) =>
    blankPages.includes(index + 1)
      ? []
      : [
          ...(index % 6 === 0 ? [{ heading: headings[index / 6] }] : []),
          ...createDemoParagraphs(index, [4, 3, 5]),
        ],
  );
  const bytes = await createPdf({ title: 'The Winter Count', author: 'Coastal Survey Group', pages });
  return { name: 'winter-count.pdf', bytes: await addTitlePage(bytes) };
}

export const ARABIC_EPUB: InputFile = {
  name: 'arabic.epub',
  bytes: createEpub({
    title: 'طيور الساحل',
    chapters: [
      {
        heading: 'هجرة الشتاء',
        paragraphs: [
          'تصل الطيور إلى الساحل في أول الخريف، وتبقى قرب الماء حتى نهاية الشتاء. نعدّها كل أسبوع من المكان نفسه.',
          'يحدد الغذاء عددها أكثر مما يحدده الطقس. وعندما ينحسر المد تنتشر على الطين بحثًا عن الديدان.',
          'نكتب الملاحظات في مكانها، لأن الذاكرة ترتب ما تحفظه.',
        ],
      },
    ],
  }),
};
