import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE } from './theme/metrics';
import { createStyles, useColors } from './theme/theme';
import { TEXT_PRESETS } from './theme/typography';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's type and colors, without a frame or a visible label. */
export function Input({ label, style, ...inputProps }: InputProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      // iOS takes the cursor's color from this and lightens it for the selection. Android uses it unchanged.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.highlight}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // A lineHeight would misalign a single-line input on iOS.
  input: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: TEXT_PRESETS.body.fontFamily,
    fontSize: TEXT_PRESETS.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
