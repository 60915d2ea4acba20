import { produce, type Draft } from 'immer';
import type { PdfContent, QuarterTurns } from '../../src/domain/pdf/pdf-content';
import { createPdf } from '../../test/fixtures/pdf-fixture';
import { createProse } from '../../test/fixtures/text-fixture';
import { createNodePdfEngine } from '../node-adapters/node-pdf-engine';
import { EDGE_NUMBERS, EDGE_TEXTS } from './edge-values';
import type { FuzzTarget } from './fuzz-target';
import { checkPdfContent, readPdfContent } from './pdf-content';
import { PDF_OBJECTS, serializePdf } from './pdf-source';
import type { Random } from './random';

const QUARTER_TURNS: QuarterTurns[] = [0, 1, 2, 3];
// The indexes of left, right, baseline, fontSize and firstWordWidth in a PdfLine.
const LENGTH_INDEXES = [1, 2, 3, 4, 5] as const;

/** Keeps the types of `PdfContent`, because only our own engine produces it, but not plausible values. */
function mutateContent({ info, pages }: Draft<PdfContent>, random: Random): void {
  const page = random.pickItem(pages);
  const lineIndex = random.pickInteger(page.lines.length);
  const lines = random.pickItem([
    page.lines,
    page.lines.slice(lineIndex, lineIndex + 1),
    page.lines.slice(lineIndex),
  ]);
  const text = random.pickItem(EDGE_TEXTS);
  const number = random.pickItem([
    random.pickItem(EDGE_NUMBERS),
    random.pickInteger(800),
    random.pickInteger(30),
  ]);
  const lengthIndex = random.pickItem(LENGTH_INDEXES);
  const direction = random.pickItem(QUARTER_TURNS);

  random.pickItem([
    () => lines.forEach((line) => (line[0] = text)),
    () => lines.forEach((line) => (line[0] = random.pickItem([line[0] + text, text + line[0]]))),
    () => lines.forEach((line) => (line[lengthIndex] = number)),
    () => lines.forEach((line) => (line[lengthIndex] += number)),
    () => lines.forEach((line) => (line[6] = random.pickInteger(4))),
    () => lines.forEach((line) => (line[7] = direction)),
    () => page.lines.splice(lineIndex, lines.length),
    () => page.lines.reverse(),
    () => random.pickItem(pages).lines.push(...lines),
    () => (page.bounds[random.pickInteger(4)] = number),
    () => (page.rotation = direction),
    () => (info.pageLabels[random.pickInteger(pages.length)] = text),
    () => (info.metadata = { title: text, author: random.pickItem(EDGE_TEXTS) }),
    () => info.outline.splice(random.pickInteger(info.outline.length)),
    () =>
      info.outline.splice(random.pickInteger(info.outline.length + 1), 0, {
        title: random.pickItem([text, lines.at(0)?.[0] ?? '']),
        depth: random.pickInteger(3),
        page: random.pickItem([null, 1 + random.pickInteger(pages.length)]),
        x: random.pickItem([null, number]),
        y: random.pickItem([null, number]),
      }),
  ])();
}

/** Runs layout analysis on positioned lines that PDFium would rarely produce from a mutated file. */
export async function createPdfLayoutTarget(): Promise<FuzzTarget> {
  const engine = createNodePdfEngine();
  const book = await createPdf({
    pages: [1, 2, 3].map((page) => [
      { heading: `Chapter ${page}` },
      createProse(45, page),
      createProse(25, -page),
    ]),
    runningHeader: 'Harbor Log',
    hasPageNumbers: true,
  });
  const contents = [
    await readPdfContent(engine, book),
    await readPdfContent(engine, serializePdf(PDF_OBJECTS)),
  ];
  return (random) =>
    checkPdfContent(
      random.repeatMutation(random.pickItem(contents), (content) =>
        produce(content, (draft) => mutateContent(draft, random)),
      ),
      random,
    );
}
