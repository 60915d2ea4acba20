import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Card } from './Card';
import { MOTION_DURATION_MS, RADIUS, SPACING } from './theme/metrics';
import { createStyles } from './theme/theme';

const CARD_COUNT = 3;
// Most reads finish sooner, and then nothing flashes.
const APPEARANCE_DELAY_MS = 150;

/** Placeholder cards for content that is loading. */
export function Skeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(APPEARANCE_DELAY_MS).duration(MOTION_DURATION_MS)}
      style={styles.group}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.group}>
          <View style={[styles.line, styles.heading]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.lastLine]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: SPACING.md },
  line: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  heading: { width: '45%', height: 16 },
  lastLine: { width: '72%' },
}));
