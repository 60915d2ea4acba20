import { getSource } from '../../db/queries/records';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { openOriginalFile } from '../sources/read-original-file';

// Sharp at twice the width of a phone screen, in about 11 MB of decoded pixels.
const PAGE_PIXEL_WIDTH = 1400;

export interface RenderedPage {
  /** 1-based physical page. */
  page: number;
  /** The printed page number. */
  label: string;
  /** A data URI, so that no image of the page is left in a file. */
  imageUri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

/** Renders pages of a PDF source in one engine call, because each call transfers the whole file. */
export async function renderSourcePages(
  { database, fileStore, pdfEngine }: AppContext,
  { sourceId, pages }: { sourceId: string; pages: readonly number[] },
  { signal }: JobOptions = {},
): Promise<RenderedPage[]> {
  const file = await openOriginalFile(fileStore, getSource(database, sourceId));
  return pdfEngine.withDocument(file, createCheckpoint(signal), async (document) => {
    const renderedPages: RenderedPage[] = [];
    for (const page of pages) {
      const { jpegBase64, width, height } = await document.renderPage(page, PAGE_PIXEL_WIDTH);
      renderedPages.push({
        page,
        label: document.info.pageLabels[page - 1] || String(page),
        imageUri: `data:image/jpeg;base64,${jpegBase64}`,
        aspectRatio: width / height,
      });
    }
    return renderedPages;
  });
}
