import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { BUTTON_HEIGHT, RADIUS, SPACING } from './theme/metrics';
import { createStyles } from './theme/theme';
import { TEXT_PRESETS } from './theme/typography';

interface TextFieldProps extends Omit<InputProps, 'onFocus' | 'onBlur' | 'style'> {
  /** Shown opposite the label: "Optional", or a character count. */
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text aria-hidden preset="caption" isStrong color="textSecondary">
          {inputProps.label}
        </Text>
        {hint !== undefined && (
          <Text preset="caption" isTabular color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <Input
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" preset="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TEXT_PRESETS.body.lineHeight,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  error: { paddingHorizontal: SPACING.xs },
}));
