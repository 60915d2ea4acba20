import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

// In a shorter window, at the default font scale, pinned buttons leave no room for a field above the keyboard.
const MIN_HEIGHT_WITH_PINNED_FOOTER = 480;

/**
 * A bottom sheet. The portal passes new `children` on one render late, so the state of a text input must
 * live in a component inside the sheet.
 */
export function Sheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement | null {
  // The portal's host renders a list without keys, in which one sheet would take over another's state.
  const sheetKey = useId();

  // This runs before the portal mounts the content, so a field in the sheet can still take the focus.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <Portal>
      <SheetPanel key={sheetKey} {...panelProps} />
    </Portal>
  );
}

/** A sheet's scrolling content, with its buttons pinned below if the window is tall enough. */
export function SheetBody({ children, footer }: { children?: ReactNode; footer?: ReactNode }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isFooterPinned = !children || height / fontScale >= MIN_HEIGHT_WITH_PINNED_FOOTER;
  const buttons = footer && <View style={styles.footer}>{footer}</View>;
  return (
    <View style={styles.body}>
      {children && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.content}
        >
          {children}
          {!isFooterPinned && buttons}
        </ScrollView>
      )}
      {isFooterPinned && buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: SPACING.lg },
  content: { gap: SPACING.lg },
  footer: { gap: SPACING.sm },
});
