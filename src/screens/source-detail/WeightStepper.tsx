import type { ReactElement } from 'react';
import { DEFAULT_WEIGHT, MAX_WEIGHT, MIN_WEIGHT, WEIGHT_STEP } from '../../domain/weights/weights';
import { formatWeight } from '../../ui/format';
import { Stepper } from '../../ui/Stepper';
import { useAppContext } from '../shared/AppContextProvider';

const WEIGHT_RANGE = { min: MIN_WEIGHT, max: MAX_WEIGHT, step: WEIGHT_STEP };

interface WeightStepperProps {
  label: string;
  weight: number;
  onChange: (weight: number) => void;
}

export function WeightStepper({ label, weight, onChange }: WeightStepperProps): ReactElement {
  const { haptics } = useAppContext();
  return (
    <Stepper
      label={label}
      value={weight}
      valueText={formatWeight(weight)}
      range={WEIGHT_RANGE}
      isHighlighted={weight > DEFAULT_WEIGHT}
      onChange={(nextWeight) => {
        haptics.playHaptic('step');
        onChange(nextWeight);
      }}
    />
  );
}
