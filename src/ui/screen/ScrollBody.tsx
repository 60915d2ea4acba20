import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardScrollView } from './KeyboardScrollView';
import { ScreenContext, useContentPadding } from './screen-context';

interface ScrollBodyProps {
  children: ReactNode;
  /** Separates the children. */
  gap?: number;
  /**
   * A change scrolls to the top. Changing `key` would too, but a scroll view that mounts while the keyboard is
   * open gets no inset for it.
   */
  contentKey?: string;
}

/** The scrolling content of a `Screen`, with its margins. */
export function ScrollBody({ children, gap, contentKey }: ScrollBodyProps): ReactElement {
  const { onScroll } = use(ScreenContext);
  const padding = useContentPadding();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (contentKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <KeyboardScrollView
      ref={scrollViewRef}
      onScroll={onScroll}
      scrollEventThrottle={32}
      contentContainerStyle={[styles.content, padding, { gap }]}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
