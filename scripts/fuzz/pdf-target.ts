import { createSmallPdf } from '../../test/robustness/documents';
import { createNodePdfEngine } from '../node-adapters/node-pdf-engine';
import type { FuzzTarget } from './fuzz-target';
import { mutateBytes } from './mutate-bytes';
import { mutateTokens, type TokenGrammar } from './mutate-tokens';
import { checkPdfContent, readPdfContent } from './pdf-content';
import { PDF_OBJECTS, serializePdf } from './pdf-source';
import type { Random } from './random';

const PDF_GRAMMAR: TokenGrammar = {
  token: /\d+ 0 R |\([^()]*\) ?|[^ \n]+ ?|[^]/g,
  dictionary: [
    ...PDF_OBJECTS.map((_object, index) => `${index + 1} 0 R`),
    ...['0', '-1', '90', '270', '0.00001', '65536', '2147483647', '-2147483648', `${'9'.repeat(38)}.0`],
    ...[
      '()',
      '(\\000)',
      '(\\055)',
      '<0000>',
      '<D800>',
      '<FEFFD800>',
      '<FEFF0000>',
      '<05D0>',
      '<5C71>',
      '<0301>',
      '<FFFD>',
    ],
    ...[
      'null',
      '[',
      ']',
      '<<',
      '>>',
      'BT',
      'ET',
      'q',
      'Q',
      '/X1 Do',
      '/Next 9 0 R',
      '/UserUnit 1000',
      '/Type3',
      '/Identity-V',
    ],
    ...['0 1 -1 0 300 300 Tm', '-1 0 0 -1 300 300 Tm', '0 0 0 0 0 0 cm', `${'9'.repeat(30)}.0 0 0 1 0 0 cm`],
  ].map((token) => `${token} `),
};

function mutateObject(random: Random): Uint8Array {
  const objects = [...PDF_OBJECTS];
  const index = random.pickInteger(objects.length);
  objects[index] = mutateTokens(objects[index], PDF_GRAMMAR, random);
  return serializePdf(objects);
}

/** Runs PDFium, our bindings and layout analysis. A quarter of the cases change bytes, and the others an object. */
export async function createPdfTarget(): Promise<FuzzTarget> {
  const engine = createNodePdfEngine();
  const pdfs = [await createSmallPdf('marker'), serializePdf(PDF_OBJECTS)];
  return async (random) => {
    const bytes =
      random.pickInteger(4) === 0 ? mutateBytes(random.pickItem(pdfs), random) : mutateObject(random);
    await checkPdfContent(await readPdfContent(engine, bytes), random);
  };
}
