import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RecurringLine } from '../../domain/pdf/margin-lines';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Sheet } from '../../ui/overlay/Sheet';
import { SheetList } from '../../ui/overlay/SheetList';
import { Row } from '../../ui/Row';
import { SPACING } from '../../ui/theme/metrics';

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
      <SheetList
        items={lines}
        getKey={(_line, index) => String(index)}
        renderRow={(line) => (
          <Row title={line.text} variant="material" trailing={formatCount(line.pageCount, 'page')} />
        )}
      />
      <Button label="Done" variant="muted" onPress={onClose} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.lg } });
