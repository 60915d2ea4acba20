import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TreeRow } from '../../domain/sections/section-tree';
import { GroupedItem } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import type { SectionTree } from './use-section-tree';

// Deeper levels share the last indent, which leaves room for the heading on a narrow phone.
const MAX_INDENTED_DEPTH = 4;

interface TreeItemProps {
  tree: SectionTree;
  row: TreeRow;
  children: ReactNode;
}

/** The indented frame of one section in a list, with a vertical guide for each ancestor. */
export function TreeItem({ tree, row, children }: TreeItemProps): ReactElement {
  const styles = useStyles();
  const indentCount = Math.min(row.depth, MAX_INDENTED_DEPTH);
  return (
    <GroupedItem isFirst={row === tree.rows[0]} isLast={row === tree.rows.at(-1)} style={styles.item}>
      {Array.from({ length: indentCount }, (_, depth) => (
        <View key={depth} style={styles.guide} />
      ))}
      {children}
    </GroupedItem>
  );
}

export function CollapseButton({
  tree,
  row,
  heading,
}: Omit<TreeItemProps, 'children'> & { heading: string }): ReactElement | null {
  const styles = useStyles();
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

const useStyles = createStyles((colors) => ({
  item: { flexDirection: 'row', alignItems: 'center' },
  // Shifted into the padding of the row's content, so that it lies under the start of the ancestor.
  guide: {
    left: SPACING.lg + 2,
    width: SPACING.lg,
    marginTop: -1,
    alignSelf: 'stretch',
    borderLeftWidth: 2,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  // The target overlaps the padding of the row beside it.
  collapseButton: { alignSelf: 'stretch', marginLeft: -SPACING.md },
}));
