import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import type { CorpusOverview } from '../../use-cases/corpora/get-corpus-overview';
import type { ImportActions } from '../import/use-import-actions';
import { countUnembeddedChunks, EmbedButton } from './EmbedButton';

// Four labels share the width, and would break inside words at a larger scale.
const TILE_MAX_FONT_SCALE = 1.4;

type ActionName = 'import' | 'embed' | 'search' | 'export' | 'history';

interface CorpusAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

interface CorpusActionsProps {
  overview: CorpusOverview;
  importActions: ImportActions;
}

function getNextStep(overview: CorpusOverview): ActionName {
  if (overview.chunkCounts.total === 0) return 'import';
  return countUnembeddedChunks(overview) > 0 ? 'embed' : 'export';
}

function getActions({ overview, importActions }: CorpusActionsProps): Record<ActionName, CorpusAction> {
  const openScreen = (name: ActionName): void => router.navigate(`/corpus/${overview.corpus.id}/${name}`);
  return {
    import: { label: 'Import', icon: FilePlus, onPress: importActions.chooseFiles },
    embed: { label: 'Embed', icon: Sparkles, onPress: () => openScreen('embed') },
    search: { label: 'Search Test', icon: Search, onPress: () => openScreen('search') },
    export: { label: 'Export', icon: Share, onPress: () => openScreen('export') },
    history: { label: 'History', icon: RotateCcwClock, onPress: () => openScreen('history') },
  };
}

/** The accent button: Import, Embed or Export. */
export function NextStepButton(props: CorpusActionsProps): ReactElement {
  const nextStep = getNextStep(props.overview);
  if (nextStep === 'embed') return <EmbedButton overview={props.overview} />;
  return (
    <Button
      {...getActions(props)[nextStep]}
      isLoading={nextStep === 'import' && props.importActions.isChoosing}
    />
  );
}

/** The four actions that are not the next step. */
export function ActionTiles(props: CorpusActionsProps): ReactElement {
  const styles = useStyles();
  const nextStep = getNextStep(props.overview);
  const actions = Object.entries(getActions(props)).filter(([name]) => name !== nextStep);
  return (
    <View style={styles.tiles}>
      {actions.map(([name, { label, icon, onPress }]) => (
        <Touchable key={name} label={label} onPress={() => onPress()} style={styles.tile}>
          <View style={styles.iconFrame}>
            <Icon icon={icon} size={22} />
          </View>
          <Text preset="badge" isCentered maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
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
