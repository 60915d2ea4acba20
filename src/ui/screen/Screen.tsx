import { Stack } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { ScreenContext } from './screen-context';
import { useScreenMargin } from './use-screen-margin';

// The scroll offset at which a large title has passed under the header.
const LARGE_TITLE_SCROLL_OFFSET = 40;

interface ScreenProps {
  title: string;
  /** The content shows the title, so the header shows it only after scrolling. */
  hasLargeTitle?: boolean;
  /** The content is dragged sideways, so only the screen's edge starts the back gesture of iOS 26. */
  hasHorizontalGestures?: boolean;
  headerRight?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Configures the native header and lays out a `ScrollBody` or `List` above the footer. */
export function Screen({
  title,
  hasLargeTitle = false,
  hasHorizontalGestures = false,
  headerRight,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const margin = useScreenMargin();
  const { bottom } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;

  const headerOptions = useMemo(
    () => ({
      title,
      headerTitle: hasLargeTitle && !isScrolled ? '' : title,
      fullScreenGestureEnabled: hasHorizontalGestures ? false : undefined,
      headerRight: headerRight
        ? () => (
            <View testID="header-actions" style={styles.headerRight}>
              {headerRight}
            </View>
          )
        : undefined,
    }),
    [title, hasLargeTitle, hasHorizontalGestures, isScrolled, headerRight, styles],
  );
  const contextValue = useMemo(
    () => ({
      footerHeight,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        setIsScrolled(nativeEvent.contentOffset.y > LARGE_TITLE_SCROLL_OFFSET),
    }),
    [footerHeight],
  );

  return (
    <View style={styles.screen}>
      <Stack.Screen options={headerOptions} />
      <ScreenContext value={contextValue}>{children}</ScreenContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingHorizontal: margin, paddingBottom: bottom + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  headerRight: { flexDirection: 'row', alignItems: 'center' },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
