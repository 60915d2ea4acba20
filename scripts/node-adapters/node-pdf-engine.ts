import { readFileSync } from 'node:fs';
import jpeg from 'jpeg-js';
import { EngineHandler, type JpegEncoder } from '../../pdf-engine/engine-handler';
import type { PdfEngine } from '../../src/platform/pdf-engine';
import { createPdfEngine } from '../../src/platform/pdf-engine-client/create-pdf-engine';

const encodeJpeg: JpegEncoder = ({ rgba, width, height }, quality) =>
  jpeg.encode({ data: rgba, width, height }, quality * 100).data.toString('base64');

/** Runs PDFium on the calling thread, so a request has no timeout. */
export function createNodePdfEngine(): PdfEngine {
  let handler: EngineHandler | undefined;

  function getHandler(): EngineHandler {
    return (handler ??= new EngineHandler(
      readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
      encodeJpeg,
    ));
  }

  return createPdfEngine({
    openDocument: async (file) => getHandler().openDocument(await file.readRange(0, file.byteCount)),
    readPages: async (firstPage, pageCount) => getHandler().readPages(firstPage, pageCount),
    renderPage: async (page, pixelWidth) => getHandler().renderPage(page, pixelWidth),
    closeDocument: async () => handler?.closeDocument(),
  });
}
