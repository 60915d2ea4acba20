import { createContext, use } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { useScreenMargin } from './use-screen-margin';

interface ScreenContextValue {
  /** 0 without a footer. */
  footerHeight: number;
  onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export const ScreenContext = createContext<ScreenContextValue>({ footerHeight: 0 });

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding(): ViewStyle {
  const { footerHeight } = use(ScreenContext);
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: useScreenMargin(),
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl + (footerHeight > 0 ? 0 : bottom),
  };
}
