import { applyPatches, enablePatches, produceWithPatches, type Patch } from 'immer';
import type { CuratedSpan } from './chunk-content';

enablePatches();

/** One for each paragraph row: it either continues a chunk or starts an included or an excluded one. */
export type RowMark = 'continues' | 'included' | 'excluded';

interface HistoryEntry {
  /** The paragraph row that the edit changed. */
  ordinal: number;
  patches: Patch[];
  inversePatches: Patch[];
}

export interface EditHistory {
  marks: readonly RowMark[];
  undoStack: readonly HistoryEntry[];
  redoStack: readonly HistoryEntry[];
}

export type EditAction =
  { type: 'toggle-boundary' | 'toggle-exclusion'; ordinal: number } | { type: 'undo' } | { type: 'redo' };

export function createEditHistory(spans: readonly CuratedSpan[], rowCount: number): EditHistory {
  const marks = new Array<RowMark>(rowCount).fill('continues');
  for (const span of spans) marks[span.firstParagraphOrdinal] = span.excluded ? 'excluded' : 'included';
  return { marks, undoStack: [], redoStack: [] };
}

export function getSpans(marks: readonly RowMark[]): CuratedSpan[] {
  const spans: CuratedSpan[] = [];
  marks.forEach((mark, ordinal) => {
    if (mark === 'continues') spans[spans.length - 1].lastParagraphOrdinal = ordinal;
    else
      spans.push({
        firstParagraphOrdinal: ordinal,
        lastParagraphOrdinal: ordinal,
        excluded: mark === 'excluded',
      });
  });
  return spans;
}

function findChunkStart(marks: readonly RowMark[], ordinal: number): number {
  let start = ordinal;
  while (marks[start] === 'continues') start--;
  return start;
}

function setMark(history: EditHistory, ordinal: number, mark: RowMark): EditHistory {
  const [marks, patches, inversePatches] = produceWithPatches(history.marks, (draft) => {
    draft[ordinal] = mark;
  });
  return { marks, undoStack: [...history.undoStack, { ordinal, patches, inversePatches }], redoStack: [] };
}

/** Splits or merges above row `ordinal`. An excluded chunk does not merge with an included one. */
function toggleBoundary(history: EditHistory, ordinal: number): EditHistory {
  if (ordinal === 0) return history;
  const { marks } = history;
  const previousChunkMark = marks[findChunkStart(marks, ordinal - 1)];
  if (marks[ordinal] === 'continues') return setMark(history, ordinal, previousChunkMark);
  return marks[ordinal] === previousChunkMark ? setMark(history, ordinal, 'continues') : history;
}

/** Excludes or restores the chunk that contains row `ordinal`. */
function toggleExclusion(history: EditHistory, ordinal: number): EditHistory {
  const start = findChunkStart(history.marks, ordinal);
  return setMark(history, start, history.marks[start] === 'excluded' ? 'included' : 'excluded');
}

function undoEdit(history: EditHistory): EditHistory {
  const entry = history.undoStack.at(-1);
  if (!entry) return history;
  return {
    marks: applyPatches(history.marks, entry.inversePatches),
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, entry],
  };
}

function redoEdit(history: EditHistory): EditHistory {
  const entry = history.redoStack.at(-1);
  if (!entry) return history;
  return {
    marks: applyPatches(history.marks, entry.patches),
    undoStack: [...history.undoStack, entry],
    redoStack: history.redoStack.slice(0, -1),
  };
}

/** Returns `history` itself if `action` does not apply. */
export function applyEditAction(history: EditHistory, action: EditAction): EditHistory {
  switch (action.type) {
    case 'toggle-boundary':
      return toggleBoundary(history, action.ordinal);
    case 'toggle-exclusion':
      return toggleExclusion(history, action.ordinal);
    case 'undo':
      return undoEdit(history);
    case 'redo':
      return redoEdit(history);
  }
}
