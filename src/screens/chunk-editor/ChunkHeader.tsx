import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DraftChunk } from '../../domain/chunking/draft-chunks';
import { isNumberedLocator } from '../../domain/text/locator';
import { Badge } from '../../ui/Badge';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

// Below this width, at the default font scale, the word count wraps under the title.
const MIN_TITLE_WIDTH = 64;

interface ChunkHeaderProps {
  chunk: DraftChunk;
  onToggleExclusion: () => void;
}

export function getExclusionLabel(chunk: DraftChunk): string {
  return `${chunk.excluded ? 'Restore' : 'Exclude'} chunk ${chunk.ordinal + 1}`;
}

function SizeBadge({ chunk }: { chunk: DraftChunk }): ReactElement {
  const wordText = formatCount(chunk.wordCount, 'word');
  if (chunk.excluded) return <Badge label="Excluded" tone="danger" />;
  if (chunk.size === 'in-range') return <Badge label={wordText} />;
  return <Badge label={`${wordText} · ${chunk.size}`} tone="warning" icon={TriangleAlert} />;
}

export function ChunkHeader({ chunk, onToggleExclusion }: ChunkHeaderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text role="heading" preset="caption" isTabular color="textSecondary" numberOfLines={2}>
            <Text preset="caption" isStrong color="textSecondary">{`Chunk ${chunk.ordinal + 1}`}</Text>
            {isNumberedLocator(chunk.locator) && ` · ${chunk.locator}`}
          </Text>
          {chunk.isChanged && (
            <Text preset="badge" color="accent">
              Changed
            </Text>
          )}
          {!chunk.isChanged && chunk.storedStatus === 'stale' && (
            <Text preset="badge" color="warning">
              Stale
            </Text>
          )}
        </View>
        <SizeBadge chunk={chunk} />
      </View>
      <IconButton
        label={getExclusionLabel(chunk)}
        icon={chunk.excluded ? Eye : EyeOff}
        color={chunk.excluded ? 'accent' : 'textSecondary'}
        size={18}
        onPress={onToggleExclusion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
