import { AppError } from '../../src/domain/errors/app-error';
import type { StoredFile } from '../../src/platform/file-store';
import type { PdfDocument, PdfEngine } from '../../src/platform/pdf-engine';
import { getErrorCode, type ContractCase } from './contract';

export type PdfFixtureName = 'book' | 'padded' | 'protected' | 'damaged';

export interface PdfEngineSubject {
  engine: PdfEngine;
  openFixture(name: PdfFixtureName): StoredFile;
}

export const HOSTILE_TITLE = `</script>"'\\ \`\${1}\` 知識`;

export function withFixture<Result>(
  { engine, openFixture }: PdfEngineSubject,
  name: PdfFixtureName,
  task: (pdf: PdfDocument) => Promise<Result>,
): Promise<Result> {
  return engine.withDocument(openFixture(name), async () => {}, task);
}

export async function readPageTexts(
  pdf: PdfDocument,
  firstPage: number,
  pageCount: number,
): Promise<string[]> {
  return (await pdf.readPages(firstPage, pageCount)).map((page) => page.lines[0][0]);
}

export const PDF_ENGINE_CONTRACT: ContractCase<PdfEngineSubject>[] = [
  {
    name: 'returns the page count and the exact title',
    run: (subject) => withFixture(subject, 'book', async ({ info }) => [info.pageCount, info.metadata.title]),
    expected: [20, HOSTILE_TITLE],
  },
  {
    name: 'reads pages in order across batches, up to the last page',
    run: (subject) => withFixture(subject, 'book', (pdf) => readPageTexts(pdf, 11, 100)),
    expected: [11, 12, 13, 14, 15, 16, 17, 18, 19, 20].map((page) => `Page ${page}`),
  },
  {
    name: 'reads a file of several transfer ranges',
    run: (subject) => withFixture(subject, 'padded', (pdf) => readPageTexts(pdf, 20, 1)),
    expected: ['Page 20'],
  },
  {
    name: 'renders a page as a JPEG of the requested width',
    async run(subject) {
      const { jpegBase64, width, height } = await withFixture(subject, 'book', (pdf) =>
        pdf.renderPage(2, 306),
      );
      return [jpegBase64.slice(0, 4), width, height];
    },
    expected: ['/9j/', 306, 396],
  },
  {
    name: 'rejects a password-protected file',
    run: (subject) => getErrorCode(() => withFixture(subject, 'protected', async () => {})),
    expected: 'pdf-password-protected',
  },
  {
    name: 'reads the next file after rejecting a damaged one',
    run: async (subject) => [
      await getErrorCode(() => withFixture(subject, 'damaged', async () => {})),
      await withFixture(subject, 'book', (pdf) => readPageTexts(pdf, 1, 1)),
    ],
    expected: ['pdf-damaged', ['Page 1']],
  },
  {
    name: 'runs concurrent calls one after another',
    async run(subject) {
      const events: string[] = [];
      const recordTask = (name: string) =>
        withFixture(subject, 'book', async (pdf) => {
          events.push(`start ${name}`);
          await pdf.readPages(1, 1);
          events.push(`end ${name}`);
        });
      await Promise.all([recordTask('first'), recordTask('second')]);
      return events;
    },
    expected: ['start first', 'end first', 'start second', 'end second'],
  },
  {
    name: 'stops reading when the checkpoint rejects',
    run({ engine, openFixture }) {
      let isCancelled = false;
      const checkpoint = async () => {
        if (isCancelled) throw new AppError('cancelled', 'The test cancelled the job');
      };
      return getErrorCode(() =>
        engine.withDocument(openFixture('book'), checkpoint, (pdf) => {
          isCancelled = true;
          return pdf.readPages(1, 20);
        }),
      );
    },
    expected: 'cancelled',
  },
];
