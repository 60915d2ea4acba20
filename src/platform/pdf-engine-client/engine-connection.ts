import type { Checkpoint } from '../../domain/checkpoint';
import type { PdfDocumentInfo, PdfPage } from '../../domain/pdf/pdf-content';
import type { StoredFile } from '../file-store';
import type { PageImage } from '../pdf-engine';

/**
 * Reaches the PDFium handler, which holds one open document. A call rejects with `pdf-engine-crashed` if the
 * handler's process has exited; `openDocument` starts a new one.
 */
export interface EngineConnection {
  openDocument(file: StoredFile, checkpoint: Checkpoint): Promise<PdfDocumentInfo>;
  readPages(firstPage: number, pageCount: number): Promise<PdfPage[]>;
  renderPage(page: number, pixelWidth: number): Promise<PageImage>;
  /** Also frees a partly transferred file. Never rejects. */
  closeDocument(): Promise<void>;
}
