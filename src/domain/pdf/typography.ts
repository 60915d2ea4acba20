import type { Checkpoint } from '../checkpoint';
import { isSameSize } from './font-sizes';
import type { Column, Row } from './layout';
import { LINE_STYLE } from './pdf-content';
import { isUnspacedScript } from './scripts';
import { addToGroup, getMedian, getQuantile } from './statistics';
import { endsSentence, isSentenceBoundary } from './text-patterns';

/** How one document sets its text. Lengths are in points unless stated otherwise. */
export interface Typography {
  bodyFontSize: number;
  /** The distance between the baselines of a paragraph, by rounded font size. */
  linePitches: ReadonlyMap<number, number>;
  /** The ratio to the line pitch above which a distance separates paragraphs. */
  maxPitchRatio: number;
  /** In ems; 0 if first lines are not indented. */
  firstLineIndent: number;
  /** Whether space separates paragraphs. */
  hasParagraphSpacing: boolean;
  /** Whether wrapped lines reach the right margin exactly. */
  isJustified: boolean;
  /** Whether a full line that ends a sentence is more often inside a paragraph than its last line. */
  continuesAfterFullSentence: boolean;
}

// Lengths are in ems.
export const MIN_INDENT = 0.6;
const MAX_FIRST_LINE_INDENT = 6;
const SPACE_WIDTH = 0.3;
const JUSTIFIED_TOLERANCE = 0.55;
const MAX_LINE_PITCH = 3;
const DEFAULT_LINE_PITCH = 1.2;
// A line this close to the margin without a sentence end is a wrapped line for certain.
const MAX_WRAPPED_SHORTFALL_RATIO = 0.15;
// Texinfo's paragraph spacing, the smallest in common use, adds about 20% to the pitch.
const MIN_SPACING_RATIO = 1.12;
const MAX_SPACING_RATIO = 1.25;
// The share of certain paragraph starts that must have an indent, or spacing, for it to be the convention.
const MIN_INDENTED_SHARE = 0.4;
const MIN_SPACED_SHARE = 0.75;
const MIN_JUSTIFIED_SHARE = 0.6;

/** Measures the conventions of a document from the pairs of rows whose relation is beyond doubt. */
export async function measureTypography(
  columns: readonly Column[],
  bodyFontSize: number,
  checkpoint: Checkpoint,
): Promise<Typography> {
  const pitchesBySize = new Map<number, number[]>();
  const paragraphStarts: { pitch: number; indent: number }[] = [];
  const fullSentenceEnds: { pitch: number; isFlush: boolean }[] = [];
  let wrappedCount = 0;
  let justifiedCount = 0;
  for (const { rows, left, right } of columns) {
    await checkpoint();
    for (let index = 1; index < rows.length; index++) {
      const previous = rows[index - 1];
      const row = rows[index];
      const em = row.fontSize;
      const pitch = row.baseline - previous.baseline;
      if (!isSameSize(previous.fontSize, em) || !isProseRow(previous) || !isProseRow(row)) continue;
      const shortfall = right - previous.right;
      if (
        isSameSize(em, bodyFontSize) &&
        !hasRoomFor(row, previous, right) &&
        isSentenceBoundary(previous.text, row.text)
      ) {
        fullSentenceEnds.push({ pitch, isFlush: !missesMargin(previous, right) });
      } else if (shortfall <= MAX_WRAPPED_SHORTFALL_RATIO * (right - left)) {
        if (pitch > MAX_LINE_PITCH * em || endsSentence(previous.text)) continue;
        addToGroup(pitchesBySize, Math.round(em), pitch);
        wrappedCount++;
        if (shortfall <= JUSTIFIED_TOLERANCE * em) justifiedCount++;
      } else if (
        isSameSize(em, bodyFontSize) &&
        endsSentence(previous.text) &&
        hasRoomFor(row, previous, right)
      ) {
        const next = rows[index + 1];
        if (next && !hasRoomFor(next, row, right))
          paragraphStarts.push({ pitch, indent: (row.left - next.left) / em });
      }
    }
  }

  const linePitches = new Map([...pitchesBySize].map(([size, pitches]) => [size, getMedian(pitches) ?? 0]));
  const bodyPitch = linePitches.get(Math.round(bodyFontSize)) ?? DEFAULT_LINE_PITCH * bodyFontSize;
  const jitterRatio =
    (getQuantile(pitchesBySize.get(Math.round(bodyFontSize)) ?? [], 0.7) ?? bodyPitch) / bodyPitch;
  const maxPitchRatio = Math.min(MAX_SPACING_RATIO, MIN_SPACING_RATIO * jitterRatio);
  const indents = paragraphStarts
    .map(({ indent }) => indent)
    .filter((indent) => indent >= MIN_INDENT && indent <= MAX_FIRST_LINE_INDENT);
  const spacedCount = paragraphStarts.filter(({ pitch }) => pitch > maxPitchRatio * bodyPitch).length;
  const isJustified = justifiedCount > MIN_JUSTIFIED_SHARE * wrappedCount;
  const ambiguousEnds = fullSentenceEnds.filter(({ isFlush }) => isFlush || !isJustified);
  const unspacedCount = ambiguousEnds.filter(({ pitch }) => pitch <= maxPitchRatio * bodyPitch).length;
  return {
    bodyFontSize,
    linePitches,
    maxPitchRatio,
    firstLineIndent:
      indents.length > MIN_INDENTED_SHARE * paragraphStarts.length ? (getMedian(indents) ?? 0) : 0,
    hasParagraphSpacing: spacedCount > MIN_SPACED_SHARE * paragraphStarts.length,
    isJustified,
    continuesAfterFullSentence: 2 * unspacedCount > ambiguousEnds.length,
  };
}

function isProseRow(row: Row): boolean {
  return row.cellCount === 1 && (row.style & LINE_STYLE.monospace) === 0;
}

export function getLinePitch({ linePitches, bodyFontSize }: Typography, fontSize: number): number {
  const bodyPitch = linePitches.get(Math.round(bodyFontSize)) ?? DEFAULT_LINE_PITCH * bodyFontSize;
  return linePitches.get(Math.round(fontSize)) ?? (bodyPitch * fontSize) / bodyFontSize;
}

/** Whether the first word of `row` would have fitted after `previous`, which means that no wrap put it there. */
export function hasRoomFor(row: Row, previous: Row, rightMargin: number): boolean {
  // Japanese and Chinese move a character down rather than start a line with its punctuation.
  const spaceWidth = (isUnspacedScript(row.text) ? 1 : SPACE_WIDTH) * row.fontSize;
  return previous.right + spaceWidth + row.firstWordWidth < rightMargin;
}

/** Whether a row that ends at `right` is too short to be a wrapped line of justified text. */
export function missesMargin(row: Row, rightMargin: number): boolean {
  return rightMargin - row.right > JUSTIFIED_TOLERANCE * row.fontSize;
}
