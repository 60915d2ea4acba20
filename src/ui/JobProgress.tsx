import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

export interface JobProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function JobProgress({ label, fraction }: JobProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text preset="caption" isStrong style={styles.label}>
          {label}
        </Text>
        <Text preset="caption" isTabular color="textSecondary">
          {`${Math.round(fraction * 100)}%`}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
