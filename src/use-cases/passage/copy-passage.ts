import type { CitedChunk } from '../../db/queries/passages';
import type { AppContext } from '../app-context';

/** Copies the chunk's text to the clipboard, followed by its citation label and locator. */
export function copyPassage({ clipboard }: AppContext, { text, source, locator }: CitedChunk): Promise<void> {
  return clipboard.copyText(`${text}\n\n— ${source.citationLabel}, ${locator}`);
}
