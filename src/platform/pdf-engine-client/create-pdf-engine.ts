import { Mutex } from 'async-mutex';
import type { Checkpoint } from '../../domain/checkpoint';
import { hasErrorCode } from '../../domain/errors/app-error';
import type { PdfPage } from '../../domain/pdf/pdf-content';
import type { StoredFile } from '../file-store';
import type { PdfDocument, PdfEngine } from '../pdf-engine';
import type { EngineConnection } from './engine-connection';

// Keeps each response small enough to parse between frames, and bounds the work that a killed process loses.
const PAGE_BATCH_SIZE = 8;

async function openDocument(
  connection: EngineConnection,
  file: StoredFile,
  checkpoint: Checkpoint,
): Promise<PdfDocument> {
  let isOpen = false;
  let hasResumed = false;

  /** Repeats `request` once for each document if the system kills the engine's process. */
  async function runResumably<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      return await request();
    } catch (error) {
      if (hasResumed || !hasErrorCode(error, 'pdf-engine-crashed')) throw error;
      hasResumed = true;
      if (isOpen) await connection.openDocument(file, checkpoint);
      return request();
    }
  }

  const info = await runResumably(() => connection.openDocument(file, checkpoint));
  isOpen = true;
  return {
    info,
    async readPages(firstPage, pageCount) {
      const endPage = Math.min(firstPage + pageCount, info.pageCount + 1);
      const pages: PdfPage[] = [];
      for (let page = firstPage; page < endPage; page += PAGE_BATCH_SIZE) {
        await checkpoint();
        const batchSize = Math.min(PAGE_BATCH_SIZE, endPage - page);
        pages.push(...(await runResumably(() => connection.readPages(page, batchSize))));
      }
      return pages;
    },
    renderPage: (page, pixelWidth) => runResumably(() => connection.renderPage(page, pixelWidth)),
  };
}

export function createPdfEngine(connection: EngineConnection): PdfEngine {
  const mutex = new Mutex();
  return {
    withDocument: (file, checkpoint, task) =>
      mutex.runExclusive(async () => {
        await checkpoint();
        try {
          return await task(await openDocument(connection, file, checkpoint));
        } finally {
          await connection.closeDocument();
        }
      }),
  };
}
