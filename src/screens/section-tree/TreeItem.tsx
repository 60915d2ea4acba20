import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TreeRow } from '../../domain/sections/section-tree';
import { GroupedItem } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/theme/metrics';
import type { SectionTree } from './use-section-tree';

// Deeper levels share the last indent, which leaves room for the heading on a narrow phone.
const MAX_INDENTED_DEPTH = 4;

interface TreeItemProps {
  tree: SectionTree;
  row: TreeRow;
  children: ReactNode;
}

/** The indented frame of one section in a list. */
export function TreeItem({ tree, row, children }: TreeItemProps): ReactElement {
  const paddingLeft = SPACING.md * Math.min(row.depth, MAX_INDENTED_DEPTH);
  return (
    <GroupedItem
      isFirst={row === tree.rows[0]}
      isLast={row === tree.rows.at(-1)}
      style={[styles.item, { paddingLeft }]}
    >
      {children}
    </GroupedItem>
  );
}

export function CollapseButton({
  tree,
  row,
  heading,
}: Omit<TreeItemProps, 'children'> & { heading: string }): ReactElement | null {
  if (row.isExpanded === null) return null;
  return (
    <IconButton
      label={`${row.isExpanded ? 'Collapse' : 'Expand'} ${heading}`}
      icon={row.isExpanded ? ChevronDown : ChevronRight}
      color="textSecondary"
      size={18}
      onPress={() => tree.toggleCollapsed(row.index)}
      style={styles.collapseButton}
    />
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  // The target overlaps the padding of the row beside it.
  collapseButton: { alignSelf: 'stretch', marginLeft: -SPACING.md },
});
