import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Pressable,
  StyleSheet,
  View,
  type Text as NativeText,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../Text';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { useIsSheetCovered } from './OverlayProvider';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Called by the backdrop, a downward drag, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({ title, subtitle, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isCovered = useIsSheetCovered();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // A screen reader's focus would otherwise stay on the hidden control that opened the sheet.
  const titleRef = useRef<NativeText>(null);
  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCovered]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      // A flattened view would not receive the escape gesture.
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        style={styles.backdrop}
      />
      {/* An entering animation ends at the frame it started with, so it moves a view whose frame is constant. */}
      <Animated.View
        entering={SlideInDown.duration(MOTION_DURATION_MS)}
        exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.frame, { paddingTop: top + SPACING.xxl }]}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View style={[styles.panel, { paddingBottom: bottom + SPACING.lg }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text ref={titleRef} role="heading" preset="title" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text preset="secondary" color="textSecondary">
                    {subtitle}
                  </Text>
                )}
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: { gap: 2, paddingBottom: SPACING.lg },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
