import { cleanLine, cleanText } from '../text/clean-text';

export interface BlockStyle {
  /** "heading" is an h1 to h6 element. "emphasized" is bold or has a title class, so it may be a heading. */
  prominence: 'heading' | 'emphasized' | 'plain';
  isCode: boolean;
  /** Equal for the sibling elements that are lines of one stanza; otherwise null. */
  stanzaId: number | null;
}

export interface TextBlock {
  text: string;
  prominence: BlockStyle['prominence'];
}

export interface BlockPosition {
  blockIndex: number;
  textOffset: number;
}

const CELL_SEPARATOR = ' | ';
// A longer line is prose: it is no line of verse, and after a sentence end a <br> closes its paragraph.
const MAX_VERSE_LINE_LENGTH = 120;
// A longer row is page layout rather than data, so its next cell starts a paragraph.
const MAX_ROW_LENGTH = 400;
// Longer preformatted text is divided at its next blank line, so that it can be chunked.
const MAX_CODE_BLOCK_LENGTH = 800;

const SENTENCE_END = /[.!?…。！？؟।]["'’”»」』)]*$/;
const NOTE_LABEL = /^\[\w{1,4}\]$/;
const TYPED_LIST_MARKER = /^(?:[•◦▪–—*-]\s|\(?\w{1,3}[.)]\s|\d+\.\d|\[\w+\])/;
// https://www.w3.org/TR/css-text-3/#line-break-transform: these scripts have no space where the source wraps.
const WRAPPED_CJK =
  /([\u3001-\u30ff\u3400-\u9fff\uff01-\uff60])[ \t\r]*\n\s*(?=[\u3001-\u30ff\u3400-\u9fff\uff01-\uff60])/g;

/**
 * Joins runs of text into blocks. Separators and anchors wait for the next text, so that empty elements and
 * surplus whitespace leave nothing behind.
 */
export class BlockBuilder {
  readonly blocks: TextBlock[] = [];
  private separator = '';
  private isBlockEnded = true;
  private isAtCellStart = false;
  private listMarker = '';
  private lastRun = '';
  private lineLength = 0;
  private stanzaId: number | null = null;
  private pendingPositions: BlockPosition[] = [];
  private pendingNotes: string[] = [];

  /** Returns the position of the next text. It is final once that text is added or `finishFile` is called. */
  markPosition(): BlockPosition {
    const position = { blockIndex: 0, textOffset: 0 };
    this.pendingPositions.push(position);
    return position;
  }

  addText(rawText: string, style: BlockStyle): void {
    if (style.isCode) {
      this.addCode(rawText, style);
      return;
    }
    if (this.separator === '' && /^\s/.test(rawText)) this.separator = ' ';
    const trimmedText = rawText.trim();
    if (trimmedText === '') return;
    const run = cleanLine(trimmedText.includes('\n') ? trimmedText.replace(WRAPPED_CJK, '$1') : trimmedText);
    if (run === '') return;
    this.addRun(run, style);
    if (/\s/.test(rawText[rawText.length - 1])) this.separator = ' ';
  }

  /** Adds a note that interrupts the current block as a block of its own after it. */
  deferNote(rawText: string): void {
    this.pendingNotes.push(cleanLine(rawText));
  }

  breakLine(): void {
    const endsProse = this.lineLength > MAX_VERSE_LINE_LENGTH && SENTENCE_END.test(this.lastRun.slice(-4));
    if (this.separator === '\n' || endsProse) this.endBlock();
    if (!this.isAtCellStart) this.separator = '\n';
    // An element that holds several lines is a whole stanza.
    this.stanzaId = null;
  }

  /** Ends the block if the current line is empty, as where a section starts between two <br> lines. */
  endBlockAtLineStart(): void {
    if (this.separator === '\n') this.endBlock();
    this.stanzaId = null;
  }

  endBlock(): void {
    if (!this.isAtCellStart) this.isBlockEnded = true;
  }

  setListMarker(listMarker: string): void {
    this.listMarker = listMarker;
  }

  /** Continues the block of the row's previous cell, which must have text. */
  continueRow(): void {
    if (this.blocks[this.blocks.length - 1].text.length > MAX_ROW_LENGTH) {
      this.endRow();
      return;
    }
    this.separator = this.isAtCellStart ? this.separator + CELL_SEPARATOR.trimStart() : CELL_SEPARATOR;
    this.isBlockEnded = false;
    this.isAtCellStart = true;
  }

  endRow(): void {
    this.isAtCellStart = false;
    this.endBlock();
  }

  finishFile(): void {
    this.endRow();
    this.addPendingNotes();
    this.resolvePositions(this.blocks.length, 0);
    this.stanzaId = null;
    this.lastRun = '';
  }

  private addCode(rawText: string, style: BlockStyle): void {
    const lines = cleanText(rawText).split('\n');
    lines.forEach((line, index) => {
      if (index > 0) {
        const isAfterBlankLine = this.separator.startsWith('\n');
        if (isAfterBlankLine && (this.blocks.at(-1)?.text.length ?? 0) > MAX_CODE_BLOCK_LENGTH)
          this.endBlock();
        if (!this.isAtCellStart) this.separator = '\n';
      }
      const run = line.trim();
      const indentLength = line.length - line.trimStart().length;
      this.separator += line.slice(0, indentLength);
      if (run === '') return;
      this.addRun(run, style);
      this.separator = line.slice(indentLength + run.length);
    });
  }

  private addRun(run: string, style: BlockStyle): void {
    if (this.isBlockEnded) this.startBlock(run, style);
    const block = this.blocks[this.blocks.length - 1];
    block.text += this.separator;
    this.resolvePositions(this.blocks.length - 1, block.text.length);
    block.text += run;
    if (block.prominence === 'emphasized') block.prominence = style.prominence;
    this.lineLength = (this.separator === '\n' ? 0 : this.lineLength) + run.length;
    this.lastRun = run;
    this.separator = '';
    this.listMarker = '';
    this.isAtCellStart = false;
  }

  /** Starts a block, unless the text belongs to the previous one as a line of verse or the text of a note. */
  private startBlock(run: string, { prominence, stanzaId }: BlockStyle): void {
    const isVerseLine = stanzaId !== null && prominence === 'plain' && run.length <= MAX_VERSE_LINE_LENGTH;
    const isAfterNoteLabel = NOTE_LABEL.test(this.lastRun) && this.blocks.at(-1)?.text === this.lastRun;
    if (isVerseLine && stanzaId === this.stanzaId) {
      this.separator = '\n';
    } else if (isAfterNoteLabel && prominence === 'plain') {
      this.separator = ' ';
    } else {
      this.addPendingNotes();
      const needsMarker = prominence !== 'heading' && !TYPED_LIST_MARKER.test(run);
      this.blocks.push({ text: needsMarker ? this.listMarker : '', prominence });
      this.separator = '';
      this.lineLength = 0;
    }
    this.stanzaId = isVerseLine ? stanzaId : null;
    this.isBlockEnded = false;
  }

  private addPendingNotes(): void {
    if (this.pendingNotes.length === 0) return;
    for (const text of this.pendingNotes) if (text !== '') this.blocks.push({ text, prominence: 'plain' });
    this.pendingNotes = [];
  }

  private resolvePositions(blockIndex: number, textOffset: number): void {
    if (this.pendingPositions.length === 0) return;
    for (const position of this.pendingPositions) Object.assign(position, { blockIndex, textOffset });
    this.pendingPositions = [];
  }
}
