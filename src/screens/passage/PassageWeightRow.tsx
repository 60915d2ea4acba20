import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWeight } from '../../ui/format';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import type { Passage } from '../../use-cases/passage/get-passage';
import { setSectionWeights } from '../../use-cases/weights/set-section-weights';
import { useAppMutation } from '../shared/use-app-mutation';
import { WeightStepper } from '../source-detail/WeightStepper';

function describeWeight({ sectionWeight, effectiveSectionWeight }: Passage): string {
  if (effectiveSectionWeight === 0) return 'Left out of search and export';
  if (effectiveSectionWeight !== sectionWeight) return `${formatWeight(effectiveSectionWeight)} with parent`;
  return 'Applies to all its chunks';
}

export function PassageWeightRow({ passage }: { passage: Passage }): ReactElement {
  const { sectionId, source } = passage.chunk;
  const saving = useAppMutation((context, weight: number) =>
    setSectionWeights(context, { sourceId: source.id, sectionIds: [sectionId], weight }),
  );
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text preset="secondary" isStrong>
          Section weight
        </Text>
        <Text preset="caption" color="textSecondary">
          {describeWeight(passage)}
        </Text>
      </View>
      <WeightStepper label="section weight" weight={passage.sectionWeight} onChange={saving.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
  texts: { flex: 1, paddingLeft: SPACING.xs },
});
