import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { RADIUS } from './theme/metrics';
import { createStyles } from './theme/theme';

interface StepperProps {
  /** Completes the buttons' labels: "Decrease {label}" and "Increase {label}". */
  label: string;
  value: number;
  valueText: string;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
  isHighlighted?: boolean;
}

export function Stepper({
  label,
  value,
  valueText,
  range,
  onChange,
  isHighlighted = false,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const color = isHighlighted ? 'accent' : 'text';
  return (
    <View style={[styles.stepper, isHighlighted && styles.highlighted]}>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        color={color}
        size={17}
        valueText={valueText}
        isDisabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - range.step))}
      />
      <Text preset="secondary" isStrong isTabular isCentered color={color} style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        color={color}
        size={17}
        valueText={valueText}
        isDisabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + range.step))}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  highlighted: { backgroundColor: colors.accentMuted },
  // The value overlaps the empty edges of both targets, which keeps the control narrow.
  value: { minWidth: 38, marginHorizontal: -6, pointerEvents: 'none' },
}));
