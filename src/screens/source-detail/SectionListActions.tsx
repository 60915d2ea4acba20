import type { ReactElement } from 'react';
import { TextButton } from '../../ui/TextButton';
import type { SectionTree } from '../section-tree/use-section-tree';
import type { SectionSelection } from './use-section-selection';

interface SectionListActionsProps {
  tree: SectionTree;
  selection: SectionSelection;
  onReExtract: () => void;
}

export function SectionListActions({ tree, selection, onReExtract }: SectionListActionsProps): ReactElement {
  if (!selection.isActive) {
    return (
      <>
        <TextButton label="Select" preset="caption" onPress={selection.start} />
        <TextButton label="Re-extract" preset="caption" onPress={onReExtract} />
      </>
    );
  }
  const indexes = tree.getSelectableIndexes();
  const isAllSelected = indexes.every(selection.isSelected);
  return (
    <TextButton
      label={isAllSelected ? 'Select none' : 'Select all'}
      preset="caption"
      isDisabled={indexes.length === 0}
      onPress={() => selection.setSelected(indexes, !isAllSelected)}
    />
  );
}
