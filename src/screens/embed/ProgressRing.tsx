import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../ui/theme/colors';
import { MOTION_DURATION_MS, SPACING } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/theme';

const SIZE = 212;
const STROKE_WIDTH = 12;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  valueText: string;
  color: ColorName;
  /** Shown inside the ring. */
  children: ReactNode;
}

export function ProgressRing({
  label,
  fraction,
  valueText,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const animatedFraction = useDerivedValue(() => withTiming(fraction, { duration: MOTION_DURATION_MS }));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      aria-valuetext={valueText}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceMuted} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            // A round cap would draw a dot for an arc of no length.
            stroke={fraction > 0 ? colors[color] : 'none'}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xxl,
  },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
