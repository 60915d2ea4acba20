import { use, type ComponentProps, type ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../theme/metrics';
import { ScreenContext } from './screen-context';

/** Keeps the focused field clear of the keyboard and of the footer that rides on it. */
export function KeyboardScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const { footerHeight } = use(ScreenContext);
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
    />
  );
}
