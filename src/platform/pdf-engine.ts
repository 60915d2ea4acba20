import type { Checkpoint } from '../domain/checkpoint';
import type { PdfDocumentInfo, PdfPage } from '../domain/pdf/pdf-content';
import type { StoredFile } from './file-store';

export interface PageImage {
  jpegBase64: string;
  width: number;
  height: number;
}

/** Pages are 1-based. */
export interface PdfDocument {
  readonly info: PdfDocumentInfo;
  readPages(firstPage: number, pageCount: number): Promise<PdfPage[]>;
  renderPage(page: number, pixelWidth: number): Promise<PageImage>;
}

export interface PdfEngine {
  /**
   * Opens `file`, runs `task` and closes the file. Calls are queued, so one PDF is in memory at a time.
   * Rejects with the `pdf-*` error codes.
   */
  withDocument<Result>(
    file: StoredFile,
    checkpoint: Checkpoint,
    task: (document: PdfDocument) => Promise<Result>,
  ): Promise<Result>;
}
