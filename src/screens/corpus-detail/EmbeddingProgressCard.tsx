import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { formatCount, formatNumber } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import type { CorpusOverview } from '../../use-cases/corpora/get-corpus-overview';

export function EmbeddingProgressCard({ chunkCounts }: Pick<CorpusOverview, 'chunkCounts'>): ReactElement {
  const { pending, stale, embedded, total } = chunkCounts;
  const remainingTexts = [
    ...(pending > 0 ? [`${formatNumber(pending)} pending`] : []),
    ...(stale > 0 ? [`${formatNumber(stale)} stale`] : []),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text isStrong style={styles.title}>
          {`${formatNumber(embedded)} of ${formatCount(total, 'chunk')} embedded`}
        </Text>
        <Text preset="caption" isTabular color="textSecondary">
          {`${Math.floor((100 * embedded) / total)}%`}
        </Text>
      </View>
      <ProgressBar label="Embedding progress" fraction={embedded / total} warningFraction={stale / total} />
      <Text preset="caption" color="textSecondary">
        {remainingTexts.length > 0 ? remainingTexts.join(' · ') : 'Ready to search and export'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
});
