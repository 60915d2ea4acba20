import { AppError } from '../src/domain/errors/app-error';
import type { PdfDocumentInfo, PdfPage } from '../src/domain/pdf/pdf-content';
import type { PageImage } from '../src/platform/pdf-engine';
import { loadPdfium, openPdfiumDocument } from './pdfium/pdfium-document';

type Pdfium = Awaited<ReturnType<typeof loadPdfium>>;
type PdfiumDocument = ReturnType<typeof openPdfiumDocument>;

/** Returns the bitmap as a base64 JPEG; `quality` is between 0 and 1. */
export type JpegEncoder = (bitmap: ReturnType<PdfiumDocument['renderPage']>, quality: number) => string;

const JPEG_QUALITY = 0.85;

/** Holds PDFium and one open document. It runs in the WebView, and in process under Node. */
export class EngineHandler {
  private pdfium: Pdfium | null = null;
  private document: PdfiumDocument | null = null;

  constructor(
    private readonly wasmBinary: Uint8Array,
    private readonly encodeJpeg: JpegEncoder,
  ) {}

  async openDocument(bytes: Uint8Array): Promise<PdfDocumentInfo> {
    this.closeDocument();
    const pdfium = (this.pdfium ??= await loadPdfium(this.wasmBinary));
    this.document = this.callPdfium(() => openPdfiumDocument(pdfium, bytes));
    return this.document.info;
  }

  readPages(firstPage: number, pageCount: number): PdfPage[] {
    const document = this.getOpenDocument();
    return this.callPdfium(() =>
      Array.from({ length: pageCount }, (_, index) => document.readPage(firstPage + index)),
    );
  }

  renderPage(page: number, pixelWidth: number): PageImage {
    const document = this.getOpenDocument();
    const bitmap = this.callPdfium(() => document.renderPage(page, pixelWidth));
    return { jpegBase64: this.encodeJpeg(bitmap, JPEG_QUALITY), width: bitmap.width, height: bitmap.height };
  }

  closeDocument(): void {
    try {
      this.document?.close();
    } catch {
      // PDFium trapped after the document's results were complete; dropping the instance frees it.
      this.pdfium = null;
    }
    this.document = null;
  }

  private getOpenDocument(): PdfiumDocument {
    if (!this.document) throw new AppError('pdf-damaged', 'No document is open, or PDFium has trapped on it');
    return this.document;
  }

  /** A WebAssembly trap leaves PDFium's heap inconsistent, so the next document gets a new instance. */
  private callPdfium<Result>(call: () => Result): Result {
    try {
      return call();
    } catch (error) {
      if (error instanceof AppError) throw error;
      this.pdfium = null;
      this.document = null;
      throw new AppError('pdf-damaged', `PDFium failed with ${String(error)}`, { cause: error });
    }
  }
}
