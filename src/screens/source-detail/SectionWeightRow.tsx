import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TreeRow } from '../../domain/sections/section-tree';
import { DEFAULT_WEIGHT } from '../../domain/weights/weights';
import { Badge } from '../../ui/Badge';
import { CheckMark } from '../../ui/CheckMark';
import { formatWeight } from '../../ui/format';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { SectionOverview } from '../../use-cases/weights/get-source-overview';
import { setSectionWeights } from '../../use-cases/weights/set-section-weights';
import { CollapseButton, TreeItem } from '../section-tree/TreeItem';
import type { SectionTree } from '../section-tree/use-section-tree';
import { useAppMutation } from '../shared/use-app-mutation';
import { describeEffectiveWeight, describeSection } from './describe-section';
import type { SectionSelection } from './use-section-selection';
import { WeightStepper } from './WeightStepper';

// Below this width, at the default font scale, the stepper wraps under the heading.
const MIN_SUMMARY_WIDTH = 120;

interface SectionWeightRowProps {
  section: SectionOverview;
  tree: SectionTree;
  row: TreeRow;
  selection: SectionSelection;
}

export function SectionWeightRow({ section, tree, row, selection }: SectionWeightRowProps): ReactElement {
  const { id, sourceId, heading, weight } = section;
  const { fontScale } = useWindowDimensions();
  const saving = useAppMutation((context, nextWeight: number) =>
    setSectionWeights(context, { sourceId, sectionIds: [id], weight: nextWeight }),
  );
  const hasChunks = section.subtreeCounts.chunkCount > 0;
  const isSelected = selection.isSelected(row.index);
  const toggleSelected = (): void => selection.setSelected([row.index], !isSelected);
  const statusParts = describeSection(section, row.isExpanded === false);
  const effectiveWeightText = describeEffectiveWeight(section);

  return (
    <TreeItem tree={tree} row={row}>
      <View style={styles.content}>
        <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
          <Touchable
            role={selection.isActive ? 'checkbox' : 'button'}
            label={heading}
            accessibilityHint={[...statusParts.map((part) => part.text), effectiveWeightText]
              .filter(Boolean)
              .join(', ')}
            aria-checked={selection.isActive ? isSelected : undefined}
            onPress={selection.isActive ? toggleSelected : () => router.navigate(`/section/${id}`)}
            onLongPress={toggleSelected}
            style={styles.target}
          >
            {selection.isActive && <CheckMark state={isSelected} />}
            <View style={styles.texts}>
              <Text
                preset="rowTitle"
                color={hasChunks && section.effectiveWeight > 0 ? 'text' : 'textSecondary'}
                numberOfLines={3}
              >
                {heading}
              </Text>
              <Text preset="caption" isTabular color="textSecondary">
                {statusParts.map(({ text, isWarning }, index) => (
                  <Fragment key={text}>
                    {index > 0 && ' · '}
                    <Text
                      preset="caption"
                      isStrong={isWarning}
                      color={isWarning ? 'warning' : 'textSecondary'}
                    >
                      {text}
                    </Text>
                  </Fragment>
                ))}
              </Text>
              {effectiveWeightText !== null && (
                <Text preset="caption" isTabular color="accent">
                  {effectiveWeightText}
                </Text>
              )}
            </View>
            {selection.isActive && hasChunks && (
              <Badge label={formatWeight(weight)} tone={weight > DEFAULT_WEIGHT ? 'accent' : 'neutral'} />
            )}
          </Touchable>
          <CollapseButton tree={tree} row={row} heading={heading} />
        </View>
        {!selection.isActive && hasChunks && (
          <View style={styles.stepper}>
            <WeightStepper label={`weight of ${heading}`} weight={weight} onChange={saving.run} />
          </View>
        )}
      </View>
    </TreeItem>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
  stepper: { paddingVertical: SPACING.sm, paddingRight: SPACING.md },
});
