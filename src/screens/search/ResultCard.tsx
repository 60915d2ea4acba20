import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DEFAULT_WEIGHT } from '../../domain/weights/weights';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { formatWeight } from '../../ui/format';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import type { SearchResult } from '../../use-cases/search/search-corpus';
import { CitationLine } from './CitationLine';
import { HighlightedText, joinSegments } from './HighlightedText';

// On a narrower screen, at the default font scale, the figures leave no room for the score bar.
const MIN_WIDTH_WITH_BAR = 360;

interface ResultCardProps {
  result: SearchResult;
  /** 1-based. */
  rank: number;
  onPress: () => void;
}

function formatScore(score: number): string {
  return score.toFixed(2).replace('-0.00', '0.00').replace('-', '−');
}

export function ResultCard({ result, rank, onPress }: ResultCardProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { chunk, score, similarity, weight, snippet } = result;
  const similarityText = `Similarity ${formatScore(similarity)}`;
  const weightText = `Weight ${formatWeight(weight)}`;
  const scoreFraction = Math.min(1, Math.max(0, score));
  const label = [
    `Result ${rank}: ${joinSegments(snippet)}`,
    chunk.source.citationLabel,
    chunk.locator,
    `Score ${formatScore(score)}`,
    similarityText,
    weightText,
  ].join(', ');
  return (
    <Touchable label={label} accessibilityHint="Opens the passage" onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text preset="secondary" isStrong isTabular color="accent">
            {formatScore(score)}
          </Text>
          <View style={styles.meter}>
            {width >= MIN_WIDTH_WITH_BAR * fontScale && (
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${scoreFraction * 100}%` }]} />
              </View>
            )}
          </View>
          <Text preset="caption" isTabular color="textSecondary">
            {similarityText}
          </Text>
          <Badge label={weightText} tone={weight === DEFAULT_WEIGHT ? 'neutral' : 'accent'} />
        </View>
        <HighlightedText segments={snippet} style={styles.snippet} />
        <CitationLine source={chunk.source} locator={chunk.locator} />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  meter: { flex: 1 },
  track: { maxWidth: 56, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  snippet: { fontSize: 15, lineHeight: 23 },
}));
