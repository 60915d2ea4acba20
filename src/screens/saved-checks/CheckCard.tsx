import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { CheckResult, DropReason } from '../../use-cases/saved-checks/run-saved-checks';
import { openPassage } from '../passage/open-passage';
import { CitationLine } from '../search/CitationLine';
import { SEARCH_MODE_LABELS } from '../search/search-mode-labels';

const DROP_EXPLANATIONS: Record<DropReason, string> = {
  outranked: 'Ten other chunks now rank higher.',
  excluded: 'Its chunk is excluded.',
  'zero-weight': 'Its section has a weight of 0.',
  unembedded: 'Its chunk is waiting to be embedded.',
  missing: 'Its passage is no longer extracted from the source.',
};

interface CheckCardProps {
  result: CheckResult;
  onDelete: () => void;
}

export function CheckCard({ result, onDelete }: CheckCardProps): ReactElement {
  const { check, source, chunk, outcome } = result;
  const { query, mode } = check;
  const isFound = typeof outcome === 'number';

  function openPassageOrSource(): void {
    if (chunk) openPassage({ chunkId: chunk.id, query, mode });
    else router.navigate(`/source/${source.id}`);
  }
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${query}, ${isFound ? `found at rank ${outcome}` : `dropped. ${DROP_EXPLANATIONS[outcome]}`}`}
        accessibilityHint={chunk ? 'Opens the passage' : 'Opens the source'}
        onPress={openPassageOrSource}
        style={styles.content}
      >
        <View style={styles.header}>
          {isFound ? (
            <Badge label={`Rank ${outcome}`} tone="accent" icon={Check} />
          ) : (
            <Badge label="Dropped" tone="warning" icon={TriangleAlert} />
          )}
          <Text preset="caption" color="textSecondary">
            {SEARCH_MODE_LABELS[mode]}
          </Text>
        </View>
        <Text isStrong numberOfLines={3}>
          {query}
        </Text>
        {!isFound && (
          <Text preset="caption" color="warning">
            {DROP_EXPLANATIONS[outcome]}
          </Text>
        )}
        <Text preset="documentText" color="textSecondary" numberOfLines={3} style={styles.anchor}>
          {check.anchorText}
        </Text>
        <CitationLine source={source} locator={chunk?.locator} />
      </Touchable>
      <IconButton
        label={`Delete check: ${query}`}
        icon={Trash}
        color="textSecondary"
        size={18}
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: SPACING.md },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: MIN_TARGET_SIZE,
  },
  anchor: { fontSize: 15, lineHeight: 23 },
  deleteButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
