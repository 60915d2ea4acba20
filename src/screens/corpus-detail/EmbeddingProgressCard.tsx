import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { formatCount, formatNumber } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';
import type { CorpusOverview } from '../../use-cases/corpora/get-corpus-overview';

function describeRemainingWork({ pending, stale, total }: CorpusOverview['chunkCounts']): string {
  if (total === 0) return 'Nothing to embed';
  const remainingTexts = [
    ...(pending > 0 ? [`${formatNumber(pending)} pending`] : []),
    ...(stale > 0 ? [`${formatNumber(stale)} stale`] : []),
  ];
  return remainingTexts.length > 0 ? remainingTexts.join(' · ') : 'Ready to search and export';
}

export function EmbeddingProgressCard({ overview }: { overview: CorpusOverview }): ReactElement {
  const { stale, embedded, total } = overview.chunkCounts;
  const divisor = Math.max(total, 1);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text isStrong style={styles.title}>
          {total === 0
            ? 'No chunks yet'
            : `${formatNumber(embedded)} of ${formatCount(total, 'chunk')} embedded`}
        </Text>
        <Text preset="caption" isTabular color="textSecondary">
          {`${Math.floor((100 * embedded) / divisor)}%`}
        </Text>
      </View>
      <ProgressBar
        label="Embedding progress"
        fraction={embedded / divisor}
        warningFraction={stale / divisor}
      />
      <View style={styles.footer}>
        <Text preset="caption" color="textSecondary" style={styles.remainingWork}>
          {describeRemainingWork(overview.chunkCounts)}
        </Text>
        <TextButton label="Embed" onPress={() => router.navigate(`/corpus/${overview.corpus.id}/embed`)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm, marginBottom: 10 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  remainingWork: { flex: 1, paddingVertical: SPACING.sm },
});
