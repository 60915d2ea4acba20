import { Portal } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet. The portal passes new `children` on one render late, so the state of a text input must
 * live in a component inside the sheet.
 */
export function Sheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}

/** A sheet's scrolling content, with its buttons pinned below. */
export function SheetBody({ children, footer }: { children?: ReactNode; footer?: ReactNode }): ReactElement {
  return (
    <View style={styles.body}>
      {children && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: SPACING.lg },
  content: { gap: SPACING.lg },
  footer: { gap: SPACING.sm },
});
