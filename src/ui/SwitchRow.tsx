import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row } from './Row';
import { MOTION_DURATION_MS, RADIUS } from './theme/metrics';
import { createStyles } from './theme/theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 23;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The whole row is the switch's target. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.24)',
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
