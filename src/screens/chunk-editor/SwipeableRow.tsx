import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TONE_COLORS } from '../../ui/theme/colors';
import { MOTION_DURATION_MS } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/theme';
import type { EditorItem } from './use-chunk-draft';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const ACTION_WIDTH = 96;
const ACTION_HEIGHT = 48;
const ACTIVATION_DISTANCE = 12;
const COMMIT_DISTANCE = 72;
// Past the action's width, the chunk follows this fraction of the finger's movement.
const OVERSHOOT_RATIO = 0.25;

/** Shared by all rows, so that the rows of one chunk move together although the list renders them separately. */
export interface SwipeState {
  target: SharedValue<{ chunkOrdinal: number; rowOrdinal: number; actionTop: number } | null>;
  distance: SharedValue<number>;
}

export function useSwipeState(): SwipeState {
  return { target: useSharedValue<SwipeState['target']['value']>(null), distance: useSharedValue(0) };
}

interface SwipeableRowProps {
  item: EditorItem;
  swipe: SwipeState;
  /** The corner radii of the row's part of the card. */
  cornerStyle: StyleProp<ViewStyle>;
  onSwipe: () => void;
  children: ReactNode;
}

/** A swipe to the left excludes or restores the chunk. A swipe to the right is left to the back gesture. */
export function SwipeableRow({
  item,
  swipe,
  cornerStyle,
  onSwipe,
  children,
}: SwipeableRowProps): ReactElement {
  const colors = useColors();
  const { target, distance } = swipe;
  const { ordinal: chunkOrdinal, excluded } = item.chunk;
  const rowOrdinal = item.ordinal;
  const { foreground, background } = TONE_COLORS[excluded ? 'accent' : 'danger'];
  const rowHeight = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId(`swipe-row-${rowOrdinal}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(({ y }) => {
      const actionTop = Math.max(0, Math.min(y - ACTION_HEIGHT / 2, rowHeight.get() - ACTION_HEIGHT));
      target.set({ chunkOrdinal, rowOrdinal, actionTop });
    })
    .onUpdate(({ translationX }) => {
      const dragDistance = Math.max(0, -translationX);
      distance.set(Math.min(dragDistance, ACTION_WIDTH + (dragDistance - ACTION_WIDTH) * OVERSHOOT_RATIO));
    })
    .onEnd(({ translationX }, isCompleted) => {
      distance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (isCompleted && -translationX >= COMMIT_DISTANCE) scheduleOnRN(onSwipe);
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: target.get()?.chunkOrdinal === chunkOrdinal ? -distance.get() : 0 }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: target.get()?.chunkOrdinal === chunkOrdinal && distance.get() > 0 ? 1 : 0,
  }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: target.get()?.rowOrdinal === rowOrdinal ? Math.min(1, distance.get() / COMMIT_DISTANCE) : 0,
    transform: [{ translateY: target.get()?.actionTop ?? 0 }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
        style={[styles.frame, cornerStyle]}
      >
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, { backgroundColor: colors[background] }, backdropStyle]}
        >
          <Animated.View style={[styles.action, actionStyle]}>
            <Icon icon={excluded ? Eye : EyeOff} color={foreground} />
            <Text preset="caption" isStrong color={foreground} maxFontSizeMultiplier={1.4}>
              {excluded ? 'Restore' : 'Exclude'}
            </Text>
          </Animated.View>
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  action: {
    width: ACTION_WIDTH,
    height: ACTION_HEIGHT,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
