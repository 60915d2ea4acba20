import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../ui/theme/metrics';

const MIN_SCALE = 1;
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
// A touch that moves further is a pan.
const MAX_TAP_DISTANCE = 20;

export interface Size {
  width: number;
  height: number;
}

/** The page is scaled about its center, which is then moved by `x` and `y` from the viewport's center. */
interface PageTransform {
  scale: number;
  x: number;
  y: number;
}

export interface PageZoom {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Multiplies the scale by `factor` and centers a point that is given in fractions of the page. */
  zoomToPoint: (factor: number, point: { x: number; y: number }) => void;
}

/** Pinch, pan and double tap for a page of `pageSize` that is centered in `viewportSize`. */
export function usePageZoom(viewportSize: Size, pageSize: Size): PageZoom {
  const transform = useSharedValue<PageTransform>({ scale: MIN_SCALE, x: 0, y: 0 });

  function keepInViewport({ scale, x, y }: PageTransform): PageTransform {
    'worklet';
    const maxX = Math.max(0, (pageSize.width * scale - viewportSize.width) / 2);
    const maxY = Math.max(0, (pageSize.height * scale - viewportSize.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The point of the page under the focal point, in viewport coordinates, stays under it. */
  function scaleAboutFocalPoint(targetScale: number, focalX: number, focalY: number): PageTransform {
    'worklet';
    const { scale, x, y } = transform.get();
    const nextScale = clamp(targetScale, MIN_SCALE, MAX_SCALE);
    const offsetX = focalX - viewportSize.width / 2;
    const offsetY = focalY - viewportSize.height / 2;
    return keepInViewport({
      scale: nextScale,
      x: offsetX - ((offsetX - x) * nextScale) / scale,
      y: offsetY - ((offsetY - y) * nextScale) / scale,
    });
  }

  function animateTransform(target: PageTransform): void {
    'worklet';
    transform.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
  }

  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleAboutFocalPoint(transform.get().scale * scaleChange, focalX, focalY));
    });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(keepInViewport({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const targetScale = transform.get().scale > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE;
      animateTransform(scaleAboutFocalPoint(targetScale, x, y));
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    zoomToPoint(factor, point) {
      const scale = clamp(transform.get().scale * factor, MIN_SCALE, MAX_SCALE);
      const x = (0.5 - point.x) * pageSize.width * scale;
      const y = (0.5 - point.y) * pageSize.height * scale;
      animateTransform(keepInViewport({ scale, x, y }));
    },
  };
}
