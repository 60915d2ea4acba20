import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EditAction } from '../../domain/chunking/edit-history';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { MergeControl, SplitControl } from './BoundaryControls';
import { ChunkHeader, getExclusionLabel } from './ChunkHeader';
import { SwipeableRow, type SwipeState } from './SwipeableRow';
import type { EditorItem } from './use-chunk-draft';

interface ParagraphItemProps {
  item: EditorItem;
  isFocused: boolean;
  swipe: SwipeState;
  onAction: (action: EditAction) => void;
}

/** One paragraph as its slice of a chunk's card, below the control that splits or merges there. */
export function ParagraphItem({ item, isFocused, swipe, onAction }: ParagraphItemProps): ReactElement {
  const styles = useStyles();
  const { ordinal, row, chunk, previousChunk } = item;
  const isFirst = ordinal === chunk.firstParagraphOrdinal;
  const cornerStyle = [
    isFirst && styles.topCorners,
    ordinal === chunk.lastParagraphOrdinal && styles.bottomCorners,
  ];
  const toggleBoundary = (): void => onAction({ type: 'toggle-boundary', ordinal });
  const toggleExclusion = (): void => onAction({ type: 'toggle-exclusion', ordinal });

  return (
    <View>
      {isFirst && previousChunk && (
        <MergeControl chunk={chunk} previousChunk={previousChunk} onPress={toggleBoundary} />
      )}
      <SwipeableRow item={item} swipe={swipe} cornerStyle={cornerStyle} onSwipe={toggleExclusion}>
        <View
          style={[
            styles.card,
            cornerStyle,
            isFirst && styles.first,
            ordinal === chunk.lastParagraphOrdinal && styles.last,
            chunk.excluded && styles.excluded,
            isFocused && styles.focused,
          ]}
        >
          {isFirst ? (
            <ChunkHeader chunk={chunk} onToggleExclusion={toggleExclusion} />
          ) : (
            <SplitControl item={item} onPress={toggleBoundary} />
          )}
          <Text
            preset={row.isSubheading ? 'rowTitle' : 'documentText'}
            color={chunk.excluded ? 'textSecondary' : 'text'}
            accessibilityActions={[{ name: 'toggle-exclusion', label: getExclusionLabel(chunk) }]}
            onAccessibilityAction={toggleExclusion}
          >
            {row.text}
          </Text>
        </View>
      </SwipeableRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  topCorners: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottomCorners: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  first: { borderTopWidth: 1, paddingTop: SPACING.xs },
  last: { borderBottomWidth: 1, paddingBottom: SPACING.lg },
  excluded: { backgroundColor: colors.surfaceMuted },
  focused: { borderColor: colors.accent },
}));
