import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../Card';
import { RADIUS } from '../theme/metrics';
import { createStyles } from '../theme/theme';

// Used only until the content has been measured.
const ESTIMATED_ROW_HEIGHT = 66;
const BORDER_WIDTH = 1;

interface SheetListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  hasDividers?: boolean;
}

/** A virtualized group of rows that is as tall as its content, up to the free height of its sheet. */
export function SheetList<Item>({
  items,
  getKey,
  renderRow,
  hasDividers = true,
}: SheetListProps<Item>): ReactElement {
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const height = (contentHeight || items.length * ESTIMATED_ROW_HEIGHT) + 2 * BORDER_WIDTH;
  return (
    <View style={[styles.frame, { height }]}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        maintainVisibleContentPosition={{ disabled: true }}
        bounces={false}
        onContentSizeChange={(_width, measuredHeight) => setContentHeight(measuredHeight)}
        renderItem={({ item, index }) => (
          <>
            {hasDividers && index > 0 && <Divider />}
            {renderRow(item, index)}
          </>
        )}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    // The list gives up its height before anything else in the sheet does.
    flexShrink: 1000,
    minHeight: ESTIMATED_ROW_HEIGHT - 2 * BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
