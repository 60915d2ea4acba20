import { AppError } from '../../src/domain/errors/app-error';
import { parsePdf } from '../../src/domain/pdf/parse-pdf';
import type { PdfContent } from '../../src/domain/pdf/pdf-content';
import { getPdfMetadata, hasSelectableText } from '../../src/domain/pdf/pdf-metadata';
import type { PdfEngine } from '../../src/platform/pdf-engine';
import { createCheckpoint } from '../../src/use-cases/jobs/job';
import { createStoredFile } from '../../test/fakes/memory-file-store';
import { checkDocument } from './check-document';
import type { Random } from './random';

const THUMBNAIL_PIXEL_WIDTH = 16;

/** Makes the engine calls of an import. The result passes through JSON, as it does from the WebView. */
export function readPdfContent(engine: PdfEngine, bytes: Uint8Array): Promise<PdfContent> {
  return engine.withDocument(createStoredFile(bytes), createCheckpoint(), async (document) => {
    const content = { info: document.info, pages: await document.readPages(1, document.info.pageCount) };
    if (hasSelectableText(content)) await document.renderPage(1, THUMBNAIL_PIXEL_WIDTH);
    return JSON.parse(JSON.stringify(content));
  });
}

/** Runs layout analysis with random extraction settings. */
export async function checkPdfContent(content: PdfContent, random: Random): Promise<void> {
  if (!hasSelectableText(content)) throw new AppError('pdf-no-text', 'content has no letter or digit');
  const pickBoolean = (): boolean => random.pickItem([true, false]);
  const settings = {
    pageStart: random.pickItem([null, null, 1 + random.pickInteger(content.pages.length)]),
    pageEnd: null,
    stripHeaders: pickBoolean(),
    stripPageNumbers: pickBoolean(),
    useDetectedHeadings: pickBoolean(),
  };
  await checkDocument(await parsePdf(content, settings, createCheckpoint()), getPdfMetadata(content));
}
