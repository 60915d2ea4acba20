import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createStyles } from './theme/theme';

/** The box of a checkbox. Its parent `Touchable` carries the role and the checked state. */
export function CheckMark({ state }: { state: boolean | 'mixed' }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, state !== false && styles.checked]}>
      {state !== false && <Icon icon={state === 'mixed' ? Minus : Check} color="onAccent" size={16} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
