import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from './theme/metrics';
import { createStyles } from './theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** An amber segment after the completed one. */
  warningFraction?: number;
}

export function ProgressBar({ label, fraction, warningFraction = 0 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      {fraction > 0 && <View style={[styles.completed, { width: `${fraction * 100}%` }]} />}
      {warningFraction > 0 && <View style={[styles.warning, { width: `${warningFraction * 100}%` }]} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  completed: { flexShrink: 1, backgroundColor: colors.accent },
  warning: { minWidth: 6, flexShrink: 1, backgroundColor: colors.warning },
}));
