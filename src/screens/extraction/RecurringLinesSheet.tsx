import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecurringLine } from '../../domain/pdf/margin-lines';
import { Button } from '../../ui/Button';
import { GroupedItem } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Sheet } from '../../ui/overlay/Sheet';
import { Row } from '../../ui/Row';
import { SPACING } from '../../ui/theme/metrics';

const ESTIMATED_ROW_HEIGHT = 64;
const MAX_LIST_HEIGHT = 440;

interface RecurringLinesSheetProps {
  isVisible: boolean;
  lines: readonly RecurringLine[];
  areLinesRemoved: boolean;
  onClose: () => void;
}

export function RecurringLinesSheet({
  isVisible,
  lines,
  areLinesRemoved,
  onClose,
}: RecurringLinesSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title="Headers and footers"
      subtitle={`These lines repeat from page to page. They are ${areLinesRemoved ? 'removed from' : 'kept in'} the text.`}
      onClose={onClose}
    >
      <View style={[styles.list, { height: Math.min(MAX_LIST_HEIGHT, lines.length * ESTIMATED_ROW_HEIGHT) }]}>
        <FlashList
          data={lines}
          renderItem={({ item: line, index }) => (
            <GroupedItem isFirst={index === 0} isLast={index === lines.length - 1}>
              <Row title={line.text} variant="material" trailing={formatCount(line.pageCount, 'page')} />
            </GroupedItem>
          )}
        />
      </View>
      <Button label="Done" variant="muted" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1, marginBottom: SPACING.lg } });
