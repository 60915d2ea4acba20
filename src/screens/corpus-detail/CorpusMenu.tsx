import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Corpus } from '../../db/schema/corpora';
import { formatNumber } from '../../ui/format';
import { ActionSheet } from '../../ui/overlay/ActionSheet';
import { ChunkRangeSheet } from '../chunk-range/ChunkRangeSheet';
import { CorpusFormSheet } from '../corpus-form/CorpusFormSheet';
import { useDeleteCorpus } from '../corpus-form/use-delete-corpus';

interface CorpusMenuProps {
  corpus: Corpus;
  isVisible: boolean;
  onClose: () => void;
}

/** The header's menu, with the sheets that it opens. */
export function CorpusMenu({ corpus, isVisible, onClose }: CorpusMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'rename' | 'chunk-range' | null>(null);
  const requestDeletion = useDeleteCorpus(() => router.dismissTo('/'));
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={corpus.title}
        onClose={onClose}
        actions={[
          { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
          {
            label: 'Chunk range',
            subtitle: `${formatNumber(corpus.chunkMinWords)}–${formatNumber(corpus.chunkMaxWords)} words`,
            icon: Ruler,
            onPress: () => setOpenSheet('chunk-range'),
          },
          { label: 'Back up', icon: Archive, onPress: () => router.navigate(`/corpus/${corpus.id}/backup`) },
          { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => requestDeletion(corpus) },
        ]}
      />
      <CorpusFormSheet isVisible={openSheet === 'rename'} corpus={corpus} onClose={closeSheet} />
      <ChunkRangeSheet corpusId={corpus.id} isVisible={openSheet === 'chunk-range'} onClose={closeSheet} />
    </>
  );
}
