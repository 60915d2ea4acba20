import type { Checkpoint } from '../checkpoint';
import type { ParsedParagraph } from '../parsed-document';
import { countWords } from '../text/word-count';
import type { ChunkSpan } from './chunk-content';
import type { ChunkRange } from './chunk-range';
import { createParagraphRows, type ParagraphRow } from './paragraph-row';
import { splitParagraph } from './split-paragraph';

export interface ChunkedParagraphs {
  /** A row's index is its ordinal. */
  rows: ParagraphRow[];
  spans: ChunkSpan[];
}

// Awaiting costs about as much as chunking a short paragraph, so checkpoints are spaced by text length.
const CHECKPOINT_INTERVAL_CHARACTERS = 20_000;

/** Assigns rows to chunks in order. Subheadings wait for the next row and enter a chunk together with it. */
class ChunkBuilder {
  private readonly rows: ParagraphRow[] = [];
  private readonly spans: ChunkSpan[] = [];
  private chunkWordCount = 0;
  private chunkHasSplitRow = false;
  private pendingWordCount = 0;

  constructor(private readonly range: ChunkRange) {}

  /** The number of words that must share a chunk with the next row. */
  getLeadingWordCount(): number {
    return this.pendingWordCount + (this.chunkWordCount < this.range.chunkMinWords ? this.chunkWordCount : 0);
  }

  addRow(row: ParagraphRow, isSplit: boolean): void {
    this.rows.push(row);
    this.pendingWordCount += row.wordCount;
    if (!row.isSubheading) this.assignPendingRows(isSplit);
  }

  finish(): ChunkedParagraphs {
    if (this.rows.at(-1)?.isSubheading) this.assignPendingRows(false);
    return { rows: this.rows, spans: this.spans };
  }

  private canAppendPendingRows(isSplit: boolean): boolean {
    if (this.chunkWordCount + this.pendingWordCount <= this.range.chunkMaxWords) return true;
    // The minimum beats the maximum, except in a chunk with part of a split paragraph.
    return this.chunkWordCount < this.range.chunkMinWords && !isSplit && !this.chunkHasSplitRow;
  }

  private assignPendingRows(isSplit: boolean): void {
    const span = this.spans.at(-1);
    const lastParagraphOrdinal = this.rows.length - 1;
    if (span && this.canAppendPendingRows(isSplit)) {
      span.lastParagraphOrdinal = lastParagraphOrdinal;
      this.chunkWordCount += this.pendingWordCount;
      this.chunkHasSplitRow ||= isSplit;
    } else {
      this.spans.push({
        firstParagraphOrdinal: span ? span.lastParagraphOrdinal + 1 : 0,
        lastParagraphOrdinal,
      });
      this.chunkWordCount = this.pendingWordCount;
      this.chunkHasSplitRow = isSplit;
    }
    this.pendingWordCount = 0;
  }
}

/** Turns the paragraphs of one section into rows and chunks. */
export async function chunkParagraphs(
  paragraphs: readonly ParsedParagraph[],
  range: ChunkRange,
  pageLabels: readonly string[],
  checkpoint: Checkpoint,
): Promise<ChunkedParagraphs> {
  const builder = new ChunkBuilder(range);
  let characterCount = 0;
  for (const paragraph of paragraphs) {
    const { text } = paragraph;
    const wordCount = countWords(text);
    const parts =
      wordCount > range.chunkMaxWords
        ? splitParagraph(text, Math.max(range.chunkMaxWords - builder.getLeadingWordCount(), 1))
        : [{ start: 0, end: text.length, wordCount }];
    for (const row of createParagraphRows(paragraph, parts, pageLabels))
      builder.addRow(row, parts.length > 1);

    characterCount += text.length;
    if (characterCount >= CHECKPOINT_INTERVAL_CHARACTERS) {
      characterCount = 0;
      await checkpoint();
    }
  }
  return builder.finish();
}
