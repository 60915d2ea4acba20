import { AppError } from '../src/domain/errors/app-error';
import { EngineHandler } from './engine-handler';
import { loadPdfium, openPdfiumDocument } from './pdfium/pdfium-document';

jest.mock('./pdfium/pdfium-document', () => ({
  loadPdfium: jest.fn(async () => ({})),
  openPdfiumDocument: jest.fn(),
}));

const BYTES = new Uint8Array();

/** Opens a document whose `method` throws `error`. */
async function openFailingDocument(method: 'readPage' | 'close', error: Error): Promise<EngineHandler> {
  jest.mocked(loadPdfium).mockClear();
  const throwError = () => {
    throw error;
  };
  (openPdfiumDocument as jest.Mock).mockReturnValue({ close() {}, [method]: throwError });
  const handler = new EngineHandler(BYTES, () => '');
  await handler.openDocument(BYTES);
  return handler;
}

describe('EngineHandler', () => {
  it('reports a trap as a damaged PDF', async () => {
    const handler = await openFailingDocument('readPage', new WebAssembly.RuntimeError('unreachable'));

    expect(() => handler.readPages(1, 1)).toThrow(expect.objectContaining({ code: 'pdf-damaged' }));
  });

  it.each([
    ['a trap', new WebAssembly.RuntimeError('unreachable'), 2],
    ['an expected error', new AppError('pdf-damaged', 'FPDF_LoadPage failed'), 1],
  ])('loads PDFium again only if it must, after %s', async (_name, error, expectedLoadCount) => {
    const handler = await openFailingDocument('readPage', error);
    expect(() => handler.readPages(1, 1)).toThrow(AppError);

    await handler.openDocument(BYTES);

    expect(loadPdfium).toHaveBeenCalledTimes(expectedLoadCount);
  });

  it('loads PDFium again after a trap while closing', async () => {
    const handler = await openFailingDocument('close', new WebAssembly.RuntimeError('unreachable'));

    await handler.openDocument(BYTES);

    expect(loadPdfium).toHaveBeenCalledTimes(2);
  });
});
