import type { AppDriver } from './app-driver';

/** Drops the PDF engine's responses after `batchCount` batches of pages, until the page is reloaded. */
export async function stallPdfEngine({ page }: AppDriver, batchCount: number): Promise<void> {
  await page.evaluate((allowedCount) => {
    let receivedCount = 0;
    function filterResponse(event: MessageEvent): void {
      if (!String(event.data).includes('"lines"')) return;
      if (++receivedCount > allowedCount) event.stopImmediatePropagation();
    }
    window.addEventListener('message', filterResponse, { capture: true });
  }, batchCount);
}
