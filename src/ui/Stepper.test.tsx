import { render, screen } from '@testing-library/react-native';
import { Stepper } from './Stepper';

it.each(['Decrease weight', 'Increase weight'])('gives "%s" the current value', (name) => {
  render(
    <Stepper
      label="weight"
      value={1.5}
      valueText="1.5×"
      range={{ min: 0, max: 3, step: 0.5 }}
      onChange={() => {}}
    />,
  );

  expect(screen.getByRole('button', { name })).toHaveAccessibilityValue({ text: '1.5×' });
});
