import Svg, { Line } from 'react-native-svg';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftChunk } from '../../domain/chunking/draft-chunks';
import { Icon, type IconComponent } from '../../ui/Icon';
import { useToast } from '../../ui/overlay/ToastProvider';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import type { EditorItem } from './use-chunk-draft';

const RULE_HEIGHT = 2;

interface BoundaryControlProps {
  label: string;
  text: string;
  icon: IconComponent;
  /** A chunk boundary that can be removed is drawn solid, in the accent color. */
  isProminent: boolean;
  onPress: () => void;
}

const Rule = memo(function Rule({ isProminent }: { isProminent: boolean }): ReactElement {
  const colors = useColors();
  // iOS does not dash a border on one side only.
  return (
    <View style={styles.rule}>
      <Svg width="100%" height={RULE_HEIGHT}>
        <Line
          // On iOS a mounted shape keeps its dashes after strokeDasharray is removed.
          key={isProminent ? 'solid' : 'dashed'}
          x2="100%"
          y1={RULE_HEIGHT / 2}
          y2={RULE_HEIGHT / 2}
          stroke={isProminent ? colors.accent : colors.border}
          strokeWidth={isProminent ? RULE_HEIGHT : 1}
          strokeDasharray={isProminent ? undefined : '4 3'}
        />
      </Svg>
    </View>
  );
});

function BoundaryControl({ label, text, icon, isProminent, onPress }: BoundaryControlProps): ReactElement {
  const color = isProminent ? 'accent' : 'textSecondary';
  return (
    <Touchable label={label} onPress={onPress} style={styles.control}>
      <Rule isProminent={isProminent} />
      <Icon icon={icon} color={color} size={15} />
      <Text preset="caption" isStrong={isProminent} color={color} style={styles.text}>
        {text}
      </Text>
      <Rule isProminent={isProminent} />
    </Touchable>
  );
}

export function SplitControl({ item, onPress }: { item: EditorItem; onPress: () => void }): ReactElement {
  return (
    <BoundaryControl
      label={`Split before paragraph ${item.ordinal + 1}`}
      text={item.row.isContinuation ? 'Split within the paragraph' : 'Split here'}
      icon={Scissors}
      isProminent={false}
      onPress={onPress}
    />
  );
}

interface MergeControlProps {
  chunk: DraftChunk;
  previousChunk: DraftChunk;
  onPress: () => void;
}

export function MergeControl({ chunk, previousChunk, onPress }: MergeControlProps): ReactElement {
  const showToast = useToast();
  const canMerge = chunk.excluded === previousChunk.excluded;
  return (
    <BoundaryControl
      label={`Merge chunks ${previousChunk.ordinal + 1} and ${chunk.ordinal + 1}`}
      text="Merge"
      icon={Merge}
      isProminent={canMerge}
      onPress={
        canMerge
          ? onPress
          : () => showToast({ message: 'Restore the excluded chunk to merge it.', isError: true })
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rule: { flex: 1, height: RULE_HEIGHT },
  text: { flexShrink: 1 },
});
