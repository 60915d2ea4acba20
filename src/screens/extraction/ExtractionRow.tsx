import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSubtreeIndexes, type TreeRow } from '../../domain/sections/section-tree';
import { isNumberedLocator } from '../../domain/text/locator';
import type { NoiseKind } from '../../domain/text/noise-headings';
import { Badge } from '../../ui/Badge';
import { CheckMark } from '../../ui/CheckMark';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useCompactLayout } from '../../ui/use-compact-layout';
import { CollapseButton, TreeItem } from '../section-tree/TreeItem';
import type { SectionTree } from '../section-tree/use-section-tree';
import type { ExtractionDraft } from './use-extraction-draft';

const NOISE_LABELS: Record<NoiseKind, string> = {
  contents: 'Looks like contents',
  index: 'Looks like an index',
  references: 'Looks like references',
  copyright: 'Looks like a copyright page',
  licence: 'Looks like a licence',
};

interface ExtractionRowProps {
  draft: ExtractionDraft;
  tree: SectionTree;
  row: TreeRow;
}

export function ExtractionRow({ draft, tree, row }: ExtractionRowProps): ReactElement {
  const isCompact = useCompactLayout();
  const { sections, uncheckedKeys } = draft;
  const { key, heading, locator, previewText, noiseKind } = sections[row.index];
  const subtreeIndexes = getSubtreeIndexes(sections, row.index);
  const isChecked = !uncheckedKeys.has(key);
  const hidesOtherState =
    row.isExpanded === false &&
    subtreeIndexes.some((index) => uncheckedKeys.has(sections[index].key) === isChecked);
  const checkState = hidesOtherState ? 'mixed' : isChecked;
  const subsectionCount = subtreeIndexes.length - 1;
  const subtitle =
    previewText || (subsectionCount > 0 ? formatCount(subsectionCount, 'subsection') : 'No text');

  return (
    <TreeItem tree={tree} row={row}>
      <Touchable
        role="checkbox"
        label={heading}
        accessibilityHint={noiseKind === null ? subtitle : `${NOISE_LABELS[noiseKind]}. ${subtitle}`}
        aria-checked={checkState}
        onPress={() => draft.setChecked(subtreeIndexes, checkState !== true)}
        style={styles.target}
      >
        <CheckMark state={checkState} />
        <View style={styles.texts}>
          <View style={!isCompact && styles.titleLine}>
            <Text
              preset="rowTitle"
              color={isChecked ? 'text' : 'textSecondary'}
              numberOfLines={3}
              style={!isCompact && styles.heading}
            >
              {heading}
            </Text>
            {isNumberedLocator(locator) && (
              <Text preset="caption" isTabular color="textSecondary">
                {locator}
              </Text>
            )}
          </View>
          <Text preset="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
          {noiseKind !== null && (
            <View style={styles.noise}>
              <Badge label={NOISE_LABELS[noiseKind]} tone={isChecked ? 'warning' : 'neutral'} />
            </View>
          )}
        </View>
      </Touchable>
      <CollapseButton tree={tree} row={row} heading={heading} />
    </TreeItem>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACING.sm },
  heading: { flex: 1 },
  noise: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
