import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { IconComponent } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/screen/List';
import { Screen } from '../../ui/screen/Screen';
import { getSectionChunks, type SectionChunks } from '../../use-cases/chunk-edits/get-section-chunks';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { useUnsavedChangesGuard } from '../shared/use-unsaved-changes-guard';
import { EditorFooter } from './EditorFooter';
import { EmptySection } from './EmptySection';
import { NextSectionLink } from './NextSectionLink';
import { ParagraphItem } from './ParagraphItem';
import { useSwipeState } from './SwipeableRow';
import { useChunkDraft } from './use-chunk-draft';
import { useEditorScroll } from './use-editor-scroll';

// After a jump the rows above have only estimated heights, so scrolling up would shift the text.
const FOLLOW_VISIBLE_ROW = { disabled: false };

interface ChunkEditorScreenProps {
  sectionId: string;
  /** The chunk to open at. */
  chunkId?: string;
}

export function ChunkEditorScreen({ sectionId, chunkId }: ChunkEditorScreenProps): ReactElement {
  const query = useAppQuery(['section-chunks', sectionId], (context) => getSectionChunks(context, sectionId));
  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (query.data.chunks.length === 0) return <EmptySection section={query.data} />;
  return <ChunkEditor key={sectionId} initialSection={query.data} chunkId={chunkId} />;
}

function ChunkEditor({
  initialSection,
  chunkId,
}: {
  initialSection: SectionChunks;
  chunkId?: string;
}): ReactElement {
  const draft = useChunkDraft(initialSection);
  const { section, history, items } = draft;
  const initialOrdinal = section.chunks.find((chunk) => chunk.id === chunkId)?.firstParagraphOrdinal;
  const { listRef, focusedOrdinal, revealRow, jumpToOutOfRange } = useEditorScroll(
    draft.chunks,
    initialOrdinal,
  );
  const swipe = useSwipeState();
  useUnsavedChangesGuard(draft.changedCount > 0);

  function renderHistoryButton(type: 'undo' | 'redo', label: string, icon: IconComponent): ReactElement {
    const entry = (type === 'undo' ? history.undoStack : history.redoStack).at(-1);
    function replayEntry(): void {
      draft.applyAction({ type });
      if (entry) revealRow(entry.ordinal);
    }
    return <IconButton label={label} icon={icon} isDisabled={!entry} onPress={replayEntry} />;
  }

  return (
    <Screen
      title={section.heading}
      hasHorizontalGestures
      headerRight={
        <>
          {renderHistoryButton('undo', 'Undo', Undo2)}
          {renderHistoryButton('redo', 'Redo', Redo2)}
        </>
      }
      footer={<EditorFooter draft={draft} onJump={jumpToOutOfRange} />}
    >
      <List
        ref={listRef}
        data={items}
        initialScrollIndex={initialOrdinal}
        maintainVisibleContentPosition={FOLLOW_VISIBLE_ROW}
        keyExtractor={(item) => String(item.ordinal)}
        ListFooterComponent={<NextSectionLink section={section} />}
        renderItem={({ item }) => (
          <ParagraphItem
            item={item}
            isFocused={item.chunk.firstParagraphOrdinal === focusedOrdinal}
            swipe={swipe}
            onAction={draft.applyAction}
          />
        )}
      />
    </Screen>
  );
}
