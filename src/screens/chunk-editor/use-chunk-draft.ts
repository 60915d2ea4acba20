import { useMemo, useState } from 'react';
import { getSpanRows, type ContentRow } from '../../domain/chunking/chunk-content';
import { getDraftChunks, type DraftChunk } from '../../domain/chunking/draft-chunks';
import {
  applyEditAction,
  createEditHistory,
  getSpans,
  type EditAction,
  type EditHistory,
} from '../../domain/chunking/edit-history';
import { useToast } from '../../ui/overlay/ToastProvider';
import { getSectionChunks, type SectionChunks } from '../../use-cases/chunk-edits/get-section-chunks';
import { saveChunkEdits } from '../../use-cases/chunk-edits/save-chunk-edits';
import { useAppContext } from '../shared/AppContextProvider';
import { useAppMutation, type AppMutation } from '../shared/use-app-mutation';

/** One paragraph row, the unit that the list virtualizes. */
export interface EditorItem {
  ordinal: number;
  row: ContentRow;
  chunk: DraftChunk;
  previousChunk: DraftChunk | undefined;
}

export interface ChunkDraft {
  /** The stored state that the edits are based on. */
  section: SectionChunks;
  history: EditHistory;
  chunks: DraftChunk[];
  items: EditorItem[];
  changedCount: number;
  applyAction: (action: EditAction) => void;
  saving: AppMutation<void, SectionChunks>;
  /** Discards the edits and starts again from the latest stored state. */
  reloadSection: () => void;
}

function createItems(section: SectionChunks, chunks: readonly DraftChunk[]): EditorItem[] {
  return chunks.flatMap((chunk) =>
    getSpanRows(section.rows, chunk).map((row, index) => ({
      ordinal: chunk.firstParagraphOrdinal + index,
      row,
      chunk,
      previousChunk: chunks[chunk.ordinal - 1],
    })),
  );
}

function createSectionHistory(section: SectionChunks): EditHistory {
  return createEditHistory(section.chunks, section.rows.length);
}

export function useChunkDraft(initialSection: SectionChunks): ChunkDraft {
  const context = useAppContext();
  const showToast = useToast();
  const [section, setSection] = useState(initialSection);
  const [history, setHistory] = useState(() => createSectionHistory(initialSection));
  const chunks = useMemo(() => getDraftChunks(section, getSpans(history.marks)), [section, history.marks]);
  const items = useMemo(() => createItems(section, chunks), [section, chunks]);

  // The history outlives a save, so a saved edit can still be undone.
  const saving = useAppMutation(
    () => {
      const { sectionId, layoutVersion } = section;
      saveChunkEdits(context, { sectionId, layoutVersion, spans: getSpans(history.marks) });
      return getSectionChunks(context, sectionId);
    },
    {
      onSuccess: (savedSection) => {
        setSection(savedSection);
        showToast({ message: 'Chunks saved' });
      },
      // The footer shows the error.
      onError: () => {},
    },
  );

  return {
    section,
    history,
    chunks,
    items,
    changedCount: chunks.filter((chunk) => chunk.isChanged).length,
    applyAction: (action) => {
      context.haptics.playHaptic('boundary-edit');
      setHistory((current) => applyEditAction(current, action));
    },
    saving,
    reloadSection: () => {
      const latestSection = getSectionChunks(context, section.sectionId);
      setSection(latestSection);
      setHistory(createSectionHistory(latestSection));
      saving.reset();
    },
  };
}
