import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card, Divider } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { StatRow } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { ExportSummary } from '../../use-cases/export/get-export-summary';
import { ChangeBadges, describeChanges } from '../changes/ChangeBadges';
import { useVersionDiff } from '../changes/use-version-diff';

export function SummaryCard({
  corpusId,
  summary,
}: {
  corpusId: string;
  summary: ExportSummary;
}): ReactElement {
  const { sourceCount, chunkCount, leftOutChunkCount, unextractedSourceCount, previousVersion } = summary;
  return (
    <Card style={styles.card}>
      <StatRow
        stats={[
          { label: sourceCount === 1 ? 'Source' : 'Sources', count: sourceCount },
          { label: chunkCount === 1 ? 'Chunk' : 'Chunks', count: chunkCount },
          { label: 'Left out', count: leftOutChunkCount },
        ]}
      />
      {unextractedSourceCount > 0 && chunkCount > 0 && (
        <Text preset="caption" color="warning" isCentered>
          {`Not included: ${formatCount(unextractedSourceCount, 'source')} that you have not extracted.`}
        </Text>
      )}
      {previousVersion !== null && (
        <>
          <Divider />
          <ChangesLink corpusId={corpusId} previousVersion={previousVersion} />
        </>
      )}
    </Card>
  );
}

/** Mounts after the summary has loaded, so comparing a large corpus never delays the screen. */
function ChangesLink({
  corpusId,
  previousVersion,
}: {
  corpusId: string;
  previousVersion: number;
}): ReactElement {
  const { data: diff, isError } = useVersionDiff({ corpusId });
  return (
    <Touchable
      label={`What changed since version ${previousVersion}`}
      accessibilityHint={diff && describeChanges(diff.counts)}
      onPress={() => router.navigate(`/corpus/${corpusId}/changes`)}
      style={styles.link}
    >
      <View style={styles.linkTitle}>
        <Text preset="caption" color="textSecondary">{`Since version ${previousVersion}`}</Text>
        <Icon icon={ChevronRight} color="textSecondary" size={14} />
      </View>
      {diff ? (
        <ChangeBadges counts={diff.counts} isCentered />
      ) : (
        <Badge label={isError ? 'Could not compare' : 'Comparing…'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  link: { alignItems: 'center', gap: 6 },
  linkTitle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
