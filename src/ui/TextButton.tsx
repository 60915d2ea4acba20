import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons have the same text. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: ColorName;
  preset?: 'secondary' | 'caption';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  color = 'accent',
  preset = 'secondary',
  isDisabled,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, style]}
    >
      {icon && <Icon icon={icon} color={color} size={preset === 'caption' ? 16 : 18} />}
      <Text preset={preset} isStrong color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
