import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

// Four labels share the width, and would break inside words at a larger scale.
const TILE_MAX_FONT_SCALE = 1.4;

interface ActionTilesProps {
  corpusId: string;
  onImport: () => void;
}

export function ActionTiles({ corpusId, onImport }: ActionTilesProps): ReactElement {
  const styles = useStyles();
  const actions = [
    { label: 'Import', icon: FilePlus, onPress: onImport },
    { label: 'Search Test', icon: Search, onPress: () => router.navigate(`/corpus/${corpusId}/search`) },
    { label: 'Export', icon: Share, onPress: () => router.navigate(`/corpus/${corpusId}/export`) },
    { label: 'History', icon: RotateCcwClock, onPress: () => router.navigate(`/corpus/${corpusId}/history`) },
  ];
  return (
    <View style={styles.tiles}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable key={label} label={label} onPress={() => onPress()} style={styles.tile}>
          <View style={styles.iconFrame}>
            <Icon icon={icon} size={22} />
          </View>
          <Text preset="badge" isCentered style={styles.label} maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, gap: 6 },
  // A label may extend into the gaps, which keeps it on one line on a narrow phone.
  label: { marginHorizontal: -SPACING.xs },
  iconFrame: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
}));
