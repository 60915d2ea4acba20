import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { useScreenMargin } from '../../ui/screen/use-screen-margin';
import { RADIUS, SPACING } from '../../ui/theme/metrics';

/** Floats above the bottom-right corner of the list. */
export function CreateButton({ onPress }: { onPress: () => void }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const margin = useScreenMargin();
  return (
    <Button
      label="Create"
      icon={Plus}
      onPress={onPress}
      style={[styles.button, { right: margin, bottom: bottom + SPACING.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    paddingRight: SPACING.xxl,
    borderRadius: RADIUS.pill,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)',
  },
});
