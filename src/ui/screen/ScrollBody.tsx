import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardScrollView } from './KeyboardScrollView';
import { ScreenContext, useContentPadding } from './screen-context';

/** The scrolling content of a `Screen`, with its margins. `gap` separates the children. */
export function ScrollBody({ children, gap }: { children: ReactNode; gap?: number }): ReactElement {
  const { onScroll } = use(ScreenContext);
  const padding = useContentPadding();
  return (
    <KeyboardScrollView
      onScroll={onScroll}
      scrollEventThrottle={32}
      contentContainerStyle={[styles.content, padding, { gap }]}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
