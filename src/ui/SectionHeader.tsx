import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from './theme/metrics';

interface SectionHeaderProps {
  title: string;
  /** A string is shown as a count; otherwise small buttons. */
  trailing?: ReactNode;
}

/** Includes the spacing between the group above and the group below. */
export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" preset="caption" isStrong color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text preset="caption" isStrong isTabular color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.lg,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
