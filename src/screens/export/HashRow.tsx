import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { BUTTON_HEIGHT, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useCopyText } from '../shared/use-copy-text';
import { formatShortHash } from '../signing-key/format-hash';

/** A row of a `RowGroup` that shows a SHA-256 in short and copies it in full. */
export function HashRow({ title, sha256 }: { title: string; sha256: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <Touchable
      label={`Copy ${title.toLowerCase()}`}
      onPress={() => copyText(sha256, 'Hash copied')}
      style={styles.row}
    >
      <Text>{title}</Text>
      <View style={styles.value}>
        <Text preset="hash" color="textSecondary">
          {formatShortHash(sha256)}
        </Text>
        <Icon icon={Copy} color="textSecondary" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
