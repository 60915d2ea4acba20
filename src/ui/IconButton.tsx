import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import type { ColorName } from './theme/colors';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  /** The value that the button changes. A screen reader reads it again after each press. */
  valueText?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  size = 22,
  isDisabled,
  valueText,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      aria-valuetext={valueText}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, style]}
    >
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
