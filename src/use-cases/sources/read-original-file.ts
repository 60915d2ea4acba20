import type { Source } from '../../db/schema/sources';
import { decodeBase64 } from '../../domain/base64';
import type { Checkpoint } from '../../domain/checkpoint';
import { parseEpub } from '../../domain/epub/parse-epub';
import { AppError } from '../../domain/errors/app-error';
import type { SourceContent } from '../../domain/import/source-content';
import type { CoverImage, DocumentMetadata } from '../../domain/parsed-document';
import type { PdfPage } from '../../domain/pdf/pdf-content';
import { getPdfMetadata, hasSelectableText } from '../../domain/pdf/pdf-metadata';
import type { FileStore, StoredFile } from '../../platform/file-store';
import type { PdfDocument } from '../../platform/pdf-engine';
import type { AppContext } from '../app-context';
import type { Progress } from '../jobs/job';

// Progress is reported after each request.
const PAGES_PER_REQUEST = 8;
// The largest cover on screen is 72 points wide, at three pixels a point.
const COVER_PIXEL_WIDTH = 216;

export interface DocumentReading {
  content: SourceContent;
  metadata: DocumentMetadata;
  cover: CoverImage | null;
}

export async function openOriginalFile(fileStore: FileStore, { filePath }: Source): Promise<StoredFile> {
  const file = await fileStore.openFile(filePath);
  if (file === null) throw new AppError('file-missing', `No file exists at "${filePath}"`);
  return file;
}

/** Parses the stored copy of the source's file. Progress counts a PDF's pages or an EPUB's bytes of markup. */
export async function readOriginalFile(
  { fileStore, pdfEngine }: AppContext,
  source: Source,
  checkpoint: Checkpoint,
  onProgress?: (progress: Progress) => void,
): Promise<DocumentReading> {
  const file = await openOriginalFile(fileStore, source);
  if (source.kind === 'epub') return readEpub(file, checkpoint, onProgress);
  return pdfEngine.withDocument(file, checkpoint, (document) => readPdf(document, onProgress));
}

async function readEpub(
  file: StoredFile,
  checkpoint: Checkpoint,
  onProgress?: (progress: Progress) => void,
): Promise<DocumentReading> {
  const { document, metadata, cover } = await parseEpub(file, checkpoint, (completedCount, totalCount) =>
    onProgress?.({ completedCount, totalCount }),
  );
  return { content: { kind: 'epub', document }, metadata, cover };
}

async function readPdf(
  document: PdfDocument,
  onProgress?: (progress: Progress) => void,
): Promise<DocumentReading> {
  const { pageCount } = document.info;
  const pages: PdfPage[] = [];
  for (let firstPage = 1; firstPage <= pageCount; firstPage += PAGES_PER_REQUEST) {
    pages.push(...(await document.readPages(firstPage, PAGES_PER_REQUEST)));
    onProgress?.({ completedCount: pages.length, totalCount: pageCount });
  }
  const content = { info: document.info, pages };
  if (!hasSelectableText(content)) throw new AppError('pdf-no-text', `No text on ${pageCount} pages`);
  return {
    content: { kind: 'pdf', content },
    metadata: getPdfMetadata(content),
    cover: await renderCover(document),
  };
}

async function renderCover(document: PdfDocument): Promise<CoverImage | null> {
  try {
    const { jpegBase64 } = await document.renderPage(1, COVER_PIXEL_WIDTH);
    return { bytes: decodeBase64(jpegBase64), extension: 'jpg' };
  } catch {
    // The source then shows a generated cover.
    return null;
  }
}
