import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { SourceWithCounts } from '../../use-cases/corpora/get-corpus-overview';
import type { ImportItem } from '../../use-cases/import/import-item';
import { canOpenSource, openSource } from '../corpus-detail/open-source';
import { getImportItemDisplay } from './import-item-display';
import { getImportFraction } from './import-progress-display';

const TILE_SIZE = 38;

interface ImportItemRowProps {
  item: ImportItem;
  /** The source that the item created, once the corpus overview has it. */
  source: SourceWithCounts | undefined;
  onOpenExisting: (sourceId: string) => void;
  onAddAnyway: () => void;
}

// Memoized, because each progress report renders the list but changes only one item.
const ItemStatus = memo(function ItemStatus({
  item: { fileName, state },
  source,
}: Pick<ImportItemRowProps, 'item' | 'source'>): ReactElement {
  const { icon, tone, text } = getImportItemDisplay(state, source);
  return (
    <>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <View style={styles.texts}>
        <Text preset="secondary" isStrong numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        {state.status === 'importing' && (
          <View style={styles.progress}>
            <ProgressBar label={`Importing ${fileName}`} fraction={getImportFraction(state.progress)} />
          </View>
        )}
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          preset="caption"
          isTabular={state.status === 'importing'}
          color={tone === 'danger' ? 'danger' : 'textSecondary'}
          numberOfLines={state.status === 'duplicate' ? 3 : undefined}
        >
          {text}
        </Text>
      </View>
    </>
  );
});

export function ImportItemRow({
  item,
  source,
  onOpenExisting,
  onAddAnyway,
}: ImportItemRowProps): ReactElement {
  const { fileName, state } = item;
  const content = <ItemStatus item={item} source={source} />;
  if (source && canOpenSource(source) && state.status !== 'extracting') {
    return (
      <Touchable
        label={fileName}
        accessibilityHint={getImportItemDisplay(state, source).text}
        onPress={() => openSource(source)}
        style={styles.row}
      >
        {content}
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Touchable>
    );
  }
  return (
    <>
      <View style={styles.row}>{content}</View>
      {state.status === 'duplicate' && (
        <View style={styles.actions}>
          <TextButton
            label="Open existing"
            preset="caption"
            onPress={() => onOpenExisting(state.existingSource.id)}
          />
          <TextButton label="Add anyway" preset="caption" onPress={onAddAnyway} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  progress: { paddingVertical: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginTop: -SPACING.md,
    marginRight: SPACING.lg,
    marginLeft: SPACING.lg + TILE_SIZE + SPACING.md,
  },
});
