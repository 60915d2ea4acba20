import type { TextPosition } from '../parsed-document';
import type { NavigationEntry } from './navigation';
import { findTargetPosition, type SpineContent } from './spine-content';

// "[12]", "{vii}" and "Page 12" all stand for the bare label.
const LABEL_DECORATION = /^[[({]?(?:(?:page|pg\.?|p\.)\s*)?|[\])}]$/gi;

export interface PageList {
  pageLabels: string[];
  /** Empty for a block before the first page. */
  positionsByBlockIndex: TextPosition[][];
}

/** Maps each block to the printed pages that it lies on. */
export function locatePages(content: SpineContent, entries: NavigationEntry[]): PageList {
  const pageStarts = entries
    .flatMap((entry) => {
      const position = findTargetPosition(content, entry);
      const label = entry.label.replace(LABEL_DECORATION, '');
      return position && label !== '' ? [{ ...position, label }] : [];
    })
    .sort((first, second) => first.blockIndex - second.blockIndex || first.textOffset - second.textOffset);

  let page = 0;
  const positionsByBlockIndex = content.blocks.map((_block, blockIndex) => {
    const positions: TextPosition[] = page === 0 ? [] : [{ textOffset: 0, page, box: null }];
    while (pageStarts[page]?.blockIndex === blockIndex) {
      const { textOffset } = pageStarts[page++];
      // The previous page has none of this block's text.
      if (positions.at(-1)?.textOffset === textOffset) positions.pop();
      positions.push({ textOffset: positions.length === 0 ? 0 : textOffset, page, box: null });
    }
    return positions;
  });
  return { pageLabels: pageStarts.map((start) => start.label), positionsByBlockIndex };
}
