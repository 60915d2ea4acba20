import type { ErrorCode } from '../../domain/errors/error-messages';
import type { PdfDocumentInfo, PdfPage } from '../../domain/pdf/pdf-content';
import type { PageImage } from '../pdf-engine';

/**
 * The methods of the engine page. Binary data travels through one transfer buffer: `beginTransfer` allocates it,
 * `writeRange` fills it, and `loadPdfium` or `openDocument` takes it.
 */
export interface EngineMethods {
  beginTransfer(byteCount: number): void;
  writeRange(offset: number, base64: string): void;
  loadPdfium(): void;
  openDocument(): Promise<PdfDocumentInfo>;
  readPages(firstPage: number, pageCount: number): PdfPage[];
  renderPage(page: number, pixelWidth: number): PageImage;
  closeDocument(): void;
}

export interface EngineRequest {
  id: number;
  method: keyof EngineMethods;
  parameters: unknown[];
}

/** The page posts one response, as JSON, for each request. */
export interface EngineResponse {
  id: number;
  result?: unknown;
  error?: { code: ErrorCode; message: string };
}

/** The page posts a response with this id once it can take requests. */
export const STARTUP_REQUEST_ID = 0;

/** The global function of the page that takes an `EngineRequest`. */
export const REQUEST_FUNCTION_NAME = 'handleEngineRequest';
