import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TreeRow } from '../../domain/sections/section-tree';
import { DEFAULT_WEIGHT } from '../../domain/weights/weights';
import { Badge } from '../../ui/Badge';
import { CheckMark } from '../../ui/CheckMark';
import { formatWeight } from '../../ui/format';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useCompactLayout } from '../../ui/use-compact-layout';
import type { SectionOverview } from '../../use-cases/weights/get-source-overview';
import { setSectionWeights } from '../../use-cases/weights/set-section-weights';
import { CollapseButton, TreeItem } from '../section-tree/TreeItem';
import type { SectionTree } from '../section-tree/use-section-tree';
import { useAppMutation } from '../shared/use-app-mutation';
import { describeSection, formatDescription } from './describe-section';
import { SectionStatus } from './SectionStatus';
import type { SectionSelection } from './use-section-selection';
import { WeightStepper } from './WeightStepper';

interface SectionWeightRowProps {
  section: SectionOverview;
  tree: SectionTree;
  row: TreeRow;
  selection: SectionSelection;
}

export function SectionWeightRow({ section, tree, row, selection }: SectionWeightRowProps): ReactElement {
  const { id, sourceId, heading, weight } = section;
  const isCompact = useCompactLayout();
  const saving = useAppMutation((context, nextWeight: number) =>
    setSectionWeights(context, { sourceId, sectionIds: [id], weight: nextWeight }),
  );
  const hasChunks = section.subtreeCounts.chunkCount > 0;
  const isSearchable = hasChunks && section.effectiveWeight > 0;
  const isSelected = selection.isSelected(row.index);
  const toggleSelected = (): void => selection.setSelected([row.index], !isSelected);

  const description = describeSection(section, row.isExpanded === false);
  const stepper = hasChunks && !selection.isActive && (
    <WeightStepper label={`weight of ${heading}`} weight={weight} onChange={saving.run} />
  );
  // A compact row gives the heading the whole first line.
  const hasSecondLine = isCompact && stepper !== false;

  return (
    <TreeItem tree={tree} row={row}>
      <View style={styles.content}>
        <View style={styles.line}>
          <Touchable
            role={selection.isActive ? 'checkbox' : 'button'}
            label={heading}
            accessibilityHint={formatDescription(description)}
            aria-checked={selection.isActive ? isSelected : undefined}
            onPress={selection.isActive ? toggleSelected : () => router.navigate(`/section/${id}`)}
            onLongPress={toggleSelected}
            style={[styles.target, hasSecondLine && styles.headingTarget]}
          >
            {selection.isActive && <CheckMark state={isSelected} />}
            <View style={styles.texts}>
              <Text preset="rowTitle" color={isSearchable ? 'text' : 'textSecondary'} numberOfLines={3}>
                {heading}
              </Text>
              {!hasSecondLine && <SectionStatus description={description} />}
            </View>
            {selection.isActive && hasChunks && (
              <Badge label={formatWeight(weight)} tone={weight > DEFAULT_WEIGHT ? 'accent' : 'neutral'} />
            )}
          </Touchable>
          <CollapseButton tree={tree} row={row} heading={heading} />
          {!hasSecondLine && stepper}
        </View>
        {hasSecondLine && (
          <View style={[styles.line, styles.secondLine]}>
            <View aria-hidden style={styles.texts}>
              <SectionStatus description={description} />
            </View>
            {stepper}
          </View>
        )}
      </View>
    </TreeItem>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingRight: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  secondLine: { gap: SPACING.sm, paddingLeft: SPACING.lg, paddingBottom: SPACING.md },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  headingTarget: { paddingBottom: SPACING.xs },
  texts: { flex: 1, gap: 2 },
});
