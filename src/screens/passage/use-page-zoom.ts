import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../ui/theme/metrics';
import {
  centerPagePoint,
  keepInViewport,
  MIN_SCALE,
  scaleAboutFocalPoint,
  type PageLayout,
  type PageTransform,
  type Point,
} from './page-transform';

const DOUBLE_TAP_SCALE = 2.5;
// A touch that moves further is a pan.
const MAX_TAP_DISTANCE = 20;

interface PageZoom {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Multiplies the scale by `factor` and centers `pagePoint`, which is in fractions of the page. */
  zoomToPoint: (factor: number, pagePoint: Point) => void;
}

/** Pinch, pan and double tap, all on the UI thread. */
export function usePageZoom(layout: PageLayout): PageZoom {
  const transform = useSharedValue<PageTransform>({ scale: MIN_SCALE, x: 0, y: 0 });

  function animateTransform(target: PageTransform): void {
    'worklet';
    transform.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const current = transform.get();
    transform.set(
      scaleAboutFocalPoint(layout, current, current.scale * scaleChange, { x: focalX, y: focalY }),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(keepInViewport(layout, { scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const current = transform.get();
      const targetScale = current.scale > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE;
      animateTransform(scaleAboutFocalPoint(layout, current, targetScale, { x, y }));
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    zoomToPoint: (factor, pagePoint) =>
      animateTransform(centerPagePoint(layout, transform.get().scale * factor, pagePoint)),
  };
}
