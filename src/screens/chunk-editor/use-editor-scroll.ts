import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';
import { findNextOutOfRange, type DraftChunk } from '../../domain/chunking/draft-chunks';
import type { EditorItem } from './use-chunk-draft';

interface EditorScroll {
  listRef: RefObject<FlashListRef<EditorItem> | null>;
  /** The first row of the chunk that the editor opened at or last jumped to. */
  focusedOrdinal: number | undefined;
  /** Scrolls to the row unless it is on the screen. */
  revealRow: (ordinal: number) => void;
  jumpToOutOfRange: () => void;
}

export function useEditorScroll(
  chunks: readonly DraftChunk[],
  initialOrdinal: number | undefined,
): EditorScroll {
  const listRef = useRef<FlashListRef<EditorItem>>(null);
  const [focusedOrdinal, setFocusedOrdinal] = useState(initialOrdinal);

  function getVisibleRange(): { startIndex: number; endIndex: number } {
    return listRef.current?.computeVisibleIndices() ?? { startIndex: 0, endIndex: 0 };
  }

  function isRowVisible(ordinal: number): boolean {
    const { startIndex, endIndex } = getVisibleRange();
    return ordinal >= startIndex && ordinal <= endIndex;
  }

  async function scrollToRow(ordinal: number): Promise<void> {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    await listRef.current?.scrollToIndex({ index: ordinal, animated: !isMotionReduced });
  }

  return {
    listRef,
    focusedOrdinal,
    revealRow: (ordinal) => {
      if (!isRowVisible(ordinal)) void scrollToRow(ordinal);
    },
    jumpToOutOfRange: () => {
      // The last chunks cannot scroll to the top, so a visible focused chunk takes priority over the position.
      const isFocusVisible = focusedOrdinal !== undefined && isRowVisible(focusedOrdinal);
      const chunk = findNextOutOfRange(
        chunks,
        isFocusVisible ? focusedOrdinal : getVisibleRange().startIndex - 1,
      );
      if (!chunk) return;
      setFocusedOrdinal(chunk.firstParagraphOrdinal);
      void scrollToRow(chunk.firstParagraphOrdinal);
    },
  };
}
