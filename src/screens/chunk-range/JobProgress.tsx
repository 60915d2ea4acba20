import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { getProgressFraction, type Progress } from '../../use-cases/jobs/job';

export function JobProgress({
  label,
  progress,
}: {
  label: string;
  progress: Progress | undefined;
}): ReactElement {
  const fraction = getProgressFraction(progress);
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text preset="caption" isStrong>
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
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
