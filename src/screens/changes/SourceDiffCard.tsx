import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countChanges, type SourceDiff } from '../../domain/bundle/version-diff';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { ChangeBadges, describeChanges } from './ChangeBadges';

const STATUS_APPEARANCES = {
  added: { label: 'Source added', icon: FilePlus, tone: 'accent' },
  removed: { label: 'Source removed', icon: FileMinus, tone: 'danger' },
  changed: { label: 'Source changed', icon: FilePen, tone: 'neutral' },
} as const;

export function SourceDiffCard({
  source,
  onPress,
}: {
  source: SourceDiff;
  onPress: () => void;
}): ReactElement {
  const { label, icon, tone } = STATUS_APPEARANCES[source.status];
  const counts = countChanges([source]);
  return (
    <Touchable
      label={source.citationLabel}
      accessibilityHint={`${label}: ${describeChanges(counts)}`}
      onPress={onPress}
      style={styles.item}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text preset="rowTitle" numberOfLines={3}>
              {source.citationLabel}
            </Text>
            <Text preset="caption" color="textSecondary">
              {label}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </View>
        <ChangeBadges counts={counts} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.md },
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
