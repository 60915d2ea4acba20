import { useWindowDimensions } from 'react-native';

// The narrowest window, at the default font scale, in which a row's text fits beside its controls.
const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone and at a large font scale. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
