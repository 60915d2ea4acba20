import { sumWordCounts } from '../text/word-count';
import { getChunkLocator, getSpanRows, type ContentRow, type CuratedSpan } from './chunk-content';
import { getChunkSize, type ChunkRange, type ChunkSize } from './chunk-range';

type ChunkStatus = 'pending' | 'embedded' | 'stale';

export interface StoredSection {
  rows: readonly ContentRow[];
  chunks: readonly (CuratedSpan & { status: ChunkStatus })[];
  sectionLocator: string;
  range: ChunkRange;
}

/** A chunk as it stands in the editor. */
export interface DraftChunk extends CuratedSpan {
  ordinal: number;
  locator: string;
  wordCount: number;
  size: ChunkSize;
  /** Null if the chunk's text differs from every stored chunk, so that saving makes it stale. */
  storedStatus: ChunkStatus | null;
  /** True if its text or its exclusion differs from what is stored. */
  isChanged: boolean;
}

export function getDraftChunks(section: StoredSection, spans: readonly CuratedSpan[]): DraftChunk[] {
  const storedChunksByStart = new Map(section.chunks.map((chunk) => [chunk.firstParagraphOrdinal, chunk]));
  return spans.map((span, ordinal) => {
    const rows = getSpanRows(section.rows, span);
    const wordCount = sumWordCounts(rows);
    const storedChunk = storedChunksByStart.get(span.firstParagraphOrdinal);
    const hasSameText = storedChunk?.lastParagraphOrdinal === span.lastParagraphOrdinal;
    return {
      ...span,
      ordinal,
      locator: getChunkLocator(rows, section.sectionLocator),
      wordCount,
      size: getChunkSize(wordCount, section.range),
      storedStatus: hasSameText ? storedChunk.status : null,
      isChanged: !hasSameText || storedChunk.excluded !== span.excluded,
    };
  });
}

/** The length of an excluded chunk does not matter. */
export function isOutOfRange(chunk: DraftChunk): boolean {
  return !chunk.excluded && chunk.size !== 'in-range';
}

/** Returns the first out-of-range chunk that starts after row `ordinal`, wrapping around to the section's start. */
export function findNextOutOfRange(chunks: readonly DraftChunk[], ordinal: number): DraftChunk | undefined {
  const candidates = chunks.filter(isOutOfRange);
  return candidates.find((chunk) => chunk.firstParagraphOrdinal > ordinal) ?? candidates[0];
}
