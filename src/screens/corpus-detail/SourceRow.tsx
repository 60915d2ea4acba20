import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { SourceWithCounts } from '../../use-cases/corpora/get-corpus-overview';
import { hasSavedExtraction } from '../../use-cases/sources/source-status';
import { SourceCover } from '../shared/SourceCover';
import { canOpenSource, openSource } from './open-source';
import { getStatusBadge } from './source-list';

const COVER_WIDTH = 38;

interface SourceRowProps {
  source: SourceWithCounts;
  onShowMenu: () => void;
  onRetry: () => void;
  onDelete: () => void;
}

function describeSize(source: SourceWithCounts): string {
  if (hasSavedExtraction(source)) return formatCount(source.chunkCounts.total, 'chunk');
  return source.pageCount === null ? source.kind.toUpperCase() : formatCount(source.pageCount, 'page');
}

export function SourceRow({ source, onShowMenu, onRetry, onDelete }: SourceRowProps): ReactElement {
  const { title, authors, errorMessage } = source;
  const badge = getStatusBadge(source);
  const sizeText = describeSize(source);
  const content = (
    <>
      <SourceCover source={source} width={COVER_WIDTH} />
      <View style={styles.texts}>
        <Text preset="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {authors !== null && (
          <Text preset="caption" color="textSecondary" numberOfLines={1}>
            {authors}
          </Text>
        )}
        <View style={styles.status}>
          <Badge {...badge} />
          <Text preset="caption" color="textSecondary">
            {sizeText}
          </Text>
        </View>
      </View>
    </>
  );

  if (canOpenSource(source)) {
    return (
      <View style={styles.row}>
        <Touchable
          label={title}
          accessibilityHint={`${badge.label}. ${sizeText}`}
          onPress={() => openSource(source)}
          onLongPress={onShowMenu}
          style={[styles.summary, styles.pressableSummary]}
        >
          {content}
        </Touchable>
        <IconButton
          label={`More actions for ${title}`}
          icon={EllipsisVertical}
          color="textSecondary"
          size={18}
          onPress={onShowMenu}
        />
      </View>
    );
  }
  return (
    <>
      <View style={styles.summary}>{content}</View>
      {errorMessage !== null && (
        <View style={styles.error}>
          <Text preset="caption" color="danger">
            {errorMessage}
          </Text>
          <View style={styles.errorActions}>
            <TextButton
              label="Retry"
              accessibilityLabel={`Retry ${title}`}
              onPress={onRetry}
              style={styles.errorAction}
            />
            <TextButton
              label="Delete"
              accessibilityLabel={`Delete ${title}`}
              color="danger"
              onPress={onDelete}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressableSummary: { flex: 1, paddingRight: 0 },
  texts: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  error: {
    marginTop: -SPACING.xs,
    marginLeft: SPACING.lg + COVER_WIDTH + SPACING.md,
    marginRight: SPACING.lg,
  },
  errorActions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  errorAction: { justifyContent: 'flex-start' },
});
