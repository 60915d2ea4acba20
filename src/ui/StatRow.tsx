import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from './format';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { SPACING } from './theme/metrics';

interface StatRowProps {
  stats: readonly { label: string; count: number; color?: ColorName }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, count, color }) => (
        <View key={label} accessible aria-label={`${label}: ${formatNumber(count)}`} style={styles.stat}>
          <Text preset="title" isTabular color={color}>
            {formatNumber(count)}
          </Text>
          <Text preset="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stat: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
