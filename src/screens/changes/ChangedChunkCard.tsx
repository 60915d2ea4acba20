import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChunkChange } from '../../domain/bundle/version-diff';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { formatWeight } from '../../ui/format';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/metrics';
import { TEXT_PRESETS } from '../../ui/theme/typography';
import type { ChangedChunk } from '../../use-cases/export/read-changed-chunks';

const PREVIEW_LINE_COUNT = 4;
// Shorter text is shown whole, because it might fit in the preview.
const MIN_COLLAPSIBLE_LENGTH = 320;

interface ChangedChunkCardProps {
  change: ChunkChange;
  /** Undefined while it loads. */
  passage: ChangedChunk['passage'] | undefined;
}

function ChangeBadge({ change }: { change: ChunkChange }): ReactElement {
  if (change.kind === 'reweighted') {
    return <Badge label={`Weight ${formatWeight(change.previousWeight)} → ${formatWeight(change.weight)}`} />;
  }
  return change.kind === 'added' ? (
    <Badge label="Added" tone="accent" />
  ) : (
    <Badge label="Removed" tone="danger" />
  );
}

export function ChangedChunkCard({ change, passage }: ChangedChunkCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [change]);
  const isCollapsible = (passage?.text.length ?? 0) >= MIN_COLLAPSIBLE_LENGTH;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ChangeBadge change={change} />
        <Text preset="caption" color="textSecondary" numberOfLines={1} style={styles.locator}>
          {passage?.locator}
        </Text>
      </View>
      {passage === undefined && <View style={styles.placeholder} />}
      {passage === null && (
        <Text preset="secondary" color="textSecondary">
          This text cannot be shown, because the bundle file that holds it is missing or has been altered.
        </Text>
      )}
      {passage && (
        <View>
          {passage.heading !== passage.locator && (
            <Text preset="rowTitle" numberOfLines={isExpanded ? undefined : 1}>
              {passage.heading}
            </Text>
          )}
          <Text
            selectable={isExpanded}
            preset="documentText"
            numberOfLines={isCollapsible && !isExpanded ? PREVIEW_LINE_COUNT : undefined}
          >
            {isCollapsible && !isExpanded ? passage.text.replace(/\n+/g, ' ') : passage.text}
          </Text>
          {isCollapsible && (
            <TextButton
              preset="caption"
              label={isExpanded ? 'Show less' : 'Show all'}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.toggle}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  locator: { flex: 1, textAlign: 'right' },
  // As tall as a loaded preview, so that the list does not jump.
  placeholder: {
    height:
      TEXT_PRESETS.rowTitle.lineHeight +
      PREVIEW_LINE_COUNT * TEXT_PRESETS.documentText.lineHeight +
      MIN_TARGET_SIZE -
      SPACING.md,
  },
  toggle: { alignSelf: 'flex-start', marginBottom: -SPACING.md },
});
