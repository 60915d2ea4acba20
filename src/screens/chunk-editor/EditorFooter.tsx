import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOutOfRange } from '../../domain/chunking/draft-chunks';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { formatCount, formatNumber } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { openSection } from './open-section';
import type { ChunkDraft } from './use-chunk-draft';

export function EditorFooter({ draft, onJump }: { draft: ChunkDraft; onJump: () => void }): ReactElement {
  const { section, chunks, changedCount, saving } = draft;
  const { previousSection, nextSection, range } = section;
  const outOfRangeCount = chunks.filter(isOutOfRange).length;
  const targetText = `${formatNumber(range.chunkMinWords)}–${formatNumber(range.chunkMaxWords)}`;

  return (
    <>
      <View style={styles.toolbar}>
        {outOfRangeCount > 0 ? (
          <Touchable
            label={`Next of ${formatCount(outOfRangeCount, 'chunk')} outside the target`}
            onPress={onJump}
            style={styles.status}
          >
            <Badge
              label={`${formatNumber(outOfRangeCount)} outside the target`}
              tone="warning"
              icon={ArrowDown}
            />
          </Touchable>
        ) : (
          <Text preset="caption" color="textSecondary" style={styles.status}>
            No chunk is outside the target
          </Text>
        )}
        <IconButton
          label="Previous section"
          icon={ChevronLeft}
          isDisabled={!previousSection}
          onPress={() => previousSection && openSection(previousSection)}
        />
        <Text aria-hidden preset="caption" color="textSecondary" style={styles.sectionLabel}>
          Section
        </Text>
        <IconButton
          label="Next section"
          icon={ChevronRight}
          isDisabled={!nextSection}
          onPress={() => nextSection && openSection(nextSection)}
        />
      </View>
      {saving.error && (
        <Notice
          tone="danger"
          title={getErrorMessage(saving.error)}
          action={
            hasErrorCode(saving.error, 'chunks-changed')
              ? { label: 'Discard my edits and reload', onPress: draft.reloadSection }
              : undefined
          }
        />
      )}
      <View style={styles.saveLine}>
        <View style={styles.summary}>
          <Text aria-live="polite" isStrong isTabular>
            {formatCount(chunks.length, 'chunk')}
          </Text>
          <Text preset="caption" isTabular color="textSecondary">
            {changedCount > 0
              ? `${formatNumber(changedCount)} changed · target ${targetText}`
              : `Target ${targetText} words`}
          </Text>
        </View>
        <Button label="Save" isDisabled={changedCount === 0} onPress={saving.run} style={styles.saveButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  status: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
  sectionLabel: { marginHorizontal: -SPACING.xs, pointerEvents: 'none' },
  saveLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1 },
  saveButton: { minWidth: '30%' },
});
