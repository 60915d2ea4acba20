import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../theme/metrics';

/** Returns the horizontal margin that centers content on a tablet and clears the side insets. */
export function useScreenMargin(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(SCREEN_MARGIN + Math.max(left, right), (width - MAX_CONTENT_WIDTH) / 2);
}
