import type { Checkpoint } from '../checkpoint';

/** How many blocks or paragraphs a stage handles between checkpoints: about a page of them. */
export const CHECKPOINT_INTERVAL = 16;

/** `Array.prototype.map` over the pages of a document, with a checkpoint before each. */
export async function mapPages<Page, Result>(
  pages: readonly Page[],
  checkpoint: Checkpoint,
  convert: (page: Page, pageIndex: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let pageIndex = 0; pageIndex < pages.length; pageIndex++) {
    await checkpoint();
    results.push(convert(pages[pageIndex], pageIndex));
  }
  return results;
}
