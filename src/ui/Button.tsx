import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from './theme/metrics';
import { useColors } from './theme/theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  accent: { background: 'accent', foreground: 'onAccent' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const DISABLED_COLORS = { background: 'surfaceMuted', foreground: 'textSecondary' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text isStrong isCentered color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    // The disabled state has its own colors, which keep the label's contrast.
    opacity: 1,
  },
  label: { flexShrink: 1 },
});
